import type { Icon } from 'phosphor-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';
import type { ColorName } from './theme';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

interface ToolbarButtonProps {
  label: string;
  icon: Icon;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An icon above its label. */
export function ToolbarButton(props: ToolbarButtonProps) {
  const { label, icon: ButtonIcon, onPress, color = 'text', isDisabled, style } = props;
  const { colors } = useTheme();
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={[styles.button, style]}>
      <ButtonIcon size={23} color={colors[color]} />
      <Text variant="tab" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: 3 },
});
