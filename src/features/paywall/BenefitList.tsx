import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { InfinityIcon } from 'phosphor-react-native/src/icons/Infinity';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PATTERN_IDS } from '../../domain/background';
import { FREE_BOARD_LIMIT, FREE_STICKER_LIMIT } from '../../domain/freeTier';
import { OUTLINE_COLORS } from '../../domain/stickerStyle';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useTheme } from '../../ui/useTheme';

const BENEFITS = [
  { id: 'unlimited', BenefitIcon: InfinityIcon },
  { id: 'styles', BenefitIcon: PaletteIcon },
  { id: 'photos', BenefitIcon: ImageIcon },
  { id: 'noLogo', BenefitIcon: SealCheckIcon },
] as const;

const DETAIL_VALUES = {
  stickerLimit: FREE_STICKER_LIMIT,
  boardLimit: FREE_BOARD_LIMIT,
  colorCount: Object.keys(OUTLINE_COLORS).length,
  patternCount: PATTERN_IDS.length,
};

export function BenefitList() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return BENEFITS.map(({ id, BenefitIcon }) => (
    <View key={id} accessible style={styles.benefit}>
      <BenefitIcon size={28} weight="duotone" color={colors.accent} />
      <View style={styles.texts}>
        <Text variant="rowTitle">{t(`paywall.benefits.${id}.title`)}</Text>
        <Text variant="footnote" color="textSecondary">
          {t(`paywall.benefits.${id}.detail`, DETAIL_VALUES)}
        </Text>
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
});
