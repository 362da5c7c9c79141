import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';

interface OptionSectionProps {
  title: string;
  /** Describes the current choice. */
  value: string;
  children: ReactNode;
}

export function OptionSection({ title, value, children }: OptionSectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="label">
          {title}
        </Text>
        <Text variant="chip" color="textSecondary">
          {value}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
});
