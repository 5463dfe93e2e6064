import { convertFillUp, convertOdometer, convertUnitPrice, haveSameUnits } from '@/services/domain/conversion';
import type { Day } from '@/services/domain/days';
import { exact, sum, type Exact } from '@/services/domain/decimal';
import { keepPositive } from '@/services/domain/price';
import { ratioOf } from '@/services/domain/ratio';
import type { FillUp, Identity, Vehicle } from '@/services/domain/records';
import { pairPurchases } from '@/services/domain/samePurchase';
import { odometerOf } from '@/services/domain/stops';
import type { Units } from '@/services/domain/units';
import { clashFinder, type Reading } from '@/services/domain/validation';
import { clip, dotted } from '@/utils/text';

import { isBlank } from './cells';
import { contradicting } from './contradictions';
import type { RowFinding } from './findings';
import type { LogFile } from './logFile';
import { markGaps, type Arrival } from './markGaps';
import { mended } from './mendRows';
import { eachWithProgress, type Progress } from './progress';
import type { Mend, ReadEntry } from './readEntries';
import { problemWith, problemWithNote, toFillUp } from './toFillUp';

/** A row that the preview names. */
export interface ListedRow {
  readonly line: number;
  /** Its date and amounts, as the file has them. */
  readonly values: string;
  readonly findings: readonly RowFinding[];
}

/** Which version of a changed fill-up the log is to have. */
export type Keep = 'mine' | 'file' | 'both';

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
  readonly leftOut: readonly ListedRow[];
  readonly leftOutMoney: Exact;
  readonly mended: readonly ListedRow[];
  /** How many fill-ups are lost, or have lost their reading to a contradiction. */
  readonly losses: number;
}

export interface PlanOptions {
  readonly logFile: LogFile;
  /** Of the rows that do not name their own. */
  readonly fileUnits: Units;
  readonly vehicle: Vehicle;
  readonly held: readonly FillUp[];
  /** By line. */
  readonly keeps: ReadonlyMap<number, Keep>;
  nextIdentity(): Identity;
  readonly today: Day;
}

function listedRow({ line, entry }: ReadEntry, findings: readonly RowFinding[]): ListedRow {
  const cells = [entry.date, entry.odometer || entry.trip, entry.volume, entry.total || entry.unitPrice];
  return { line, values: dotted(...cells.map((cell) => cell && clip(cell, 24))), findings };
}

/** In the vehicle's units. */
function fillUpOf(row: ReadEntry, identity: Identity, { logFile, fileUnits, vehicle }: PlanOptions): FillUp {
  const { distanceUnit = fileUnits.distanceUnit, volumeUnit = fileUnits.volumeUnit } = row.entry;
  const units = { distanceUnit, volumeUnit };
  const priceUnit = logFile.priceUnits && !logFile.priceUnits.includes(volumeUnit) && logFile.priceUnits[0];
  const unitPrice =
    row.unitPrice && priceUnit && keepPositive(convertUnitPrice(ratioOf(row.unitPrice), priceUnit, volumeUnit));
  const read = toFillUp(unitPrice ? { ...row, unitPrice } : row, identity, vehicle.id);
  return haveSameUnits(units, vehicle) ? read : convertFillUp(read, units, vehicle);
}

/** For a trips-only file: the readings, in its unit, of the stored fill-ups that its rows pair with by date and volume. */
export function heldReadings(rows: readonly ReadEntry[], options: PlanOptions): Map<ReadEntry, Exact> {
  const { held, vehicle, fileUnits, today } = options;
  const usable = held.length > 0 ? rows.filter((row) => !problemWith(row, today)) : [];
  const rowOf = new Map(usable.map((row) => [fillUpOf(row, vehicle, options), row]));
  const pairs = pairPurchases(held, [...rowOf.keys()]).filter(
    (pair) => pair.likeness === 'same' && pair.held.odometer !== null,
  );
  return new Map(
    pairs.map((pair) => [rowOf.get(pair.incoming)!, exact(convertOdometer(pair.held.odometer!, vehicle, fileUnits))]),
  );
}

/** Gives each row that the log already has its twin, and applies the driver's choice where the two differ. */
function meetTheLog(arrivals: readonly Arrival[], { held, keeps }: PlanOptions) {
  const byFillUp = new Map(arrivals.flatMap((arrival) => (arrival.fillUp ? [[arrival.fillUp, arrival] as const] : [])));
  const changed: ChangedRow[] = [];
  const updated = new Map<string, FillUp>();
  let alreadyHeld = 0;
  for (const { held: mine, incoming: theirs, likeness } of pairPurchases(held, [...byFillUp.keys()])) {
    const arrival = byFillUp.get(theirs)!;
    const { line } = arrival.row;
    const keep = likeness === 'same' ? 'mine' : (keeps.get(line) ?? 'mine');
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
function dropContradictions(arrivals: readonly Arrival[], held: readonly FillUp[], options: PlanOptions): number {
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
    arrival.fillUp = fillUpOf(arrival.row, arrival.fillUp, options);
  }
  return all.length;
}

/** Whether a row that cannot be stored was a purchase of fuel all the same. */
export function wasPurchase({ entry, volume, total, unitPrice }: ReadEntry): boolean {
  return (
    !entry.notFuel && (!!volume || !!total || !!unitPrice || !(isBlank(entry.volume) || /^[0.,]+$/.test(entry.volume)))
  );
}

/** Decides what becomes of one vehicle's rows, given mended and oldest first. */
export async function planVehicle(
  rows: readonly ReadEntry[],
  options: PlanOptions,
  progress: Progress,
): Promise<VehiclePlan> {
  const leftOut: ListedRow[] = [];
  const arrivals: Arrival[] = [];
  await eachWithProgress(rows, progress, (row) => {
    const problem = row.entry.notFuel ? { code: row.entry.notFuel } : problemWith(row, options.today);
    if (problem) leftOut.push(listedRow(row, [problem]));
    if (!problem) arrivals.push({ row, fillUp: fillUpOf(row, options.nextIdentity(), options) });
    else if (wasPurchase(row)) arrivals.push({ row });
  });
  const { alreadyHeld, changed, updated } = meetTheLog(arrivals, options);
  const contradictions = dropContradictions(
    arrivals,
    options.held.map((row) => updated.get(row.id) ?? row),
    options,
  );
  markGaps(arrivals, updated, options);

  const added = arrivals.filter(isNew);
  const lost = arrivals.filter(({ fillUp }) => !fillUp);
  return {
    fillUps: added.map(({ fillUp }) => fillUp),
    updated: [...updated.values()],
    alreadyHeld,
    changed,
    leftOut,
    leftOutMoney: sum(lost.map(({ row }) => row.total ?? 0)),
    mended: added.flatMap(({ row }) => {
      const findings = row.mends.flatMap((mend) => mend.findings).concat(problemWithNote(row) ?? []);
      return findings.length > 0 ? [listedRow(row, findings)] : [];
    }),
    losses: lost.length + contradictions,
  };
}
