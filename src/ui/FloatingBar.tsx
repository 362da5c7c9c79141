import { useId } from 'react';
import { View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { radii, shadows, spacing } from './theme';
import { TAB_BAR_HEIGHT, useBottomInset } from './useBottomInset';
import { createThemedStyles, useTheme } from './useTheme';

/** The capsule at the foot of a tab screen: the tab bar, or a toolbar that replaces it. */
export function FloatingBar({ style, ...props }: ViewProps) {
  const styles = useStyles();
  const bottom = useBottomInset();
  return (
    <>
      <BottomFade height={bottom + TAB_BAR_HEIGHT} />
      <View style={[styles.bar, { bottom }, style]} {...props} />
    </>
  );
}

/** Hides the content that scrolls past the bar, so that none shows below it. */
function BottomFade({ height }: { height: number }) {
  const { background } = useTheme().colors;
  const gradientId = useId();
  return (
    <View style={[useStyles().fade, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={0} />
            <Stop offset="0.6" stopColor={background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    minHeight: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.capsule,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
