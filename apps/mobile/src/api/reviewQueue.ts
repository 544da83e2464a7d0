import type { ReviewItem, ReviewQueueCount } from '@baton/contracts';

import { type ApiClient, getJson } from './client';
import { fetchPage, type Page } from './pages';

export function fetchReviewQueue(api: ApiClient, cursor: string | null): Promise<Page<ReviewItem>> {
  return fetchPage(api, '/review-queue', {}, cursor);
}

export async function fetchReviewCount(api: ApiClient): Promise<number> {
  return (await getJson<ReviewQueueCount>(api, '/review-queue/count')).count;
}
