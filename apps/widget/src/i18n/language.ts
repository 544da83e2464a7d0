const LANGUAGES = ['en', 'es', 'pt-BR'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language among `preferredTags`, whatever its region. */
export function selectLanguage(preferredTags: readonly string[]): Language {
  const supported = preferredTags.flatMap(tag =>
    LANGUAGES.filter(language => language.split('-')[0] === tag.split('-')[0])
  );
  return supported[0] ?? 'en';
}

export const language = selectLanguage(navigator.languages);
