import { getLocales, type Locale } from 'react-native-localize';

export interface DeviceLocales {
  /** Returns the device's languages as language-region tags, most preferred first. */
  listPreferred: () => string[];
}

export const systemLocales: DeviceLocales = {
  listPreferred: () => getLocales().map(buildTag),
};

function buildTag({ languageCode, countryCode }: Locale): string {
  // The library reports Latin America (419) as UN, for which Intl would use Spain's formats.
  return `${languageCode}-${countryCode === 'UN' ? '419' : countryCode}`;
}
