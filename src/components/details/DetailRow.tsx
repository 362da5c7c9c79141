import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, spacing } from '../../ui/theme';
import { createThemedStyles, useTheme } from '../../ui/useTheme';
import { useWindowClass } from '../../ui/useWindowClass';

/** The `bottomOffset` of a keyboard-aware form: room for the suggestions or error below a field. */
export const FIELD_KEYBOARD_OFFSET = 84;

interface DetailRowProps {
  icon: Icon;
  label: string;
  children: ReactNode;
  /** Shown below the row, at its full width. */
  footer?: ReactNode;
  hasSeparator?: boolean;
}

export function DetailRow(props: DetailRowProps) {
  const { icon: RowIcon, label, children, footer, hasSeparator = true } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const isStacked = useWindowClass().isTextLarge;
  return (
    <View style={[styles.container, hasSeparator && styles.separator]}>
      <View style={!isStacked && styles.row}>
        <View style={[styles.label, !isStacked && styles.labelColumn]}>
          <RowIcon size={20} color={colors.textSecondary} />
          <Text color="textSecondary">{label}</Text>
        </View>
        <View style={!isStacked && styles.valueColumn}>{children}</View>
      </View>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { paddingVertical: spacing.xs },
  separator: { borderBottomWidth: 1, borderBottomColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  label: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10 },
  labelColumn: { minWidth: 108 },
  valueColumn: { flex: 1 },
}));
