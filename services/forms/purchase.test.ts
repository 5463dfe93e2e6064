import * as fc from 'fast-check';

import { atThePump } from '@/testing/pump';
import { fillUp } from '@/testing/records';

import { readRow, unitsThatFit } from './priceRows';

/** The total that is stored, or else the answers that are offered. */
const outcomeOf = (form) => form.stored()?.totalCost ?? form.answers().map(({ label }) => label);
const typed = (tag, last, volume, text, row, car) =>
  outcomeOf(atThePump(tag, last, car).set({ volume }).type(row, text));

test.each([
  ['en-GB', null, '40', '142.9', 'unit', '57.16'],
  ['en-GB', null, '40', '142.9', 'total', ['142.9p a litre', '£142.90 in total']],
  ['en-GB', null, '65', '142.9', 'total', ['142.9p a litre', '£142.90 in total']],
  ['pt-BR', null, '40', '250,00', 'unit', ['R$ 250,00 in total', 'R$ 2,50 a litre', 'R$ 250,00 a litre']],
  ['en-IN', null, '30', '3000', 'unit', ['₹3,000.00 in total', '₹30.00 a litre', '₹3,000.00 a litre']],
  ['en-IN', null, '30', '150', 'unit', '4500.00'],
  ['en-US', null, '35', '63.00', 'total', '63.00'],
  ['en-GB', '1.409', '85', '142.9', 'unit', '121.47'],
  ['en-GB', '1.429', '45', '179.9', 'total', ['179.9p a litre', '£179.90 in total']],
  ['en-GB', '1.899', '71', '141.9', 'unit', ['£141.90 in total', '141.9p a litre', '£141.90 a litre']],
  ['en-IE', '1.80', '80', '144.00', 'unit', ['€144.00 in total', '144c a litre', '€144.00 a litre']],
  ['en-IE', '1.70', '90', '162.00', 'unit', ['162c a litre', '€162.00 in total', '€162.00 a litre']],
  ['en-IE', '1.75', '40', '0.89', 'unit', '35.60'],

  ['en-IE', '1.80', '80', '€144.00', 'unit', ['€144.00 in total', '€144.00 a litre']],
  ['en-GB', '1.429', '40', '1.439', 'total', ['£1.439 a litre', '£1.439 in total']],
  ['en-GB', '1.429', '40', '60.26', 'total', '60.26'],
  ['en-GB', '1.429', '110', '142.9', 'total', ['142.9p a litre', '£142.90 in total']],
  ['en-GB', '1.429', '110', '142.90', 'total', '142.90'],
  ['en-GB', '1.429', '100', '142.9', 'unit', ['£142.90 in total', '142.9p a litre', '£142.90 a litre']],
  ['en-GB', '1.429', '40', '142.90', 'unit', '57.16'],
  ['en-IE', '1.80', '10', '180.000', 'unit', ['€180.00 a litre']],
  ['en-GB', '1.40', '10', '175', 'unit', '17.50'],
  ['en-GB', '1.40', '10', '175.1', 'unit', ['175.1p a litre', '£175.10 a litre']],
  ['en-GB', '1.40', '10', '50p', 'unit', '5.00'],
  ['en-IN', '104', '20', '2,100', 'total', '2100.00'],
  ['id-ID', null, '3,2', '32.000', 'total', '32000.00'],
  ['id-ID', '10000', '3,2', '10.000', 'unit', '32000.00'],
  ['id-ID', '10000', '3,2', '32,000', 'total', '32000.00'],
  ['id-ID', null, '2', 'Rp.20000', 'total', '20000.00'],
  ['ja-JP', null, '30', '171円', 'unit', '5130.00'],
  ['de-CH', null, '10', "1'659", 'unit', '16.59'],
  ['de-DE', null, '10', '1.799', 'unit', '17.99'],
])('in %s after %s, %s L and %s as the %s gives %j', (tag, last, volume, text, row, expected) => {
  expect(typed(tag, last, volume, text, row)).toEqual(expected);
});

test('a motorbike’s first total is not taken for the price of a gallon', () => {
  expect(typed('en-US', null, '2.5', '8.75', 'unit', { volumeUnit: 'galUS' })).toEqual([
    '$8.75 in total',
    '$8.75 a gallon',
  ]);
});

test('with neither a price nor a range, only an unclear separator is asked about', () => {
  const inKroner = (text) => typed('de-DE', null, '10', text, 'unit', { currency: 'kr' });
  expect(['1429', '1,799', '1.799'].map(inKroner)).toEqual([
    '14290.00',
    '17.99',
    ['1,799 kr a litre', '1.799,00 kr a litre'],
  ]);
});

test('a price is held against the nearest in time, and never against one in doubt', () => {
  const at = (date, odometer, pricePerUnit) => fillUp(date, odometer, 30, { pricePerUnit });
  const total = (log, date, text) =>
    atThePump('en-GB', log).set({ date, volume: '10' }).type('unit', text).stored()?.totalCost;
  const years = [at('2005-01-01', 1, '0.80'), at('2026-03-01', 500, '1.50')];
  expect(['2005-06-01', '2026-01-01'].map((date) => total(years, date, '82.9'))).toEqual(['8.29', undefined]);
  const usual = [at('2026-01-01', 1, '1.50'), at('2026-02-01', 500, '1.50'), at('2026-02-09', 900, '1.50')];
  expect(total([...usual, at('2026-03-01', 1500, '0.015')], '2026-04-01', '1.50')).toBe('15.00');
});

describe('pressing the other row', () => {
  const inRows = ({ values }) => [values.unit, values.total];

  test('takes along a number that was just typed, so that the order does not matter', () => {
    const first = atThePump('en-US').set({ volume: '35' });
    const expected = { volume: '35', priceEntry: 'total', pricePerUnit: '1.80', totalCost: '63.00' };
    expect(first.type('unit', '63.00').press('total').stored()).toEqual(expected);
    expect(first.press('total').type('total', '63.00').stored()).toEqual(expected);
  });

  test('leaves a number that is usual where it is, until the driver types again', () => {
    const pressed = atThePump('en-US', '1.75').set({ volume: '35' }).type('unit', '1.80').press('total');
    expect(pressed.stored()).toMatchObject({ priceEntry: 'unit', totalCost: '63.00' });
    expect(pressed.type('total', '70').stored()).toMatchObject({ priceEntry: 'total', pricePerUnit: '2.00' });
  });

  test('leaves a number while Volume is empty', () => {
    expect(inRows(atThePump('en-US').type('unit', '1.80').press('total'))).toEqual(['1.80', '']);
  });
});

/** A usual price of a litre, the decimals of a price and of a total, and whether pumps show hundredths. */
const PUMPS = [
  ['en-US', 0.95, 3, 2, false],
  ['en-GB', 1.429, 3, 2, true],
  ['de-DE', 1.799, 3, 2, false],
  ['en-CA', 1.599, 3, 2, true],
  ['en-AU', 1.899, 3, 2, true],
  ['en-NZ', 2.699, 3, 2, true],
  ['de-CH', 1.85, 2, 2, false],
  ['pt-BR', 6.19, 2, 2, false],
  ['es-MX', 23.99, 2, 2, false],
  ['en-IN', 104.21, 2, 2, false],
  ['ja-JP', 171, 0, 0, false],
  ['id-ID', 12_500, 0, 0, false],
];

test('what a pump shows is never misread in its own row, is asked about there only as pence for over 50 litres, and is nearly always caught in the wrong one', () => {
  const purchases = fc.record({
    pump: fc.constantFrom(...PUMPS),
    isFirst: fc.boolean(),
    centilitres: fc.integer({ min: 300, max: 12_000 }),
    percent: fc.integer({ min: 88, max: 112 }),
    shown: fc.constantFrom('unit', 'total'),
    row: fc.constantFrom('unit', 'total'),
    isGrouped: fc.boolean(),
  });
  const counts = { wrong: 0, missed: 0 };
  for (const { pump, isFirst, centilitres, percent, shown, row, isGrouped } of fc.sample(purchases, {
    seed: 21,
    numRuns: 4000,
    unbiased: true,
  })) {
    const [tag, usual, pricePlaces, totalPlaces, hasHundredths] = pump;
    const write = (value, places) =>
      value.toLocaleString(tag, {
        useGrouping: isGrouped,
        minimumFractionDigits: places,
        maximumFractionDigits: places,
      });
    const litres = centilitres / 100;
    const unitPrice = Number(((usual * percent) / 100).toFixed(pricePlaces));
    const total = Number((unitPrice * litres).toFixed(totalPlaces));
    const perUnit = hasHundredths ? write(unitPrice * 100, 1) : write(unitPrice, pricePlaces);
    const text = shown === 'total' ? write(total, totalPlaces) : perUnit;
    const form = atThePump(tag, isFirst ? null : String(usual))
      .set({ volume: write(litres, 2) })
      .type(row, text);

    const isRight = (stored) => Math.abs(stored?.totalCost - total) < 0.51 * 10 ** -totalPlaces + 0.005;
    const stored = form.stored();
    const example = { tag, isFirst, litres, text, row };
    if (!stored) expect([example, form.answers().some((answer) => isRight(answer.stored))]).toEqual([example, true]);
    if (shown === row) {
      const mayAsk = hasHundredths && shown === 'unit' && litres > 50;
      expect([example, stored ? isRight(stored) : mayAsk]).toEqual([example, true]);
    } else {
      counts.wrong++;
      if (stored && !isRight(stored)) counts.missed++;
    }
  }
  expect(counts.missed / counts.wrong).toBeLessThan(0.005);
});

describe('by money', () => {
  const rider = (total, last = '104') => atThePump('en-IN', last).type('total', total);

  test('the volume comes from the last price, or from one that is typed, and both prices stay', () => {
    expect(rider('200').stored()).toEqual({
      volume: '1.923',
      priceEntry: 'both',
      pricePerUnit: '104.00',
      totalCost: '200.00',
    });
    expect(rider('200').type('unit', '106.31').stored()).toMatchObject({ volume: '1.881', pricePerUnit: '106.31' });
  });

  test('a total that is near the price of a litre is not asked about', () => {
    expect(rider('100').stored().volume).toBe('0.962');
  });

  test('it needs a price per unit, and a volume that could be stored', () => {
    expect([rider('200', null), rider('200000'), rider('0.01')].map((form) => form.stored())).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
  });

  test('its price per unit may be in pence, and a total that may be thousands is asked about', () => {
    const pence = atThePump('en-GB', '1.40').type('total', '20').type('unit', '142.9');
    expect(pence.stored()).toMatchObject({ volume: '13.996', pricePerUnit: '1.429' });
    expect(outcomeOf(atThePump('id-ID', '10000').type('total', '20,000'))).toEqual([
      'Rp 20 in total',
      'Rp 20.000 in total',
    ]);
  });

  test('two prices in each other’s rows change places', () => {
    const [inTotal] = atThePump('en-IE', '1.80').type('unit', '50').type('total', '1.85').answers();
    expect(inTotal).toMatchObject({ label: '€50.00 in total', stored: { volume: '27.027', pricePerUnit: '1.85' } });
  });

  test('if a volume is typed after both prices, what was paid stays', () => {
    const form = atThePump('en-IE', '1.80').type('total', '74').type('unit', '1.85').set({ volume: '39' });
    expect(form.stored()).toMatchObject({ priceEntry: 'total', totalCost: '74.00' });
  });

  test('pence that are typed as the total do not become 100 litres', () => {
    expect(outcomeOf(atThePump('en-GB', '1.429').type('total', '142.9'))).toEqual([
      '142.9p a litre',
      '£142.90 in total',
    ]);
  });
});

describe('in another unit', () => {
  test('it is stored in the vehicle’s, and the total stays as paid', () => {
    const form = atThePump('en-CA', '1.00').set({ volume: '10', volumeUnit: 'galUS' }).type('unit', '3.499');
    expect(form.stored()).toEqual({
      volume: '37.854118',
      priceEntry: 'unit',
      pricePerUnit: '0.924338',
      totalCost: '34.99',
    });
  });

  test('a price that no litre costs is offered as that of a gallon', () => {
    const { values, context } = atThePump('en-CA', '1.50').set({ volume: '10' }).type('unit', '5.40');
    expect(unitsThatFit(readRow('unit', values, context).meaning, values, context)).toEqual(['galUS']);
  });
});
