import type { Customer, PatchedCustomerChangesRequest, TagList } from '@baton/contracts';

import { type ApiClient, getJson, patchJson } from './client';
import { fetchPage, type Page } from './pages';

export function fetchCustomers(
  api: ApiClient,
  query: string,
  cursor: string | null
): Promise<Page<Customer>> {
  return fetchPage(api, '/customers', { q: query }, cursor);
}

export function fetchCustomer(api: ApiClient, id: string): Promise<Customer> {
  return getJson(api, `/customers/${id}`);
}

export function fetchFrequentTags(api: ApiClient): Promise<TagList> {
  return getJson(api, '/customers/tags');
}

export function updateCustomer(
  api: ApiClient,
  id: string,
  changes: PatchedCustomerChangesRequest
): Promise<Customer> {
  return patchJson(api, `/customers/${id}`, changes);
}
