import { createInstance, type i18n } from 'i18next';

import { LANGUAGES, type Language, type Settings } from '../domain/settings';
import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    // User text is inserted verbatim: React renders it as text, not as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** Returns the chosen language, else the first supported one of `systemLocales`, else English. */
export function resolveLanguage(
  choice: Settings['language'],
  systemLocales: readonly { languageCode: string | null }[],
): Language {
  if (choice !== 'system') return choice;
  const supportedLanguages = systemLocales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages.at(0) ?? 'en';
}
