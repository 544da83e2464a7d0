import type { KeyValueStorage } from '../native/storage';
import { selectNonEmptyComposers } from '../state/composers';
import type { OrganizationState, OrganizationStore } from '../state/store';
import { createRetryingTask } from './retryingTask';

export interface ComposerStorage {
  /** Stops saving, and resolves once the latest input is on disk. */
  close: () => Promise<void>;
}

interface ComposerStorageOptions {
  storage: KeyValueStorage;
  storageKey: string;
  store: OrganizationStore;
  signal: AbortSignal;
}

/** Loads unsent input into `store`, and saves each change. Changes during a write share the next. */
export async function openComposerStorage({
  storage,
  storageKey,
  store,
  signal,
}: ComposerStorageOptions): Promise<ComposerStorage> {
  const json = await storage.getItem(storageKey);
  store.setState({ composers: JSON.parse(json ?? '{}') as OrganizationState['composers'] });

  const saveComposers = createRetryingTask(writeComposers, signal);
  const unsubscribe = store.subscribe((state, previous) => {
    if (state.composers !== previous.composers) {
      void saveComposers();
    }
  });

  function writeComposers(): Promise<void> {
    const composers = selectNonEmptyComposers(store.getState());
    return Object.keys(composers).length > 0
      ? storage.setItem(storageKey, JSON.stringify(composers))
      : storage.removeItem(storageKey);
  }

  return {
    close() {
      unsubscribe();
      return saveComposers();
    },
  };
}
