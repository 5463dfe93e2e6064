import { buildHistory } from '@/domain/log/history';
import { whole } from '@/domain/numbers/decimal';
import { fillUp, service, weekly } from '@/testing/records';

import { currentOdometer, odometerAt, readingsOf, withService } from './serviceReadings';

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

const markedDone = (date) => service({ date, odometer: null, borrowsOdometer: true });

test('the current odometer is the highest reading, even if a newer service has a lower one', () => {
  const services = [service({ date: '2026-02-01', odometer: '9000' }), service({ odometer: '9500' })];
  expect(currentOdometer(readingsOf(buildHistory([]), services))).toBe(whole(9500));
});

test('saving a service replaces its stored version and keeps the others', () => {
  const [other, stored] = [service({ date: '2026-02-01' }), service()];
  const edited = { ...stored, odometer: '1500' };
  expect(withService(readingsOf(buildHistory([]), [other, stored]), edited).services).toEqual([other, edited]);
});

test('a reading that was already logged is borrowed even if it is dated a day later, but not two', () => {
  const history = buildHistory(weekly(40, 30));
  const borrowed = (date) => odometerAt(markedDone(date), readingsOf(history, []));
  expect(['2026-03-07', '2026-03-06'].map(borrowed)).toEqual([whole(10500), whole(10000)]);
});

test('before any fill-up, a service’s reading is borrowed for 31 days, and then the next reading is', () => {
  const history = buildHistory(weekly(40));
  const borrowed = (date, ...more) => odometerAt(markedDone(date), readingsOf(history, [service(), ...more]));
  expect([borrowed('2026-02-01'), borrowed('2026-02-02')]).toEqual([whole(2000), whole(10000)]);
  expect(borrowed('2026-02-02', service({ date: '2026-02-20', odometer: '9000' }))).toBe(whole(9000));
  expect(borrowed('2026-02-02', service({ date: '2026-03-20', odometer: '11000' }))).toBe(whole(10000));
});

test('a reading is borrowed if any payment at it came before the service', () => {
  const [rows, done] = [weekly(40, 30), markedDone('2026-03-08')];
  const history = buildHistory([...rows, fillUp('2026-03-08', 10500, 2)]);
  expect(odometerAt(done, readingsOf(history, []))).toBe(whole(10500));
});
