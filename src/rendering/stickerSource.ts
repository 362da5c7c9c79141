import { once } from 'es-toolkit';
import type { SkCanvas, SkImage } from 'react-native-skia';

import type { Contour } from '../domain/placementGeometry';
import { hashText } from '../domain/random';
import type { Sticker } from '../domain/sticker';
import type { FileStore } from '../services/fileStore';
import { traceLayerContours } from './contours';
import { runInDisposalScope } from './disposalScope';
import { getStickerFrame, type Layer } from './layer';
import { createFillPaint, createPolygonPath, createStrokePaint } from './paint';
import { extractPalette, type PaletteColor } from './palette';
import { decodeImage, getImageSizeBytes, readRgbaPixels } from './skiaImage';

export type StickerFiles = Pick<Sticker, 'id' | 'imagePath' | 'thumbPath' | 'width' | 'height'>;

/** The decoded inputs of a styled sticker. */
export interface StickerSource {
  artwork: Layer;
  /** Shape and colours are always analysed on the thumbnail, so that all sizes agree. */
  thumbnail: Layer;
  /** Returns the silhouette's contours in sticker units. They are traced on the first call. */
  getContours: () => Contour[];
  /** Returns the main colours. They are extracted on the first call. */
  getPalette: () => PaletteColor[];
  seed: number;
  sizeBytes: number;
  dispose: () => void;
}

/** If one file fails to decode, disposes the images of the others. */
function decodeImages(fileContents: Uint8Array[]): SkImage[] {
  const images: SkImage[] = [];
  try {
    for (const bytes of fileContents) images.push(decodeImage(bytes));
    return images;
  } catch (error) {
    for (const image of images) image.dispose();
    throw error;
  }
}

/** `artworkPath` is the sticker's `imagePath` or `thumbPath`. Rejects if a file is unreadable. */
export async function loadStickerSource(
  files: FileStore,
  sticker: StickerFiles,
  artworkPath: string,
): Promise<StickerSource> {
  const fileContents = await Promise.all(
    [...new Set([sticker.thumbPath, artworkPath])].map((path) =>
      files.readBytes(files.getDocumentUri(path)),
    ),
  );
  const bounds = getStickerFrame(sticker);
  const layers = decodeImages(fileContents).map((image) => ({ image, bounds }));
  const [thumbnail, artwork = thumbnail] = layers;
  return {
    artwork,
    thumbnail,
    getContours: once(() => traceLayerContours(thumbnail)),
    getPalette: once(() => {
      const { image } = thumbnail;
      return extractPalette(readRgbaPixels(image), image.width(), image.height());
    }),
    seed: hashText(sticker.id),
    sizeBytes: layers.reduce((sum, { image }) => sum + getImageSizeBytes(image), 0),
    dispose: () => layers.forEach(({ image }) => image.dispose()),
  };
}

/** Fills the silhouette, grown by `offset` sticker units with round joins, if `offset` exceeds 0. */
export function drawBacking(
  canvas: SkCanvas,
  source: StickerSource,
  offset: number,
  color: string,
): void {
  if (offset <= 0) return;
  runInDisposalScope((track) => {
    const path = createPolygonPath(source.getContours(), track);
    canvas.drawPath(path, createFillPaint(color, track));
    canvas.drawPath(path, createStrokePaint(color, 2 * offset, track));
  });
}
