import { fillUp, service, weekly } from '@/testing/records';

import { whole } from './decimal';
import { buildHistory } from './history';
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
