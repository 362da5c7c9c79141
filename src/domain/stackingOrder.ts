import type { Placement } from './placement';
import {
  doBoxesOverlap,
  getFootprint,
  getUnitBoardSize,
  type BoardGeometry,
} from './placementFootprint';

export type StackingDirection = 'forward' | 'backward';

/**
 * Moves a placement past the nearest one that it overlaps, so that each step is visible, or to the
 * end of the order if there is none. The result reuses the `z` values of `placements`.
 */
export function reorderPlacement(
  placements: Placement[],
  placementId: string,
  direction: StackingDirection,
  { aspect, stickerSizes }: BoardGeometry,
): Placement[] {
  const index = placements.findIndex(({ id }) => id === placementId);
  if (index === -1) return placements;
  const footprints = placements.map((placement) =>
    getFootprint(placement, stickerSizes[placement.stickerId], getUnitBoardSize(aspect)),
  );

  const step = direction === 'forward' ? 1 : -1;
  let targetIndex = index;
  while (placements[targetIndex + step] !== undefined) {
    targetIndex += step;
    if (doBoxesOverlap(footprints[index], footprints[targetIndex])) break;
  }

  const reordered = placements.filter(({ id }) => id !== placementId);
  reordered.splice(targetIndex, 0, placements[index]);
  return reordered.map((placement, newIndex) => {
    const { z } = placements[newIndex];
    return placement.z === z ? placement : { ...placement, z };
  });
}
