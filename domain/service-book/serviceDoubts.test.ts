import { buildHistory } from '@/domain/log/history';
import { fillUp, service } from '@/testing/records';

import { doubtAboutService } from './serviceDoubts';
import { readingsOf } from './serviceReadings';

const contextOf = (fillUps, services) => ({
  ...readingsOf(buildHistory(fillUps), services),
  distanceUnit: 'km',
  today: '2026-05-01',
});

test('a reading below that of any earlier service is questioned, and an equal one is not', () => {
  const context = contextOf([], [service({ reminderId: 'tires', date: '2026-04-01', odometer: '9000' })]);
  const doubt = (odometer) => doubtAboutService(service({ date: '2026-05-01', odometer }), [], context)?.kind;
  expect(['8000', '9000'].map(doubt)).toEqual(['clash', undefined]);
});

test('a reminder’s undated first reading casts doubt only on that reminder’s services', () => {
  const first = service({ reminderId: 'oil', date: '2026-05-01', odometer: '41000' });
  const context = contextOf([fillUp('2026-04-30', 52000, 30)], [first]);
  const doubt = (reminderId) =>
    doubtAboutService(service({ reminderId, date: '2026-04-27', odometer: '51950' }), [], context)?.kind;
  expect(['oil', 'tires', null].map(doubt)).toEqual(['clash', undefined, undefined]);
});
