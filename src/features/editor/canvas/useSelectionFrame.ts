import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { clampNumber } from '../../../domain/clampNumber';
import type { PlacementFrame, Size } from '../../../domain/placementGeometry';
import { getSelectionFrame } from '../../../domain/selectionFrame';
import { NO_GUIDES, type Guides } from '../../../domain/snapping';
import type { BoardValues } from './boardValues';

export interface Selection {
  /** In screen points. */
  frame: PlacementFrame;
  isLocked: boolean;
  guides: Guides;
  /** The frame and handles fade while the sticker is lifted, restyled or moved by an edit. */
  opacity: number;
}

/** Returns the selected placement as it is in the current frame. */
export function useSelectionFrame(
  values: BoardValues,
  boardSize: Size,
): DerivedValue<Selection | null> {
  const { placements, selectedId, gesture, viewport, lift, styleFocus, transitionProgress } =
    values;
  return useDerivedValue(() => {
    const placement = placements.get().find(({ id }) => id === selectedId.get());
    if (placement === undefined) return null;
    const current = gesture.get();
    const drag =
      current?.kind === 'placement' && current.placementId === placement.id ? current : null;
    const settledFraction = clampNumber(transitionProgress.get() * 10 - 9, 0, 1);
    return {
      frame: getSelectionFrame({ ...placement, ...drag?.transform }, boardSize, viewport.get()),
      isLocked: placement.locked,
      guides: drag?.guides ?? NO_GUIDES,
      opacity: clampNumber(1 - lift.get(), 0, 1) * (1 - styleFocus.get()) * settledFraction,
    };
  });
}
