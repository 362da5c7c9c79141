import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { radii } from './theme';
import { createThemedStyles, useTheme } from './useTheme';

interface SelectionMarkProps {
  isSelected: boolean;
  /** Shown instead of the check mark. */
  ordinal?: number;
  style?: StyleProp<ViewStyle>;
}

/** A decorative ring or check; the enclosing control carries `aria-checked`. */
export function SelectionMark({ isSelected, ordinal, style }: SelectionMarkProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const content =
    ordinal === undefined ? (
      <CheckIcon size={14} weight="bold" color={colors.onAccent} />
    ) : (
      <Text variant="caption" color="onAccent" maxFontSizeMultiplier={1}>
        {ordinal}
      </Text>
    );
  return (
    <View aria-hidden style={[styles.mark, isSelected && styles.selected, style]}>
      {isSelected && content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  selected: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
}));
