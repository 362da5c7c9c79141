import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { MIN_TARGET_SIZE, spacing } from './theme';
import { useWindowClass } from './useWindowClass';

interface TabHeaderProps {
  title: string;
  /** Follows the title. */
  badge?: ReactNode;
  /** Controls at the trailing edge. They wrap below the title if they do not fit beside it. */
  children?: ReactNode;
}

export function TabHeader({ title, badge, children }: TabHeaderProps) {
  const { isNarrow } = useWindowClass();
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <Text role="heading" variant={isNarrow ? 'title' : 'display'} style={styles.titleText}>
          {title}
        </Text>
        {badge}
      </View>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  title: {
    minHeight: MIN_TARGET_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  titleText: { flexShrink: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
