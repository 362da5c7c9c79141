import type { Icon } from 'phosphor-react-native';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import type { ColorName } from './theme';
import { Touchable } from './Touchable';
import type { TextVariant } from './typography';
import { useTheme } from './useTheme';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: Icon;
  color?: ColorName;
  variant?: TextVariant;
  isDisabled?: boolean;
}

export function TextButton(props: TextButtonProps) {
  const { label, onPress, icon: ButtonIcon, color = 'accent', variant = 'label' } = props;
  const { colors } = useTheme();
  return (
    <Touchable label={label} onPress={onPress} disabled={props.isDisabled} style={styles.button}>
      {ButtonIcon && <ButtonIcon size={16} weight="bold" color={colors[color]} />}
      <Text variant={variant} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
