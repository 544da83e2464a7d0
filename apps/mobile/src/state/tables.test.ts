import { buildConversation } from '../../tests/support/builders';
import { buildRowChanges, mergeChanges, selectTable } from './tables';

const row = buildConversation({ revision: 2 });
const state = mergeRow({ tables: {}, deletedIds: new Set() }, row);

function mergeRow(current, conversation) {
  return mergeChanges(current, buildRowChanges('conversations', [conversation]));
}

it('replaces a row with a newer revision', () => {
  const merged = mergeRow(state, { ...row, revision: 3 });

  expect(selectTable(merged, 'conversations').get(row.id).revision).toBe(3);
});

it.each([1, 2])('ignores revision %d of a row at revision 2', revision => {
  expect(mergeRow(state, { ...row, revision }).tables).toBe(state.tables);
});

it('does not restore a deleted row from a late response', () => {
  const deleted = mergeChanges(state, [{ resource: 'conversations', row_id: row.id, row: null }]);

  expect(selectTable(mergeRow(deleted, row), 'conversations').size).toBe(0);
});
