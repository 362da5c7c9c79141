import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/theme';
import { CONSTRAINED_FONT_SCALE } from '../../ui/typography';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { createThemedStyles, useTheme } from '../../ui/useTheme';
import type { StoreNotice } from './useStoreActions';

const APPEARANCES = {
  cancelled: { NoticeIcon: InfoIcon, color: 'textSecondary' },
  nothingToRestore: { NoticeIcon: InfoIcon, color: 'textSecondary' },
  pending: { NoticeIcon: HourglassMediumIcon, color: 'accent' },
  unavailable: { NoticeIcon: WifiSlashIcon, color: 'danger' },
  refused: { NoticeIcon: WarningCircleIcon, color: 'danger' },
  notSaved: { NoticeIcon: WarningCircleIcon, color: 'danger' },
} as const;

export function StoreNoticeLine({ notice }: { notice: StoreNotice }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { NoticeIcon, color } = APPEARANCES[notice.status];
  const storeMessage = notice.status === 'refused' ? notice.message : '';
  const message = storeMessage || t(`paywall.${notice.status}`);
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.notice}>
      <View>
        <NoticeIcon size={18} weight="bold" color={colors[color]} />
      </View>
      <Text
        variant="label"
        color={color}
        maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 11,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  message: { flexShrink: 1 },
}));
