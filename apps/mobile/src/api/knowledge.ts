import type {
  KnowledgeEntry,
  KnowledgeProposal,
  LearnedExample,
  ProposalTextRequest,
} from '@baton/contracts';

import { type ApiClient, postJson } from './client';
import { fetchAllRows } from './pages';

export function fetchKnowledgeEntries(api: ApiClient): Promise<KnowledgeEntry[]> {
  return fetchAllRows(api, '/knowledge-entries');
}

export function correctDraftSource(
  api: ApiClient,
  draftId: string,
  entryId: string
): Promise<LearnedExample> {
  return postJson(api, '/learned-examples', { draft_id: draftId, entry_id: entryId });
}

export function fetchPendingProposals(api: ApiClient): Promise<KnowledgeProposal[]> {
  return fetchAllRows(api, '/knowledge-proposals', { state: 'pending' });
}

/** A repeat returns the stored proposal of `draftId`. */
export function createProposal(
  api: ApiClient,
  draftId: string,
  text: ProposalTextRequest
): Promise<KnowledgeProposal> {
  return postJson(api, '/knowledge-proposals', { draft_id: draftId, ...text });
}

export function acceptProposal(
  api: ApiClient,
  id: string,
  text?: ProposalTextRequest
): Promise<KnowledgeProposal> {
  return postJson(api, `/knowledge-proposals/${id}/accept`, text);
}

export function dismissProposal(api: ApiClient, id: string): Promise<KnowledgeProposal> {
  return postJson(api, `/knowledge-proposals/${id}/dismiss`);
}
