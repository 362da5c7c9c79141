import { getOutlineWidth } from '../domain/placementFootprint';
import { type StickerStyle } from '../domain/stickerStyle';
import { runInDisposalScope } from './disposalScope';
import { STICKER_FILTERS } from './filters/stickerFilters';
import { createHitMask, type HitMask } from './hitMask';
import { drawLayer, renderLayer, STICKER_EDGE_UNITS, type Layer } from './layer';
import { LIFTED_SHADOW, renderSoftShadow, RESTING_SHADOW, SHADOW_COLOR } from './shadows';
import { getImageSizeBytes } from './skiaImage';
import { drawBacking, type StickerSource } from './stickerSource';

/** A sticker with its filter, outline and shadows rendered into images. */
export interface StyledSticker {
  face: Layer;
  restingShadow: Layer;
  liftedShadow: Layer;
  hitMask: HitMask;
}

export interface StickerRenderOptions {
  style: StickerStyle;
  /** The long edge of the sticker without its outline. */
  edgePx: number;
  /** The placement scale at which the shadows have their intended softness. */
  shadowScale: number;
}

/** The resolution of the silhouette from which the hit mask and the shadows are made. */
const SILHOUETTE_EDGE_PX = 80;

/** Returns how far the opaque border extends beyond the silhouette, in sticker units. */
export function getBorderWidth(style: StickerStyle): number {
  return Math.max(
    getOutlineWidth(style, STICKER_EDGE_UNITS),
    STICKER_FILTERS[style.filter].minBorderWidth,
  );
}

/** Returns the margin around the stored image that contains everything drawn, in sticker units. */
export function getFacePadding(style: StickerStyle): number {
  return getBorderWidth(style) + STICKER_FILTERS[style.filter].overhang;
}

function renderFace(source: StickerSource, style: StickerStyle, edgePx: number): Layer {
  const grid = { frame: source.artwork.bounds, padding: getFacePadding(style), edgePx };
  const outlineColor = getOutlineWidth(style, STICKER_EDGE_UNITS) > 0 ? style.outlineColor : null;
  const borderWidth = getBorderWidth(style);
  return renderLayer(grid, (canvas, track) =>
    STICKER_FILTERS[style.filter].draw(canvas, { source, grid, outlineColor, borderWidth, track }),
  );
}

/** The caller disposes the result with `disposeStyledSticker`. */
export function renderStyledSticker(
  source: StickerSource,
  { style, edgePx, shadowScale }: StickerRenderOptions,
): StyledSticker {
  const padding = getBorderWidth(style);
  const grid = { frame: source.artwork.bounds, padding, edgePx: SILHOUETTE_EDGE_PX };
  return runInDisposalScope((track) => {
    const silhouette = renderLayer(
      grid,
      (canvas) => {
        drawBacking(canvas, source, padding, SHADOW_COLOR);
        drawLayer(canvas, source.thumbnail);
      },
      'cpu',
    );
    track(silhouette.image);
    return {
      face: renderFace(source, style, edgePx),
      restingShadow: renderSoftShadow(silhouette, grid, RESTING_SHADOW.softSigmaPt, shadowScale),
      liftedShadow: renderSoftShadow(silhouette, grid, LIFTED_SHADOW.softSigmaPt, shadowScale),
      hitMask: createHitMask(silhouette),
    };
  });
}

function listImages({ face, restingShadow, liftedShadow }: StyledSticker) {
  return [face.image, restingShadow.image, liftedShadow.image];
}

export function getStyledStickerSizeBytes(sticker: StyledSticker): number {
  return listImages(sticker).reduce((sum, image) => sum + getImageSizeBytes(image), 0);
}

export function disposeStyledSticker(sticker: StyledSticker): void {
  for (const image of listImages(sticker)) image.dispose();
}
