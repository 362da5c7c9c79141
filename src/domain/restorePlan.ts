import type { BackupBoard, BackupCollection, BackupSticker } from './backupCollection';

interface RowVersion {
  id: string;
  updatedAt: string;
}

export interface LocalVersions {
  stickers: RowVersion[];
  boards: (RowVersion & { restoreKey: string | null })[];
}

interface RestorePlan {
  addedStickers: BackupSticker[];
  /** Stickers whose details are newer in the backup. */
  updatedStickers: BackupSticker[];
  addedBoards: BackupBoard[];
  /** Boards that are newer in the backup, to be added beside the local version. */
  copiedBoards: BackupBoard[];
}

/** Identifies one version of a board. Its copy records the key, so the version is added once. */
export function getRestoreKey({ id, updatedAt }: RowVersion): string {
  return `${id}@${updatedAt}`;
}

function compareVersions<Row extends RowVersion>(backupRows: Row[], localRows: RowVersion[]) {
  const updatedAtById = new Map(localRows.map(({ id, updatedAt }) => [id, updatedAt]));
  return {
    missingRows: backupRows.filter(({ id }) => !updatedAtById.has(id)),
    newerRows: backupRows.filter(({ id, updatedAt }) => {
      const localUpdatedAt = updatedAtById.get(id);
      return localUpdatedAt !== undefined && updatedAt > localUpdatedAt;
    }),
  };
}

/** Returns what restoring `backup` changes. It deletes nothing, and a tie keeps the local row. */
export function planRestore(backup: BackupCollection, local: LocalVersions): RestorePlan {
  const stickers = compareVersions(backup.stickers, local.stickers);
  const boards = compareVersions(backup.boards, local.boards);
  const restoreKeys = new Set(local.boards.map(({ restoreKey }) => restoreKey));
  return {
    addedStickers: stickers.missingRows,
    updatedStickers: stickers.newerRows,
    addedBoards: boards.missingRows,
    copiedBoards: boards.newerRows.filter((board) => !restoreKeys.has(getRestoreKey(board))),
  };
}
