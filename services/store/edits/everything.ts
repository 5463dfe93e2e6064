import { countEnteredAfter, countNotBackedUp } from '@/domain/log/backupNeed';
import {
  oldestFirst,
  servicesOf,
  type FillUp,
  type Records,
  type Reminder,
  type Service,
  type Settings,
  type Vehicle,
} from '@/domain/log/records';
import type { Day } from '@/domain/numbers/days';
import { compareLogs } from '@/domain/pairing/twoLogs';
import { activate, changeSettings, ERASE, put } from '@/services/storage/changes';
import { TABLE_NAMES } from '@/services/storage/tables';
import type { Edit } from '@/services/store/edit';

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
      ...(isSaved && allBackedUp(records.fillUps)),
    }),
  ];
}

/** The services here that belong to a reminder which was deleted and is now coming back. */
function rejoining({ services }: Records, other: Records, reminders: readonly Reminder[]): Service[] {
  const theirs = reminders.flatMap((reminder) => servicesOf(other.services, reminder));
  const byOwnId = new Map(theirs.map((row) => [row.id, row]));
  return services.flatMap((row) => {
    const twin = row.reminderId === null && byOwnId.get(row.id);
    return twin ? [{ ...row, reminderId: twin.reminderId }] : [];
  });
}

/** Adds what another copy of the log has and this one lacks. Where both have a record, this one's stays. */
export function addToLog(other: Records, { isSaved = false } = {}): Edit {
  return recheckingConfirmed((records) => {
    const { onlyThere } = compareLogs(records, other);
    const { backedUpUntil, backedUpBeyond, activeVehicleId } = records;
    return [
      ...TABLE_NAMES.map((table) => put(table, onlyThere[table])),
      put('services', rejoining(records, other, onlyThere.reminders)),
      changeSettings({
        activeVehicleId: activeVehicleId ?? firstVehicleOf(other),
        backedUpBeyond: backedUpBeyond + (isSaved ? countEnteredAfter(onlyThere.fillUps, backedUpUntil) : 0),
      }),
    ];
  });
}

export const deleteEverything: Edit = () => [ERASE];

/** Stores what a file brings, and opens whichever of its vehicles was fuelled most recently. */
export function addImported(
  vehicles: readonly Vehicle[],
  fillUps: readonly FillUp[],
  services: readonly Service[] = [],
): Edit {
  const newest =
    fillUps.reduce<FillUp | Service | undefined>((a, b) => (a && a.date >= b.date ? a : b), undefined) ?? services[0];
  return recheckingConfirmed(() =>
    newest
      ? [put('vehicles', vehicles), put('fillUps', fillUps), put('services', services), activate(newest.vehicleId)]
      : [],
  );
}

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
