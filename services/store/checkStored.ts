import { buildHistory } from '@/domain/log/history';
import { followersOf, mayBelongTo } from '@/domain/log/lostFillUps';
import {
  byId,
  ofVehicle,
  oldestFirst,
  type FillUp,
  type Records,
  type TableName,
  type Tables,
} from '@/domain/log/records';
import { DAY } from '@/services/storage/fields';
import { areSound, faultIn, schemaOf, TABLE_NAMES, withoutLinks, type LooseRow } from '@/services/storage/tables';

/** A stored row with a value that cannot be read. It stays in the database until the driver settles it. */
export interface Unreadable {
  readonly table: TableName;
  /** Its fields that can be read. */
  readonly readable: LooseRow;
  readonly field: string;
  readonly value: unknown;
  /** Whether it is in the records, with a stand-in for the value. Otherwise it is left out, with all that belongs to it. */
  readonly isShown: boolean;
}

/** How many of each table's stored rows are not in the records: the unreadable, and all that belong to them. */
export type LeftOut = Readonly<Record<TableName, number>>;

export const isAnyLeftOut = (leftOut: LeftOut) => Object.values(leftOut).some((count) => count > 0);

export interface Checked {
  readonly records: Records;
  readonly unreadable: readonly Unreadable[];
  readonly leftOut: LeftOut;
  /** The rows as the database has them, while any cannot be read. */
  readonly damaged: Tables | null;
}

/** In its own vehicle or, if that is what cannot be read, in each that it could belong to. */
export function followersOfLost(lost: Partial<FillUp>, { vehicles, fillUps }: Tables): FillUp[] {
  const own = byId(vehicles, lost.vehicleId);
  return (own ? [own] : vehicles)
    .map(({ id }) => buildHistory(ofVehicle(fillUps, id)))
    .flatMap((history) => (own || mayBelongTo(lost, history) ? followersOf(lost, history) : []));
}

/** A fill-up that is left out is a missed one, so that the tank around it gives no figure. */
function withGapsMarked(tables: Tables, unreadable: readonly Unreadable[]): readonly FillUp[] {
  const { fillUps } = tables;
  const lost = unreadable.filter(({ table, isShown }) => table === 'fillUps' && !isShown);
  if (lost.length === 0) return fillUps;
  const followers = new Set(lost.flatMap(({ readable }) => followersOfLost(readable, tables)));
  return fillUps.map((row) => (followers.has(row) ? { ...row, missedBefore: true } : row));
}

function withStandIns(table: TableName, row: LooseRow): { readable: LooseRow; patched: LooseRow } {
  const fields = Object.entries(schemaOf(table).fields);
  const readable = Object.fromEntries(
    fields.filter(([name, field]) => field.isValid(row[name])).map(([name]) => [name, row[name]]),
  );
  return {
    readable,
    patched: { ...Object.fromEntries(fields.map(([name, field]) => [name, field.standIn])), ...readable },
  };
}

/** Separates what was read from a database into sound records and the rows that are not. */
export function checkStored(stored: Records): Checked {
  const unreadable: Unreadable[] = [];
  const sound: Partial<Record<TableName, readonly LooseRow[]>> = {};
  const rowsOf = (table: TableName) => stored[table] as readonly unknown[] as readonly LooseRow[];
  const idsIn = (rows: readonly LooseRow[]) => new Set(rows.map(({ id }) => id));

  for (const table of TABLE_NAMES) {
    const { parent } = schemaOf(table);
    const [owners, soundOwners] = parent ? [idsIn(rowsOf(parent.table)), idsIn(sound[parent.table]!)] : [];
    const all = rowsOf(table);
    if (areSound(table, all) && (!parent || all.every((row) => soundOwners!.has(row[parent.field])))) {
      sound[table] = all;
      continue;
    }
    const rows: LooseRow[] = [];
    for (const row of all) {
      const isOrphan = parent && !soundOwners!.has(row[parent.field]);
      // It comes back when its owner, which is reported, has been mended.
      if (isOrphan && owners!.has(row[parent.field])) continue;
      const field = isOrphan ? parent.field : faultIn(table, row)?.field;
      if (!field) {
        rows.push(row);
        continue;
      }
      const { readable, patched } = withStandIns(table, row);
      const worst = isOrphan ? field : faultIn(table, patched)?.field;
      if (!worst) rows.push(patched);
      unreadable.push({ table, readable, field: worst ?? field, value: row[worst ?? field], isShown: !worst });
    }
    sound[table] = rows;
  }
  for (const table of TABLE_NAMES) {
    const { link } = schemaOf(table);
    const ids = link && idsIn(sound[link.table]!);
    if (ids) sound[table] = withoutLinks(table, sound[table]!, (id) => !ids.has(id));
  }

  const records = { ...stored, ...sound } as Records;
  const active = byId(records.vehicles, stored.activeVehicleId) ?? oldestFirst(records.vehicles)[0];
  return {
    records: {
      ...records,
      fillUps: withGapsMarked(records, unreadable),
      activeVehicleId: active?.id ?? null,
      lastBackupDate: DAY.isValid(stored.lastBackupDate) ? stored.lastBackupDate : null,
    },
    unreadable,
    damaged: unreadable.length > 0 ? stored : null,
    leftOut: Object.fromEntries(
      TABLE_NAMES.map((table) => [table, stored[table].length - records[table].length]),
    ) as LeftOut,
  };
}
