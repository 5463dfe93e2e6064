import type { History } from '@/domain/log/history';
import { totalOf } from '@/domain/log/price';
import type { FillUp } from '@/domain/log/records';
import { daysBetween } from '@/domain/numbers/days';
import { exactOfStored, type Exact } from '@/domain/numbers/decimal';

const DAYS_APART = 14;
/** Some riders always buy the same amount. */
const TOTALS_FOR_A_HABIT = 3;

/** Each fill-up with no reading that may be one with a reading, entered again: it has that one's volume and total. */
export function findDuplicates({ fillUps, noReadings }: History): { fillUp: FillUp; twin: FillUp }[] {
  if (noReadings.length === 0) return [];
  const byTotal = new Map<Exact | null, FillUp[]>(noReadings.map(({ newest }) => [totalOf(newest), []]));
  for (const fillUp of fillUps) byTotal.get(fillUp.totalCost && exactOfStored(fillUp.totalCost))?.push(fillUp);
  return noReadings.flatMap(({ newest: fillUp, volume }) => {
    const sameTotal = byTotal.get(totalOf(fillUp))!;
    const isTwin = (other: FillUp) =>
      other.odometer !== null &&
      exactOfStored(other.volume) === volume &&
      Math.abs(daysBetween(other.date, fillUp.date)) <= DAYS_APART;
    const twin = sameTotal.length < TOTALS_FOR_A_HABIT && sameTotal.find(isTwin);
    return twin ? [{ fillUp, twin }] : [];
  });
}
