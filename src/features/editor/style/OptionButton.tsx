import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PaywallReason } from '../../../domain/freeTier';
import type { RootNavigation } from '../../../navigation/routes';
import { playHaptic } from '../../../ui/haptics';
import { Touchable } from '../../../ui/Touchable';

export interface OptionProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  /** If set, the option is locked: a press opens the Paywall with this reason. */
  lockReason?: PaywallReason;
  style?: StyleProp<ViewStyle>;
}

/** One choice in the style or background sheet. */
export function OptionButton(props: OptionProps & { children: ReactNode }) {
  const { label, isSelected, onSelect, lockReason, style, children } = props;
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();

  function handlePress(): void {
    if (isSelected) return;
    if (lockReason) return navigation.navigate('Paywall', { reason: lockReason });
    playHaptic('selection');
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      label={lockReason ? t('common.proOption', { option: label }) : label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[{ alignItems: 'center', justifyContent: 'center' }, style]}
    >
      {children}
    </Touchable>
  );
}
