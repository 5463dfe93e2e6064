import { buildHistory } from '@/domain/log/history';
import { NO_PRICE } from '@/domain/log/price';
import { approximate } from '@/domain/numbers/ratio';
import { weekly } from '@/testing/records';

import { countsInEstimate, estimateEndedBy, estimateSoFar } from './estimate';
import { computeFigures } from './figures';

/** Weekly fill-ups of 25 L: F is full, p partial, m a partial marked missed, n has no reading and u no price. */
function logOf(letters) {
  const fields = { m: { missedBefore: true }, n: { odometer: null }, u: NO_PRICE, F: { isPartial: false } };
  const rows = weekly(...Array(letters.length).fill(25));
  return buildHistory(rows.map((row, i) => ({ ...row, isPartial: true, ...fields[letters[i]] })));
}

test('the estimate counts fill-ups with no reading, and has a cost only if all have a price', () => {
  const estimate = estimateSoFar(logOf('ppnp'));
  expect(estimate).toMatchObject({ stepCount: 2, fillUpCount: 3 });
  // 75 L at 1.80 over 1,500 km.
  expect(approximate(estimate.costPerDistance)).toBe(0.09);
  expect(['ppup', 'p'].map((letters) => estimateSoFar(logOf(letters)).costPerDistance)).toEqual([null, null]);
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
  const stepsBefore = (history) => estimateEndedBy(history, history.tanks[1])?.stepCount;
  expect(['FFppppF', 'FFpppppF'].map(logOf).map(stepsBefore)).toEqual([undefined, 5]);
});
