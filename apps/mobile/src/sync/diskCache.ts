import type { KeyValueStorage } from '../native/storage';
import type { OrganizationState, OrganizationStore } from '../state/store';
import { mergeChanges, type RowChange } from '../state/tables';
import { selectCacheContents } from './cacheContents';
import { createSerialQueue } from './serialQueue';

// Increment it when a row's shape changes. The app discards a cache of another version.
const FORMAT_VERSION = 1;
const HEADER_KEY = 'header';
const SAVE_DELAY_MS = 1000;

interface CacheHeader extends Pick<OrganizationState, 'sequence' | 'leadSummary'> {
  version: number;
  /** Identifies the server, user and organization. */
  scope: string;
}

export interface DiskCache {
  saveNow: () => Promise<void>;
  /** Stops saving, and resolves after the write in progress. */
  close: () => Promise<void>;
}

/** Loads the cache into `store`, and saves the store's changes from then on. */
export async function openDiskCache(
  storage: KeyValueStorage,
  scope: string,
  store: OrganizationStore
): Promise<DiskCache> {
  const runWrite = createSerialQueue();
  let savedValues = await loadCache(storage, scope, store);
  let savedTables = store.getState().tables;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = store.subscribe((state, previous) => {
    if (state.tables !== previous.tables || state.leadSummary !== previous.leadSummary) {
      timer ??= setTimeout(() => void saveNow(), SAVE_DELAY_MS);
    }
  });

  async function saveNow(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    // A failed write leaves the previous cache, which is older but consistent.
    await Promise.allSettled([runWrite(writeChanges)]);
  }

  async function writeChanges(): Promise<void> {
    const state = store.getState();
    const { sequence, leadSummary } = state;
    const header: CacheHeader = { version: FORMAT_VERSION, scope, sequence, leadSummary };
    const values = {
      ...(state.tables === savedTables ? savedValues : serializeRows(state)),
      [HEADER_KEY]: JSON.stringify(header),
    };
    const changedValues = Object.entries(values).filter(([key, json]) => savedValues[key] !== json);
    // Removal comes first: a row that is older than the saved sequence would never be updated.
    await storage.removeMany(Object.keys(savedValues).filter(key => !(key in values)));
    await storage.setMany(Object.fromEntries(changedValues));
    savedValues = values;
    savedTables = state.tables;
  }

  function close(): Promise<void> {
    unsubscribe();
    clearTimeout(timer);
    return runWrite(() => Promise.resolve());
  }

  return { saveNow, close };
}

function serializeRows(state: OrganizationState): Record<string, string> {
  return Object.fromEntries(
    Array.from(selectCacheContents(state), ([key, rows]) => [key, JSON.stringify(rows)])
  );
}

/** Returns the stored values. A cache that is unreadable, or not for `scope`, is discarded. */
async function loadCache(
  storage: KeyValueStorage,
  scope: string,
  store: OrganizationStore
): Promise<Record<string, string>> {
  try {
    const values = (await storage.getMany(await storage.getAllKeys())) as Record<string, string>;
    const { [HEADER_KEY]: headerJson = '{}', ...rowValues } = values;
    const { sequence, leadSummary, ...header } = JSON.parse(headerJson) as CacheHeader;
    if (header.version === FORMAT_VERSION && header.scope === scope) {
      const changes = Object.values(rowValues).flatMap(json => JSON.parse(json) as RowChange[]);
      store.setState(state => ({ ...mergeChanges(state, changes), sequence, leadSummary }));
      return values;
    }
  } catch {
    // The server has every row that the cache held.
  }
  await Promise.allSettled([storage.clear()]);
  return {};
}
