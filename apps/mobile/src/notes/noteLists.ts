import { fetchNotes } from '../api/notes';
import { getCreationKey } from '../rules/sortKey';
import type { ListDefinition } from '../sync/lists';

export function defineNoteList(
  fieldName: 'customer_id' | 'conversation_id',
  id: string
): ListDefinition<'notes'> {
  return {
    key: `notes/${id}`,
    resource: 'notes',
    fetchPage: (api, cursor) => fetchNotes(api, { [fieldName]: id, page_size: 100 }, cursor),
    includesRow: row => row[fieldName] === id,
    getSortKey: getCreationKey,
    order: 'descending',
  };
}
