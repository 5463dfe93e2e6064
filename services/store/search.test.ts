import { deviceLocale } from '@/testing/locales';
import { logbookWith } from '@/testing/logbooks';
import { fillUp } from '@/testing/records';
import { createLocale } from '@/utils/locale';

import { search } from './search';

const LOG = [
  fillUp('2025-12-22', 10220, '22.5', { totalCost: '40.50', note: 'Trip to Besançon on the A36', station: 'Casey’s' }),
  fillUp('2026-03-05', 10500, 30, { pricePerUnit: '1.799', fuel: 'E10', station: 'São Paulo' }),
  fillUp('2026-03-22', '20260.5', '7.999922', { totalCost: '54.00', note: '東京タワーの近く' }),
];
const found = (query, tag = 'en-US') =>
  search(logbookWith(LOG, {}, createLocale(deviceLocale(tag))), query).fillUps.map((row) => LOG.indexOf(row));

test.each([
  ['', [2, 1, 0]],
  ['BESANCON', [0]],
  ['  são  PAU', [1]],
  ['e10', [1]],
  ['a36', [0]],
  ['タワー', [2]],
  ['trip paulo', []],
  ['march', [2, 1]],
  ['2026', [2, 1]],
  ['Mar 22, 2026', [2]],
  ['2026-03-05', [1]],
  ['2026-03', [2, 1]],
  ['3/5/2026', [1]],
  ['22.12.2025', [0]],
  ['22/03', [2]],
  ['22/12/25', [0]],
  ['22nd dec', [0]],
  ["casey's", [0]],
  ['caseys', [0]],
  ['22', [2, 0]],
  ['10,500 km', [1]],
  ['10500', [1]],
  ['20,260.5', [2]],
  ['105', []],
  ['$40.50', [0]],
  ['40,5', [0]],
  ['53.97', [1]],
  ['54', [2]],
  ['1.799', [1]],
  ['8 L', [2]],
  ['30.00', [1]],
  ['(', []],
])('“%s” finds %j', (query, expected) => {
  expect(found(query)).toEqual(expected);
});

test.each([
  ['de-DE', '22. März 2026', [2]],
  ['de-DE', 'marz', [2, 1]],
  ['pt-BR', '5 de mar. de 2026', [1]],
  ['ja-JP', '2026年3月22日', [2]],
  ['ja-JP', '３月', [2, 1]],
])('in %s, “%s” finds %j', (tag, query, expected) => {
  expect(found(query, tag)).toEqual(expected);
});

test('the matches are added up', () => {
  expect(search(logbookWith(LOG), 'march')).toMatchObject({ volume: 37_999_922, cost: 107_970_000, unpriced: 0 });
});
