import * as fc from 'fast-check';

import { backupReminderOf } from '@/domain/log/backupNeed';
import { compareLogs } from '@/domain/pairing/twoLogs';
import { preview } from '@/services/store/edit';
import { madeUpLog } from '@/testing/madeUpLog';
import { fillUp, inIdOrder, records, reminder, service, vehicle, weekly } from '@/testing/records';

import { addImported, addToLog, dismissBackupReminder, noteBackup, replaceEverything } from './everything';
import { saveVehicle } from './vehicles';

const added = (here, there) => preview(here, addToLog(there));

test('adding a backup twice, or in either direction, gives the same records', () => {
  const whole = records({
    vehicles: [vehicle(), vehicle({ id: 'van', name: 'Van' })],
    fillUps: [...madeUpLog(12, 1), ...madeUpLog(8, 2, undefined, 'van'), fillUp('2026-06-14', null, 3)],
    reminders: [reminder({ id: 'oil' }), reminder({ title: 'Tires', vehicleId: 'van' })],
  });
  whole.services.push(service({ reminderId: 'oil', date: '2026-05-01' }));
  const parts = fc
    .tuple(
      fc.subarray(whole.vehicles, { minLength: 1 }),
      fc.subarray(whole.fillUps),
      fc.subarray(whole.reminders),
      fc.subarray(whole.services),
    )
    .map(([vehicles, fillUps, allReminders, services]) => {
      const isHeld = (row) => vehicles.some(({ id }) => id === row.vehicleId);
      const reminders = allReminders.filter(isHeld);
      const own = services.filter((row) => reminders.some(({ id }) => id === row.reminderId));
      return { ...whole, vehicles, fillUps: fillUps.filter(isHeld), reminders, services: own };
    });
  /** As if all of it had been entered apart, on another phone. */
  const withOtherIds = (log) =>
    JSON.parse(JSON.stringify(log).replace(/("(?:id|vehicleId|reminderId)":")/g, '$1other '));
  const withoutIds = (log) => inIdOrder(JSON.parse(JSON.stringify(log).replaceAll('other ', '')));
  fc.assert(
    fc.property(parts, parts, fc.boolean(), (a, part, isApart) => {
      const b = isApart ? withOtherIds(part) : part;
      const both = added(a, b);
      expect(added(both, b)).toEqual(both);
      expect(withoutIds(added(b, a))).toEqual(withoutIds(both));
      expect(both.fillUps).toHaveLength(new Set([...a.fillUps, ...part.fillUps]).size);
    }),
    { seed: 22, numRuns: 400 },
  );
});

test('where both have a record this device’s stays, and the difference is counted', () => {
  const here = records({ fillUps: weekly(40, 30) });
  const there = {
    ...here,
    fillUps: [
      { ...here.fillUps[0], volume: '41' },
      { ...here.fillUps[1], id: 'other', date: '2026-03-09' },
    ],
  };
  expect([added(here, there), compareLogs(here, there).differing]).toEqual([here, 2]);
});

test.each([
  ['converted', 'convert', '6835.083115'],
  ['relabelled', 'reinterpret', '11000'],
])('onto a vehicle whose unit was %s since, a fill-up arrives as the others are', (_how, amounts, odometer) => {
  const there = records({ fillUps: weekly(40, 30, 31) });
  const here = preview(
    { ...there, fillUps: there.fillUps.slice(0, 2) },
    saveVehicle({ ...there.vehicles[0], distanceUnit: 'mi' }, amounts),
  );
  expect(added(here, there).fillUps.map((row) => row.odometer)).toEqual([
    ...here.fillUps.map((row) => row.odometer),
    odometer,
  ]);
});

test('a vehicle of the same name whose readings contradict this one’s is another vehicle', () => {
  const there = records({
    vehicles: [vehicle({ id: 'theirs' })],
    fillUps: [fillUp('2026-03-04', 77000, 50, { vehicleId: 'theirs' })],
  });
  expect(added(records({ fillUps: weekly(40, 30) }), there).vehicles).toHaveLength(2);
});

test('the reminder to save a backup comes at 20, and again 20 after it is dismissed', () => {
  jest.useFakeTimers({ now: new Date('2030-01-01') });
  let made = 0;
  const entered = (count) =>
    madeUpLog(count, ++made).map((row) => ({
      ...row,
      id: made + row.id,
      createdAt: new Date(Date.now() + 1).toISOString(),
    }));
  let log = records();
  const after = (edit) => {
    jest.advanceTimersByTime(1000);
    log = preview(log, edit);
    return backupReminderOf(log);
  };
  const add = (count) => after(addImported([], entered(count)));
  expect([add(19), add(1), after(dismissBackupReminder), add(19), add(1), after(noteBackup('2030-01-01'))]).toEqual([
    null,
    20,
    null,
    null,
    40,
    null,
  ]);
  const saved = records({
    vehicles: [vehicle({ id: 'van', name: 'Van' })],
    fillUps: entered(50).map((row) => ({ ...row, vehicleId: 'van' })),
  });
  expect([after(addToLog(saved, { isSaved: true })), add(20)]).toEqual([null, 20]);
  expect([after(replaceEverything(saved, { isSaved: true })), after(replaceEverything(saved))]).toEqual([null, 50]);
  jest.useRealTimers();
});

test('two cars with one name stay apart if nobody could have driven from the one log to the other', () => {
  const other = (odometer) =>
    records({
      vehicles: [vehicle({ id: 'other' })],
      fillUps: [fillUp('2026-03-20', odometer, 30, { vehicleId: 'other' })],
    });
  const here = records({ fillUps: weekly(40, 30) });
  expect([11200, 66000].map((odometer) => added(here, other(odometer)).vehicles.length)).toEqual([1, 2]);
});

test('a deleted reminder that a backup brings back has its services again', () => {
  const backup = records({ reminders: [reminder()] });
  const here = { ...backup, reminders: [], services: [{ ...backup.services[0], reminderId: null }] };
  expect(added(here, backup).services).toEqual(backup.services);
});
