import type { DistanceUnit, VolumeUnit } from '@/domain/numbers/units';
import { simplify, splitDigits, type Digits } from '@/utils/digits';
import { withoutAccents } from '@/utils/text';

const PLAIN = /^[\d., ]*$/;
const EXPONENT = /^\d+([.,]\d+)?e[+-]\d{1,2}$|^\d[.,]\d+e\d$/i;
/** A currency or a unit may stand before or after the digits. */
const LABELLED = /^(?:([^\d\s#.,(\u2212-]{1,4})[./]? ?)?([\d.,][\d., ]*?)(?:\/?[-–])?(?: ?([^\d\s.,][^\d]{0,11}))?$/;
/** In Latin letters, only these are one. So "4O" is not 4. */
const KNOWN_LABEL =
  /^([A-Z]{3}|[A-Z]{0,2}[^ -#%-~].*|[A-Z]{0,2}\$.*|[lLpcgR]|R[Ms]|Rp|Ft|[kK]r|[fF]r|TL|z[lł]|K[cč]|lei|ct|eur(os?)?|(us |uk |imp )?gal\w*|l[ti]\w*|kms?|kilomet\w*|mi|miles?|kg|kwh)\.?( ?\/ ?\w+)?$/;
const isLabel = (text: string | undefined) =>
  !text || KNOWN_LABEL.test(text) || (text.length > 1 && KNOWN_LABEL.test(text.toLowerCase()));

const SIGN_AS_SEPARATOR = /^(\d+)€(\d\d)$/;

/** Without a float's tail, and with a fourth decimal where three could be taken for thousands. */
export function plainNumber(value: number): string {
  const text = String(Number(value.toFixed(6)));
  return /\.\d{3}$/.test(text) ? `${text}0` : text;
}

/** Null for anything that is not wholly an amount, such as a blank, NULL, #N/A, a negative number or a rough "45.2k". */
export function parseAmount(cell: string): Digits | null {
  if (cell === '' || cell.length > 60) return null;
  const bare = splitDigits(cell);
  if (bare) return bare;
  if (EXPONENT.test(cell)) return splitDigits(plainNumber(Number(cell.replace(',', '.'))));
  const [, before, digits, after] = LABELLED.exec(simplify(cell).replace(SIGN_AS_SEPARATOR, '$1,$2')) ?? [];
  return digits && isLabel(before) && isLabel(after) ? splitDigits(digits) : null;
}

/** Empty, or a spreadsheet's way of saying so. */
export function isBlank(cell = ''): boolean {
  return /^(#.*|null|nan|none|n\/?a|[-–—?]*)$/i.test(cell);
}

const CURRENCY =
  /(?:R|MX|HK|NT)?\$|[£¥฿\u20A0-\u20BF]|zł|Kč|\b(?:EUR|USD|GBP|CHF|CAD|AUD|NZD|SEK|NOK|DKK|PLN|CZK|HUF|RON|TRY|RUB|UAH|INR|IDR|THB|VND|MYR|PHP|JPY|KRW|CNY|BRL|MXN|ZAR|Rp|RM|Rs|kr|Ft)(?![a-zA-Z])/;

export function currencyIn(text: string): string | undefined {
  return PLAIN.test(text) ? undefined : CURRENCY.exec(text)?.[0];
}

const MINUS = /^(\D{0,3})[-\u2212]/;

export const hasMinus = (cell: string) => MINUS.test(cell);

/** A ledger writes what was spent with a minus. */
export function parseMoney(cell: string): Digits | null {
  return parseAmount(cell) ?? parseAmount(cell.replace(MINUS, '$1'));
}

/** The unit or currency beside an amount. */
export function labelIn(cell: string): string {
  return PLAIN.test(cell) || !parseMoney(cell) ? '' : cell.replace(/[\d.,'\s-]+/g, ' ').trim();
}

/** As in "142.9p". */
export function isInHundredths(cell: string): boolean {
  return /\d ?[pc¢](\/\w+)?$/.test(cell);
}

const NO =
  /^(0([.,]0+)?|n|no|non|nein|nee|nej|nei|nao|nie|ne|nem|nu|ei|hay[iı]r|tidak|нет|ні|いいえ|否|f|false|falsch|faux|falso|onwaar|null|off|-|#?n\/?a)?$/;
const YES =
  /^(1([.,]0+)?|y|yes|x|j|ja|o|oui|s|si|sim|tak|ano|igen|da|kylla|evet|ya|да|так|はい|是|t|true|wahr|vrai|vero|verdadero|waar|on|✓|✔)$/;
const PARTIAL =
  /^(p$|part|teil|parcial|parzial|hal[fb]|incomplet|unvoll|top.?up|(not?|non|nicht|niet|pas) (full|vol|plein|lleno|pieno))/;
const FULL = /^(full|voll?$|volltank|plein|lleno|pieno|cheio|complet)/;

/** Lower case, without accents. */
export function plain(text: string): string {
  return (/[^ -~]/.test(text) ? withoutAccents(text) : text).toLowerCase();
}

/** A flag is set by anything but a blank or a word for no. */
export function isSet(cell: string): boolean {
  return !NO.test(plain(cell));
}

/** "Full" or "Partial" says what it means, whatever the header. */
export function saysPartial(cell: string): boolean | undefined {
  const word = plain(cell);
  return PARTIAL.test(word) ? true : FULL.test(word) ? false : undefined;
}

/** Undefined for a blank, or a word that is neither. */
export function saysYes(cell: string): boolean | undefined {
  const word = plain(cell).replace(/(.)[?!.]$/, '$1');
  return isBlank(word) ? undefined : YES.test(word) ? true : NO.test(word) ? false : undefined;
}

export function isFlag(cell: string): boolean {
  return isBlank(cell) || (saysYes(cell) ?? saysPartial(cell)) !== undefined || /^(missed|reset)/i.test(cell);
}

/** A header as lower-case words: "carODO" is "car odo", and "Fuel_(L)" is "fuel l". */
export function wordsOf(header: string): string {
  return plain(header.replace(/([a-z]{2})([A-Z])/g, '$1 $2'))
    .replace(/[_().,:[\]-]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

export function distanceUnitIn(header: string): DistanceUnit | undefined {
  const words = wordsOf(header);
  return /\b(mi|miles?|meilen)\b/.test(words) ? 'mi' : /\bkms?\b|kilomet|км/.test(words) ? 'km' : undefined;
}

/** The volume units that a header or a cell leaves possible. Undefined if it names none. */
export function volumeUnitsIn(text: string): VolumeUnit[] | undefined {
  const words = wordsOf(text);
  if (/\bgal/.test(words)) {
    return /\bus\b/.test(words) ? ['galUS'] : /\b(uk|imp)/.test(words) ? ['galUK'] : ['galUS', 'galUK'];
  }
  return /\b(l|lt|ltrs?|lit(er|re?|ro|ri|ry|raa?)s?)\b|литр/.test(words) ? ['L'] : undefined;
}

/** A unit of fuel that is not a volume. */
export function otherUnitIn(text: string): string | undefined {
  return /\bkg\b/i.test(text) ? 'kg' : /kwh/i.test(text) ? 'kWh' : /\bm[3³]/i.test(text) ? 'm³' : undefined;
}

/** What text in another encoding turns into: a replacement mark, a control, UTF-8's pairs, or a run of accents. */
const GARBLED = /[\uFFFD\0-\x08\x0E-\x1F\x80-\x9F]|[ÂÃ][\xA0-\xBF]|â€|[À-ÿ]{4}/;

export function isGarbled(text: string): boolean {
  return GARBLED.test(text);
}

/** The separator of some amounts, if all of them are written with three decimals after it. */
export function threeDecimalsMark(amounts: readonly (Digits | null)[]): Digits['separator'] | undefined {
  const [first, ...rest] = amounts.filter((digits) => digits !== null);
  return first?.fraction.length === 3 &&
    rest.every(({ separator, fraction }) => separator === first.separator && fraction.length === 3)
    ? first.separator
    : undefined;
}
