import { buildHistory } from '@/domain/log/history';
import { whole } from '@/domain/numbers/decimal';
import { fillUp, service, weekly } from '@/testing/records';

import { currentOdometer, odometerAt, readingsOf } from './serviceReadings';

test('reminders rest on readings alone', () => {
  const done = service({ date: '2026-03-20', odometer: null, borrowsOdometer: true });
  const readings = (fillUps) => readingsOf(buildHistory(fillUps), [done]);
  const unread = fillUp('2026-03-15', null, 30);
  const [some, none] = [readings([...weekly(40, 30), unread]), readings([unread])];
  expect([currentOdometer(some), odometerAt(done, some)]).toEqual([whole(10500), whole(10500)]);
  expect([currentOdometer(none), odometerAt(done, none)]).toEqual([null, null]);
});

test('a back-dated service borrows the reading of its own time', () => {
  const history = buildHistory(weekly(40, 30, 30, 30));
  const done = service({ date: '2026-03-10', odometer: null, borrowsOdometer: true });
  expect(odometerAt(done, readingsOf(history, [done]))).toBe(whole(10500));
});

test('with no fill-ups, a recent service gives the reading, and otherwise the next one does', () => {
  const borrowedAfter = (date) => {
    const earlier = service({ date, odometer: '7520' });
    const done = service({ date: '2026-03-10', odometer: null, borrowsOdometer: true });
    const services = [earlier, done, service({ date: '2026-06-01', odometer: '14000' })];
    return odometerAt(done, readingsOf(buildHistory([]), services));
  };
  expect(['2026-03-01', '2025-03-01'].map(borrowedAfter)).toEqual([whole(7520), whole(14000)]);
});
