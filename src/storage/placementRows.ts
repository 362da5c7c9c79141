import type { Placement } from '../domain/placement';
import type { DatabaseReader, Transaction } from './transaction';

type PlacementRow = Omit<Placement, 'locked'> & { locked: number };

const COLUMN_NAMES = [
  'id',
  'boardId',
  'stickerId',
  'x',
  'y',
  'scale',
  'rotation',
  'z',
  'locked',
  'filter',
  'outlineColor',
  'outlineWidth',
] as const;
const COLUMN_LIST = COLUMN_NAMES.join(', ');
const ROW_PLACEHOLDERS = `(${COLUMN_NAMES.map(() => '?').join(', ')})`;

/** Returns the board's placements by ascending `z`. */
export async function selectPlacements(
  reader: DatabaseReader,
  boardId: string,
): Promise<Placement[]> {
  const rows = await reader.selectRows<PlacementRow>(
    `SELECT ${COLUMN_LIST} FROM placements WHERE boardId = ? ORDER BY z, rowid`,
    [boardId],
  );
  return rows.map((row) => ({ ...row, locked: row.locked === 1 }));
}

/** Binds each value, because SQLite's JSON functions do not preserve every digit of a float. */
export async function insertPlacements(
  transaction: Transaction,
  boardId: string,
  placements: Omit<Placement, 'boardId'>[],
): Promise<void> {
  if (placements.length === 0) return;
  const rows = placements.map((placement): PlacementRow => ({
    ...placement,
    boardId,
    locked: Number(placement.locked),
  }));
  await transaction.runStatement(
    `INSERT INTO placements (${COLUMN_LIST}) VALUES ${rows.map(() => ROW_PLACEHOLDERS).join(', ')}`,
    rows.flatMap((row) => COLUMN_NAMES.map((columnName) => row[columnName])),
  );
}
