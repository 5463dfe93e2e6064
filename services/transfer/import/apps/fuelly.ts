import { distanceUnitIn, isSet, volumeUnitsIn } from '@/services/transfer/import/cells/cells';
import { columnsOf, hasHeader, indexesOf, tableWith } from '@/services/transfer/import/tables/table';

import { withTags, type AppFormat } from './appFormat';

const HEADER = [/^car_name$/i, /^fuelup_date$/i];

export const fuelly: AppFormat = {
  name: 'Fuelly',
  recognise: (head) => hasHeader(head, ...HEADER),
  describe(rows) {
    const table = tableWith(rows, ...HEADER);
    const column = columnsOf(table, {
      vehicle: /^car_name$/i,
      date: /^fuelup_date$/i,
      odometer: /^odometer$/i,
      trip: /^(miles|km)$/i,
      volume: /^(gallons|lit(re|er)s)$/i,
      unitPrice: /^price$/i,
      note: /^notes$/i,
      tags: /^tags$/i,
      fuel: /^fuel_type$/i,
      station: /^brand$/i,
      missed: /^missed_fuelup$/i,
      partial: /^partial_fuelup$/i,
    });
    return {
      table,
      used: indexesOf(column),
      distanceUnit: distanceUnitIn(column.trip(table.header)),
      volumeUnits: volumeUnitsIn(column.volume(table.header)),
      // A driver who tracks by the trip meter leaves the odometer at nothing.
      hasOnlyTrips: table.rows.every(({ cells }) => !isSet(column.odometer(cells))),
      entriesOf: (cells) => [
        {
          vehicle: column.vehicle(cells),
          date: column.date(cells),
          odometer: column.odometer(cells),
          trip: column.trip(cells),
          volume: column.volume(cells),
          unitPrice: column.unitPrice(cells),
          isPartial: isSet(column.partial(cells)),
          missedBefore: isSet(column.missed(cells)),
          ...withTags(column.note(cells), column.tags(cells), column.fuel(cells)),
          station: column.station(cells),
        },
      ],
    };
  },
};
