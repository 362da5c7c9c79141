import type { Icon } from 'phosphor-react-native';
import { StyleSheet } from 'react-native';

import { radii, type ColorName } from './theme';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

interface IconButtonProps {
  label: string;
  icon: Icon;
  onPress: () => void;
  /** The circle's colour; null draws no circle. */
  fill?: ColorName | null;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { label, icon: ButtonIcon, onPress, fill = 'fill', color = 'text', isDisabled } = props;
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, fill && { backgroundColor: colors[fill] }]}
    >
      <ButtonIcon size={20} weight="bold" color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.capsule },
});
