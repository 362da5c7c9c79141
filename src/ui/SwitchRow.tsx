import type { Icon } from 'phosphor-react-native';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playHaptic } from './haptics';
import { ListRow } from './ListRow';
import { radii, shadows } from './theme';
import { Touchable } from './Touchable';
import { createThemedStyles } from './useTheme';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;
const TRANSITION = { duration: 150 };

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: Icon;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  hasSeparator?: boolean;
}

/** A `ListRow` that is one switch: a press anywhere on it toggles the value. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TRANSITION) }],
  }));
  const track = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );

  function toggleValue(): void {
    playHaptic('selection');
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      onPress={toggleValue}
    >
      <ListRow {...rowProps} trailing={track} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.capsule,
    backgroundColor: colors.controlBorder,
  },
  activeTrack: { backgroundColor: colors.accentFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.capsule,
    backgroundColor: colors.onAccent,
    boxShadow: shadows.control,
  },
}));
