import { useEffect, useMemo } from 'react';

import type { Viewport } from '../../../domain/viewport';
import { useRenderGate } from '../../../queries/useRenderGate';
import type { RenderGate } from '../../../rendering/renderGate';
import type { EditorStore } from '../state/editorStore';
import type { GestureListener } from './gestureEffects';

function createGestureListener(
  store: EditorStore,
  gate: RenderGate,
  onViewportChange: (viewport: Viewport) => void,
): GestureListener {
  let releaseGate: (() => void) | undefined;
  return {
    onTouchStart: () => {
      releaseGate = gate.hold();
    },
    onTouchEnd: () => releaseGate?.(),
    onSelect: store.getState().selectPlacement,
    onTransform: store.getState().transformPlacement,
    onViewportChange,
  };
}

/** Applies gesture results to the store, and pauses rendering and saving while a finger is down. */
export function useGestureListener(
  store: EditorStore,
  onViewportChange: (viewport: Viewport) => void,
) {
  const gate = useRenderGate();
  const listener = useMemo(
    () => createGestureListener(store, gate, onViewportChange),
    [store, gate, onViewportChange],
  );
  useEffect(() => listener.onTouchEnd, [listener]);
  return listener;
}
