import { isSet } from '@/services/transfer/import/cells/cells';
import { columnsOf, hasHeader, indexesOf, tableWith } from '@/services/transfer/import/tables/table';

import { withTags, type AppFormat } from './appFormat';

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
      table,
      used: indexesOf(column),
      entriesOf: (cells) => [
        {
          date: column.date(cells),
          odometer: column.odometer(cells),
          volume: column.volume(cells),
          total: column.total(cells),
          isPartial: !isSet(column.full(cells)),
          missedBefore: isSet(column.missed(cells)),
          ...withTags(column.note(cells), column.tags(cells)),
        },
      ],
    };
  },
};
