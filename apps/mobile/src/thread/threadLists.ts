import { fetchModeChanges } from '../api/conversations';
import { fetchPendingDrafts } from '../api/drafts';
import { fetchMessages } from '../api/messages';
import { getCreationKey } from '../rules/sortKey';
import type { ListDefinition } from '../sync/lists';

const NEWEST_FIRST = { getSortKey: getCreationKey, order: 'descending' } as const;

export function defineMessageList(conversationId: string): ListDefinition<'messages'> {
  return {
    key: `messages/${conversationId}`,
    resource: 'messages',
    fetchPage: (api, cursor) => fetchMessages(api, conversationId, cursor),
    includesRow: row => row.conversation_id === conversationId,
    ...NEWEST_FIRST,
  };
}

/** Pages from `messageId` towards the oldest message. */
export function defineMessageListUntil(
  conversationId: string,
  messageId: string
): ListDefinition<'messages'> {
  return {
    ...defineMessageList(conversationId),
    key: `messages_until/${messageId}`,
    fetchPage: (api, cursor) => fetchMessages(api, conversationId, cursor, { until_id: messageId }),
  };
}

/** Pages from `messageId` towards the latest message. */
export function defineMessageListAfter(
  conversationId: string,
  messageId: string
): ListDefinition<'messages'> {
  return {
    ...defineMessageList(conversationId),
    key: `messages_after/${messageId}`,
    fetchPage: (api, cursor) => fetchMessages(api, conversationId, cursor, { after_id: messageId }),
    order: 'ascending',
  };
}

export function defineModeChangeList(conversationId: string): ListDefinition<'mode_changes'> {
  return {
    key: `mode_changes/${conversationId}`,
    resource: 'mode_changes',
    fetchPage: (api, cursor) => fetchModeChanges(api, conversationId, cursor),
    includesRow: row => row.conversation_id === conversationId,
    ...NEWEST_FIRST,
  };
}

export function definePendingDraftList(conversationId: string): ListDefinition<'drafts'> {
  return {
    key: `drafts/${conversationId}`,
    resource: 'drafts',
    fetchPage: api => fetchPendingDrafts(api, conversationId),
    includesRow: row => row.conversation_id === conversationId && row.state === 'pending',
    ...NEWEST_FIRST,
  };
}
