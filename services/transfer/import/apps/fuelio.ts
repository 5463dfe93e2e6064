import { distanceUnitIn, isSet, volumeUnitsIn } from '@/services/transfer/import/cells/cells';
import { requireVolume } from '@/services/transfer/import/logFile';
import {
  columnsOf,
  hasHeader,
  indexesOf,
  section,
  tableWith,
  type Table,
} from '@/services/transfer/import/tables/table';

import { servicesIn, type AppFormat } from './appFormat';

const TITLE = /^##/;
const LOG_HEADER = [/^data$/i, /^odo\b/i];
const DISTANCE_CODES = ['km', 'mi'] as const;
const FUEL_CODES = ['litres', 'US gallons', 'UK gallons', '', 'kg'];
const ECONOMY_CODES = ['l100km', 'mpgUS', 'mpgUK', 'kmL'] as const;

const OCTANES = ['85', '87', '88', '89', '90', '91', '92', '93', '94', '95', '95+', '98', '98+', '100'];
const GRADES = new Map([
  ...OCTANES.map((octane, i) => [101 + i, `Octane ${octane}`] as const),
  [202, 'Premium diesel'],
  [216, 'AdBlue'],
  [217, 'AdBlue'],
  [301, 'E5'],
  [302, 'E10'],
  [305, 'E85'],
  [307, 'E100'],
]);
/** By a code's hundreds. */
const FAMILIES = ['', 'Petrol', 'Diesel', 'Ethanol', 'LPG', 'CNG', 'Electricity'];

const fuelNamed = (fuelType: string) => GRADES.get(Number(fuelType)) ?? FAMILIES[Math.floor(Number(fuelType) / 100)];

function costsIn(table: Table) {
  const column = columnsOf(table, {
    template: /^istemplate$/i,
    income: /^isincome$/i,
    cost: /^cost$/i,
    date: /^date$/i,
    remindOn: /^reminddate$/i,
    remindAt: /^remindodo$/i,
  });
  const isOnlyReminder = (cells: readonly string[]) =>
    !isSet(column.cost(cells)) && (isSet(column.remindAt(cells)) || column.remindOn(cells) > column.date(cells));
  const rows = table.rows.filter(
    ({ cells }) => !isSet(column.template(cells)) && !isSet(column.income(cells)) && !isOnlyReminder(cells),
  );
  return servicesIn(
    { ...table, rows },
    { title: /^costtitle$/i, date: /^date$/i, odometer: /^odo$/i, cost: /^cost$/i, note: /^notes$/i, vehicle: -1 },
  );
}

export const fuelio: AppFormat = {
  name: 'Fuelio',
  recognise: (head) =>
    (hasHeader(head, /^## ?vehicle$/i) && !hasHeader(head, /^##refuelling$/i)) ||
    hasHeader(head, ...LOG_HEADER, /^full$/i),
  describe(rows) {
    const vehicle = section(rows, /^## ?vehicle$/i, TITLE);
    const about = columnsOf(vehicle, {
      name: /^name$/i,
      distance: /^distunit$/i,
      fuel: /^fuelunit$/i,
      secondFuel: /^fuelunittank2$/i,
      economy: /^consumptionunit$/i,
      dates: /dateformat$/i,
    });
    const facts = vehicle.rows[0]?.cells;
    const titled = section(rows, /^## ?log$/i, TITLE);
    const log = titled.header.length > 0 ? titled : tableWith(rows, ...LOG_HEADER);
    const column = columnsOf(log, {
      date: /^dat[ae]$/i,
      odometer: /^odo/i,
      volume: /^(fuel ?(\(|$)|kg$|kwh$|m3$)/i,
      full: /^full$/i,
      total: /^price/i,
      note: /^notes/i,
      missed: /^missed/i,
      tank: /^tanknumber/i,
      station: /^city/i,
      fuelType: /^fueltype/i,
      unitPrice: /^volumeprice/i,
    });
    const fuelUnit = FUEL_CODES[parseInt(about.fuel(facts), 10)] || column.volume(log.header);
    requireVolume(fuelUnit);
    const hasOneUnit = !facts || [about.fuel(facts), ''].includes(about.secondFuel(facts));
    return {
      table: log,
      hasCodedFuels: true,
      used: indexesOf(column),
      vehicle: about.name(facts),
      distanceUnit: DISTANCE_CODES[parseInt(about.distance(facts), 10)] ?? distanceUnitIn(column.odometer(log.header)),
      volumeUnits: volumeUnitsIn(fuelUnit),
      economyUnit: ECONOMY_CODES[parseInt(about.economy(facts), 10)],
      dateOrder: about.dates(facts).startsWith('d')
        ? 'dayFirst'
        : about.dates(facts).startsWith('M')
          ? 'monthFirst'
          : undefined,
      services: costsIn(section(rows, /^## ?costs$/i, TITLE)),
      entriesOf(cells) {
        const isSecondTank = column.tank(cells) === '2';
        return [
          {
            date: column.date(cells),
            odometer: column.odometer(cells),
            volume: column.volume(cells),
            total: column.total(cells),
            unitPrice: column.unitPrice(cells),
            // 2 is a partial for which the driver gave the tank's level.
            isPartial: column.full(cells) === '2' || !isSet(column.full(cells)),
            missedBefore: isSet(column.missed(cells)),
            note: column.note(cells),
            fuel: fuelNamed(column.fuelType(cells)),
            station: column.station(cells),
            tank: isSecondTank ? (hasOneUnit ? 'second' : 'otherUnit') : undefined,
          },
        ];
      },
    };
  },
};
