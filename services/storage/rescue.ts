import { NO_RECORDS, type Records, type TableName } from '@/services/domain/records';

import type { Connection } from './connection';
import { causeOf } from './failures';
import { flagFrom } from './sqlite';
import { looseTable, TABLE_NAMES, type LooseRow } from './tables';
import { upgradeRows } from './upgrades';

const BATCH = 512;
/** Several pages' worth of rows. Past so many unreadable ones in a row, the table is taken to have ended. */
const LONGEST_HOLE = 400;

/** Every row of a table that SQLite can still reach. The first after a hole is marked, as a fill-up after a gap is. */
async function readableRows(db: Connection, table: TableName): Promise<LooseRow[]> {
  const rows: LooseRow[] = [];
  let [from, limit, hole] = [1, BATCH, 0];
  while (hole < LONGEST_HOLE) {
    let batch: LooseRow[];
    try {
      batch = await db.getAllAsync(`SELECT rowid, * FROM ${table} WHERE rowid >= ? ORDER BY rowid LIMIT ?`, [
        from,
        limit,
      ]);
    } catch (error) {
      if (causeOf(error) !== 'damaged') throw error;
      if (limit > 1) limit >>= 1;
      else [from, hole] = [from + 1, hole + 1];
      continue;
    }
    const [first, ...rest] = batch;
    if (!first) break;
    rows.push(hole > 0 && table === 'fillUps' ? { ...first, missedBefore: 1 } : first, ...rest);
    [from, limit, hole] = [Math.max(from, Number(batch[batch.length - 1]!.rowid)) + 1, Math.min(limit * 2, BATCH), 0];
  }
  const { fields } = looseTable(table);
  const withFlags = ([name, value]: [string, unknown]) => [name, fields[name]?.isFlag ? flagFrom(value) : value];
  return rows.map((row) => Object.fromEntries(Object.entries(row).map(withFlags)) as LooseRow);
}

/** What can still be read from a damaged database, unchecked. It writes nothing, and closes the connection. */
export async function rescueRecords(db: Connection): Promise<Records> {
  try {
    const tables: Record<string, LooseRow[]> = {};
    for (const table of TABLE_NAMES) {
      tables[table] = await readableRows(db, table);
      if (tables.vehicles?.length === 0) return NO_RECORDS;
    }
    // The version is told from the rows, since the page that holds it may be the damaged one.
    const sample = { ...tables.fillUps?.[0], ...tables.reminders?.[0] };
    const version = 'lastDoneDate' in sample || ('odometer' in sample && !('isConfirmed' in sample)) ? 1 : 2;
    return { ...NO_RECORDS, ...upgradeRows(tables, version) };
  } finally {
    await db.closeAsync();
  }
}
