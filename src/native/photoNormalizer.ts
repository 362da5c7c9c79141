import { File, FileMode } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageRef,
  SaveFormat,
  type SaveOptions,
} from 'expo-image-manipulator';

import type { PhotoNormalizer } from '../services/photos';
import { canHaveAlpha, IMAGE_HEADER_SIZE_BYTES } from './imageAlpha';

const PNG_OPTIONS: SaveOptions = { format: SaveFormat.PNG };
const JPEG_OPTIONS: SaveOptions = { format: SaveFormat.JPEG, compress: 0.95 };

export const photoNormalizer: PhotoNormalizer = {
  async normalizePhoto(uri, maxEdgePx) {
    let saveOptions: SaveOptions;
    let image: ImageRef;
    try {
      saveOptions = canHaveAlpha(await readHeader(uri)) ? PNG_OPTIONS : JPEG_OPTIONS;
      image = await decodeUpright(uri, maxEdgePx);
    } catch {
      return { status: 'unreadable' };
    }

    // A failed write rejects: it means low storage, not an unreadable photo.
    try {
      const saved = await image.saveAsync(saveOptions);
      const photo = { uri: saved.uri, widthPx: saved.width, heightPx: saved.height };
      return { status: 'normalized', photo };
    } finally {
      image.release();
    }
  },
};

async function readHeader(uri: string): Promise<Uint8Array> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    return await handle.readBytes(IMAGE_HEADER_SIZE_BYTES);
  } finally {
    handle.close();
  }
}

/** The size limit applies while decoding, so a 48-megapixel photo is never held at full size. */
async function decodeUpright(uri: string, maxEdgePx: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxEdgePx, maxHeight: maxEdgePx });
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}
