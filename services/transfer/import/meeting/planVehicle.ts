import type { FillUp } from '@/domain/log/records';
import { pairPurchases } from '@/domain/log/samePurchase';
import { odometerOf } from '@/domain/log/stops';
import { clashFinder, type Reading } from '@/domain/log/validation';
import { sum, type Exact } from '@/domain/numbers/decimal';
import type { Keep, VehicleAnswers } from '@/services/transfer/import/answers';
import type { ListedRow } from '@/services/transfer/import/findings';
import { listedRow, type Arrival, type IncomingVehicle } from '@/services/transfer/import/records/makeRecords';
import { fillUpOf, problemWithNote, type Target } from '@/services/transfer/import/records/toFillUp';
import { mended } from '@/services/transfer/import/rows/mendRows';
import type { Mend } from '@/services/transfer/import/rows/readValues';

import { contradicting } from './contradictions';
import { markGaps } from './markGaps';

export interface ChangedRow {
  readonly line: number;
  readonly mine: FillUp;
  readonly theirs: FillUp;
  readonly keep: Keep;
}

export interface VehiclePlan {
  readonly fillUps: readonly FillUp[];
  /** Stored fill-ups that take the file's version, or a missed mark. */
  readonly updated: readonly FillUp[];
  readonly alreadyHeld: number;
  readonly changed: readonly ChangedRow[];
  readonly leftOutMoney: Exact;
  readonly mended: readonly ListedRow[];
  /** How many fill-ups are lost, or have lost their reading to a contradiction. */
  readonly losses: number;
}

/** Gives each row that the log already has its twin, and applies the driver's choice where the two differ. */
function pairWithHeld(arrivals: readonly Arrival[], held: readonly FillUp[], keeps: VehicleAnswers['keeps']) {
  const byFillUp = new Map(arrivals.flatMap((arrival) => (arrival.fillUp ? [[arrival.fillUp, arrival] as const] : [])));
  const changed: ChangedRow[] = [];
  const updated = new Map<string, FillUp>();
  let alreadyHeld = 0;
  for (const { held: mine, incoming: theirs, likeness } of pairPurchases(held, [...byFillUp.keys()])) {
    const arrival = byFillUp.get(theirs)!;
    const { line } = arrival.row;
    const keep = likeness === 'same' ? 'mine' : (keeps?.get(line) ?? 'mine');
    if (likeness === 'same') alreadyHeld++;
    else changed.push({ line, mine, theirs, keep });
    if (keep !== 'both') arrival.twin = mine;
    if (keep === 'file')
      updated.set(mine.id, { ...theirs, id: mine.id, createdAt: mine.createdAt, note: theirs.note ?? mine.note });
  }
  return { alreadyHeld, changed: changed.sort((a, b) => a.line - b.line), updated };
}

const isNew = (arrival: Arrival): arrival is Arrival & { fillUp: FillUp } => !!arrival.fillUp && !arrival.twin;
const readingOf = (fillUp: FillUp): Reading[] =>
  fillUp.odometer === null ? [] : [{ date: fillUp.date, odometer: odometerOf(fillUp)! }];

/** Takes the reading from each new fill-up that contradicts the log or the rest of the file, and says how many. */
function dropContradictions(arrivals: readonly Arrival[], held: readonly FillUp[], target: Target): number {
  const clashesWithHeld = clashFinder(held.flatMap(readingOf));
  let fuelSoFar = 0;
  const readings = arrivals.flatMap((arrival) => {
    fuelSoFar += Number(arrival.fillUp?.volume ?? 0);
    return isNew(arrival) ? readingOf(arrival.fillUp).map((reading) => ({ ...reading, fuelSoFar, arrival })) : [];
  });
  const clashing = new Set(held.length > 0 ? readings.filter(clashesWithHeld) : []);
  const all = [...clashing, ...contradicting(readings.filter((reading) => !clashing.has(reading)))];
  for (const reading of all) {
    const { arrival } = reading;
    const cell = arrival.row.entry.odometer;
    const mend: Mend = {
      findings: [{ code: clashing.has(reading) ? 'clashesWithLog' : 'clashesWithRows' }],
      original: cell && `odometer ${cell}`,
    };
    arrival.row = mended(arrival.row, { odometer: null }, mend);
    arrival.fillUp = fillUpOf(arrival.row, arrival.fillUp, target);
  }
  return all.length;
}

/** Decides what becomes of one vehicle's fill-ups, beside those that it already holds. */
export function planVehicle(incoming: IncomingVehicle, held: readonly FillUp[]): VehiclePlan {
  const arrivals = incoming.arrivals!;
  const { alreadyHeld, changed, updated } = pairWithHeld(arrivals, held, incoming.said.keeps);
  const contradictions = dropContradictions(
    arrivals,
    held.map((row) => updated.get(row.id) ?? row),
    incoming,
  );
  markGaps(arrivals, updated, { logFile: incoming.logFile, held });

  const added = arrivals.filter(isNew);
  const lost = arrivals.filter(({ fillUp }) => !fillUp);
  return {
    fillUps: added.map(({ fillUp }) => fillUp),
    updated: [...updated.values()],
    alreadyHeld,
    changed,
    leftOutMoney: sum(lost.map(({ row }) => row.total ?? 0)),
    mended: added.flatMap(({ row }) => {
      const findings = row.mends.flatMap((mend) => mend.findings).concat(problemWithNote(row) ?? []);
      return findings.length > 0 ? [listedRow(row, findings)] : [];
    }),
    losses: lost.length + contradictions,
  };
}
