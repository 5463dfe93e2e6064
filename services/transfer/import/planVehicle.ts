import { convertFillUp, haveSameUnits } from '@/services/domain/conversion';
import type { Day } from '@/services/domain/days';
import { subtract, type Exact } from '@/services/domain/decimal';
import { compare, ratio } from '@/services/domain/ratio';
import type { FillUp, Identity, Vehicle } from '@/services/domain/records';
import { pairPurchases } from '@/services/domain/samePurchase';
import { odometerOf } from '@/services/domain/stops';
import type { Units } from '@/services/domain/units';
import { clashFinder, type Reading } from '@/services/domain/validation';

import type { LogFile } from './logFile';
import { longestRise } from './ordering';
import { eachWithProgress, type Progress } from './progress';
import type { ReadEntry } from './readEntries';
import { problemWith, problemWithNote, toFillUp } from './toFillUp';

export interface LeftOut {
  readonly line: number;
  readonly reason: string;
}

export interface VehiclePlan {
  readonly fillUps: FillUp[];
  readonly repeats: number;
  readonly leftOut: LeftOut[];
}

interface Options {
  logFile: LogFile;
  /** Of the rows that do not name their own. */
  fileUnits: Units;
  vehicle: Vehicle;
  /** What the vehicle already holds, which always stays. */
  held: readonly FillUp[];
  nextIdentity(): Identity;
  today: Day;
}

interface Candidate {
  readonly date: Day;
  readonly odometer: Exact | null;
  readonly row: ReadEntry;
  readonly fillUp: FillUp;
}

/** What becomes of a row. `gap` is a fill-up that happened and cannot be stored, and `skipped` is as if it were not there. */
type Outcome =
  Candidate | { readonly kind: 'gap' | 'skipped' } | { readonly kind: 'held'; readonly odometer: Exact | null };

const LONGEST_STEP_PER_TRIP = ratio(3, 2);

/** As they are shown, so that a fill-up still counts as the same after a conversion there and back. */
function sameness({ date, odometer, volume }: FillUp): string {
  return `${date} ${odometer && Math.round(+odometer * 100)} ${Math.round(+volume * 1000)}`;
}

const placeOf = (fillUp: FillUp) => ({ date: fillUp.date, odometer: odometerOf(fillUp) });
const hasReading = <Item extends Pick<Candidate, 'date' | 'odometer'>>(item: Item): item is Item & Reading =>
  item.odometer !== null;

/** Marks the fill-up after each gap, so that no false tank appears. */
function withMarks(outcomes: readonly Outcome[], { logFile, held }: Options): FillUp[] {
  const fillUps: FillUp[] = [];
  let followsGap = false;
  let previous: Exact | null = null;
  for (const outcome of outcomes) {
    if ('kind' in outcome) {
      if (outcome.kind !== 'skipped') followsGap = outcome.kind === 'gap';
      if (outcome.kind === 'held') previous = outcome.odometer;
      continue;
    }
    const { row, fillUp } = outcome;
    const step = previous === null || row.odometer === null ? 0 : subtract(row.odometer, previous);
    const outrunsTrip = logFile.checksTrips && !!row.trip && compare(ratio(step, row.trip), LONGEST_STEP_PER_TRIP) > 0;
    // Nothing can be missing before the start of a log.
    const startsLog =
      held.length === 0 && fillUps.length === 0 && !row.entry.exported && outcome === lowestOf(outcomes);
    const missedBefore = !startsLog && (fillUp.missedBefore || followsGap || !!outrunsTrip);
    fillUps.push(missedBefore === fillUp.missedBefore ? fillUp : { ...fillUp, missedBefore });
    [followsGap, previous] = [false, row.odometer];
  }
  return fillUps;
}

function lowestOf(outcomes: readonly Outcome[]): Candidate {
  const candidates = outcomes.filter((outcome) => 'fillUp' in outcome).filter(hasReading);
  return candidates.reduce((lowest, candidate) => (candidate.odometer < lowest.odometer ? candidate : lowest));
}

/** Decides which of one vehicle's rows, given oldest first, are added to it. */
export async function planVehicle(
  rows: readonly ReadEntry[],
  options: Options,
  progress: Progress,
): Promise<VehiclePlan> {
  const { logFile, fileUnits, vehicle, held, nextIdentity, today } = options;
  const leftOut: LeftOut[] = [];
  const leaveOut = ({ line }: ReadEntry, reason: string, kind: 'gap' | 'skipped'): Outcome => {
    leftOut.push({ line, reason });
    return { kind };
  };
  const clashesWithHeld = clashFinder(held.map(placeOf).filter(hasReading));
  const seen = new Set<string>();
  let repeats = 0;

  function outcomeOf(row: ReadEntry): Outcome {
    const { entry } = row;
    if (entry.notFuel) return leaveOut(row, entry.notFuel, 'skipped');
    const problem = problemWith(row, logFile.countsBack ?? false, today);
    if (problem) return leaveOut(row, problem, 'gap');

    const { distanceUnit = fileUnits.distanceUnit, volumeUnit = fileUnits.volumeUnit } = entry;
    const units = { distanceUnit, volumeUnit };
    const read = toFillUp(row, nextIdentity(), vehicle.id);
    const fillUp = haveSameUnits(units, vehicle) ? read : convertFillUp(read, units, vehicle);
    const key = sameness(fillUp);
    // Our own export repeats a row only where the driver paid the same twice.
    if (seen.has(key) && !entry.exported) {
      repeats++;
      return { kind: 'skipped' };
    }
    seen.add(key);
    return { row, fillUp, ...placeOf(fillUp) };
  }

  const read: Outcome[] = [];
  await eachWithProgress(rows, progress, (row) => read.push(outcomeOf(row)));
  const pairs = pairPurchases(
    held,
    read.flatMap((outcome) => ('fillUp' in outcome ? [outcome.fillUp] : [])),
  );
  const alreadyHeld = new Set(pairs.filter(({ likeness }) => likeness === 'same').map(({ incoming }) => incoming));
  repeats += alreadyHeld.size;
  const outcomes = read.map((outcome): Outcome => {
    if ('kind' in outcome) return outcome;
    if (alreadyHeld.has(outcome.fillUp)) return { kind: 'held', odometer: outcome.row.odometer };
    if (!hasReading(outcome) || !clashesWithHeld(outcome)) return outcome;
    return leaveOut(outcome.row, 'Its date and odometer contradict a fill-up that the vehicle already has', 'gap');
  });
  const rising = longestRise(outcomes.filter((outcome) => 'fillUp' in outcome).filter(hasReading));
  const settled = outcomes.map((outcome) => {
    if ('kind' in outcome) return outcome;
    if (hasReading(outcome) && !rising.has(outcome))
      return leaveOut(outcome.row, 'Odometer must increase with date', 'gap');
    const reason = problemWithNote(outcome.row);
    if (reason) leftOut.push({ line: outcome.row.line, reason });
    return outcome;
  });
  return { fillUps: withMarks(settled, options), repeats, leftOut };
}
