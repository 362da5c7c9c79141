import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '../services/database';

/** Uses one connection for every statement, because pragmas and transactions are per connection. */
export async function openDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync('sticker-board.db');

  return {
    executeScript: (sql) => connection.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  };
}
