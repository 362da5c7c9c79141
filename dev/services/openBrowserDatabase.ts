import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '../../src/services/database';
import { assertStorageAvailable } from '../previewState';

export const DATABASE_NAME = 'preview.db';

export async function openBrowserDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  return {
    executeScript: (sql) => connection.execAsync(sql),
    selectRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    async runStatement(sql, parameters = []) {
      assertStorageAvailable();
      await connection.runAsync(sql, parameters);
    },
  };
}
