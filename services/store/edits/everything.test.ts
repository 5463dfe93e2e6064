import { backupReminderOf } from '@/domain/log/backupNeed';
import { preview } from '@/services/store/edit';
import { adding, NOTHING } from '@/testing/imports';
import { madeUpLog } from '@/testing/madeUpLog';
import { records, vehicle } from '@/testing/records';

import { dismissBackupReminder, joinLog, noteBackup, replaceEverything } from './everything';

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
  const add = (count) => after(adding(entered(count)));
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
  expect([after(joinLog({ ...NOTHING, ...saved }, { isSaved: true })), add(20)]).toEqual([null, 20]);
  expect([after(replaceEverything(saved, { isSaved: true })), after(replaceEverything(saved))]).toEqual([null, 50]);
  jest.useRealTimers();
});
