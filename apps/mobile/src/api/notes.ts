import type { Note, NoteFieldsRequest, operations } from '@baton/contracts';

import { type ApiClient, postJson } from './client';
import { fetchPage, type Page } from './pages';

type NoteQuery = NonNullable<operations['notes_list']['parameters']['query']>;

export function fetchNotes(
  api: ApiClient,
  query: NoteQuery,
  cursor: string | null
): Promise<Page<Note>> {
  return fetchPage(api, '/notes', query, cursor);
}

export function createNote(api: ApiClient, fields: NoteFieldsRequest): Promise<Note> {
  return postJson(api, '/notes', fields);
}

export async function deleteNote(api: ApiClient, id: string): Promise<void> {
  await api.delete(`/notes/${id}`);
}
