import type { FileStore } from '../services/fileStore';

const IMAGE_DIRECTORIES = ['stickers', 'thumbnails', 'backgrounds', 'snapshots'] as const;

interface ImageFile {
  /** Relative to the document directory. */
  path: string;
  sizeBytes: number;
}

export function getStickerPaths(stickerId: string): { imagePath: string; thumbPath: string } {
  return { imagePath: `stickers/${stickerId}.png`, thumbPath: `thumbnails/${stickerId}.png` };
}

export function getSnapshotPath(fileId: string): string {
  return `snapshots/${fileId}.png`;
}

/** `sourceName` is the path or URI of a JPEG or PNG file, and determines the extension. */
export function getBackgroundPhotoPath(fileId: string, sourceName: string): string {
  return `backgrounds/${fileId}.${sourceName.endsWith('.png') ? 'png' : 'jpg'}`;
}

export async function listImageFiles(files: FileStore): Promise<ImageFile[]> {
  const listings = IMAGE_DIRECTORIES.map(async (directory) => {
    const entries = await files.listFiles(files.getDocumentUri(directory));
    return entries.map(({ name, sizeBytes }) => ({ path: `${directory}/${name}`, sizeBytes }));
  });
  return (await Promise.all(listings)).flat();
}

/** Deletes unreferenced files. Never rejects: a file that remains is removed at the next launch. */
export async function deleteImageFiles(files: FileStore, paths: string[]): Promise<void> {
  await Promise.allSettled(paths.map((path) => files.deleteFile(files.getDocumentUri(path))));
}
