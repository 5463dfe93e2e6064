import * as fc from 'fast-check';

import { deviceLocale } from '@/testing/locales';
import { logbookWith } from '@/testing/logbooks';
import { fillUp } from '@/testing/records';
import { createLocale } from '@/utils/locale';
import { priceChoiceText } from '@/wording/priceChoices';

import { ignoreErrors } from './formReader';
import { createPurchaseRules } from './purchaseRules';

const LOCALES = Object.fromEntries(
  ['en-US', 'en-GB', 'en-IE', 'de-DE', 'en-CA', 'en-IN', 'id-ID', 'ja-JP', 'en-KW', 'hu-HU'].map((tag) => [
    tag,
    createLocale(deviceLocale(tag)),
  ]),
);

/** What is stored for these values after fill-ups at these prices, or else the choices that are offered. */
function enter(tag, earlier, changes) {
  const locale = LOCALES[tag];
  const rows = Array.isArray(earlier)
    ? earlier
    : earlier
      ? [fillUp('2026-03-01', 100, 30, { pricePerUnit: earlier })]
      : [];
  const logbook = logbookWith(rows, { currency: locale.currency.symbol }, locale);
  const rules = createPurchaseRules({ id: 'new', start: undefined, logbook, today: () => '2026-04-01' });
  const values = { ...rules.defaults, ...changes };
  const choices = ['price', 'unitPrice'].flatMap((name) =>
    name === 'price' || rules.isByMoney(values) ? rules.choicesFor(name, values) : [],
  );
  return {
    stored: rules.read(values, ignoreErrors),
    choices: choices.map(({ label }) => priceChoiceText(label, 'L', logbook.formats).replace(/\s/g, ' ')),
    answered: choices.map((choice) => rules.read({ ...values, ...choice.values }, ignoreErrors)),
  };
}

test.each([
  ['en-IE', '1.80', '80', '144.00', 'unit', ['€144.00 in total', '144c a litre', '€144.00 a litre']],
  ['en-IE', '1.80', '80', '€144.00', 'unit', ['€144.00 in total', '€144.00 a litre']],
  ['en-GB', '1.409', '85', '142.9', 'unit', '121.47'],
  ['en-GB', '1.429', '40', '142.9', 'total', ['142.9p a litre', '£142.90 in total']],
  ['en-GB', '1.429', '40', '1.439', 'total', ['£1.439 a litre', '£1.439 in total']],
  ['en-GB', '1.429', '40', '60.26', 'total', '60.26'],
  ['en-IN', null, '20', '2100', 'total', '2100.00'],
  ['en-IN', '104', '20', '2,100', 'total', '2100.00'],
  ['id-ID', '10000', '3,2', '32.000', 'total', '32000.00'],
  ['id-ID', null, '3,2', '32.000', 'total', '32000.00'],
  ['id-ID', '10000', '3,2', '10.000', 'unit', '32000.00'],
  ['id-ID', '10000', '3,2', '32,000', 'total', '32000.00'],
  ['de-DE', '1.75', '10', '1.799', 'unit', '17.99'],
  ['de-DE', null, '10', '1.799', 'unit', ['1,799', '1799']],
  // Near 100 litres, the way that the number is written decides whether to ask.
  ['en-IE', '1.50', '90', '144.00', 'unit', ['144c a litre', '€144.00 in total', '€144.00 a litre']],
  ['en-GB', '1.429', '110', '142.9', 'total', ['142.9p a litre', '£142.90 in total']],
  ['en-GB', '1.429', '110', '142.90', 'total', '142.90'],
])('in %s after %s, %s L and %s under %s gives %j', (tag, last, volume, price, priceEntry, expected) => {
  const { stored, choices } = enter(tag, last, { volume, price, priceEntry });
  expect(stored?.totalCost ?? choices).toEqual(expected);
});

test('a price is held against the nearest in time, and never against one in doubt', () => {
  const at = (date, odometer, pricePerUnit) => fillUp(date, odometer, 30, { pricePerUnit });
  const total = (log, date, price) =>
    enter('en-GB', log, { date, volume: '10', price, priceEntry: 'unit' }).stored?.totalCost;
  const years = [at('2005-01-01', 1, '0.80'), at('2026-03-01', 500, '1.50')];
  expect(['2005-06-01', '2026-01-01'].map((date) => total(years, date, '82.9'))).toEqual(['8.29', undefined]);
  const slip = [
    at('2026-01-01', 1, '1.50'),
    at('2026-02-01', 500, '1.50'),
    at('2026-02-09', 900, '1.50'),
    at('2026-03-01', 1500, '0.015'),
  ];
  expect(total(slip, '2026-04-01', '1.50')).toBe('15.00');
});

/** A usual price per litre in thousandths, the decimals of a price and of a total, and whether pumps show hundredths. */
const PUMPS = [
  ['en-GB', 1429, 3, 2, true],
  ['en-CA', 1599, 3, 2, true],
  ['en-US', 950, 3, 2, false],
  ['de-DE', 1799, 3, 2, false],
  ['en-IN', 104_210, 2, 2, false],
  ['hu-HU', 620_000, 1, 0, false],
  ['ja-JP', 171_000, 0, 0, false],
  ['id-ID', 10_000_000, 0, 0, false],
  ['en-KW', 105, 3, 3, false],
];

test('whatever a pump shows is stored as meant or asked about, and an ordinary entry is never asked about', () => {
  const purchases = fc.record({
    pump: fc.constantFrom(...PUMPS),
    centilitres: fc.integer({ min: 200, max: 15_000 }),
    percent: fc.integer({ min: 85, max: 115 }),
    shown: fc.constantFrom('unit', 'total', 'hundredths'),
    priceEntry: fc.constantFrom('unit', 'total'),
    isGrouped: fc.boolean(),
  });
  fc.assert(
    fc.property(purchases, ({ pump, centilitres, percent, shown, priceEntry, isGrouped }) => {
      const [tag, usual, pricePlaces, totalPlaces, hasHundredths] = pump;
      fc.pre(shown !== 'hundredths' || hasHundredths);
      const write = (value, places) =>
        value.toLocaleString(tag, {
          useGrouping: isGrouped,
          minimumFractionDigits: places,
          maximumFractionDigits: places,
        });
      const litres = centilitres / 100;
      const unitPrice = Number(((usual * percent) / 100_000).toFixed(pricePlaces));
      const total = Number((unitPrice * litres).toFixed(totalPlaces));
      const price = {
        unit: write(unitPrice, pricePlaces),
        total: write(total, totalPlaces),
        hundredths: write(unitPrice * 100, 1),
      }[shown];
      const { stored, answered } = enter(tag, String(usual / 1000), { volume: write(litres, 2), price, priceEntry });

      const isOff = (row, share = 0) =>
        Math.abs(row.totalCost - total) > 0.51 * 10 ** -Math.min(totalPlaces, 2) + 0.005 + total * share;
      const isOnItsSide = (shown === 'total') === (priceEntry === 'total');
      // Only near 100 litres can hundredths be taken for a total, or the other way round.
      const isNear100 = shown === 'hundredths' && litres > 68 && litres < 135;
      if (isOnItsSide && !isNear100) expect(stored).toBeDefined();
      if (!stored) return expect(answered.some((row) => row && !isOff(row))).toBe(true);
      // What is left: hundredths under Total whose total is the closer price of the two.
      const isCloserAsTotal =
        isNear100 &&
        !isOnItsSide &&
        Math.abs((unitPrice * 100_000) / litres - usual) <= Math.abs(unitPrice * 1000 - usual) + 1e-6;
      if (!isCloserAsTotal) expect(isOff(stored)).toBe(false);
    }),
    { seed: 21, numRuns: 8000 },
  );
});

describe('by money', () => {
  const rider = (changes, last = '104') => enter('en-IN', last, { priceEntry: 'total', price: '200', ...changes });

  test('the volume comes from the last price, or from one that is typed, and both prices stay', () => {
    expect(rider({}).stored).toEqual({
      volume: '1.923',
      priceEntry: 'total',
      pricePerUnit: '104.00',
      totalCost: '200.00',
    });
    expect(rider({ unitPrice: '106.31' }).stored).toMatchObject({ volume: '1.881', pricePerUnit: '106.31' });
  });

  test('a total that is near the price of a litre is not asked about', () => {
    expect(rider({ price: '100' }).stored.volume).toBe('0.962');
  });

  test('it needs a price per unit, and a volume that could be stored', () => {
    expect([rider({}, null), rider({ price: '200000' }), rider({ price: '0.01' })].map(({ stored }) => stored)).toEqual(
      [undefined, undefined, undefined],
    );
  });

  test('its price per unit may be in pence, and a total that may be thousands is asked about', () => {
    const pence = enter('en-GB', '1.40', { priceEntry: 'total', price: '20', unitPrice: '142.9' });
    expect(pence.stored).toMatchObject({ volume: '13.996', pricePerUnit: '1.429' });
    expect(enter('id-ID', '10000', { priceEntry: 'total', price: '20,000' }).choices).toEqual(['20', '20000']);
  });
});

describe('in another unit', () => {
  test('it is stored in the vehicle’s, and the total stays as paid', () => {
    expect(
      enter('en-CA', '1.00', { volume: '10', volumeUnit: 'galUS', price: '3.499', priceEntry: 'unit' }).stored,
    ).toEqual({
      volume: '37.854118',
      priceEntry: 'unit',
      pricePerUnit: '0.924338',
      totalCost: '34.99',
    });
  });

  test('a price that no litre costs is offered as that of a gallon', () => {
    const { choices, answered } = enter('en-CA', '1.50', { volume: '10', price: '5.40', priceEntry: 'unit' });
    expect([choices[0], answered[0]]).toMatchObject(['$5.40 per US gal', { volume: '37.854118', totalCost: '54.00' }]);
  });
});
