import { useEffect, useState } from 'react';
import { useReducedMotion, withTiming } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { Board } from '../../../domain/board';
import type { Size } from '../../../domain/placementGeometry';
import { useRenderGate } from '../../../queries/useRenderGate';
import { SceneLoader } from '../../../rendering/sceneLoader';
import { useServices } from '../../../services/useServices';
import { CROSS_FADE, TRANSITION } from '../../../ui/motion';
import type { Framing } from '../editorLayout';
import type { EditorStore } from '../state/editorStore';
import { createBoardValues, type BoardValues } from './boardValues';
import { requestScenes, syncPlacements, syncScene } from './sceneSync';

function animateFraming(values: BoardValues, { viewport, clipRect }: Framing): void {
  'worklet';
  // A pan that began after this framing was requested is more recent than it.
  const gesture = values.gesture.get();
  if (gesture?.kind === 'viewport' && !gesture.isTap) return;
  values.viewport.set(withTiming({ ...viewport }, TRANSITION));
  values.clipRect.set(withTiming({ ...clipRect }, TRANSITION));
}

interface BoardValuesOptions {
  board: Board;
  store: EditorStore;
  boardSize: Size;
  framing: Framing;
  isStyling: boolean;
}

/** Creates the UI thread's state and keeps it current. Edits and new images cause no React render. */
export function useBoardValues(options: BoardValuesOptions) {
  const { board, store, boardSize, framing, isStyling } = options;
  const { aspect } = board;
  const { files } = useServices();
  const gate = useRenderGate();
  const isMotionReduced = useReducedMotion();
  const [values] = useState(() => createBoardValues(board.background, framing));
  const [loader] = useState(() => new SceneLoader(files, { gate }));

  // A removed sticker peels off with the previous scene's image, so placements are copied first.
  useEffect(() => syncPlacements(store, values, isMotionReduced), [store, values, isMotionReduced]);
  useEffect(() => syncScene(loader, values), [loader, values]);
  useEffect(
    () => requestScenes(store, loader, { aspect, boardSize, framing }),
    [store, loader, aspect, boardSize, framing],
  );
  useEffect(() => scheduleOnUI(animateFraming, values, framing), [values, framing]);
  useEffect(
    () => values.styleFocus.set(withTiming(isStyling ? 1 : 0, CROSS_FADE)),
    [values, isStyling],
  );

  return { values, loader };
}
