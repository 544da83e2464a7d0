import { useEffect } from 'react';

import type { PagedList } from '../session/usePagedList';

/** Loads pages of a newest-first list until it reaches back as far as `messages` does. */
export function useListCoverage(
  list: PagedList<{ created_at: string }>,
  messages: PagedList<{ created_at: string }>
): void {
  const isIncomplete =
    list.hasMore && messages.isLoaded && getOldestLoadedTime(list) >= getOldestLoadedTime(messages);
  useEffect(() => {
    if (isIncomplete) {
      list.loadMore();
    }
  }, [isIncomplete, list]);
}

/** Returns a string that sorts before the `created_at` of every loaded row. */
export function getOldestLoadedTime({ rows, hasMore }: PagedList<{ created_at: string }>): string {
  return hasMore ? (rows.at(-1)?.created_at.slice(0, -1) ?? '') : '';
}
