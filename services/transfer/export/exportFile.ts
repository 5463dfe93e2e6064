import type { Day } from '@/services/domain/days';
import { toDecimal, type Exact } from '@/services/domain/decimal';
import { tankClosedBy } from '@/services/domain/history';
import { round } from '@/services/domain/ratio';
import { oldestFirst, type FillUp, type Records, type Vehicle } from '@/services/domain/records';
import { fillUpsOf } from '@/services/domain/stops';
import type { Tank } from '@/services/domain/tanks';
import { economy } from '@/services/domain/units';
import { historyOf } from '@/services/store/derive';
import { vehicleNames } from '@/utils/vehicleNames';

import type { OutgoingFile } from '../chosenFile';

import { flag, HEADERS, NO_READING, PRICE_ENTRIES, TYPES } from './layout';
import { writtenPrice } from './prices';
import { csvFile, isInScope, tableOf, type Column, type ExportScope } from './table';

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

export function writeExport(records: Records, scope: ExportScope, deviceDecimalMark: string): string {
  const { number, perUnit, write } = tableOf(linesToExport(records, scope), deviceDecimalMark);
  const names = vehicleNames(records.vehicles);
  const amount = (value: Exact | undefined) => number(value === undefined ? null : toDecimal(value));
  const columns: Column<Line>[] = [
    [HEADERS.vehicle, ({ vehicle }) => names.get(vehicle.id)!],
    [HEADERS.date, ({ fillUp }) => fillUp.date],
    ...perUnit('distanceUnit', HEADERS.odometer, ({ fillUp }) => number(fillUp.odometer) || NO_READING),
    ...perUnit('volumeUnit', HEADERS.volume, ({ fillUp }) => number(fillUp.volume)),
    ...perUnit('volumeUnit', HEADERS.unitPrice, ({ fillUp }) => number(writtenPrice(fillUp).pricePerUnit)),
    [HEADERS.total, ({ fillUp }) => number(fillUp.totalCost)],
    [HEADERS.currency, ({ vehicle }) => vehicle.currency],
    [HEADERS.partial, ({ fillUp }) => flag(fillUp.isPartial)],
    [HEADERS.missed, ({ fillUp }) => flag(fillUp.missedBefore)],
    ...perUnit('distanceUnit', HEADERS.tankDistance, ({ tank }) => amount(tank?.distance)),
    ...perUnit('economyUnit', HEADERS.economy, ({ vehicle, tank }) =>
      number(tank && toDecimal(round(economy(tank, vehicle, vehicle.economyUnit), 1), 1)),
    ),
    [HEADERS.note, ({ fillUp }) => fillUp.note ?? ''],
    [HEADERS.priceEntry, ({ fillUp }) => PRICE_ENTRIES[writtenPrice(fillUp).entry]],
    [HEADERS.confirmed, ({ fillUp }) => flag(fillUp.isConfirmed)],
    [HEADERS.type, ({ vehicle }) => TYPES[vehicle.type]],
  ];
  return write(columns);
}

export function exportFile(records: Records, scope: ExportScope, decimalMark: string, today: Day): OutgoingFile {
  return csvFile('fuel-log', writeExport(records, scope, decimalMark), records, scope, today);
}
