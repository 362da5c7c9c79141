import { ASPECT_RATIOS, type BoardAspect } from './board';
import type { PlacementTransform } from './placement';
import {
  getBoundingSize,
  getPlacementFrame,
  type PlacementFrame,
  type Size,
} from './placementGeometry';
import { OUTLINE_POINT_RATIO, type StickerStyle } from './stickerStyle';

/** What layout needs to know about a board besides its placements. */
export interface BoardGeometry {
  aspect: BoardAspect;
  /** Has an entry for the sticker of every placement. */
  stickerSizes: Record<string, Size>;
}

/** An axis-aligned rectangle. */
export interface Box extends Size {
  centerX: number;
  centerY: number;
}

/** Returns the board's size in board widths. */
export function getUnitBoardSize(aspect: BoardAspect): Size {
  return { width: 1, height: 1 / ASPECT_RATIOS[aspect] };
}

/** Returns the outline's width in the units of `longEdge`, the sticker's longer side. */
export function getOutlineWidth(style: StickerStyle, longEdge: number): number {
  'worklet';
  if (style.outlineColor === null) return 0;
  return style.outlineWidth * OUTLINE_POINT_RATIO * longEdge;
}

export function expandFrame(frame: PlacementFrame, margin: number): PlacementFrame {
  'worklet';
  return { ...frame, width: frame.width + 2 * margin, height: frame.height + 2 * margin };
}

/** Returns the box around a rotated sticker and its outline, in the units of `boardSize`. */
export function getFootprint(
  placement: PlacementTransform & StickerStyle,
  stickerSize: Size,
  boardSize: Size,
): Box {
  const frame = getPlacementFrame(placement, stickerSize, boardSize);
  const outlinedFrame = expandFrame(
    frame,
    getOutlineWidth(placement, Math.max(frame.width, frame.height)),
  );
  const { centerX, centerY, rotation } = frame;
  return { centerX, centerY, ...getBoundingSize(outlinedFrame, rotation) };
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    Math.abs(first.centerX - second.centerX) < (first.width + second.width) / 2 &&
    Math.abs(first.centerY - second.centerY) < (first.height + second.height) / 2
  );
}
