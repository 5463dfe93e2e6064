import { exact, ONE, PLACES, toDecimal, toMoney, whole, type Decimal, type Exact } from '@/domain/numbers/decimal';
import { dividedBy, ratio, ratioOf, round, times, type Ratio } from '@/domain/numbers/ratio';
import { convert, type Units, type VolumeUnit } from '@/domain/numbers/units';

import { hasDerivedPrice, keepPositive, type Purchase } from './price';
import type { FillUp, Reminder, Service } from './records';

/**
 * Converts an amount to six decimals. It snaps to three if that converts back to the same amount, so that going there
 * and back changes nothing.
 */
function scaled(amount: Decimal, factor: Ratio): Exact {
  const value = times(ratioOf(exact(amount)), factor);
  const typed = round(value, 3);
  return round(dividedBy(ratioOf(typed), factor), PLACES) === exact(amount) ? typed : round(value, PLACES);
}

export function convertOdometer(odometer: Decimal, from: Units, to: Units): Decimal {
  return toDecimal(scaled(odometer, convert(ONE, from.distanceUnit, to.distanceUnit)));
}

export function convertVolume(volume: Decimal, from: VolumeUnit, to: VolumeUnit): Decimal {
  return toDecimal(scaled(volume, convert(ONE, from, to)) || 1);
}

export function haveSameUnits(a: Units, b: Units): boolean {
  return a.distanceUnit === b.distanceUnit && a.volumeUnit === b.volumeUnit;
}

/** A larger unit means fewer of them and a higher price for each, so the factor is inverted. */
export function convertUnitPrice(price: Ratio, from: VolumeUnit, to: VolumeUnit): Ratio {
  return times(price, convert(ONE, to, from));
}

/** The total paid never changes. */
export function convertPurchase<Row extends Purchase>(purchase: Row, from: VolumeUnit, to: VolumeUnit): Row {
  if (from === to) return purchase;
  const { pricePerUnit, totalCost } = purchase;
  const volume = convertVolume(purchase.volume, from, to);
  const price = hasDerivedPrice(purchase)
    ? keepPositive(ratio(exact(totalCost!), exact(volume)))
    : pricePerUnit && (scaled(pricePerUnit, convert(ONE, to, from)) || 1);
  return { ...purchase, volume, pricePerUnit: price ? toMoney(price) : null };
}

export function convertFillUp(fillUp: FillUp, from: Units, to: Units): FillUp {
  const odometer = fillUp.odometer && convertOdometer(fillUp.odometer, from, to);
  return { ...convertPurchase(fillUp, from.volumeUnit, to.volumeUnit), odometer };
}

function convertWhole(distance: number, from: Units, to: Units): number {
  return Number(BigInt(round(convert(whole(distance), from.distanceUnit, to.distanceUnit), 0)) / BigInt(ONE));
}

/** Both 19,999 and 20,000 km are 12,427 mi. On the way back, the round one is what the driver will have typed. */
function convertInterval(interval: number, from: Units, to: Units): number {
  const nearest = convertWhole(interval, from, to);
  const rounder = Math.round(nearest / 5) * 5;
  return convertWhole(rounder, to, from) === interval ? rounder : nearest;
}

export function convertReminder(reminder: Reminder, from: Units, to: Units): Reminder {
  const { intervalDistance, firstDueOdometer, startOdometer } = reminder;
  return {
    ...reminder,
    intervalDistance: intervalDistance && convertInterval(intervalDistance, from, to),
    firstDueOdometer: firstDueOdometer && convertOdometer(firstDueOdometer, from, to),
    startOdometer: startOdometer && convertOdometer(startOdometer, from, to),
  };
}

export function convertService(service: Service, from: Units, to: Units): Service {
  return { ...service, odometer: service.odometer && convertOdometer(service.odometer, from, to) };
}
