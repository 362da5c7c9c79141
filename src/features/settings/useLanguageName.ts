import { useLocales } from 'expo-localization';

import type { Language, Settings } from '../../domain/settings';
import { resolveLanguage } from '../../i18n/createI18n';

/** Untranslated, so that a reader of each language can find it. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ja: '日本語' };

/** Returns the name of the language that `choice` resolves to. */
export function useLanguageName(choice: Settings['language']): string {
  return LANGUAGE_NAMES[resolveLanguage(choice, useLocales())];
}
