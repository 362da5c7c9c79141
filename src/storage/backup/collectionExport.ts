import { omit, uniq } from 'es-toolkit';

import type { BackupBoard, BackupCollection } from '../../domain/backupCollection';
import type { BoardSummary } from '../../domain/savedBoard';
import { selectBoardSummaries } from '../boardRows';
import { listStickerPaths } from '../imageFiles';
import { selectPlacements } from '../placementRows';
import { selectValues } from '../sql';
import { selectAllStickers } from '../stickerRows';
import type { DatabaseReader } from '../transaction';

async function selectBackupBoard(
  reader: DatabaseReader,
  board: BoardSummary,
): Promise<BackupBoard> {
  const placements = await selectPlacements(reader, board.id);
  const [restoreKey] = await selectValues<string | null>(
    reader,
    'SELECT restoreKey FROM boards WHERE id = ?',
    [board.id],
  );
  return {
    ...omit(board, ['placementCount', 'contentRevision', 'isSnapshotStale']),
    snapshotPath: board.isSnapshotStale ? null : board.snapshotPath,
    restoreKey,
    placements: placements.map((placement) => omit(placement, ['boardId'])),
  };
}

export async function selectBackupCollection(reader: DatabaseReader): Promise<BackupCollection> {
  const stickers = (await selectAllStickers(reader)).reverse();
  const boards = (await selectBoardSummaries(reader)).reverse();
  return {
    stickers: stickers.map((sticker) => omit(sticker, ['imagePath', 'thumbPath'])),
    boards: await Promise.all(boards.map((board) => selectBackupBoard(reader, board))),
  };
}

/** Returns each image that `collection` references. The archive mirrors the document directory. */
export function listImagePaths({ stickers, boards }: BackupCollection): string[] {
  const boardPaths = boards.flatMap((board) => [board.background.photoPath, board.snapshotPath]);
  return [...listStickerPaths(stickers), ...uniq(boardPaths).filter((path) => path !== null)];
}
