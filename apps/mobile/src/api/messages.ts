import type { Message, SendMessageRequest } from '@baton/contracts';

import { type ApiClient, postJson } from './client';
import { fetchPage, type Page } from './pages';

export function fetchMessages(
  api: ApiClient,
  conversationId: string,
  cursor: string | null,
  range?: { until_id: string } | { after_id: string }
): Promise<Page<Message>> {
  return fetchPage(api, '/messages', { conversation_id: conversationId, ...range }, cursor);
}

export function postMessage(api: ApiClient, request: SendMessageRequest): Promise<Message> {
  return postJson(api, '/messages', request);
}

export function retryMessage(api: ApiClient, id: string): Promise<Message> {
  return postJson(api, `/messages/${id}/retry`);
}

export async function discardMessage(api: ApiClient, id: string): Promise<void> {
  await api.delete(`/messages/${id}`);
}
