import type { Icon } from 'phosphor-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { MIN_TARGET_SIZE, radii, spacing, type ColorName } from './theme';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

const VARIANT_COLORS = {
  primary: { fill: 'accentFill', content: 'onAccent' },
  secondary: { fill: 'fill', content: 'text' },
  surface: { fill: 'surface', content: 'text' },
  danger: { fill: 'dangerFill', content: 'onAccent' },
} as const satisfies Record<string, { fill: ColorName; content: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: Icon;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon: ButtonIcon, isCompact, isBusy } = props;
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={isBusy ? undefined : onPress}
      disabled={props.isDisabled}
      aria-busy={isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[fill] },
        props.style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && ButtonIcon && (
        <ButtonIcon size={isCompact ? 18 : 20} weight="bold" color={colors[content]} />
      )}
      <Text
        variant={isCompact ? 'compactButton' : 'button'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.capsule,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.lg, gap: 6 },
  label: { flexShrink: 1 },
});
