import { useCallback, useEffect } from 'react';

import type { ApiClient } from '../api/client';
import { mergeRows } from '../state/store';
import type { ResourceName, Row } from '../state/tables';
import type { LoadErrorKind } from '../ui/LoadError';
import { fetchConsistently } from './fetchConsistently';
import { useSession, useStoredRow } from './sessionContext';
import { useLoader } from './useLoader';

interface LoadedRow<Name extends ResourceName> {
  row: Row<Name> | undefined;
  error: LoadErrorKind | null;
  retry: () => void;
}

/** Returns a row from the store, and fetches it if the store does not hold it. */
export function useLoadedRow<Name extends ResourceName>(
  resource: Name,
  id: string,
  fetchRow: (api: ApiClient, id: string) => Promise<Row<Name>>
): LoadedRow<Name> {
  const session = useSession();
  const row = useStoredRow(resource, id);
  useEffect(
    () => session.retention.retainRows({ resource, getRowIds: () => [id] }),
    [session, resource, id]
  );
  const loadRow = useCallback(async () => {
    mergeRows(session.store, resource, [
      await fetchConsistently(session, api => fetchRow(api, id)),
    ]);
  }, [session, resource, id, fetchRow]);

  return { row, ...useLoader(loadRow, row === undefined) };
}
