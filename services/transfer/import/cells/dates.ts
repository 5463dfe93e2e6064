import { dayFromNumber, isDay, writeDay, type Day } from '@/domain/numbers/days';
import { simplify } from '@/utils/digits';
import { memoize, memoizeText } from '@/utils/memoize';
import { withoutAccents } from '@/utils/text';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

/** The day that a cell means under each order of its numbers that gives a real one. */
export type DateCell = { readonly [Order in DateOrder]?: Day };

const ORDERS: readonly DateOrder[] = ['dayFirst', 'monthFirst', 'yearFirst'];

/** How each month's name begins in English, German, French, Spanish, Italian, Portuguese, Dutch, Polish, Indonesian and the Nordic languages. */
const MONTH_NAMES = [
  /^(jan|ene|gen|sty)/,
  /^(feb|fev|lut|peb)/,
  /^(mar|mrz|maa|mrt)/,
  /^(apr|avr|abr|kwi)/,
  /^(ma[iyjg]|mei)/,
  /^(jun|juin|giu|cze)/,
  /^(jul|juil|lug|lip)/,
  /^(aug|aou|ag[ous]|agt|sie)/,
  /^(se[pt]|wrz)/,
  /^(o[ckt]t|out|paz)/,
  /^(no[vp]|lis)/,
  /^(de[czs]|dic|gru)/,
];

const TIME =
  /(?:,? +(?:at )?|T)\d{1,2}[:.h]\d\d(?:[:.]\d\d(?:[.,]\d+)?)? ?(?:[ap]\.?m\.?|uhr)? ?(?:Z|UTC|GMT|[+-]\d\d:?\d\d)?$/i;
const NUMBERS = /^(\d{1,4}) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,4})[.日]?$/;
const WEEKDAY = /^[a-zà-ÿ]{2,12}\.?,? +(?=\d+[-/.]\d)/i;
const WITH_STRAY_LETTER = /^[a-z]?(\d+[-/.]\d+[-/.]\d+)(?:[a-z]| ?г\.?)?$/i;
/** Thai sheets count years from this much earlier. */
const BUDDHIST_ERA = 543;
/** Excel counts days from the end of 1899. */
export const EXCEL_EPOCH = -25_569;

function dayFrom(year: string, month: number, date: string): Day | undefined {
  if (month > 12 || date.length > 2 || (year.length !== 2 && year.length !== 4)) return undefined;
  const count = Number(year);
  const shift = year.length === 2 ? (count < 70 ? 2000 : 1900) : count >= 2500 && count < 2700 ? -BUDDHIST_ERA : 0;
  const text = writeDay(count + shift, month, Number(date));
  return isDay(text) ? text : undefined;
}

function certain(day: Day | undefined): DateCell | null {
  return day ? { dayFirst: day, monthFirst: day, yearFirst: day } : null;
}

function withMonthName(text: string): DateCell | null {
  if (!/^[\p{L}\d .,/-]{6,40}$/u.test(text)) return null;
  const plain = withoutAccents(text).toLowerCase();
  const numbers = plain.match(/\d+/g) ?? [];
  const words = plain.match(/[a-z]{3,}/g) ?? [];
  // The last name, because a weekday such as "mardi" can come before it.
  const month = words
    .map((word) => MONTH_NAMES.findIndex((name) => name.test(word)) + 1)
    .filter(Boolean)
    .pop();
  if (!month || numbers.length !== 2 || words.length > 2) return null;
  const [first, second] = numbers as [string, string];
  return certain(first.length === 4 ? dayFrom(first, month, second) : dayFrom(second, month, first));
}

function withoutExtras(cell: string): string {
  const simple = simplify(cell).replace(WITH_STRAY_LETTER, '$1');
  return NUMBERS.test(simple) ? simple : simple.replace(TIME, '').replace(WEEKDAY, '');
}

/** Null if the cell is no date under any order. A time of day is ignored. */
export function parseDate(cell: string): DateCell | null {
  if (cell.length < 6 || cell.length > 60) return null;
  const numbers = NUMBERS.exec(cell);
  const text = numbers ? cell : withoutExtras(cell);
  const found = numbers ?? NUMBERS.exec(text);
  if (!found) return withMonthName(text);
  const [a, b, c] = [found[1]!, found[2]!, found[3]!];
  if (a.length === 4) return certain(dayFrom(a, Number(b), c));
  const days = {
    dayFirst: dayFrom(c, Number(b), a),
    monthFirst: a.length <= 2 ? dayFrom(c, Number(a), b) : undefined,
    // Two-digit years come first only where all is padded, as in 26-03-04.
    yearFirst: b.length === 2 && c.length === 2 ? dayFrom(a, Number(b), c) : undefined,
  };
  return (days.dayFirst ?? days.monthFirst ?? days.yearFirst) ? days : null;
}

/** In a column that is known to hold dates, a bare number is one too: 20260304, 260304, or Excel's count of days. */
export function parseKnownDate(cell: string): DateCell | null {
  const written = parseDate(cell);
  if (written) return written;
  if (/^\d{8}$/.test(cell)) return certain(dayFrom(cell.slice(0, 4), Number(cell.slice(4, 6)), cell.slice(6)));
  if (/^\d{6}$/.test(cell)) return parseDate(cell.replace(/(\d\d)(\d\d)/, '$1-$2-'));
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(cell)) return certain(dayFromNumber(parseInt(cell, 10) + EXCEL_EPOCH));
  return null;
}

/** As `parseKnownDate`, for a table's cells. Both its columns and its rows need them, and again after each answer. */
export const dateReaderFor = memoize((_table: object) => memoizeText(parseKnownDate));

/** As a spreadsheet shows "14-Jan", and then saves it. */
export function lacksYear(cell: string): boolean {
  return /^\d{1,2}[-/.]\d{1,2}\.?$/.test(cell) || withMonthName(`${cell} 2000`) !== null;
}

/** The orders that fit the most cells of a column and differ in what they make of them. More than one is a question. */
export function fittingOrders(cells: readonly (DateCell | null)[], today: Day): DateOrder[] {
  // A day read as a year is soon in the future, or scatters a month over decades. Nothing else tells that rare order.
  const fits = (cell: DateCell | null, order: DateOrder) =>
    cell?.[order] !== undefined && (order !== 'yearFirst' || cell[order] <= today);
  const yearsUnder = (order: DateOrder) => new Set(cells.map((cell) => cell?.[order]?.slice(0, 4))).size;
  const counts = ORDERS.map((order) => cells.filter((cell) => fits(cell, order)).length);
  const most = ORDERS.filter((_, i) => counts[i] === Math.max(...counts));
  if (most.includes('yearFirst') && 2 * yearsUnder('yearFirst') < yearsUnder(most[0]!)) return ['yearFirst'];
  const best = most.filter((order, _, [first]) => order !== 'yearFirst' || yearsUnder(order) <= yearsUnder(first!));
  const agree = (a: DateOrder, b: DateOrder) => cells.every((cell) => cell?.[a] === cell?.[b]);
  return best.filter((order, i) => !best.slice(0, i).some((other) => agree(order, other)));
}
