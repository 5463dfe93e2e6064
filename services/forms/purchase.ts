import { convertPurchase } from '@/domain/log/conversion';
import { nameKey, nameKeys } from '@/domain/log/names';
import { nearestPriced } from '@/domain/log/placement';
import { NO_PRICE, pricesFor, purchaseByMoney, totalOf, type Purchase } from '@/domain/log/price';
import { PRICE_ROWS, type PriceRow } from '@/domain/log/priceMeanings';
import type { FillUp } from '@/domain/log/records';
import { amountProblem } from '@/domain/log/validation';
import { isDay, type Day } from '@/domain/numbers/days';
import { exact, toDecimal, type Exact, type Money } from '@/domain/numbers/decimal';
import { ratioOf } from '@/domain/numbers/ratio';
import type { VolumeUnit } from '@/domain/numbers/units';
import { namesOf, type Logbook } from '@/services/store/derive';
import { shownAs } from '@/utils/typedFields';

import { ignoreErrors, type FormReader } from './formReader';
import {
  enteredRow,
  hasVolume,
  isByMoney,
  readRow,
  textIn,
  typedVolume,
  unitOf,
  type PurchaseContext,
  type PurchaseValues,
} from './priceRows';

// What was bought: the Fill-up editor's volume, its unit and the prices, read together.

function storedPurchase({ volume, priceEntry, pricePerUnit, totalCost }: Partial<FillUp> = {}): Purchase | undefined {
  const isWhole = volume && priceEntry && pricePerUnit !== undefined && totalCost !== undefined;
  return isWhole ? { volume, priceEntry, pricePerUnit, totalCost } : undefined;
}

/** `start` is the stored fill-up, or what can be read of a damaged one. */
export function purchaseContext(
  id: string,
  start: Partial<FillUp> | undefined,
  logbook: Logbook,
  today: () => Day,
): PurchaseContext {
  const { history, doubts, locale, formats } = logbook;
  const price = (row: PriceRow, money: Money | null | undefined) =>
    money && [row, 'both'].includes(start?.priceEntry ?? '')
      ? { value: exact(money), text: formats.typedPrice(ratioOf(exact(money))) }
      : undefined;
  const found = new Map<string, FillUp | undefined>();
  const isUsable = (other: FillUp) => other.id !== id && !doubts.prices.has(other.id);
  function nearest(date: string, fuelKey: string | null): FillUp | undefined {
    const [asked, keyOf] = [`${date} ${fuelKey ?? ''}`, nameKeys()];
    const isWanted = (other: FillUp) => isUsable(other) && (fuelKey === null || keyOf(other.fuel) === fuelKey);
    if (!found.has(asked)) found.set(asked, nearestPriced(history, isDay(date) ? date : today(), isWanted));
    return found.get(asked);
  }
  return {
    logbook,
    stored: storedPurchase(start),
    shown: {
      volume: start?.volume && start.priceEntry !== 'both' ? shownAs(exact(start.volume), 'volume', locale) : undefined,
      unit: price('unit', start?.pricePerUnit),
      total: price('total', start?.totalCost),
    },
    nearestOn(date, fuel) {
      const ofFuel = fuel.trim() === '' ? undefined : namesOf(history, 'fuel').find(({ key }) => key === nameKey(fuel));
      return (ofFuel && nearest(date, ofFuel.key)) ?? nearest(date, null);
    },
  };
}

/** A new fill-up starts in the row that the last one was typed in. */
export function purchaseDefaults(
  date: Day,
  fuel: string,
  volumeUnit: VolumeUnit | null,
  { shown, stored, nearestOn }: PurchaseContext,
): PurchaseValues {
  const { priceEntry = 'unit' } = stored ?? nearestOn(date, '') ?? {};
  return {
    date,
    fuel,
    volume: shown.volume?.text ?? '',
    volumeUnit,
    unit: shown.unit?.text ?? null,
    total: shown.total?.text ?? '',
    typedRow: shown.total || (priceEntry !== 'unit' && !shown.unit) ? 'total' : 'unit',
    usesLastPrice: false,
    answered: {},
  };
}

/** Gives a row's amount, or reports why it has none. */
type AmountIn = (row: PriceRow) => Exact | undefined;
type ErrorOn = Parameters<FormReader<PurchaseValues, Purchase>>[1];

function readByMoney(values: PurchaseValues, context: PurchaseContext, amountIn: AmountIn, errorOn: ErrorOn) {
  const [total, unitPrice] = [amountIn('total'), amountIn('unit')];
  if (!total || !unitPrice) return undefined;
  if (total === context.shown.total?.value && unitPrice === context.shown.unit?.value && context.stored)
    return context.stored;
  const purchase = purchaseByMoney(total, unitPrice);
  const volume = exact(purchase.volume);
  if (!amountProblem(volume, 'volume')) return purchase;
  return errorOn('unit')({ code: 'impossibleVolume', volume, unit: unitOf(values, context) });
}

function readByVolume(values: PurchaseValues, context: PurchaseContext, amountIn: AmountIn, errorOn: ErrorOn) {
  const { shown, stored } = context;
  const row = enteredRow(values, context);
  const volume = hasVolume(values)
    ? typedVolume(values, context, errorOn('volume'))
    : errorOn('volume')({ code: 'noVolume' });
  // An imported fill-up may have no price, and can be edited without inventing one.
  const staysUnpriced = stored?.totalCost === null && textIn(row, values, context).trim() === '';
  const amount = staysUnpriced ? null : amountIn(row);
  if (volume === undefined || amount === undefined) return undefined;
  if (amount === null) return { ...stored!, volume: toDecimal(volume) };
  if (stored && volume === shown.volume?.value && amount === shown[row]?.value) return stored;
  const prices = pricesFor(row, amount, volume);
  return totalOf(prices) ? { volume: toDecimal(volume), ...prices } : errorOn(row)({ code: 'zeroTotal' });
}

/** In the unit that the form is in. A price that is in question is read as typed, and its error is reported too. */
export function purchaseAsTyped(
  values: PurchaseValues,
  context: PurchaseContext,
  errorOn: ErrorOn = ignoreErrors,
): Purchase | undefined {
  function amountIn(row: PriceRow): Exact | undefined {
    const { meaning, error } = readRow(row, values, context);
    if (error) errorOn(row)(error);
    return meaning?.amount;
  }
  return (isByMoney(values) ? readByMoney : readByVolume)(values, context, amountIn, errorOn);
}

const inVehicleUnit = (purchase: Purchase, values: PurchaseValues, context: PurchaseContext) =>
  convertPurchase(purchase, unitOf(values, context), context.logbook.vehicle.volumeUnit);

/** The rows whose numbers are used. */
export const rowsInUse = (values: PurchaseValues, context: PurchaseContext) =>
  isByMoney(values) ? PRICE_ROWS : [enteredRow(values, context)];

/** In the vehicle's unit, with the total as paid. Undefined while a price is in question. */
export function readPurchase(values: PurchaseValues, context: PurchaseContext, errorOn: ErrorOn): Purchase | undefined {
  const purchase = purchaseAsTyped(values, context, errorOn);
  const isInQuestion = rowsInUse(values, context).some((row) => readRow(row, values, context).question);
  return purchase && !isInQuestion ? inVehicleUnit(purchase, values, context) : undefined;
}

/** The volume alone, in the vehicle's unit, for showing a tank before the price is typed. */
export function readVolume(values: PurchaseValues, context: PurchaseContext): Purchase | undefined {
  if (isByMoney(values)) return readPurchase(values, context, ignoreErrors);
  const volume = typedVolume(values, context);
  return volume === undefined ? undefined : inVehicleUnit({ volume: toDecimal(volume), ...NO_PRICE }, values, context);
}

/** Whether the driver has answered a question about the price that decides the price per unit. That answer is final. */
export function isPriceAnswered(values: PurchaseValues, context: PurchaseContext): boolean {
  const row = isByMoney(values) ? 'unit' : enteredRow(values, context);
  return values.answered[row] === values[row];
}
