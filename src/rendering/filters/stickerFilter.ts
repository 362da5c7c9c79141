import type { SkCanvas } from 'react-native-skia';

import type { TrackObject } from '../disposalScope';
import { drawLayer, type LayerGrid } from '../layer';
import { drawBacking, type StickerSource } from '../stickerSource';

/** All lengths are in sticker units. */
export interface FilterInput {
  source: StickerSource;
  /** The pixel grid of the result. */
  grid: LayerGrid;
  /** Null if the style has no visible outline. */
  outlineColor: string | null;
  /** How far the result extends beyond the silhouette: the outline, or the filter's minimum. */
  borderWidth: number;
  track: TrackObject;
}

export interface StickerFilter {
  /** The border that the filter needs even without an outline, in sticker units. */
  minBorderWidth: number;
  /** How far glints or glow reach beyond the border, in sticker units. */
  overhang: number;
  draw: (canvas: SkCanvas, input: FilterInput) => void;
}

const DEFAULT_BORDER_COLOR = '#FFFFFF';

export function drawBorder(
  canvas: SkCanvas,
  { source, borderWidth, outlineColor }: FilterInput,
): void {
  drawBacking(canvas, source, borderWidth, outlineColor ?? DEFAULT_BORDER_COLOR);
}

/** Draws the sticker's own pixels on its die-cut border. */
export function drawOutlinedArtwork(canvas: SkCanvas, input: FilterInput): void {
  drawBorder(canvas, input);
  drawLayer(canvas, input.source.artwork);
}

/** Returns a position in the shaders' noise that is particular to the sticker. */
export function getNoiseOffset({ seed }: StickerSource): number[] {
  return [seed % 256, (seed >>> 8) % 256];
}
