import { ALL_TIME, monthsOf, periodsOf } from '@/domain/figures/periods';
import { buildHistory } from '@/domain/log/history';
import { yearOf } from '@/domain/numbers/days';
import { exact } from '@/domain/numbers/decimal';
import { round } from '@/domain/numbers/ratio';
import { service, weekly } from '@/testing/records';

import { costOf, runningCosts, servicesByYear, yearsWithCosts } from './runningCosts';
import { readingsOf } from './serviceReadings';

const allTimeOf = (history) => periodsOf(history, () => ALL_TIME).get(ALL_TIME);

test('the cost per distance counts services from the day of the first reading, and none from before', () => {
  // 1,000 km on 60 L at 1.80, from 1 March.
  const history = buildHistory(weekly(40, 30, 30));
  const services = [
    service({ date: '2026-02-28', odometer: null, cost: '700.00' }),
    service({ date: '2026-03-01', odometer: null, cost: '50.00' }),
    service({ date: '2026-03-10', odometer: null, cost: '30.00' }),
    service({ date: '2026-03-11', odometer: null }),
  ];
  const costs = runningCosts(allTimeOf(history), readingsOf(history, services));
  expect(costs).toMatchObject({ total: exact('960'), fuel: exact('180'), services: exact('780'), serviceCount: 3 });
  expect(costs.perDistance).toMatchObject({ services: exact('80'), distance: exact('1000') });
  expect(round(costs.perDistance.total, 6)).toBe(exact('0.188'));
});

test('per distance they need a tank or an estimate, and go as far as the highest reading', () => {
  const costsOf = (fillUps, fields) => {
    const history = buildHistory(fillUps);
    return runningCosts(
      allTimeOf(history),
      readingsOf(history, [service({ date: '2026-06-01', cost: '50.00', ...fields })]),
    );
  };
  const partials = (count) => weekly(...Array(count).fill(30)).map((row) => ({ ...row, isPartial: true }));
  expect(costOf([service()])).toBeNull();
  expect(costsOf(partials(2))).toMatchObject({ total: exact('158'), perDistance: null });
  expect(costsOf(partials(6)).perDistance).toMatchObject({ isEstimate: true, distance: exact('2500') });
  expect(costsOf(weekly(40, 30), { odometer: '10800' }).perDistance).toMatchObject({
    isEstimate: false,
    distance: exact('800'),
  });
});

test('a year has its own services, and a year with only a cost is a year too', () => {
  const history = buildHistory(weekly(40, 30, 30));
  const readings = readingsOf(history, [
    service({ date: '2027-01-05', odometer: '15000', cost: '70.00' }),
    service({ date: '2026-05-01', odometer: '11500', cost: '30.00' }),
    service({ date: '2024-05-01', cost: '9.00' }),
    service({ date: '2023-05-01' }),
  ]);
  expect(yearsWithCosts(monthsOf(history), readings)).toEqual(['2024', '2026', '2027']);
  expect(runningCosts(periodsOf(history, yearOf).get('2026'), readings)).toMatchObject({
    services: exact('30'),
    perDistance: { distance: exact('1500'), upTo: exact('11500') },
  });
});

test('services are listed under their years, in the order given', () => {
  const [may, march, old] = ['2026-05-01', '2026-03-01', '2025-12-31'].map((date) => service({ date }));
  expect([...servicesByYear([may, march, old])]).toEqual([
    ['2026', [may, march]],
    ['2025', [old]],
  ]);
});
