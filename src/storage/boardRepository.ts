import * as v from 'valibot';

import { DEFAULT_BACKGROUND, type Background } from '../domain/background';
import { MAX_BOARD_TITLE_LENGTH, type BoardAspect } from '../domain/board';
import { boardTitleSchema } from '../domain/fieldSchemas';
import { canCreateBoard } from '../domain/freeTier';
import type { BoardSummary, SavedBoard } from '../domain/savedBoard';
import { truncateCharacters } from '../domain/text';
import { copyBoardImages } from './boardImages';
import { insertBoard, selectBoard, selectBoardSummaries, selectExistingBoard } from './boardRows';
import { selectIsPro } from './entitlementRepository';
import { BoardLimitError } from './errors';
import { insertPlacements } from './placementRows';
import { selectNumber } from './sql';
import type { Storage } from './storage';
import type { DatabaseReader } from './transaction';

interface NewBoard {
  title: string;
  aspect: BoardAspect;
  background?: Background;
}

interface BoardTitle {
  boardId: string;
  title: string;
}

/** Returns all boards, most recently edited first. */
export function listBoards(storage: Storage): Promise<BoardSummary[]> {
  return storage.read((reader) => selectBoardSummaries(reader));
}

/** Returns each board that has a placement of any of the stickers, once. */
export function listBoardsUsingStickers(
  storage: Storage,
  stickerIds: string[],
): Promise<BoardSummary[]> {
  return storage.read((reader) =>
    selectBoardSummaries(
      reader,
      'id IN (SELECT boardId FROM placements WHERE stickerId IN (SELECT value FROM json_each(?)))',
      [JSON.stringify(stickerIds)],
    ),
  );
}

export function getBoard(storage: Storage, boardId: string): Promise<SavedBoard | null> {
  return storage.read((reader) => selectBoard(reader, boardId));
}

async function assertBoardAllowed(reader: DatabaseReader): Promise<void> {
  const boardCount = await selectNumber(reader, 'SELECT count(*) FROM boards');
  if (!canCreateBoard(boardCount, await selectIsPro(reader))) throw new BoardLimitError(boardCount);
}

/** Rejects with `BoardLimitError` at the free limit. */
export function createBoard(
  storage: Storage,
  { title, aspect, background = DEFAULT_BACKGROUND }: NewBoard,
): Promise<SavedBoard> {
  return storage.write(async (transaction) => {
    await assertBoardAllowed(transaction);
    const id = storage.createId();
    const now = new Date().toISOString();
    await insertBoard(transaction, {
      id,
      title: v.parse(boardTitleSchema, title),
      aspect,
      background,
      snapshotPath: null,
      createdAt: now,
      updatedAt: now,
    });
    return selectExistingBoard(transaction, id);
  });
}

/**
 * Copies the board with its placements, background photo and snapshot. `title` names the copy and
 * is truncated to the length limit. Rejects with `BoardLimitError` at the free limit.
 */
export function duplicateBoard(
  storage: Storage,
  { boardId, title }: BoardTitle,
): Promise<SavedBoard> {
  return storage.write(async (transaction) => {
    await assertBoardAllowed(transaction);
    const original = await selectExistingBoard(transaction, boardId);
    const id = storage.createId();
    const now = new Date().toISOString();
    const images = await copyBoardImages(original, storage.createId, (sourcePath, path) =>
      transaction.copyFile(storage.files.getDocumentUri(sourcePath), path),
    );
    await insertBoard(transaction, {
      id,
      title: v.parse(boardTitleSchema, truncateCharacters(title, MAX_BOARD_TITLE_LENGTH)),
      aspect: original.aspect,
      ...images,
      createdAt: now,
      updatedAt: now,
    });
    await insertPlacements(
      transaction,
      id,
      original.placements.map((placement) => ({ ...placement, id: storage.createId() })),
    );
    return selectExistingBoard(transaction, id);
  });
}

export function renameBoard(storage: Storage, { boardId, title }: BoardTitle): Promise<void> {
  return storage.write((transaction) => {
    const titleJson = JSON.stringify(v.parse(boardTitleSchema, title));
    return transaction.runStatement(
      "UPDATE boards SET title = ? ->> '$', updatedAt = ? WHERE id = ? AND title <> ? ->> '$'",
      [titleJson, new Date().toISOString(), boardId, titleJson],
    );
  });
}

/** Deletes the board with its placements, photo and snapshot, and clears `widgetBoardId`. */
export function deleteBoard(storage: Storage, boardId: string): Promise<void> {
  return storage.write(async (transaction) => {
    const board = await selectBoard(transaction, boardId);
    if (board === null) return;
    await transaction.runStatement('DELETE FROM boards WHERE id = ?', [boardId]);
    if (board.snapshotPath !== null) transaction.deleteFileAfterCommit(board.snapshotPath);

    const { photoPath } = board.background;
    if (photoPath === null) return;
    const photoUsers = await selectBoardSummaries(transaction, 'backgroundPhotoPath = ?', [
      photoPath,
    ]);
    if (photoUsers.length === 0) transaction.deleteFileAfterCommit(photoPath);
  });
}
