import * as fc from 'fast-check';

import { histories } from '@/testing/histories';
import { fillUp } from '@/testing/records';

import { exact, toDecimal } from './decimal';
import { computeFigures } from './figures';
import { buildHistory } from './history';
import { previewPlace } from './placement';

/** One letter a stop: F full, p partial, and M or m the same but marked missed. */
function historyOf(letters) {
  return buildHistory(
    [...letters].map((letter, i) =>
      fillUp('2026-03-01', i * 100, 10, { isPartial: 'pm'.includes(letter), missedBefore: 'Mm'.includes(letter) }),
    ),
  );
}

const stopsOf = (history) => [...new Set(history.ledger.fillUps.map((_, i) => history.stopAt(i)))];

test.each([
  ['pFpFp', ['beforeBaseline', 'baseline', 'inClosedTank', 'closesTank', 'inOpenTank']],
  ['FpMF', ['baseline', 'inDroppedTank', 'baselineAfterMissed', 'closesTank']],
  ['FmpFF', ['baseline', 'inDroppedTank', 'inDroppedTank', 'baselineAfterMissed', 'closesTank']],
  ['mMF', ['beforeBaseline', 'baseline', 'closesTank']],
  ['Fpm', ['baseline', 'inDroppedTank', 'inDroppedTank']],
])('the roles in %s', (letters, roles) => {
  expect(stopsOf(historyOf(letters)).map(({ role }) => role)).toEqual(roles);
});

test.each([
  ['FFpp', { distance: 200_000_000, volume: 20_000_000, fillUpCount: 2 }, true],
  ['ppp', { distance: 200_000_000, volume: 20_000_000, fillUpCount: 3 }, false],
  ['Fpm', { distance: 0, volume: 10_000_000, fillUpCount: 1 }, false],
  ['FpF', null, true],
])('what is waiting in %s', (letters, waiting, hasBaseline) => {
  const history = historyOf(letters);
  expect([history.waiting, history.division.hasBaseline]).toEqual([waiting, hasBaseline]);
});

const check = (...args) => fc.assert(fc.property(...args), { seed: 3, numRuns: 400 });
const runs = (fillUps) =>
  buildHistory(fillUps)
    .tanks()
    .map(({ distance, volume }) => [distance, volume]);
const total = (amounts) => amounts.reduce((sum, amount) => sum + BigInt(amount), 0n);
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
    const partialAt = isEarlier && odometer > 0 && !sharesStop ? odometer - 1 : odometer;
    const part = Math.floor(exact(chosen.volume) / 3);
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
    expect(total([...history.tanks(), ...leftOut].map(({ volume }) => volume))).toBe(
      total(all.map(({ volume }) => exact(volume))),
    );
    expect(stopsOf(history).flatMap((stop) => stop.fillUps)).toHaveLength(all.length);
    for (const tank of history.tanks()) {
      const own = all.filter((row) => history.tankHolding(row) === tank);
      expect(total(own.map(({ volume }) => exact(volume)))).toBe(BigInt(tank.volume));
      expect(tank.distance > 0n && tank.volume > 0n).toBe(true);
    }
  });
});

test('the editor’s preview of a fill-up is what the Log then shows', () => {
  check(withOneChosen, ([all, chosen]) => {
    const history = buildHistory(all);
    const essentials = (role, tank) => [role, tank?.distance, tank?.volume];
    const saved = essentials(history.stopOf(chosen).role, history.tankHolding(chosen));
    // Whether it is new, or an edit of a version that lies somewhere else.
    const others = all.filter((other) => other !== chosen);
    for (const before of [others, [...others, { ...chosen, odometer: '777.77', isPartial: false }]]) {
      const { role, tank } = previewPlace(buildHistory(before), chosen);
      expect(essentials(role, tank)).toEqual(saved);
    }
  });
});
