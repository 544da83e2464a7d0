import { selectLocale } from './languages';

it('follows the first supported language of the device', () => {
  expect(selectLocale('system', ['fr-FR', 'es-CO', 'en-US'])).toBe('es-CO');
});

it('uses English if the device has no supported language', () => {
  expect(selectLocale('system', ['fr-FR'])).toBe('en-US');
});

it('keeps the region of the device for a chosen language that it lists', () => {
  expect(selectLocale('en', ['es-MX', 'en-GB'])).toBe('en-GB');
});

it('uses Latin American formats for Spanish on a device that does not list it', () => {
  expect(selectLocale('es', ['en-US'])).toBe('es-419');
});
