import { difference, noop } from 'es-toolkit';

import type { Database } from '../services/database';
import type { FileStore } from '../services/fileStore';
import { deleteImageFiles } from './imageFiles';
import { selectValues } from './sql';

/** Deletes those of `existingPaths` that no row references. Must precede the first write. */
export async function deleteOrphanFiles(
  database: Database,
  files: FileStore,
  existingPaths: string[],
): Promise<void> {
  const referencedPaths = await selectValues<string | null>(
    database,
    `SELECT imagePath FROM stickers
     UNION ALL SELECT thumbPath FROM stickers
     UNION ALL SELECT backgroundPhotoPath FROM boards
     UNION ALL SELECT snapshotPath FROM boards`,
  );
  const referencedPathSet = new Set(referencedPaths);
  await deleteImageFiles(
    files,
    existingPaths.filter((path) => !referencedPathSet.has(path)),
  );
}

/** Clears each `snapshotPath` that is not in `existingPaths`, so that it is rendered again. */
export async function clearMissingSnapshots(
  database: Database,
  existingPaths: string[],
): Promise<void> {
  const snapshotPaths = await selectValues<string>(
    database,
    'SELECT snapshotPath FROM boards WHERE snapshotPath IS NOT NULL',
  );
  const missingPaths = difference(snapshotPaths, existingPaths);
  if (missingPaths.length === 0) return;
  // A full disk must not prevent the launch; the next launch repeats the statement.
  await database
    .runStatement(
      `UPDATE boards SET snapshotPath = NULL, snapshotRevision = NULL
       WHERE snapshotPath IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(missingPaths)],
    )
    .catch(noop);
}
