import { isSameText, VEHICLE_TYPES } from '@/domain/log/records';
import { DISTANCE_UNITS, VOLUME_UNITS } from '@/domain/numbers/units';
import { HEADERS, NO_READING, PRICE_ENTRIES, unescapeFormula } from '@/services/transfer/export/format';
import { isSet } from '@/services/transfer/import/cells/cells';
import { columnsOf, hasHeader, tableWith } from '@/services/transfer/import/tables/table';

import type { AppFormat } from './appFormat';

const named = (header: string) => new RegExp(`^${header.replace(/[()]/g, '\\$&')}$`, 'i');
const HEADER = [HEADERS.vehicle, HEADERS.missed, HEADERS.priceEntry].map(named);

/** Our own export, which has a column for each unit that its vehicles use. */
export const fuelLog: AppFormat = {
  name: 'Fuel Log',
  recognise: (head) => hasHeader(head, ...HEADER),
  describe(rows) {
    const table = tableWith(rows, ...HEADER);
    const read = (header: string) => columnsOf(table, { it: named(header) }).it;
    const odometers = DISTANCE_UNITS.map((unit) => ({ unit, of: read(HEADERS.odometer(unit)) }));
    const volumes = VOLUME_UNITS.map((unit) => ({
      unit,
      of: read(HEADERS.volume(unit)),
      priceOf: read(HEADERS.unitPrice(unit)),
    }));
    const column = columnsOf(table, {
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
      rows: table.rows,
      entriesOf(cells) {
        const odometer = odometers.find(({ of }) => of(cells)) ?? odometers[0]!;
        const volume = volumes.find(({ of }) => of(cells)) ?? volumes[0]!;
        return [
          {
            vehicle: unescapeFormula(column.vehicle(cells)),
            date: column.date(cells),
            odometer: odometer.of(cells).replace(NO_READING, ''),
            distanceUnit: odometer.unit,
            volume: volume.of(cells),
            volumeUnit: volume.unit,
            total: column.total(cells),
            unitPrice: volume.priceOf(cells),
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
              isConfirmed: isSet(column.confirmed(cells)),
              type: VEHICLE_TYPES.find((type) => type === column.type(cells).toLowerCase()),
            },
          },
        ];
      },
    };
  },
};
