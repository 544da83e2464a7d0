import { countCharacters } from './limits';

const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;
export const SEARCH_DEBOUNCE_MS = 300;

/** Returns the query for the typed text, or an empty string while it is too short. */
export function parseSearchQuery(text: string): string {
  const query = text.trim();
  return countCharacters(query) < MIN_QUERY_LENGTH ? '' : query;
}
