import type { ApiClient } from '../api/client';
import { mergeRows } from '../state/store';
import type { ResourceName, Row } from '../state/tables';
import { useSession } from './sessionContext';
import { type Action, useAction } from './useAction';

/** An action that calls the API, and merges the row in its response. */
export function useRowMutation<Name extends ResourceName, Args extends unknown[]>(
  resource: Name,
  request: (api: ApiClient, ...args: Args) => Promise<Row<Name>>,
  onSuccess?: (row: Row<Name>) => void
): Action<Args> {
  const { api, store } = useSession();
  return useAction(async (...args: Args) => {
    const row = await request(api, ...args);
    mergeRows(store, resource, [row]);
    onSuccess?.(row);
  });
}
