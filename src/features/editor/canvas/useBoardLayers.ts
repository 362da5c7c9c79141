import { useDerivedValue, useReducedMotion } from 'react-native-reanimated';

import { usePictureDisposal } from '../../../components/usePictureDisposal';
import type { Size } from '../../../domain/placementGeometry';
import { drawBoard } from '../../../rendering/drawBoard';
import { recordPicture } from '../../../rendering/recordPicture';
import type { BoardValues } from './boardValues';
import { computeSceneItems, type PlacementItem } from './sceneItems';

const UNFOCUSED_OPACITY = 0.4;

function fadeItems(items: PlacementItem[], styleFocus: number): PlacementItem[] {
  'worklet';
  const opacity = 1 - (1 - UNFOCUSED_OPACITY) * styleFocus;
  return items.map((item) => ({ ...item, opacity: (item.opacity ?? 1) * opacity }));
}

/**
 * Splits the board into the selected sticker and pictures of everything below and above it. The
 * pictures do not depend on the gesture, so a frame of a drag records one sticker, not all.
 */
export function useBoardLayers(values: BoardValues, size: Size) {
  const { placements, scene, selectedId, transitionStart, transitionProgress, styleFocus } = values;
  const isMotionReduced = useReducedMotion();

  const layers = useDerivedValue(() => {
    const end = { placements: placements.get(), stickers: scene.get().stickers };
    const items = computeSceneItems(
      transitionStart.get(),
      end,
      transitionProgress.get(),
      isMotionReduced,
    );
    const index = items.findIndex(({ id }) => id === selectedId.get());
    return index === -1
      ? { lower: items, selected: null, upper: [] }
      : { lower: items.slice(0, index), selected: items[index], upper: items.slice(index + 1) };
  });
  const selectedItem = useDerivedValue(() => layers.get().selected);
  const lowerPicture = useDerivedValue(() => {
    const items = fadeItems(layers.get().lower, styleFocus.get());
    const { background } = scene.get();
    return recordPicture((canvas) => drawBoard(canvas, { size, background, items }));
  });
  const upperPicture = useDerivedValue(() => {
    const items = fadeItems(layers.get().upper, styleFocus.get());
    return recordPicture((canvas) => drawBoard(canvas, { size, background: null, items }));
  });
  usePictureDisposal(lowerPicture);
  usePictureDisposal(upperPicture);

  return { lowerPicture, selectedItem, upperPicture };
}
