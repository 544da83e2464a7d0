import { findFirstIndex } from './binarySearch';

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

/** Returns `sortedItems` with `newItems` in order. It computes only O(log n) keys per new item. */
export function insertByKey<Item>(
  sortedItems: Item[],
  newItems: Item[],
  getKey: (item: Item) => string,
  order: SortOrder
): Item[] {
  const result = [...sortedItems];
  sortByKey(newItems, getKey, order).forEach((item, insertedCount) => {
    const key = getKey(item);
    const index = findFirstIndex(sortedItems.length, candidateIndex => {
      const candidateKey = getKey(sortedItems[candidateIndex] as Item);
      return order === 'ascending' ? candidateKey > key : candidateKey < key;
    });
    result.splice(index + insertedCount, 0, item);
  });
  return result;
}
