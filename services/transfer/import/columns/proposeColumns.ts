import type { Day } from '@/domain/numbers/days';
import type { Choices, Topic } from '@/services/transfer/import/answers';
import { wordsOf } from '@/services/transfer/import/cells/cells';
import { dateReaderFor, parseDate, parseKnownDate } from '@/services/transfer/import/cells/dates';
import { isFuelName, SUGGESTS } from '@/services/transfer/import/cells/headerWords';
import { known, quotients, typical } from '@/services/transfer/import/cells/statistics';
import { keyOf, type Alternatives, type Columns, type Layout } from '@/services/transfer/import/meanings';
import type { Table } from '@/services/transfer/import/tables/table';

import { amountLayouts, secondTotalAmong, secondVolumeAmong } from './amounts';
import { distanceLayouts, repeatsSteps, riseOf, timelinesOf, vehicleColumn } from './distance';
import { flagColumns, partialLayouts } from './flags';
import { holdsWords, isMostly, profilesOf, sampleOf, type Profile } from './profile';

export interface ColumnQuestion {
  readonly topic: Topic;
  readonly layouts: readonly Layout[];
  /** Undefined while the driver has yet to say. */
  readonly chosen: Layout | undefined;
}

export interface Proposal extends Required<Layout> {
  readonly questions: readonly ColumnQuestion[];
  /** Whether anything shows that the table is about fuel. */
  readonly isFuel: boolean;
}

interface Options {
  readonly today: Day;
  readonly hasHundredths: boolean;
  readonly choices: Choices;
  /** The driver's own, which leave only the flag's values to settle. */
  readonly given: Columns | undefined;
}

/** Of the columns that are mostly dates, one that is named so and is not about the record itself. Bare numbers need the name. */
function dateColumn(table: Table): number | undefined {
  const columns = table.header.map((header, index) => {
    const [cells, words] = [sampleOf(table, index).filter(Boolean), wordsOf(header)];
    const isNamed = SUGGESTS.date.test(words);
    const isBare = !isNamed && cells.every((cell) => /^(\d{6}|\d{8})$/.test(cell) && parseKnownDate(cell));
    const dates = cells.filter(isNamed || isBare ? parseKnownDate : parseDate).length;
    return {
      index,
      isNamed,
      isBare,
      dates,
      isMostly: dates > 0 && dates >= cells.length / 2,
      isBookkeeping: SUGGESTS.bookkeepingDate.test(words),
    };
  });
  const most = Math.max(...columns.map(({ dates, isBare }) => (isBare ? 0 : dates)));
  const dated = columns.filter(({ isMostly, dates }) => isMostly && dates >= 0.8 * most);
  const own = dated.filter(({ isBookkeeping, isBare }) => !isBookkeeping && !isBare);
  // A column that is only named so is still the one to blame, row by row.
  return (own.find(({ isNamed }) => isNamed) ?? own[0] ?? dated[0] ?? columns.find(({ isNamed }) => isNamed))?.index;
}

function namesFuels(column: Profile): boolean {
  if (column.isNumeric)
    return column.suggests('octane') && isMostly(column, (cell) => /^(8[5-9]|9\d|10\d)$/.test(cell));
  if (column.suggests('vehicle')) return false;
  return column.suggests('fuelName', 'octane') ? holdsWords(column) : isMostly(column, isFuelName);
}

/** From 60 L/100km in kilometres and litres to 1.5 in miles and gallons. */
const DISTANCE_PER_VOLUME = { least: 1.67, most: 190 };

/** Its volume has a header that means nothing else, or is borne out by two prices or by a possible economy. */
function showsFuel(
  columns: Columns,
  at: (index: number | undefined) => Profile | undefined,
  distances: readonly number[],
): boolean {
  const [volume, total, price] = [
    at(columns.volume),
    at(columns.total),
    at(columns.unitPrice ?? columns.hundredthsPrice),
  ];
  if (volume?.suggests('onlyVolume', 'fuel') || (total && price)) return true;
  const economy = typical(quotients(distances, volume?.amounts ?? []));
  return economy >= DISTANCE_PER_VOLUME.least && economy <= DISTANCE_PER_VOLUME.most;
}

const withoutGaps = (columns: Columns): Columns =>
  Object.fromEntries(Object.entries(columns).filter(([, index]) => index !== undefined));

/** Proposes what each column of a driver's own table holds, one topic at a time, and asks where two layouts survive. */
export function proposeColumns(whole: Table, { today, hasHundredths, choices, given }: Options): Proposal {
  const date = given ? given.date : dateColumn(whole);
  // Totals and remarks would only mislead.
  const readDate = dateReaderFor(whole);
  const dated = whole.rows.filter(({ cells, isCutOff }) => !isCutOff && readDate(cells[date ?? -1] ?? ''));
  const table = dated.length > 0 && dated.length < whole.rows.length ? { ...whole, rows: dated } : whole;
  const profiles = profilesOf(table);
  const dates = sampleOf(table, date ?? -1).map(readDate);
  const timelinesBy = (vehicle?: Profile) => timelinesOf(dates, vehicle, today);

  let columns: Columns = given ?? { date };
  const at = (index: number | undefined) => profiles.find((column) => column.index === index);
  const free = () => profiles.filter(({ index }) => !Object.values(columns).includes(index));
  const questions: ColumnQuestion[] = [];
  function settle(topic: Topic, { layouts: all, isSure }: Alternatives): Layout {
    const layouts = [...new Map(all.map((layout) => [keyOf(layout), layout])).values()];
    const chosen = layouts.find((layout) => keyOf(layout) === choices[topic]) ?? (isSure ? layouts[0] : undefined);
    if (layouts.length > 1 || !chosen) questions.push({ topic, layouts, chosen });
    const layout = chosen ?? layouts[0]!;
    columns = { ...columns, ...withoutGaps(layout.columns) };
    return layout;
  }

  if (!given) {
    columns = { ...columns, ...flagColumns(free()) };
    columns = { ...columns, note: free().find((column) => column.suggests('note'))?.index };
    columns = { ...columns, station: free().find((column) => column.suggests('station') && holdsWords(column))?.index };
    columns = { ...columns, fuel: free().find(namesFuels)?.index };
    columns = { ...columns, vehicle: vehicleColumn(free(), timelinesBy)?.index };
  }
  const timelines = timelinesBy(at(columns.vehicle));
  const numbers = () =>
    free().filter(
      (column) =>
        column.isNumeric && !column.filled.every((cell) => /^[01]$/.test(cell) && !column.suggests('volume', 'money')),
    );
  if (!given) settle('distance', distanceLayouts(numbers(), timelines));

  const odometer = at(columns.odometer);
  const distances = odometer ? riseOf(odometer, timelines).steps : (at(columns.trip)?.amounts ?? []);
  function addsUpAnother(column: Profile): boolean {
    const { share, steps } = riseOf(column, timelines);
    return (
      share > 0.9 &&
      known(steps).length > 1 &&
      numbers().some((other) => other !== column && repeatsSteps(other, steps, [1]))
    );
  }
  const isSomethingElse = (column: Profile) =>
    addsUpAnother(column) ||
    column.suggests('economy', 'runningTotal', 'other', 'date') ||
    (!column.suggests('money', 'volume') &&
      (column.suggests('odometer', 'trip', 'distance') || repeatsSteps(column, distances)));
  if (!given) {
    const amounts = () => numbers().filter((column) => !isSomethingElse(column));
    columns = { ...columns, secondVolume: secondVolumeAmong(amounts())?.index };
    settle('purchase', amountLayouts(amounts(), distances, hasHundredths));
    // It must have fuel beside it, unlike a column for other expenses.
    const volumes = [columns.volume, columns.secondVolume].flatMap((index) => at(index) ?? []);
    const isBesideFuel = ({ amounts }: Profile) =>
      amounts.every((amount, row) => !amount || volumes.some((volume) => volume.amounts[row]));
    columns = { ...columns, secondTotal: secondTotalAmong(amounts().filter(isBesideFuel), at(columns.total))?.index };
  }

  const purchases = questions.find(({ topic }) => topic === 'purchase')?.layouts ?? [{ columns }];
  const isFuel = purchases.some((layout) => showsFuel(layout.columns, at, distances));
  const fuelPerDistance = quotients(at(columns.volume)?.amounts ?? [], distances);
  const { partialValues = [] } = settle('partial', partialLayouts(table, profiles, columns, fuelPerDistance));
  return { columns: withoutGaps(columns), partialValues, questions, isFuel };
}
