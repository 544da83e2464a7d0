import { type ReactNode, useState } from 'react';

import type { ApiClient } from '../api/client';
import type { ResourceName, Row } from '../state/tables';
import { LoadError } from '../ui/LoadError';
import { Screen } from '../ui/Screen';
import { SkeletonRows } from '../ui/SkeletonRows';
import { StackHeader } from '../ui/StackHeader';
import { useLoadedRow } from './useLoadedRow';

interface RowScreenProps<Name extends ResourceName> {
  resource: Name;
  id: string;
  fetchRow: (api: ApiClient, id: string) => Promise<Row<Name>>;
  children: (row: Row<Name>) => ReactNode;
}

/** A screen about one row, with its loading, offline, error and not-found states. */
export function RowScreen<Name extends ResourceName>({
  resource,
  id,
  fetchRow,
  children,
}: RowScreenProps<Name>): ReactNode {
  const { row, error, retry } = useLoadedRow(resource, id, fetchRow);
  // The store empties when the event log cannot continue, and that must not unmount a form.
  const [latestRow, setLatestRow] = useState(row);
  if (row && row !== latestRow) {
    setLatestRow(row);
  }

  if (latestRow?.id === id && error !== 'notFound') {
    return <Screen key={id}>{children(latestRow)}</Screen>;
  }
  return (
    <Screen>
      <StackHeader />
      {error ? <LoadError kind={error} onRetry={retry} /> : <SkeletonRows />}
    </Screen>
  );
}
