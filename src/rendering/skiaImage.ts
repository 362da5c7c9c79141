import {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkRect,
} from 'react-native-skia';

import { isTruncatedPng } from '../domain/png';
import { runInDisposalScope, type TrackObject } from './disposalScope';
import { recordPicture } from './recordPicture';
import { createRenderTarget, type RenderBackend, type RenderTarget } from './renderTarget';

// Except for `renderTextureImage`, every function here that returns an image returns decoded pixels in
// CPU memory, which any thread can draw. The caller disposes it.

export interface PixelSize {
  widthPx: number;
  heightPx: number;
}

const BYTES_PER_PIXEL = 4;

function readPixelBytes(image: SkImage, alphaType: AlphaType): Uint8Array {
  const pixels = image.readPixels(0, 0, {
    width: image.width(),
    height: image.height(),
    colorType: ColorType.RGBA_8888,
    alphaType,
  });
  if (pixels === null) throw new Error('The pixels of the image are unreadable');
  return pixels as Uint8Array;
}

function createImageFromBytes(
  pixels: Uint8Array,
  { widthPx, heightPx }: PixelSize,
  alphaType: AlphaType,
): SkImage {
  const image = runInDisposalScope((track) =>
    Skia.Image.MakeImage(
      { width: widthPx, height: heightPx, colorType: ColorType.RGBA_8888, alphaType },
      track(Skia.Data.fromBytes(pixels)),
      widthPx * BYTES_PER_PIXEL,
    ),
  );
  if (image === null) {
    throw new RangeError(`${pixels.length} bytes are not a ${widthPx} × ${heightPx} RGBA image`);
  }
  return image;
}

/** The copy is premultiplied. Scaling would otherwise mix transparent black into the edges. */
function copyToCpuMemory(image: SkImage): SkImage {
  if (image.getImageInfo().alphaType === AlphaType.Unpremul) {
    const pixels = readPixelBytes(image, AlphaType.Premul);
    return createImageFromBytes(pixels, getImageSize(image), AlphaType.Premul);
  }
  const copy = image.makeNonTextureImage();
  if (copy === null) throw new Error('The pixels of the image are unreadable');
  return copy;
}

/** Decodes a PNG, JPEG or WebP file at once. Throws if `bytes` is not an image or is truncated. */
export function decodeImage(bytes: Uint8Array): SkImage {
  if (isTruncatedPng(bytes)) throw new Error(`The PNG is truncated at ${bytes.length} bytes`);
  return runInDisposalScope((track) => {
    const lazyImage = Skia.Image.MakeImageFromEncoded(track(Skia.Data.fromBytes(bytes)));
    if (lazyImage === null) throw new Error(`${bytes.length} bytes are not a supported image`);
    return copyToCpuMemory(track(lazyImage));
  });
}

export function readTargetImage(target: RenderTarget): SkImage {
  return runInDisposalScope((track) => copyToCpuMemory(track(target.createImage())));
}

/** Like `renderImage`, but an image from the `gpu` backend stays on this thread's GPU context. */
export function renderTextureImage(
  { widthPx, heightPx }: PixelSize,
  draw: (canvas: SkCanvas, track: TrackObject) => void,
  backend: RenderBackend = 'gpu',
): SkImage {
  return runInDisposalScope((track) => {
    // Passes that `draw` renders end before the target is created, so they all share one surface.
    const picture = track(recordPicture(draw));
    const target = track(createRenderTarget(widthPx, heightPx, backend));
    target.canvas.drawPicture(picture);
    return target.createImage();
  });
}

/** Returns what `draw` paints on a transparent canvas. Objects passed to `track` are disposed. */
export function renderImage(
  size: PixelSize,
  draw: (canvas: SkCanvas, track: TrackObject) => void,
  backend: RenderBackend = 'gpu',
): SkImage {
  return runInDisposalScope((track) =>
    copyToCpuMemory(track(renderTextureImage(size, draw, backend))),
  );
}

/** Draws all of `image` into `destination` with trilinear sampling, which does not alias. */
export function drawScaledImage(
  canvas: SkCanvas,
  image: SkImage,
  destination: SkRect,
  paint: SkPaint | null = null,
): void {
  'worklet';
  canvas.save();
  canvas.translate(destination.x, destination.y);
  canvas.scale(destination.width / image.width(), destination.height / image.height());
  // drawImageRectOptions ignores mipmaps, because it constrains sampling to its source rectangle.
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear, paint);
  canvas.restore();
}

export function getImageSize(image: SkImage): PixelSize {
  return { widthPx: image.width(), heightPx: image.height() };
}

export function getImageSizeBytes(image: SkImage): number {
  return image.width() * image.height() * BYTES_PER_PIXEL;
}

/** Scales `size` down, never up, so that its long edge is at most `maxEdgePx`. */
export function limitLongEdge({ widthPx, heightPx }: PixelSize, maxEdgePx: number): PixelSize {
  const scale = Math.min(1, maxEdgePx / Math.max(widthPx, heightPx));
  return {
    widthPx: Math.max(1, Math.round(widthPx * scale)),
    heightPx: Math.max(1, Math.round(heightPx * scale)),
  };
}

export function resizeImage(image: SkImage, size: PixelSize): SkImage {
  const destination = { x: 0, y: 0, width: size.widthPx, height: size.heightPx };
  return renderImage(size, (canvas) => drawScaledImage(canvas, image, destination));
}

/** Returns the pixels as rows of RGBA bytes that are not premultiplied. */
export function readRgbaPixels(image: SkImage): Uint8Array {
  return readPixelBytes(image, AlphaType.Unpremul);
}

/** Returns one alpha byte for each pixel, row by row. It loops in JavaScript, so use small images. */
export function readAlphaPixels(image: SkImage): Uint8Array {
  const pixels = readRgbaPixels(image);
  const pixelCount = pixels.length / BYTES_PER_PIXEL;
  const alpha = new Uint8Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) alpha[index] = pixels[4 * index + 3];
  return alpha;
}

/** Creates an image from rows of RGBA bytes that are not premultiplied. */
export function createImageFromRgba(pixels: Uint8Array, size: PixelSize): SkImage {
  return createImageFromBytes(pixels, size, AlphaType.Unpremul);
}

export function encodePng(image: SkImage): Uint8Array {
  return image.encodeToBytes(ImageFormat.PNG);
}

/** Disposes `image`. */
export function convertToDataUri(image: SkImage): string {
  return runInDisposalScope((track) => `data:image/png;base64,${track(image).encodeToBase64()}`);
}
