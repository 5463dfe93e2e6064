import * as fc from 'fast-check';

import { computeFigures } from '@/domain/figures/figures';
import { exact, toDecimal, whole } from '@/domain/numbers/decimal';
import { histories } from '@/testing/histories';
import { fillUp, weekly } from '@/testing/records';

import { buildHistory, fullsNeededFor, hasDroppedTank, stopOf, stopsFrom, tankClosedBy, tankHolding } from './history';
import { openTankOf } from './openTank';
import { positionOf, previewAround } from './placement';
import { fillUpsOf, odometerOf } from './stops';

/** One letter a stop: F full, p partial, N full with no reading, and M or m the same but marked missed. */
function historyOf(letters) {
  return buildHistory(
    [...letters].map((letter, i) =>
      fillUp('2026-03-01', letter === 'N' ? null : i * 100, 10, {
        isPartial: 'pm'.includes(letter),
        missedBefore: 'Mm'.includes(letter),
      }),
    ),
  );
}

test.each([
  ['pFpFp', ['beforeBaseline', 'baseline', 'inClosedTank', 'closesTank', 'inOpenTank']],
  ['FpMF', ['baseline', 'inDroppedTank', 'baselineAfterMissed', 'closesTank']],
  ['FmpFF', ['baseline', 'inDroppedTank', 'inDroppedTank', 'baselineAfterMissed', 'closesTank']],
  ['mMF', ['beforeBaseline', 'baseline', 'closesTank']],
  ['NFNFN', ['beforeBaseline', 'baseline', 'inClosedTank', 'closesTank', 'inOpenTank']],
  ['Fpm', ['baseline', 'inDroppedTank', 'inDroppedTank']],
])('the roles in %s', (letters, roles) => {
  expect(historyOf(letters).stops.map(({ role }) => role)).toEqual(roles);
});

test.each([
  ['FFpp', { distance: 200_000_000, volume: 20_000_000, fillUpCount: 2, areAllPartial: true }, true],
  ['FpN', { distance: 100_000_000, volume: 20_000_000, fillUpCount: 2, areAllPartial: false }, true],
  ['ppp', null, false],
  ['Fpm', null, false],
  ['FpF', null, true],
])('the open tank of %s', (letters, open, hasBaseline) => {
  const history = historyOf(letters);
  expect([openTankOf(history), history.baseline !== null]).toEqual([open, hasBaseline]);
});

const check = (...args) => fc.assert(fc.property(...args), { seed: 3, numRuns: 400 });
const tanksOf = (fillUps) => buildHistory(fillUps).tanks.map(({ distance, volume }) => [distance, volume]);
const total = (amounts) => amounts.reduce((sum, amount) => sum + BigInt(amount), 0n);
const withOneChosen = histories
  .filter((all) => all.length > 0)
  .chain((all) => fc.tuple(fc.constant(all), fc.constantFrom(...all)));

test('entry order changes nothing', () => {
  const shuffled = histories.chain((all) =>
    fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })),
  );
  check(shuffled, ([all, reordered]) => {
    expect({ ...buildHistory(reordered), fillUps: all }).toEqual(buildHistory(all));
  });
});

test('splitting a fill-up into a partial and the rest changes no tank', () => {
  check(withOneChosen, fc.boolean(), ([all, chosen], isEarlier) => {
    fc.pre(chosen.odometer !== null);
    const odometer = exact(chosen.odometer);
    const sharesStop = all.some((other) => other !== chosen && odometerOf(other) === odometer);
    const partialAt = isEarlier && odometer > 0 && !sharesStop ? odometer - 1 : odometer;
    const part = Math.floor(exact(chosen.volume) / 3);
    const split = [
      fillUp(chosen.date, toDecimal(partialAt), toDecimal(part), { isPartial: true }),
      { ...chosen, volume: toDecimal(exact(chosen.volume) - part) },
    ];
    expect(tanksOf([...all.filter((other) => other !== chosen), ...split])).toEqual(tanksOf(all));
  });
});

test('every litre has exactly one role, and no tank is empty or of zero distance', () => {
  check(histories, (all) => {
    const history = buildHistory(all);
    const leftOut = Object.values(computeFigures(history).totals.leftOut);
    expect(total([...history.tanks, ...leftOut].map(({ volume }) => volume))).toBe(
      total(all.map(({ volume }) => exact(volume))),
    );
    expect(fillUpsOf(history.stops)).toHaveLength(all.length);
    for (const tank of history.tanks) {
      const own = all.filter((row) => tankHolding(history, row) === tank);
      expect(total(own.map(({ volume }) => exact(volume)))).toBe(BigInt(tank.volume));
      expect(tank.distance > 0n && tank.volume > 0n).toBe(true);
    }
  });
});

test('the editor’s preview of a fill-up is what the Log then shows', () => {
  check(withOneChosen, ([all, chosen]) => {
    const history = buildHistory(all);
    const essentials = (role, tank) => [role, tank?.distance, tank?.volume];
    const saved = essentials(stopOf(history, chosen).role, tankHolding(history, chosen));
    // Whether it is new, or an edit of a version that lies somewhere else.
    const others = all.filter((other) => other !== chosen);
    const earlier = [
      { ...chosen, odometer: null, date: '2026-03-01' },
      { ...chosen, isPartial: false },
      { ...chosen, odometer: '9999999', date: '2040-01-01', isPartial: false },
    ];
    for (const before of [others, ...earlier.map((stored) => [...others, stored])]) {
      const { role, tank } = stopOf(previewAround(buildHistory(before), chosen), chosen);
      expect(essentials(role, tank)).toEqual(saved);
    }
  });
});

test('a fill-up’s position is the same before it is stored as after', () => {
  check(withOneChosen, ([all, chosen]) => {
    const stop = stopOf(buildHistory(all), chosen);
    fc.pre(stop.earlier.length === 0);
    expect(positionOf(buildHistory(all.filter((other) => other !== chosen)), chosen)).toBe(stop.position);
  });
});

describe('removing a reading', () => {
  /** Of a stop of one payment. The rest of a shared one would keep the reading. */
  const removing = (isWanted, test) =>
    check(histories, fc.nat(), (all, pick) => {
      const history = buildHistory(all);
      const stops = history.readings.filter((stop) => stop.earlier.length === 0 && isWanted(stop, history));
      fc.pre(stops.length > 0);
      const stop = stops[pick % stops.length];
      test(stop, history, tanksOf(all.map((row) => (row === stop.newest ? { ...row, odometer: null } : row))));
    });

  test('from a partial changes no tank', () => {
    removing(
      (stop) => !stop.isFull,
      (_stop, history, after) => expect(after).toEqual(tanksOf(history.fillUps)),
    );
  });

  test('from a full between two tanks only merges them', () => {
    removing(
      (stop, { tanks }) => stop.role === 'closesTank' && tanks.some(({ start }) => start === stop),
      (stop, history, after) => {
        const expected = tanksOf(history.fillUps);
        const at = history.tanks.indexOf(stop.tank);
        const [first, second] = expected.slice(at);
        expected.splice(at, 2, [first[0] + second[0], first[1] + second[1]]);
        expect(after).toEqual(expected);
      },
    );
  });
});

test('a tank shows on the row of the last payment that closes it, and on no other', () => {
  const payments = [...weekly(40, 30), fillUp('2026-03-08', 10500, 2)];
  const history = buildHistory(payments);
  expect(payments.map((row) => tankClosedBy(history, row)?.volume)).toEqual([undefined, undefined, whole(32)]);
});

test('a fill-up that is not in the log has no stop', () => {
  const history = buildHistory([...weekly(40, 30), fillUp('2026-03-04', null, 9)]);
  const strangers = [fillUp('2026-03-02', 10100, 9), fillUp('2026-03-02', null, 9), fillUp('2026-03-20', null, 9)];
  expect(strangers.map((row) => stopOf(history, row))).toEqual([undefined, undefined, undefined]);
});

test('a run of stops includes both of its ends', () => {
  const history = buildHistory(weekly(40, 31, 32, 33));
  expect(stopsFrom(history, history.stops[1], history.stops[2]).map(({ volume }) => volume)).toEqual(
    [31, 32].map(whole),
  );
});

test('a missed fill-up drops a tank, and on a partial it takes one more full fill-up to start again', () => {
  const after = (fields) => buildHistory([...weekly(40, 30), fillUp('2026-03-15', 11000, 30, fields)]);
  const histories = [{}, { missedBefore: true }, { missedBefore: true, isPartial: true }].map(after);
  expect(histories.map(hasDroppedTank)).toEqual([false, true, true]);
  expect(histories.map((history) => fullsNeededFor(history, 3))).toEqual([1, 2, 3]);
});
