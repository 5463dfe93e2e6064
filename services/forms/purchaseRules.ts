import type { OpenDoubts } from '@/domain/doubts/openDoubts';
import { convertPurchase, convertUnitPrice } from '@/domain/log/conversion';
import type { History } from '@/domain/log/history';
import { nearestPriced } from '@/domain/log/placement';
import {
  enteredPriceOf,
  isImpossiblePrice,
  NO_PRICE,
  priceCeiling,
  pricesFor,
  purchaseByMoney,
  unitPriceOf,
  wasByMoney,
  type Prices,
  type Purchase,
} from '@/domain/log/price';
import { fitsPrice } from '@/domain/log/priceMeanings';
import type { FillUp, PriceEntry, Vehicle } from '@/domain/log/records';
import { amountProblem } from '@/domain/log/validation';
import { isDay, type Day } from '@/domain/numbers/days';
import { exact, toDecimal, type Exact } from '@/domain/numbers/decimal';
import { ratioOf, type Ratio } from '@/domain/numbers/ratio';
import { VOLUME_UNITS, type VolumeUnit } from '@/domain/numbers/units';
import type { Formats } from '@/utils/formats';
import type { Locale } from '@/utils/locale';
import { readNumber, shownAs } from '@/utils/typedFields';
import { hundredthsSign } from '@/utils/unitLabels';

import type { FormReader, ReportError } from './formReader';
import { understandPrice, type ChoiceLabel, type PriceText, type UnderstoodPrice } from './priceRules';

export interface PurchaseValues {
  date: string;
  volume: string;
  /** Null for the vehicle's own. */
  volumeUnit: VolumeUnit | null;
  price: string;
  priceEntry: PriceEntry;
  /** For a purchase by money. Null until it is typed in, while it shows the last price. */
  unitPrice: string | null;
  /** The texts that the driver has picked from a price's choices, which are then read as they stand. */
  chosenPrices: PriceText[];
}

/** The two fields that take a price. */
export type PriceName = 'price' | 'unitPrice';

export interface PurchaseChoice {
  readonly label: ChoiceLabel;
  readonly isChosen: boolean;
  readonly values: Partial<PurchaseValues>;
}

/** What the form needs to know of the vehicle that the fill-up is for. */
export interface FormLogbook {
  readonly vehicle: Pick<Vehicle, 'id' | 'currency' | 'distanceUnit' | 'volumeUnit'>;
  readonly currencyCode: string | null;
  readonly history: History;
  readonly doubts: OpenDoubts;
  readonly locale: Locale;
  readonly formats: Formats;
}

interface Options {
  id: string;
  /** The stored fill-up, or what can be read of it. */
  start: Partial<FillUp> | undefined;
  logbook: FormLogbook;
  today: () => Day;
}

function pricesOf({ priceEntry, pricePerUnit, totalCost }: Partial<FillUp> = {}): Prices | undefined {
  const isWhole = priceEntry && pricePerUnit !== undefined && totalCost !== undefined;
  return isWhole ? { priceEntry, pricePerUnit, totalCost } : undefined;
}

/** The rules for what was bought: the volume, its unit and the prices. */
export function createPurchaseRules({ id, start, logbook, today }: Options) {
  const { vehicle, currencyCode, history, doubts, locale, formats } = logbook;
  const shownVolume = start?.volume && shownAs(exact(start.volume), 'volume', locale);
  const storedPrices = pricesOf(start);
  const storedAmount = storedPrices && enteredPriceOf(storedPrices);
  const storedText = storedAmount ? formats.typedPrice(ratioOf(storedAmount)) : '';

  const nearestByDay = new Map<string, FillUp | undefined>();
  function nearestOn(date: string): FillUp | undefined {
    if (!nearestByDay.has(date)) {
      const isUsable = (other: FillUp) => other.id !== id && !doubts.prices.has(other.id);
      nearestByDay.set(date, nearestPriced(history, isDay(date) ? date : today(), isUsable));
    }
    return nearestByDay.get(date);
  }

  const unitOf = (values: Pick<PurchaseValues, 'volumeUnit'>) => values.volumeUnit ?? vehicle.volumeUnit;
  const formatsFor = (values: PurchaseValues) => formats.inUnit(unitOf(values));

  /** Per the unit that the form is in. */
  function nearestPrice(values: PurchaseValues): Ratio | null {
    const nearest = nearestOn(values.date);
    return nearest ? convertUnitPrice(unitPriceOf(nearest)!, vehicle.volumeUnit, unitOf(values)) : null;
  }

  function lastPriceText(values: PurchaseValues): string {
    const price = nearestPrice(values);
    return price ? formats.typedPrice(price) : '';
  }

  const isPriceUntouched = (values: PurchaseValues) =>
    storedPrices !== undefined &&
    values.price.trim() === storedText &&
    (!storedAmount || values.priceEntry === storedPrices.priceEntry);

  const isVolumeDerived = !!start?.volume && !!storedPrices && wasByMoney({ ...storedPrices, volume: start.volume });

  /** There is a total, and no volume but one that was worked out from it before. */
  const isByMoney = ({ priceEntry, volume, price }: PurchaseValues) =>
    priceEntry === 'total' &&
    price.trim() !== '' &&
    (volume.trim() === '' || (isVolumeDerived && volume === shownVolume?.text));

  function textOf(name: PriceName, values: PurchaseValues): PriceText {
    if (name === 'price') return { text: values.price, entry: values.priceEntry };
    const own = start?.volume && storedPrices && unitPriceOf({ ...storedPrices, volume: start.volume });
    return { text: values.unitPrice ?? (own ? formats.typedPrice(own) : lastPriceText(values)), entry: 'unit' };
  }

  const isChosen = ({ text, entry }: PriceText, { chosenPrices }: PurchaseValues) =>
    chosenPrices.some((chosen) => chosen.text === text && chosen.entry === entry);

  function typedVolume({ volume }: PurchaseValues, report: ReportError = () => undefined): Exact | undefined {
    return readNumber(volume, 'volume', locale, report, shownVolume);
  }

  function understand(name: PriceName, values: PurchaseValues): UnderstoodPrice {
    const typed = textOf(name, values);
    const unit = unitOf(values);
    const ceiling = priceCeiling(currencyCode, unit);
    const understood = understandPrice(
      typed.text,
      isChosen(typed, values),
      {
        entry: typed.entry,
        volume: isByMoney(values) ? null : (typedVolume(values) ?? null),
        nearest: nearestPrice(values),
        ceiling,
      },
      {
        symbol: vehicle.currency,
        hundredthsSign: hundredthsSign(currencyCode),
        locale,
        formats,
      },
    );
    if (name === 'unitPrice')
      return { ...understood, choices: understood.choices.filter(({ entry }) => entry === 'unit') };
    if (!isPriceUntouched(values)) return understood;
    // A stored price stays as it is. Only one that cannot be right is offered its other meanings.
    const isOpen = storedAmount && typed.entry === 'unit' && isImpossiblePrice(ratioOf(storedAmount), ceiling);
    return {
      amount: storedAmount ?? undefined,
      choices: isOpen ? understood.choices : [],
      isMeant: understood.isMeant,
    };
  }

  /** The units in which a price per unit that is in question would be ordinary, as after crossing a border. */
  function otherUnitChoices(name: PriceName, values: PurchaseValues): PurchaseChoice[] {
    const { amount } = understand(name, { ...values, chosenPrices: [textOf(name, values)] });
    return VOLUME_UNITS.flatMap((volumeUnit) => {
      const nearest = volumeUnit !== unitOf(values) && nearestPrice({ ...values, volumeUnit });
      if (!amount || !nearest || !fitsPrice(ratioOf(amount), nearest)) return [];
      const label = { code: 'otherUnit', amount, unit: volumeUnit } as const;
      return [{ label, isChosen: false, values: { volumeUnit } }];
    });
  }

  /** The ways to read a price that is open, as buttons. */
  function choicesFor(name: PriceName, values: PurchaseValues): PurchaseChoice[] {
    const { choices, amount } = understand(name, values);
    const own = choices.map(({ label, text, entry }) => ({
      label,
      isChosen: amount !== undefined && isChosen({ text, entry }, values) && text === textOf(name, values).text,
      values: {
        ...(name === 'price' ? { price: text, priceEntry: entry } : { unitPrice: text }),
        chosenPrices: [textOf(name === 'price' ? 'unitPrice' : 'price', values)]
          .filter((other) => isChosen(other, values))
          .concat({ text, entry }),
      },
    }));
    const isPerUnit = textOf(name, values).entry === 'unit';
    return own.length > 0 && isPerUnit ? [...otherUnitChoices(name, values), ...own] : own;
  }

  function amountOf(name: PriceName, values: PurchaseValues, report: ReportError): Exact | undefined {
    const { amount, problem } = understand(name, values);
    return problem ? report(problem) : amount;
  }

  const readByMoney: FormReader<PurchaseValues, Purchase> = (values, errorOn) => {
    const total = amountOf('price', values, errorOn('price'));
    const unitPrice = amountOf('unitPrice', values, errorOn('unitPrice'));
    if (!total || !unitPrice) return undefined;
    const purchase = purchaseByMoney(total, unitPrice);
    const volume = exact(purchase.volume);
    if (!amountProblem(volume, 'volume')) return purchase;
    return errorOn('unitPrice')({ code: 'impossibleVolume', volume, unit: unitOf(values) });
  };

  const readByVolume: FormReader<PurchaseValues, Purchase> = (values, errorOn) => {
    const mayBeByMoney = values.volume.trim() === '' && values.priceEntry === 'unit' && !storedAmount;
    const volume = typedVolume(values, (problem) => errorOn('volume')(mayBeByMoney ? { code: 'noVolume' } : problem));
    const amount = amountOf('price', values, errorOn('price'));
    if (volume === undefined) return undefined;
    const withVolume = (prices: Prices) => ({ volume: toDecimal(volume), ...prices });
    if (isPriceUntouched(values) && volume === shownVolume?.value) return withVolume(storedPrices!);
    if (amount === undefined) return isPriceUntouched(values) ? withVolume(NO_PRICE) : undefined;
    const prices = pricesFor(values.priceEntry, amount, volume);
    if (exact(prices.totalCost!) > 0) return withVolume(prices);
    return errorOn('price')({ code: 'zeroTotal' });
  };

  /** In the unit that the form is in. */
  const readAsTyped: FormReader<PurchaseValues, Purchase> = (values, errorOn) =>
    (isByMoney(values) ? readByMoney : readByVolume)(values, errorOn);

  const inVehicleUnit = (purchase: Purchase, values: PurchaseValues) =>
    convertPurchase(purchase, unitOf(values), vehicle.volumeUnit);

  /** In the vehicle's unit. The total stays as paid. */
  const read: FormReader<PurchaseValues, Purchase> = (values, errorOn) => {
    const purchase = readAsTyped(values, errorOn);
    return purchase && inVehicleUnit(purchase, values);
  };

  /** The volume alone, for showing a tank before the price is typed. */
  function readUnpriced(values: PurchaseValues): Purchase | undefined {
    if (isByMoney(values)) return read(values, () => () => undefined);
    const volume = typedVolume(values);
    return volume === undefined ? undefined : inVehicleUnit({ volume: toDecimal(volume), ...NO_PRICE }, values);
  }

  const date = start?.date ?? today();
  const defaults: PurchaseValues = {
    date,
    volume: shownVolume?.text ?? '',
    volumeUnit: null,
    price: storedText,
    priceEntry: (start ?? nearestOn(date))?.priceEntry ?? 'unit',
    unitPrice: null,
    chosenPrices: [],
  };

  return {
    defaults,
    unitOf,
    formatsFor,
    lastPriceText,
    isByMoney,
    /** A stored price that has not been typed over. The toggle then only shows its other form. */
    isStoredPrice: (values: PurchaseValues) => !!storedAmount && isPriceUntouched(values),
    isPriceMeant: (values: PurchaseValues) => !!understand(isByMoney(values) ? 'unitPrice' : 'price', values).isMeant,
    textOf,
    understand,
    choicesFor,
    read,
    readAsTyped,
    readUnpriced,
  };
}

export type PurchaseRules = ReturnType<typeof createPurchaseRules>;
