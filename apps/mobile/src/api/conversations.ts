import type { Conversation, ConversationCounts, ModeChange, operations } from '@baton/contracts';

import { type ApiClient, getJson, postJson } from './client';
import { fetchPage, type Page } from './pages';

export type ConversationQuery = NonNullable<
  operations['conversations_list']['parameters']['query']
>;

export function fetchConversations(
  api: ApiClient,
  query: ConversationQuery,
  cursor: string | null
): Promise<Page<Conversation>> {
  return fetchPage(api, '/conversations', query, cursor);
}

export function fetchConversationCounts(
  api: ApiClient,
  mode?: Conversation['mode']
): Promise<ConversationCounts> {
  return getJson(api, '/conversations/counts', { mode });
}

export function fetchConversation(api: ApiClient, id: string): Promise<Conversation> {
  return getJson(api, `/conversations/${id}`);
}

export function fetchModeChanges(
  api: ApiClient,
  id: string,
  cursor: string | null
): Promise<Page<ModeChange>> {
  return fetchPage(api, '/mode-changes', { conversation_id: id, page_size: 100 }, cursor);
}

export function takeControl(
  api: ApiClient,
  id: string,
  fromMemberId: string | null
): Promise<Conversation> {
  return postJson(api, `/conversations/${id}/take-control`, { from_member_id: fromMemberId });
}

export function changeMode(
  api: ApiClient,
  id: string,
  mode: Conversation['mode']
): Promise<Conversation> {
  return postJson(api, `/conversations/${id}/mode`, { mode });
}

export function assignConversation(
  api: ApiClient,
  id: string,
  assigneeId: string | null
): Promise<Conversation> {
  return postJson(api, `/conversations/${id}/assign`, { assignee_id: assigneeId });
}

export function markConversationRead(api: ApiClient, id: string): Promise<Conversation> {
  return postJson(api, `/conversations/${id}/read`);
}

export function closeConversation(api: ApiClient, id: string): Promise<Conversation> {
  return postJson(api, `/conversations/${id}/close`);
}

export function reopenConversation(api: ApiClient, id: string): Promise<Conversation> {
  return postJson(api, `/conversations/${id}/reopen`);
}
