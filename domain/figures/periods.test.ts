import { buildHistory } from '@/domain/log/history';
import { NO_PRICE } from '@/domain/log/price';
import { monthOf } from '@/domain/numbers/days';
import { whole } from '@/domain/numbers/decimal';
import { approximate } from '@/domain/numbers/ratio';
import { runningCosts } from '@/domain/service-book/runningCosts';
import { readingsOf } from '@/domain/service-book/serviceReadings';
import { vehiclesTogether } from '@/domain/service-book/vehicleComparison';
import { fillUp, vehicle } from '@/testing/records';

import { monthNamesOf, monthsOf, periodsOf, yearsOf } from './periods';

test('years come oldest first, each once and with twelve months', () => {
  const rows = [fillUp('2026-03-01', 3000, 30), fillUp('2026-01-01', 2000, 30), fillUp('2024-12-31', 1000, 30)];
  expect(yearsOf(monthsOf(buildHistory(rows)))).toEqual(['2024', '2026']);
  expect(monthNamesOf('2026')).toEqual(
    '01 02 03 04 05 06 07 08 09 10 11 12'.split(' ').map((month) => `2026-${month}`),
  );
});

test('payments at one reading each belong to their own month', () => {
  const history = buildHistory([fillUp('2026-03-31', 1000, 30), fillUp('2026-04-01', 1000, 5, NO_PRICE)]);
  expect(Object.fromEntries(periodsOf(history, monthOf))).toMatchObject({
    '2026-03': { fillUpCount: 1, volume: whole(30), spend: whole(54), unpriced: 0 },
    '2026-04': { fillUpCount: 1, volume: whole(5), spend: null, unpriced: 1 },
  });
});

test('vehicles together add up what their month leaves out', () => {
  const rows = [fillUp('2026-03-01', 1000, 30), fillUp('2026-04-01', 1700, 30, { ...NO_PRICE, missedBefore: true })];
  const period = periodsOf(buildHistory(rows), monthOf).get('2026-04');
  const april = { vehicle: vehicle(), period, costs: runningCosts(period, readingsOf(buildHistory(rows), [])) };
  const { notLogged, unpriced } = vehiclesTogether([april, april], 'km');
  expect([approximate(notLogged), unpriced]).toEqual([1400, 2]);
});
