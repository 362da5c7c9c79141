import { useMemo, useState } from 'react';

import {
  constrainViewport,
  getRectCenter,
  MIN_ZOOM,
  zoomViewport,
  type Viewport,
} from '../../domain/viewport';
import {
  frameBoardAboveSheet,
  framePlacementAboveSheet,
  type EditorLayout,
  type Framing,
} from './editorLayout';
import type { OpenSheet } from './sheets/useSheets';
import { selectSelectedPlacement, type EditorStore } from './state/editorStore';

const FIT_VIEWPORT = { x: 0, y: 0, zoom: MIN_ZOOM };
const TOGGLED_ZOOM = 2;

function frameAboveSheet(store: EditorStore, layout: EditorLayout, sheet: OpenSheet): Framing {
  const state = store.getState();
  const placement = selectSelectedPlacement(state);
  if (sheet.name !== 'style' || placement === null)
    return frameBoardAboveSheet(layout, sheet.height);
  const stickerSize = state.stickers[placement.stickerId];
  return framePlacementAboveSheet(layout, sheet.height, { ...placement, stickerSize });
}

/** Returns the framing at rest: the user's pan and zoom, or the one for the open sheet. */
export function useFraming(store: EditorStore, layout: EditorLayout, sheet: OpenSheet | null) {
  const [viewport, setViewport] = useState<Viewport>(FIT_VIEWPORT);
  const framing = useMemo(
    () =>
      sheet === null
        ? { viewport: constrainViewport(viewport, layout), clipRect: layout.stage }
        : frameAboveSheet(store, layout, sheet),
    [store, layout, sheet, viewport],
  );

  /** Toggles between fit and 2×, which centres on the selection if there is one. */
  const toggleZoom = () => {
    const { x, y } = selectSelectedPlacement(store.getState()) ?? { x: 0.5, y: 0.5 };
    const boardPoint = { x: x * layout.boardSize.width, y: y * layout.boardSize.height };
    const zoom = viewport.zoom > MIN_ZOOM ? MIN_ZOOM : TOGGLED_ZOOM;
    setViewport(zoomViewport(boardPoint, getRectCenter(layout.stage), zoom, layout));
  };

  return { framing, setViewport, toggleZoom, resetViewport: () => setViewport(FIT_VIEWPORT) };
}
