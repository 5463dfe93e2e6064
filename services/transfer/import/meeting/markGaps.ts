import type { FillUp } from '@/domain/log/records';
import type { Day } from '@/domain/numbers/days';
import { subtract, type Exact } from '@/domain/numbers/decimal';
import { compare, ratio } from '@/domain/numbers/ratio';
import type { LogFile } from '@/services/transfer/import/logFile';
import type { Arrival } from '@/services/transfer/import/records/makeRecords';

const LONGEST_STEP_PER_TRIP = ratio(3, 2);

/** Marks the fill-up after each gap, whether new or stored, so that no false tank appears. */
export function markGaps(
  arrivals: readonly Arrival[],
  updated: Map<string, FillUp>,
  { logFile, held }: { logFile: LogFile; held: readonly FillUp[] },
): void {
  const twins = new Set(arrivals.map(({ twin }) => twin));
  const unpaired = held.filter((row) => !twins.has(row)).sort((a, b) => (a.date < b.date ? -1 : 1));
  const unpairedDays = new Set(unpaired.map(({ date }) => date));
  const markStored = (row: FillUp) =>
    row.missedBefore || updated.set(row.id, { ...(updated.get(row.id) ?? row), missedBefore: true });
  let gapOn: Day | null = null;
  let previous: Exact | null = null;
  let hasStarted = false;
  for (const arrival of [...arrivals, undefined]) {
    const storedNext = gapOn && unpaired.find(({ date }) => date > gapOn! && (!arrival || date < arrival.row.date!));
    if (storedNext && (hasStarted || storedNext !== unpaired[0])) markStored(storedNext);
    if (storedNext) gapOn = null;
    if (!arrival) break;

    const { row, fillUp, twin } = arrival;
    if (!fillUp) {
      // The driver may have logged that purchase by hand.
      if (row.date && !unpairedDays.has(row.date)) gapOn = row.date;
      continue;
    }
    const step = previous === null || row.odometer === null ? 0 : subtract(row.odometer, previous);
    const outrunsTrip =
      !!logFile.checksTrips && !!row.trip && compare(ratio(step, row.trip), LONGEST_STEP_PER_TRIP) > 0;
    // Nothing can be missing before the start of a log.
    const startsLog = !hasStarted && !row.entry.exported && !unpaired.some(({ date }) => date <= fillUp.date);
    const missedBefore = !startsLog && (fillUp.missedBefore || gapOn !== null || outrunsTrip);
    if (twin && gapOn && !startsLog) markStored(twin);
    if (!twin && missedBefore !== fillUp.missedBefore) arrival.fillUp = { ...fillUp, missedBefore };
    [gapOn, previous, hasStarted] = [null, row.odometer, true];
  }
}
