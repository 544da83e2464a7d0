import { shallow } from 'zustand/shallow';

import type { ApiClient } from '../api/client';
import type { Page } from '../api/pages';
import { insertByKey, type SortOrder } from '../rules/sortKey';
import type { ListRange, OrganizationState, OrganizationStore } from '../state/store';
import {
  buildRowChanges,
  mergeChanges,
  type ResourceName,
  type Row,
  type RowChange,
  selectTable,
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
    listRanges: {
      ...state.listRanges,
      [list.key]: { resource: list.resource, nextCursor, boundaryKey },
    },
  }));
}

/** Returns a selector of the list's rows, whose result keeps its identity while they are unchanged. */
export function createListSelector<Name extends ResourceName>(
  list: ListDefinition<Name>
): (state: OrganizationState) => Row<Name>[] {
  let inputs: unknown[] = [];
  let unsortedRows: Row<Name>[] = [];
  let sortedRows: Row<Name>[] = [];

  return state => {
    const table = selectTable(state, list.resource);
    const range = state.listRanges[list.key];
    if (!shallow(inputs, [table, range])) {
      inputs = [table, range];
      const rows = filterListRows(table, list, range);
      if (
        rows.length !== unsortedRows.length ||
        rows.some((row, index) => row !== unsortedRows[index])
      ) {
        unsortedRows = rows;
        sortedRows = updateSortedRows(sortedRows, rows, list);
      }
    }
    return sortedRows;
  };
}

/** Returns `rows` in order. A changed row is a new object, so the others need no sorting. */
function updateSortedRows<Name extends ResourceName>(
  sortedRows: Row<Name>[],
  rows: Row<Name>[],
  list: ListDefinition<Name>
): Row<Name>[] {
  const previousRows = new Set(sortedRows);
  const currentRows = new Set(rows);
  const unchangedRows = sortedRows.filter(row => currentRows.has(row));
  const newRows = rows.filter(row => !previousRows.has(row));
  return insertByKey(unchangedRows, newRows, list.getSortKey, list.order);
}

/** Omits rows beyond the loaded range, since rows between them may be missing. */
function filterListRows<Name extends ResourceName>(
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

  return Array.from(table.values()).filter(row => list.includesRow(row) && isInRange(row));
}
