import { expect, it } from 'vitest';

import * as en from '../src/i18n/en';
import * as es from '../src/i18n/es';
import { selectLanguage } from '../src/i18n/language';
import * as ptBR from '../src/i18n/ptBR';

function listTranslatedKeys(dictionary: Record<string, object>) {
  return Object.entries(dictionary)
    .flatMap(([section, entries]) =>
      Object.entries(entries).flatMap(([key, value]) => (value ? [`${section}.${key}`] : []))
    )
    .sort();
}

it.each([
  ['Spanish', es],
  ['Brazilian Portuguese', ptBR],
])('translates every key into %s', (_name, dictionary) => {
  expect(listTranslatedKeys(dictionary)).toEqual(listTranslatedKeys(en));
});

it.each([
  [['es-MX', 'en'], 'es'],
  [['pt'], 'pt-BR'],
  [['de', 'pt-PT', 'en'], 'pt-BR'],
  [['de'], 'en'],
])('selects for the browser languages %j the dictionary %s', (tags, expected) => {
  expect(selectLanguage(tags)).toBe(expected);
});
