import { daysBetween } from '@/domain/numbers/days';
import { exact, ONE, subtract, type Decimal, type Exact } from '@/domain/numbers/decimal';
import { exceeds } from '@/domain/numbers/outliers';
import { approximate } from '@/domain/numbers/ratio';
import { METRIC_SIZE, type DistanceUnit } from '@/domain/numbers/units';

import type { Reading } from './validation';

export const JUMP_KM = 3000;

const MOST_KM_A_DAY = 2500;

export const fromKm = (km: number, unit: DistanceUnit) => (km * ONE) / approximate(METRIC_SIZE[unit]);

/**
 * An odometer jump: over 3,000 km a fill-up between two readings. It is a typo if nobody could drive that far in the
 * time.
 */
export function jumpBetween(from: Reading, to: Reading, unit: DistanceUnit, stopCount = 1) {
  const distance = subtract(to.odometer, from.odometer);
  const isOver = (km: number) => exceeds(Number(distance), fromKm(km, unit));
  if (!isOver(JUMP_KM * stopCount)) return null;
  return { distance, isTypo: isOver(MOST_KM_A_DAY * (Math.abs(daysBetween(from.date, to.date)) + 1)) };
}

/** Every reading that is this one with one digit removed. */
export function withoutADigit(odometer: Decimal): Exact[] {
  const [integer = '', fraction = '0'] = odometer.split('.');
  const shorter = Array.from(integer, (_, i) => integer.slice(0, i) + integer.slice(i + 1)).filter(Boolean);
  return [...new Set(shorter)].map((digits) => exact(`${digits}.${fraction}`));
}
