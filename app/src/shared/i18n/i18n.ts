// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { type Language, languages, locales } from '@reforco/contract';
import { getLocales, type Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';
import { initReactI18next } from 'react-i18next';

function spoken(code: string | null): Language | undefined {
  return languages.find((language) => code?.startsWith(language));
}

/** The first of the phone's languages that the app speaks. */
export function phoneLanguage(phoneLocales: Locale[]): Language {
  return phoneLocales.flatMap(({ languageCode }) => spoken(languageCode) ?? [])[0] ?? 'en';
}

export const i18n = createInstance().use(initReactI18next);

// Whole locales, since plain `pt` counts zero as singular, as Brazil does.
void i18n.init({
  lng: locales[phoneLanguage(getLocales())],
  load: 'currentOnly',
  fallbackLng: false,
  resources: {},
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

export function currentLanguage(): Language {
  return spoken(i18n.language) ?? 'en';
}

export function showLanguage(language: Language): void {
  if (language !== currentLanguage()) void i18n.changeLanguage(locales[language]);
}

function onLanguageChange(notify: () => void): () => void {
  i18n.on('languageChanged', notify);
  return () => i18n.off('languageChanged', notify);
}

export function useLanguage(): Language {
  return useSyncExternalStore(onLanguageChange, currentLanguage);
}
