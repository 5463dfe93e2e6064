import type { Day } from '@/services/domain/days';
import { exact, toDecimal, type Exact } from '@/services/domain/decimal';
import { findClash, matchConvertedOdometer } from '@/services/domain/placement';
import { pricesFor, unitPriceOf, type Prices, type Purchase } from '@/services/domain/price';
import { ratioOf } from '@/services/domain/ratio';
import type { FillUp, PriceEntry, Stamp } from '@/services/domain/records';
import { newestOf } from '@/services/domain/stops';
import type { History } from '@/services/domain/tanks';
import type { Formats } from '@/utils/formats';
import type { Locale } from '@/utils/locale';

import {
  ignoreErrors,
  readDay,
  readNumber,
  readText,
  shownAs,
  type FormReader,
  type Refuse,
  type Untouched,
} from './fields';

export interface FillUpValues {
  date: string;
  odometer: string;
  volume: string;
  price: string;
  priceEntry: PriceEntry;
  isPartial: boolean;
  missedBefore: boolean;
  note: string;
}

interface Setting {
  identity: Stamp & Pick<FillUp, 'vehicleId'>;
  stored: FillUp | undefined;
  /** The vehicle's history without this fill-up. */
  others: History;
  locale: Locale;
  formats: Formats;
  today: () => Day;
}

/** The Fill-up editor's rules: what its fields start as, and how they are read. */
export function createFillUpForm({ identity, stored, others, locale, formats, today }: Setting) {
  const priceText = (purchase: Purchase, entry: PriceEntry) =>
    locale.typed(entry === 'unit' ? unitPriceOf(purchase) : ratioOf(exact(purchase.totalCost)), 3, 2);
  const shown: Record<'odometer' | 'volume' | PriceEntry, Untouched> | undefined = stored && {
    odometer: shownAs(exact(stored.odometer), 'odometer', locale),
    volume: shownAs(exact(stored.volume), 'volume', locale),
    unit: { value: exact(stored.pricePerUnit), text: priceText(stored, 'unit') },
    total: { value: exact(stored.totalCost), text: priceText(stored, 'total') },
  };
  const lastStop = others.stops[others.stops.length - 1];
  const priceEntry = (stored ?? (lastStop && newestOf(lastStop)))?.priceEntry ?? 'unit';

  const defaults: FillUpValues = {
    date: stored?.date ?? today(),
    odometer: shown?.odometer.text ?? '',
    volume: shown?.volume.text ?? '',
    price: shown?.[priceEntry].text ?? '',
    priceEntry,
    isPartial: stored?.isPartial ?? false,
    missedBefore: stored?.missedBefore ?? false,
    note: stored?.note ?? '',
  };

  function readOdometer(text: string, date: Day | undefined, refuse: Refuse): Exact | undefined {
    const typed = readNumber(text, 'odometer', locale, refuse, shown?.odometer);
    if (typed === undefined) return undefined;
    const isUntouched = text === shown?.odometer.text;
    if (isUntouched && date === stored?.date) return typed;
    const odometer = isUntouched ? typed : matchConvertedOdometer(others, typed);
    const clash = date && findClash(others, date, odometer);
    if (!clash) return odometer;
    const reading = formats.distance(exact(clash.odometer));
    return refuse(`Odometer must increase with date\nThe fill-up on ${formats.date(clash.date)} is at ${reading}.`);
  }

  function readPrices(values: FillUpValues, volume: Exact | undefined, refuse: Refuse): Prices | undefined {
    const untouched = shown?.[values.priceEntry];
    const price = readNumber(values.price, 'price', locale, refuse, untouched);
    if (price === undefined || volume === undefined) return undefined;
    if (stored && price === untouched?.value && volume === shown?.volume.value) {
      return { priceEntry: values.priceEntry, pricePerUnit: stored.pricePerUnit, totalCost: stored.totalCost };
    }
    const prices = pricesFor(values.priceEntry, price, volume);
    return exact(prices.totalCost) > 0n ? prices : refuse(`Too small: the total comes to ${formats.money(0n)}`);
  }

  /** The volume and both prices, which can be shown before the odometer is known. */
  const readPurchase: FormReader<FillUpValues, Purchase> = (values, refuser) => {
    const volume = readNumber(values.volume, 'volume', locale, refuser('volume'), shown?.volume);
    const prices = readPrices(values, volume, refuser('price'));
    return prices && volume !== undefined ? { volume: toDecimal(volume), ...prices } : undefined;
  };

  const read: FormReader<FillUpValues, FillUp> = (values, refuser) => {
    const date = readDay(values.date, today(), refuser('date'), stored?.date);
    const odometer = readOdometer(values.odometer, date, refuser('odometer'));
    const purchase = readPurchase(values, refuser);
    const note = readText(values.note, { max: 200, stored: stored?.note }, refuser('note'));
    if (!date || odometer === undefined || !purchase || note === undefined) return undefined;
    const { isPartial, missedBefore } = values;
    return {
      ...identity,
      date,
      odometer: toDecimal(odometer),
      ...purchase,
      isPartial,
      missedBefore,
      note: note || null,
    };
  };

  /** The price that is being derived, as the field would show it if that one were entered. */
  function derivedPriceText(values: FillUpValues): string | undefined {
    const purchase = readPurchase(values, ignoreErrors);
    return purchase && priceText(purchase, values.priceEntry === 'total' ? 'unit' : 'total');
  }

  return { defaults, read, readPurchase, derivedPriceText };
}

export type FillUpForm = ReturnType<typeof createFillUpForm>;
