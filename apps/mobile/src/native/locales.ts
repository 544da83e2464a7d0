import { getLocales } from 'react-native-localize';

export interface DeviceLocales {
  /** Returns the device's languages as language-region tags, most preferred first. */
  listPreferred: () => string[];
}

export const systemLocales: DeviceLocales = {
  listPreferred: () => getLocales().map(locale => `${locale.languageCode}-${locale.countryCode}`),
};
