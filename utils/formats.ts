import { t } from '@lingui/core/macro';

import { currencyOf } from '@/domain/log/currencies';
import type { Vehicle } from '@/domain/log/records';
import { addMonths, daysBetween, wholeMonthsBetween, type Day } from '@/domain/numbers/days';
import { ONE, type Exact } from '@/domain/numbers/decimal';
import { ratioOf, round, type Ratio } from '@/domain/numbers/ratio';
import { economy, type EconomyUnit, type FuelUse, type Units, type VolumeUnit } from '@/domain/numbers/units';

import type { Locale } from './locale';
import { clip } from './text';
import { UNIT_LABELS, UNIT_WORDS } from './unitLabels';

export interface EconomyText {
  /** "6.0" */
  value: string;
  /** "6.0 L/100km" */
  text: string;
  /** "6.0 litres per 100 kilometres" */
  spoken: string;
}

/** Longer spans are written in months, and then in years. */
const MOST_DAYS = 99;
const MOST_MONTHS = 23;

/** "12 days", "5 months", "2 years 3 months". Whole months are counted, so that time left is never overstated. */
function spanText(from: Day, to: Day, { count }: Locale): string {
  const days = daysBetween(from, to);
  if (days <= MOST_DAYS) return count(days, 'day');
  const months = wholeMonthsBetween(from, to);
  if (months <= MOST_MONTHS) return count(months, 'month');
  const years = Math.floor(months / 12);
  const rest = wholeMonthsBetween(addMonths(from, years * 12), to);
  return rest > 0 ? t`${{ years: count(years, 'year') }} ${{ months: count(rest, 'month') }}` : count(years, 'year');
}

/** Writes one vehicle's amounts. The number of decimals for each kind of amount is decided here. */
function formatsOf(locale: Locale, vehicle: Units & Pick<Vehicle, 'currency'>) {
  // These outlive a change of language, so they hold no words.
  const distanceUnit = () => UNIT_LABELS[vehicle.distanceUnit];
  const volumeUnit = () => UNIT_LABELS[vehicle.volumeUnit];
  const currency = clip(vehicle.currency, 6);
  const moneyPlaces = currencyOf(vehicle.currency, locale.currency).places;
  const isWhole = moneyPlaces === 0;
  const price = (value: Ratio, places: number, minPlaces: number) =>
    locale.withCurrency(locale.number(value, places, minPlaces), currency);
  // A distance that would read as 0 gets the odometer's second decimal.
  function distanceValue(amount: Exact | Ratio): string {
    const value = typeof amount === 'object' ? amount : ratioOf(amount);
    return locale.number(value, round(value, 1) === 0 ? 2 : 1);
  }
  const distance = (amount: Exact | Ratio) => `${distanceValue(amount)} ${distanceUnit()}`;
  const volume = (amount: Exact) => `${locale.number(ratioOf(amount), 3)} ${volumeUnit()}`;
  const priceValue = (value: Ratio) => price(value, isWhole ? 1 : 3, moneyPlaces);

  return {
    get distanceUnit() {
      return distanceUnit();
    },
    get volumeUnit() {
      return volumeUnit();
    },
    currency,
    distanceValue,
    distance,
    reading: (odometer: Exact | null) => (odometer === null ? t`No reading` : distance(odometer)),
    volume,
    /** Of many fill-ups, where a third decimal would be noise. */
    volumeSum: (amount: Exact) =>
      amount < 100 * ONE ? volume(amount) : `${locale.number(ratioOf(amount), 1)} ${volumeUnit()}`,
    moneyPlaces,
    fuelUse: (fuelUse: FuelUse) =>
      t({
        message: `${{ distance: distance(fuelUse.distance) }} on ${{ volume: volume(fuelUse.volume) }}`,
        comment: 'A distance driven, and the fuel that it took.',
      }),
    /** A total or a sum of totals. Only an entered one can have a third decimal, which is never hidden. */
    money(amount: Exact): string {
      const value = ratioOf(amount);
      const places = round(value, 3) === round(value, 2) ? moneyPlaces : 3;
      return price(value, places, places);
    },
    projectedMoney: (value: Ratio) => price(value, moneyPlaces, moneyPlaces),
    priceValue,
    /** As it would be typed. */
    typedPrice: (value: Ratio) => locale.typed(value, 3, moneyPlaces),
    unitPrice: (value: Ratio) => t`${{ price: priceValue(value) }} per ${{ unit: volumeUnit() }}`,
    costPerDistance: (value: Ratio) => (isWhole ? price(value, 1, 1) : price(value, 3, 3)),
    percent: locale.percent,
    /** The amounts of a sum that the driver may check on a calculator: with 3 decimals, unless its answer needs them all. */
    operands<const Amounts extends readonly Exact[]>(amounts: Amounts, answer: (amounts: Amounts) => string) {
      const short = amounts.map((amount) => round(ratioOf(amount), 3) || amount) as unknown as Amounts;
      const shown = answer(short) === answer(amounts) ? short : amounts;
      return shown.map((amount) => locale.number(ratioOf(amount), 6)) as { [Index in keyof Amounts]: string };
    },
    moneyOperand: (amount: Exact) => locale.number(ratioOf(amount), 6, moneyPlaces),
    economy(fuelUse: FuelUse, unit: EconomyUnit): EconomyText {
      const value = locale.number(economy(fuelUse, vehicle, unit), 1, 1);
      return { value, text: `${value} ${UNIT_LABELS[unit]}`, spoken: `${value} ${UNIT_WORDS[unit]}` };
    },
    span: (from: Day, to: Day) => spanText(from, to, locale),
    digits: locale.digits,
    date: locale.date,
    month: locale.month,
    integer: locale.integer,
    count: locale.count,
  };
}

export interface Formats extends ReturnType<typeof formatsOf> {
  /** For a fill-up that was bought in another unit. */
  inUnit(volumeUnit: VolumeUnit): Formats;
}

export function createFormats(locale: Locale, vehicle: Units & Pick<Vehicle, 'currency'>): Formats {
  return Object.assign(formatsOf(locale, vehicle), {
    inUnit: (volumeUnit: VolumeUnit) => createFormats(locale, { ...vehicle, volumeUnit }),
  });
}
