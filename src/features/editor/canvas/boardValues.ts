import { makeMutable, type SharedValue } from 'react-native-reanimated';

import type { Background } from '../../../domain/background';
import type { Rect } from '../../../domain/placementGeometry';
import type { SizedPlacement } from '../../../domain/selectionFrame';
import type { Viewport } from '../../../domain/viewport';
import type { BoardScene } from '../../../rendering/sceneLoader';
import type { Framing } from '../editorLayout';
import type { BoardGesture } from '../gesture/boardGesture';
import type { PlacedStickers } from './sceneItems';

/** The editor's state on the UI thread. Gestures and drawing read nothing else. */
export interface BoardValues {
  /** A copy of the store's placements, which a gesture updates before the store. */
  placements: SharedValue<SizedPlacement[]>;
  scene: SharedValue<BoardScene>;
  selectedId: SharedValue<string | null>;
  gesture: SharedValue<BoardGesture | null>;
  viewport: SharedValue<Viewport>;
  clipRect: SharedValue<Rect>;
  transitionStart: SharedValue<PlacedStickers>;
  /** From 0, showing `transitionStart`, to 1, showing `placements`. */
  transitionProgress: SharedValue<number>;
  /** From 0 to 1, while the selected sticker is dragged. */
  lift: SharedValue<number>;
  /** The horizontal offset of the selected sticker, while it is locked and touched. */
  shakeOffsetPt: SharedValue<number>;
  /** From 0 to 1, while the style sheet is open. */
  styleFocus: SharedValue<number>;
}

export function createBoardValues({ color }: Background, framing: Framing): BoardValues {
  const scene = { background: { color, image: null }, stickers: {}, isComplete: false };
  return {
    placements: makeMutable<SizedPlacement[]>([]),
    scene: makeMutable<BoardScene>(scene),
    selectedId: makeMutable<string | null>(null),
    gesture: makeMutable<BoardGesture | null>(null),
    viewport: makeMutable(framing.viewport),
    clipRect: makeMutable(framing.clipRect),
    transitionStart: makeMutable<PlacedStickers>({ placements: [], stickers: {} }),
    transitionProgress: makeMutable(1),
    lift: makeMutable(0),
    shakeOffsetPt: makeMutable(0),
    styleFocus: makeMutable(0),
  };
}
