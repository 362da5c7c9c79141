import { PixelRatio } from 'react-native';
import { withTiming } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { BoardAspect } from '../../../domain/board';
import type { Size } from '../../../domain/placementGeometry';
import type { SizedPlacement } from '../../../domain/selectionFrame';
import { MIN_ZOOM, projectToBoard } from '../../../domain/viewport';
import type { SceneLoader } from '../../../rendering/sceneLoader';
import { CROSS_FADE, TRANSITION } from '../../../ui/motion';
import type { Framing } from '../editorLayout';
import { selectContent, type EditorState, type EditorStore } from '../state/editorStore';
import type { BoardValues } from './boardValues';
import { hasLayoutChanged } from './sceneItems';

function showPlacements(
  values: BoardValues,
  placements: SizedPlacement[],
  isMotionReduced: boolean,
) {
  'worklet';
  const previous = values.placements.get();
  values.placements.set(placements);
  if (!hasLayoutChanged(previous, placements)) return;
  values.transitionStart.set({ placements: previous, stickers: values.scene.get().stickers });
  values.transitionProgress.set(0);
  values.transitionProgress.set(withTiming(1, isMotionReduced ? CROSS_FADE : TRANSITION));
}

function getSizedPlacements(state: EditorState): SizedPlacement[] {
  return selectContent(state).placements.map((placement) => {
    const { width, height } = state.stickers[placement.stickerId];
    return { ...placement, stickerSize: { width, height } };
  });
}

/** Copies the store's placements and selection to the UI thread. Returns the function that stops. */
export function syncPlacements(store: EditorStore, values: BoardValues, isMotionReduced: boolean) {
  values.placements.set(getSizedPlacements(store.getState()));
  return store.subscribe((state, previous) => {
    if (selectContent(state).placements !== selectContent(previous).placements) {
      scheduleOnUI(showPlacements, values, getSizedPlacements(state), isMotionReduced);
    }
    if (state.selectedId !== previous.selectedId) values.selectedId.set(state.selectedId);
  });
}

/** Copies each scene to the UI thread. Returns the function that stops and frees the images. */
export function syncScene(loader: SceneLoader, { scene }: BoardValues) {
  const unsubscribe = loader.subscribe(() => scene.set(loader.getScene()));
  return () => {
    unsubscribe();
    loader.clear();
  };
}

function getSceneViewport({ viewport, clipRect }: Framing, boardSize: Size) {
  const origin = projectToBoard(clipRect, viewport);
  const visibleRect = {
    x: origin.x / boardSize.width,
    y: origin.y / boardSize.height,
    width: clipRect.width / viewport.zoom / boardSize.width,
    height: clipRect.height / viewport.zoom / boardSize.height,
  };
  return { zoom: Math.max(viewport.zoom, MIN_ZOOM), visibleRect };
}

/** Requests images for the store's content at `framing`. Returns the function that stops. */
export function requestScenes(
  store: EditorStore,
  loader: SceneLoader,
  { aspect, boardSize, framing }: { aspect: BoardAspect; boardSize: Size; framing: Framing },
) {
  const requestScene = (state: EditorState) => {
    const content = selectContent(state);
    loader.requestScene({
      aspect,
      content,
      stickersById: new Map(
        content.placements.map(({ stickerId }) => [stickerId, state.stickers[stickerId]]),
      ),
      boardWidthPx: boardSize.width * PixelRatio.get(),
      viewport: getSceneViewport(framing, boardSize),
    });
  };
  requestScene(store.getState());
  return store.subscribe((state, previous) => {
    if (selectContent(state) !== selectContent(previous)) requestScene(state);
  });
}
