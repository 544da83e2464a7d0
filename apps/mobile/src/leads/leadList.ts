import { fetchLeads, type LeadQuery } from '../api/leads';
import { buildContactPredicate } from '../customers/customerLists';
import { getCreationKey } from '../rules/sortKey';
import type { ListDefinition } from '../sync/lists';

export function defineLeadList(query: LeadQuery): ListDefinition<'leads'> {
  const { stage = '', customer_id: customerId = '', q: text = '' } = query;
  const matchesText = buildContactPredicate(text);
  return {
    key: `leads/${stage}/${customerId}/${text}`,
    resource: 'leads',
    fetchPage: (api, cursor) => fetchLeads(api, query, cursor),
    includesRow: row =>
      (!stage || row.stage === stage) &&
      (!customerId || row.customer_id === customerId) &&
      matchesText(row),
    getSortKey: getCreationKey,
    order: 'descending',
  };
}
