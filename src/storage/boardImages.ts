import type { Board } from '../domain/board';
import { getBackgroundPhotoPath, getSnapshotPath } from './imageFiles';
import { selectValues } from './sql';
import type { Storage } from './storage';

type BoardImages = Pick<Board, 'background' | 'snapshotPath'>;

interface RenderedSnapshot {
  boardId: string;
  /** The `contentRevision` of the board that was rendered. */
  contentRevision: number;
  pngBytes: Uint8Array;
}

/**
 * Copies a normalised photo into the collection and resolves with its `photoPath`. The file stays
 * until the next launch even if no board references it, because undo may need it.
 */
export function storeBackgroundPhoto(storage: Storage, photoUri: string): Promise<string> {
  return storage.write(async (transaction) => {
    const photoPath = getBackgroundPhotoPath(storage.createId(), photoUri);
    await transaction.copyFile(photoUri, photoPath);
    return photoPath;
  });
}

/**
 * Replaces the board's snapshot, which stays stale if the content has changed since rendering.
 * Does nothing if the board was deleted or has a snapshot of a later revision.
 */
export function saveSnapshot(
  storage: Storage,
  { boardId, contentRevision, pngBytes }: RenderedSnapshot,
): Promise<void> {
  return storage.write(async (transaction) => {
    const previousPaths = await selectValues<string | null>(
      transaction,
      'SELECT snapshotPath FROM boards WHERE id = ? AND ifnull(snapshotRevision, 0) <= ?',
      [boardId, contentRevision],
    );
    if (previousPaths.length === 0) return;

    const snapshotPath = getSnapshotPath(storage.createId());
    await transaction.writeFile(snapshotPath, pngBytes);
    await transaction.runStatement(
      'UPDATE boards SET snapshotPath = ?, snapshotRevision = ? WHERE id = ?',
      [snapshotPath, contentRevision, boardId],
    );
    const [previousPath] = previousPaths;
    if (previousPath !== null) transaction.deleteFileAfterCommit(previousPath);
  });
}

/** Gives a new board its own copies of a board's photo and, unless it is stale, its snapshot. */
export async function copyBoardImages(
  source: BoardImages & { isSnapshotStale?: boolean },
  createId: () => string,
  copyFile: (sourcePath: string, path: string) => Promise<void>,
): Promise<BoardImages> {
  const copy: BoardImages = { background: source.background, snapshotPath: null };
  if (source.background.kind === 'photo') {
    const photoPath = getBackgroundPhotoPath(createId(), source.background.photoPath);
    await copyFile(source.background.photoPath, photoPath);
    copy.background = { ...source.background, photoPath };
  }
  if (source.snapshotPath !== null && !source.isSnapshotStale) {
    copy.snapshotPath = getSnapshotPath(createId());
    await copyFile(source.snapshotPath, copy.snapshotPath);
  }
  return copy;
}
