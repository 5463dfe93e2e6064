import { exact, ONE, PLACES, toDecimal, toMoney, whole, type Decimal } from './decimal';
import { keepPositive } from './price';
import { round } from './ratio';
import type { FillUp, Reminder, Service } from './records';
import { convert, type Units, type VolumeUnit } from './units';

export function convertOdometer(odometer: Decimal, from: Units, to: Units): Decimal {
  return toDecimal(round(convert(exact(odometer), from.distanceUnit, to.distanceUnit), PLACES));
}

export function convertVolume(volume: Decimal, from: VolumeUnit, to: VolumeUnit): Decimal {
  return toDecimal(keepPositive(convert(exact(volume), from, to)));
}

export function haveSameUnits(a: Units, b: Units): boolean {
  return a.distanceUnit === b.distanceUnit && a.volumeUnit === b.volumeUnit;
}

/** The total paid never changes. */
export function convertFillUp(fillUp: FillUp, from: Units, to: Units): FillUp {
  const { pricePerUnit } = fillUp;
  return {
    ...fillUp,
    odometer: fillUp.odometer && convertOdometer(fillUp.odometer, from, to),
    volume: convertVolume(fillUp.volume, from.volumeUnit, to.volumeUnit),
    // A larger unit means fewer of them and a higher price for each, so the factor is inverted.
    pricePerUnit: pricePerUnit && toMoney(keepPositive(convert(exact(pricePerUnit), to.volumeUnit, from.volumeUnit))),
  };
}

export function convertReminder(reminder: Reminder, from: Units, to: Units): Reminder {
  const { intervalDistance } = reminder;
  if (intervalDistance === null) return reminder;
  const converted = round(convert(whole(intervalDistance), from.distanceUnit, to.distanceUnit), 0);
  return { ...reminder, intervalDistance: Number(BigInt(converted) / BigInt(ONE)) };
}

export function convertService(service: Service, from: Units, to: Units): Service {
  return { ...service, odometer: service.odometer && convertOdometer(service.odometer, from, to) };
}
