import { approximate } from '@/domain/numbers/ratio';
import { METRIC_SIZE, type VolumeUnit } from '@/domain/numbers/units';

export interface Currency {
  readonly symbols: readonly string[];
  /** 0 for yen, 2 for dollars and 3 for dinars. */
  readonly places: number;
  /** A wide range for the price of a litre, if the currency is stable. Model-estimated, so it only ever leads to a question. */
  readonly litre?: readonly [low: number, high: number];
  /** As in "142.9p", where pumps show pence or cents. */
  readonly hundredthsSign?: string;
}

const CURRENCIES: Readonly<Record<string, Currency>> = {
  USD: { symbols: ['$', 'US$'], places: 2, litre: [0.5, 2], hundredthsSign: '¢' },
  GBP: { symbols: ['£'], places: 2, litre: [1, 2.3], hundredthsSign: 'p' },
  EUR: { symbols: ['€'], places: 2, litre: [0.6, 2.7], hundredthsSign: 'c' },
  CAD: { symbols: ['$', 'C$', 'CA$'], places: 2, litre: [0.9, 2.5], hundredthsSign: '¢' },
  AUD: { symbols: ['$', 'A$', 'AU$'], places: 2, litre: [0.8, 2.8], hundredthsSign: 'c' },
  NZD: { symbols: ['$', 'NZ$'], places: 2, litre: [1.3, 3.6], hundredthsSign: 'c' },
  CHF: { symbols: ['Fr.'], places: 2, litre: [1.2, 2.6], hundredthsSign: 'c' },
  BRL: { symbols: ['R$'], places: 2, litre: [3, 9] },
  MXN: { symbols: ['$', 'MX$'], places: 2, litre: [15, 32] },
  INR: { symbols: ['₹', 'Rs'], places: 2, litre: [60, 130] },
  JPY: { symbols: ['¥', '円'], places: 0, litre: [120, 220] },
  IDR: { symbols: ['Rp'], places: 0, litre: [6000, 20_000] },
  LKR: { symbols: ['Rs'], places: 2 },
  KRW: { symbols: ['₩', '원'], places: 0 },
  VND: { symbols: ['₫', 'đ'], places: 0 },
  KWD: { symbols: ['KD'], places: 3 },
  BHD: { symbols: ['BD'], places: 3 },
  OMR: { symbols: [], places: 3 },
};

export interface DeviceCurrency {
  /** Null if the device does not say. */
  readonly code: string | null;
  readonly symbol: string;
  readonly places: number;
}

/** "￥" is "¥", and "rp." is "Rp". */
const plainSymbol = (symbol: string) => symbol.normalize('NFKC').toLowerCase().replace(/\.$/, '');

const uses = ({ symbols }: Currency, symbol: string) => symbols.map(plainSymbol).includes(plainSymbol(symbol));

/** A currency's code serves as one of its symbols. */
const ALL = Object.entries(CURRENCIES).map(([code, currency]) => ({
  ...currency,
  symbols: [code, ...currency.symbols],
}));

/** The currency in the table that uses a symbol, if only one does. It is the same on every device. */
export function onlyCurrencyWith(symbol: string): Currency | undefined {
  const [only, another] = ALL.filter((currency) => uses(currency, symbol));
  return another ? undefined : only;
}

/** What a vehicle's symbol stands for: the device's currency if that uses it, or else the only one that does. */
export function currencyOf(symbol: string, { code, ...device }: DeviceCurrency): Currency {
  const listed = code === null ? undefined : onlyCurrencyWith(code);
  const own = {
    places: device.places,
    ...listed,
    symbols: [device.symbol, ...(listed?.symbols ?? (code ? [code] : []))],
  };
  const currency = uses(own, symbol) ? own : (onlyCurrencyWith(symbol) ?? { symbols: [], places: 2 });
  return { ...currency, symbols: [symbol, ...currency.symbols] };
}

/** Prices per unit, as floats, since they decide no digit. */
export interface PriceRange {
  readonly low: number;
  readonly high: number;
}

export function priceRangeOf(currency: Currency | undefined, unit: VolumeUnit): PriceRange | null {
  const litres = approximate(METRIC_SIZE[unit]);
  return currency?.litre ? { low: currency.litre[0] * litres, high: currency.litre[1] * litres } : null;
}

/** How many times too high or too low a price is. 1 inside the range. */
export function timesOff(price: number, { low, high }: PriceRange): number {
  return Math.max(price / high, low / price, 1);
}

/** No fuel costs more per unit than this. */
export function priceCeiling(currency: Currency | undefined, unit: VolumeUnit): number {
  return 3 * (priceRangeOf(currency, unit)?.high ?? Infinity);
}
