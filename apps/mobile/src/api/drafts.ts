import type { Draft, RejectDraftRequest } from '@baton/contracts';

import { type ApiClient, postJson } from './client';
import { fetchPage, type Page } from './pages';

export function fetchPendingDrafts(api: ApiClient, conversationId: string): Promise<Page<Draft>> {
  return fetchPage(api, '/drafts', { conversation_id: conversationId, state: 'pending' }, null);
}

export function approveDraft(api: ApiClient, id: string): Promise<Draft> {
  return postJson(api, `/drafts/${id}/approve`);
}

export function editDraft(api: ApiClient, id: string, body: string): Promise<Draft> {
  return postJson(api, `/drafts/${id}/edit`, { body });
}

export function rejectDraft(
  api: ApiClient,
  id: string,
  reason?: RejectDraftRequest['reason']
): Promise<Draft> {
  return postJson(api, `/drafts/${id}/reject`, { reason });
}
