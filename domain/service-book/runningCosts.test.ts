import { computeFigures } from '@/domain/figures/figures';
import { buildHistory } from '@/domain/log/history';
import { exact } from '@/domain/numbers/decimal';
import { round } from '@/domain/numbers/ratio';
import { service, weekly } from '@/testing/records';

import { costOf, runningCosts, servicesByYear } from './runningCosts';
import { readingsOf } from './serviceReadings';

test('the cost per distance counts services from the day of the first reading, and none from before', () => {
  // 1,000 km on 60 L at 1.80, from 1 March.
  const history = buildHistory(weekly(40, 30, 30));
  const services = [
    service({ date: '2026-02-28', odometer: null, cost: '700.00' }),
    service({ date: '2026-03-01', odometer: null, cost: '50.00' }),
    service({ date: '2026-03-10', odometer: null, cost: '30.00' }),
    service({ date: '2026-03-11', odometer: null }),
  ];
  const costs = runningCosts(computeFigures(history), readingsOf(history, services));
  expect(costs).toMatchObject({ total: exact('960'), fuel: exact('180'), services: exact('780'), serviceCount: 3 });
  expect(costs.perDistance).toMatchObject({ since: '2026-03-01', services: exact('80'), distance: exact('1000') });
  expect(round(costs.perDistance.total, 6)).toBe(exact('0.188'));
});

test('running costs need a service with a cost, and per distance a tank with a price', () => {
  const costsOf = (fillUps, cost) => {
    const history = buildHistory(fillUps);
    return runningCosts(computeFigures(history), readingsOf(history, [service({ cost })]));
  };
  expect([costOf([service()]), costsOf(weekly(40, 30), null)]).toEqual([null, null]);
  const noTank = weekly(40, 30).map((row) => ({ ...row, isPartial: true }));
  expect(costsOf(noTank, '50.00')).toMatchObject({ total: exact('176'), perDistance: null });
});

test('services are listed under their years, in the order given', () => {
  const [may, march, old] = ['2026-05-01', '2026-03-01', '2025-12-31'].map((date) => service({ date }));
  expect([...servicesByYear([may, march, old])]).toEqual([
    ['2026', [may, march]],
    ['2025', [old]],
  ]);
});
