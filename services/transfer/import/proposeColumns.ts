import type { Day } from '@/services/domain/days';

import { isFlag, saysPartial } from './cells';
import {
  bestOf,
  profilesOf,
  riseOf,
  shareOf,
  successionsOf,
  typical,
  type Profile,
  type Successions,
} from './columnProfile';
import { parseDate, parseKnownDate } from './dates';
import type { Table } from './logFile';
import { proposePurchase } from './proposePurchase';
import type { Columns } from './spreadsheet';

const MOST_VEHICLES = 12;
/** Between two fill-ups, in kilometres or miles. */
const TRIP = { least: 15, most: 3000 };

const isTripLong = (distance: number) => distance >= TRIP.least && distance <= TRIP.most;
const isConstant = ({ distinct, filled }: Profile) => distinct === 1 && filled.length > 2;

function dateColumn(columns: readonly Profile[]): Profile | undefined {
  return bestOf(columns, (column) => {
    const parse = column.suggests('date') ? parseKnownDate : parseDate;
    const dates = column.filled.filter(parse).length;
    // A column that is only named so is still the one to blame, row by row.
    if (dates === 0 || dates < column.filled.length / 2) return column.suggests('date') ? 0.1 : 0;
    return (
      1 +
      dates / column.cells.length +
      (column.suggests('date') ? 0.2 : 0) -
      (column.suggests('bookkeepingDate') ? 0.5 : 0)
    );
  });
}

function odometerScore(column: Profile, successions: Successions): number {
  const { share, step, steps } = riseOf(column, successions);
  const isNamed = column.suggests('odometer');
  const isOtherwiseNamed = (['trip', 'volume', 'money'] as const).some(column.suggests);
  const reading = typical(column.readings);
  const hint = (isNamed ? 3 : column.suggests('distance') ? 1.5 : 0) + Math.min(reading / 1e7, 0.5);
  if (isConstant(column) || (column.suggests('money') && !isNamed && !column.suggests('distance'))) return 0;
  // Any column can rise a few times by chance, so a short one must also be named or be too large for a trip.
  const size = column.suggests('distance') ? reading : typical(column.amounts);
  const isLikely = steps >= 6 || isNamed || (!isOtherwiseNamed && size > TRIP.most / 3);
  if (share >= 0.75 && isLikely && (isNamed || (step >= TRIP.least && step <= 10 * TRIP.most))) return 5 + share + hint;
  if (steps < 6 && isLikely) return 1 + hint;
  return isNamed && (share > 0.6 || reading > TRIP.most) ? 1 : 0;
}

/** A column that names the vehicle: by its header, or because the odometer rises only within each of its values. */
function vehicleColumn(columns: readonly Profile[], riseWithin: (vehicle?: Profile) => number): Profile | undefined {
  const ungrouped = riseWithin();
  return bestOf(columns, (column) => {
    const { distinct, filled, cells, isNumeric } = column;
    if (distinct === 0 || filled.length < cells.length * 0.8) return 0;
    const repeats = distinct <= Math.max(cells.length / 2, 1);
    if (!isNumeric && column.suggests('vehicle') && distinct <= 4 * MOST_VEHICLES) return 3;
    if (distinct > MOST_VEHICLES || !repeats) return 0;
    if (isNumeric && column.suggests('vehicle') && distinct > 1) return 2;
    const isAmount = (['money', 'volume'] as const).some(column.suggests) || !column.amounts.every(Number.isInteger);
    if (isNumeric && isAmount) return 0;
    if (column.suggests('model') && distinct === 1) return 1;
    const grouped = riseWithin(column);
    return distinct > 1 && grouped > 0.95 && grouped > ungrouped + 0.1 ? 1.5 + grouped / 10 : 0;
  });
}

function tripScore(column: Profile): number {
  if (!isTripLong(typical(column.amounts)) || column.suggests('money') || column.suggests('volume')) return 0;
  return column.suggests('trip') ? 3 : column.suggests('distance') ? 2 : Number(typical(column.amounts) > 130);
}

/** Whether a column holds the odometer's steps, in either unit. It is then no volume or total, however well it multiplies. */
function repeatsSteps({ amounts }: Profile, odometer: Profile, successions: Successions): boolean {
  const factors = successions[0]!.map(
    ({ from, to }) => amounts[to]! / (odometer.readings[to]! - odometer.readings[from]!),
  );
  const isNear = (factor: number) => [1, 1.609, 0.621].some((unit) => Math.abs(factor / unit - 1) < 0.02);
  return shareOf(factors.map((factor) => (Number.isFinite(factor) ? isNear(factor) : null))) > 0.7;
}

/** Proposes what each column of a driver's own table holds, from its header and its values. */
export function proposeColumns(
  table: Table,
  { today, hasPriceCeiling }: { today: Day; hasPriceCeiling: boolean },
): Columns {
  let free = profilesOf(table).filter(({ filled }) => filled.length > 0);
  const found: Record<string, number> = {};
  function take(meaning: string, column: Profile | undefined): Profile | undefined {
    if (column) found[meaning] = column.index;
    free = free.filter((other) => other !== column);
    return column;
  }

  const dates = take('date', dateColumn(free))?.cells.map(parseKnownDate) ?? [];
  const flags = free.filter(({ filled, isNumeric }) => shareOf(filled.map(isFlag)) >= (isNumeric ? 1 : 0.6));
  const flag = (meaning: 'missed' | 'partial' | 'full') =>
    flags.find((column) => free.includes(column) && column.suggests(meaning));
  take('missed', flag('missed'));
  const worded = flags.find(({ filled }) => filled.every((cell) => saysPartial(cell) !== undefined));
  if (!take('partial', flag('partial'))) {
    const isOnlyFull = worded?.filled.every((cell) => !saysPartial(cell));
    if (!take('full', flag('full'))) take(isOnlyFull ? 'full' : 'partial', worded);
  }
  take(
    'note',
    free.find((column) => column.suggests('note')),
  );

  const isAmount = (column: Profile) =>
    column.isNumeric && !(['economy', 'runningTotal', 'other'] as const).some(column.suggests);
  const successionsBy = (vehicle?: Profile) => successionsOf(dates, vehicle?.cells ?? [], today);
  const riseWithin = (vehicle?: Profile) => {
    const successions = successionsBy(vehicle);
    const rises = free.filter(isAmount).map((column) => riseOf(column, successions));
    return Math.max(0, ...rises.filter(({ step }) => Math.abs(step) >= TRIP.least).map(({ share }) => share));
  };
  const names = free.filter((column) => !flags.includes(column) || column.suggests('vehicle'));
  const successions = successionsBy(take('vehicle', vehicleColumn(names, riseWithin)));

  free = free.filter((column) => isAmount(column) && !flags.includes(column));
  const odometer = take(
    'odometer',
    bestOf(free, (column) => odometerScore(column, successions)),
  );
  if (!odometer) take('trip', bestOf(free, tripScore));

  const isDistance = (column: Profile) =>
    (['odometer', 'trip', 'distance'] as const).some(column.suggests) ||
    (odometer !== undefined && repeatsSteps(column, odometer, successions));
  const purchase = proposePurchase(
    free.filter((column) => column.suggests('money') || !isDistance(column)),
    hasPriceCeiling,
  );
  for (const [meaning, column] of Object.entries(purchase)) take(meaning, column as Profile | undefined);
  return found;
}
