import type { VehicleType } from '@/services/domain/records';
import type { DistanceUnit, EconomyUnit, VolumeUnit } from '@/services/domain/units';

import type { WrittenEntry } from '../export/prices';
import { FileRefusedError } from '../refusal';

import { otherUnitIn } from './cells';
import type { Row } from './csv';
import type { DateOrder } from './dates';
import type { NotFuel } from './findings';

/** A fill-up as a file has it. Dates and amounts are still text, since they are settled over whole columns. */
export interface Entry {
  readonly date: string;
  readonly odometer?: string;
  readonly trip?: string;
  readonly volume: string;
  readonly total?: string;
  readonly unitPrice?: string;
  readonly isPartial?: boolean;
  readonly missedBefore?: boolean;
  readonly note?: string;
  readonly vehicle?: string;
  readonly currency?: string;
  readonly distanceUnit?: DistanceUnit;
  readonly volumeUnit?: VolumeUnit;
  /** Why it is not this vehicle's fuel. It is left out, and leaves no gap. */
  readonly notFuel?: NotFuel;
  /** What only our own export has. */
  readonly exported?: { priceEntry: WrittenEntry; isConfirmed: boolean; type: VehicleType | undefined };
}

/** A service or an expense as another app's export has it. */
export interface ServiceEntry {
  readonly line: number;
  readonly title: string;
  readonly date: string;
  readonly odometer: string;
  readonly cost: string;
  readonly note: string;
  readonly vehicle?: string;
}

/** A file's fill-ups, and what it says about all of them. Whatever is absent is left open. */
export interface LogFile {
  readonly rows: readonly Row[];
  entriesOf(cells: readonly string[]): Entry[];
  readonly vehicle?: string;
  readonly distanceUnit?: DistanceUnit;
  readonly volumeUnits?: readonly VolumeUnit[];
  readonly economyUnit?: EconomyUnit;
  readonly dateOrder?: DateOrder;
  /** It has trips and no odometer. */
  readonly countsBack?: boolean;
  /** A step of the odometer that is far longer than the row's trip means a missed fill-up. */
  readonly checksTrips?: boolean;
  readonly pricesInHundredths?: boolean;
  /** What its price per unit is for, if its header says. */
  readonly priceUnits?: readonly VolumeUnit[];
  /** What to propose where it does not say. */
  readonly likelyDistanceUnit?: DistanceUnit;
  readonly services?: readonly ServiceEntry[];
}

/** Another app's export. */
export interface Source {
  readonly name: string;
  recognise(head: readonly Row[]): boolean;
  /** Mends what is not CSV in its files. */
  prepare?(text: string): string;
  describe(rows: readonly Row[]): LogFile;
}

export interface Table {
  readonly header: readonly string[];
  readonly rows: readonly Row[];
}

const NO_TABLE: Table = { header: [], rows: [] };

/** The table whose header is the first row that has all of these cells. */
export function tableWith(rows: readonly Row[], ...names: RegExp[]): Table {
  const at = rows.findIndex(({ cells }) => names.every((name) => cells.some((cell) => name.test(cell))));
  return at < 0 ? NO_TABLE : { header: rows[at]!.cells, rows: rows.slice(at + 1) };
}

export function hasHeader(rows: readonly Row[], ...names: RegExp[]): boolean {
  return tableWith(rows, ...names) !== NO_TABLE;
}

/** The table under a one-cell title, up to the next such title. */
export function section(rows: readonly Row[], title: RegExp, anyTitle: RegExp): Table {
  const isTitle = ({ cells }: Row, text: RegExp) => text.test(cells[0]!) && cells.slice(1).every((cell) => cell === '');
  const at = rows.findIndex((row) => isTitle(row, title));
  const rest = at < 0 ? [] : rows.slice(at + 1);
  const end = rest.findIndex((row) => isTitle(row, anyTitle));
  const [header, ...body] = end < 0 ? rest : rest.slice(0, end);
  return header ? { header: header.cells, rows: body } : NO_TABLE;
}

export type Column = (cells?: readonly string[]) => string;

/** Gives readers for a table's columns, found by header or by position. One that is not there reads as blank. */
export function columnsOf<Name extends string>(
  { header }: Pick<Table, 'header'>,
  wanted: Record<Name, RegExp | number>,
): Record<Name, Column> {
  const readers = Object.entries<RegExp | number>(wanted).map(([name, where]) => {
    const index = typeof where === 'number' ? where : header.findIndex((cell) => where.test(cell));
    return [name, (cells?: readonly string[]) => cells?.[index] ?? ''];
  });
  return Object.fromEntries(readers) as Record<Name, Column>;
}

/** The rows of a table of services, with its columns found by header or by position. */
export function servicesIn(
  table: Table,
  wanted: Record<Exclude<keyof ServiceEntry, 'line'>, RegExp | number>,
): ServiceEntry[] {
  const column = columnsOf(table, wanted);
  return table.rows.map(({ line, cells }) => ({
    line,
    title: column.title(cells),
    date: column.date(cells),
    odometer: column.odometer(cells),
    cost: column.cost(cells),
    note: column.note(cells),
    vehicle: column.vehicle(cells),
  }));
}

/** Throws if the text names a unit of fuel that is not a volume. */
export function requireVolume(unitText: string): void {
  const unit = otherUnitIn(unitText);
  if (!unit) return;
  throw new FileRefusedError({ code: 'notVolume', unit });
}

export function joinNotes(...notes: (string | false)[]): string {
  return notes.filter(Boolean).join('. ');
}
