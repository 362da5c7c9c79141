import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, shadows } from './theme';
import { createThemedStyles, useTheme } from './useTheme';

/** Marks a Pro option. It is decorative: the option's label uses `common.proOption`. */
export function ProBadge({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <LockKeyIcon size={13} weight="fill" color={colors.text} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
}));
