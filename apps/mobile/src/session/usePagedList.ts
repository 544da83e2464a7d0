import { useCallback, useEffect, useMemo, useState } from 'react';

import type { ResourceName, Row } from '../state/tables';
import { createListSelector, type ListDefinition, mergePage } from '../sync/lists';
import type { LoadErrorKind } from '../ui/LoadError';
import { fetchConsistently } from './fetchConsistently';
import { useOrganizationState, useSession } from './sessionContext';
import { useAction } from './useAction';
import { useLoader } from './useLoader';

export interface PagedList<Item> {
  /** Cached rows until the first page arrives. */
  rows: Item[];
  isLoaded: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
  isRefreshing: boolean;
  error: LoadErrorKind | null;
  loadMore: () => void;
  refresh: () => void;
  retry: () => void;
}

/** Returns a live view of a server list, and loads its first page once. `list` must be memoized. */
export function usePagedList<Name extends ResourceName>(
  list: ListDefinition<Name>
): PagedList<Row<Name>> {
  const session = useSession();
  const selectRows = useMemo(() => createListSelector(list), [list]);
  const rows = useOrganizationState(selectRows);
  const range = useOrganizationState(state => state.listRanges[list.key]);
  const [rangeToExtend, setRangeToExtend] = useState<typeof range>();
  const hasMore = !!range?.nextCursor;
  // Events can remove every loaded row, and an empty list cannot be scrolled to its end.
  const isExtending = hasMore && (rangeToExtend === range || rows.length === 0);

  useEffect(
    () =>
      session.retention.retainRows({
        resource: list.resource,
        listKey: list.key,
        getRowIds: () => selectRows(session.store.getState()).map(row => row.id),
      }),
    [session, list, selectRows]
  );

  const loadPage = useCallback(
    async (cursor: string | null) => {
      mergePage(
        session.store,
        list,
        await fetchConsistently(session, api => list.fetchPage(api, cursor))
      );
    },
    [session, list]
  );
  const loadNextPage = useCallback(() => loadPage(range?.nextCursor ?? null), [loadPage, range]);
  const { error, retry } = useLoader(loadNextPage, !range || isExtending);
  const refresh = useAction(() => Promise.all([session.events.catchUp(), loadPage(null)]));

  return {
    rows,
    isLoaded: range !== undefined,
    hasMore,
    isLoadingMore: isExtending && !error,
    isRefreshing: refresh.isBusy,
    error,
    loadMore: () => setRangeToExtend(range),
    refresh: refresh.run,
    retry,
  };
}
