import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LANGUAGES } from '../../domain/settings';
import { useSettings, useUpdateSettings } from '../../queries/useSettings';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SelectionMark } from '../../ui/SelectionMark';
import { spacing } from '../../ui/theme';
import { useErrorToast } from '../../ui/useErrorToast';
import { LANGUAGE_NAMES, useLanguageName } from './useLanguageName';

const CHOICES = ['system', ...LANGUAGES] as const;

export function LanguageScreen() {
  const { t } = useTranslation();
  const { language } = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  const { showStorageError } = useErrorToast();
  const systemLanguageName = useLanguageName('system');
  return (
    <Screen>
      <ScreenHeader title={t('settings.language.title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <View role="radiogroup" aria-label={t('settings.language.title')}>
          {CHOICES.map((choice) => (
            <ListRow
              key={choice}
              title={choice === 'system' ? t('settings.language.system') : LANGUAGE_NAMES[choice]}
              subtitle={choice === 'system' ? systemLanguageName : undefined}
              isSelected={choice === language}
              trailing={<SelectionMark isSelected={choice === language} />}
              hasSeparator={choice !== CHOICES.at(-1)}
              onPress={() => updateSettings({ language: choice }, { onError: showStorageError })}
            />
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.screen } });
