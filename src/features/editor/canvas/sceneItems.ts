import type { Placement, PlacementTransform } from '../../../domain/placement';
import { interpolateTransform } from '../../../domain/placementTransform';
import type { SceneItem } from '../../../rendering/drawBoard';
import type { StyledSticker } from '../../../rendering/styledSticker';

/** Where a sticker is when it has been peeled off completely. */
const EXIT_TRANSITION = { lift: 3, rotationDegrees: 14, offsetX: 0.02, offsetY: -0.04 };

/** The placements of a board with their images. */
export interface PlacedStickers {
  placements: Placement[];
  /** By placement id. */
  stickers: Record<string, StyledSticker | undefined>;
}

export interface PlacementItem extends SceneItem {
  id: string;
}

function isSameTransform(first: PlacementTransform, second: PlacementTransform): boolean {
  'worklet';
  return (
    first.x === second.x &&
    first.y === second.y &&
    first.scale === second.scale &&
    first.rotation === second.rotation
  );
}

/** Returns true if a placement was added, removed or transformed. */
export function hasLayoutChanged(previous: Placement[], current: Placement[]): boolean {
  'worklet';
  if (previous.length !== current.length) return true;
  const previousById = new Map(previous.map((placement) => [placement.id, placement]));
  return current.some((placement) => {
    const previousPlacement = previousById.get(placement.id);
    return previousPlacement === undefined || !isSameTransform(previousPlacement, placement);
  });
}

/** `fraction` is 0 on the board and 1 when gone. With `isMotionReduced`, the item only fades. */
function applyExitTransition(
  item: PlacementItem,
  fraction: number,
  isMotionReduced: boolean,
): PlacementItem {
  'worklet';
  if (isMotionReduced) return { ...item, opacity: 1 - fraction };
  const { x, y, scale, rotation } = item.transform;
  const transform = {
    x: x + EXIT_TRANSITION.offsetX * fraction,
    y: y + EXIT_TRANSITION.offsetY * fraction,
    scale,
    rotation: rotation + EXIT_TRANSITION.rotationDegrees * fraction,
  };
  return { ...item, transform, opacity: 1 - fraction ** 2, lift: EXIT_TRANSITION.lift * fraction };
}

function listItems({ placements, stickers }: PlacedStickers): PlacementItem[] {
  'worklet';
  return placements.flatMap((placement) => {
    const sticker = stickers[placement.id];
    return sticker === undefined ? [] : [{ id: placement.id, sticker, transform: placement }];
  });
}

/**
 * Returns the items to draw at `progress` of the transition from `start` to `end`. Removed stickers
 * peel off, added ones do the reverse, and transformed ones move or, with `isMotionReduced`, fade.
 */
export function computeSceneItems(
  start: PlacedStickers,
  end: PlacedStickers,
  progress: number,
  isMotionReduced: boolean,
): PlacementItem[] {
  'worklet';
  const endItems = listItems(end);
  if (progress >= 1) return endItems;

  const unmatchedItems = new Map(listItems(start).map((item) => [item.id, item]));
  const items = endItems.map((item) => {
    const startTransform = unmatchedItems.get(item.id)?.transform;
    if (!startTransform || (isMotionReduced && !isSameTransform(startTransform, item.transform))) {
      return applyExitTransition(item, 1 - progress, isMotionReduced);
    }
    unmatchedItems.delete(item.id);
    return { ...item, transform: interpolateTransform(startTransform, item.transform, progress) };
  });
  for (const item of unmatchedItems.values())
    items.push(applyExitTransition(item, progress, isMotionReduced));
  return items;
}
