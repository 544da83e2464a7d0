import type {
  Lead,
  LeadSummary,
  NewLeadRequest,
  operations,
  PatchedLeadFieldsRequest,
} from '@baton/contracts';

import { type ApiClient, getJson, patchJson, postJson } from './client';
import { fetchPage, type Page } from './pages';

export type LeadQuery = NonNullable<operations['leads_list']['parameters']['query']>;

export function fetchLeads(
  api: ApiClient,
  query: LeadQuery,
  cursor: string | null
): Promise<Page<Lead>> {
  return fetchPage(api, '/leads', query, cursor);
}

export function fetchLeadSummary(api: ApiClient): Promise<LeadSummary> {
  return getJson(api, '/leads/summary');
}

export function fetchLead(api: ApiClient, id: string): Promise<Lead> {
  return getJson(api, `/leads/${id}`);
}

export function createLead(api: ApiClient, fields: NewLeadRequest): Promise<Lead> {
  return postJson(api, '/leads', fields);
}

export function updateLead(
  api: ApiClient,
  id: string,
  changes: PatchedLeadFieldsRequest
): Promise<Lead> {
  return patchJson(api, `/leads/${id}`, changes);
}

export function convertLead(api: ApiClient, id: string): Promise<Lead> {
  return postJson(api, `/leads/${id}/convert`);
}

export function reopenLead(api: ApiClient, id: string): Promise<Lead> {
  return postJson(api, `/leads/${id}/reopen`);
}

export async function deleteLead(api: ApiClient, id: string): Promise<void> {
  await api.delete(`/leads/${id}`);
}
