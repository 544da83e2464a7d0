export const LANGUAGES = ['en', 'es', 'pt-BR'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguagePreference = 'system' | Language;

/** Never translated, so that a member finds their own language from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  'pt-BR': 'Português',
};

const DEFAULT_LOCALES: Record<Language, string> = { en: 'en-US', es: 'es-419', 'pt-BR': 'pt-BR' };

/** Returns the supported language of the BCP 47 tag `locale`, whatever its region. */
export function findLanguage(locale: string): Language | undefined {
  return LANGUAGES.find(language => language.split('-')[0] === locale.split('-')[0]);
}

/** Returns a BCP 47 tag. It has the device's region if `deviceLocales` includes the language. */
export function selectLocale(preference: LanguagePreference, deviceLocales: string[]): string {
  const language =
    preference === 'system' ? (deviceLocales.map(findLanguage).find(Boolean) ?? 'en') : preference;
  return (
    deviceLocales.find(locale => findLanguage(locale) === language) ?? DEFAULT_LOCALES[language]
  );
}
