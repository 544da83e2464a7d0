import { buildSortKey, getCreationKey, sortByKey } from '../rules/sortKey';
import type { OrganizationState } from '../state/store';
import {
  buildRowChanges,
  type ResourceName,
  type Row,
  type RowChange,
  selectTable,
} from '../state/tables';

// These bounds also keep each value below Android's limit of 2 MB.
const MAX_TABLE_ROW_COUNT = 200;
const MAX_THREAD_COUNT = 40;
const MAX_THREAD_ROW_COUNT = 60;

const THREAD_RESOURCES = ['messages', 'drafts', 'mode_changes'] as const;

/** Returns the rows to keep on disk, under one key per table and one key per thread. */
export function selectCacheContents(state: OrganizationState): Map<string, RowChange[]> {
  const contents = new Map<string, RowChange[]>();

  for (const resource of Object.keys(state.tables) as ResourceName[]) {
    if (!THREAD_RESOURCES.some(name => name === resource)) {
      const rows = selectRecentRows(state, resource, MAX_TABLE_ROW_COUNT);
      contents.set(`table/${resource}`, buildRowChanges(resource, rows));
    }
  }

  const threadRows = THREAD_RESOURCES.flatMap(resource =>
    Array.from(selectTable(state, resource).values(), row => ({ resource, row_id: row.id, row }))
  ).filter(({ resource, row }) => {
    // Rows that a search result loaded would be restored with an invisible gap after them.
    const boundaryKey = state.listRanges[`${resource}/${row.conversation_id}`]?.boundaryKey;
    return !boundaryKey || getCreationKey(row) >= boundaryKey;
  });
  const maxKeyCount = contents.size + MAX_THREAD_COUNT;
  for (const change of sortByKey(threadRows, ({ row }) => getCreationKey(row), 'descending')) {
    const key = `thread/${change.row.conversation_id}`;
    if (!contents.has(key) && contents.size < maxKeyCount) {
      contents.set(key, []);
    }
    const thread = contents.get(key);
    if (thread && thread.length < MAX_THREAD_ROW_COUNT) {
      thread.push(change);
    }
  }
  return contents;
}

export function selectRecentRows(
  state: OrganizationState,
  resource: ResourceName,
  rowCount: number
): Row[] {
  return sortByKey(selectTable(state, resource).values(), getActivityKey, 'descending').slice(
    0,
    rowCount
  );
}

function getActivityKey(row: Row): string {
  return buildSortKey('last_message_at' in row ? row.last_message_at : row.created_at, row.id);
}
