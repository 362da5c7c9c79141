import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from './theme';
import { getMaxFontScale, useTextStyle, type TextVariant } from './typography';
import { useTheme } from './useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const textStyle = useTextStyle(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      // Both avoid a last line of one word, or of one Japanese character.
      lineBreakStrategyIOS="push-out"
      textBreakStrategy={isCentered ? 'balanced' : 'highQuality'}
      style={[textStyle, { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
