import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { spacing } from './theme';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** A picture of what the action affects. */
  illustration?: ReactNode;
  isBusy?: boolean;
}

/** Asks before a destructive action. */
export function ConfirmSheet(props: ConfirmSheetProps) {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onCancel}>
      <View style={styles.summary}>
        {props.illustration}
        <Text role="heading" variant="title" isCentered>
          {props.title}
        </Text>
        <Text color="textSecondary" isCentered>
          {props.message}
        </Text>
      </View>
      <Button
        variant="danger"
        label={props.confirmLabel}
        isBusy={props.isBusy}
        onPress={props.onConfirm}
      />
      <Button variant="secondary" label={props.cancelLabel} onPress={props.onCancel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
