import { fetchConversations } from '../api/conversations';
import { fetchCustomers } from '../api/customers';
import { type Contact, matchesContact } from '../rules/contactMatching';
import { buildSortKey, getCreationKey } from '../rules/sortKey';
import { buildSearchPattern } from '../rules/textMatching';
import type { ListDefinition } from '../sync/lists';

/** Reproduces the `q` parameter of the customer and lead lists. An empty `query` matches all. */
export function buildContactPredicate(query: string): (contact: Contact) => boolean {
  const pattern = buildSearchPattern(query);
  return contact => query === '' || matchesContact(contact, pattern);
}

export function defineCustomerList(query: string): ListDefinition<'customers'> {
  return {
    key: `customers/${query}`,
    resource: 'customers',
    fetchPage: (api, cursor) => fetchCustomers(api, query, cursor),
    includesRow: buildContactPredicate(query),
    getSortKey: getCreationKey,
    order: 'descending',
  };
}

export function defineHistoryList(customerId: string): ListDefinition<'conversations'> {
  return {
    key: `history/${customerId}`,
    resource: 'conversations',
    fetchPage: (api, cursor) => fetchConversations(api, { customer_id: customerId }, cursor),
    includesRow: row => row.customer_id === customerId,
    getSortKey: row => buildSortKey(row.last_message_at, row.id),
    order: 'descending',
  };
}
