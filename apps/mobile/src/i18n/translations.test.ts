import { i18n } from './i18n';
import { LANGUAGES } from './languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listEntries(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`)
  );
}

function readTexts(language: string) {
  return Object.fromEntries(listEntries(i18n.getResourceBundle(language, 'translation')));
}

function listPlaceholders(text = '') {
  return [...(text.match(/{{.*?}}/g) ?? [])].sort();
}

describe.each(LANGUAGES)('%s', language => {
  const englishTexts = readTexts('en');
  const texts = readTexts(language);
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expectedKeys = Object.keys(englishTexts).flatMap(key =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`))
      : [key]
  );

  it('has a text for every key and plural form', () => {
    expect(expectedKeys.filter(key => !texts[key])).toEqual([]);
  });

  it('has no extra key', () => {
    expect(Object.keys(texts).filter(key => !expectedKeys.includes(key))).toEqual([]);
  });

  it('has the placeholders of the English text', () => {
    const mismatchedKeys = Object.keys(texts).filter(key => {
      const englishText = englishTexts[key] ?? englishTexts[key.replace(PLURAL_SUFFIX, '_other')];
      return listPlaceholders(texts[key]).join() !== listPlaceholders(englishText).join();
    });

    expect(mismatchedKeys).toEqual([]);
  });
});
