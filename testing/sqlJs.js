import initSqlJs from 'sql.js';

/**
 * A real SQLite database behind expo-sqlite's interface. Like expo-sqlite, each connection starts with
 * foreign keys off. `failAt(n)` makes the nth statement from now fail, and returns a check of whether it did.
 */
export async function sqlJsDatabase(bytes) {
  const SQL = await initSqlJs();
  const db = new SQL.Database(bytes);
  let untilFailure = 0;

  async function statement(sql, run) {
    // Lets overlapping callers interleave, as they do with a database on another thread.
    await Promise.resolve();
    // A write that has failed by itself uses up the planned failure.
    if (sql === 'ROLLBACK') untilFailure = 0;
    else if (--untilFailure === 0) throw new Error('disk I/O error');
    return run();
  }
  function first(sql, params) {
    const prepared = db.prepare(sql, params);
    const row = prepared.step() ? prepared.getAsObject() : null;
    prepared.free();
    return row;
  }

  return {
    connection: {
      execAsync: (sql) => statement(sql, () => void db.exec(sql)),
      runAsync: (sql, params) => statement(sql, () => void db.run(sql, params)),
      getFirstAsync: (sql, params) => statement(sql, () => first(sql, params)),
      // Exporting closes and reopens the file, which drops an open transaction and every PRAGMA.
      closeAsync: async () => void db.export(),
    },
    /** The file as it is on disk. This ends the connection's session. */
    bytes: () => Buffer.from(db.export()),
    failAt(count) {
      untilFailure = count;
      return () => {
        const hasFailed = untilFailure <= 0;
        untilFailure = 0;
        return hasFailed;
      };
    },
  };
}
