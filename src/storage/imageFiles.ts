import { sum } from 'es-toolkit';

import type { FileStore } from '../services/fileStore';

const IMAGE_DIRECTORIES = ['stickers', 'thumbnails', 'backgrounds', 'snapshots'] as const;

export function getStickerPaths(stickerId: string): { imagePath: string; thumbPath: string } {
  return { imagePath: `stickers/${stickerId}.png`, thumbPath: `thumbnails/${stickerId}.png` };
}

export function listStickerPaths(stickers: { id: string }[]): string[] {
  return stickers.flatMap(({ id }) => Object.values(getStickerPaths(id)));
}

/** Returns null unless `path` is the `imagePath` of a sticker. */
export function parseStickerId(path: string): string | null {
  return /^stickers\/([\w-]+)\.png$/.exec(path)?.[1] ?? null;
}

export function getSnapshotPath(fileId: string): string {
  return `snapshots/${fileId}.png`;
}

/** `sourceName` is the path or URI of a JPEG or PNG file, and determines the extension. */
export function getBackgroundPhotoPath(fileId: string, sourceName: string): string {
  return `backgrounds/${fileId}.${sourceName.endsWith('.png') ? 'png' : 'jpg'}`;
}

/** Returns the path of every stored image, relative to the document directory. */
export async function listStoredImagePaths(files: FileStore): Promise<string[]> {
  const listings = IMAGE_DIRECTORIES.map(async (directory) => {
    const names = await files.listFileNames(files.getDocumentUri(directory));
    return names.map((name) => `${directory}/${name}`);
  });
  return (await Promise.all(listings)).flat();
}

export async function getStoredImageBytes(files: FileStore): Promise<number> {
  const uris = IMAGE_DIRECTORIES.map((directory) => files.getDocumentUri(directory));
  return sum(await Promise.all(uris.map((uri) => files.getDirectorySize(uri))));
}

/** Deletes unreferenced files. Never rejects: a file that remains is removed at the next launch. */
export async function deleteImageFiles(files: FileStore, paths: string[]): Promise<void> {
  await Promise.allSettled(paths.map((path) => files.deleteFile(files.getDocumentUri(path))));
}
