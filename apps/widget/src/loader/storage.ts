/**
 * The embedding site stores the chat's data, because browsers block or discard a third-party
 * iframe's storage. Where localStorage is blocked too, the chat lasts until the page unloads.
 */
import type { StorageEntries } from '../protocol';

export function readEntries(prefix: string): StorageEntries {
  try {
    return Object.fromEntries(
      Object.entries<string>(localStorage)
        .filter(([key]) => key.startsWith(prefix))
        .map(([key, json]) => [key.slice(prefix.length), JSON.parse(json)])
    );
  } catch {
    return {};
  }
}

export function writeEntry(key: string, value: unknown): void {
  try {
    if (value === null) {
      localStorage.removeItem(key);
    } else {
      localStorage.setItem(key, JSON.stringify(value));
    }
  } catch {
    // The chat keeps its own copy in memory.
  }
}
