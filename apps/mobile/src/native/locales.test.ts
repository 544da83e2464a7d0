import { systemLocales } from './locales';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'zh', scriptCode: 'Hant', countryCode: 'TW' },
    { languageCode: 'es', countryCode: 'MX' },
  ],
}));

it('lists language-region tags in the order of the device', () => {
  expect(systemLocales.listPreferred()).toEqual(['zh-TW', 'es-MX']);
});
