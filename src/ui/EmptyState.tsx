import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from './Text';
import { spacing } from './theme';
import { useWindowClass } from './useWindowClass';

/** Keeps the title and the action visible without scrolling on a small phone. */
const MAX_ILLUSTRATION_HEIGHT_RATIO = { short: 0.27, tall: 0.42 };

interface EmptyStateProps {
  illustration: number;
  illustrationSize?: number;
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
  paddingBottom?: number;
}

/** An empty or error state that fills its parent. */
export function EmptyState(props: EmptyStateProps) {
  const { illustration, illustrationSize = 260, title, message, children } = props;
  const { height, fontScale } = useWindowDimensions();
  const { isShort } = useWindowClass();
  const maxSize = (height / fontScale) * MAX_ILLUSTRATION_HEIGHT_RATIO[isShort ? 'short' : 'tall'];
  const size = Math.min(illustrationSize, maxSize);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: props.paddingBottom ?? spacing.xl }]}
    >
      <Image
        source={illustration}
        alt=""
        contentFit="contain"
        style={{ width: size, height: size }}
      />
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
  message: { maxWidth: 300 },
  actions: { minWidth: 220, marginTop: spacing.md, gap: spacing.sm },
});
