/** The part of expo-sqlite's database that the app uses. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: (string | number | null)[]): Promise<unknown>;
  getFirstAsync<Row>(sql: string, params: (string | number)[]): Promise<Row | null>;
  getAllAsync<Row>(sql: string, params: (string | number)[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export async function inTransaction(db: Connection, work: () => Promise<void>): Promise<void> {
  try {
    await db.execAsync('BEGIN IMMEDIATE');
    await work();
    await db.execAsync('COMMIT');
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and refuses to do so again.
    await db.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
