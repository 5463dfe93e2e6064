import type { FillUp } from '@/domain/log/records';
import type { Day } from '@/domain/numbers/days';
import { subtract } from '@/domain/numbers/decimal';
import { compare, ratio } from '@/domain/numbers/ratio';
import type { LogFile } from '@/services/transfer/import/logFile';
import type { Arrival } from '@/services/transfer/import/records/makeRecords';
import type { ValueRow } from '@/services/transfer/import/rows/readValues';

const LONGEST_STEP_PER_TRIP = ratio(3, 2);

/**
 * Marks the fill-up after each purchase that cannot be stored, so that no false tank appears. Gives the days of those
 * purchases, since the next fill-up may be a stored one.
 */
export function markGaps(arrivals: readonly Arrival[], logFile: LogFile, held: readonly FillUp[]): Day[] {
  const heldDays = new Set(held.map(({ date }) => date));
  const lostOn: Day[] = [];
  let followsLoss = false;
  let previous: ValueRow | undefined;
  for (const arrival of arrivals) {
    const { row, fillUp } = arrival;
    if (!fillUp) {
      // The driver may have logged that purchase by hand.
      if (row.date && !heldDays.has(row.date)) followsLoss = lostOn.push(row.date) > 0;
      continue;
    }
    const step = previous?.odometer && row.odometer ? subtract(row.odometer, previous.odometer) : 0;
    const outrunsTrip =
      !!logFile.checksTrips && !!row.trip && compare(ratio(step, row.trip), LONGEST_STEP_PER_TRIP) > 0;
    // Nothing can be missing before the start of a log.
    const startsLog = !previous && !row.entry.exported && !held.some(({ date }) => date < fillUp.date);
    const missedBefore = !startsLog && (fillUp.missedBefore || followsLoss || outrunsTrip);
    if (missedBefore !== fillUp.missedBefore) arrival.fillUp = { ...fillUp, missedBefore };
    [followsLoss, previous] = [false, row];
  }
  return lostOn;
}
