import { approximate } from '@/services/domain/ratio';
import { byId, ofVehicle, type FillUp, type Records, type Vehicle } from '@/services/domain/records';
import { convert, VOLUME_UNITS } from '@/services/domain/units';
import { TEXT_LIMITS } from '@/services/domain/validation';
import { vehicleNames } from '@/utils/labels';

import { isGarbled } from './cells';
import type { ReadEntry } from './readEntries';

/** A file's rows for each vehicle that it names, in the order of first mention. Letter case makes no difference. */
export function groupByVehicle(entries: readonly ReadEntry[]): { label: string; rows: ReadEntry[] }[] {
  const groups = new Map<string, { label: string; rows: ReadEntry[] }>();
  // Some sheets name the vehicle only where it changes.
  let label = entries.find(({ entry }) => entry.vehicle)?.entry.vehicle ?? '';
  for (const row of entries) {
    label = row.entry.vehicle || label;
    const key = label.toLowerCase();
    if (!groups.has(key)) groups.set(key, { label, rows: [] });
    groups.get(key)!.rows.push(row);
  }
  return [...groups.values()];
}

/** What to call a vehicle that a file names so, or not at all. */
export function proposedName(label: string, fileName: string): string {
  const name = label && !isGarbled(label) ? label : fileName.replace(/\.\w{1,4}$/, '').replace(/_/g, ' ');
  return Array.from(name.replace(/\s+/g, ' ')).slice(0, TEXT_LIMITS.name).join('').trim() || 'My vehicle';
}

/**
 * The vehicle that rows most likely belong to: one that already has some of them, else one of their name,
 * else an active one that is still empty.
 */
export function likelyVehicle(rows: readonly ReadEntry[], name: string | null, isAlone: boolean, records: Records) {
  const volumesOn = new Map(rows.map(({ date, volume }) => [date, volume]));
  const sharesRows = (vehicle: Vehicle) => {
    const held = ofVehicle(records.fillUps, vehicle.id);
    // The file's unit is not settled yet, and an earlier import of it may have been converted.
    const factors = VOLUME_UNITS.map((unit) => approximate(convert(1, unit, vehicle.volumeUnit)));
    const isInFile = ({ date, volume }: FillUp) =>
      factors.some((factor) => Math.abs(Number(volumesOn.get(date)) * factor - Number(volume)) < 0.001);
    const shared = held.filter(isInFile).length;
    return shared > 0 && shared >= Math.min(held.length, rows.length, 6) / 2;
  };
  const names = vehicleNames(records.vehicles);
  const named = records.vehicles.find(({ id }) => names.get(id)!.toLowerCase() === name?.toLowerCase());
  const active = byId(records.vehicles, records.activeVehicleId);
  const isEmpty = isAlone && active && !records.fillUps.some(({ vehicleId }) => vehicleId === active.id);
  return (
    (named && sharesRows(named) ? named : records.vehicles.find(sharesRows)) ?? named ?? (isEmpty ? active : undefined)
  );
}
