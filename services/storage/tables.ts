import { isDay } from '@/services/domain/days';
import { PRICE_ENTRIES, VEHICLE_TYPES, type Rows, type TableName } from '@/services/domain/records';
import { DISTANCE_UNITS, ECONOMY_UNITS, VOLUME_UNITS } from '@/services/domain/units';

// What can be stored. The SQL, the cascades, the backup and the checks on every way in all follow from this.
// These are types and signs, not the editors' limits: a converted volume or another zone's date is valid.

export interface Field {
  /** Completes the sentence "<field> must be …". */
  readonly rule: string;
  isValid(value: unknown): boolean;
  /** SQLite holds it as 0 or 1. */
  readonly isFlag?: true;
  /** Shown in place of a damaged value. Only a field that enters no figure has one. */
  readonly standIn?: unknown;
}

function matching(pattern: RegExp, rule: string): Field {
  return { rule, isValid: (value) => typeof value === 'string' && pattern.test(value) };
}

function oneOf(options: readonly unknown[]): Field {
  return { rule: `one of ${options.join(', ')}`, isValid: (value) => options.includes(value) };
}

function countUpTo(most: number, rule: string): Field {
  return { rule, isValid: (value) => Number.isInteger(value) && (value as number) > 0 && (value as number) <= most };
}

function orNull({ rule, isValid }: Field): Field {
  return { rule, isValid: (value) => value === null || isValid(value) };
}

const withStandIn = (field: Field, standIn: unknown): Field => ({ ...field, standIn });

const DECIMAL_FORM = 'in quotes, with at most 40 digits before a point and 6 after it, such as "41.37"';
const reading = matching(/^\d{1,40}(?:$|\.\d{1,6}$)/, `a number of 0 or more ${DECIMAL_FORM}`);
const positive = matching(/^(?![0.]*$)\d{1,40}(?:$|\.\d{1,6}$)/, `a number above 0 ${DECIMAL_FORM}`);
const text: Field = { rule: 'text', isValid: (value) => typeof value === 'string' };
const flag: Field = { rule: 'true or false', isValid: (value) => typeof value === 'boolean', isFlag: true };
const note = withStandIn(orNull(text), null);
const isConfirmed = withStandIn(flag, false);
const createdAt = withStandIn(
  matching(
    /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d+)?)?(?:Z|[+-]\d\d:\d\d)$/,
    'a date and time such as "2026-03-31T08:00:00Z"',
  ),
  '1970-01-01T00:00:00.000Z',
);

export const ID: Field = { rule: 'text that is not empty', isValid: (value) => typeof value === 'string' && !!value };
export const DAY: Field = {
  rule: 'a date such as "2026-03-31"',
  isValid: (value) => typeof value === 'string' && isDay(value),
};

interface Table<Row> {
  readonly noun: string;
  /** Deleting the row that this field names deletes this row too. */
  readonly parent?: { readonly field: keyof Row & string; readonly table: TableName };
  /** A field that is added to a record does not compile until it is here too. */
  readonly fields: { readonly [Name in keyof Row]-?: Field };
  /** A rule between fields, blamed on one of them. */
  readonly together?: { readonly field: keyof Row & string; readonly rule: string; holds(row: Row): boolean };
}

/** A parent comes before its children. */
export const TABLES: { readonly [Name in TableName]: Table<Rows[Name]> } = {
  vehicles: {
    noun: 'Vehicle',
    fields: {
      id: ID,
      name: withStandIn(text, 'Vehicle'),
      type: withStandIn(oneOf(VEHICLE_TYPES), 'other'),
      distanceUnit: oneOf(DISTANCE_UNITS),
      volumeUnit: oneOf(VOLUME_UNITS),
      economyUnit: withStandIn(oneOf(ECONOMY_UNITS), 'l100km'),
      currency: withStandIn(text, '¤'),
      tankCapacity: withStandIn(orNull(positive), null),
      createdAt,
    },
  },
  fillUps: {
    noun: 'Fill-up',
    parent: { field: 'vehicleId', table: 'vehicles' },
    fields: {
      id: ID,
      vehicleId: ID,
      date: DAY,
      odometer: reading,
      volume: positive,
      pricePerUnit: orNull(positive),
      totalCost: orNull(positive),
      priceEntry: oneOf(PRICE_ENTRIES),
      isPartial: flag,
      missedBefore: flag,
      isConfirmed,
      note,
      createdAt,
    },
    together: {
      field: 'totalCost',
      rule: 'null exactly when pricePerUnit is',
      holds: (row) => (row.totalCost === null) === (row.pricePerUnit === null),
    },
  },
  reminders: {
    noun: 'Reminder',
    parent: { field: 'vehicleId', table: 'vehicles' },
    fields: {
      id: ID,
      vehicleId: ID,
      title: withStandIn(text, 'Reminder'),
      intervalDistance: orNull(countUpTo(Number.MAX_SAFE_INTEGER, 'a whole number above 0 and below 2^53')),
      intervalMonths: orNull(countUpTo(12_000, 'a whole number above 0 and at most 12000')),
      createdAt,
    },
    together: {
      field: 'intervalMonths',
      rule: 'set when there is no intervalDistance',
      holds: (row) => row.intervalDistance !== null || row.intervalMonths !== null,
    },
  },
  services: {
    noun: 'Service',
    parent: { field: 'reminderId', table: 'reminders' },
    fields: {
      id: ID,
      reminderId: ID,
      date: DAY,
      odometer: orNull(reading),
      borrowsOdometer: flag,
      isConfirmed,
      note,
      createdAt,
    },
  },
};

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

/** A row of any table, before or after its check. */
export type LooseRow = Readonly<Record<string, unknown>>;

export function looseTable(name: TableName): Table<LooseRow> {
  return TABLES[name] as unknown as Table<LooseRow>;
}

export function fieldNamesOf(table: TableName): string[] {
  return Object.keys(TABLES[table].fields);
}

export interface Fault {
  readonly field: string;
  readonly rule: string;
}

/** Gives a function that finds the first thing wrong with one of a table's rows. */
export function checkerOf(table: TableName): (row: LooseRow) => Fault | null {
  const { fields, together } = looseTable(table);
  const names = Object.keys(fields);
  const checks = Object.values(fields).map(({ isValid }) => isValid);
  // Most fields repeat from one row to the next, and a value that has just passed need not be checked again.
  const passed: unknown[] = names.map(() => NaN);
  return (row) => {
    for (let i = 0; i < names.length; i++) {
      const value = row[names[i]!];
      if (value === passed[i]) continue;
      if (!checks[i]!(value)) return { field: names[i]!, rule: fields[names[i]!]!.rule };
      passed[i] = value;
    }
    return together && !together.holds(row) ? together : null;
  };
}
