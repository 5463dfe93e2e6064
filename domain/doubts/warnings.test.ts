import { buildHistory } from '@/domain/log/history';
import { fillUp, vehicle } from '@/testing/records';

import { warningsFor } from './warnings';

const other = fillUp('2026-03-08', 10500, 30);
const warnings = (row, stored) => warningsFor(row, stored, buildHistory([other, row]), vehicle());

test('another fill-up at the same reading is a repeat only if it is the same purchase', () => {
  expect(warnings(fillUp('2026-03-08', 10500, 30))).toEqual([{ kind: 'duplicate', other, isRepeat: true }]);
  expect(warnings(fillUp('2026-03-08', 10500, 5))).toEqual([{ kind: 'duplicate', other, isRepeat: false }]);
});

test('an edit asks whether a fill-up came first that day only when it newly lies below the other', () => {
  const edited = fillUp('2026-03-08', 10200, 12);
  const kinds = (odometer) => warnings(edited, { ...edited, odometer }).map(({ kind }) => kind);
  expect(['10200', '10300', '10500'].map(kinds)).toEqual([[], [], []]);
  expect(['10600', null].map(kinds)).toEqual([['belowSameDay'], ['belowSameDay']]);
});
