import { convertUnitPrice } from '@/domain/log/conversion';
import { priceRangeOf } from '@/domain/log/currencies';
import { unitPriceOf, type Purchase } from '@/domain/log/price';
import {
  asTyped,
  isUsual,
  otherRow,
  readPrice,
  usualPrice,
  type PriceContext,
  type PriceMeaning,
  type PriceRow,
} from '@/domain/log/priceMeanings';
import type { FillUp } from '@/domain/log/records';
import { PLACES } from '@/domain/numbers/decimal';
import { ratio, ratioOf, times, type Ratio } from '@/domain/numbers/ratio';
import { VOLUME_UNITS, type VolumeUnit } from '@/domain/numbers/units';
import type { Logbook } from '@/services/store/derive';
import { readNumber, type Report, type Untouched } from '@/utils/typedFields';
import { readTypedPrice } from '@/utils/typedNumber';

import type { FieldError } from './formReader';

// The Fill-up editor's two price rows: what each holds, and what that means.

export interface PurchaseValues {
  date: string;
  fuel: string;
  volume: string;
  /** Null for the vehicle's own. */
  volumeUnit: VolumeUnit | null;
  /** What was typed in each row. Null in the first stands for the last price, or a saved fill-up's own, where one is wanted. */
  unit: string | null;
  total: string;
  /** The row that was typed in last. */
  typedRow: PriceRow;
  usesLastPrice: boolean;
  /** Texts that the driver picked from a question, which are then read as they stand. */
  answered: Partial<Record<PriceRow, string>>;
}

/** What the form knows of the vehicle that the fill-up is for. */
export interface PurchaseContext {
  readonly logbook: Logbook;
  /** The stored volume and prices, with the texts that their fields show for them. */
  readonly shown: Partial<Record<'volume' | PriceRow, Untouched>>;
  readonly stored: Purchase | undefined;
  /** The other fill-up that is nearest in time and has a price that is not in doubt: of this fuel, if there is one. */
  nearestOn(date: string, fuel: string): FillUp | undefined;
}

export const unitOf = (values: PurchaseValues, { logbook }: PurchaseContext) =>
  values.volumeUnit ?? logbook.vehicle.volumeUnit;

export const hasVolume = ({ volume }: PurchaseValues) => volume.trim() !== '';

/** With a total and no volume, the two prices give the volume. */
export const isByMoney = (values: PurchaseValues) => !hasVolume(values) && values.total.trim() !== '';

export function typedVolume({ volume }: PurchaseValues, context: PurchaseContext, report: Report = () => undefined) {
  return readNumber(volume, 'volume', context.logbook.locale, report, context.shown.volume);
}

/** Per the unit that the form is in. */
function lastPrice(values: PurchaseValues, context: PurchaseContext): Ratio | null {
  const nearest = context.nearestOn(values.date, values.fuel);
  return nearest
    ? convertUnitPrice(unitPriceOf(nearest)!, context.logbook.vehicle.volumeUnit, unitOf(values, context))
    : null;
}

export function lastPriceText(values: PurchaseValues, context: PurchaseContext): string {
  const price = lastPrice(values, context);
  return price ? context.logbook.formats.typedPrice(price) : '';
}

export function textIn(row: PriceRow, values: PurchaseValues, context: PurchaseContext): string {
  if (row === 'total') return values.total;
  if (values.unit !== null || !(values.usesLastPrice || isByMoney(values))) return values.unit ?? '';
  const own = !values.usesLastPrice && context.stored && unitPriceOf(context.stored);
  return own ? context.logbook.formats.typedPrice(own) : lastPriceText(values, context);
}

/** The row whose number is kept when there is a volume. The other is worked out from it. If both hold one, what was paid stays. */
export function enteredRow(values: PurchaseValues, context: PurchaseContext): PriceRow {
  return (['total', 'unit'] as const).find((row) => textIn(row, values, context).trim() !== '') ?? values.typedRow;
}

export interface RowOutcome {
  /** What it is taken to mean or, while there is a question, what it says as typed. */
  readonly meaning?: PriceMeaning;
  readonly error?: FieldError;
  readonly question?: readonly PriceMeaning[];
  /** It was taken otherwise than as typed, which the form then shows. */
  readonly isReread?: boolean;
}

function contextOf(row: PriceRow, values: PurchaseValues, context: PurchaseContext): PriceContext {
  const range = priceRangeOf(context.logbook.currency, unitOf(values, context));
  return { row, volume: typedVolume(values, context) ?? null, usual: usualPrice(lastPrice(values, context), range) };
}

export function readRow(row: PriceRow, values: PurchaseValues, context: PurchaseContext): RowOutcome {
  const { currency, locale } = context.logbook;
  const [text, stored] = [textIn(row, values, context), context.shown[row]];
  if (stored?.text === text.trim()) return { meaning: { row, amount: stored.value, isInHundredths: false } };
  const typed = readTypedPrice(text, { symbols: currency.symbols, isPerUnit: row === 'unit' }, locale);
  if ('error' in typed) return { error: { code: 'badNumber', kind: 'price', ...typed } };
  const meaning = asTyped(typed, row);
  if (values.answered[row] === text || values[row] === null) return { meaning };

  // A total seldom has a third decimal, so "20,000" is not taken for twenty unasked.
  const mayBeThousands = row === 'total' && currency.places < 3 && typed.value < (typed.otherValue ?? 0);
  const verdict = readPrice(
    { ...typed, isSeparatorUnclear: typed.isSeparatorUnclear || mayBeThousands },
    contextOf(row, values, context),
  );
  if ('ask' in verdict) return { meaning, question: verdict.ask, error: { code: 'unclear' } };
  return { meaning: verdict.take, isReread: verdict.take.amount !== meaning.amount };
}

const EMPTY = { unit: { unit: null, usesLastPrice: false }, total: { total: '' } } as const;

/** What typing in a row changes. With a volume, the other row is worked out afresh. */
export function afterTyping(row: PriceRow, text: string, values: PurchaseValues): Partial<PurchaseValues> {
  return { ...(hasVolume(values) && EMPTY[otherRow(row)]), ...EMPTY[row], [row]: text, typedRow: row };
}

/** What pressing the other row changes. A number that was just typed goes along, unless there is no volume or it is usual where it is. */
export function afterChoosing(
  row: PriceRow,
  values: PurchaseValues,
  context: PurchaseContext,
): Partial<PurchaseValues> {
  const from = otherRow(row);
  const text = values[from] ?? '';
  const isJustTyped = text.trim() !== '' && text !== context.shown[from]?.text && text !== values.answered[from];
  if (!isJustTyped || !hasVolume(values) || enteredRow(values, context) !== from) return {};
  const { meaning, question } = readRow(from, values, context);
  const isUsualThere =
    meaning && !question && lastPrice(values, context) && isUsual(meaning, contextOf(from, values, context));
  return isUsualThere ? {} : afterTyping(row, text, values);
}

/** How a meaning is typed, so that it reads back as itself. */
export function textFor({ amount, isInHundredths }: PriceMeaning, { currency, locale, formats }: Logbook): string {
  if (!isInHundredths || !currency.hundredthsSign) return formats.typedPrice(ratioOf(amount));
  return locale.typed(times(ratioOf(amount), ratio(100, 1)), PLACES) + currency.hundredthsSign;
}

/** What answering a question about a row changes. With no volume, a number that moves changes places with the other. */
export function afterAnswering(
  row: PriceRow,
  meaning: PriceMeaning,
  values: PurchaseValues,
  { logbook }: PurchaseContext,
): Partial<PurchaseValues> {
  const text = textFor(meaning, logbook);
  return {
    ...EMPTY[row],
    ...(!hasVolume(values) && values[meaning.row] && { [row]: values[meaning.row] }),
    ...afterTyping(meaning.row, text, values),
    answered: { ...values.answered, [meaning.row]: text },
  };
}

/** The other units in which a price per unit would be usual, as after crossing a border. */
export function unitsThatFit(meaning: PriceMeaning, values: PurchaseValues, context: PurchaseContext): VolumeUnit[] {
  const others = VOLUME_UNITS.filter((unit) => unit !== unitOf(values, context));
  const fits = (volumeUnit: VolumeUnit) => isUsual(meaning, contextOf('unit', { ...values, volumeUnit }, context));
  return meaning.row === 'unit' && lastPrice(values, context) ? others.filter(fits) : [];
}
