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

test('tanks in doubt count, and the sentence says that it rests on them', () => {
  // 2 × 30 + 3 × 55 = 225 L against 150.
  expect(said(weekly(40, ...Array(12).fill(30), 55, 55, 55))).toEqual([
    'inDoubt: Your last five tanks used 50% more fuel per km than the five before them. This rests on 3 tanks to check.',
    'inDoubt: Your last five tanks used 50% more fuel per km than your first five. This rests on 3 tanks to check.',
  ]);
});

test('a creep of 2.5% a year is told, though each year is like the last', () => {
  // The first tank closes in February 2018. 30 × 1.025^7 is 35.66.
  expect(said(monthly(97, (i) => 30 * 1.025 ** Math.floor((i - 1) / 12)))).toEqual([
    'similar: Your last five tanks used about as much fuel per km as in the same season a year before.',
    'worse: Your last 12 months used 18.9% more fuel per km than the 12 months from February 2018.',
  ]);
});

test('the long run is not mentioned if it is steady, or shorter than two years', () => {
  expect(said(monthly(97, () => 30))).toHaveLength(1);
  expect(said(monthly(24, (i) => 30 + i / 4))).toHaveLength(1);
});

test('the last price is held against what the twelve months before it cost a litre', () => {
  const fillUps = [
    fillUp('2024-12-01', 0, 40, { pricePerUnit: '1.00' }),
    fillUp('2025-06-01', 500, 30, { pricePerUnit: '1.50' }),
    fillUp('2025-09-01', 1000, 10, { pricePerUnit: '1.90' }),
    fillUp('2026-01-01', 1500, 30, { pricePerUnit: '1.76' }),
  ];
  expect(said(fillUps, 'price')).toEqual([
    'worse: You last paid $1.76 per L, 10% above your average of $1.60 since Jun 1, 2025.',
  ]);
  expect(said([fillUps[0], fillUps[3]], 'price')).toEqual([]);
});

test('a step that has lasted is told in a short log too', () => {
  expect(said(weekly(40, ...Array(14).fill(30), ...Array(10).fill(42)))).toEqual([
    'similar: Your last five tanks used about as much fuel per km as the five before them.',
    'worse: Your last five tanks used 40% more fuel per km than your first five.',
  ]);
});

test('a latest tank that the average hides is told', () => {
  expect(said(weekly(40, ...Array(5).fill(35), 29, 29, 29, 44, 44))).toEqual([
    'similar: Your last five tanks used about as much fuel per km as the five before them. The latest alone used 25.7% more.',
  ]);
});

test('five tanks that span a break of years are no season', () => {
  const later = [1, 8, 15, 22].map((day, i) =>
    fillUp(`2031-12-${String(day).padStart(2, '0')}`, 50000 + 500 * i, 40, { missedBefore: i === 0 }),
  );
  expect(said([...weekly(...Array(9).fill(35)), ...later])[0]).toMatch(/than the five before them/);
});
