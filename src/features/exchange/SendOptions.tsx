import { NoteIcon } from 'phosphor-react-native/src/icons/Note';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_EXCHANGE_STICKER_COUNT } from '../../domain/exchangePackage';
import { useSettings, useUpdateSettings } from '../../queries/useSettings';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useErrorToast } from '../../ui/useErrorToast';

/** The details switch, and the heading of the grid below it. */
export function SendOptions({ selectedCount }: { selectedCount: number }) {
  const { t } = useTranslation();
  const { exchangeIncludesDetails } = useSettings();
  const updateSettings = useUpdateSettings();
  const { showStorageError } = useErrorToast();
  const maxCount = MAX_EXCHANGE_STICKER_COUNT;
  return (
    <View style={styles.options}>
      <SwitchRow
        icon={NoteIcon}
        title={t('exchange.includeDetails')}
        isOn={exchangeIncludesDetails}
        onChange={(isOn) =>
          updateSettings.mutate({ exchangeIncludesDetails: isOn }, { onError: showStorageError })
        }
      />
      <View style={styles.heading}>
        <Text role="heading" variant="cardTitle">
          {t('exchange.pickUpTo', { maxCount })}
        </Text>
        <Text variant="label" color="accent">
          {t('exchange.pickedCount', { selectedCount, maxCount })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: spacing.screen },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.md,
  },
});
