import type { Icon } from 'phosphor-react-native';
import { AccessibilityInfo, View } from 'react-native';
import { toast, Toaster } from 'sonner-native';

import { Text } from './Text';
import { TextButton } from './TextButton';
import { shadows, spacing } from './theme';
import { useTabBarClearance } from './useBottomInset';
import { createThemedStyles, useTheme } from './useTheme';

/** A fixed id makes each toast replace the previous one. */
const TOAST_ID = 'toast';
const TOAST_DURATION_MS = 4000;

interface ToastContent {
  message: string;
  icon: Icon;
  action?: { label: string; onPress?: () => void };
}

export function showToast(content: ToastContent): void {
  toast.custom(<Toast {...content} />, { id: TOAST_ID });
  AccessibilityInfo.announceForAccessibility(content.message);
}

function hideToast(): void {
  toast.dismiss(TOAST_ID);
}

/** Shows toasts just above the tab bar, or above a screen's bottom buttons. */
export function ToastHost() {
  const offset = useTabBarClearance() - spacing.md;
  return (
    <Toaster
      position="bottom-center"
      duration={TOAST_DURATION_MS}
      offset={offset}
      // That overlay is modal to VoiceOver, which could then reach nothing but the toast.
      fullWindowOverlay={false}
    />
  );
}

export function Toast({ message, icon: ToastIcon, action }: ToastContent) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="alert" style={styles.toast}>
      <ToastIcon size={20} weight="fill" color={colors.background} />
      <Text variant="compactButton" color="background" style={styles.message}>
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          variant="compactButton"
          color="accentInverse"
          onPress={() => {
            hideToast();
            action.onPress?.();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.screen,
    borderRadius: 27,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
}));
