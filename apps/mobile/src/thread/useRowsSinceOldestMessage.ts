import type { Message } from '@baton/contracts';
import { useEffect, useMemo } from 'react';

import { type PagedList, usePagedList } from '../session/usePagedList';
import type { ResourceName, Row } from '../state/tables';
import type { ListDefinition } from '../sync/lists';

/** Loads a newest-first list as far back as `messages` is loaded, and returns those rows. */
export function useRowsSinceOldestMessage<Name extends ResourceName>(
  definition: ListDefinition<Name>,
  messages: PagedList<Message>
): Row<Name>[] {
  const list = usePagedList(definition);
  const oldestTime = getOldestLoadedTime(messages);
  const isIncomplete = list.hasMore && messages.isLoaded && getOldestLoadedTime(list) >= oldestTime;

  useEffect(() => {
    if (isIncomplete) {
      list.loadMore();
    }
  }, [isIncomplete, list]);

  return useMemo(
    () => list.rows.filter(row => row.created_at >= oldestTime),
    [list.rows, oldestTime]
  );
}

/** Returns a string that sorts before the `created_at` of every loaded row. */
function getOldestLoadedTime({ rows, hasMore }: PagedList<{ created_at: string }>): string {
  return hasMore ? (rows.at(-1)?.created_at.slice(0, -1) ?? '') : '';
}
