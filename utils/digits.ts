import { exact, exactOfStored, type Decimal, type Exact } from '@/domain/numbers/decimal';
import { ratio, round } from '@/domain/numbers/ratio';

/** A number as people write one, in an editor or in a spreadsheet. */
export interface Digits {
  readonly integer: string;
  readonly fraction: string;
  /** Its decimal separator or, if it has only grouping separators, the other one. Null if it has no point or comma. */
  readonly separator: '.' | ',' | null;
  /** Shaped like "1,234" or "1.234", so that the separator may group digits instead. */
  readonly mayBeThousands: boolean;
}

const DIGIT = /\p{Nd}/u;
const THOUSAND_SHAPE = /^[1-9]\d{0,2}[.,]\d{3}$/;
const WESTERN_OR_INDIAN_GROUPS = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$|^[1-9]\d?([., ])(\d\d\3)+\d{3}$/;

/** Unicode lays out each script's digits in a run from 0 to 9, and some runs follow one another. */
function digitValue(digit: string): string {
  const code = digit.codePointAt(0)!;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(code - before - 1))) before++;
  return String(before % 10);
}

/** Reduces text to ASCII digits and separators, with a space for every character that can only group digits. */
export function simplify(text: string): string {
  if (!/[^!-&(-~]/.test(text)) return text;
  return text
    .replace(/[\u200E\u200F\u061C\u2066-\u2069]/g, '')
    .trim()
    .replace(/\p{Nd}/gu, digitValue)
    .replace(/[\u066B\uFF0E]/g, '.')
    .replace(/\uFF0C/g, ',')
    .replace(/[\s'\u2019\u066C]/g, ' ');
}

const ONE_SEPARATOR = /^(\d*)(?:([.,])(\d*))?$/;

/** Takes simplified text apart. The last separator is the decimal separator, unless it is repeated. Null if it is no number. */
export function splitDigits(text: string): Digits | null {
  const simple = ONE_SEPARATOR.exec(text);
  if (simple) {
    const [integer, separator, fraction] = [simple[1]!, simple[2] as Digits['separator'] | undefined, simple[3] ?? ''];
    const mayBeThousands = fraction.length === 3 && THOUSAND_SHAPE.test(text);
    return integer || fraction ? { integer, fraction, separator: separator ?? null, mayBeThousands } : null;
  }
  const at = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const last = text[at] as Digits['separator'] | undefined;
  const isDecimal = last && text.indexOf(last) === at;
  const [grouped, fraction] = isDecimal ? [text.slice(0, at), text.slice(at + 1)] : [text, ''];
  if (!WESTERN_OR_INDIAN_GROUPS.test(grouped) || /\D/.test(fraction)) return null;
  const separator = isDecimal ? last : last ? (last === '.' ? ',' : '.') : null;
  return { integer: grouped.replace(/\D/g, ''), fraction, separator, mayBeThousands: false };
}

export function asThousands({ integer, fraction }: Digits): Exact {
  return exact(integer + fraction);
}

/** Rounded half up to `places` decimals. */
export function asDecimal({ integer, fraction }: Digits, places: number): Exact {
  if (fraction.length <= places) return exactOfStored(`${integer || '0'}.${fraction || '0'}` as Decimal);
  return round(ratio(BigInt(integer + fraction), 10n ** BigInt(fraction.length)), places);
}
