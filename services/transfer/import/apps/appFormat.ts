import type { LogFile, ServiceEntry } from '@/services/transfer/import/logFile';
import { columnsOf, type Row, type Table } from '@/services/transfer/import/tables/table';

/** How to know an app's export, and how to read it. */
export interface AppFormat {
  readonly name: string;
  recognise(head: readonly Row[]): boolean;
  /** Mends what is not CSV in its files. */
  prepare?(text: string): string;
  describe(rows: readonly Row[]): LogFile;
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
