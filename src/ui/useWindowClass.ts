import { useWindowDimensions } from 'react-native';

import { SHORT_WINDOW_HEIGHT } from './theme';

const NARROW_WINDOW_WIDTH = 360;
const LARGE_FONT_SCALE = 1.3;

/** Selects the compact layouts. Larger text counts as a smaller window. */
export function useWindowClass() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < NARROW_WINDOW_WIDTH,
    isShort: height / fontScale < SHORT_WINDOW_HEIGHT,
    isTextLarge: fontScale >= LARGE_FONT_SCALE,
  };
}
