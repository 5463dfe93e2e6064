import type { Exact } from '@/services/domain/decimal';
import { ratioOf, type Ratio } from '@/services/domain/ratio';
import type { Vehicle } from '@/services/domain/records';
import { economy, type EconomyUnit, type Run, type Units } from '@/services/domain/units';

import { UNIT_LABELS, UNIT_WORDS } from './labels';
import type { Locale } from './locale';

export interface EconomyText {
  /** "6.0" */
  value: string;
  /** "6.0 L/100km" */
  text: string;
  /** "6.0 litres per 100 kilometres" */
  spoken: string;
}

/** Writes one vehicle's amounts. The number of decimals for each kind of amount is decided here. */
export function createFormats(locale: Locale, vehicle: Units & Pick<Vehicle, 'currency'>) {
  const distanceUnit = UNIT_LABELS[vehicle.distanceUnit];
  const volumeUnit = UNIT_LABELS[vehicle.volumeUnit];
  const price = (value: Ratio, places: number, minPlaces: number) =>
    locale.withCurrency(locale.number(value, places, minPlaces), vehicle.currency);
  const distanceValue = (amount: Exact) => locale.number(ratioOf(amount), 1);
  const distance = (amount: Exact) => `${distanceValue(amount)} ${distanceUnit}`;
  const volume = (amount: Exact) => `${locale.number(ratioOf(amount), 3)} ${volumeUnit}`;

  return {
    distanceUnit,
    volumeUnit,
    distanceValue,
    distance,
    volume,
    run: (run: Run) => `${distance(run.distance)} on ${volume(run.volume)}`,
    money: (amount: Exact | Ratio) => price(typeof amount === 'bigint' ? ratioOf(amount) : amount, 2, 2),
    unitPrice: (value: Ratio) => `${price(value, 3, 2)} per ${volumeUnit}`,
    costPerDistance: (value: Ratio) => price(value, 3, 3),
    percent: (value: Ratio) => `${locale.number(value, 1)}%`,
    /** Unrounded, for a sum that the driver may check on a calculator. */
    operand: (amount: Exact, minPlaces = 0) => locale.number(ratioOf(amount), 6, minPlaces),
    economy(run: Run, unit: EconomyUnit): EconomyText {
      const value = locale.number(economy(run, vehicle, unit), 1, 1);
      return { value, text: `${value} ${UNIT_LABELS[unit]}`, spoken: `${value} ${UNIT_WORDS[unit]}` };
    },
    digits: locale.digits,
    date: locale.date,
    count: locale.count,
  };
}

export type Formats = ReturnType<typeof createFormats>;
