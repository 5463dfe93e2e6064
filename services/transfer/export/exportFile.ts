import { tankClosedBy } from '@/domain/log/history';
import { oldestFirst, type FillUp, type Records, type Vehicle } from '@/domain/log/records';
import { fillUpsOf, type Tank } from '@/domain/log/stops';
import type { Day } from '@/domain/numbers/days';
import { toDecimal, type Exact } from '@/domain/numbers/decimal';
import { round } from '@/domain/numbers/ratio';
import { economy } from '@/domain/numbers/units';
import { historyOf } from '@/services/store/derive';
import type { OutgoingFile } from '@/services/transfer/chosenFile';
import { vehicleNames } from '@/utils/vehicleNames';

import { csvFile, csvWriter, isInScope, type Column, type ExportScope } from './csv';
import { flag, HEADERS, NO_READING, PRICE_ENTRIES, TYPES } from './format';
import { writtenPrice } from './prices';

interface Line {
  readonly vehicle: Vehicle;
  readonly fillUp: FillUp;
  /** The one that it closes. */
  readonly tank: Tank | null;
}

function linesToExport(records: Records, scope: ExportScope): Line[] {
  return oldestFirst(records.vehicles)
    .filter(({ id }) => scope.vehicleId === null || id === scope.vehicleId)
    .flatMap((vehicle) => {
      const history = historyOf(records, vehicle.id);
      return fillUpsOf(history.stops).map((fillUp) => ({ vehicle, fillUp, tank: tankClosedBy(history, fillUp) }));
    })
    .filter(({ fillUp }) => isInScope(fillUp, scope));
}

export function writeExport(records: Records, scope: ExportScope, deviceSeparator: string): string {
  const { number, perUnit, write } = csvWriter(linesToExport(records, scope), deviceSeparator);
  const names = vehicleNames(records.vehicles);
  const amount = (value: Exact | undefined) => number(value === undefined ? null : toDecimal(value));
  const columns: Column<Line>[] = [
    [HEADERS.vehicle, ({ vehicle }) => names.get(vehicle.id)!],
    [HEADERS.date, ({ fillUp }) => fillUp.date],
    ...perUnit('distanceUnit', HEADERS.odometer, ({ fillUp }) => number(fillUp.odometer) || NO_READING),
    ...perUnit('volumeUnit', HEADERS.volume, ({ fillUp }) => number(fillUp.volume)),
    ...perUnit('volumeUnit', HEADERS.unitPrice, ({ fillUp }) => number(writtenPrice(fillUp))),
    [HEADERS.total, ({ fillUp }) => number(fillUp.totalCost)],
    [HEADERS.currency, ({ vehicle }) => vehicle.currency],
    [HEADERS.partial, ({ fillUp }) => flag(fillUp.isPartial)],
    [HEADERS.missed, ({ fillUp }) => flag(fillUp.missedBefore)],
    ...perUnit('distanceUnit', HEADERS.tankDistance, ({ tank }) => amount(tank?.distance)),
    ...perUnit('economyUnit', HEADERS.economy, ({ vehicle, tank }) =>
      number(tank && toDecimal(round(economy(tank, vehicle, vehicle.economyUnit), 1), 1)),
    ),
    [HEADERS.note, ({ fillUp }) => fillUp.note ?? ''],
    [HEADERS.priceEntry, ({ fillUp }) => PRICE_ENTRIES[fillUp.priceEntry]],
    [HEADERS.confirmed, ({ fillUp }) => flag(fillUp.isConfirmed)],
    [HEADERS.type, ({ vehicle }) => TYPES[vehicle.type]],
    [HEADERS.fuel, ({ fillUp }) => fillUp.fuel ?? ''],
    [HEADERS.station, ({ fillUp }) => fillUp.station ?? ''],
  ];
  return write(columns);
}

export function exportFile(records: Records, scope: ExportScope, decimalSeparator: string, today: Day): OutgoingFile {
  return csvFile('fuel-log', writeExport(records, scope, decimalSeparator), records, scope, today);
}
