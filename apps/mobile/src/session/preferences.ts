import type { ThemeName } from '@baton/design';
import { createStore, type StoreApi } from 'zustand';

import type { LanguagePreference } from '../i18n/languages';
import type { KeyValueStorage } from '../native/storage';
import { createSerialQueue } from '../sync/serialQueue';

const PREFERENCES_KEY = 'preferences';

/** Settings of this device. They survive sign-out. */
export interface PreferenceValues {
  /** Empty until the member enters an address. */
  serverUrl: string;
  appearance: 'system' | ThemeName;
  language: LanguagePreference;
  isLockEnabled: boolean;
  areNotificationsEnabled: boolean;
  hasRequestedNotifications: boolean;
  isNotificationHintDismissed: boolean;
}

export interface Preferences {
  store: StoreApi<PreferenceValues>;
  loadValues: () => Promise<void>;
  updateValues: (changes: Partial<PreferenceValues>) => Promise<void>;
}

export function createPreferences(storage: KeyValueStorage, defaultServerUrl: string): Preferences {
  const store = createStore<PreferenceValues>(() => ({
    serverUrl: defaultServerUrl,
    appearance: 'system',
    language: 'system',
    isLockEnabled: false,
    areNotificationsEnabled: true,
    hasRequestedNotifications: false,
    isNotificationHintDismissed: false,
  }));
  const runWrite = createSerialQueue();

  return {
    store,
    async loadValues() {
      const json = await storage.getItem(PREFERENCES_KEY);
      store.setState(JSON.parse(json ?? '{}') as Partial<PreferenceValues>);
    },
    updateValues(changes) {
      store.setState(changes);
      return runWrite(() => storage.setItem(PREFERENCES_KEY, JSON.stringify(store.getState())));
    },
  };
}
