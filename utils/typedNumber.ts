import { exact, ONE, whole, type Decimal, type Exact } from '@/services/domain/decimal';

export interface NumberRules {
  readonly min: Exact;
  readonly max: Exact;
  readonly places: number;
  /** How "1,234" and "1.234" are read. `byDevice` trusts the device's decimal mark and asks about the other. */
  readonly thousandShape: 'thousands' | 'decimals' | 'byDevice';
}

const ABOVE_ZERO = 1n;

export const NUMBER_RULES = {
  odometer: { min: 0n, max: whole(9_999_999), places: 2, thousandShape: 'thousands' },
  volume: { min: ABOVE_ZERO, max: whole(1000), places: 3, thousandShape: 'decimals' },
  price: { min: ABOVE_ZERO, max: whole(99_999_999), places: 3, thousandShape: 'byDevice' },
  interval: { min: ONE, max: whole(9_999_999), places: 0, thousandShape: 'thousands' },
  months: { min: ONE, max: whole(120), places: 0, thousandShape: 'thousands' },
} as const satisfies Record<string, NumberRules>;

export type NumberKind = keyof typeof NUMBER_RULES;

export type TypedNumber =
  | { value: Exact }
  | { ask: [asDecimals: Exact, asThousands: Exact] }
  | { error: 'required' | 'too small' | 'too large' | 'too many decimals' }
  | { error: 'not a number'; stray?: string };

/** Arabic-Indic, Persian, Devanagari, Bengali and full-width. */
const OTHER_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];
const THOUSAND_SHAPE = /^[1-9]\d{0,2}[.,]\d{3}$/;
const WESTERN_OR_INDIAN_GROUPS = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$|^[1-9]\d?([., ])(\d\d\3)+\d{3}$/;

/** Reduces text to ASCII digits and marks, with a space for every character that can only group digits. */
function simplify(text: string): string {
  return text
    .replace(/[\u200E\u200F\u061C\u2066-\u2069]/g, '')
    .trim()
    .replace(/[^ -~]/g, (character) => {
      const code = character.charCodeAt(0);
      const zero = OTHER_ZEROS.find((start) => code >= start && code < start + 10);
      return zero === undefined ? character : String(code - zero);
    })
    .replace(/[\u066B\uFF0E]/g, '.')
    .replace(/\uFF0C/g, ',')
    .replace(/[\s'\u2019\u066C]/g, ' ');
}

/** The last mark is the decimal mark, unless it is repeated. */
function splitAtDecimalMark(text: string): [integer: string, fraction: string] {
  const at = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  return at < 0 || text.indexOf(text[at]!) < at ? [text, ''] : [text.slice(0, at), text.slice(at + 1)];
}

function amountOf(integer: string, fraction = ''): Exact {
  return exact(`${integer.replace(/\D/g, '')}.${fraction}` as Decimal);
}

export function readTypedNumber(typed: string, kind: NumberKind, deviceDecimalMark: string): TypedNumber {
  const rules: NumberRules = NUMBER_RULES[kind];
  const signed = simplify(typed);
  if (signed === '') return { error: 'required' };
  const text = signed.replace(/^[-\u2212]/, '');
  const stray = /[^\d., ]/u.exec(text)?.[0];
  if (stray) return { error: 'not a number', stray };

  let [integer, fraction] = splitAtDecimalMark(text);
  const isWellFormed = (/^\d*$/.test(integer) || WESTERN_OR_INDIAN_GROUPS.test(integer)) && /^\d*$/.test(fraction);
  if (!isWellFormed || integer + fraction === '') return { error: 'not a number' };
  if (text !== signed) return { error: 'too small' };

  if (THOUSAND_SHAPE.test(text)) {
    if (rules.thousandShape === 'thousands') [integer, fraction] = [text, ''];
    else if (rules.thousandShape === 'byDevice' && !text.includes(simplify(deviceDecimalMark))) {
      return { ask: [amountOf(integer, fraction), amountOf(text)] };
    }
  }

  if (/[1-9]/.test(fraction.slice(rules.places))) return { error: 'too many decimals' };
  const value = amountOf(integer, fraction.slice(0, rules.places));
  if (value < rules.min) return { error: 'too small' };
  return value > rules.max ? { error: 'too large' } : { value };
}
