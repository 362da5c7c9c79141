import initializeSqlJs, { type Database as Connection } from 'sql.js';

import type { Database, SqlValue } from '../../src/services/database';

/** Real SQLite, compiled to WebAssembly and held in memory. */
export class SqlJsDatabase implements Database {
  private constructor(readonly connection: Connection) {}

  /** Opens a copy of the database file `fileBytes`, or an empty database. */
  static async open(fileBytes?: Uint8Array): Promise<SqlJsDatabase> {
    const sqlite = await initializeSqlJs();
    return new SqlJsDatabase(new sqlite.Database(fileBytes));
  }

  async executeScript(sql: string): Promise<void> {
    this.connection.exec(sql);
  }

  async runStatement(sql: string, parameters: SqlValue[] = []): Promise<void> {
    this.connection.run(sql, parameters);
  }

  async selectRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const statement = this.connection.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }
}
