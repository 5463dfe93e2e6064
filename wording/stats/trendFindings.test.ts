import { logbookWith } from '@/testing/logbooks';
import { fillUp, weekly } from '@/testing/records';

import { findingsOf } from './trendFindings';

const said = (fillUps, measure = 'economy') =>
  findingsOf(logbookWith(fillUps), measure).map(({ kind, text }) => `${kind}: ${text}`);
/** A tank of 500 km on the 15th of each month from January 2018. */
const monthly = (count, volumeOf) =>
  Array.from({ length: count }, (_, i) =>
    fillUp(new Date(Date.UTC(2018, i, 15)).toISOString().slice(0, 10), 500 * i, volumeOf(i).toFixed(2)),
  );

test('tanks in doubt count, and the sentence says so', () => {
  // 2 × 30 + 3 × 55 = 225 L against 150.
  expect(said(weekly(40, ...Array(12).fill(30), 55, 55, 55))).toEqual([
    'inDoubt: The five tanks up to Jun 14, 2026 used 50% more fuel per km than the five before them. This includes 3 tanks that may be wrong.',
  ]);
});

test('a creep of 2.5% a year is told, though each year is like the last, and both sentences name their dates', () => {
  // 30 × 1.025^7 is 35.66.
  expect(said(monthly(96, (i) => 30 * 1.025 ** Math.floor(i / 12)))).toEqual([
    'null: The five tanks up to Dec 15, 2025 used 2.5% more fuel per km than in the same season a year before. That could be chance.',
    'worse: In 2025 you used 18.9% more fuel per km than in 2018. That is clearly worse.',
  ]);
});

test('a steady log is said to be steady', () => {
  expect(said(monthly(24, () => 30))).toEqual([
    'null: The five tanks up to Dec 15, 2019 used as much fuel per km as in the same season a year before.',
    'null: In 2019 you used as much fuel per km as in 2018.',
  ]);
});

test('the last price is held against what the twelve months before it cost a litre', () => {
  const fillUps = [
    fillUp('2024-12-01', 0, 40, { pricePerUnit: '1.00' }),
    fillUp('2025-06-01', 500, 30, { pricePerUnit: '1.50' }),
    fillUp('2025-09-01', 1000, 10, { pricePerUnit: '1.90' }),
    fillUp('2026-01-01', 1500, 30, { pricePerUnit: '1.76' }),
  ];
  expect(said(fillUps, 'price')).toEqual([
    'null: You last paid $1.76 per L, 10% above your average of $1.60 since Jun 1, 2025.',
  ]);
  expect(said([fillUps[0], fillUps[3]], 'price')).toEqual([]);
});

test('a step down is told, if it stands out from the ups and downs', () => {
  const after = (...volumes) => said(weekly(40, ...volumes, ...volumes.map((volume) => volume - 3)))[0];
  expect(after(29, 30, 31, 30, 30)).toMatch(
    /^better: .* 10% less fuel per km than the five before them. That is clearly better.$/,
  );
  expect(after(26, 30, 34, 27, 33)).toMatch(
    /^null: .* 10% less fuel per km than the five before them. That could be chance.$/,
  );
});

test('five tanks that span a break of years are no season', () => {
  const later = [1, 8, 15, 22].map((day, i) =>
    fillUp(`2031-12-${String(day).padStart(2, '0')}`, 50000 + 500 * i, 40, { missedBefore: i === 0 }),
  );
  expect(said([...weekly(...Array(9).fill(35)), ...later])[0]).toMatch(/than the five before them/);
});
