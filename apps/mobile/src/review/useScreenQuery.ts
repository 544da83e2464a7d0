import { useCallback, useState } from 'react';

import type { ApiClient } from '../api/client';
import { useSession } from '../session/sessionContext';
import { useAction } from '../session/useAction';
import { useIsScreenVisible } from '../session/useIsScreenVisible';
import { useLoader } from '../session/useLoader';
import type { PagedList } from '../session/usePagedList';

interface ScreenQuery<Data> extends Pick<
  PagedList<unknown>,
  'error' | 'retry' | 'refresh' | 'isRefreshing'
> {
  data: Data | undefined;
}

/** Fetches data that has no events whenever the screen appears. `fetchData` must be memoized. */
export function useScreenQuery<Data>(
  fetchData: (api: ApiClient) => Promise<Data>
): ScreenQuery<Data> {
  const { api } = useSession();
  const [data, setData] = useState<Data>();
  const loadData = useCallback(async () => setData(await fetchData(api)), [api, fetchData]);
  const loader = useLoader(loadData, useIsScreenVisible());
  const refresh = useAction(loadData);
  return { data, ...loader, refresh: refresh.run, isRefreshing: refresh.isBusy };
}

/** Adapts a query for every row of a list to PagedListView. */
export function useScreenList<Item>(
  fetchRows: (api: ApiClient) => Promise<Item[]>
): PagedList<Item> {
  const { data, ...query } = useScreenQuery(fetchRows);
  return {
    ...query,
    rows: data ?? [],
    isLoaded: data !== undefined,
    hasMore: false,
    isLoadingMore: false,
    loadMore: () => undefined,
  };
}
