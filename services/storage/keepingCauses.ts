import type { SQLiteBindParams, SQLiteDatabase, SQLiteExecuteAsyncResult } from 'expo-sqlite';

import type { Connection } from './connection';

/**
 * In a browser, expo-sqlite's own helpers replace a failed statement's error with "Error finalizing statement",
 * so a damaged file or a full disk could not be told from anything else.
 */
export function keepingCauses(db: SQLiteDatabase): Connection {
  async function run<Row, Result>(
    sql: string,
    params: SQLiteBindParams,
    read: (rows: SQLiteExecuteAsyncResult<Row>) => Promise<Result>,
  ): Promise<Result> {
    const statement = await db.prepareAsync(sql);
    try {
      return await read(await statement.executeAsync<Row>(params));
    } finally {
      // It fails only to repeat the statement's own failure.
      await statement.finalizeAsync().catch(() => undefined);
    }
  }
  return {
    execAsync: (sql) => db.execAsync(sql),
    runAsync: (sql, params) => run(sql, params, async () => undefined),
    getFirstAsync: <Row>(sql: string, params: SQLiteBindParams) =>
      run<Row, Row | null>(sql, params, (rows) => rows.getFirstAsync()),
    getAllAsync: <Row>(sql: string, params: SQLiteBindParams) =>
      run<Row, Row[]>(sql, params, (rows) => rows.getAllAsync()),
    closeAsync: () => db.closeAsync(),
  };
}
