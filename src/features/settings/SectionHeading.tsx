import { StyleSheet } from 'react-native';

import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

export function SectionHeading({ title }: { title: string }) {
  return (
    <Text role="heading" variant="label" color="textSecondary" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.xl } });
