import type { Icon } from 'phosphor-react-native';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { ProBadge } from './ProBadge';
import { Text } from './Text';
import { radii, shadows, spacing } from './theme';
import { Touchable } from './Touchable';
import { CONSTRAINED_FONT_SCALE } from './typography';
import { createThemedStyles, useTheme } from './useTheme';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string; icon?: Icon; isLocked?: boolean }[];
  value: Value | null;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" style={[styles.track, style]}>
      {options.map(({ label, icon: OptionIcon, isLocked, value: optionValue }) => {
        const isSelected = optionValue === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={label}
            label={isLocked ? t('common.proOption', { option: label }) : label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(optionValue)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {OptionIcon && <OptionIcon size={18} weight="bold" color={colors[color]} />}
              <Text
                variant="label"
                color={color}
                isCentered
                maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
                style={styles.label}
              >
                {label}
              </Text>
              {isLocked && <ProBadge />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, colorScheme }) => ({
  track: { flexDirection: 'row', borderRadius: radii.capsule, backgroundColor: colors.fill },
  target: { flexGrow: 1, flexShrink: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.capsule,
  },
  selected: {
    backgroundColor: colorScheme === 'dark' ? colors.background : colors.surface,
    boxShadow: shadows.control,
  },
  label: { flexShrink: 1 },
}));
