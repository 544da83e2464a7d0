import { useEffect, useState } from 'react';

import type { ApiClient } from '../api/client';
import type { ResourceName } from '../state/tables';
import { createRetryingTask } from '../sync/retryingTask';
import { useSession } from './sessionContext';

const REFETCH_DELAY_MS = 500;

/**
 * Returns counts or totals that the server computes, and refetches them when `resource` changes.
 * `fetchSummary` must be memoized.
 */
export function useLiveSummary<Summary>(
  resource: ResourceName,
  fetchSummary: (api: ApiClient) => Promise<Summary>
): Summary | undefined {
  const { api, store } = useSession();
  const [summary, setSummary] = useState<Summary>();

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const refetch = createRetryingTask(async () => {
      timer = undefined;
      const result = await fetchSummary(api);
      if (!signal.aborted) {
        setSummary(result);
      }
    }, signal);

    void refetch();
    const unsubscribe = store.subscribe((state, previous) => {
      if (
        state.tables[resource] !== previous.tables[resource] ||
        state.hasNetwork !== previous.hasNetwork
      ) {
        timer ??= setTimeout(() => void refetch(), REFETCH_DELAY_MS);
      }
    });
    return () => {
      abortController.abort();
      unsubscribe();
      clearTimeout(timer);
    };
  }, [api, store, resource, fetchSummary]);

  return summary;
}
