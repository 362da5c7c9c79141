export type SqlValue = string | number | null;

/** One SQLite connection. Methods reject with the driver's error. */
export interface Database {
  /** Executes one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}
