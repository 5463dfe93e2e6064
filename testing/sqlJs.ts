import initSqlJs from 'sql.js';

/**
 * A real SQLite database behind expo-sqlite's interface. Like expo-sqlite, each connection starts with
 * foreign keys off. `failAt(n)` makes the nth statement from now fail, and returns a check of whether it did.
 */
export async function sqlJsDatabase(bytes) {
  const SQL = await initSqlJs();
  const db = new SQL.Database(bytes);
  let untilFailure = 0;
  let failsCommit = false;

  async function statement(sql, run) {
    // Lets overlapping callers interleave, as they do with a database on another thread.
    await Promise.resolve();
    const isDoomed = failsCommit && sql === 'COMMIT';
    // A write that has failed by itself uses up the planned failure.
    if (sql === 'ROLLBACK') [untilFailure, failsCommit] = [0, false];
    else if (--untilFailure === 0 || isDoomed) throw new Error('disk I/O error');
    return run();
  }
  function all(sql, params) {
    const prepared = db.prepare(sql, params);
    const rows = [];
    try {
      while (prepared.step()) rows.push(prepared.getAsObject());
    } finally {
      prepared.free();
    }
    return rows;
  }

  return {
    connection: {
      execAsync: (sql) => statement(sql, () => void db.exec(sql)),
      runAsync: (sql, params) => statement(sql, () => void db.run(sql, params)),
      getFirstAsync: (sql, params) => statement(sql, () => all(sql, params)[0] ?? null),
      getAllAsync: (sql, params) => statement(sql, () => all(sql, params)),
      // Exporting closes and reopens the file, which drops an open transaction and every PRAGMA.
      closeAsync: async () => void db.export(),
    },
    /** The file as it is on disk. This ends the connection's session. */
    bytes: () => Buffer.from(db.export()),
    failNextCommit: () => (failsCommit = true),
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
