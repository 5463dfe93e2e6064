import { buildHistory } from '@/domain/log/history';
import { NO_PRICE } from '@/domain/log/price';
import { fillUp, vehicle, weekly } from '@/testing/records';

import { findDoubts } from './doubts';
import { doubtIn, openDoubts, sumWithoutDoubts } from './openDoubts';

function openIn(fillUps) {
  const history = buildHistory(fillUps);
  return openDoubts(history, findDoubts(history, vehicle({ currency: '£' })));
}

test.each([
  [4, 4, 0, true],
  [4, 4, 3, true],
  [4, 5, 0, false],
  [3, 1, 0, false],
])('%d impossible prices, with %d possible and %d missing, are one question: %s', (odd, usual, missing, isOne) => {
  const prices = [
    ...Array(odd).fill({ pricePerUnit: '180' }),
    ...Array(usual).fill({}),
    ...Array(missing).fill(NO_PRICE),
  ];
  const { widespread, single } = openIn(weekly(...prices.map(() => 30)).map((row, i) => ({ ...row, ...prices[i] })));
  expect(widespread).toMatchObject(isOne ? [{ about: 'prices', outOf: odd + usual }] : []);
  expect(single.size).toBe(isOne ? 0 : odd);
});

test('a doubt touches the month of its fill-up, and the average of the month that its tank closes in', () => {
  const jump = fillUp('2026-03-30', 14000, 150, { isPartial: true });
  const doubts = openIn([...weekly(40), jump, fillUp('2026-04-02', 14500, 100)]);
  const inMonths = (find) => ['2026-02', '2026-03', '2026-04'].map((name) => find(doubts, { name })?.fillUp);
  expect(inMonths(doubtIn)).toEqual([undefined, jump, jump]);
});

test('tanks are added up without those in doubt, if any is', () => {
  const history = buildHistory(weekly(40, 30, 31, 32, 10));
  const doubts = openDoubts(history, findDoubts(history, vehicle()));
  const { tanks } = history;
  expect([tanks, tanks.slice(0, 3), tanks.slice(3)].map((some) => sumWithoutDoubts(some, doubts))).toMatchObject([
    { volume: 93_000_000 },
    undefined,
    null,
  ]);
});
