import type { Icon } from 'phosphor-react-native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { spacing } from './theme';
import { Touchable } from './Touchable';
import { createThemedStyles, useTheme } from './useTheme';
import { useWindowClass } from './useWindowClass';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: Icon;
  /** Shown instead of `icon`. */
  leading?: ReactNode;
  /** Defaults to a chevron if the row has `onPress`; null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** If defined, the row is a radio button. */
  isSelected?: boolean;
  hasSeparator?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, value, icon: RowIcon, onPress, isSelected, hasSeparator = true } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const chevron = onPress && (
    <CaretRightIcon size={16} weight="bold" color={colors.textSecondary} />
  );
  const { isTextLarge } = useWindowClass();
  const rowStyle = [styles.row, hasSeparator && styles.separator];
  const content = (
    <>
      {RowIcon ? <RowIcon size={22} color={colors.text} /> : props.leading}
      <View style={styles.titles}>
        <Text variant="rowTitle">{title}</Text>
        {value !== undefined && isTextLarge && <Text color="textSecondary">{value}</Text>}
        {subtitle !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && !isTextLarge && (
        <Text color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {props.trailing === undefined ? chevron : props.trailing}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      label={[title, value, subtitle].filter(Boolean).join(', ')}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  separator: { borderBottomWidth: 1, borderBottomColor: colors.border },
  titles: { flex: 1 },
  value: { maxWidth: '45%' },
}));
