import { useMemo } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BoardAspect } from '../../domain/board';
import { useBottomInset } from '../../ui/useBottomInset';
import { computeEditorLayout, type EditorLayout } from './editorLayout';

export function useEditorLayout(aspect: BoardAspect): EditorLayout {
  const { width, height } = useSafeAreaFrame();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  return useMemo(
    () => computeEditorLayout({ width, height }, { top, bottom }, aspect),
    [width, height, top, bottom, aspect],
  );
}
