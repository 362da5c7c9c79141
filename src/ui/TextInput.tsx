import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentRef, Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeProps,
} from 'react-native';

import { MIN_TARGET_SIZE } from './theme';
import { getMaxFontScale, useTextStyle, type TextVariant } from './typography';
import { useTheme } from './useTheme';

export type TextInputHandle = ComponentRef<typeof NativeTextInput>;

/** `maxLength` is omitted: it counts UTF-16 units and interrupts Japanese text composition. */
export interface TextInputProps extends Omit<NativeProps, 'maxLength'> {
  /** The screen-reader label. */
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInputHandle>;
}

/** An unframed themed input. Inside a sheet, it keeps the sheet above the keyboard. */
export function TextInput({ label, variant = 'body', style, ...props }: TextInputProps) {
  const { colors, colorScheme } = useTheme();
  const { lineHeight, ...textStyle } = useTextStyle(variant);
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = (isInSheet ? BottomSheetTextInput : NativeTextInput) as typeof NativeTextInput;
  return (
    <Input
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        textStyle,
        // On iOS a line height shifts the text of a single-line input off centre.
        props.multiline && { lineHeight },
        { color: colors.text },
        styles.input,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TARGET_SIZE, minWidth: 0, padding: 0 },
});
