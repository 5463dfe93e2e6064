import { readingsAround, type History } from '@/domain/log/history';
import { othersAt } from '@/domain/log/placement';
import type { FillUp, Vehicle } from '@/domain/log/records';
import { isSamePurchase, numbersOf } from '@/domain/log/samePurchase';
import { odometerOf } from '@/domain/log/stops';
import { exact, type Exact } from '@/domain/numbers/decimal';

import { hasSameNumbers } from './confirmation';

/** Something to ask about while saving. Unlike a doubt, it is not shown again afterwards. */
export type Warning =
  | { readonly kind: 'overCapacity'; readonly volume: Exact; readonly capacity: Exact }
  /** `other` is the same purchase, or another at the same reading. */
  | { readonly kind: 'duplicate'; readonly other: FillUp; readonly isRepeat: boolean }
  /** `other` is of the same day, and has a higher reading. */
  | { readonly kind: 'belowSameDay'; readonly other: FillUp };

/** Another fill-up that is the same purchase as one in the history. */
export function repeatedBy(history: History, fillUp: FillUp): FillUp | undefined {
  return history.fillUps.find(
    (other) =>
      other.date === fillUp.date && other.id !== fillUp.id && isSamePurchase(numbersOf(other), numbersOf(fillUp)),
  );
}

/** A fill-up of the same day with a higher reading, unless this one was already stored below it. */
function aboveOnSameDay(history: History, fillUp: FillUp, stored: FillUp | undefined): FillUp | undefined {
  const odometer = odometerOf(fillUp);
  const above = odometer === null ? undefined : readingsAround(history, odometer).above;
  if (above?.date !== fillUp.date) return undefined;
  const wasBelow = stored && (odometerOf(stored) ?? Infinity) <= above.odometer;
  return wasBelow ? undefined : above.newest;
}

/** For a fill-up in the history that saving it would leave. */
export function warningsFor(
  fillUp: FillUp,
  stored: FillUp | undefined,
  history: History,
  { tankCapacity }: Pick<Vehicle, 'tankCapacity'>,
): Warning[] {
  if (stored && hasSameNumbers(stored, fillUp)) return [];
  const warnings: Warning[] = [];
  const volume = exact(fillUp.volume);
  const capacity = tankCapacity && exact(tankCapacity);
  if (capacity && BigInt(volume) * 10n > BigInt(capacity) * 11n) {
    warnings.push({ kind: 'overCapacity', volume, capacity });
  }
  const repeated = repeatedBy(history, fillUp);
  const other = repeated ?? othersAt(history, fillUp)[0];
  if (other) warnings.push({ kind: 'duplicate', other, isRepeat: !!repeated });
  const above = aboveOnSameDay(history, fillUp, stored);
  if (above) warnings.push({ kind: 'belowSameDay', other: above });
  return warnings;
}
