import { buildHistory } from '@/domain/log/history';
import { exact, whole } from '@/domain/numbers/decimal';
import { fillUp, weekly } from '@/testing/records';

import {
  changesPlace,
  deletionLeavesGap,
  leavingMarkBehind,
  looksMissed,
  marksToClear,
  successorOf,
  tanksOnceCleared,
} from './missedMarks';

const at = (odometer, fields) => fillUp('2026-03-04', odometer, 20, fields);
// At 10,000, 10,500 and 11,000.
const [first, marked, last] = weekly(40, 30, 35).map((row, i) => ({ ...row, missedBefore: i === 1 }));
const withMark = buildHistory([first, marked, last]);

test('a mark is offered for clearing by a fill-up in its tank, and by no other', () => {
  const offered = (odometer) => marksToClear(withMark, at(odometer));
  expect([9000, 10000, 10200, 10500, 10700].map(offered)).toEqual([[], [], [marked], [], []]);
});

test('it is offered past a partial on either side, but not by the next fill-up of all', () => {
  const partial = at(10300, { isPartial: true });
  const markedPartial = { ...partial, missedBefore: true };
  expect(marksToClear(buildHistory([first, partial, marked]), at(10200))).toEqual([marked]);
  expect(marksToClear(buildHistory([first, markedPartial, last]), at(10400))).toEqual([markedPartial]);
  expect(marksToClear(buildHistory([first, markedPartial]), at(10400))).toEqual([]);
});

test('it is offered by a fill-up that is moved into its tank, but not by one that was there already', () => {
  expect(marksToClear(withMark, { ...last, odometer: '10200' }, last)).toEqual([marked]);
  const inGap = at(10200);
  expect(marksToClear(buildHistory([first, inGap, marked]), { ...inGap, odometer: '10250' }, inGap)).toEqual([]);
});

test('the tank once cleared is the marked fill-up’s own', () => {
  expect(tanksOnceCleared(withMark, at(10200), [marked]).ofMarked).toMatchObject({
    distance: whole(300),
    volume: whole(30),
  });
  const partly = tanksOnceCleared(withMark, at(10200, { isPartial: true }), [marked]).ofMarked;
  expect(partly).toMatchObject({ distance: whole(500), volume: whole(50) });
});

test('a gap passes to the rest of its stop, or else to the next fill-up', () => {
  const sibling = { ...marked, id: 'earlier payment', createdAt: '2020-01-01T00:00:00Z', missedBefore: false };
  expect(successorOf(withMark, marked)).toBe(last);
  expect(successorOf(buildHistory([first, sibling, marked, last]), marked)).toBe(sibling);
  expect(successorOf(buildHistory([first, marked]), marked)).toBeUndefined();
});

test('a fill-up changes place only by passing another', () => {
  const moves = (odometer) => changesPlace(withMark, marked, { ...marked, odometer });
  expect(['9000', '10001', '10500', '10999', '11001'].map(moves)).toEqual([true, false, false, false, true]);
});

test('deleting leaves a gap where the fuel counts and something follows', () => {
  const rows = [
    first,
    at(10200, { isPartial: true }),
    at(10500),
    at(10600, { isPartial: true }),
    at(10700, { isPartial: true }),
  ];
  expect(rows.map((row) => deletionLeavesGap(buildHistory(rows), row))).toEqual([false, true, true, true, false]);
});

test('a mark is offered past receipts that were entered after it, but not past older ones', () => {
  const late = [at(10200), at(10300)];
  const offered = (...between) => marksToClear(buildHistory([first, ...between, marked]), at(10100));
  expect(offered(...late)).toEqual([marked]);
  expect(offered(...[10300, 10200].map((odometer) => at(odometer)))).toEqual([marked]);
  expect(offered(late[0], { ...late[1], createdAt: '2020-01-01T00:00:00Z' })).toEqual([]);
});

test('a second payment at a reading fills no gap', () => {
  const partial = at(10300, { isPartial: true });
  expect(marksToClear(buildHistory([first, partial, marked]), at(10300, { isPartial: true }))).toEqual([]);
});

test('of several payments at a reading, only the marked one is offered', () => {
  expect(marksToClear(buildHistory([first, marked, fillUp('2026-03-08', 10500, 2)]), at(10200))).toEqual([marked]);
});

test('the tank that the saved fill-up ends is given too, unless it is the marked one’s', () => {
  expect(tanksOnceCleared(withMark, at(10200), [marked]).own).toMatchObject({ distance: whole(200) });
  const partial = at(10100, { isPartial: true, missedBefore: true });
  expect(tanksOnceCleared(buildHistory([first, partial, last]), at(10200), [partial]).own).toBeNull();
});

test('an edit that stays in place keeps its mark, and the last fill-up has none to pass it to', () => {
  const nudged = { ...marked, odometer: '10501' };
  expect(leavingMarkBehind(withMark, nudged, marked)).toEqual([nudged]);
  const moved = { ...marked, odometer: '9000' };
  expect(leavingMarkBehind(buildHistory([first, marked]), moved, marked)).toEqual([{ ...moved, missedBefore: false }]);
});

describe('deleting a fill-up looks like a missed one', () => {
  function looks(rows, deleted, doubted = []) {
    const history = buildHistory(rows);
    const remaining = buildHistory(rows.filter((row) => row !== deleted)).tanks.find(
      ({ end }) => end.odometer >= exact(deleted.odometer),
    );
    return looksMissed(history, deleted, remaining, new Map(doubted.map((i) => [history.tanks[i], true])));
  }

  test('if it leaves a tank 1.6 times as good as those that it replaces', () => {
    const [twice, slightly] = [weekly(40, 5, 30, 30, 5), weekly(40, 90, 5, 30, 90)];
    expect([looks(twice, twice[2]), looks(slightly, slightly[2])]).toEqual([true, false]);
  });

  test('but not if one of those is in doubt, or the fill-up was entered twice', () => {
    const rows = weekly(40, 30, 30);
    const again = fillUp('2026-03-08', 10500, 30);
    expect([looks(rows, rows[1], [0]), looks([...rows, again], again)]).toEqual([false, false]);
  });
});

test('a mark is offered past a partial that is older than it', () => {
  const partial = at(10300, { isPartial: true, createdAt: '2020-01-01T00:00:00Z' });
  expect(marksToClear(buildHistory([first, partial, marked]), at(10200))).toEqual([marked]);
});

test('an edit in place does not offer a mark that lies past late receipts', () => {
  const old = at(10100, { createdAt: '2020-01-01T00:00:00Z' });
  const history = buildHistory([first, old, at(10200), marked]);
  expect(marksToClear(history, { ...old, odometer: '10150' }, old)).toEqual([]);
});
