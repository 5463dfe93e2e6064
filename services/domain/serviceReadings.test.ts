import { fillUp, service, weekly } from '@/testing/records';

import { whole } from './decimal';
import { buildHistory } from './history';
import { clashWith, currentOdometer, odometerAt } from './serviceReadings';

test('a service clashes with its own reminder’s earlier one, and with no other reminder’s', () => {
  const oil = service({ reminderId: 'oil', date: '2026-05-01', odometer: '8000' });
  const clash = (reminderId) => {
    const earlier = service({ reminderId, date: '2026-04-01', odometer: '9000' });
    return clashWith(oil, { history: buildHistory([]), services: [earlier, oil] });
  };
  expect([clash('oil'), clash('tires')]).toEqual([{ date: '2026-04-01', odometer: whole(9000) }, undefined]);
});

test('reminders rest on readings alone', () => {
  const done = service({ date: '2026-03-20', odometer: null, borrowsOdometer: true });
  const readings = (fillUps) => ({ history: buildHistory(fillUps), services: [done] });
  const unread = fillUp('2026-03-15', null, 30);
  const [some, none] = [readings([...weekly(40, 30), unread]), readings([unread])];
  expect([currentOdometer(some), odometerAt(done, some)]).toEqual([whole(10500), whole(10500)]);
  expect([currentOdometer(none), odometerAt(done, none)]).toEqual([null, null]);
});
