import { isEqual } from 'es-toolkit';

import type { BoardContent } from '../domain/board';
import { MAX_PLACEMENT_COUNT, type Placement } from '../domain/placement';
import type { SavedBoard } from '../domain/savedBoard';
import { selectBoard } from './boardRows';
import { insertPlacements } from './placementRows';
import { selectValues } from './sql';
import type { Storage } from './storage';
import type { DatabaseReader } from './transaction';

interface BoardContentUpdate {
  boardId: string;
  content: BoardContent;
}

async function omitDeletedStickers(
  reader: DatabaseReader,
  placements: Placement[],
): Promise<Placement[]> {
  const existingIds = new Set(
    await selectValues<string>(
      reader,
      'SELECT id FROM stickers WHERE id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(placements.map(({ stickerId }) => stickerId))],
    ),
  );
  return placements.filter(({ stickerId }) => existingIds.has(stickerId));
}

/**
 * Replaces the board's background and placements, omitting placements of deleted stickers. Equal
 * content changes nothing. Resolves with the saved board, or null if the board was deleted.
 */
export function saveBoardContent(
  storage: Storage,
  { boardId, content }: BoardContentUpdate,
): Promise<SavedBoard | null> {
  return storage.write(async (transaction) => {
    const board = await selectBoard(transaction, boardId);
    if (board === null) return null;

    const { background } = content;
    const placements = await omitDeletedStickers(transaction, content.placements);
    if (placements.length > MAX_PLACEMENT_COUNT) {
      throw new RangeError(
        `placements must have at most ${MAX_PLACEMENT_COUNT} items, got ${placements.length}`,
      );
    }
    if (isEqual([background, placements], [board.background, board.placements])) return board;

    await transaction.runStatement(
      `UPDATE boards SET
         backgroundKind = ?, backgroundColor = ?, backgroundPatternId = ?, backgroundPhotoPath = ?,
         contentRevision = contentRevision + 1, updatedAt = ?
       WHERE id = ?`,
      [
        background.kind,
        background.color,
        background.patternId,
        background.photoPath,
        new Date().toISOString(),
        boardId,
      ],
    );
    await transaction.runStatement('DELETE FROM placements WHERE boardId = ?', [boardId]);
    await insertPlacements(transaction, boardId, placements);
    return selectBoard(transaction, boardId);
  });
}
