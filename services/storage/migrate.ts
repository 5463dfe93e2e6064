import { inTransaction, type Connection } from './connection';
import { DamagedDatabaseError, NewerDatabaseError } from './failures';
import type { MayBeNew } from './repository';
import type { SchemaSteps } from './schemaSteps';

async function tableNames(db: Connection): Promise<string[]> {
  const tables = await db.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY rowid",
    [],
  );
  return tables.map(({ name }) => name);
}

async function storedVersion(db: Connection): Promise<number> {
  if (!(await db.getFirstAsync('SELECT 1 FROM sqlite_master', []))) return 0;
  const settings = await db.getFirstAsync<{ schemaVersion: unknown }>('SELECT schemaVersion FROM settings', []);
  const version = settings?.schemaVersion;
  if (typeof version !== 'number' || version < 1) throw new DamagedDatabaseError('The database’s version is missing');
  return version;
}

async function runSteps(db: Connection, versions: SchemaSteps, from: number): Promise<void> {
  for (const step of versions.slice(from).flat()) await (typeof step === 'string' ? db.execAsync(step) : step(db));
  await db.runAsync('UPDATE settings SET schemaVersion = ?', [versions.length]);
}

async function hasOrphans(db: Connection): Promise<boolean> {
  return (await db.getAllAsync('PRAGMA foreign_key_check', [])).length > 0;
}

/** Brings the database up to date in one transaction, and leaves foreign keys on. */
export async function migrate(db: Connection, versions: SchemaSteps, mayBeNew?: MayBeNew): Promise<void> {
  const stored = await storedVersion(db);
  if (stored === 0 && mayBeNew && !(await mayBeNew())) throw new DamagedDatabaseError('The database has been emptied');
  if (stored > versions.length) throw new NewerDatabaseError(`The database has version ${stored}`);
  if (stored < versions.length) {
    const check = await db.getFirstAsync<{ quick_check: string }>('PRAGMA quick_check(1)', []);
    if (check?.quick_check !== 'ok') throw new DamagedDatabaseError(check?.quick_check);
    // With them on, rebuilding a table would cascade from its old copy. They cannot be switched inside a transaction.
    await db.execAsync('PRAGMA foreign_keys = OFF');
    await inTransaction(db, async () => {
      // Damage may have left some orphans already, and those must not keep the rest from opening.
      const hadOrphans = await hasOrphans(db);
      await runSteps(db, versions, stored);
      if (!hadOrphans && (await hasOrphans(db))) throw new Error('The upgrade would leave records without their owner');
    });
  }
  await db.execAsync('PRAGMA foreign_keys = ON');
}

/**
 * Empties the database, inside the caller's transaction. Deleted rows can leave old text in the unused
 * part of a table's pages, whereas dropping the table frees them whole and `secure_delete` zeroes them.
 */
export async function rebuild(db: Connection, versions: SchemaSteps): Promise<void> {
  // Until the commit, so that the tables can go in any order.
  await db.execAsync('PRAGMA defer_foreign_keys = ON');
  for (const table of (await tableNames(db)).reverse()) await db.execAsync(`DROP TABLE "${table}"`);
  await runSteps(db, versions, 0);
}
