import { distanceUnitIn } from '@/services/transfer/import/cells/cells';
import { columnsOf, indexesOf, tableWith } from '@/services/transfer/import/tables/table';

import type { AppFormat } from './appFormat';

/** A driver's own sheet can begin with the same three headers, so the currency's is looked for too. */
const HEADER = [/^(datum|date)$/i, /^(km-stand|odometer)$/i, /^(teil-km|trip)$/i, /^(w.+hrung|currency)$/i];
const FEWEST_COLUMNS = 12;
const PARTIAL = '2';
/** An invalid fill-up, and a first one. */
const FRESH_STARTS = ['0', '3'];
const FUELS = new Map([
  [1, 'Diesel'],
  [2, 'Biodiesel'],
  [4, 'Premium diesel'],
  [6, 'Regular'],
  [7, 'Super'],
  [8, 'SuperPlus'],
  ...[9, 18, 22].map((code) => [code, 'Premium'] as const),
  [12, 'LPG'],
  [13, 'CNG'],
  [14, 'CNG'],
  [15, 'Bioethanol'],
  [19, 'Electricity'],
  [20, 'E10'],
  [21, 'AdBlue'],
  [24, 'Electricity'],
]);

export const spritmonitor: AppFormat = {
  name: 'Spritmonitor',
  recognise: (head) => tableWith(head, ...HEADER).header.length >= FEWEST_COLUMNS,
  prepare: (text) => text.replace(/\\(["\\])/g, (_, escaped: string) => (escaped === '"' ? '""' : escaped)),
  describe(rows) {
    const table = tableWith(rows, ...HEADER);
    const first = table.header.findIndex((cell) => HEADER[0]!.test(cell));
    const column = columnsOf(table, {
      date: first,
      odometer: first + 1,
      trip: first + 2,
      volume: first + 3,
      total: first + 4,
      currency: first + 5,
      kind: first + 6,
      fuel: first + 10,
      note: first + 11,
      station: /^(tankstelle|(\w+ )?station)$/i,
    });
    return {
      table,
      used: indexesOf(column),
      dateOrder: 'dayFirst',
      likelyDistanceUnit: distanceUnitIn(column.odometer(table.header)),
      checksTrips: true,
      hasCodedFuels: true,
      entriesOf: (cells) => [
        {
          date: column.date(cells),
          odometer: column.odometer(cells),
          trip: column.trip(cells),
          volume: column.volume(cells),
          total: column.total(cells),
          currency: column.currency(cells),
          isPartial: column.kind(cells) === PARTIAL,
          missedBefore: FRESH_STARTS.includes(column.kind(cells)),
          note: column.note(cells),
          fuel: FUELS.get(Number(column.fuel(cells))),
          station: column.station(cells),
        },
      ],
    };
  },
};
