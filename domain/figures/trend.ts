import { fuelOf, totalFuel } from '@/domain/log/fuel';
import { unitPriceOf } from '@/domain/log/price';
import type { FillUp } from '@/domain/log/records';
import type { Tank } from '@/domain/log/stops';
import { dateOf } from '@/domain/log/tanks';
import { addMonths, dayFromNumber, dayNumber, yearOf, type Day } from '@/domain/numbers/days';
import { ascending, countLeading, groupBy } from '@/domain/numbers/order';
import { difference, ratio, type Ratio } from '@/domain/numbers/ratio';

import { differenceBetween, type Difference } from './clearDifference';

// Tanks, fill-ups and days are given in date order. As everywhere, what is in doubt counts like the rest.

export type Range = 'sixMonths' | 'year' | 'all';

const MONTHS_IN: Record<Exclude<Range, 'all'>, number> = { sixMonths: 6, year: 12 };

export function inDateOrder(tanks: readonly Tank[]): Tank[] {
  return [...tanks].sort((a, b) => ascending(dateOf(a), dateOf(b)));
}

/** The day after which a range lies, counted back from the newest day. Null for all time. */
export function startOfRange(days: readonly Day[], range: Range): Day | null {
  return range === 'all' ? null : addMonths(days[days.length - 1]!, -MONTHS_IN[range]);
}

/** The ranges that hold a line's worth of days and differ from one another, shortest first. */
export function rangesOf(days: readonly Day[]): Range[] {
  const [sixMonths, year] = (['sixMonths', 'year'] as const).map((range) => {
    const start = startOfRange(days, range)!;
    return days.length - countLeading(days, (day) => day <= start);
  }) as [number, number];
  return [
    ...(sixMonths >= 2 && sixMonths < days.length ? (['sixMonths'] as const) : []),
    ...(year >= 2 && year > sixMonths && year < days.length ? (['year'] as const) : []),
    'all',
  ];
}

const countUpTo = (tanks: readonly Tank[], day: Day) => countLeading(tanks, (tank) => dateOf(tank) <= day);
const daysAfter = (day: Day, days: number) => dayFromNumber(dayNumber(day) + days);

/** Some newer tanks against some older ones. */
export interface Change extends Difference {
  readonly against: 'yearBefore' | 'fiveBefore' | 'firstYear';
  readonly newer: readonly Tank[];
  readonly older: readonly Tank[];
}

function changeOf(against: Change['against'], newer: readonly Tank[], older: readonly Tank[]): Change {
  return { against, newer, older, ...differenceBetween(newer, older) };
}

const RECENT = 5;
const FEWEST_TO_COMPARE = 3;
/** The season a year before is widened by this many days at each end. */
const SEASON_MARGIN = 15;

/** The last five tanks against the same season a year before, or else the five before them. */
export function recentChange(tanks: readonly Tank[]): Change | null {
  const recent = tanks.slice(-RECENT);
  const older = tanks.slice(0, -RECENT);
  if (older.length === 0) return null;
  const yearBefore = (tank: Tank, margin: number) => daysAfter(addMonths(dateOf(tank), -12), margin);
  const season = older.slice(
    countUpTo(older, yearBefore(recent[0]!, -SEASON_MARGIN - 1)),
    countUpTo(older, yearBefore(recent[RECENT - 1]!, SEASON_MARGIN)),
  );
  const isOneSeason = yearBefore(recent[RECENT - 1]!, SEASON_MARGIN) < dateOf(recent[0]!);
  if (isOneSeason && season.length >= FEWEST_TO_COMPARE) return changeOf('yearBefore', recent, season);
  return older.length >= RECENT ? changeOf('fiveBefore', recent, older.slice(-RECENT)) : null;
}

const FEWEST_IN_A_YEAR = 6;

/** The last calendar year that holds six tanks against the first. */
export function longRunChange(tanks: readonly Tank[]): Change | null {
  const years = [...groupBy(tanks, (tank) => yearOf(dateOf(tank))).values()];
  const [first, ...later] = years.filter(({ length }) => length >= FEWEST_IN_A_YEAR);
  return later.length > 0 ? changeOf('firstYear', later[later.length - 1]!, first!) : null;
}

export interface PriceChange extends Omit<Difference, 'verdict'> {
  readonly latest: Ratio;
  /** What the others cost over their volume. */
  readonly average: Ratio;
  readonly fillUps: readonly FillUp[];
}

/** The last of some priced fill-ups against those of the twelve months before it. */
export function priceChange(priced: readonly FillUp[]): PriceChange | null {
  const last = priced[priced.length - 1]!;
  const start = addMonths(last.date, -12);
  const fillUps = priced.slice(countLeading(priced, ({ date }) => date <= start));
  if (fillUps.length < 2) return null;
  const { cost, volume } = totalFuel(fillUps.slice(0, -1).map(fuelOf));
  const [latest, average] = [unitPriceOf(last)!, ratio(cost, volume)];
  return { latest, average, fillUps, ...difference(latest, average) };
}
