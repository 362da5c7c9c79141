import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FREE_STICKER_LIMIT } from '../../domain/freeTier';
import type { RootNavigation } from '../../navigation/routes';
import { useIsPro } from '../../queries/useIsPro';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/theme';
import { createThemedStyles } from '../../ui/useTheme';

interface ImportFooterProps {
  libraryCount: number;
  acceptedCount: number;
  /** The number of accepted stickers that fit the free limit. */
  addableCount: number;
  isAdding: boolean;
  onAdd: () => void;
}

export function ImportFooter(props: ImportFooterProps) {
  const { acceptedCount, addableCount, isAdding, onAdd } = props;
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const isPro = useIsPro();
  return (
    <>
      {!isPro && <CapacityMeter {...props} />}
      {addableCount < acceptedCount ? (
        <ButtonRow>
          {addableCount > 0 && (
            <Button
              variant="secondary"
              label={t('exchange.addSome', { addableCount })}
              isBusy={isAdding}
              onPress={onAdd}
            />
          )}
          <Button
            label={
              acceptedCount === 2
                ? t('exchange.getProForBoth')
                : t('exchange.getPro', { count: acceptedCount })
            }
            onPress={() => navigation.navigate('Paywall', { reason: 'stickerLimit' })}
          />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button
            label={
              addableCount > 0 ? t('exchange.addAll', { addableCount }) : t('exchange.addNone')
            }
            isDisabled={addableCount === 0}
            isBusy={isAdding}
            onPress={onAdd}
          />
        </ButtonRow>
      )}
    </>
  );
}

function CapacityMeter({ libraryCount, addableCount }: ImportFooterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const totalCount = libraryCount + addableCount;
  const fullKey = addableCount > 0 ? 'exchange.willBeFull' : 'exchange.isFull';
  return (
    <View style={styles.meter}>
      <View style={styles.labels}>
        <Text variant="footnote" color="textSecondary" style={styles.caption}>
          {t(totalCount >= FREE_STICKER_LIMIT ? fullKey : 'exchange.afterAdding')}
        </Text>
        <Text variant="footnote" color="textSecondary">
          <Text variant="label">{totalCount}</Text>
          {t('library.counter.limit', { limit: FREE_STICKER_LIMIT })}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.existing, { flex: libraryCount }]} />
        <View style={[styles.added, { flex: addableCount }]} />
        <View style={{ flex: Math.max(0, FREE_STICKER_LIMIT - totalCount) }} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  meter: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1 },
  track: {
    height: 6,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.capsule,
    backgroundColor: colors.border,
  },
  existing: { backgroundColor: colors.text },
  added: { backgroundColor: colors.accent },
}));
