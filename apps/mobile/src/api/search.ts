import type { SearchPage, SearchResult } from '@baton/contracts';

import { type ApiClient, getJson } from './client';

export async function searchConversations(api: ApiClient, query: string): Promise<SearchResult[]> {
  return (await getJson<SearchPage>(api, '/search', { q: query })).results;
}
