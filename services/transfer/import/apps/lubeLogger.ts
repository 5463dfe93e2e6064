import { isSet, plain } from '@/services/transfer/import/cells/cells';
import { FUEL_NAME } from '@/services/transfer/import/cells/headerWords';
import { columnsOf, hasHeader, tableWith } from '@/services/transfer/import/tables/table';

import type { AppFormat } from './appFormat';

const HEADER = [/^fuelconsumed$/i, /^isfilltofull$/i];

export const lubeLogger: AppFormat = {
  name: 'LubeLogger',
  recognise: (head) => hasHeader(head, ...HEADER),
  describe(rows) {
    const table = tableWith(rows, ...HEADER);
    const column = columnsOf(table, {
      date: /^date$/i,
      odometer: /^odometer$/i,
      volume: /^fuelconsumed$/i,
      total: /^cost$/i,
      full: /^isfilltofull$/i,
      missed: /^missedfuelup$/i,
      note: /^notes$/i,
      tags: /^tags$/i,
    });
    return {
      rows: table.rows,
      entriesOf: (cells) => [
        {
          date: column.date(cells),
          odometer: column.odometer(cells),
          volume: column.volume(cells),
          total: column.total(cells),
          isPartial: !isSet(column.full(cells)),
          missedBefore: isSet(column.missed(cells)),
          note: column.note(cells),
          fuel: column
            .tags(cells)
            .split(/[ ,]+/)
            .find((tag) => FUEL_NAME.test(plain(tag))),
        },
      ],
    };
  },
};
