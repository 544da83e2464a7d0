import type { ApiClient } from '../api/client';
import type { Page } from '../api/pages';
import { sortByKey, type SortOrder } from '../rules/sortKey';
import type { ListRange, OrganizationStore } from '../state/store';
import {
  buildRowChanges,
  mergeChanges,
  type ResourceName,
  type Row,
  type RowChange,
  type Table,
} from '../state/tables';

interface ListPage<Name extends ResourceName> extends Page<Row<Name>> {
  /** Rows of other resources that the response includes. */
  relatedChanges?: RowChange[];
}

/** A server list, with the filter and the order that reproduce it from the rows in the store. */
export interface ListDefinition<Name extends ResourceName> {
  key: string;
  resource: Name;
  fetchPage: (api: ApiClient, cursor: string | null) => Promise<ListPage<Name>>;
  includesRow: (row: Row<Name>) => boolean;
  getSortKey: (row: Row<Name>) => string;
  order: SortOrder;
}

export function mergePage<Name extends ResourceName>(
  store: OrganizationStore,
  list: ListDefinition<Name>,
  { rows, nextCursor, relatedChanges = [] }: ListPage<Name>
): void {
  const lastRow = rows.at(-1);
  const boundaryKey = nextCursor && lastRow ? list.getSortKey(lastRow) : null;
  store.setState(state => ({
    ...mergeChanges(state, [...buildRowChanges(list.resource, rows), ...relatedChanges]),
    listRanges: { ...state.listRanges, [list.key]: { nextCursor, boundaryKey } },
  }));
}

/** Omits rows beyond the loaded range, since rows between them may be missing. */
export function selectListRows<Name extends ResourceName>(
  table: Table<Name>,
  list: ListDefinition<Name>,
  range: ListRange | undefined
): Row<Name>[] {
  const boundaryKey = range?.boundaryKey;

  function isInRange(row: Row<Name>): boolean {
    if (!boundaryKey) {
      return true;
    }
    const key = list.getSortKey(row);
    return list.order === 'ascending' ? key <= boundaryKey : key >= boundaryKey;
  }

  const rows = Array.from(table.values()).filter(row => list.includesRow(row) && isInRange(row));
  return sortByKey(rows, list.getSortKey, list.order);
}
