import type { Day } from '@/services/domain/days';

import { wordsOf } from '../cells';
import { parseDate, parseKnownDate } from '../dates';
import { SUGGESTS } from '../headerWords';
import type { Table } from '../logFile';

import { distanceReadings, repeatsSteps, riseOf, timelinesOf, vehicleColumn } from './distance';
import { flagColumns, partialReadings } from './flags';
import { keyOf, type Alternatives, type Columns, type Reading } from './meanings';
import { known, profilesOf, quotients, sampleOf, type Profile } from './profile';
import { purchaseReadings, secondTotalAmong, secondVolumeAmong } from './purchase';

export type Topic = 'distance' | 'purchase' | 'partial';

/** The key of the reading that the driver chose for each topic. */
export type Choices = { readonly [One in Topic]?: string };

export interface ColumnQuestion {
  readonly topic: Topic;
  readonly readings: readonly Reading[];
  /** Undefined while the driver has yet to say. */
  readonly chosen: Reading | undefined;
}

export interface Proposal extends Required<Reading> {
  readonly questions: readonly ColumnQuestion[];
}

interface Options {
  readonly today: Day;
  readonly hasPriceCeiling: boolean;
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

const withoutGaps = (columns: Columns): Columns =>
  Object.fromEntries(Object.entries(columns).filter(([, index]) => index !== undefined));

/** Proposes what each column of a driver's own table holds, one topic at a time, and asks where two readings survive. */
export function proposeColumns(whole: Table, { today, hasPriceCeiling, choices, given }: Options): Proposal {
  const date = given ? given.date : dateColumn(whole);
  // Totals and remarks would only mislead.
  const dated = whole.rows.filter(({ cells, isCutOff }) => !isCutOff && parseKnownDate(cells[date ?? -1] ?? ''));
  const table = dated.length > 0 ? { ...whole, rows: dated } : whole;
  const profiles = profilesOf(table);
  const dates = sampleOf(table, date ?? -1).map(parseKnownDate);
  const timelinesBy = (vehicle?: Profile) => timelinesOf(dates, vehicle, today);

  let columns: Columns = given ?? { date };
  const at = (index: number | undefined) => profiles.find((column) => column.index === index);
  const free = () => profiles.filter(({ index }) => !Object.values(columns).includes(index));
  const questions: ColumnQuestion[] = [];
  function settle(topic: Topic, { readings: all, isSure }: Alternatives): Reading {
    const readings = [...new Map(all.map((reading) => [keyOf(reading), reading])).values()];
    const chosen = readings.find((reading) => keyOf(reading) === choices[topic]) ?? (isSure ? readings[0] : undefined);
    if (readings.length > 1 || !chosen) questions.push({ topic, readings, chosen });
    const reading = chosen ?? readings[0]!;
    columns = { ...columns, ...withoutGaps(reading.columns) };
    return reading;
  }

  if (!given) {
    columns = { ...columns, ...flagColumns(free()) };
    columns = { ...columns, note: free().find((column) => column.suggests('note'))?.index };
    columns = { ...columns, vehicle: vehicleColumn(free(), timelinesBy)?.index };
  }
  const timelines = timelinesBy(at(columns.vehicle));
  const numbers = () =>
    free().filter(
      (column) =>
        column.isNumeric && !column.filled.every((cell) => /^[01]$/.test(cell) && !column.suggests('volume', 'money')),
    );
  if (!given) settle('distance', distanceReadings(numbers(), timelines));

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
    settle('purchase', purchaseReadings(amounts(), distances, hasPriceCeiling));
    // It must have fuel beside it, unlike a column for other expenses.
    const volumes = [columns.volume, columns.secondVolume].flatMap((index) => at(index) ?? []);
    const isBesideFuel = ({ amounts }: Profile) =>
      amounts.every((amount, row) => !amount || volumes.some((volume) => volume.amounts[row]));
    columns = { ...columns, secondTotal: secondTotalAmong(amounts().filter(isBesideFuel), at(columns.total))?.index };
  }

  const fuelPerDistance = quotients(at(columns.volume)?.amounts ?? [], distances);
  const { partialValues = [] } = settle('partial', partialReadings(table, profiles, columns, fuelPerDistance));
  return { columns: withoutGaps(columns), partialValues, questions };
}
