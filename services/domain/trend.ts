import { addMonths, dayFromNumber, dayNumber, type Day } from './days';
import { ascending, countLeading } from './order';
import { dateOf, sumOfTanks, type Tank } from './tanks';
import { compareFuelUse, type Comparison } from './units';

export type Range = 'sixMonths' | 'year' | 'all';

const MONTHS_IN: Record<Exclude<Range, 'all'>, number> = { sixMonths: 6, year: 12 };

export function inDateOrder(tanks: readonly Tank[]): Tank[] {
  return [...tanks].sort((a, b) => ascending(dateOf(a), dateOf(b)));
}

/** The day after which a range lies, counted back from the newest tank. Null for all time. Tanks are in date order. */
export function startOfRange(tanks: readonly Tank[], range: Range): Day | null {
  return range === 'all' ? null : addMonths(dateOf(tanks[tanks.length - 1]!), -MONTHS_IN[range]);
}

function countUpTo(tanks: readonly Tank[], day: Day | null): number {
  return day === null ? 0 : countLeading(tanks, (tank) => dateOf(tank) <= day);
}

/** The ranges that hold a line's worth of tanks and differ from one another, shortest first. */
export function rangesOf(tanks: readonly Tank[]): Range[] {
  const [sixMonths, year] = (['sixMonths', 'year'] as const).map(
    (range) => tanks.length - countUpTo(tanks, startOfRange(tanks, range)),
  ) as [number, number];
  return [
    ...(sixMonths >= 2 && sixMonths < tanks.length ? (['sixMonths'] as const) : []),
    ...(year >= 2 && year > sixMonths && year < tanks.length ? (['year'] as const) : []),
    'all',
  ];
}

export interface RecentChange extends Comparison {
  readonly against: 'yearBefore' | 'fiveBefore';
}

const RECENT = 5;
const FEWEST_IN_SEASON = 3;
/** The season a year before is widened by this many days at each end. */
const SEASON_MARGIN = 15;

/** The last five tanks against the same season a year before, or else the five before them. Tanks are in date order. */
export function recentChange(tanks: readonly Tank[]): RecentChange | null {
  const recent = tanks.slice(-RECENT);
  const older = tanks.slice(0, -RECENT);
  if (older.length === 0) return null;
  const yearBefore = (tank: Tank, margin: number) => dayFromNumber(dayNumber(addMonths(dateOf(tank), -12)) + margin);
  const season = older.slice(
    countUpTo(older, yearBefore(recent[0]!, -SEASON_MARGIN - 1)),
    countUpTo(older, yearBefore(recent[RECENT - 1]!, SEASON_MARGIN)),
  );
  const against = (kind: RecentChange['against'], reference: Tank[]) => ({
    against: kind,
    ...compareFuelUse(sumOfTanks(recent)!, sumOfTanks(reference)!),
  });
  if (season.length >= FEWEST_IN_SEASON) return against('yearBefore', season);
  return older.length >= RECENT ? against('fiveBefore', older.slice(-RECENT)) : null;
}
