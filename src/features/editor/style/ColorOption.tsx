import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { View } from 'react-native';

import { ProBadge } from '../../../ui/ProBadge';
import { SelectionRing } from '../../../ui/SelectionRing';
import { radii } from '../../../ui/theme';
import { createThemedStyles, useTheme } from '../../../ui/useTheme';
import { OptionButton, type OptionProps } from './OptionButton';

interface ColorOptionProps extends OptionProps {
  /** null stands for no colour. */
  color: string | null;
  diameter: number;
}

export function ColorOption({ color, diameter, ...option }: ColorOptionProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <OptionButton {...option}>
      <SelectionRing isSelected={option.isSelected} contentRadius={diameter / 2}>
        {color === null ? (
          <ProhibitIcon size={diameter} weight="thin" color={colors.textSecondary} />
        ) : (
          <View
            style={[styles.swatch, { width: diameter, height: diameter, backgroundColor: color }]}
          />
        )}
        {option.lockReason && <ProBadge style={styles.badge} />}
      </SelectionRing>
    </OptionButton>
  );
}

const useStyles = createThemedStyles(({ colorScheme }) => ({
  swatch: {
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colorScheme === 'dark' ? '#FFFFFF38' : '#2A1A0A24',
  },
  badge: { position: 'absolute', right: -5, bottom: -3 },
}));
