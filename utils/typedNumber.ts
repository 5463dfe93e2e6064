import type { Exact } from '@/services/domain/decimal';
import type { TypedPrice } from '@/services/domain/priceReadings';
import { amountProblem, type AmountKind } from '@/services/domain/validation';

import { asDecimal, asThousands, simplify, splitDigits } from './digits';
import type { Locale } from './locale';

interface TypingRules {
  readonly places: number;
  /** How "1,234" and "1.234" are read. `byDevice` trusts the device's decimal mark and asks about the other. */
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

export function readTypedNumber(typed: string, kind: AmountKind, deviceDecimalMark: string): TypedNumber {
  const { places, thousandShape } = TYPING_RULES[kind];
  const signed = simplify(typed);
  if (signed === '') return { error: 'required' };
  const text = signed.replace(/^[-\u2212]/, '');
  const stray = /\p{L}{1,10}|[^\d., ]/u.exec(text)?.[0];
  if (stray) return { error: 'not a number', stray };
  const digits = splitDigits(text);
  if (!digits) return { error: 'not a number' };
  if (text !== signed) return { error: 'too small' };

  if (digits.mayBeThousands && thousandShape === 'byDevice' && digits.mark !== simplify(deviceDecimalMark)) {
    return { ask: [asDecimal(digits, places), asThousands(digits)] };
  }
  const isThousands = digits.mayBeThousands && thousandShape === 'thousands';
  if (!isThousands && /[1-9]/.test(digits.fraction.slice(places))) return { error: 'too many decimals' };
  const value = isThousands ? asThousands(digits) : asDecimal(digits, places);
  const error = amountProblem(value, kind);
  return error ? { error } : { value };
}

function withoutSymbol(text: string, symbol: string): string {
  const [lower, bare] = [text.toLowerCase(), simplify(symbol).toLowerCase()];
  if (bare === '' || /^[\d., ]+$/.test(bare)) return text;
  if (lower.startsWith(bare)) return text.slice(bare.length).trim();
  return lower.endsWith(bare) ? text.slice(0, -bare.length).trim() : text;
}

/** A price may carry the vehicle's currency symbol, and a price per unit a sign for pence or cents. */
export function readTypedPrice(
  typed: string,
  { symbol, isPerUnit, kind = 'price' }: { symbol: string; isPerUnit: boolean; kind?: 'price' | 'cost' },
  { decimalMark, groupMark }: Pick<Locale, 'decimalMark' | 'groupMark'>,
): TypedPrice | TypingError {
  const signed = simplify(typed);
  const bare = withoutSymbol(signed, symbol);
  const inHundredths = /^(.*\d.?) ?(?:[pc¢]|ct)$/i.exec(bare)?.[1];
  if (inHundredths !== undefined && !isPerUnit) return { error: 'hundredths in a total' };
  // "70,-" is how whole money is written in much of Europe.
  const text = (inHundredths ?? bare).trim().replace(/(\d)[.,][-–]$/, '$1');
  const read = readTypedNumber(text, kind, decimalMark);
  if ('error' in read) return read;

  const digits = splitDigits(text)!;
  const sign = inHundredths !== undefined ? 'hundredths' : bare !== signed ? 'currency' : null;
  const form = { decimals: digits.fraction.length, sign } as const;
  if ('value' in read) {
    return {
      ...form,
      value: read.value,
      otherValue: digits.mayBeThousands ? asThousands(digits) : null,
      isMarkOpen: false,
    };
  }
  const [decimal, thousands] = read.ask;
  // A total has no third decimal to be taken for, so there the device's own grouping mark is trusted.
  return !isPerUnit && digits.mark === simplify(groupMark)
    ? { ...form, value: thousands, otherValue: decimal, isMarkOpen: false }
    : { ...form, value: decimal, otherValue: thousands, isMarkOpen: true };
}
