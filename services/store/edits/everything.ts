import { countEnteredAfter, countNotBackedUp } from '@/domain/log/backupNeed';
import { oldestFirst, type FillUp, type Records, type Service, type Settings } from '@/domain/log/records';
import type { Day } from '@/domain/numbers/days';
import type { Additions } from '@/domain/pairing/meeting';
import { changeSettings, ERASE, put } from '@/services/storage/changes';
import { TABLE_NAMES } from '@/services/storage/tables';
import { followedBy, type Edit } from '@/services/store/edit';

import { recheckingConfirmed } from './fillUps';

const firstVehicleOf = (records: Records) => records.activeVehicleId ?? oldestFirst(records.vehicles)[0]?.id ?? null;

/** Settings that say that all these fill-ups are in a backup. A restored one may have been entered by a clock that was ahead. */
function allBackedUp(fillUps: readonly FillUp[]): Partial<Settings> {
  const backedUpUntil = new Date().toISOString();
  return { backedUpUntil, backedUpBeyond: countEnteredAfter(fillUps, backedUpUntil), backupReminderFrom: 0 };
}

/** `isSaved` says that the records come from a backup that the driver keeps, and not from one of the app's own copies. */
export function replaceEverything(records: Records, { isSaved = false } = {}): Edit {
  return ({ lastBackupDate }) => [
    ERASE,
    ...TABLE_NAMES.map((table) => put(table, records[table])),
    changeSettings({
      activeVehicleId: firstVehicleOf(records),
      lastBackupDate,
      deletedIds: records.deletedIds,
      ...(isSaved && allBackedUp(records.fillUps)),
    }),
  ];
}

/** The one write for an import, a backup that is added and a recovery. */
export function storeAdditions({ updated, ...added }: Additions): Edit {
  return () => [
    put('vehicles', added.vehicles),
    put('fillUps', [...updated.fillUps, ...added.fillUps]),
    put('reminders', [...updated.reminders, ...added.reminders]),
    put('services', [...updated.services, ...added.services]),
  ];
}

/** Also opens whichever vehicle it fuelled most recently. `isSaved` is as for a replace. */
export function joinLog(additions: Additions, { isSaved = false } = {}): Edit {
  const { vehicles, fillUps, services } = additions;
  const newest =
    fillUps.reduce<FillUp | Service | undefined>((a, b) => (a && a.date >= b.date ? a : b), undefined) ?? services[0];
  return followedBy(
    recheckingConfirmed(storeAdditions(additions)),
    ({ activeVehicleId, backedUpUntil, backedUpBeyond }) => [
      changeSettings({
        activeVehicleId: newest?.vehicleId ?? activeVehicleId ?? vehicles[0]?.id ?? null,
        backedUpBeyond: backedUpBeyond + (isSaved ? countEnteredAfter(fillUps, backedUpUntil) : 0),
      }),
    ],
  );
}

export const deleteEverything: Edit = () => [ERASE];

export function noteBackup(today: Day): Edit {
  return ({ fillUps }) => [changeSettings({ lastBackupDate: today, ...allBackedUp(fillUps) })];
}

/** For a backup that the driver says was not kept after all. */
export function forgetBackup({ lastBackupDate, backedUpUntil, backedUpBeyond, backupReminderFrom }: Settings): Edit {
  return () => [changeSettings({ lastBackupDate, backedUpUntil, backedUpBeyond, backupReminderFrom })];
}

export const dismissBackupReminder: Edit = (records) => [
  changeSettings({ backupReminderFrom: countNotBackedUp(records) }),
];
