import type { Event } from '@baton/contracts';

export type ResourceName = Event['resource'];

type RowByResource = { [Item in Event as Item['resource']]: NonNullable<Item['row']> };

export type Row<Name extends ResourceName = ResourceName> = RowByResource[Name];

export type Table<Name extends ResourceName> = ReadonlyMap<string, Row<Name>>;

/** Every row that the app holds, stored once by id. A table exists once it has had a row. */
export interface RowState {
  tables: Partial<Record<ResourceName, Table<ResourceName>>>;
  /** Stops a late response from restoring a deleted row. */
  deletedIds: ReadonlySet<string>;
}

/** A row from an HTTP response or an event. A null `row` is a deletion. */
export interface RowChange {
  resource: ResourceName;
  row_id: string;
  row: Row | null;
}

const EMPTY_TABLE = new Map<string, never>();

export function selectTable<Name extends ResourceName>(
  state: RowState,
  resource: Name
): Table<Name> {
  return (state.tables[resource] ?? EMPTY_TABLE) as Table<Name>;
}

export function buildRowChanges<Name extends ResourceName>(
  resource: Name,
  rows: Row<Name>[]
): RowChange[] {
  return rows.map(row => ({ resource, row_id: row.id, row }));
}

/** The only way in which rows change. Unchanged tables and rows keep their identity. */
export function mergeChanges(state: RowState, changes: RowChange[]): RowState {
  const copies = new Map<ResourceName, Map<string, Row>>();
  let { tables, deletedIds } = state;

  function getWritableTable(resource: ResourceName): Map<string, Row> {
    let copy = copies.get(resource);
    if (!copy) {
      copy = new Map(tables[resource]);
      copies.set(resource, copy);
      tables = { ...tables, [resource]: copy };
    }
    return copy;
  }

  function deleteOrphanedRows(): void {
    for (const resource of Object.keys(tables) as ResourceName[]) {
      for (const row of tables[resource]?.values() ?? []) {
        if (hasDeletedParent(row, deletedIds)) {
          getWritableTable(resource).delete(row.id);
        }
      }
    }
  }

  for (const { resource, row_id: id, row } of changes) {
    if (deletedIds.has(id) || (row && hasDeletedParent(row, deletedIds))) {
      continue;
    }
    if (row === null) {
      deletedIds = new Set(deletedIds).add(id);
      getWritableTable(resource).delete(id);
      if (resource === 'customers' || resource === 'conversations') {
        deleteOrphanedRows();
      }
    } else if (row.revision > (tables[resource]?.get(id)?.revision ?? 0)) {
      getWritableTable(resource).set(id, row);
    }
  }
  return { tables, deletedIds };
}

/** Erasing a customer sends no event for each of their messages, drafts and notes. */
function hasDeletedParent(row: Row, deletedIds: ReadonlySet<string>): boolean {
  return (
    ('customer_id' in row && deletedIds.has(row.customer_id ?? '')) ||
    ('conversation_id' in row && deletedIds.has(row.conversation_id ?? ''))
  );
}
