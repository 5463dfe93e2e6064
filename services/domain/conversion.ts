import { exact, ONE, PLACES, toDecimal, toMoney, whole, type Decimal } from './decimal';
import { keepPositive } from './price';
import { round } from './ratio';
import type { FillUp, Reminder } from './records';
import { convert, type Units } from './units';

export function convertOdometer(odometer: Decimal, from: Units, to: Units): Decimal {
  return toDecimal(round(convert(exact(odometer), from.distanceUnit, to.distanceUnit), PLACES));
}

export function convertVolume(volume: Decimal, from: Units, to: Units): Decimal {
  return toDecimal(keepPositive(convert(exact(volume), from.volumeUnit, to.volumeUnit)));
}

/** The total paid never changes. */
export function convertFillUp(fillUp: FillUp, from: Units, to: Units): FillUp {
  return {
    ...fillUp,
    odometer: convertOdometer(fillUp.odometer, from, to),
    volume: convertVolume(fillUp.volume, from, to),
    // A larger unit means fewer of them and a higher price for each, so the factor is inverted.
    pricePerUnit: toMoney(keepPositive(convert(exact(fillUp.pricePerUnit), to.volumeUnit, from.volumeUnit))),
  };
}

export function convertReminder(reminder: Reminder, from: Units, to: Units): Reminder {
  const { intervalDistance } = reminder;
  return {
    ...reminder,
    intervalDistance:
      intervalDistance && Number(round(convert(whole(intervalDistance), from.distanceUnit, to.distanceUnit), 0) / ONE),
    lastDoneOdometer: convertOdometer(reminder.lastDoneOdometer, from, to),
  };
}
