import { CornersInIcon } from 'phosphor-react-native/src/icons/CornersIn';
import { CornersOutIcon } from 'phosphor-react-native/src/icons/CornersOut';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampNumber } from '../../../domain/clampNumber';
import { MAX_ZOOM, MIN_ZOOM, type Viewport } from '../../../domain/viewport';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { CONSTRAINED_FONT_SCALE } from '../../../ui/typography';
import { useTheme } from '../../../ui/useTheme';

interface ZoomButtonProps {
  viewport: SharedValue<Viewport>;
  onPress: () => void;
}

export function ZoomButton({ viewport, onPress }: ZoomButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [percent, setPercent] = useState(100);
  useAnimatedReaction(
    // The framing for a sheet can be outside the user's zoom range.
    () => Math.round(clampNumber(viewport.get().zoom, MIN_ZOOM, MAX_ZOOM) * 100),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setPercent, current);
    },
  );
  const isZoomed = percent > 100;
  const ZoomIcon = isZoomed ? CornersInIcon : CornersOutIcon;
  return (
    <Touchable
      label={t(isZoomed ? 'editor.zoomToFit' : 'editor.zoomIn', { percent })}
      onPress={onPress}
      style={styles.button}
    >
      <ZoomIcon size={15} weight="bold" color={colors.textSecondary} />
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
        style={styles.label}
      >
        {percent}%
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    // On Android this creates a background drawable, without which touches also reach the board.
    borderRadius: radii.capsule,
  },
  label: { fontVariant: ['tabular-nums'] },
});
