import { isSet } from '@/services/transfer/import/cells/cells';
import { columnsOf, hasHeader, indexesOf, tableWith } from '@/services/transfer/import/tables/table';

import type { AppFormat } from './appFormat';

const HEADER = [/^vehicle id$/i, /^qty$/i, /^record type$/i];

export const simplyAuto: AppFormat = {
  name: 'Simply Auto',
  recognise: (head) => hasHeader(head, ...HEADER),
  describe(rows) {
    const table = tableWith(rows, ...HEADER);
    const column = columnsOf(table, {
      vehicle: /^vehicle id$/i,
      odometer: /^odometer$/i,
      volume: /^qty$/i,
      partial: /^partial tank$/i,
      missed: /^missed/i,
      total: /^total cost$/i,
      fuel: /^octane$/i,
      station: /^filling station$/i,
      note: /^notes$/i,
      day: /^day$/i,
      month: /^month$/i,
      year: /^year$/i,
      kind: /^record type$/i,
      title: /^record desc$/i,
    });
    return {
      table,
      used: indexesOf(column),
      entriesOf: (cells) => [
        {
          vehicle: column.vehicle(cells),
          date: [column.year, column.month, column.day].map((part) => part(cells)).join('-'),
          odometer: column.odometer(cells),
          volume: column.volume(cells),
          total: column.total(cells),
          isPartial: isSet(column.partial(cells)),
          missedBefore: isSet(column.missed(cells)),
          note: column.note(cells),
          fuel: isSet(column.fuel(cells)) ? column.fuel(cells) : '',
          station: column.station(cells),
          expense: isSet(column.kind(cells)) && !isSet(column.volume(cells)) ? column.title(cells) : undefined,
        },
      ],
    };
  },
};
