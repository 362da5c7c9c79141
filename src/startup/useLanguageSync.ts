import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveLanguage } from '../i18n/createI18n';
import { useSettings } from '../queries/useSettings';

export function useLanguageSync(): void {
  const { i18n } = useTranslation();
  const language = resolveLanguage(useSettings().language, useLocales());
  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);
}
