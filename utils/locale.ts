import { t } from '@lingui/core/macro';
import countryToCurrency from 'country-to-currency';
import type { Locale as DeviceLocale } from 'expo-localization';

import type { DeviceCurrency } from '@/domain/log/currencies';
import type { Vehicle } from '@/domain/log/records';
import { firstOf, utcMidnight, type Day } from '@/domain/numbers/days';
import { toDecimal } from '@/domain/numbers/decimal';
import { round, type Ratio } from '@/domain/numbers/ratio';

import { countText, type Noun } from './counts';

/** How this device writes things. */
export interface Locale {
  readonly decimalSeparator: string;
  readonly groupSeparator: string;
  readonly currency: DeviceCurrency;
  readonly paper: 'a4' | 'letter';
  /** For a native date picker. */
  readonly language: string;
  /** Rewrites plain digits, such as "1234.5", with the local separators. */
  digits(plain: string): string;
  /** Rounds once, half up, and drops trailing zeros down to `minPlaces`. */
  number(value: Ratio, places: number, minPlaces?: number): string;
  /** As `number`, but as it would be typed: plain digits, no grouping. */
  typed(value: Ratio, places: number, minPlaces?: number): string;
  /** "1,200" */
  integer(count: number): string;
  /** "1 tank", "1,200 tanks", for a caption or a list. A sentence has a plural of its own. */
  count(count: number, noun: Noun): string;
  percent(value: Ratio): string;
  withCurrency(amount: string, symbol: string): string;
  /** Dates are in the Gregorian calendar, as the periods and Android's date picker are. */
  date(day: Day): string;
  /** With the time of day, where the device is. */
  moment(moment: Date): string;
  /** Of "2026-03": "March 2026", "Mar" or "M". */
  month(month: string, length: keyof typeof MONTH_FORMATS): string;
  year(year: string): string;
  newVehicle(): Pick<Vehicle, 'distanceUnit' | 'volumeUnit' | 'economyUnit' | 'currency'>;
}

const DATE_FORMAT = { year: 'numeric', month: 'short', day: 'numeric' } as const;

const MONTH_FORMATS = {
  long: { month: 'long', year: 'numeric' },
  short: { month: 'short' },
  narrow: { month: 'narrow' },
} as const;

const NO_BREAK = '\u00A0';
const RIGHT_TO_LEFT = /[\u0590-\u08FF]/;
const DIGIT = /\p{Nd}/u;

/**
 * Intl is asked only to write samples, and the pattern is read from those. It takes floats, which must
 * decide no digit, and Hermes has no `formatToParts` on iOS.
 */
function numberPattern(tag: string, device: DeviceLocale) {
  const intl = new Intl.NumberFormat(tag);
  const sample = Array.from(intl.format(1234567890.5));
  const digits = sample.filter((character) => DIGIT.test(character));
  const separators = sample.filter((character) => !DIGIT.test(character));
  const usualDecimal = separators[separators.length - 1]!;
  const decimalSeparator = device.decimalSeparator ?? usualDecimal;
  // A phone's number format can be set apart from its language.
  const groupSeparator = decimalSeparator === usualDecimal ? separators.slice(0, -1)[0] : device.digitGroupingSeparator;
  return {
    decimalSeparator,
    groupSeparator: groupSeparator ?? '',
    groups: separators.length > 4 ? /\B(?=(\d\d)*\d{3}$)/g : /\B(?=(\d{3})+$)/g,
    longestUngrouped: Array.from(intl.format(1234)).length > 4 ? 3 : 4,
    localDigit: digits[0] === '1' ? null : (digit: string) => digits[(Number(digit) + 9) % 10]!,
  };
}

/** Keeps Arabic or Hebrew digits, dates and symbols from reordering the sentence or the sum around them. */
function isolated(text: string): string {
  return RIGHT_TO_LEFT.test(text) ? `\u200E\u2068${text}\u2069\u200E` : text;
}

function currencySample(tag: string, currency: string): string {
  return new Intl.NumberFormat(tag, { style: 'currency', currency }).format(1).replace(/\p{Cf}/gu, '');
}

function deviceCurrencyOf(tag: string, device: DeviceLocale): Locale['currency'] {
  const byRegion: Partial<Record<string, string>> = countryToCurrency;
  const code = device.currencyCode ?? byRegion[device.regionCode ?? ''] ?? null;
  const sample = currencySample(tag, code ?? 'USD');
  const symbol = device.currencySymbol ?? sample.replace(/\p{Nd}(.\p{Nd}+)?|\s/gu, '');
  const places = sample.match(/\p{Nd}/gu)!.length - 1;
  return { code, symbol: symbol.length <= 3 ? symbol : (code ?? 'USD'), places };
}

const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'VE', 'CR', 'GT', 'PA', 'PR', 'SV', 'NI', 'BZ'];
const KM_PER_LITRE_REGIONS = ['JP', 'IN', 'ID', 'BR', 'MX'];

function unitsOfRegion(region: string | null) {
  if (region === 'US') return { distanceUnit: 'mi', volumeUnit: 'galUS', economyUnit: 'mpgUS' } as const;
  if (region === 'GB') return { distanceUnit: 'mi', volumeUnit: 'L', economyUnit: 'mpgUK' } as const;
  const economyUnit = KM_PER_LITRE_REGIONS.includes(region ?? '') ? 'kmL' : 'l100km';
  return { distanceUnit: 'km', volumeUnit: 'L', economyUnit } as const;
}

function inGregorian(tag: string): string {
  const [language, keys] = tag.split('-u-');
  const numbering = /(?:^|-)(nu-\w+)/.exec(keys ?? '')?.[1];
  return `${language}-u-ca-gregory${numbering ? `-${numbering}` : ''}`;
}

/** Writes days, making the formatter only once it is needed. */
function dayWriter(tag: string, options: Intl.DateTimeFormatOptions): (day: Day) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (day) => {
    format ??= new Intl.DateTimeFormat(inGregorian(tag), { ...options, timeZone: 'UTC' });
    return isolated(format.format(utcMidnight(day)));
  };
}

/** A language that was chosen for this app alone may have no region, and so no currency. It takes those of the first that has. */
export function withRegion(locales: readonly [DeviceLocale, ...DeviceLocale[]]): DeviceLocale {
  const [first] = locales;
  const regional = locales.find(({ regionCode }) => regionCode) ?? first;
  if (regional === first) return first;
  return { ...regional, languageTag: `${first.languageTag.split('-')[0]}-${regional.regionCode}` };
}

export function createLocale(device: DeviceLocale): Locale {
  // Chromium on Linux can report "en-US@posix", which Intl rejects.
  const tag = device.languageTag.split('@')[0]!;
  const { decimalSeparator, groupSeparator, groups, longestUngrouped, localDigit } = numberPattern(tag, device);
  const money = currencySample(tag, 'EUR');
  const symbolFollows = /^\p{Nd}/u.test(money);
  const currency = deviceCurrencyOf(tag, device);
  // A currency that is written as its code has a space even where symbols have none.
  const symbolGap = [money, currencySample(tag, currency.code ?? 'EUR')].every((sample) => /\s/.test(sample))
    ? NO_BREAK
    : '';
  const months = {
    long: dayWriter(tag, MONTH_FORMATS.long),
    short: dayWriter(tag, MONTH_FORMATS.short),
    narrow: dayWriter(tag, MONTH_FORMATS.narrow),
  };
  const inLocalDigits = (text: string) => (localDigit ? isolated(text.replace(/\d/g, localDigit)) : text);

  function digits(plain: string): string {
    const [integer = '', fraction] = plain.split('.');
    const grouped = integer.length > longestUngrouped ? integer.replace(groups, groupSeparator) : integer;
    return inLocalDigits(fraction ? grouped + decimalSeparator + fraction : grouped);
  }

  const number: Locale['number'] = (value, places, minPlaces = 0) => digits(toDecimal(round(value, places), minPlaces));
  const integer = (count: number) => digits(String(count));

  return {
    decimalSeparator,
    groupSeparator,
    currency,
    paper: LETTER_REGIONS.includes(device.regionCode ?? '') ? 'letter' : 'a4',
    language: tag.split('-u-')[0]!,
    digits,
    number,
    integer,
    typed: (value, places, minPlaces = 0) => toDecimal(round(value, places), minPlaces).replace('.', decimalSeparator),
    count: (count, noun) => countText(count, integer(count), noun),
    percent: (value) => t`${{ number: number(value, 1) }}%`,
    withCurrency: (amount, symbol) =>
      symbolFollows
        ? amount + symbolGap + isolated(symbol)
        : isolated(symbol) + (/\p{L}$/u.test(symbol) ? NO_BREAK : symbolGap) + amount,
    date: dayWriter(tag, DATE_FORMAT),
    moment: (moment) =>
      isolated(
        new Intl.DateTimeFormat(inGregorian(tag), { ...DATE_FORMAT, hour: 'numeric', minute: '2-digit' }).format(
          moment,
        ),
      ),
    month: (month, length) => months[length](firstOf(month)),
    year: inLocalDigits,
    newVehicle: () => ({ ...unitsOfRegion(device.regionCode), currency: currency.symbol }),
  };
}
