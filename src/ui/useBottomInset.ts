import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from './theme';

export const TAB_BAR_HEIGHT = 62;

/** Returns the distance from the screen's bottom edge to the lowest control. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Returns the bottom padding that keeps a tab screen's content clear of the floating tab bar. */
export function useTabBarClearance(): number {
  return useBottomInset() + TAB_BAR_HEIGHT + spacing.xl;
}
