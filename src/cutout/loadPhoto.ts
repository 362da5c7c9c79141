import { attemptAsync, noop } from 'es-toolkit';
import type { SkImage } from 'react-native-skia';

import { decodeImage } from '../rendering/skiaImage';
import type { FileStore } from '../services/fileStore';
import { MAX_PHOTO_EDGE_PX, type NormalizedPhoto } from '../services/photos';
import type { Services } from '../services/services';
import { getImageFrame, readResizedRegion } from './pixels';
import { isTruncatedImage } from './truncatedImage';

const MIN_PHOTO_EDGE_PX = 16;
const ALPHA_PROBE_SIZE_PX = 64;
const MAX_TRANSPARENT_ALPHA = 16;
/** Exceeds the transparent share of a screenshot with rounded corners. */
const MIN_TRANSPARENT_SHARE = 0.005;

/** A normalised photo. Its owner passes it to `releasePhoto` once nothing draws it. */
export interface Photo {
  /** A temporary file with the same pixels as `image`. */
  uri: string;
  image: SkImage;
}

export type LoadPhotoResult =
  | { status: 'loaded'; photo: Photo }
  /** The file is missing, empty, truncated, corrupt or not an image. */
  | { status: 'unreadable' }
  | { status: 'tooSmall' }
  | { status: 'storageFull' };

async function decodePhoto(
  files: FileStore,
  { uri, widthPx, heightPx }: NormalizedPhoto,
): Promise<LoadPhotoResult> {
  if (Math.min(widthPx, heightPx) < MIN_PHOTO_EDGE_PX) return { status: 'tooSmall' };
  const [, image] = await attemptAsync(async () => decodeImage(await files.readBytes(uri)));
  return image === null ? { status: 'unreadable' } : { status: 'loaded', photo: { uri, image } };
}

/** Normalises and decodes the file at `sourceUri`. Never rejects, and a failure leaves no file. */
export async function loadPhoto(
  { files, photoNormalizer }: Pick<Services, 'files' | 'photoNormalizer'>,
  sourceUri: string,
): Promise<LoadPhotoResult> {
  const sourceBytes = await files.readBytes(sourceUri).catch(() => null);
  if (sourceBytes === null || isTruncatedImage(sourceBytes)) return { status: 'unreadable' };

  const normalized = await photoNormalizer
    .normalizePhoto(sourceUri, MAX_PHOTO_EDGE_PX)
    .catch(() => ({ status: 'storageFull' }) as const);
  if (normalized.status !== 'normalized') return normalized;

  const result = await decodePhoto(files, normalized.photo);
  if (result.status !== 'loaded') await files.deleteFile(normalized.photo.uri).catch(noop);
  return result;
}

/** Frees the pixels and the file of `photo`. Abort any segmentation of it first. */
export function releasePhoto({ files }: Pick<Services, 'files'>, photo: Photo): void {
  photo.image.dispose();
  // The file is in the cache, which the system clears if the deletion fails.
  files.deleteFile(photo.uri).catch(noop);
}

export function hasTransparentBackground({ image }: Photo): boolean {
  const rgba = readResizedRegion(image, getImageFrame(image), ALPHA_PROBE_SIZE_PX);
  const transparentAlphas = rgba.filter(
    (value, offset) => offset % 4 === 3 && value <= MAX_TRANSPARENT_ALPHA,
  );
  return transparentAlphas.length >= MIN_TRANSPARENT_SHARE * ALPHA_PROBE_SIZE_PX ** 2;
}
