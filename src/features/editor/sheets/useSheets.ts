import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { EditorStore } from '../state/editorStore';

/** The Add sticker sheet's height, and the estimate for the others until they are measured. */
const SHEET_HEIGHT_RATIO = 0.6;

type SheetName = 'add' | 'style' | 'background';

export interface OpenSheet {
  name: SheetName;
  height: number;
}

export interface Sheets {
  current: OpenSheet | null;
  defaultHeight: number;
  openSheet: (name: SheetName) => void;
  closeSheet: () => void;
  setSheetHeight: (name: SheetName, height: number) => void;
}

/** At most one sheet is open. Closing it discards an uncommitted preview. */
export function useSheets(store: EditorStore, screenHeight: number): Sheets {
  const [name, setName] = useState<SheetName | null>(null);
  const [heights, setHeights] = useState<Partial<Record<SheetName, number>>>({});
  // A failed save clears the selection, which leaves nothing to style.
  const hasSelection = useStore(store, (state) => state.selectedId !== null);
  if (name === 'style' && !hasSelection) setName(null);
  const defaultHeight = Math.round(screenHeight * SHEET_HEIGHT_RATIO);
  const height = (name && heights[name]) ?? defaultHeight;

  return {
    current: useMemo(() => name && { name, height }, [name, height]),
    defaultHeight,
    openSheet: (sheetName) => {
      if (sheetName !== 'style') store.getState().selectPlacement(null);
      setName(sheetName);
    },
    closeSheet: useCallback(() => {
      store.getState().cancelPreview();
      setName(null);
    }, [store]),
    setSheetHeight: (sheetName, sheetHeight) =>
      setHeights((previous) => ({ ...previous, [sheetName]: sheetHeight })),
  };
}
