import type { Conversation } from '@baton/contracts';

import { type ConversationQuery, fetchConversations } from '../api/conversations';
import { buildSortKey } from '../rules/sortKey';
import type { ListDefinition } from '../sync/lists';

export type InboxFilter = NonNullable<ConversationQuery['filter']>;

export interface InboxQuery {
  filter: InboxFilter;
  status: Conversation['status'];
  mode?: Conversation['mode'];
}

export const DEFAULT_INBOX_QUERY: InboxQuery = { filter: 'all', status: 'open' };

const FILTER_PREDICATES: Record<InboxFilter, (row: Conversation, memberId: string) => boolean> = {
  mine: (row, memberId) => row.assignee_id === memberId,
  unassigned: row => row.assignee_id === null,
  all: () => true,
  pending_drafts: row => row.has_pending_draft,
  needs_reply: row => row.status === 'open' && row.waiting_since !== null,
};

export const INBOX_FILTERS = Object.keys(FILTER_PREDICATES) as InboxFilter[];

export function defineInboxList(
  query: InboxQuery,
  memberId: string
): ListDefinition<'conversations'> {
  const { filter, status, mode } = query;
  const isSortedByWaitingTime = filter === 'needs_reply';
  return {
    key: `inbox/${filter}/${status}/${mode ?? ''}`,
    resource: 'conversations',
    fetchPage: (api, cursor) => fetchConversations(api, query, cursor),
    includesRow: row =>
      row.status === status &&
      (!mode || row.mode === mode) &&
      FILTER_PREDICATES[filter](row, memberId),
    getSortKey: row =>
      buildSortKey(
        (isSortedByWaitingTime ? row.waiting_since : null) ?? row.last_message_at,
        row.id
      ),
    order: isSortedByWaitingTime ? 'ascending' : 'descending',
  };
}

export function hasExtraFilters({ mode, status }: InboxQuery): boolean {
  return mode !== undefined || status !== DEFAULT_INBOX_QUERY.status;
}
