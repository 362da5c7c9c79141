import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkMatrix,
  type SkRect,
  type SkShader,
} from 'react-native-skia';

import type { Size } from '../domain/placementGeometry';
import { runInDisposalScope, type TrackObject } from './disposalScope';
import type { RenderBackend } from './renderTarget';
import { drawScaledImage, renderImage, renderTextureImage, type PixelSize } from './skiaImage';

/**
 * Stickers are drawn in sticker units: the origin is the centre of the stored image and its long
 * edge measures this many units. No effect therefore depends on the resolution.
 */
export const STICKER_EDGE_UNITS = 100;

const BLUR_PIXELS_PER_SIGMA = 3;

/** An image and the rectangle that it covers, in sticker units. */
export interface Layer {
  image: SkImage;
  bounds: SkRect;
}

/** The pixel grid of a layer. */
export interface LayerGrid {
  /** The rectangle of the stored image, in sticker units. */
  frame: SkRect;
  /** The margin around `frame`, in sticker units. */
  padding: number;
  /** The length of the long edge of `frame`. */
  edgePx: number;
}

type DrawLayerContent = (canvas: SkCanvas, track: TrackObject) => void;

export function getStickerFrame(stickerSize: Size): SkRect {
  const scale = STICKER_EDGE_UNITS / Math.max(stickerSize.width, stickerSize.height);
  const width = stickerSize.width * scale;
  const height = stickerSize.height * scale;
  return { x: -width / 2, y: -height / 2, width, height };
}

/** Aligns `frame` with whole pixels, so that a sticker at its stored size is not resampled. */
export function measureGrid({ frame, padding, edgePx }: LayerGrid): PixelSize & { bounds: SkRect } {
  const pixelsPerUnit = edgePx / STICKER_EDGE_UNITS;
  const frameWidthPx = Math.max(1, Math.round(frame.width * pixelsPerUnit));
  const frameHeightPx = Math.max(1, Math.round(frame.height * pixelsPerUnit));
  // One transparent pixel keeps the edge of a rotated image anti-aliased.
  const paddingPx = Math.ceil(padding * pixelsPerUnit) + 1;
  const widthPx = frameWidthPx + 2 * paddingPx;
  const heightPx = frameHeightPx + 2 * paddingPx;
  const width = (frame.width * widthPx) / frameWidthPx;
  const height = (frame.height * heightPx) / frameHeightPx;
  return { widthPx, heightPx, bounds: { x: -width / 2, y: -height / 2, width, height } };
}

/** Returns the grid's size and bounds, and a function that runs `draw` in sticker units. */
function prepareGrid(grid: LayerGrid, draw: DrawLayerContent) {
  const { bounds, ...size } = measureGrid(grid);
  const drawPixels: DrawLayerContent = (canvas, track) => {
    canvas.scale(size.widthPx / bounds.width, size.heightPx / bounds.height);
    canvas.translate(-bounds.x, -bounds.y);
    draw(canvas, track);
  };
  return { size, bounds, drawPixels };
}

/** Returns what `draw` paints in sticker units. The caller disposes the image. */
export function renderLayer(
  grid: LayerGrid,
  draw: DrawLayerContent,
  backend: RenderBackend = 'gpu',
): Layer {
  const { size, bounds, drawPixels } = prepareGrid(grid, draw);
  return { image: renderImage(size, drawPixels, backend), bounds };
}

/** Renders the input of a later pass. The image stays on the GPU and is disposed by `track`. */
export function renderPass(grid: LayerGrid, track: TrackObject, draw: DrawLayerContent): Layer {
  const { size, bounds, drawPixels } = prepareGrid(grid, draw);
  return { image: track(renderTextureImage(size, drawPixels)), bounds };
}

export function drawLayer(canvas: SkCanvas, { image, bounds }: Layer): void {
  drawScaledImage(canvas, image, bounds);
}

/** `sigma` is the standard deviation of the Gaussian, in sticker units. */
export function drawBlurredLayer(canvas: SkCanvas, { image, bounds }: Layer, sigma: number): void {
  runInDisposalScope((track) => {
    const paint = track(Skia.Paint());
    paint.setImageFilter(track(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal)));
    canvas.saveLayer(paint);
    drawScaledImage(canvas, image, bounds);
    canvas.restore();
  });
}

/** Renders a blurred copy of `layer`, which lies on `grid`, at no more resolution than it needs. */
export function renderBlurPass(
  grid: LayerGrid,
  track: TrackObject,
  layer: Layer,
  sigma: number,
): Layer {
  const edgePx = Math.min(grid.edgePx, (BLUR_PIXELS_PER_SIGMA * STICKER_EDGE_UNITS) / sigma);
  return renderPass({ ...grid, edgePx }, track, (canvas) => drawBlurredLayer(canvas, layer, sigma));
}

/** Returns the size of one pixel, in sticker units. */
export function getPixelSize(grid: LayerGrid): number {
  return STICKER_EDGE_UNITS / grid.edgePx;
}

function getLayerMatrix({ image, bounds }: Layer, track: TrackObject): SkMatrix {
  return track(Skia.Matrix())
    .translate(bounds.x, bounds.y)
    .scale(bounds.width / image.width(), bounds.height / image.height());
}

/** Returns a shader that samples the layer at positions in sticker units. */
export function createLayerShader(
  layer: Layer,
  track: TrackObject,
  filterMode = FilterMode.Linear,
): SkShader {
  const matrix = getLayerMatrix(layer, track);
  return track(
    layer.image.makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      filterMode,
      MipmapMode.None,
      matrix,
    ),
  );
}

/** Like `createLayerShader`, with a cubic B-spline that hides the grid of a magnified layer. */
export function createSmoothLayerShader(layer: Layer, track: TrackObject): SkShader {
  const matrix = getLayerMatrix(layer, track);
  return track(layer.image.makeShaderCubic(TileMode.Clamp, TileMode.Clamp, 1, 0, matrix));
}
