import { delay } from 'es-toolkit';
import { PaintStyle, Skia, type SkCanvas, type SkImage } from 'react-native-skia';

import { THUMBNAIL_EDGE_PX } from '../src/domain/sticker';
import { PLAIN_STYLE, type StickerStyle } from '../src/domain/stickerStyle';
import type { BoardScene, SceneLoader } from '../src/rendering/sceneLoader';
import type { SceneRequest } from '../src/rendering/scenePlan';
import {
  decodeImage,
  encodePng,
  limitLongEdge,
  readRgbaPixels,
  renderImage,
  resizeImage,
} from '../src/rendering/skiaImage';
import { loadStickerSource } from '../src/rendering/stickerSource';
import { renderStyledSticker } from '../src/rendering/styledSticker';
import type { FileStore } from '../src/services/fileStore';
import { buildSticker } from './builders';
import { FakeFileStore } from './fakes/FakeFileStore';

/** Draws in sticker units: the square image spans -50 to 50 on both axes. */
export type DrawArtwork = (canvas: SkCanvas) => void;

export function createPaint(color: string) {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  return paint;
}

export function createDisc(color: string, radius = 48): DrawArtwork {
  return (canvas) => canvas.drawCircle(0, 0, radius, createPaint(color));
}

/** A blue ring from radius 28 to 48. */
export const drawRing: DrawArtwork = (canvas) => {
  const paint = createPaint('#0000FF');
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(20);
  canvas.drawCircle(0, 0, 38, paint);
};

/** Writes the image and the thumbnail of a square sticker. */
export async function storeSticker(
  files: FileStore,
  drawArtwork: DrawArtwork,
  { id = 'sticker', edgePx = 100 } = {},
) {
  const sticker = buildSticker({ id, width: edgePx, height: edgePx });
  const size = { widthPx: edgePx, heightPx: edgePx };
  const image = renderImage(size, (canvas) => {
    canvas.scale(edgePx / 100, edgePx / 100);
    canvas.translate(50, 50);
    drawArtwork(canvas);
  });
  const thumbnail = resizeImage(image, limitLongEdge(size, THUMBNAIL_EDGE_PX));
  await files.writeFile(files.getDocumentUri(sticker.imagePath), encodePng(image));
  await files.writeFile(files.getDocumentUri(sticker.thumbPath), encodePng(thumbnail));
  return sticker;
}

export function readPixels(image: SkImage) {
  const data = readRgbaPixels(image);
  const [width, height] = [image.width(), image.height()];
  const getPixel = (x: number, y: number) => {
    const offset = 4 * (Math.floor(y) * width + Math.floor(x));
    return [...data.subarray(offset, offset + 4)];
  };
  return { data, width, height, getPixel };
}

export function readPngPixels(pngBytes: Uint8Array) {
  return readPixels(decodeImage(pngBytes));
}

/** Styles the artwork. `getColor` returns the RGBA bytes at a position in sticker units. */
export async function renderArtwork(
  drawArtwork: DrawArtwork,
  style: Partial<StickerStyle>,
  { id = 'sticker', edgePx = 100 } = {},
) {
  const files = new FakeFileStore();
  const sticker = await storeSticker(files, drawArtwork, { id, edgePx });
  const source = await loadStickerSource(files, sticker, sticker.imagePath);
  const options = { style: { ...PLAIN_STYLE, ...style }, edgePx, shadowScale: 1 };
  const styledSticker = renderStyledSticker(source, options);
  const { image, bounds } = styledSticker.face;
  const pixels = readPixels(image);
  const getColor = (x: number, y: number) =>
    pixels.getPixel(((x - bounds.x) * edgePx) / 100, ((y - bounds.y) * edgePx) / 100);
  return { ...pixels, getColor, styledSticker };
}

export function getBrightness([red, green, blue]: number[]): number {
  return (red + green + blue) / 3;
}

export function getRange(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** Requests a scene and resolves with it once it is complete. */
export function loadScene(loader: SceneLoader, request: SceneRequest): Promise<BoardScene> {
  loader.requestScene(request);
  return waitForCompleteScene(loader);
}

export async function waitForCompleteScene(loader: SceneLoader): Promise<BoardScene> {
  while (!loader.getScene().isComplete) await delay(1);
  return loader.getScene();
}
