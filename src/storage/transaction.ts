import { noop } from 'es-toolkit';

import type { Database, SqlValue } from '../services/database';
import type { FileStore } from '../services/fileStore';
import { throwWriteError } from './errors';
import { deleteImageFiles } from './imageFiles';

export type DatabaseReader = Pick<Database, 'selectRows'>;

/**
 * One atomic change to rows and image files. Paths are relative to the document directory, and a
 * created path must be new. Methods that write reject with `StorageWriteError`.
 */
export interface Transaction extends DatabaseReader {
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  copyFile(sourceUri: string, path: string): Promise<void>;
  moveFile(sourceUri: string, path: string): Promise<void>;
  deleteFileAfterCommit(path: string): void;
}

/**
 * Runs `operation` in a SQLite transaction. Files are created before the commit and deleted after
 * it, so an interruption leaves at most unreferenced files, which the next launch removes.
 */
export async function runTransaction<Result>(
  database: Database,
  files: FileStore,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const createdPaths: string[] = [];
  const obsoletePaths: string[] = [];

  function createFile(path: string, write: (uri: string) => Promise<void>): Promise<void> {
    // Recorded first, because a failed write can leave a partial file.
    createdPaths.push(path);
    return write(files.getDocumentUri(path)).catch(throwWriteError);
  }

  const transaction: Transaction = {
    selectRows: (sql, parameters) => database.selectRows(sql, parameters),
    executeScript: (sql) => database.executeScript(sql).catch(throwWriteError),
    runStatement: (sql, parameters) =>
      database.runStatement(sql, parameters).catch(throwWriteError),
    writeFile: (path, bytes) => createFile(path, (uri) => files.writeFile(uri, bytes)),
    copyFile: (sourceUri, path) => createFile(path, (uri) => files.copyFile(sourceUri, uri)),
    moveFile: (sourceUri, path) => createFile(path, (uri) => files.moveFile(sourceUri, uri)),
    deleteFileAfterCommit: (path) => obsoletePaths.push(path),
  };

  let result: Result;
  try {
    await transaction.executeScript('BEGIN IMMEDIATE');
    result = await operation(transaction);
    await transaction.executeScript('COMMIT');
  } catch (error) {
    // SQLITE_FULL can roll back automatically, in which case ROLLBACK fails.
    await database.executeScript('ROLLBACK').catch(noop);
    await deleteImageFiles(files, createdPaths);
    throw error;
  }
  await deleteImageFiles(files, obsoletePaths);
  return result;
}
