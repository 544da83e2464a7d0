import type { Member } from '@baton/contracts';

import type { ApiClient } from './client';
import { fetchPage } from './pages';

export async function fetchAllMembers(
  api: ApiClient,
  cursor: string | null = null
): Promise<Member[]> {
  const { rows, nextCursor } = await fetchPage<Member>(api, '/members', { page_size: 100 }, cursor);
  return nextCursor ? [...rows, ...(await fetchAllMembers(api, nextCursor))] : rows;
}
