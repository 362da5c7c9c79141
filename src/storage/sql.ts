import type { SqlValue } from '../services/database';
import type { DatabaseReader } from './transaction';

/**
 * Returns the parsed `json` column of each row. User text crosses the driver as JSON in both
 * directions, because some drivers truncate a string at its first NUL character.
 */
export async function selectJsonRows<Row>(
  reader: DatabaseReader,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row[]> {
  const rows = await reader.selectRows<{ json: string }>(sql, parameters);
  return rows.map(({ json }) => JSON.parse(json) as Row);
}

/** Returns the first column of each row. */
export async function selectValues<Value extends SqlValue>(
  reader: DatabaseReader,
  sql: string,
  parameters?: SqlValue[],
): Promise<Value[]> {
  const rows = await reader.selectRows<Record<string, Value>>(sql, parameters);
  return rows.map((row) => Object.values(row)[0]);
}

/** Returns the result of a query that yields exactly one number. */
export async function selectNumber(reader: DatabaseReader, sql: string): Promise<number> {
  const [value] = await selectValues<number>(reader, sql);
  return value;
}
