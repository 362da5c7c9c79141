import { clamp } from 'es-toolkit';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii } from './theme';
import { createThemedStyles } from './useTheme';

interface ProgressBarProps {
  /** The screen-reader label. */
  label: string;
  /** 0 to 1. */
  fraction: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, fraction, style }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 6,
    borderRadius: radii.capsule,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  bar: { height: '100%', borderRadius: radii.capsule, backgroundColor: colors.accent },
}));
