import { distanceUnitIn, isSet, otherUnitIn, volumeUnitsIn } from '@/services/transfer/import/cells/cells';
import { requireVolume } from '@/services/transfer/import/logFile';
import { columnsOf, indexesOf, section } from '@/services/transfer/import/tables/table';

import { servicesIn, type AppFormat } from './appFormat';

const TITLE = /^[a-z ]+$/i;

export const roadTrip: AppFormat = {
  name: 'Road Trip',
  recognise: (head) => head.some(({ cells }) => /^road trip csv/i.test(cells[0]!)),
  describe(rows) {
    const table = section(rows, /^fuel records$/i, TITLE);
    const vehicle = section(rows, /^vehicle$/i, TITLE);
    const column = columnsOf(table, {
      odometer: /^odometer/i,
      date: /^date$/i,
      volume: /^fill amount$/i,
      unit: /^fill units$/i,
      unitPrice: /^price per unit$/i,
      total: /^total price$/i,
      partial: /^partial fill$/i,
      note: /^note$/i,
      reset: /^reset$/i,
      tank: /^tank number$/i,
      fuel: /^octane$/i,
      station: /^location$/i,
      currency: /^currency code$/i,
    });
    const about = columnsOf(vehicle, { name: /^name$/i, currency: /^home currency$/i });
    const facts = vehicle.rows[0]?.cells;
    const units = [...new Set(table.rows.map(({ cells }) => column.unit(cells)))];
    if (units.every(otherUnitIn)) requireVolume(units.join(' '));
    return {
      table,
      used: indexesOf(column),
      vehicle: about.name(facts),
      distanceUnit: distanceUnitIn(column.odometer(table.header)),
      volumeUnits: volumeUnitsIn(units.join(' ')),
      services: servicesIn(section(rows, /^maintenance records$/i, TITLE), {
        title: /^description$/i,
        date: /^date$/i,
        odometer: /^odometer/i,
        cost: /^cost$/i,
        note: /^note$/i,
        vehicle: -1,
      }),
      entriesOf(cells) {
        const unit = column.unit(cells);
        return [
          {
            date: column.date(cells),
            odometer: column.odometer(cells),
            volume: column.volume(cells),
            volumeUnit: /^l/i.test(unit) ? 'L' : undefined,
            total: column.total(cells),
            unitPrice: column.unitPrice(cells),
            currency: column.currency(cells) || about.currency(facts),
            isPartial: isSet(column.partial(cells)),
            missedBefore: isSet(column.reset(cells)),
            note: column.note(cells),
            fuel: column.fuel(cells),
            station: column.station(cells),
            tank: otherUnitIn(unit) ? 'otherUnit' : isSet(column.tank(cells)) ? 'second' : undefined,
          },
        ];
      },
    };
  },
};
