import { toStickerPoint, type PlacementFrame, type Point, type Size } from './placementGeometry';

const MIN_OPAQUE_ALPHA = 64;

/** A sticker's alpha channel at low resolution, row by row, covering its whole image. */
export interface AlphaMask extends Size {
  alpha: Uint8Array;
}

export interface HitTarget {
  frame: PlacementFrame;
  /** The outline's width, in the units of `frame`. */
  outlineWidth: number;
  /** While this is null, the whole frame counts as opaque. */
  mask: AlphaMask | null;
}

const OPAQUE_MASK: AlphaMask = { width: 1, height: 1, alpha: new Uint8Array([255]) };

/** Returns the distance from `position` to the unit interval that starts at `cellIndex`. */
function getCellDistance(position: number, cellIndex: number): number {
  'worklet';
  return Math.max(cellIndex - position, 0, position - cellIndex - 1);
}

/** Returns true if the sticker or its outline is opaque within `tolerance` of `boardPoint`. */
export function isOpaqueNear(target: HitTarget, boardPoint: Point, tolerance: number): boolean {
  'worklet';
  const { width, height, alpha } = target.mask ?? OPAQUE_MASK;
  const radius = tolerance + target.outlineWidth;
  const cellWidth = target.frame.width / width;
  const cellHeight = target.frame.height / height;
  const stickerPoint = toStickerPoint(boardPoint, target.frame);
  const x = stickerPoint.x * width;
  const y = stickerPoint.y * height;
  const firstColumn = Math.max(0, Math.floor(x - radius / cellWidth));
  const lastColumn = Math.min(width - 1, x + radius / cellWidth);
  const firstRow = Math.max(0, Math.floor(y - radius / cellHeight));
  const lastRow = Math.min(height - 1, y + radius / cellHeight);

  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      if (alpha[row * width + column] < MIN_OPAQUE_ALPHA) continue;
      const distanceX = getCellDistance(x, column) * cellWidth;
      const distanceY = getCellDistance(y, row) * cellHeight;
      if (Math.hypot(distanceX, distanceY) <= radius) return true;
    }
  }
  return false;
}

/** Returns the index of the last (topmost) target that is opaque near `boardPoint`, or -1. */
export function findTopmostIndex(
  targets: HitTarget[],
  boardPoint: Point,
  tolerance: number,
): number {
  'worklet';
  for (let index = targets.length - 1; index >= 0; index--) {
    if (isOpaqueNear(targets[index], boardPoint, tolerance)) return index;
  }
  return -1;
}
