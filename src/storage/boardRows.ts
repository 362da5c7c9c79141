import type { Board } from '../domain/board';
import type { BoardSummary, SavedBoard } from '../domain/savedBoard';
import type { SqlValue } from '../services/database';
import { selectPlacements } from './placementRows';
import { selectJsonRows } from './sql';
import type { DatabaseReader, Transaction } from './transaction';

/** Returns the boards that satisfy the SQL `condition`, most recently edited first. */
export function selectBoardSummaries(
  reader: DatabaseReader,
  condition = 'true',
  parameters: SqlValue[] = [],
): Promise<BoardSummary[]> {
  return selectJsonRows(
    reader,
    `SELECT json_object(
       'id', id, 'title', title, 'aspect', aspect,
       'background', json_object(
         'kind', backgroundKind, 'color', backgroundColor,
         'patternId', backgroundPatternId, 'photoPath', backgroundPhotoPath
       ),
       'snapshotPath', snapshotPath, 'createdAt', createdAt, 'updatedAt', updatedAt,
       'placementCount', (SELECT count(*) FROM placements WHERE boardId = boards.id),
       'contentRevision', contentRevision,
       'isSnapshotStale', json(iif(snapshotRevision IS contentRevision, 'false', 'true'))
     ) AS json
     FROM boards WHERE ${condition} ORDER BY updatedAt DESC, rowid DESC`,
    parameters,
  );
}

export async function selectBoard(
  reader: DatabaseReader,
  boardId: string,
): Promise<SavedBoard | null> {
  const summary = (await selectBoardSummaries(reader, 'id = ?', [boardId])).at(0);
  return summary ? { ...summary, placements: await selectPlacements(reader, boardId) } : null;
}

export async function selectExistingBoard(
  reader: DatabaseReader,
  boardId: string,
): Promise<SavedBoard> {
  const board = await selectBoard(reader, boardId);
  if (board === null) throw new RangeError(`boardId must identify a board, got ${boardId}`);
  return board;
}

/** `board.snapshotPath`, if set, must show the content that the board is created with. */
export function insertBoard(
  transaction: Transaction,
  board: Board,
  restoreKey: string | null = null,
): Promise<void> {
  const { background } = board;
  return transaction.runStatement(
    `INSERT INTO boards (
       id, title, aspect, backgroundKind, backgroundColor, backgroundPatternId,
       backgroundPhotoPath, snapshotPath, snapshotRevision, restoreKey, createdAt, updatedAt
     ) VALUES (?, ? ->> '$', ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      board.id,
      JSON.stringify(board.title),
      board.aspect,
      background.kind,
      background.color,
      background.patternId,
      background.photoPath,
      board.snapshotPath,
      board.snapshotPath === null ? null : 0,
      restoreKey,
      board.createdAt,
      board.updatedAt,
    ],
  );
}
