import { beforeEach, expect, it, vi } from 'vitest';

const MARCH_AFTERNOON = '2026-03-02T15:04:00';

/** The module reads the browser's languages when it loads. */
function importFormats(languageTag: string) {
  vi.stubGlobal('navigator', { languages: [languageTag] });
  vi.resetModules();
  return import('../src/chat/formats');
}

beforeEach(() => {
  vi.setSystemTime('2026-06-10T00:30:00');
});

it.each([
  ['en-US', 'March 2, 2026'],
  ['en-GB', '2 March 2026'],
  ['es-MX', '2 de marzo de 2026'],
  ['pt-BR', '2 de março de 2026'],
  ['de-DE', 'March 2, 2026'],
])('formats a day for %s as %s', async (languageTag, expected) => {
  const { formatDay } = await importFormats(languageTag);

  expect(formatDay(MARCH_AFTERNOON)).toBe(expected);
});

it.each([
  ['es-MX', 'ayer'],
  ['pt-BR', 'ontem'],
])('names the day before midnight for %s as %s', async (languageTag, expected) => {
  const { formatDay } = await importFormats(languageTag);

  expect(formatDay('2026-06-09T23:30:00')).toBe(expected);
});

it.each([
  ['en-US', /^3:04\sPM$/],
  ['es-ES', /^15:04$/],
  ['pt-BR', /^15:04$/],
])('formats a time for %s as %s', async (languageTag, expected) => {
  const { formatTime } = await importFormats(languageTag);

  expect(formatTime(MARCH_AFTERNOON)).toMatch(expected);
});
