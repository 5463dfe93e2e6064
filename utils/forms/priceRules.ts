import { exact, PLACES, type Exact } from '@/services/domain/decimal';
import { isFarFromPrice } from '@/services/domain/doubts';
import {
  enteredPriceOf,
  fromHundredths,
  isImpossiblePrice,
  isWithinAQuarter,
  NO_PRICE,
  pricesFor,
  unitPriceOf,
  type Prices,
  type Purchase,
} from '@/services/domain/price';
import { ratio, ratioOf, type Ratio } from '@/services/domain/ratio';
import type { FillUp, PriceEntry } from '@/services/domain/records';
import type { Formats } from '@/utils/formats';
import type { Locale } from '@/utils/locale';
import { readTypedPrice } from '@/utils/typedNumber';

import { CHOOSE_ONE, numberProblem, type ReportError } from './fields';

export interface PriceValues {
  /** As it was entered, whichever of the two prices is being looked at. */
  price: string;
  priceEntry: PriceEntry;
  /** An impossible price per unit that the driver has said is meant. */
  priceAsTyped: string;
}

/** One way to read what was typed, as a button. */
export interface PriceReading {
  readonly label: string;
  readonly values: Partial<PriceValues>;
}

interface Options {
  stored: Partial<FillUp> | undefined;
  /** Per unit, at the fill-up before. */
  previous: Ratio | null;
  ceiling: Ratio | null;
  symbol: string;
  /** As in "142.9p a litre". */
  hundredthsSign: string;
  volumeNoun: string;
  locale: Locale;
  formats: Formats;
}

interface Understood {
  /** Null for a stored fill-up that has no price and is given none. */
  amount?: Exact | null;
  problem?: string;
  readings: PriceReading[];
  /** It was typed in pence or cents without a sign. */
  isConverted?: true;
}

/** The price field's rules: how its text is understood, and what it offers where that is open. */
export function createPriceRules({ stored, previous, ceiling, symbol, locale, formats, ...words }: Options) {
  const { priceEntry, pricePerUnit, totalCost } = stored ?? {};
  const storedPrices: Prices | undefined =
    priceEntry && pricePerUnit !== undefined && totalCost !== undefined
      ? { priceEntry, pricePerUnit, totalCost }
      : undefined;
  const storedAmount = storedPrices && enteredPriceOf(storedPrices);
  const textOf = (value: Ratio) => locale.typed(value, 3, formats.moneyPlaces);
  const storedText = storedAmount ? textOf(ratioOf(storedAmount)) : '';
  const isUntouched = (values: PriceValues) =>
    storedPrices !== undefined &&
    values.price.trim() === storedText &&
    (!storedAmount || values.priceEntry === priceEntry);
  const isPossible = (amount: Exact) => !isImpossiblePrice(ratioOf(amount), ceiling);
  const inFull = (amount: Exact) => locale.typed(ratioOf(amount), PLACES);

  function readingsOfImpossible(amount: Exact, { price }: PriceValues): PriceReading[] {
    const inHundredths = `${inFull(amount)}${words.hundredthsSign}`;
    const each = `a ${words.volumeNoun}`;
    return [
      ...(isPossible(fromHundredths(amount))
        ? [{ label: `${inHundredths} ${each}`, values: { price: inHundredths } }]
        : []),
      { label: `${formats.money(amount)} in total`, values: { priceEntry: 'total', price: textOf(ratioOf(amount)) } },
      { label: `${formats.priceValue(ratioOf(amount))} ${each}`, values: { priceAsTyped: price } },
    ];
  }

  function understand(values: PriceValues): Understood {
    const isPerUnit = values.priceEntry === 'unit';
    if (isUntouched(values)) {
      const isOpen = storedAmount && isPerUnit && !isPossible(storedAmount);
      return { amount: storedAmount, readings: isOpen ? readingsOfImpossible(storedAmount, values) : [] };
    }
    const typed = readTypedPrice(values.price, { symbol, isPerUnit, decimalMark: locale.decimalMark });
    if (!('value' in typed)) {
      const texts = 'ask' in typed ? typed.ask.map(inFull) : [];
      const readings = texts.map((price) => ({ label: price, values: { price } }));
      return { problem: numberProblem(typed, 'price', locale), readings };
    }
    const { value } = typed;
    if (!isPerUnit || isPossible(value)) return { amount: value, readings: [] };
    if (values.priceAsTyped === values.price) return { amount: value, readings: readingsOfImpossible(value, values) };
    if (previous && isWithinAQuarter(fromHundredths(value), previous) && isPossible(fromHundredths(value))) {
      return { amount: fromHundredths(value), readings: [], isConverted: true };
    }
    return { problem: CHOOSE_ONE, readings: readingsOfImpossible(value, values) };
  }

  function read(values: PriceValues, volume: Exact | undefined, report: ReportError): Prices | undefined {
    const { amount, problem } = understand(values);
    if (amount === undefined) return report(problem!);
    if (volume === undefined) return undefined;
    if (isUntouched(values) && stored?.volume && volume === exact(stored.volume)) return storedPrices;
    if (amount === null) return NO_PRICE;
    const prices = pricesFor(values.priceEntry, amount, volume);
    return exact(prices.totalCost!) > 0 ? prices : report(`Too small: the total comes to ${formats.money(0)}`);
  }

  /** One of a purchase's two prices, as the field would show it. */
  function textFor(purchase: Purchase | undefined, entry: PriceEntry): string {
    if (!purchase?.totalCost) return '';
    return textOf(entry === 'unit' ? unitPriceOf(purchase)! : ratioOf(exact(purchase.totalCost)));
  }

  /**
   * Whether moving the toggle takes the number with it. It does if the number has just been typed and makes no sense
   * where it is. Otherwise the toggle only looks.
   */
  function belongsUnderOther(values: PriceValues, volume: Exact | undefined): boolean {
    if (values.price.trim() === '') return true;
    if (isUntouched(values)) return false;
    const { amount } = understand(values);
    if (!amount) return true;
    const isOdd = (perUnit: Ratio) =>
      isImpossiblePrice(perUnit, ceiling) || (previous !== null && isFarFromPrice(perUnit, previous));
    if (values.priceEntry === 'unit') return isOdd(ratioOf(amount));
    // With no volume to divide it by, a total is out of place only if it looks like the last price per unit.
    return volume === undefined ? previous !== null && !isOdd(ratioOf(amount)) : isOdd(ratio(amount, volume));
  }

  const isMeant = (values: PriceValues) =>
    values.priceAsTyped === values.price && understand(values).readings.length > 0;

  return { isMeant, storedText, lastPrice: previous && textOf(previous), understand, read, textFor, belongsUnderOther };
}
