import { dayNumber } from '@/domain/numbers/days';
import { exceeds } from '@/domain/numbers/outliers';

import type { FillUp } from './records';

/** A fill-up's numbers as floats, for telling whether two in the same units are one purchase. */
export interface PurchaseNumbers {
  readonly day: number;
  readonly odometer: number | null;
  readonly volume: number;
  readonly total: number | null;
}

export function numbersOf({ date, odometer, volume, totalCost }: FillUp): PurchaseNumbers {
  return {
    day: dayNumber(date),
    odometer: odometer === null ? null : Number(odometer),
    volume: Number(volume),
    total: totalCost === null ? null : Number(totalCost),
  };
}

export const isOneReading = (a: number, b: number) => !exceeds(Math.max(a, b), Math.min(a, b) + 1);

/** Within 0.02, or 0.2%. */
export function isOneVolume(a: number, b: number): boolean {
  const most = Math.max(a, b);
  return !exceeds(most, Math.min(a, b) + Math.max(0.02, most / 500));
}

/** The date and the volume agree, and so does the reading if both have one. */
export function isSamePurchase(a: PurchaseNumbers, b: PurchaseNumbers): boolean {
  const readingsAgree = a.odometer === null || b.odometer === null || isOneReading(a.odometer, b.odometer);
  return a.day === b.day && readingsAgree && isOneVolume(a.volume, b.volume);
}
