import type { Member } from '@baton/contracts';

import type { ApiClient } from './client';
import { fetchAllRows } from './pages';

export function fetchAllMembers(api: ApiClient): Promise<Member[]> {
  return fetchAllRows(api, '/members');
}
