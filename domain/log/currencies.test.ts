import { currencyOf, onlyCurrencyWith, priceCeiling, priceRangeOf, timesOff } from './currencies';

const USA = { code: 'USD', symbol: '$', places: 2 };
const MEXICO = { code: 'MXN', symbol: '$', places: 2 };
const BRITAIN = { code: 'GBP', symbol: '£', places: 2 };
const CHINA = { code: 'CNY', symbol: '¥', places: 2 };

test.each([
  ['USD US$', 0.5, 2, 2, '¢'],
  ['GBP £', 1, 2.3, 2, 'p'],
  ['EUR €', 0.6, 2.7, 2, 'c'],
  ['CAD C$ CA$', 0.9, 2.5, 2, '¢'],
  ['AUD A$ AU$', 0.8, 2.8, 2, 'c'],
  ['NZD NZ$', 1.3, 3.6, 2, 'c'],
  ['CHF Fr. fr', 1.2, 2.6, 2, 'c'],
  ['BRL R$', 3, 9, 2, undefined],
  ['MXN MX$', 15, 32, 2, undefined],
  ['INR ₹', 60, 130, 2, undefined],
  ['JPY ¥ ￥ 円', 120, 220, 0, undefined],
  ['IDR Rp rp.', 6000, 20_000, 0, undefined],
])('%s: a litre costs %d to %d, with %d decimals, on any device', (symbols, low, high, places, hundredthsSign) => {
  for (const symbol of symbols.split(' ')) {
    const currency = currencyOf(symbol, BRITAIN);
    expect([priceRangeOf(currency, 'L'), currency.places, currency.hundredthsSign]).toEqual([
      { low, high },
      places,
      hundredthsSign,
    ]);
  }
});

test.each([
  ['KRW ₩ 원 VND ₫ đ', 0],
  ['KWD KD BHD BD OMR', 3],
  ['LKR Rs kr', 2],
])('%s have %d decimals and no range', (symbols, places) => {
  for (const symbol of symbols.split(' ')) {
    const currency = currencyOf(symbol, BRITAIN);
    expect([currency.places, priceRangeOf(currency, 'L')]).toEqual([places, null]);
  }
});

test('a shared symbol is the device’s currency if that uses it, and otherwise unknown', () => {
  const ranges = [USA, MEXICO, BRITAIN].map((device) => currencyOf('$', device).litre);
  expect(ranges).toEqual([[0.5, 2], [15, 32], undefined]);
  const dollars = ['CAD', 'AUD', 'NZD', 'MXN', 'USD'].map((code) => currencyOf('$', { code, symbol: code, places: 2 }));
  expect(dollars.map(({ litre }) => litre[0])).toEqual([0.9, 0.8, 1.3, 15, 0.5]);
  expect(onlyCurrencyWith('$')).toBeUndefined();
  expect(currencyOf('Rs', { code: 'INR', symbol: '₹', places: 2 }).litre).toEqual([60, 130]);
});

test('a device’s currency that is not in the table keeps its own symbol, code and decimals', () => {
  expect(currencyOf('¥', CHINA)).toEqual({ places: 2, symbols: ['¥', '¥', 'CNY'] });
  expect(currencyOf('TND', { code: 'TND', symbol: 'DT', places: 3 }).places).toBe(3);
  expect(currencyOf('Ft', { code: null, symbol: 'Ft', places: 0 })).toEqual({ places: 0, symbols: ['Ft', 'Ft'] });
  expect(currencyOf('kr', USA).symbols).toEqual(['kr']);
});

test('a range and its ceiling follow the unit', () => {
  const dollars = onlyCurrencyWith('USD');
  expect(priceRangeOf(dollars, 'galUS').low).toBeCloseTo(1.892706);
  expect(priceCeiling(dollars, 'galUK')).toBeCloseTo(27.27654);
  expect(priceCeiling(undefined, 'L')).toBe(Infinity);
});

test('inside a range all prices are equally close, and outside it closeness is by ratio', () => {
  expect([1, 2, 3, 4, 12].map((price) => timesOff(price, { low: 2, high: 4 }))).toEqual([2, 1, 1, 1, 3]);
});
