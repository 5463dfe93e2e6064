import { distanceUnitIn, isSet, volumeUnitsIn } from '@/services/transfer/import/cells/cells';
import { parseDate } from '@/services/transfer/import/cells/dates';
import { requireVolume, type Entry } from '@/services/transfer/import/logFile';
import { hasHeader, section } from '@/services/transfer/import/tables/table';

import { servicesIn, type AppFormat } from './appFormat';

// Headers and values are translated, so everything is read by position.

const TITLE = /^#/;
/** Each of a row's three fuels has: its name, price per unit, total, volume and "filled completely". */
const FUELS = [2, 7, 12];
const STATION = 18;
const COLUMNS_WITH_NOTES = 21;

const TRANSLATED_COSTS = [/^#(expense|despesa|gasto|d[eé]pense|ausgabe|spes)/i, /^#(servi|entretien|wartung)/i];

const isWebExport = (head: Parameters<AppFormat['recognise']>[0]) =>
  /^#\p{L}+$/u.test(head[0]?.cells.join('') ?? '') &&
  (head[2]?.cells.length ?? 0) > 17 &&
  !!parseDate(head[2]!.cells[2]!);

export const drivvo: AppFormat = {
  name: 'Drivvo',
  recognise: (head) => hasHeader(head, /^##refuelling$/i) || isWebExport(head),
  prepare: (text) => text.replace(/" (\d)(?=[,;\t]")/g, ' $1"'),
  describe(rows) {
    // The web export has the vehicle's name first.
    const skip = isWebExport(rows) ? 1 : 0;
    const table = section(rows, skip ? TITLE : /^##refuelling$/i, TITLE);
    const [odometerHeader = '', , , priceHeader = ''] = table.header.slice(skip);
    requireVolume(priceHeader);
    return {
      table,
      used: [...table.header.keys()].filter((index) => index <= skip + STATION || index === table.header.length - 1),
      distanceUnit: distanceUnitIn(odometerHeader),
      volumeUnits: volumeUnitsIn(priceHeader),
      services: (skip ? TRANSLATED_COSTS : [/^##expense$/i, /^##service$/i]).flatMap((title) => {
        const costs = section(rows, title, TITLE);
        const note = costs.header.length > skip + 4 ? costs.header.length - 1 : -1;
        return servicesIn(costs, {
          vehicle: skip - 1,
          odometer: skip,
          date: skip + 1,
          cost: skip + 2,
          title: skip + 3,
          note,
        });
      }),
      entriesOf(row) {
        const cells = row.slice(skip);
        const [odometer = '', date = ''] = cells;
        // An unused slot holds the language's word for "no".
        const wordForNo = cells[FUELS[2]!] === '' ? cells[FUELS[2]! + 4] : undefined;
        const note = cells.length >= COLUMNS_WITH_NOTES ? cells[cells.length - 1]! : '';
        return FUELS.flatMap((at, slot): Entry[] => {
          const [fuel = '', unitPrice, total, volume = '', full = ''] = cells.slice(at);
          if (slot > 0 && !isSet(volume)) return [];
          return [
            {
              vehicle: skip ? row[0] : undefined,
              date,
              odometer: isSet(odometer) ? odometer : '',
              volume,
              total,
              unitPrice,
              isPartial: slot > 0 || full === wordForNo || !isSet(full),
              note: slot > 0 ? '' : note,
              fuel,
              station: cells.length >= COLUMNS_WITH_NOTES ? cells[STATION] : undefined,
            },
          ];
        });
      },
    };
  },
};
