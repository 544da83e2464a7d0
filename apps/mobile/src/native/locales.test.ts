import { getLocales } from 'react-native-localize';

import { systemLocales } from './locales';

jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }));

it('lists language-region tags in the order of the device', () => {
  jest.mocked(getLocales).mockReturnValue([
    { languageCode: 'zh', scriptCode: 'Hant', countryCode: 'TW' },
    { languageCode: 'es', countryCode: 'MX' },
  ]);

  expect(systemLocales.listPreferred()).toEqual(['zh-TW', 'es-MX']);
});

it('restores the region code of Latin America', () => {
  jest.mocked(getLocales).mockReturnValue([{ languageCode: 'es', countryCode: 'UN' }]);

  expect(systemLocales.listPreferred()).toEqual(['es-419']);
});
