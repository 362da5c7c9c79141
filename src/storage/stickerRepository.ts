import { isEqual } from 'es-toolkit';
import * as v from 'valibot';

import { stickerDetailsSchema } from '../domain/fieldSchemas';
import { getRemainingStickerCount } from '../domain/freeTier';
import type { EncodedCutout, Sticker, StickerDetails, StickerSource } from '../domain/sticker';
import { addTags, removeTags } from '../domain/tags';
import { selectIsPro } from './entitlementRepository';
import { getStickerPaths } from './imageFiles';
import { selectNumber } from './sql';
import { selectAllStickers, selectStickers, upsertStickers } from './stickerRows';
import type { Storage } from './storage';
import type { Transaction } from './transaction';

export const EMPTY_DETAILS: StickerDetails = {
  name: '',
  shop: '',
  acquiredOn: null,
  memo: '',
  tags: [],
};

export interface NewSticker {
  cutout: EncodedCutout;
  source: StickerSource;
  details?: Partial<StickerDetails>;
  importSha256?: string;
}

interface CreateStickersResult {
  /** `savedStickers[index]` was created from `newStickers[index]`. */
  savedStickers: Sticker[];
  /** The number of trailing `newStickers` that exceeded the free limit. */
  unsavedCount: number;
}

export interface StickerDetailsUpdate {
  stickerIds: string[];
  changes: Partial<StickerDetails>;
}

export interface StickerTagsUpdate {
  stickerIds: string[];
  addedTags?: string[];
  removedTags?: string[];
}

/** Returns all stickers, newest first. */
export function listStickers(storage: Storage): Promise<Sticker[]> {
  return storage.read(selectAllStickers);
}

/** Saves as many of `newStickers` as the free limit allows, in order and atomically. */
export function createStickers(
  storage: Storage,
  newStickers: NewSticker[],
): Promise<CreateStickersResult> {
  return storage.write(async (transaction) => {
    const stickerCount = await selectNumber(transaction, 'SELECT count(*) FROM stickers');
    const remainingCount = getRemainingStickerCount(stickerCount, await selectIsPro(transaction));
    const savedStickers: Sticker[] = [];
    for (const newSticker of newStickers.slice(0, remainingCount)) {
      savedStickers.push(await writeStickerFiles(transaction, storage.createId(), newSticker));
    }
    await upsertStickers(transaction, savedStickers);
    return { savedStickers, unsavedCount: newStickers.length - savedStickers.length };
  });
}

async function writeStickerFiles(
  transaction: Transaction,
  id: string,
  { cutout, source, details, importSha256 }: NewSticker,
): Promise<Sticker> {
  const now = new Date().toISOString();
  const sticker: Sticker = {
    id,
    ...v.parse(stickerDetailsSchema, { ...EMPTY_DETAILS, ...details }),
    ...getStickerPaths(id),
    width: cutout.width,
    height: cutout.height,
    source,
    importSha256: importSha256 ?? null,
    createdAt: now,
    updatedAt: now,
  };
  await transaction.writeFile(sticker.imagePath, cutout.pngBytes);
  await transaction.writeFile(sticker.thumbPath, cutout.thumbnailBytes);
  return sticker;
}

/** Sets the fields in `changes` on each sticker. Resolves with the stickers that changed. */
export async function updateStickerDetails(
  storage: Storage,
  { stickerIds, changes }: StickerDetailsUpdate,
): Promise<Sticker[]> {
  const validChanges = v.parse(v.partial(stickerDetailsSchema), changes);
  return editStickers(storage, stickerIds, (sticker) => ({ ...sticker, ...validChanges }));
}

/** Removes and adds tags, keeping each sticker's others. Resolves with the stickers that changed. */
export function updateStickerTags(
  storage: Storage,
  { stickerIds, addedTags = [], removedTags = [] }: StickerTagsUpdate,
): Promise<Sticker[]> {
  return editStickers(storage, stickerIds, (sticker) => ({
    ...sticker,
    tags: addTags(removeTags(sticker.tags, removedTags), addedTags),
  }));
}

function editStickers(
  storage: Storage,
  stickerIds: string[],
  editSticker: (sticker: Sticker) => Sticker,
): Promise<Sticker[]> {
  return storage.write(async (transaction) => {
    const updatedAt = new Date().toISOString();
    const changedStickers = (await selectStickers(transaction, stickerIds)).flatMap((sticker) => {
      const editedSticker = editSticker(sticker);
      return isEqual(editedSticker, sticker) ? [] : [{ ...editedSticker, updatedAt }];
    });
    await upsertStickers(transaction, changedStickers);
    return changedStickers;
  });
}

/** Deletes the stickers with their placements and files, and marks affected snapshots stale. */
export function deleteStickers(storage: Storage, stickerIds: string[]): Promise<void> {
  const parameters = [JSON.stringify(stickerIds)];
  return storage.write(async (transaction) => {
    await transaction.runStatement(
      `UPDATE boards SET contentRevision = contentRevision + 1 WHERE id IN (
         SELECT boardId FROM placements WHERE stickerId IN (SELECT value FROM json_each(?))
       )`,
      parameters,
    );
    for (const { imagePath, thumbPath } of await selectStickers(transaction, stickerIds)) {
      transaction.deleteFileAfterCommit(imagePath);
      transaction.deleteFileAfterCommit(thumbPath);
    }
    await transaction.runStatement(
      'DELETE FROM stickers WHERE id IN (SELECT value FROM json_each(?))',
      parameters,
    );
  });
}
