import NativeSlider, { type SliderProps } from '@react-native-community/slider';

import { MIN_TARGET_SIZE } from './theme';
import { useTheme } from './useTheme';

export function Slider({ label, style, ...props }: SliderProps & { label: string }) {
  const { colors } = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={label}
      minimumTrackTintColor={colors.accentFill}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.accentFill}
      tapToSeek
      style={[{ height: MIN_TARGET_SIZE }, style]}
      {...props}
    />
  );
}
