import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import illustration from '../../../../assets/illustrations/daisy-peeled.png';
import { Text } from '../../../ui/Text';
import { radii, shadows, spacing } from '../../../ui/theme';
import { CONSTRAINED_FONT_SCALE } from '../../../ui/typography';
import { createThemedStyles } from '../../../ui/useTheme';
import type { EditorLayout } from '../editorLayout';
import type { EditorStore } from '../state/editorStore';

const ILLUSTRATION_SIZE = 84;
const CARD_WIDTH = 220;

export function EmptyBoardHint({ store, layout }: { store: EditorStore; layout: EditorLayout }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isEmpty = useStore(store, (state) => state.history.present.placements.length === 0);
  if (!isEmpty) return null;
  const { x, y, width, height } = layout.stage;
  return (
    <View style={[styles.container, { left: x, top: y, width, height }]}>
      <View style={styles.card}>
        <Image source={illustration} alt="" contentFit="contain" style={styles.illustration} />
        <Text variant="cardTitle" isCentered maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}>
          {t('editor.emptyBoard.title')}
        </Text>
        <Text
          variant="footnote"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
        >
          {t('editor.emptyBoard.message')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  card: {
    width: CARD_WIDTH,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
    transform: [{ rotate: '-2deg' }],
  },
  illustration: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    marginTop: -ILLUSTRATION_SIZE / 2 - spacing.sm,
  },
}));
