import type { TableName } from '@/domain/log/records';
import { flagFrom } from '@/services/storage/sqlite';
import { schemaOf, TABLE_NAMES, type LooseRow } from '@/services/storage/tables';
import { upgradeRows, type LooseTables } from '@/services/storage/upgrades';

import { DatabasePages, type StoredRow } from './pages';

/** What can still be read from a damaged database, unchecked. */
export interface Salvage {
  /** In the order in which they were stored, and of today's version. */
  readonly tables: Readonly<Record<TableName, readonly LooseRow[]>>;
  /** The tables that are known to have lost no row. */
  readonly whole: ReadonlySet<TableName>;
  /** Where fill-ups may be missing: each is how many of the others were stored before that place. */
  readonly holes: readonly number[];
}

interface Layout {
  readonly table: TableName;
  /** The first version that has it. */
  readonly version: number;
  readonly columns: readonly string[];
}

const VEHICLE_COLUMNS = 'id name type distanceUnit volumeUnit economyUnit currency tankCapacity createdAt';
const FILL_UP_COLUMNS =
  'id vehicleId date odometer volume pricePerUnit totalCost priceEntry isPartial missedBefore note createdAt';
const REMINDER_COLUMNS = 'id vehicleId title intervalDistance intervalMonths createdAt';
const layout = (table: TableName, version: number, columns: string) => ({
  table,
  version,
  columns: columns.split(' '),
});

/** Each table's columns in the order that they lie in the file. A row is known by them, since the schema may be what was lost. */
export const LAYOUTS: readonly Layout[] = [
  layout('vehicles', 1, VEHICLE_COLUMNS),
  layout('vehicles', 3, `${VEHICLE_COLUMNS} isRetired`),
  layout('fillUps', 1, FILL_UP_COLUMNS),
  layout('fillUps', 2, `${FILL_UP_COLUMNS} isConfirmed`),
  layout('reminders', 1, 'id vehicleId title intervalDistance intervalMonths lastDoneDate lastDoneOdometer createdAt'),
  layout('reminders', 2, REMINDER_COLUMNS),
  layout('reminders', 3, `${REMINDER_COLUMNS} isFixedDate firstDueDate firstDueOdometer`),
  layout('services', 2, 'id reminderId date odometer borrowsOdometer isConfirmed note createdAt'),
  layout(
    'services',
    3,
    'id vehicleId reminderId title date odometer borrowsOdometer cost renewedUntil isConfirmed note createdAt',
  ),
];

interface Found {
  readonly layout: Layout;
  readonly rowid: number;
  readonly page: number;
  readonly row: LooseRow;
}

/**
 * Tells which table a raw row is from: the one with as many columns in which most of its values are valid, if over half
 * are.
 */
function recognise({ rowid, values }: StoredRow, page: number): Found[] {
  const candidates = LAYOUTS.filter(({ columns }) => columns.length === values.length).map((one) => {
    const { fields } = schemaOf(one.table);
    const entries = one.columns.map(
      (name, i) => [name, fields[name]?.isFlag ? flagFrom(values[i]) : values[i]] as const,
    );
    const valid = entries.filter(([name, value]) => fields[name]?.isValid(value)).length;
    return { layout: one, rowid, page, row: Object.fromEntries(entries), valid };
  });
  return candidates
    .filter(({ valid }) => valid > values.length / 2)
    .sort((a, b) => b.valid - a.valid)
    .slice(0, 1);
}

function upgraded(found: readonly Found[]): Salvage['tables'] {
  const tables = Object.fromEntries(TABLE_NAMES.map((table) => [table, [] as LooseRow[]])) as Record<
    TableName,
    LooseRow[]
  >;
  for (const version of new Set(found.map(({ layout }) => layout.version))) {
    const rowsOf = (table: TableName) =>
      found.filter(({ layout }) => layout.table === table && layout.version === version);
    const own: LooseTables = Object.fromEntries(
      TABLE_NAMES.map((table) => [table, rowsOf(table).map(({ row }) => row)]),
    );
    const rows = upgradeRows(own, version);
    for (const table of TABLE_NAMES) tables[table] = tables[table].concat(rows[table] ?? []);
  }
  return tables;
}

/** Row ids run on from page to page, unless a page is lost or the row between them was deleted. */
function holesAmong(fillUps: readonly Found[], brokenPages: ReadonlySet<number>, endsWhole: boolean): number[] {
  const holes = fillUps.flatMap(({ rowid, page }, i) => {
    const before = fillUps[i - 1];
    return rowid > (before?.rowid ?? 0) + 1 && (before?.page !== page || brokenPages.has(page)) ? [i] : [];
  });
  return endsWhole ? holes : [...holes, fillUps.length];
}

/** It reads every page that holds rows, whether or not anything still leads to it. */
export function salvage(file: Uint8Array): Salvage {
  const pages = new DatabasePages(file);
  const roots = new Map<unknown, number>();
  const brokenPages = new Set<number>();
  const found: Found[] = [];
  for (let page = 1; page <= pages.count; page++) {
    for (const row of pages.rowsOn(page)) {
      const known = row ? recognise(row, page) : [];
      if (row?.values[0] === 'table') roots.set(row.values[1], Number(row.values[3]));
      if (known.length === 0) brokenPages.add(page);
      found.push(...known);
    }
  }
  found.sort((a, b) => a.rowid - b.rowid);

  const soundnessOf = (table: TableName) =>
    pages.pagesOfTable(roots.get(table) ?? 0).map((page) => page !== null && !brokenPages.has(page));
  // Version 1 kept its services in its reminders.
  const isVersion1 =
    roots.has('reminders') && !roots.has('services') && found.every(({ layout }) => layout.version === 1);
  const whole = new Set(
    TABLE_NAMES.filter((table) => soundnessOf(isVersion1 && table === 'services' ? 'reminders' : table).every(Boolean)),
  );
  const fillUps = found.filter(({ layout }) => layout.table === 'fillUps');
  const holes = whole.has('fillUps') ? [] : holesAmong(fillUps, brokenPages, soundnessOf('fillUps').pop()!);
  return { tables: upgraded(found), whole, holes };
}
