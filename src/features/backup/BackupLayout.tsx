import { type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { CollectionBox, type CollectionBoxBadge } from './CollectionBox';

interface BackupLayoutProps {
  title: string;
  message: string;
  badge?: CollectionBoxBadge;
  children?: ReactNode;
  /** A `ButtonRow`, which stays visible while the content scrolls. */
  footer: ReactNode;
}

/** The layout that every state of the Backup screen shares. */
export function BackupLayout({ title, message, badge, children, footer }: BackupLayoutProps) {
  useAnnouncement(title);
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <CollectionBox badge={badge} />
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered style={styles.message}>
          {message}
        </Text>
        <View style={styles.details}>{children}</View>
      </ScrollView>
      {footer}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  message: { alignSelf: 'center', maxWidth: 320 },
  // The minimum height keeps the illustration still from one state to the next.
  details: { minHeight: 124, paddingTop: spacing.sm },
});
