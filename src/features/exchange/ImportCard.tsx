import { fromUint8Array } from 'js-base64';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StickerImage } from '../../components/StickerImage';
import { getStickerLabel } from '../../i18n/formatting';
import { spacing } from '../../ui/theme';
import { ProBadge } from '../../ui/ProBadge';
import { Text } from '../../ui/Text';
import { AcceptToggle } from './AcceptToggle';
import type { ReceivedSticker } from './readExchangeFile';
import type { ImportChoice } from './useImportSelection';

interface ImportCardProps {
  sticker: ReceivedSticker;
  choice: ImportChoice;
  isDuplicate: boolean;
  onToggle: () => void;
}

export function ImportCard({ sticker, choice, isDuplicate, onToggle }: ImportCardProps) {
  const { t, i18n } = useTranslation();
  const { details, cutout } = sticker;
  const name = getStickerLabel({ ...details, acquiredOn: null }, t, i18n.language);
  const uri = useMemo(
    () => `data:image/png;base64,${fromUint8Array(cutout.thumbnailBytes)}`,
    [cutout],
  );
  return (
    <View testID="import-card" style={styles.card}>
      <StickerImage uri={uri} style={[styles.image, choice !== 'accepted' && styles.faded]} />
      <View style={styles.texts}>
        <Text variant="cardTitle" isCentered numberOfLines={2}>
          {details.name || t('common.untitledSticker')}
        </Text>
        {[details.shop, details.memo].filter(Boolean).map((text, index) => (
          <Text key={index} variant="footnote" color="textSecondary" isCentered numberOfLines={2}>
            {text}
          </Text>
        ))}
        {isDuplicate && (
          <Text variant="caption" color="accent" isCentered>
            {t('exchange.duplicate')}
          </Text>
        )}
      </View>
      {choice === 'overLimit' && (
        <View style={styles.limit}>
          <ProBadge />
          <Text variant="caption" color="textSecondary" style={styles.limitText}>
            {t('exchange.noRoom')}
          </Text>
        </View>
      )}
      <AcceptToggle stickerName={name} isAccepted={choice !== 'declined'} onToggle={onToggle} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { width: '50%', gap: spacing.sm, paddingHorizontal: 6 },
  image: { height: 132 },
  faded: { opacity: 0.4 },
  texts: { flexGrow: 1 },
  limitText: { flexShrink: 1 },
  limit: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
