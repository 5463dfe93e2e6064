import type { TypedPrice } from '@/domain/log/priceMeanings';
import { amountProblem, type AmountKind } from '@/domain/log/validation';
import type { Exact } from '@/domain/numbers/decimal';

import { asDecimal, asThousands, simplify, splitDigits } from './digits';
import type { Locale } from './locale';

interface TypingRules {
  readonly places: number;
  /** How "1,234" and "1.234" are read. `byDevice` trusts the device's decimal separator and asks about the other. */
  readonly thousandShape: 'thousands' | 'decimals' | 'byDevice';
}

export const TYPING_RULES: Record<AmountKind, TypingRules> = {
  odometer: { places: 2, thousandShape: 'thousands' },
  volume: { places: 3, thousandShape: 'decimals' },
  price: { places: 3, thousandShape: 'byDevice' },
  cost: { places: 3, thousandShape: 'byDevice' },
  interval: { places: 0, thousandShape: 'thousands' },
  months: { places: 0, thousandShape: 'thousands' },
};

export type TypingError =
  | { error: 'required' | 'too small' | 'too large' | 'too many decimals' | 'hundredths in a total' }
  | { error: 'not a number'; stray?: string };

export type TypedNumber = { value: Exact } | { ask: [asDecimals: Exact, asThousands: Exact] } | TypingError;

/** A lone apostrophe is a decimal point in Spain and groups thousands in Switzerland, so it is read as a foreign separator is. */
function withApostropheAsSeparator(text: string, deviceSeparator: string): string {
  return text.replace(/^(\D*\d+)['\u2019](\d+[^\d.,'\u2019]*)$/, `$1${deviceSeparator === ',' ? '.' : ','}$2`);
}

export function readTypedNumber(typed: string, kind: AmountKind, deviceSeparator: string): TypedNumber {
  const { places, thousandShape } = TYPING_RULES[kind];
  const signed = simplify(withApostropheAsSeparator(typed, deviceSeparator));
  if (signed === '') return { error: 'required' };
  const text = signed.replace(/^[-\u2212]/, '');
  const stray = /\p{L}{1,10}|[^\d., ]/u.exec(text)?.[0];
  if (stray) return { error: 'not a number', stray };
  const digits = splitDigits(text);
  if (!digits) return { error: 'not a number' };
  if (text !== signed) return { error: 'too small' };

  if (digits.mayBeThousands && thousandShape === 'byDevice' && digits.separator !== simplify(deviceSeparator)) {
    return { ask: [asDecimal(digits, places), asThousands(digits)] };
  }
  const isThousands = digits.mayBeThousands && thousandShape === 'thousands';
  if (!isThousands && /[1-9]/.test(digits.fraction.slice(places))) return { error: 'too many decimals' };
  const value = isThousands ? asThousands(digits) : asDecimal(digits, places);
  const error = amountProblem(value, kind);
  return error ? { error } : { value };
}

/** The longest symbol that fits goes, so that "R$" leaves no "R". A point after its letters is part of it, as in "Rp.". */
function withoutSymbol(text: string, symbols: readonly string[]): string {
  const lower = text.toLowerCase();
  const plain = symbols.map((symbol) => simplify(symbol.normalize('NFKC')).toLowerCase().replace(/\.$/, ''));
  for (const symbol of plain.filter((one) => /[^\d., ]/.test(one)).sort((a, b) => b.length - a.length)) {
    if (lower.startsWith(symbol))
      return text.slice(symbol.length).replace(/\p{L}$/u.test(symbol) ? /^\.? */ : /^ */, '');
    const end = [symbol, `${symbol}.`].find((one) => lower.endsWith(one));
    if (end) return text.slice(0, -end.length).trim();
  }
  return text;
}

/** A price may carry one of its currency's symbols, and a price per unit a sign for pence or cents. */
export function readTypedPrice(
  typed: string,
  { symbols, isPerUnit, kind = 'price' }: { symbols: readonly string[]; isPerUnit: boolean; kind?: 'price' | 'cost' },
  { decimalSeparator, groupSeparator }: Pick<Locale, 'decimalSeparator' | 'groupSeparator'>,
): TypedPrice | TypingError {
  const signed = simplify(withApostropheAsSeparator(typed.normalize('NFKC'), decimalSeparator));
  const bare = withoutSymbol(signed, symbols);
  const inHundredths = /^(.*\d.?) ?(?:[pc¢]|ct)$/i.exec(bare)?.[1];
  if (inHundredths !== undefined && !isPerUnit) return { error: 'hundredths in a total' };
  // "70,-" is how whole money is written in much of Europe.
  const text = (inHundredths ?? bare).trim().replace(/(\d)[.,][-–]$/, '$1');
  const read = readTypedNumber(text, kind, decimalSeparator);
  if ('error' in read) return read;

  const digits = splitDigits(text)!;
  const sign = inHundredths !== undefined ? 'hundredths' : bare !== signed ? 'currency' : null;
  const form = { decimals: digits.fraction.length, sign } as const;
  if ('value' in read) {
    return {
      ...form,
      value: read.value,
      otherValue: digits.mayBeThousands ? asThousands(digits) : null,
      isSeparatorUnclear: false,
    };
  }
  const [decimal, thousands] = read.ask;
  // A total has no third decimal to be taken for, so there the device's own grouping separator is trusted.
  return !isPerUnit && digits.separator === simplify(groupSeparator)
    ? { ...form, value: thousands, otherValue: decimal, isSeparatorUnclear: false }
    : { ...form, value: decimal, otherValue: thousands, isSeparatorUnclear: true };
}
