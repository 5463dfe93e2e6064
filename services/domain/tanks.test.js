import * as fc from 'fast-check';

import { histories } from '@/testing/histories';
import { fillUp } from '@/testing/records';

import { exact, toDecimal } from './decimal';
import { computeFigures } from './figures';
import { historyWithout, previewStop } from './placement';
import { buildHistory } from './tanks';

/** One letter a stop: F full, p partial, and M or m the same but marked missed. */
function historyOf(letters) {
  return buildHistory(
    [...letters].map((letter, i) =>
      fillUp('2026-03-01', i * 100, 10, { isPartial: 'pm'.includes(letter), missedBefore: 'Mm'.includes(letter) }),
    ),
  );
}

test.each([
  ['pFpFp', ['beforeBaseline', 'baseline', 'inClosedTank', 'closesTank', 'inOpenTank']],
  ['FpMF', ['baseline', 'inDroppedTank', 'baselineAfterMissed', 'closesTank']],
  ['FmpFF', ['baseline', 'inDroppedTank', 'inDroppedTank', 'baselineAfterMissed', 'closesTank']],
  ['mMF', ['beforeBaseline', 'baseline', 'closesTank']],
  ['Fpm', ['baseline', 'inDroppedTank', 'inDroppedTank']],
])('the roles in %s', (letters, roles) => {
  expect(historyOf(letters).stops.map(({ role }) => role)).toEqual(roles);
});

test.each([
  ['FFpp', { distance: 200_000_000n, volume: 20_000_000n, fillUpCount: 2 }, true],
  ['ppp', { distance: 200_000_000n, volume: 30_000_000n, fillUpCount: 3 }, false],
  ['Fpm', { distance: 0n, volume: 10_000_000n, fillUpCount: 1 }, false],
  ['FpF', null, true],
])('what is waiting in %s', (letters, waiting, hasBaseline) => {
  expect(historyOf(letters)).toMatchObject({ waiting, hasBaseline });
});

const check = (...args) => fc.assert(fc.property(...args), { seed: 3, numRuns: 400 });
const runs = (fillUps) => buildHistory(fillUps).tanks.map(({ distance, volume }) => [distance, volume]);
const total = (amounts) => amounts.reduce((sum, amount) => sum + amount, 0n);
const withOneChosen = histories
  .filter((all) => all.length > 0)
  .chain((all) => fc.tuple(fc.constant(all), fc.constantFrom(...all)));

test('entry order changes nothing', () => {
  const shuffled = histories.chain((all) =>
    fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })),
  );
  check(shuffled, ([all, reordered]) => {
    expect(buildHistory(reordered)).toEqual(buildHistory(all));
  });
});

test('splitting a fill-up into a partial and the rest changes no tank', () => {
  check(withOneChosen, fc.boolean(), ([all, chosen], isEarlier) => {
    const odometer = exact(chosen.odometer);
    const sharesStop = all.some((other) => other !== chosen && exact(other.odometer) === odometer);
    const partialAt = isEarlier && odometer > 0n && !sharesStop ? odometer - 1n : odometer;
    const part = exact(chosen.volume) / 3n;
    const split = [
      fillUp(chosen.date, toDecimal(partialAt), toDecimal(part), { isPartial: true }),
      { ...chosen, volume: toDecimal(exact(chosen.volume) - part) },
    ];
    expect(runs([...all.filter((other) => other !== chosen), ...split])).toEqual(runs(all));
  });
});

test('every litre has exactly one role, and no tank is empty or of zero distance', () => {
  check(histories, (all) => {
    const history = buildHistory(all);
    const leftOut = Object.values(computeFigures(history).totals?.leftOut ?? {});
    expect(total([...history.tanks, ...leftOut].map(({ volume }) => volume))).toBe(
      total(all.map(({ volume }) => exact(volume))),
    );
    expect(history.stops.flatMap((stop) => stop.fillUps)).toHaveLength(all.length);
    for (const tank of history.tanks) {
      expect(total(history.stops.filter((stop) => stop.tank === tank).map(({ volume }) => volume))).toBe(tank.volume);
      expect(tank.distance > 0n && tank.volume > 0n).toBe(true);
    }
  });
});

test('the editor’s preview of a fill-up is what the Log then shows', () => {
  check(withOneChosen, ([all, chosen]) => {
    const history = buildHistory(all);
    const saved = history.stops.find((stop) => stop.fillUps.includes(chosen));
    const preview = previewStop(historyWithout(history, chosen), chosen);
    const essentials = ({ role, tank }) => [role, tank?.distance, tank?.volume];
    expect(essentials(preview)).toEqual(essentials(saved));
  });
});

test('best and worst tell apart tanks that a float could not', () => {
  const far = 10n ** 20n;
  const readings = [0n, far + 1n, 2n * far, 3n * far];
  const { tanks } = buildHistory(readings.map((odometer) => fillUp('2026-03-01', odometer, 30)));
  const { best, worst } = computeFigures({ stops: [], tanks }).lifetime;
  expect([tanks.indexOf(best), tanks.indexOf(worst)]).toEqual([0, 1]);
});
