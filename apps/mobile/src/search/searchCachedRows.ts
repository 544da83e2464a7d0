import type { Conversation, Message, SearchResult } from '@baton/contracts';

import { type Contact, matchesContact } from '../rules/contactMatching';
import { getCreationKey, sortByKey } from '../rules/sortKey';
import { buildSearchPattern, matchesPattern } from '../rules/textMatching';
import { type RowState, selectTable } from '../state/tables';

/** Applies the server's rules to the rows in the store. The results are unordered and unlimited. */
export function searchCachedRows(state: RowState, query: string): SearchResult[] {
  const pattern = buildSearchPattern(query);
  const newestMatches = findNewestMatches(state, pattern);
  const customers = selectTable(state, 'customers');

  return Array.from(selectTable(state, 'conversations').values(), conversation => {
    const contact = customers.get(conversation.customer_id) ?? buildContact(conversation);
    const message = newestMatches.get(conversation.id);
    return {
      conversation,
      is_customer_match: matchesContact({ ...contact, email: null }, pattern),
      message_id: message?.id ?? null,
      message_created_at: message?.created_at ?? null,
      snippet: message?.body ?? null,
    };
  }).filter(result => result.is_customer_match || result.message_id !== null);
}

/** Returns the newest matching message by conversation id. */
function findNewestMatches(state: RowState, pattern: string): Map<string, Message> {
  const messages = Array.from(selectTable(state, 'messages').values());
  const matches = messages.filter(message => matchesPattern(message.body, pattern));
  const oldestFirst = sortByKey(matches, getCreationKey, 'ascending');
  return new Map(oldestFirst.map(message => [message.conversation_id, message]));
}

function buildContact(conversation: Conversation): Contact {
  const { customer_name: name, customer_phone: phone, customer_wa_id: waId } = conversation;
  return { name, phone, wa_id: waId };
}
