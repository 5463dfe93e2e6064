import {
  currencyIn,
  distanceUnitIn,
  isSet,
  labelIn,
  parseAmount,
  plain,
  volumeUnitsIn,
  wordsOf,
} from '@/services/transfer/import/cells/cells';
import { isFuelName, ROW_KINDS, SUGGESTS } from '@/services/transfer/import/cells/headerWords';
import { requireVolume, type LogFile } from '@/services/transfer/import/logFile';
import { MEANINGS, type Columns, type Layout, type Meaning } from '@/services/transfer/import/meanings';
import { columnsOf, indexesOf, type Column, type Table } from '@/services/transfer/import/tables/table';
import { memoizeText } from '@/utils/memoize';

import { flagValueOf } from './flags';
import { headingOf, holdsWords, profilesOf, sampleOf } from './profile';

/** The column that says of most rows that they are fuel, in a sheet that keeps other expenses too. */
function kindColumn(table: Table, columns: Columns): number {
  const saysFuel = (cells: string[]) =>
    cells.filter((cell) => ROW_KINDS.fuel.test(plain(cell))).length >= 0.4 * cells.length;
  const isFree = (index: number) =>
    index === columns.note || index === columns.fuel || !Object.values(columns).includes(index);
  return [...table.header.keys()].find((index) => isFree(index) && saysFuel(sampleOf(table, index))) ?? -1;
}

/** Any table that no app's description fits, read by the meanings that its columns have been given. */
export function describeSpreadsheet(table: Table, { columns, partialValues }: Required<Layout>): LogFile {
  const column = columnsOf(
    table,
    Object.fromEntries(MEANINGS.map((meaning) => [meaning, columns[meaning] ?? -1])) as Record<Meaning, number>,
  );
  const { header } = table;
  const { kind } = columnsOf(table, { kind: kindColumn(table, columns) });
  const priceHeading = headingOf(table, columns.unitPrice ?? columns.hundredthsPrice);
  const volumeHeading = columns.volume === undefined ? priceHeading : headingOf(table, columns.volume);
  requireVolume(volumeHeading);
  // Where litres and gallons share a column, the driver is asked which gallon, and the litres stay litres.
  const [headerUnit] = volumeUnitsIn(column.volume(header)) ?? [];
  function volumeUnitOf(cell: string) {
    const label = labelIn(cell);
    return ((label && volumeUnitsIn(label)?.[0]) || headerUnit) === 'L' ? 'L' : undefined;
  }
  const either = (first: Column, second: Column) =>
    second.index < 0 ? first : (cells: readonly string[]) => (!isSet(first(cells)) && second(cells)) || first(cells);
  const [volumeIn, totalIn] = [either(column.volume, column.secondVolume), either(column.total, column.secondTotal)];
  const headerCurrency = currencyIn(`${column.total(header)} ${column.unitPrice(header)}`);
  /** With two columns of volume, each header may name its fuel. */
  function wordsOverVolume(cells: readonly string[]): string[] {
    if (columns.secondVolume === undefined) return [];
    return (isSet(column.volume(cells)) ? column.volume : column.secondVolume)(header).split(/[\s_()]+/);
  }
  function expenseIn(cells: readonly string[]): string | undefined {
    const looksLikeFuel = column.unitPrice(cells) || Number(parseAmount(volumeIn(cells))?.integer ?? 0) > 0;
    return (looksLikeFuel ? [kind(cells)] : cells).find(namesExpense);
  }
  const namesExpense = memoizeText((cell) => ROW_KINDS.other.test(plain(cell)));
  const namesFuel = memoizeText(isFuelName);
  const isMissed = memoizeText(isSet);
  const isPartial = memoizeText((cell) => partialValues.includes(flagValueOf(cell)));
  return {
    table,
    used: [...indexesOf(column), kind.index],
    distanceUnit: distanceUnitIn(headingOf(table, columns.odometer ?? columns.trip)),
    volumeUnits: volumeUnitsIn(volumeHeading),
    priceUnits: volumeUnitsIn(priceHeading),
    hasOnlyTrips: columns.odometer === undefined && columns.trip !== undefined,
    pricesInHundredths: columns.hundredthsPrice !== undefined,
    entriesOf: (cells) => [
      {
        vehicle: column.vehicle(cells),
        date: column.date(cells),
        odometer: columns.odometer === undefined ? undefined : column.odometer(cells),
        trip: column.trip(cells),
        volume: volumeIn(cells),
        volumeUnit: volumeUnitOf(volumeIn(cells)),
        total: totalIn(cells),
        unitPrice: column.unitPrice(cells) + column.hundredthsPrice(cells),
        currency: currencyIn(`${totalIn(cells)} ${column.unitPrice(cells)}`) ?? headerCurrency,
        isPartial:
          (columns.full ?? columns.partial) === undefined
            ? undefined
            : isPartial(column.full(cells) + column.partial(cells)),
        missedBefore: isMissed(column.missed(cells)),
        note: column.note(cells),
        fuel: column.fuel(cells) || [kind(cells), ...wordsOverVolume(cells)].find(namesFuel),
        station: column.station(cells),
        expense: expenseIn(cells),
      },
    ],
  };
}

/** A table of titles and costs, if its name, a header or its titles speak of services. A bank's statement has a balance too. */
export function describeServices(
  table: Table,
  name: string,
  { date, odometer, note, vehicle }: Columns,
): LogFile | null {
  const columns = profilesOf(table).filter(({ index }) => ![date, odometer, vehicle].includes(index));
  const isService = (cell: string) => ROW_KINDS.other.test(plain(cell));
  const words = columns.filter(holdsWords);
  const title =
    words.find(
      (column) => column.suggests('service') || column.filled.filter(isService).length >= column.filled.length / 3,
    ) ?? (SUGGESTS.service.test(wordsOf(name)) ? words[0] : undefined);
  const costs = columns.filter((column) => column.isNumeric && column.suggests('money', 'amount'));
  const cost = costs.find((column) => column.suggests('total')) ?? costs[0];
  if (date === undefined || !title || !cost || columns.some((column) => column.suggests('balance', 'onlyVolume')))
    return null;
  const column = columnsOf(table, {
    date,
    title: title.index,
    cost: cost.index,
    odometer: odometer ?? -1,
    vehicle: vehicle ?? -1,
    note: note === title.index ? -1 : (note ?? -1),
  });
  return {
    table,
    used: indexesOf(column),
    distanceUnit: distanceUnitIn(headingOf(table, odometer)),
    entriesOf: (cells) => [
      {
        vehicle: column.vehicle(cells),
        date: column.date(cells),
        odometer: column.odometer(cells),
        volume: '',
        total: column.cost(cells),
        currency: currencyIn(`${column.cost(cells)} ${column.cost(table.header)}`),
        note: column.note(cells),
        expense: column.title(cells),
      },
    ],
  };
}
