import { isSameText, VEHICLE_TYPES } from '@/domain/log/records';
import { DISTANCE_UNITS, ECONOMY_UNITS, VOLUME_UNITS } from '@/domain/numbers/units';
import {
  HEADERS,
  NO_READING,
  PRICE_ENTRIES,
  SERVICE_HEADERS,
  unescapeFormula,
} from '@/services/transfer/export/format';
import { isSet } from '@/services/transfer/import/cells/cells';
import { columnsOf, hasHeader, indexesOf, tableWith } from '@/services/transfer/import/tables/table';

import type { AppFormat } from './appFormat';

const named = (header: string) => new RegExp(`^${header.replace(/[()]/g, '\\$&')}$`, 'i');
const HEADERS_OF = [
  [HEADERS.vehicle, HEADERS.missed, HEADERS.priceEntry],
  [HEADERS.vehicle, SERVICE_HEADERS.borrowed],
].map((headers) => headers.map(named));

/** Our own export of fill-ups or of services, which has a column for each unit that its vehicles use. */
export const fuelLog: AppFormat = {
  name: 'Fuel Log',
  recognise: (head) => HEADERS_OF.some((header) => hasHeader(head, ...header)),
  describe(rows) {
    const table = tableWith(rows, named(HEADERS.vehicle), named(HEADERS.currency));
    const read = (header: string) => columnsOf(table, { it: named(header) }).it;
    const odometers = DISTANCE_UNITS.map((unit) => ({ unit, of: read(HEADERS.odometer(unit)) }));
    const volumes = VOLUME_UNITS.map((unit) => ({
      unit,
      of: read(HEADERS.volume(unit)),
      priceOf: read(HEADERS.unitPrice(unit)),
    }));
    const economies = ECONOMY_UNITS.map((unit) => ({ unit, of: read(HEADERS.economy(unit)) })).filter(
      ({ of }) => of.index >= 0,
    );
    const column = columnsOf(table, {
      service: named(SERVICE_HEADERS.title),
      cost: named(SERVICE_HEADERS.cost),
      borrowed: named(SERVICE_HEADERS.borrowed),
      vehicle: named(HEADERS.vehicle),
      type: named(HEADERS.type),
      date: named(HEADERS.date),
      total: named(HEADERS.total),
      currency: named(HEADERS.currency),
      partial: named(HEADERS.partial),
      missed: named(HEADERS.missed),
      note: named(HEADERS.note),
      priceEntry: named(HEADERS.priceEntry),
      confirmed: named(HEADERS.confirmed),
      fuel: named(HEADERS.fuel),
      station: named(HEADERS.station),
    });
    return {
      table,
      used: [...table.header.keys()].filter((index) => index <= Math.max(...indexesOf(column))),
      entriesOf(cells) {
        const odometer = odometers.find(({ of }) => of(cells));
        const volume = volumes.find(({ of }) => of(cells));
        return [
          {
            vehicle: unescapeFormula(column.vehicle(cells)),
            date: column.date(cells),
            odometer: odometer?.of(cells).replace(NO_READING, '') ?? '',
            distanceUnit: odometer?.unit,
            volume: volume?.of(cells) ?? '',
            volumeUnit: volume?.unit,
            economyUnit: economies.find(({ of }) => economies.length === 1 || of(cells))?.unit,
            expense: column.service.index < 0 ? undefined : unescapeFormula(column.service(cells)),
            total: column.total(cells) || column.cost(cells),
            unitPrice: volume?.priceOf(cells),
            currency: unescapeFormula(column.currency(cells)),
            isPartial: isSet(column.partial(cells)),
            missedBefore: isSet(column.missed(cells)),
            note: unescapeFormula(column.note(cells)),
            fuel: unescapeFormula(column.fuel(cells)),
            station: unescapeFormula(column.station(cells)),
            exported: {
              priceEntry:
                (['unit', 'both'] as const).find((entry) =>
                  isSameText(PRICE_ENTRIES[entry], column.priceEntry(cells)),
                ) ?? 'total',
              borrowsOdometer: isSet(column.borrowed(cells)),
              isConfirmed: isSet(column.confirmed(cells)),
              type: VEHICLE_TYPES.find((type) => type === column.type(cells).toLowerCase()),
            },
          },
        ];
      },
    };
  },
};
