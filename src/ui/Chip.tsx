import type { Icon } from 'phosphor-react-native';
import { View } from 'react-native';

import { Text } from './Text';
import { radii } from './theme';
import { Touchable } from './Touchable';
import { createThemedStyles, useTheme } from './useTheme';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** If defined, the chip is a checkbox. */
  isSelected?: boolean;
  icon?: Icon;
  trailingIcon?: Icon;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
}

export function Chip(props: ChipProps) {
  const { label, onPress, isSelected, icon: LeadingIcon, trailingIcon: TrailingIcon } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {LeadingIcon && <LeadingIcon size={14} weight="bold" color={colors[color]} />}
        <Text variant="chip" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {TrailingIcon && <TrailingIcon size={12} weight="bold" color={colors[color]} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { justifyContent: 'center', maxWidth: 240 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  label: { flexShrink: 1 },
}));
