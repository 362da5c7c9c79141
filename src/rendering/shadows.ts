import { UNIT_SCALE_EDGE_RATIO } from '../domain/placement';
import {
  drawBlurredLayer,
  renderLayer,
  STICKER_EDGE_UNITS,
  type Layer,
  type LayerGrid,
} from './layer';

/** Shadow lengths are points on a board of this width, so they scale with the board. */
export const REFERENCE_BOARD_WIDTH_PT = 374;
export const SHADOW_COLOR = '#2A1A0A';

/** The contact shadow is the sticker's own image, offset. The soft shadow is pre-blurred. */
export const RESTING_SHADOW = {
  contactOffsetPt: 0.5,
  contactOpacity: 0.26,
  softOffsetPt: 2.5,
  softSigmaPt: 3,
  softOpacity: 0.24,
};

export const LIFTED_SHADOW = {
  contactOffsetPt: 1,
  contactOpacity: 0.18,
  softOffsetPt: 10,
  softSigmaPt: 9,
  softOpacity: 0.28,
};

/** A shadow needs no more pixels than this for one standard deviation of its blur. */
const PIXELS_PER_SIGMA = 2;
const BLUR_EXTENT_SIGMAS = 2.5;

/** Blurs `silhouette`, which lies on `grid`, by `sigmaPt` for a placement of `placementScale`. */
export function renderSoftShadow(
  silhouette: Layer,
  grid: LayerGrid,
  sigmaPt: number,
  placementScale: number,
): Layer {
  const stickerEdgePt = placementScale * UNIT_SCALE_EDGE_RATIO * REFERENCE_BOARD_WIDTH_PT;
  const sigma = (sigmaPt / stickerEdgePt) * STICKER_EDGE_UNITS;
  const shadowGrid = {
    frame: grid.frame,
    padding: grid.padding + BLUR_EXTENT_SIGMAS * sigma,
    edgePx: Math.min(grid.edgePx, (PIXELS_PER_SIGMA * stickerEdgePt) / sigmaPt),
  };
  return renderLayer(shadowGrid, (canvas) => drawBlurredLayer(canvas, silhouette, sigma), 'cpu');
}
