import { weekly } from '@/testing/records';

import { backupReminderOf, countNotBackedUp } from './backupNeed';
import { NO_RECORDS } from './records';

const fillUps = weekly(...Array(25).fill(30));
const log = (settings) => ({ ...NO_RECORDS, fillUps, ...settings });

test('a backup covers the fill-ups up to its moment and some beyond, but never more than there are', () => {
  const left = (backedUpBeyond) => countNotBackedUp(log({ backedUpUntil: fillUps[9].createdAt, backedUpBeyond }));
  expect([0, 4, 16].map(left)).toEqual([15, 11, 0]);
});

test('a dismissed reminder stays hidden for the next 20', () => {
  expect([5, 6].map((backupReminderFrom) => backupReminderOf(log({ backupReminderFrom })))).toEqual([25, null]);
});
