import { setLocale } from '../i18n/i18n';
import { selectLocale } from '../i18n/languages';
import type { Device } from '../native/device';
import type { Preferences } from './preferences';

/** Runs outside React, because notifications need the locale while no screen is mounted. */
export function startLocaleSync(device: Device, preferences: Preferences): void {
  function updateLocale(): void {
    setLocale(selectLocale(preferences.store.getState().language, device.locales.listPreferred()));
  }

  updateLocale();
  preferences.store.subscribe(updateLocale);
  // Android keeps the process when its language changes.
  device.lifecycle.subscribe(updateLocale);
}
