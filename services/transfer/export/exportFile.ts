import Papa from 'papaparse';

import { yearOf, type Day } from '@/services/domain/days';
import { toDecimal, type Exact } from '@/services/domain/decimal';
import { tankClosedBy } from '@/services/domain/history';
import { round } from '@/services/domain/ratio';
import { oldestFirst, type FillUp, type Records, type Vehicle } from '@/services/domain/records';
import { fillUpsOf } from '@/services/domain/stops';
import type { Tank } from '@/services/domain/tanks';
import { economy } from '@/services/domain/units';
import { historyOf } from '@/services/store/derive';
import { splitDigits } from '@/utils/digits';
import { PRICE_ENTRY_LABELS, TYPE_LABELS, vehicleNames } from '@/utils/labels';

import type { OutgoingFile } from '../chosenFile';

import { FORMULA, HEADERS, NO_READING } from './layout';

/** Null stands for all. */
export interface ExportScope {
  readonly vehicleId: string | null;
  readonly year: string | null;
}

interface Line {
  readonly vehicle: Vehicle;
  readonly fillUp: FillUp;
  /** The one that it closes. */
  readonly tank: Tank | null;
}

function linesToExport(records: Records, { vehicleId, year }: ExportScope): Line[] {
  return oldestFirst(records.vehicles)
    .filter(({ id }) => vehicleId === null || id === vehicleId)
    .flatMap((vehicle) => {
      const history = historyOf(records, vehicle.id);
      return fillUpsOf(history.stops).map((fillUp) => ({ vehicle, fillUp, tank: tankClosedBy(history, fillUp) }));
    })
    .filter(({ fillUp }) => year === null || yearOf(fillUp.date) === year);
}

/** One table, with the separator and decimal mark that a spreadsheet expects on a device with this mark. */
export function writeExport(records: Records, scope: ExportScope, deviceDecimalMark: string): string {
  const lines = linesToExport(records, scope);
  const names = vehicleNames(records.vehicles);
  const [mark, separator] = deviceDecimalMark === ',' ? [',', ';'] : ['.', ','];
  // A fourth decimal keeps "1.799" from being read as thousands where the marks are the other way round.
  const number = (text: string | null) =>
    text === null ? '' : `${text.replace('.', mark)}${splitDigits(text)!.mayBeThousands ? '0' : ''}`;
  const amount = (value: Exact | undefined) => number(value === undefined ? null : toDecimal(value));
  const flag = (isOn: boolean) => (isOn ? 'Yes' : 'No');

  type Column = [header: string, cell: (line: Line) => string];
  /** Nothing is converted: each unit in use gets a column, which is blank for the other vehicles. */
  function perUnit<Key extends 'distanceUnit' | 'volumeUnit' | 'economyUnit'>(
    key: Key,
    header: (unit: Vehicle[Key]) => string,
    cell: Column[1],
  ): Column[] {
    const units = new Set(lines.map(({ vehicle }) => vehicle[key]));
    return [...units].map((unit) => [header(unit), (line) => (line.vehicle[key] === unit ? cell(line) : '')]);
  }

  const columns: Column[] = [
    [HEADERS.vehicle, ({ vehicle }) => names.get(vehicle.id)!],
    [HEADERS.date, ({ fillUp }) => fillUp.date],
    ...perUnit('distanceUnit', HEADERS.odometer, ({ fillUp }) => number(fillUp.odometer) || NO_READING),
    ...perUnit('volumeUnit', HEADERS.volume, ({ fillUp }) => number(fillUp.volume)),
    ...perUnit('volumeUnit', HEADERS.unitPrice, ({ fillUp }) => number(fillUp.pricePerUnit)),
    [HEADERS.total, ({ fillUp }) => number(fillUp.totalCost)],
    [HEADERS.currency, ({ vehicle }) => vehicle.currency],
    [HEADERS.partial, ({ fillUp }) => flag(fillUp.isPartial)],
    [HEADERS.missed, ({ fillUp }) => flag(fillUp.missedBefore)],
    ...perUnit('distanceUnit', HEADERS.tankDistance, ({ tank }) => amount(tank?.distance)),
    ...perUnit('economyUnit', HEADERS.economy, ({ vehicle, tank }) =>
      number(tank && toDecimal(round(economy(tank, vehicle, vehicle.economyUnit), 1), 1)),
    ),
    [HEADERS.note, ({ fillUp }) => fillUp.note ?? ''],
    [HEADERS.priceEntry, ({ fillUp }) => PRICE_ENTRY_LABELS[fillUp.priceEntry]],
    [HEADERS.confirmed, ({ fillUp }) => flag(fillUp.isConfirmed)],
    [HEADERS.type, ({ vehicle }) => TYPE_LABELS[vehicle.type]],
  ];
  const table = [columns.map(([header]) => header), ...lines.map((line) => columns.map(([, cell]) => cell(line)))];
  return `\uFEFF${Papa.unparse(table, { delimiter: separator, escapeFormulae: FORMULA })}\r\n`;
}

export function exportFile(records: Records, scope: ExportScope, decimalMark: string, today: Day): OutgoingFile {
  const vehicle = records.vehicles.find(({ id }) => id === scope.vehicleId);
  const name = vehicle?.name.slice(0, 40).match(/[\p{L}\p{N}]+/gu) ?? [];
  return {
    name: `${['fuel-log', ...name, scope.year ?? today].join('-')}.csv`,
    contents: writeExport(records, scope, decimalMark),
    mimeType: 'text/csv',
    uti: 'public.comma-separated-values-text',
  };
}
