import type { Day } from '@/domain/numbers/days';
import { ascending, countLeading } from '@/domain/numbers/order';
import { isFlag } from '@/services/transfer/import/cells/cells';
import { fittingOrders, type DateCell } from '@/services/transfer/import/cells/dates';
import { agree, jitter, known, quotients, typical } from '@/services/transfer/import/cells/statistics';
import type { Alternatives } from '@/services/transfer/import/meanings';

import type { Profile } from './profile';

/** Between two fill-ups, in kilometres or miles. Under `plain`, a column with no name could as well be money. */
const TRIP = { least: 15, plain: 100, most: 3000 };
/** Any column can rise fewer times than this by chance. */
const FEWEST_TO_TELL = 8;
const MOST_UNNAMED_VEHICLES = 12;

/** For each order that the dates may have, each vehicle's rows from oldest to newest. */
export type Timelines = readonly (readonly (readonly number[])[])[];

export function timelinesOf(dates: readonly (DateCell | null)[], vehicle: Profile | undefined, today: Day): Timelines {
  let name = '';
  const names = dates.map((_, row) => (name = vehicle?.cells[row]?.toLowerCase() || name));
  return fittingOrders(dates, today).map((order) => {
    const dayOf = (row: number) => dates[row]?.[order] ?? '';
    const isNewestFirst = dayOf(0) > dayOf(dates.length - 1);
    const rows = [...dates.keys()].sort((a, b) => ascending(dayOf(a), dayOf(b)) || (isNewestFirst ? b - a : a - b));
    return [...new Set(names)].map((one) => rows.filter((row) => names[row] === one));
  });
}

function longestRise(values: readonly number[]): number {
  const ends: number[] = [];
  for (const value of values) ends[countLeading(ends, (end) => end < value)] = value;
  return ends.length;
}

/** The share of a column's values that rise with the date, and each row's step from the one before. */
export function riseOf({ asThousands: readings }: Profile, timelines: Timelines): { share: number; steps: number[] } {
  const rises = timelines.map((vehicles) => {
    const steps = readings.map(() => NaN);
    let rising = 0;
    for (const rows of vehicles) {
      rising += longestRise(known(rows.map((row) => readings[row]!)));
      rows.slice(1).forEach((row, i) => (steps[row] = readings[row]! - readings[rows[i]!]!));
    }
    return { share: rising / known(readings).length, steps };
  });
  return rises.sort((a, b) => b.share - a.share)[0]!;
}

const namesNoDistance = (column: Profile) =>
  column.suggests('balance', 'economy', 'other', 'date') ||
  (column.suggests('volume', 'money') && !column.suggests('odometer', 'trip', 'distance'));

function couldBeOdometer(column: Profile, timelines: Timelines): boolean {
  const { share, steps } = riseOf(column, timelines);
  const [count, size] = [known(column.asThousands).length, typical(column.asThousands)];
  if (column.distinct === 1 && count > 2) return false;
  if (column.suggests('odometer') && !column.suggests('trip')) return share >= 0.5 || size > TRIP.most;
  if (namesNoDistance(column)) return false;
  if (column.suggests('distance') && size > TRIP.most) return true;
  if (count < FEWEST_TO_TELL)
    return share > 0.6 && typical(column.suggests('distance') ? column.asThousands : column.amounts) > TRIP.most / 3;
  return share >= 0.7 && typical(steps) >= TRIP.least && typical(steps) <= 10 * TRIP.most;
}

/** One whose header says so, or a column of names within each of which the odometer rises as it does not across them. */
export function vehicleColumn(
  columns: readonly Profile[],
  timelinesBy: (vehicle?: Profile) => Timelines,
): Profile | undefined {
  const names = columns.filter((column) => !column.suggests('other', 'note') || column.suggests('vehicle'));
  const isAmount = (column: Profile) =>
    column.isNumeric &&
    (column.distinct === 1 ||
      column.distinct > MOST_UNNAMED_VEHICLES ||
      !known(column.amounts).every(Number.isInteger) ||
      column.distinct === column.filled.length);
  const labels = names.filter((column) => !isAmount(column) && !(column.filled.every(isFlag) && !column.isNumeric));
  const named = labels.find(
    (column) =>
      column.suggests('vehicle') &&
      !column.suggests('money', 'volume', 'odometer', 'economy') &&
      (!column.suggests('other') || /\d/.test(column.filled[0]!)) &&
      !column.filled.every(isFlag),
  );
  if (named) return named;

  const ungrouped = timelinesBy();
  const odometers = columns.filter(
    (column) => column.isNumeric && !namesNoDistance(column) && typical(column.asThousands) > TRIP.most / 3,
  );
  const bestRise = (timelines: Timelines) => Math.max(0, ...odometers.map((column) => riseOf(column, timelines).share));
  const before = bestRise(ungrouped);
  const few = labels.filter(
    ({ distinct, filled, isNumeric }) =>
      !isNumeric && distinct > 1 && distinct <= Math.min(MOST_UNNAMED_VEHICLES, filled.length / 2),
  );
  return (
    few.find((column) => before < 0.85 && bestRise(timelinesBy(column)) > Math.max(0.95, before + 0.15)) ??
    labels.find((column) => column.suggests('model') && column.distinct === 1)
  );
}

/** Whether a column holds the odometer's steps, times one of these. */
export function repeatsSteps({ amounts }: Profile, steps: readonly number[], factors = [1, 1.609, 0.621]): boolean {
  return factors.some((factor) =>
    agree(
      amounts,
      steps.map((step) => step * factor),
    ),
  );
}

/** Of those whose headers say the most. */
function bestNamed(columns: readonly Profile[], ...ranks: Parameters<Profile['suggests']>): readonly Profile[] {
  return (
    ranks.map((rank) => columns.filter((column) => column.suggests(rank))).find((some) => some.length > 0) ?? columns
  );
}

/** The columns that could be the odometer or, failing that, the trip. */
export function distanceLayouts(numbers: readonly Profile[], timelines: Timelines): Alternatives {
  const stepsOf = (column: Profile) => riseOf(column, timelines).steps;
  const rising = numbers.filter((column) => couldBeOdometer(column, timelines));
  const lengths = numbers.filter((column) => {
    const size = typical(column.amounts);
    const least = column.suggests('trip', 'distance', 'odometer') ? TRIP.least : TRIP.plain;
    const isVaried = column.distinct > 1 || column.suggests('trip', 'distance');
    return !rising.includes(column) && !namesNoDistance(column) && isVaried && size >= least && size <= TRIP.most;
  });
  // An economy is what a trip comes to, divided by another column.
  const isEconomy = (column: Profile) =>
    lengths.some(
      (trip) =>
        trip !== column &&
        numbers.some(
          (other) => typical(other.amounts) > 2 && agree(quotients(trip.amounts, other.amounts), column.amounts),
        ),
    );
  const trips = bestNamed(
    lengths.filter((column) => !isEconomy(column)),
    'trip',
    'distance',
  );
  const tripFor = (odometer: Profile) => lengths.find((trip) => repeatsSteps(trip, stepsOf(odometer), [1]));
  const namedTripFor = (odometer: Profile) =>
    lengths.find((trip) => trip.suggests('trip') && !repeatsSteps(trip, stepsOf(odometer)));

  const isTripNamed = trips.some((trip) => trip.suggests('trip', 'distance'));
  // An unnamed rising column could be a running total.
  const named = bestNamed(rising, 'odometer', 'distance', 'trip').filter(
    (column) =>
      column.suggests('odometer', 'distance', 'trip') ||
      !isTripNamed ||
      tripFor(column) ||
      typical(column.asThousands) > 10 * TRIP.most,
  );
  const fuel = numbers.find((column) => column.suggests('volume') && !column.suggests('money'))?.amounts ?? [];
  const unsteadiness = (distances: readonly number[]) => jitter(quotients(distances, fuel));
  // Of several, such as each tank's start and end, it is the one that gives clearly steadier tanks.
  const odometers = named.filter(
    (column) => !named.some((other) => 2 * unsteadiness(stepsOf(other)) + 0.01 < unsteadiness(stepsOf(column))),
  );
  if (odometers.length > 0) {
    const layouts = odometers.map((column) => ({
      columns: { odometer: column.index, trip: (tripFor(column) ?? namedTripFor(column))?.index },
    }));
    return { layouts, isSure: layouts.length === 1 };
  }
  const asTrips = trips.map(({ index }) => ({ columns: { trip: index } }));
  // A few low values that all rise may be a new vehicle's odometer. The tanks may tell.
  const low = trips.find(
    (column) =>
      !column.suggests('trip') && known(column.asThousands).length > 2 && riseOf(column, timelines).share === 1,
  );
  if (!low)
    return asTrips.length === 1
      ? { layouts: asTrips, isSure: true }
      : { layouts: [...asTrips, { columns: {} }], isSure: false };
  const [ifOdometer, ifTrip] = [unsteadiness(stepsOf(low)), unsteadiness(low.amounts)];
  const asOdometer = { columns: { odometer: low.index } };
  if (3 * ifTrip < ifOdometer && asTrips.length === 1) return { layouts: asTrips, isSure: true };
  return 3 * ifOdometer < ifTrip
    ? { layouts: [asOdometer], isSure: true }
    : { layouts: [asOdometer, ...asTrips], isSure: false };
}
