import type { Day } from '@/services/domain/days';
import { oldestFirst, type FillUp, type Records, type Vehicle } from '@/services/domain/records';
import { activate, changeSettings, ERASE, put } from '@/services/storage/changes';
import { TABLE_NAMES } from '@/services/storage/tables';

import type { Edit } from '../edit';

import { recheckingConfirmed } from './fillUps';

export function replaceEverything(records: Records): Edit {
  return () => [
    ERASE,
    ...TABLE_NAMES.map((table) => put(table, records[table])),
    activate(records.activeVehicleId ?? oldestFirst(records.vehicles)[0]?.id ?? null),
  ];
}

export const deleteEverything: Edit = () => [ERASE];

/** Adds a file's new vehicles and fill-ups, and opens the first vehicle that gained any. */
export function addImported(vehicles: readonly Vehicle[], fillUps: readonly FillUp[]): Edit {
  return recheckingConfirmed(() =>
    fillUps[0] ? [put('vehicles', vehicles), put('fillUps', fillUps), activate(fillUps[0].vehicleId)] : [],
  );
}

export function noteBackup(today: Day): Edit {
  return () => [changeSettings({ lastBackupDate: today })];
}
