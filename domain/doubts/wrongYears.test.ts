import { buildHistory } from '@/domain/log/history';
import { fillUp, weekly } from '@/testing/records';

import { findWrongYears } from './wrongYears';

const likelyIn = (fillUps) =>
  findWrongYears(buildHistory(fillUps), 'km').map(({ stop, likely }) => [stop.date, likely]);
const log = weekly(30, 30, 30, 30, 30);
const withDate = (index, date, fields) => log.map((row, i) => (i === index ? { ...row, date, ...fields } : row));

test.each([
  [0, '2025-03-01', '2026-03-01'],
  [0, '2016-03-01', '2026-03-01'],
  [0, '2024-12-28', '2025-12-28'],
  [2, '2025-03-15', '2026-03-15'],
  [2, '2027-03-15', '2026-03-15'],
  [4, '2027-03-29', '2026-03-29'],
  [4, '2025-03-29', '2026-03-29'],
  [4, '2027-06-20', '2026-06-20'],
])('fill-up %d, dated %s, was probably on %s', (index, date, likely) => {
  expect(likelyIn(withDate(index, date))).toEqual([[date, likely]]);
});

test('a fill-up in January may have the year of the one in December', () => {
  const rows = ['2025-12-14', '2025-12-21', '2025-12-28', '2025-01-04'].map((date, i) => fillUp(date, 500 * i, 30));
  expect(likelyIn(rows)).toEqual([['2025-01-04', '2026-01-04']]);
});

test.each([
  ['a winter off the road', withDate(0, '2025-10-01')],
  ['a gap that no other year would close', withDate(4, '2027-06-21')],
  ['a year with the distance to show for it', withDate(4, '2027-03-29', { odometer: '14501' })],
  ['a gap that is marked as missed', withDate(4, '2027-03-29', { missedBefore: true })],
  [
    'a vehicle that is filled once a year',
    [2022, 2023, 2024, 2025].map((year, i) => fillUp(`${year}-05-01`, 500 * i, 30)),
  ],
  ['one of only two', withDate(0, '2025-03-01').slice(0, 2)],
])('%s is no wrong year', (_name, fillUps) => {
  expect(likelyIn(fillUps)).toEqual([]);
});
