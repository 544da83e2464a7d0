import { createInstance } from 'i18next';
import { Settings } from 'luxon';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { es } from './es';
import { findLanguage, type Language } from './languages';
import { ptBR } from './ptBR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es }, 'pt-BR': { translation: ptBR } },
  lng: 'en',
  fallbackLng: { pt: ['pt-BR', 'en'], default: ['en'] },
  initAsync: false,
  // React Native never interprets text as markup.
  interpolation: { escapeValue: false },
});

/** Sets the BCP 47 tag that all text, dates and numbers follow. */
export function setLocale(locale: string): void {
  Settings.defaultLocale = locale;
  if (i18n.language !== locale) {
    void i18n.changeLanguage(locale);
  }
}

export function getLocale(): string {
  return i18n.language;
}

export function getLanguage(): Language {
  return findLanguage(getLocale()) ?? 'en';
}
