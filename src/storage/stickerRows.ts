import { chunk } from 'es-toolkit';

import type { Sticker } from '../domain/sticker';
import { selectJsonRows } from './sql';
import type { DatabaseReader, Transaction } from './transaction';

/** One JSON parameter of several megabytes costs more per row than several smaller ones. */
const UPSERT_BATCH_SIZE = 250;

const SELECT_STICKERS = `
  SELECT json_object(
    'id', id, 'name', name, 'imagePath', imagePath, 'thumbPath', thumbPath,
    'width', width, 'height', height, 'shop', shop, 'acquiredOn', acquiredOn, 'memo', memo,
    'tags', json(tags), 'source', source, 'importSha256', importSha256,
    'createdAt', createdAt, 'updatedAt', updatedAt
  ) AS json
  FROM stickers`;

/** Returns all stickers, newest first. */
export function selectAllStickers(reader: DatabaseReader): Promise<Sticker[]> {
  return selectJsonRows(reader, `${SELECT_STICKERS} ORDER BY createdAt DESC, rowid DESC`);
}

export function selectStickers(reader: DatabaseReader, stickerIds: string[]): Promise<Sticker[]> {
  return selectJsonRows(reader, `${SELECT_STICKERS} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(stickerIds),
  ]);
}

/** Inserts `stickers`. Of a sticker that exists, only the details and `updatedAt` are replaced. */
export async function upsertStickers(transaction: Transaction, stickers: Sticker[]): Promise<void> {
  for (const batch of chunk(stickers, UPSERT_BATCH_SIZE)) await upsertBatch(transaction, batch);
}

function upsertBatch(transaction: Transaction, stickers: Sticker[]): Promise<void> {
  // Each `->>` would parse a row's text again, so the row is converted to JSONB once.
  // SQLite's grammar requires a WHERE clause between SELECT and ON CONFLICT.
  return transaction.runStatement(
    `WITH batch AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
    INSERT INTO stickers (
       id, name, imagePath, thumbPath, width, height, shop, acquiredOn, memo, tags, source,
       importSha256, createdAt, updatedAt
     )
     SELECT
       value ->> 'id', value ->> 'name', value ->> 'imagePath', value ->> 'thumbPath',
       value ->> 'width', value ->> 'height', value ->> 'shop', value ->> 'acquiredOn',
       value ->> 'memo', value -> 'tags', value ->> 'source', value ->> 'importSha256',
       value ->> 'createdAt', value ->> 'updatedAt'
     FROM batch WHERE true
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, shop = excluded.shop, acquiredOn = excluded.acquiredOn,
       memo = excluded.memo, tags = excluded.tags, updatedAt = excluded.updatedAt`,
    [JSON.stringify(stickers)],
  );
}
