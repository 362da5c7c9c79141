import { useNavigation } from '@react-navigation/native';
import { isPast } from 'date-fns/isPast';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import daisy from '../../../assets/illustrations/daisy-peeled.png';
import proSeal from '../../../assets/illustrations/pro-seal.png';
import { GridLines } from '../../components/GridLines';
import { FREE_BOARD_LIMIT, FREE_STICKER_LIMIT } from '../../domain/freeTier';
import type { RootNavigation } from '../../navigation/routes';
import { useBoards } from '../../queries/useBoards';
import { useEntitlement } from '../../queries/useEntitlement';
import { useIsPro } from '../../queries/useIsPro';
import { useStickers } from '../../queries/useStickers';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { createThemedStyles } from '../../ui/useTheme';
import { useWindowClass } from '../../ui/useWindowClass';

const SEAL_SIZE = 116;

function useCardTexts() {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const { expiresAt } = useEntitlement();
  const usage = {
    stickerCount: useStickers().data?.length ?? 0,
    stickerLimit: FREE_STICKER_LIMIT,
    boardCount: useBoards().data?.length ?? 0,
    boardLimit: FREE_BOARD_LIMIT,
  };
  if (!isPro) {
    const status = t('settings.pro.usage', usage);
    return { title: t('paywall.title'), status, action: t('settings.pro.seePro') };
  }
  const isInGracePeriod = expiresAt !== null && isPast(expiresAt);
  const status = t(isInGracePeriod ? 'settings.pro.graceStatus' : 'settings.pro.status');
  return { title: t('settings.pro.title'), status, action: t('settings.pro.seeBenefits') };
}

/** A subscriber's status, or a free user's usage of the limits. It opens the Paywall. */
export function ProCard() {
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const { title, status, action } = useCardTexts();
  // In a narrow window the daisy would overlap the button.
  const hasDaisy = !useWindowClass().isNarrow;
  return (
    <Touchable
      label={[title, status, action].join(', ')}
      onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
    >
      <View style={styles.card}>
        <GridLines />
        <Text variant="heading" color="onAccent">
          {title}
        </Text>
        <Text variant="chip" color="onAccent">
          {status}
        </Text>
        <View style={styles.action}>
          <Text variant="compactButton" style={styles.actionLabel}>
            {action}
          </Text>
        </View>
      </View>
      {hasDaisy && <Image source={daisy} alt="" style={styles.daisy} />}
      <Image source={proSeal} alt="" style={styles.seal} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: 2,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.lg,
    borderRadius: radii.toolbar,
    overflow: 'hidden',
    backgroundColor: colors.accentFill,
  },
  action: {
    alignSelf: 'flex-start',
    marginTop: spacing.lg,
    marginRight: SEAL_SIZE - spacing.xxl,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    borderRadius: radii.toolbar,
    backgroundColor: colors.onAccent,
  },
  actionLabel: { color: colors.accentFill },
  daisy: {
    position: 'absolute',
    right: 84,
    bottom: -28,
    width: 72,
    height: 72,
    transform: [{ rotate: '-12deg' }],
  },
  seal: {
    position: 'absolute',
    right: -10,
    bottom: -28,
    width: SEAL_SIZE,
    height: SEAL_SIZE,
    transform: [{ rotate: '10deg' }],
  },
}));
