import { buildHistory } from '@/domain/log/history';
import { NO_PRICE } from '@/domain/log/price';
import { approximate } from '@/domain/numbers/ratio';
import { weekly } from '@/testing/records';

import { countsInEstimate, estimateEndedBy, tankfulOf } from './estimate';
import { computeFigures } from './figures';

/** Weekly fill-ups of 25 L: F is full, p partial, m a partial marked missed, n has no reading and u no price. */
function logOf(letters) {
  const fields = { m: { missedBefore: true }, n: { odometer: null }, u: NO_PRICE, F: { isPartial: false } };
  const rows = weekly(...Array(letters.length).fill(25));
  return buildHistory(rows.map((row, i) => ({ ...row, isPartial: true, ...fields[letters[i]] })));
}

test('the estimate counts fill-ups with no reading, and its cost is that of the steps with a price', () => {
  const { estimate } = computeFigures(logOf('ppnpupp'));
  expect(estimate).toMatchObject({ fillUpCount: 6, priced: { count: 4 } });
  // 125 L at 1.80 over 2,500 km.
  expect(approximate(estimate.priced.costPerDistance)).toBe(0.09);
  expect(computeFigures(logOf('uuuuuu')).estimate.priced).toBeNull();
});

test.each([
  ['pppppp', true],
  ['FFFFFppppp', true],
  ['FFFFFFppppp', false],
  ['FFpppp', false],
])('in the log %s, the estimate leads because it covers more than the tanks: %s', (letters, leads) => {
  expect(computeFigures(logOf(letters)).estimateLeads).toBe(leads);
});

test('it can be out by the tank’s capacity, or else by the largest fill-up', () => {
  const history = buildHistory(weekly(20, 31, 25));
  expect(['45', null].map((tankCapacity) => tankfulOf({ tankCapacity }, history))).toEqual([45_000_000, 31_000_000]);
});

test.each([
  ['FFpp', [false, false, true, true]],
  ['ppnmpn', [false, true, false, false, true, true]],
  ['nn', [false, false]],
])('in the log %s, the fuel that counts in the estimate is %j', (letters, expected) => {
  const history = logOf(letters);
  expect(history.stops.map((stop) => countsInEstimate(history, stop))).toEqual(expected);
});

test.each([
  ['', null],
  ['pp', 4],
  ['Fp', null],
  ['Fpppp', 1],
  ['pppppp', null],
])('in the log “%s”, the fill-ups still needed for an estimate are given as %s', (letters, count) => {
  expect(computeFigures(logOf(letters)).fillUpsToEstimate).toBe(count);
});

test('the estimate that a tank ends runs from the tank before it, and needs five steps', () => {
  const stepsBefore = (history) => estimateEndedBy(history, history.tanks[1])?.fillUpCount;
  expect(['FFppppF', 'FFpppppF'].map(logOf).map(stepsBefore)).toEqual([undefined, 5]);
});
