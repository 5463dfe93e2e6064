import countryToCurrency from 'country-to-currency';
import type { Locale as DeviceLocale } from 'expo-localization';

import { utcMidnight, type Day } from '@/services/domain/days';
import { toDecimal } from '@/services/domain/decimal';
import { round, type Ratio } from '@/services/domain/ratio';
import type { Vehicle } from '@/services/domain/records';

/** How this device writes things. */
export interface Locale {
  readonly decimalMark: string;
  /** Rewrites plain digits, such as "1234.5", with the local marks. */
  digits(plain: string): string;
  /** Rounds once, half up, and drops trailing zeros down to `minPlaces`. */
  number(value: Ratio, places: number, minPlaces?: number): string;
  /** As `number`, but as it would be typed: plain digits, no grouping. */
  typed(value: Ratio, places: number, minPlaces?: number): string;
  /** "1 tank", "1,200 tanks". */
  count(count: number, noun: string): string;
  withCurrency(amount: string, symbol: string): string;
  date(day: Day): string;
  newVehicle(): Pick<Vehicle, 'distanceUnit' | 'volumeUnit' | 'economyUnit' | 'currency'>;
}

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
  const marks = sample.filter((character) => !DIGIT.test(character));
  const usualDecimal = marks[marks.length - 1]!;
  const decimalMark = device.decimalSeparator ?? usualDecimal;
  // A phone's number format can be set apart from its language.
  const groupMark = decimalMark === usualDecimal ? marks.slice(0, -1)[0] : device.digitGroupingSeparator;
  return {
    decimalMark,
    groupMark: groupMark ?? '',
    groups: marks.length > 4 ? /\B(?=(\d\d)*\d{3}$)/g : /\B(?=(\d{3})+$)/g,
    longestUngrouped: Array.from(intl.format(1234)).length > 4 ? 3 : 4,
    localDigit: digits[0] === '1' ? null : (digit: string) => digits[(Number(digit) + 9) % 10]!,
  };
}

/** Keeps Arabic or Hebrew digits, dates and symbols from reordering the English sentence or the sum around them. */
function isolated(text: string): string {
  return RIGHT_TO_LEFT.test(text) ? `\u200E\u2068${text}\u2069\u200E` : text;
}

function currencySample(tag: string, currency: string): string {
  return new Intl.NumberFormat(tag, { style: 'currency', currency }).format(1).replace(/\p{Cf}/gu, '');
}

function currencySymbol(tag: string, device: DeviceLocale): string {
  const byRegion: Partial<Record<string, string>> = countryToCurrency;
  const code = device.currencyCode ?? byRegion[device.regionCode ?? ''] ?? 'USD';
  const symbol = device.currencySymbol ?? currencySample(tag, code).replace(/\p{Nd}(.\p{Nd}+)?|\s/gu, '');
  return symbol.length <= 3 ? symbol : code;
}

function unitsOfRegion(region: string | null) {
  if (region === 'US') return { distanceUnit: 'mi', volumeUnit: 'galUS', economyUnit: 'mpgUS' } as const;
  if (region === 'GB') return { distanceUnit: 'mi', volumeUnit: 'L', economyUnit: 'mpgUK' } as const;
  return { distanceUnit: 'km', volumeUnit: 'L', economyUnit: 'l100km' } as const;
}

export function createLocale(device: DeviceLocale): Locale {
  // Chromium on Linux can report "en-US@posix", which Intl rejects.
  const tag = device.languageTag.split('@')[0]!;
  const { decimalMark, groupMark, groups, longestUngrouped, localDigit } = numberPattern(tag, device);
  const money = currencySample(tag, 'EUR');
  const symbolFollows = /^\p{Nd}/u.test(money);
  const symbolGap = /\s/.test(money) ? NO_BREAK : '';
  const dates = new Intl.DateTimeFormat(tag, { year: 'numeric', month: 'short', day: 'numeric', timeZone: 'UTC' });

  function digits(plain: string): string {
    const [integer = '', fraction] = plain.split('.');
    const grouped = integer.length > longestUngrouped ? integer.replace(groups, groupMark) : integer;
    const text = fraction ? grouped + decimalMark + fraction : grouped;
    return localDigit ? isolated(text.replace(/\d/g, localDigit)) : text;
  }

  return {
    decimalMark,
    digits,
    number: (value, places, minPlaces = 0) => digits(toDecimal(round(value, places), minPlaces)),
    typed: (value, places, minPlaces = 0) => toDecimal(round(value, places), minPlaces).replace('.', decimalMark),
    count: (count, noun) => `${digits(String(count))} ${noun}${count === 1 ? '' : 's'}`,
    withCurrency: (amount, symbol) =>
      symbolFollows
        ? amount + symbolGap + isolated(symbol)
        : isolated(symbol) + (/\p{L}$/u.test(symbol) ? NO_BREAK : symbolGap) + amount,
    date: (day) => isolated(dates.format(utcMidnight(day))),
    newVehicle: () => ({ ...unitsOfRegion(device.regionCode), currency: currencySymbol(tag, device) }),
  };
}
