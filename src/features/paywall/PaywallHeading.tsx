import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FREE_BOARD_LIMIT, FREE_STICKER_LIMIT, type PaywallReason } from '../../domain/freeTier';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/theme';
import { createThemedStyles, useTheme } from '../../ui/useTheme';
import { useWindowClass } from '../../ui/useWindowClass';

interface PaywallHeadingProps {
  reason: PaywallReason;
  isAlreadyPro: boolean;
}

export function PaywallHeading({ reason, isAlreadyPro }: PaywallHeadingProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { isShort } = useWindowClass();
  const ReasonIcon = isAlreadyPro || reason === 'upgrade' ? SealCheckIcon : LockKeyIcon;
  const limits = { stickerLimit: FREE_STICKER_LIMIT, boardLimit: FREE_BOARD_LIMIT };
  return (
    <View style={styles.heading}>
      <View style={styles.reason}>
        <ReasonIcon size={16} weight="fill" color={colors.accent} />
        <Text variant="label" color="accent" style={styles.reasonText}>
          {isAlreadyPro ? t('paywall.alreadyPro') : t(`paywall.reasons.${reason}`, limits)}
        </Text>
      </View>
      <Text role="heading" variant={isShort ? 'title' : 'display'}>
        {t(isShort ? 'paywall.title' : 'paywall.twoLineTitle')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { alignItems: 'flex-start', gap: spacing.sm },
  reason: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.board,
    backgroundColor: colors.accentSubtle,
  },
  reasonText: { flexShrink: 1 },
}));
