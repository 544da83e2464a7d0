/**
 * Returns a key whose string order is the server's order: by time, then by id. The "Z" is removed
 * because the server omits a zero fraction, and "Z" would sort after the decimal point.
 */
export function buildSortKey(utcTimestamp: string, id: string): string {
  return `${utcTimestamp.slice(0, -1)} ${id}`;
}

export function getCreationKey(row: { id: string; created_at: string }): string {
  return buildSortKey(row.created_at, row.id);
}

export type SortOrder = 'ascending' | 'descending';

export function sortByKey<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => string,
  order: SortOrder
): Item[] {
  const sign = order === 'ascending' ? 1 : -1;
  return Array.from(items, item => ({ item, key: getKey(item) }))
    .sort((left, right) => (left.key < right.key ? -sign : sign))
    .map(({ item }) => item);
}
