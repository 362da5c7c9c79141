import type { SkRect } from 'react-native-skia';

import { rotateVector, type PlacementFrame, type Point } from '../domain/placementGeometry';
import { STICKER_EDGE_UNITS, type Layer } from './layer';
import { readAlphaPixels } from './skiaImage';

/** A coarse alpha channel of a styled sticker. It is plain data, so a worklet can capture it. */
export interface HitMask {
  alpha: Uint8Array;
  columnCount: number;
  rowCount: number;
  /** In sticker units. */
  bounds: SkRect;
}

/** Low enough that a part thinner than a cell can be hit. */
const MIN_OPAQUE_ALPHA = 48;

export function createHitMask({ image, bounds }: Layer): HitMask {
  const alpha = readAlphaPixels(image);
  return { alpha, columnCount: image.width(), rowCount: image.height(), bounds };
}

/**
 * Returns true if the sticker drawn in `frame`, outline included, is opaque at `boardPoint` or
 * within `tolerance` of it. `tolerance` is in the units of `frame`.
 */
export function isStickerOpaqueAt(
  { alpha, columnCount, rowCount, bounds }: HitMask,
  frame: PlacementFrame,
  boardPoint: Point,
  tolerance: number,
): boolean {
  'worklet';
  const cellsPerUnit = columnCount / bounds.width;
  const stickerScale = STICKER_EDGE_UNITS / Math.max(frame.width, frame.height);
  const offset = rotateVector(
    { x: boardPoint.x - frame.centerX, y: boardPoint.y - frame.centerY },
    -frame.rotation,
  );
  const column = Math.floor((offset.x * stickerScale - bounds.x) * cellsPerUnit);
  const row = Math.floor(((offset.y * stickerScale - bounds.y) * rowCount) / bounds.height);
  const radius = Math.round(tolerance * stickerScale * cellsPerUnit);
  for (let y = Math.max(0, row - radius); y <= Math.min(rowCount - 1, row + radius); y++) {
    const halfSpan = Math.floor(Math.sqrt(radius ** 2 - (y - row) ** 2));
    const lastX = Math.min(columnCount - 1, column + halfSpan);
    for (let x = Math.max(0, column - halfSpan); x <= lastX; x++) {
      if (alpha[y * columnCount + x] >= MIN_OPAQUE_ALPHA) return true;
    }
  }
  return false;
}
