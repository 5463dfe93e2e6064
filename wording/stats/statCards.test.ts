import * as fc from 'fast-check';

import { NO_PRICE } from '@/domain/log/price';
import { toDecimal } from '@/domain/numbers/decimal';
import { DISTANCE_UNITS, ECONOMY_UNITS, VOLUME_UNITS } from '@/domain/numbers/units';
import cases from '@/testing/cases/figures.json';
import { histories, hugeHistories } from '@/testing/histories';
import { deviceLocale } from '@/testing/locales';
import { logbookWith } from '@/testing/logbooks';
import { logsNamedBy } from '@/testing/logFiles';
import { fillUp, weekly } from '@/testing/records';
import { referenceFigures, seen } from '@/testing/reference';
import { createLocale } from '@/utils/locale';

import { describeStats } from './statCards';
import { economySum } from './sums';

/** Each card as it reads in one unit. */
function statsIn(logbook, unit) {
  const { vehicle, formats } = logbook;
  const read = (stat) =>
    stat.fuelUse
      ? { ...stat, ...formats.economy(stat.fuelUse, unit), sum: economySum(stat.fuelUse, vehicle, unit, formats) }
      : stat;
  return Object.fromEntries(
    Object.entries(describeStats(logbook)).flatMap(([id, stat]) => (stat ? [[id, read(stat)]] : [])),
  );
}

const statsOf = (fillUps, unit = 'l100km', units = {}) => statsIn(logbookWith(fillUps, units), unit);
const digits = (text) => text?.replace(/[$,]/g, '') ?? null;
const byUnit = (valueIn) => Object.fromEntries(ECONOMY_UNITS.map((unit) => [unit, digits(valueIn(unit))]));

/** What Stats and the Log display, in the shape of a case's `expected`. */
function displayed({ fillUps, distanceUnit, volumeUnit }) {
  const logbook = logbookWith(fillUps, { distanceUnit, volumeUnit });
  const inUnit = Object.fromEntries(ECONOMY_UNITS.map((unit) => [unit, statsIn(logbook, unit)]));
  const stats = inUnit.kmL;
  const economy = (id) => (stats[id].needs ? null : byUnit((unit) => inUnit[unit][id].value));
  return {
    latest: economy('latest'),
    average: economy('average'),
    best: economy('best'),
    worst: economy('worst'),
    costPerDistance: digits(stats['cost-per-distance'].value),
    totalSpend: digits(stats.spend.value),
    yearly: digits(stats.yearly.value),
    distance: digits(stats.distance.value),
    ...(stats.estimate && { estimate: economy('estimate') }),
    tanks: logbook.history.tanks.map((tank) => ({
      endOdometer: toDecimal(tank.end.odometer),
      ...byUnit((unit) => logbook.formats.economy(tank, unit).value),
    })),
  };
}

/** Distances are displayed without padding. */
function unpadded({ distance, tanks, ...rest }) {
  const trim = (text) => (text.includes('.') ? text.replace(/\.?0*$/, '') : text);
  return {
    ...rest,
    distance: distance && trim(distance),
    tanks: tanks.map((tank) => ({ ...tank, endOdometer: trim(tank.endOdometer) })),
  };
}

test.each([...cases, ...logsNamedBy('FUEL_LOG_CHECKED_LOGS')])('figures: $name', (log) => {
  const fillUps = log.fillUps.map(({ date, odometer, volume, ...rest }) => fillUp(date, odometer, volume, rest));
  expect(displayed({ ...log, fillUps })).toEqual(unpadded(log.expected));
  expect(unpadded(referenceFigures({ ...log, fillUps }))).toEqual(unpadded(log.expected));
});

const logsOf = (fillUps) =>
  fc.record({
    fillUps,
    distanceUnit: fc.constantFrom(...DISTANCE_UNITS),
    volumeUnit: fc.constantFrom(...VOLUME_UNITS),
  });

test.each([
  ['ordinary logs', histories, 300],
  ['amounts and sums past 2^53 millionths', hugeHistories, 0],
])('every displayed figure equals the exact-fraction reference, in every unit, for %s', (_name, fillUps, halves) => {
  seen.halves = 0;
  fc.assert(
    fc.property(logsOf(fillUps), (log) => {
      const shown = displayed(log);
      expect(shown).toEqual(unpadded(referenceFigures(log)));
      expect(JSON.stringify(shown)).not.toMatch(/NaN|Infinity/);
      for (const unit of shown.average ? ECONOMY_UNITS : []) {
        const worstToBest = [shown.worst, shown.average, shown.best].map((figure) => Number(figure[unit]));
        expect(worstToBest).toEqual([...worstToBest].sort((a, b) => (unit === 'l100km' ? b - a : a - b)));
      }
    }),
    { seed: 4, numRuns: 1500 },
  );
  expect(seen.halves).toBeGreaterThanOrEqual(halves);
});

test('every sum in a working gives its figure on a calculator', () => {
  fc.assert(
    fc.property(logsOf(histories), fc.constantFrom(...ECONOMY_UNITS), ({ fillUps, ...units }, unit) => {
      for (const [id, stat] of Object.entries(statsOf(fillUps, unit, units))) {
        if (!stat.sum) continue;
        const [sum, result] = digits(stat.sum).split(' = ');
        const keyedIn = Function(`return ${sum.replaceAll('×', '*').replaceAll('÷', '/').replace('−', '-')}`)();
        const halfDigit = { spend: 0.005, yearly: 0.005, 'cost-per-distance': 0.0005 }[id] ?? 0.05;
        expect(result.split(' ')[0]).toBe(digits(stat.value));
        expect(Math.abs(keyedIn - parseFloat(result))).toBeLessThanOrEqual(halfDigit + keyedIn * 1e-12 + 1e-9);
      }
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('the average names the fuel that it leaves out, and why', () => {
  const { summary, notes } = statsOf([
    fillUp('2026-03-01', 900, 5, { isPartial: true }),
    fillUp('2026-03-02', 1000, 40),
    fillUp('2026-03-03', 1500, 30),
    fillUp('2026-03-04', 1700, 11, { isPartial: true }),
    fillUp('2026-03-05', 2600, 33, { missedBefore: true }),
    fillUp('2026-03-06', 2800, 7, { isPartial: true }),
  ]).average;
  expect(summary).toBe('30 L over 500 km in 1 tank');
  expect(notes).toEqual([
    expect.stringMatching(/^Left out: 45 L up to and including the starting point/),
    expect.stringMatching(/^Left out: 44 L in tanks with a missed fill-up/),
    expect.stringMatching(/^Left out: 7 L since the last full tank/),
  ]);
});

test.each(ECONOMY_UNITS)('the verdict and the best and worst tanks are the same in %s', (unit) => {
  const after = (volume) => statsOf(weekly(40, 29, 31, 29, 31, 30, volume), unit).latest.comparison;
  expect([24, 28.5, 30, 31.5, 36].map(after)).toEqual([
    { verdict: 'better', text: 'Better than usual: 20% less fuel per km' },
    { verdict: null, text: '5% less fuel per km than earlier tanks' },
    { verdict: null, text: 'As much fuel per km as earlier tanks' },
    { verdict: null, text: '5% more fuel per km than earlier tanks' },
    { verdict: 'worse', text: 'Worse than usual: 20% more fuel per km' },
  ]);
  const { best, worst } = statsOf(weekly(40, 20, 30, 20, 30, 25), unit);
  expect([best.caption, worst.caption]).toEqual(['Mar 22, 2026', 'Mar 29, 2026']);
});

test('a card without enough data says what would supply it', () => {
  const partial = (date, odometer) => fillUp(date, odometer, 10, { isPartial: true });
  expect(statsOf([])).toMatchObject({ latest: { needs: 'Two full tanks' }, spend: { needs: 'Your first fill-up' } });
  expect(statsOf([fillUp('2026-03-01', 0, 40), partial('2026-03-06', 100)])).toMatchObject({
    average: { needs: 'One more full tank' },
    yearly: { needs: '9 more days of history' },
  });
  expect(statsOf([partial('2026-03-01', 0), partial('2026-03-15', 300)])).toMatchObject({
    best: { needs: 'Two full tanks' },
    spend: { value: '$36.00' },
    distance: { value: '300' },
    yearly: { value: '$469.29' },
  });
});

test('a first tank, or one in doubt, is compared with nothing', () => {
  const comparison = (...volumes) => statsOf(weekly(40, ...volumes)).latest.comparison;
  expect([comparison(30), comparison(30, 30, 15)]).toEqual([undefined, undefined]);
});

test('an earlier tank that is in doubt is left out of the comparison', () => {
  expect(statsOf(weekly(40, 30, 5, 30, 33)).latest.comparison.text).toBe('10% more fuel per km than earlier tanks');
});

test('an estimate says how far out it can be', () => {
  const { estimate } = statsOf(weekly(9, 8, 10, 6, 9, 7).map((row) => ({ ...row, isPartial: true })));
  expect(estimate.notes.at(-1)).toMatch(/can be out by one tankful: 10 L, or 25%\.$/);
});

test('a wrong year is in doubt on the projection, and on no figure of the tanks', () => {
  const [first, ...rest] = weekly(40, 30, 30, 30);
  const stats = statsOf([{ ...first, date: '2025-03-01' }, ...rest]);
  expect(Object.entries(stats).flatMap(([id, { doubt }]) => (doubt ? [[id, doubt.kind]] : []))).toEqual([
    ['yearly', 'wrongYear'],
  ]);
});

test('a doubt shows on the cards that rest on it, and on no other', () => {
  const doubted = (fillUps) => Object.entries(statsOf(fillUps)).flatMap(([id, { doubt }]) => (doubt ? [id] : []));
  const withLast = (fields) => [...weekly(40, 30, 33, 30), fillUp('2026-03-29', 12000, 31, fields)];
  expect(doubted(withLast({}))).toEqual([]);
  expect(doubted(withLast({ volume: '12' }))).toEqual(['latest', 'best', 'average', 'cost-per-distance']);
  expect(doubted(withLast({ pricePerUnit: '180' }))).toEqual(['spend', 'cost-per-distance', 'yearly']);
  expect(doubted(withLast({ odometer: '120000', isPartial: true }))).toEqual(['distance', 'yearly']);
  expect(doubted(withLast({ volume: '12', isConfirmed: true }))).toEqual([]);
});

test('a fill-up with no price counts for economy, and the costs say that they leave it out', () => {
  const [first, second, third] = weekly(40, 30, 40);
  expect(statsOf([first, { ...second, ...NO_PRICE }, third])).toMatchObject({
    average: { value: '7.0' },
    spend: { value: '$144.00', caption: '2 fill-ups, leaving out 1 fill-up with no price' },
    'cost-per-distance': { value: '$0.144', caption: '1 tank' },
    yearly: { needs: '7 more days with prices and no missed fill-up' },
  });
  expect(statsOf([{ ...first, ...NO_PRICE }]).spend).toEqual({ needs: 'A fill-up with a price' });
});

test('a spend of one part shows no sum', () => {
  expect([statsOf(weekly(40)).spend.sum, statsOf(weekly(40, 30)).spend.sum]).toEqual([null, '72.00 + 54.00 = $126.00']);
});

describe('across a gap', () => {
  const week = (i) => new Date(Date.UTC(2024, 0, 4 + 7 * i)).toISOString().slice(0, 10);
  // 31 L at 1.80 is 55.80 a week.
  const weeks = (count) => Array.from({ length: count }, (_, i) => fillUp(week(i), 10_000 + 500 * i, 31));

  test('a break in logging leaves the projection as it was, and its working names the break', () => {
    const resumed = [...weeks(27), fillUp('2027-01-04', 88_000, 31, { missedBefore: true })];
    expect(statsOf(weeks(27)).yearly.value).toBe('$2,909.57');
    expect(statsOf(resumed).yearly).toMatchObject({
      value: '$2,909.57',
      caption: 'from 182 days, leaving out 1 gap',
      sum: '1,450.80 ÷ 182 × 365 = $2,909.57',
      notes: [
        expect.stringContaining('$55.80 for the first fill-up'),
        'Left out: 914 days and $55.80 from Jul 4, 2024 to Jan 4, 2027, where a fill-up was missed.',
      ],
    });
  });

  test('years with no prices do not water the projection down', () => {
    const log = weeks(157).map((row, i) => (i < 105 ? { ...row, ...NO_PRICE } : row));
    expect(statsOf(log).yearly).toMatchObject({
      value: '$2,909.57',
      notes: ['Left out: 728 days from Jan 4, 2024 to Jan 1, 2026, where a price is missing.'],
    });
  });

  test('the estimate says what it passes over', () => {
    const log = weeks(7).map((row, i) => ({ ...row, isPartial: true, missedBefore: i === 3 }));
    expect(statsOf([...log, fillUp(week(7), null, 31)]).estimate).toMatchObject({
      value: '6.2',
      summary: '155 L over 2,500 km since Jan 4, 2024',
      notes: [
        expect.stringContaining('500 km and 31 L, where'),
        expect.stringContaining('since your last reading'),
        expect.anything(),
      ],
    });
  });
});

test('whole money is not padded, and three-decimal money keeps its final zero', () => {
  const statsFor = (tag, currency, ...totals) => {
    const rows = weekly(5, 5, 5).map((row, i) => fillUp(row.date, row.odometer, 5, { totalCost: totals[i] }));
    return statsIn(logbookWith(rows, { currency }, createLocale(deviceLocale(tag))), 'kmL');
  };
  expect(statsFor('ja-JP', '￥', '900', '1000', '1004')).toMatchObject({
    spend: { sum: '900 + 2,004 = ￥2,904' },
    'cost-per-distance': { sum: '2,004 ÷ 1,000 = ￥2.0' },
    yearly: { sum: '2,004 ÷ 14 × 365 = ￥52,247' },
  });
  expect(statsFor('en-KW', 'KWD', '1.125', '1.120', '1.005').spend.sum).toBe('1.125 + 2.125 = KWD\u00A03.250');
});

test('a working drops the tails that conversions have left, unless its answer needs them', () => {
  const { vehicle, formats } = logbookWith([]);
  const sumFor = (volume, distance) => economySum({ volume, distance }, vehicle, 'l100km', formats);
  expect(sumFor(42_749_999, 590_000_001)).toBe('100 × 42.75 ÷ 590 = 7.2 L/100km');
  expect(sumFor(30_249_999, 500_000_000)).toBe('100 × 30.249999 ÷ 500 = 6.0 L/100km');
});
