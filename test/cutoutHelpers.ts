import { ImageFormat, Skia, type SkCanvas, type SkImage } from 'react-native-skia';

import type { EncodeCutoutResult } from '../src/cutout/encodeCutout';
import type { LogitMap } from '../src/cutout/logitMap';
import type { SegmentationResult } from '../src/cutout/segmentSubjects';
import { decodeImage, readRgbaPixels, renderImage } from '../src/rendering/skiaImage';

/** Returns an image filled with `color`, with whatever `draw` adds. */
export function buildImage(
  widthPx: number,
  heightPx: number,
  color: string,
  draw?: (canvas: SkCanvas) => void,
): SkImage {
  return renderImage({ widthPx, heightPx }, (canvas) => {
    canvas.clear(Skia.Color(color));
    draw?.(canvas);
  });
}

export function encodeJpeg(image: SkImage): Uint8Array {
  return image.encodeToBytes(ImageFormat.JPEG, 90);
}

/** Builds a map with cells of 10 px from rows of text, in which `#` is a subject cell. */
export function buildLogitMap(rows: string[]): LogitMap {
  return {
    region: { x: 0, y: 0, width: rows[0].length * 10, height: rows.length * 10 },
    columnCount: rows[0].length,
    rowCount: rows.length,
    logits: Float32Array.from([...rows.join('')], (cell) => (cell === '#' ? 4 : -4)),
  };
}

export function getSubjects(result: SegmentationResult) {
  if (result.status !== 'segmented') throw new Error(`Expected subjects, got ${result.status}`);
  return result.subjects;
}

export function getCutout(result: EncodeCutoutResult) {
  if (result.status !== 'encoded') throw new Error(`Expected a cutout, got ${result.status}`);
  return result.cutout;
}

/** Decodes the stored PNG of `result` into rows of `[red, green, blue, alpha]` pixels. */
export function readCutoutRows(result: EncodeCutoutResult): number[][][] {
  const { pngBytes, width, height } = getCutout(result);
  const rgba = readRgbaPixels(decodeImage(pngBytes));
  return Array.from({ length: height }, (_, y) =>
    Array.from({ length: width }, (_, x) => {
      const offset = (y * width + x) * 4;
      return [...rgba.subarray(offset, offset + 4)];
    }),
  );
}
