import type { SavedReply } from '@baton/contracts';

import type { ApiClient } from './client';
import { fetchPage, type Page } from './pages';

export function fetchSavedReplies(
  api: ApiClient,
  cursor: string | null
): Promise<Page<SavedReply>> {
  return fetchPage(api, '/saved-replies', { page_size: 100 }, cursor);
}
