import type { KeyValueStorage } from '../native/storage';
import type { OutboxEntry } from '../state/store';

// A change to OutboxEntry that old entries do not satisfy needs a new version and a migration here.
const FORMAT_VERSION = 1;

interface StoredOutbox {
  version: number;
  entries: OutboxEntry[];
}

export async function readOutbox(storage: KeyValueStorage, key: string): Promise<OutboxEntry[]> {
  const json = await storage.getItem(key);
  return json ? (JSON.parse(json) as StoredOutbox).entries : [];
}

export function writeOutbox(
  storage: KeyValueStorage,
  key: string,
  entries: OutboxEntry[]
): Promise<void> {
  const stored: StoredOutbox = { version: FORMAT_VERSION, entries };
  return entries.length > 0
    ? storage.setItem(key, JSON.stringify(stored))
    : storage.removeItem(key);
}
