import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FREE_STICKER_LIMIT } from '../../domain/freeTier';
import type { RootNavigation } from '../../navigation/routes';
import { useIsPro } from '../../queries/useIsPro';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** Shows a free user how much of the sticker limit is used, and opens the Paywall. */
export function FreeTierCounter({ stickerCount }: { stickerCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  if (useIsPro()) return null;

  const limit = FREE_STICKER_LIMIT;
  const label = t('library.counter.label', { stickerCount, limit });
  const reason = stickerCount >= limit ? 'stickerLimit' : 'upgrade';
  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('Paywall', { reason })}
      style={styles.counter}
    >
      <Text variant="footnote" color="textSecondary" isCentered>
        <Text variant="label">{stickerCount}</Text>
        {t('library.counter.limit', { limit })}
      </Text>
      <View aria-hidden>
        <ProgressBar label={label} fraction={stickerCount / limit} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  counter: { justifyContent: 'center', gap: spacing.xs },
});
