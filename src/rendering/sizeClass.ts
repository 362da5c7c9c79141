import type { Placement } from '../domain/placement';
import { getPlacementFrame, type Size } from '../domain/placementGeometry';
import { MAX_STICKER_EDGE_PX } from '../domain/sticker';
import type { StickerRenderOptions } from './styledSticker';

/** The steps are about √2, so an image is drawn from its sharpest mipmap level. */
export const SIZE_CLASSES_PX = [96, 128, 192, 256, 384, 512, 768, 1024, 1536, MAX_STICKER_EDGE_PX];

/** Returns the smallest size class that is at least `edgePx`, or else the largest. */
export function getSizeClass(edgePx: number): number {
  return SIZE_CLASSES_PX.find((classPx) => classPx >= Math.round(edgePx)) ?? MAX_STICKER_EDGE_PX;
}

/** Chooses the resolution for a placement on a board of `boardWidthPx`: at most the stored one. */
export function getRenderOptions(
  placement: Placement,
  stickerSize: Size,
  boardWidthPx: number,
): StickerRenderOptions {
  const { filter, outlineColor, outlineWidth, scale } = placement;
  const boardSize = { width: boardWidthPx, height: boardWidthPx };
  const frame = getPlacementFrame(placement, stickerSize, boardSize);
  return {
    style: { filter, outlineColor, outlineWidth },
    edgePx: Math.min(
      getSizeClass(Math.max(frame.width, frame.height)),
      Math.max(stickerSize.width, stickerSize.height),
    ),
    shadowScale: 2 ** Math.round(Math.log2(scale)),
  };
}
