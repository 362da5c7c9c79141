import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has screen readers read `message` on mount and on each change. iOS ignores `aria-live`. */
export function useAnnouncement(message: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
}
