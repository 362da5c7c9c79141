import { View, type ViewProps } from 'react-native';

import { radii, shadows, spacing } from './theme';
import { TAB_BAR_HEIGHT, useBottomInset } from './useBottomInset';
import { createThemedStyles } from './useTheme';

/** The capsule at the foot of a tab screen: the tab bar, or a toolbar that replaces it. */
export function FloatingBar({ style, ...props }: ViewProps) {
  const styles = useStyles();
  const bottom = useBottomInset();
  return <View style={[styles.bar, { bottom }, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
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
