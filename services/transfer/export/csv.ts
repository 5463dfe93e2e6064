import Papa from 'papaparse';

import { byId, type Records, type Vehicle } from '@/domain/log/records';
import { yearOf, type Day } from '@/domain/numbers/days';
import type { OutgoingFile } from '@/services/transfer/chosenFile';
import { splitDigits } from '@/utils/digits';

import { FORMULA } from './format';

// What the export of fill-ups and that of services share.

/** Null stands for all. */
export interface ExportScope {
  readonly vehicleId: string | null;
  /** Both days are included. */
  readonly dates: { readonly from: Day; readonly to: Day } | null;
}

export function datesOfYear(year: string): NonNullable<ExportScope['dates']> {
  return { from: `${year}-01-01` as Day, to: `${year}-12-31` as Day };
}

export function isInScope(row: { vehicleId: string; date: Day }, { vehicleId, dates }: ExportScope): boolean {
  return (
    (vehicleId === null || row.vehicleId === vehicleId) && (!dates || (row.date >= dates.from && row.date <= dates.to))
  );
}

function nameOfDates({ from, to }: NonNullable<ExportScope['dates']>): string {
  const year = datesOfYear(yearOf(from));
  return from === year.from && to === year.to ? yearOf(from) : `${from}-to-${to}`;
}

export type Column<Line> = [header: string, cell: (line: Line) => string];

/** One table, with the separator and decimal separator that a spreadsheet expects on a device with this separator. */
export function csvWriter<Line extends { vehicle: Vehicle }>(lines: readonly Line[], deviceSeparator: string) {
  const [separator, delimiter] = deviceSeparator === ',' ? [',', ';'] : ['.', ','];
  return {
    /** A fourth decimal keeps "1.799" from being read as thousands where the separators are the other way round. */
    number: (text: string | null) =>
      text === null ? '' : `${text.replace('.', separator)}${splitDigits(text)!.mayBeThousands ? '0' : ''}`,
    /** Nothing is converted: each unit in use gets a column, which is blank for the other vehicles. */
    perUnit<Key extends 'distanceUnit' | 'volumeUnit' | 'economyUnit'>(
      key: Key,
      header: (unit: Vehicle[Key]) => string,
      cell: (line: Line) => string,
    ): Column<Line>[] {
      const units = new Set(lines.map(({ vehicle }) => vehicle[key]));
      return [...units].map((unit) => [header(unit), (line) => (line.vehicle[key] === unit ? cell(line) : '')]);
    },
    write(columns: readonly Column<Line>[]): string {
      const rows = [columns.map(([header]) => header), ...lines.map((line) => columns.map(([, cell]) => cell(line)))];
      return `\uFEFF${Papa.unparse(rows, { delimiter, escapeFormulae: FORMULA })}\r\n`;
    },
  };
}

export function csvFile(
  prefix: string,
  contents: string,
  { vehicles }: Records,
  scope: ExportScope,
  today: Day,
): OutgoingFile {
  const name =
    byId(vehicles, scope.vehicleId)
      ?.name.slice(0, 40)
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return {
    name: `${[prefix, ...name, scope.dates ? nameOfDates(scope.dates) : today].join('-')}.csv`,
    contents,
    mimeType: 'text/csv',
    uti: 'public.comma-separated-values-text',
  };
}
