import * as fc from 'fast-check';

import { buildHistory } from '@/domain/log/history';
import { NO_PRICE } from '@/domain/log/price';
import { findOutliers } from '@/domain/numbers/outliers';
import { approximate } from '@/domain/numbers/ratio';
import { logsNamedBy } from '@/testing/logFiles';
import { fillUp, vehicle, weekly } from '@/testing/records';

import { findDoubts, newDoubts, otherEndOf } from './doubts';
import { openDoubts } from './openDoubts';

const doubtsIn = (fillUps, fields = {}) => findDoubts(buildHistory(fillUps), vehicle(fields));
const kindsOn = (others, row, fields) =>
  doubtsIn([...others, row], fields).flatMap((doubt) => (doubt.fillUp === row ? [doubt.kind] : []));
const next = (...args) => fillUp('2026-12-01', ...args);
const PARTIAL = { isPartial: true };

describe('an odometer jump', () => {
  test('is more than 3,000 km in any unit, unless marked missed', () => {
    const kinds = (odometer, fields, units) =>
      kindsOn(weekly(40), next(odometer, 40, { ...PARTIAL, ...fields }), units);
    expect([kinds(13000), kinds(13000.01), kinds(20000, { missedBefore: true })]).toEqual([[], ['jump'], []]);
    // 3,000 km is 1,864.11 miles.
    expect([11864, 11865].map((odometer) => kinds(odometer, {}, { distanceUnit: 'mi' }))).toEqual([[], ['jump']]);
  });

  test('past 2,500 km for each day spanned is a typo, which no mark silences', () => {
    const typo = (odometer) => doubtsIn([...weekly(40), fillUp('2026-03-02', odometer, 40, { missedBefore: true })]);
    expect([typo(15000), typo(15001)]).toMatchObject([[], [{ kind: 'jump', isTypo: true }]]);
  });
});

describe('an unusual tank', () => {
  // Three tanks of 20 km/L, ending at 11,500 km.
  const usual = weekly(40, 25, 25, 25);

  test.each([
    [320, ['unusualTank']],
    [319.99, []],
    [120.01, []],
    [120, ['unusualTank']],
  ])('%d km on 10 L gives %j', (distance, expected) => {
    expect(kindsOn(usual, next((11500 + distance).toFixed(2), 10))).toEqual(expected);
  });

  test('needs two other tanks, and a tank that closes', () => {
    expect([doubtsIn(weekly(40, 30, 15)), doubtsIn(weekly(40, 30, 30, 15))]).toMatchObject([
      [],
      [{ fillUp: { odometer: '11500' }, isTooGood: true }],
    ]);
    expect([PARTIAL, { missedBefore: true }].map((fields) => kindsOn(usual, next(12500, 10, fields)))).toEqual([
      [],
      [],
    ]);
  });

  test('is judged against the tanks after it too, and can be the one that a back-dated partial joins', () => {
    expect(doubtsIn(weekly(40, 10, 25, 25, 25))).toMatchObject([{ fillUp: { odometer: '10500' } }]);
    const withPartial = (volume) => doubtsIn([...weekly(40, 25, 25, 25, 25), next(11800, volume, PARTIAL)]);
    expect([withPartial(30), withPartial(3)]).toMatchObject([
      [{ fillUp: { odometer: '12000' }, isTooGood: false }],
      [],
    ]);
  });

  test('is judged against the nearest ten alone', () => {
    const changed = weekly(40, ...Array(15).fill(60), ...Array(10).fill(25));
    expect([kindsOn(changed, next(23000, 25)), kindsOn(changed, next(23000, 60))]).toEqual([[], ['unusualTank']]);
  });
});

test('an impossible tank needs no history, and casts no doubt on the tanks around it', () => {
  const kinds = (distance, volume) => kindsOn(weekly(40), next(10000 + distance, volume));
  expect([kinds(1000, 8), kinds(1000, 7.999), kinds(50, 50), kinds(50, 50.001)]).toEqual([
    [],
    ['impossibleTank'],
    [],
    ['impossibleTank'],
  ]);
  expect(doubtsIn(weekly(40, 1, 30, 30))).toMatchObject([{ kind: 'impossibleTank', isTooGood: true }]);
});

describe('a price', () => {
  const priced = (...prices) =>
    weekly(...prices.map(() => 30)).map((row, i) => fillUp(row.date, row.odometer, 30, { pricePerUnit: prices[i] }));

  test.each([
    ['5.40', ['unusualPrice']],
    ['5.399', []],
    ['0.601', []],
    ['0.60', ['unusualPrice']],
  ])('of %s after 1.80 gives %j', (pricePerUnit, expected) => {
    expect(kindsOn(weekly(40), next(10500, 30, { pricePerUnit }))).toEqual(expected);
  });

  test('is held against the median of the others, not the last, and is called usual from three', () => {
    const [slip, ...rest] = doubtsIn(priced('1.70', '1.80', '1.90', '18.00', '2.00'));
    expect([slip.fillUp.pricePerUnit, approximate(slip.other), slip.isUsual, rest]).toEqual(['18.00', 1.85, true, []]);
    expect(doubtsIn(priced('1.80', '18.00'))).toMatchObject([{ isUsual: false }, { isUsual: false }]);
  });

  test('over three times the top of its currency’s range is impossible, and is no measure for a correct one', () => {
    const kinds = (fillUps, fields) => doubtsIn(fillUps, { currency: '£', ...fields }).map(({ kind }) => kind);
    expect([priced('6.90'), priced('6.901'), priced('142.9', '1.429')].map((log) => kinds(log))).toEqual([
      [],
      ['impossiblePrice'],
      ['impossiblePrice'],
    ]);
    // 6.90 a litre is 26.119 a US gallon.
    expect(['26.119', '26.12'].map((price) => kinds(priced(price), { volumeUnit: 'galUS' }))).toEqual([
      [],
      ['impossiblePrice'],
    ]);
    expect(['104', '391'].map((price) => kinds(priced(price), { currency: '₹' }))).toEqual([[], ['impossiblePrice']]);
  });

  test('under a symbol that currencies share is never impossible, so pesos are in no doubt', () => {
    expect(doubtsIn(priced(...Array(12).fill('24.50')), { currency: '$' })).toEqual([]);
  });

  test('that is missing is in no doubt', () => {
    expect(doubtsIn(weekly(40, 30, 30).map((row, i) => (i === 1 ? { ...row, ...NO_PRICE } : row)))).toEqual([]);
  });
});

test('the outliers are those that whole-number arithmetic finds, at the limits too', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(3, 5, 6, 10, 10, 10, 16, 25, 40), { maxLength: 25 }), (values) => {
      const plainly = values.flatMap((value, i) => {
        const from = Math.max(0, Math.min(i - 5, values.length - 11));
        const others = values.filter((_, j) => j !== i && j >= from && j <= from + 10).sort((a, b) => a - b);
        const [lower, upper] = [others[(others.length - 1) >> 1], others[others.length >> 1]];
        return others.length >= 2 && (10 * value >= 16 * upper || 10 * value <= 6 * lower) ? [i] : [];
      });
      const rule = { low: 0.6, high: 1.6, fewestOthers: 2 };
      expect(findOutliers([...values.keys()], values, rule).map(({ item }) => item)).toEqual(plainly);
    }),
    { seed: 11, numRuns: 2000 },
  );
});

for (const log of logsNamedBy('FUEL_LOG_CHECKED_LOGS')) {
  test(`at most 1% of the tanks of ${log.name} are in doubt`, () => {
    const history = buildHistory(
      log.fillUps.map(({ date, odometer, volume, ...rest }) => fillUp(date, odometer, volume, rest)),
    );
    const { tanks } = openDoubts(history, findDoubts(history, { ...log, currency: '¤' }));
    expect(tanks.size).toBeLessThanOrEqual(history.tanks.length / 100);
  });
}

describe('a fill-up with no reading', () => {
  const logged = weekly(40, 30, 31);
  const receipt = (date, volume, fields) => fillUp(date, null, volume, fields);
  const isDuplicate = (others, row) => kindsOn(others, row).includes('duplicate');

  test('is a possible duplicate of one with its volume and total within 14 days', () => {
    const receipts = [
      receipt('2026-03-22', 30),
      receipt('2026-02-22', '30.0'),
      receipt('2026-03-23', 30),
      receipt('2026-03-09', 30, { totalCost: '54.01' }),
      receipt('2026-03-09', 29, { totalCost: '54.00' }),
    ];
    expect(receipts.map((row) => isDuplicate(logged, row))).toEqual([true, true, false, false, false]);
  });

  test('is none where that total is a habit, or where neither has a reading', () => {
    expect(isDuplicate(weekly(40, 30, 30), receipt('2026-03-09', 30))).toBe(false);
    expect(isDuplicate([receipt('2026-03-08', 30)], receipt('2026-03-09', 30))).toBe(false);
  });

  test('allows 3,000 km more before a jump, and its missed mark excuses one', () => {
    const kinds = (odometer, fields) =>
      kindsOn([...weekly(40), receipt('2026-05-01', 41, fields)], next(odometer, 42, PARTIAL));
    expect([kinds(16000), kinds(16001), kinds(26000, { missedBefore: true })]).toEqual([[], ['jump'], []]);
  });
});

test('a long gap shows on the fill-up with no reading, and points to the one across it', () => {
  const read = weekly(40, 30, 30);
  const [early, late] = [fillUp('2025-03-01', null, 20), fillUp('2027-03-01', null, 20)];
  const ends = (row) => doubtsIn([...read, row]).map((doubt) => [doubt.fillUp, otherEndOf(doubt)]);
  expect([early, late].map(ends)).toEqual([[[early, read[0]]], [[late, read[2]]]]);
});

test('a jump or a tank points to its start, a duplicate to its twin, and a price to no other fill-up', () => {
  const read = weekly(40, 25, 26, 27);
  const otherEnds = (row) => doubtsIn([...read, row]).map(otherEndOf);
  expect(otherEnds(next(20000, 30, PARTIAL))).toEqual([read[3]]);
  expect(otherEnds(next(12000, 10))).toEqual([read[3]]);
  expect(otherEnds(fillUp('2026-03-22', null, 25))).toEqual([read[1]]);
  expect(otherEnds(next(12000, 25, { pricePerUnit: '18' }))).toEqual([null]);
});

test('doubts come in the order of driving, whatever their kind', () => {
  const rows = [
    fillUp('2026-02-20', 9500, 30, { pricePerUnit: '18' }),
    ...weekly(25, 25, 10, 25),
    next(20000, 30, PARTIAL),
  ];
  expect(doubtsIn(rows).map(({ kind }) => kind)).toEqual(['unusualPrice', 'unusualTank', 'jump']);
});

test('one slip among three tanks, or three prices, casts no doubt on the two that agree', () => {
  // 16.7, 16.7 and 41.7 km/L.
  expect(doubtsIn(weekly(30, 30, 30, 12)).map(({ fillUp }) => fillUp.volume)).toEqual(['12']);
  const prices = [...weekly(30, 30), next(11000, 30, { pricePerUnit: '18.00' })];
  expect(doubtsIn(prices).map(({ fillUp }) => fillUp.pricePerUnit)).toEqual(['18.00']);
});

test('an unusual tank comes with the median of the others', () => {
  // 20 and 25 km/L.
  const [{ usual }] = doubtsIn(weekly(40, 25, 20, 12.5)).slice(-1);
  expect(Number(usual.distance) / Number(usual.volume)).toBe(22.5);
});

test('it takes three other prices to call one the usual', () => {
  const isUsual = (others) => doubtsIn([...others, next(12000, 30, { ...PARTIAL, pricePerUnit: '6' })])[0].isUsual;
  expect([weekly(30, 30), weekly(30, 30, 30)].map(isUsual)).toEqual([false, true]);
});

test('a doubt is new once its tank or its price has changed', () => {
  const others = weekly(40, 25, 25, 25);
  const kinds = (volume, pricePerUnit) => doubtsIn([...others, next(12000, volume, { id: 'odd', pricePerUnit })]);
  const newKinds = (...edit) => newDoubts(kinds(10, '18'), kinds(...edit)).map(({ kind }) => kind);
  expect([newKinds(10, '18'), newKinds(11, '18'), newKinds(10, '19')]).toEqual([[], ['unusualTank'], ['unusualPrice']]);
});

test('with too few other tanks, one is compared with the estimate of five steps that it ends', () => {
  // 20 km/L, and then a tank of six such steps that ends with 150 L.
  const rows = weekly(40, 25, 25, 25, 25, 25, 150).map((row, i) => ({ ...row, isPartial: i % 6 > 0 }));
  expect(doubtsIn(rows)).toMatchObject([{ kind: 'unusualTank', isTooGood: false }]);
  expect(doubtsIn([fillUp('2026-02-20', 9500, 30), ...rows])).toMatchObject([{ kind: 'unusualTank', fillUp: rows[6] }]);
});

test('a price is compared with the 10 nearest, and not with those of years later', () => {
  const prices = [1, 1, 1, 1, 1, 1, 1, 3, 1, 1, 1, 1, 1, ...Array(12).fill(2)];
  const rows = prices.map((price, i) => fillUp(`${2000 + i}-03-01`, 500 * i, 30, { pricePerUnit: String(price) }));
  expect(doubtsIn(rows)).toMatchObject([{ kind: 'unusualPrice', fillUp: rows[7] }]);
});
