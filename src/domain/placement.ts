import type { StickerStyle } from './stickerStyle';

export const MAX_PLACEMENT_COUNT = 200;
export const MIN_PLACEMENT_SCALE = 0.1;
export const MAX_PLACEMENT_SCALE = 5;

/** A sticker's long edge at `scale` 1, as a fraction of the board's width. */
export const UNIT_SCALE_EDGE_RATIO = 1 / 3;

export interface PlacementTransform {
  /** The sticker's centre as a fraction of the board's width, 0 to 1. */
  x: number;
  /** The sticker's centre as a fraction of the board's height, 0 to 1. */
  y: number;
  scale: number;
  /** Degrees, clockwise. */
  rotation: number;
}

export interface Placement extends PlacementTransform, StickerStyle {
  id: string;
  boardId: string;
  stickerId: string;
  /** Stacking order; a higher value is drawn later. */
  z: number;
  locked: boolean;
}
