import { PRICE_ENTRIES, VEHICLE_TYPES, type Rows, type TableName } from '@/domain/log/records';
import { DISTANCE_UNITS, ECONOMY_UNITS, VOLUME_UNITS } from '@/domain/numbers/units';

import {
  isValidInAll,
  countUpTo,
  DAY,
  FLAG,
  ID,
  MOMENT,
  oneOf,
  orNull,
  POSITIVE,
  NOT_NEGATIVE,
  TEXT,
  withStandIn,
  type Field,
  type Rule,
} from './fields';

// What can be stored. The SQL, the cascades, the backup and the checks on every way in all follow from this.
// They are looser than the editors' limits, since a converted volume or a date from another time zone is valid.

const optionalText = withStandIn(orNull(TEXT), null);
const isConfirmed = withStandIn(FLAG, false);
const createdAt = withStandIn(MOMENT, '1970-01-01T00:00:00.000Z');

interface TableSchema<Row> {
  /** Deleting the row that this field names deletes this row too. */
  readonly parent?: { readonly field: keyof Row & string; readonly table: TableName };
  /** Deleting the row that this field names only empties the field. */
  readonly link?: { readonly field: keyof Row & string; readonly table: TableName };
  /** A field that is added to a record does not compile until it is here too. */
  readonly fields: { readonly [Name in keyof Row]-?: Field };
  /** A rule between fields, blamed on one of them. */
  readonly together?: { readonly field: keyof Row & string; readonly rule: Rule; holds(row: Row): boolean };
}

/** A parent comes before its children. */
export const TABLES: { readonly [Name in TableName]: TableSchema<Rows[Name]> } = {
  vehicles: {
    fields: {
      id: ID,
      name: withStandIn(TEXT, 'Vehicle'),
      type: withStandIn(oneOf(VEHICLE_TYPES), 'other'),
      distanceUnit: oneOf(DISTANCE_UNITS),
      volumeUnit: oneOf(VOLUME_UNITS),
      economyUnit: withStandIn(oneOf(ECONOMY_UNITS), 'l100km'),
      currency: withStandIn(TEXT, '¤'),
      tankCapacity: withStandIn(orNull(POSITIVE), null),
      isRetired: withStandIn(FLAG, false),
      createdAt,
    },
  },
  fillUps: {
    parent: { field: 'vehicleId', table: 'vehicles' },
    fields: {
      id: ID,
      vehicleId: ID,
      date: DAY,
      odometer: orNull(NOT_NEGATIVE),
      volume: POSITIVE,
      pricePerUnit: orNull(POSITIVE),
      totalCost: orNull(POSITIVE),
      priceEntry: oneOf(PRICE_ENTRIES),
      isPartial: FLAG,
      missedBefore: FLAG,
      isConfirmed,
      note: optionalText,
      fuel: optionalText,
      station: optionalText,
      readingInFile: optionalText,
      createdAt,
    },
    together: {
      field: 'totalCost',
      rule: { code: 'bothPrices' },
      holds: (row) => (row.totalCost === null) === (row.pricePerUnit === null),
    },
  },
  reminders: {
    parent: { field: 'vehicleId', table: 'vehicles' },
    fields: {
      id: ID,
      vehicleId: ID,
      title: withStandIn(TEXT, 'Reminder'),
      intervalDistance: orNull(countUpTo(Number.MAX_SAFE_INTEGER)),
      intervalMonths: orNull(countUpTo(12_000)),
      isFixedDate: FLAG,
      firstDueDate: orNull(DAY),
      firstDueOdometer: orNull(NOT_NEGATIVE),
      startDate: orNull(DAY),
      startOdometer: orNull(NOT_NEGATIVE),
      createdAt,
    },
    together: {
      field: 'intervalMonths',
      rule: { code: 'someInterval' },
      holds: ({ isFixedDate, firstDueDate, intervalDistance, intervalMonths }) =>
        isFixedDate ? !!firstDueDate && !!intervalMonths : !!intervalDistance || !!intervalMonths,
    },
  },
  services: {
    parent: { field: 'vehicleId', table: 'vehicles' },
    link: { field: 'reminderId', table: 'reminders' },
    fields: {
      id: ID,
      vehicleId: ID,
      reminderId: withStandIn(orNull(ID), null),
      visitId: withStandIn(orNull(ID), null),
      title: withStandIn(TEXT, 'Service'),
      date: DAY,
      odometer: orNull(NOT_NEGATIVE),
      borrowsOdometer: FLAG,
      cost: orNull(NOT_NEGATIVE),
      renewedUntil: orNull(DAY),
      isConfirmed,
      note: optionalText,
      createdAt,
    },
  },
};

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

/** A row of any table, before or after its check. */
export type LooseRow = Readonly<Record<string, unknown>>;

export function schemaOf(name: TableName): TableSchema<LooseRow> {
  return TABLES[name] as unknown as TableSchema<LooseRow>;
}

/** A table's rows, with each link emptied whose row is gone. */
export function withoutLinks(table: TableName, rows: readonly LooseRow[], isGone: (id: unknown) => boolean) {
  const field = schemaOf(table).link!.field;
  const isBroken = (row: LooseRow) => row[field] !== null && isGone(row[field]);
  return rows.some(isBroken) ? rows.map((row) => (isBroken(row) ? { ...row, [field]: null } : row)) : rows;
}

export function fieldNamesOf(table: TableName): string[] {
  return Object.keys(TABLES[table].fields);
}

export interface Fault {
  readonly field: string;
  readonly rule: Rule;
}

/** The first thing wrong with one of a table's rows. */
export function faultIn(table: TableName, row: LooseRow): Fault | null {
  const { fields, together } = schemaOf(table);
  for (const field in fields) if (!fields[field]!.isValid(row[field])) return { field, rule: fields[field]!.rule };
  return together && !together.holds(row) ? together : null;
}

/** Whether `faultIn` would find nothing in any of these rows. It is several times quicker than asking. */
export function areSound(table: TableName, rows: readonly LooseRow[]): boolean {
  const { fields, together } = schemaOf(table);
  return (
    Object.entries(fields).every(([name, field]) => isValidInAll(rows, name, field)) &&
    (!together || rows.every(together.holds))
  );
}
