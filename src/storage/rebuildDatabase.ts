import { attempt, compact, range } from 'es-toolkit';

import { readPngSize } from '../domain/png';
import type { Sticker } from '../domain/sticker';
import { runInDisposalScope } from '../rendering/disposalScope';
import { decodeImage } from '../rendering/skiaImage';
import { encodeThumbnail } from '../rendering/thumbnail';
import type { FileStore } from '../services/fileStore';
import type { Services } from '../services/services';
import { getStickerPaths, listStoredImagePaths, parseStickerId } from './imageFiles';
import { getMigrationScript, SCHEMA_VERSION } from './migrations';
import { EMPTY_DETAILS } from './stickerRepository';
import { upsertStickers } from './stickerRows';
import { runTransaction, type Transaction } from './transaction';

/** Older than any edit, so that restoring a backup brings the details back. */
const RECOVERED_UPDATED_AT = new Date(0).toISOString();

/** Returns null if the sticker's image is not a complete PNG. */
async function recoverSticker(
  transaction: Transaction,
  files: FileStore,
  id: string,
): Promise<Sticker | null> {
  const paths = getStickerPaths(id);
  const pngBytes = await files.readBytes(files.getDocumentUri(paths.imagePath));
  const [, size] = attempt(() => readPngSize(pngBytes));
  if (size === null) return null;
  if ((await files.getFileSize(files.getDocumentUri(paths.thumbPath))) === null) {
    await transaction.writeFile(
      paths.thumbPath,
      runInDisposalScope((track) => encodeThumbnail(track(decodeImage(pngBytes)))),
    );
  }
  return {
    id,
    ...EMPTY_DETAILS,
    ...paths,
    ...size,
    source: 'photo',
    importSha256: null,
    createdAt: new Date().toISOString(),
    updatedAt: RECOVERED_UPDATED_AT,
  };
}

/**
 * Fills an empty database with one sticker, without details, for each stored sticker image. Schema
 * and rows share a transaction, because a launch deletes the images that no row references.
 */
export async function rebuildDatabase({
  openDatabase,
  files,
}: Pick<Services, 'openDatabase' | 'files'>): Promise<void> {
  const stickerIds = compact((await listStoredImagePaths(files)).map(parseStickerId));
  await runTransaction(await openDatabase(), files, async (transaction) => {
    await transaction.executeScript(range(SCHEMA_VERSION).map(getMigrationScript).join('\n'));
    const stickers = [];
    for (const id of stickerIds) stickers.push(await recoverSticker(transaction, files, id));
    await upsertStickers(transaction, compact(stickers));
  });
}
