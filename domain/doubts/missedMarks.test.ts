import { buildHistory } from '@/domain/log/history';
import { whole } from '@/domain/numbers/decimal';
import { fillUp, weekly } from '@/testing/records';

import { changesPlace, deletionLeavesGap, marksToClear, successorOf, tanksOnceCleared } from './missedMarks';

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
