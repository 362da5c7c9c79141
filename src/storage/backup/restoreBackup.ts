import { difference, union } from 'es-toolkit';

import type { BackupBoard, BackupCollection } from '../../domain/backupCollection';
import { appendTitleSuffix } from '../../domain/board';
import { getRestoreKey, planRestore, type LocalVersions } from '../../domain/restorePlan';
import type { Archiver } from '../../services/archiver';
import { copyBoardImages } from '../boardImages';
import { insertBoard } from '../boardRows';
import { getStickerPaths, listStickerPaths, listStoredImagePaths } from '../imageFiles';
import { insertPlacements } from '../placementRows';
import { upsertStickers } from '../stickerRows';
import type { Storage } from '../storage';
import { createTemporaryDirectory } from '../temporaryFiles';
import type { DatabaseReader } from '../transaction';
import { openBackupArchive, type BackupArchive } from './backupArchive';
import {
  createSubtask,
  processItems,
  throwIfCancelled,
  toBackupError,
  type BackupTask,
} from './backupTask';
import { verifyBackup } from './verifyBackup';

export interface RestoreRequest extends BackupTask {
  uri: string;
  /** Appended to the title of a board that is added as a copy. */
  copySuffix: string;
}

export interface RestoreSummary {
  addedStickerCount: number;
  updatedStickerCount: number;
  addedBoardCount: number;
  copiedBoardCount: number;
}

/**
 * Verifies the backup at `request.uri`, then merges it into the collection in one transaction,
 * ignoring the free limits. Rejects with `BackupError`.
 */
export async function restoreBackup(
  storage: Storage,
  archiver: Archiver,
  request: RestoreRequest,
): Promise<RestoreSummary> {
  const directory = createTemporaryDirectory(storage);
  try {
    const archive = await openBackupArchive(storage.files, archiver, request.uri, directory);
    const collection = await verifyBackup(storage.files, archive, createSubtask(request, 0, 0.8));
    return await mergeCollection(storage, archive, collection, request);
  } catch (error) {
    throw toBackupError(error, request);
  } finally {
    await directory.delete();
  }
}

async function selectLocalVersions(reader: DatabaseReader): Promise<LocalVersions> {
  return {
    stickers: await reader.selectRows('SELECT id, updatedAt FROM stickers'),
    boards: await reader.selectRows('SELECT id, updatedAt, restoreKey FROM boards'),
  };
}

function createBoardCopy(board: BackupBoard, title: string, createId: () => string): BackupBoard {
  return {
    ...board,
    id: createId(),
    title,
    restoreKey: getRestoreKey(board),
    placements: board.placements.map((placement) => ({ ...placement, id: createId() })),
  };
}

function mergeCollection(
  storage: Storage,
  archive: BackupArchive,
  collection: BackupCollection,
  request: RestoreRequest,
): Promise<RestoreSummary> {
  return storage.write(async (transaction) => {
    const plan = planRestore(collection, await selectLocalVersions(transaction));

    const storedPaths = await listStoredImagePaths(storage.files);
    const lostPaths = difference(listStickerPaths(collection.stickers), storedPaths);
    const newPaths = union(listStickerPaths(plan.addedStickers), lostPaths);
    await processItems(createSubtask(request, 0.8, 0.95), newPaths, (path) =>
      transaction.moveFile(archive.getExtractedUri(path), path),
    );
    const stickers = [...plan.addedStickers, ...plan.updatedStickers];
    await upsertStickers(
      transaction,
      stickers.map((sticker) => ({ ...sticker, ...getStickerPaths(sticker.id) })),
    );

    const copies = plan.copiedBoards.map((board) =>
      createBoardCopy(board, appendTitleSuffix(board.title, request.copySuffix), storage.createId),
    );
    const boards = [...plan.addedBoards, ...copies];
    await processItems(createSubtask(request, 0.95, 1), boards, async (board) => {
      const images = await copyBoardImages(board, storage.createId, (sourcePath, path) =>
        transaction.copyFile(archive.getExtractedUri(sourcePath), path),
      );
      await insertBoard(transaction, { ...board, ...images }, board.restoreKey);
      await insertPlacements(transaction, board.id, board.placements);
    });

    throwIfCancelled(request);
    return {
      addedStickerCount: plan.addedStickers.length,
      updatedStickerCount: plan.updatedStickers.length,
      addedBoardCount: plan.addedBoards.length,
      copiedBoardCount: plan.copiedBoards.length,
    };
  });
}
