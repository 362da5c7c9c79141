import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

const STALE_INDEX_MESSAGE = 'index out of bounds, not enough layouts';

/**
 * The `CellRendererComponent` of every FlashList. A layout event can arrive after the data has
 * shrunk past the cell's index, and the list's handler then throws (Shopify/flash-list#2291).
 */
export function FlashListCell({ onLayout, ...props }: ViewProps) {
  function handleLayout(event: LayoutChangeEvent): void {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!(error instanceof Error && error.message === STALE_INDEX_MESSAGE)) throw error;
    }
  }

  return <View {...props} onLayout={handleLayout} />;
}
