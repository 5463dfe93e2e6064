import { convertFillUp, convertReminder } from '@/services/domain/conversion';
import { heirOfMark } from '@/services/domain/placement';
import {
  ofVehicle,
  oldestFirst,
  type FillUp,
  type Records,
  type Reminder,
  type Vehicle,
} from '@/services/domain/records';
import type { EconomyUnit } from '@/services/domain/units';
import { activate, ERASE, put, remove, type Change } from '@/services/storage/changes';

import { derive } from './derive';

/** One thing that the driver does. It is planned against the records as they stand when its turn comes. */
export type Edit = (records: Records) => Change[];

/** If its units changed, the vehicle's stored amounts are converted or left to be read in the new units. */
export function saveVehicle(vehicle: Vehicle, amounts: 'convert' | 'reinterpret'): Edit {
  return (records) => {
    const before = records.vehicles.find(({ id }) => id === vehicle.id);
    const saved = put('vehicles', [vehicle]);
    if (!before) return [saved, activate(vehicle.id)];
    if (amounts === 'reinterpret') return [saved];
    const fillUps = ofVehicle(records.fillUps, vehicle.id).map((row) => convertFillUp(row, before, vehicle));
    const reminders = ofVehicle(records.reminders, vehicle.id).map((row) => convertReminder(row, before, vehicle));
    return [saved, put('fillUps', fillUps), put('reminders', reminders)];
  };
}

export function deleteVehicle(id: string): Edit {
  return (records) => {
    if (records.activeVehicleId !== id) return [remove('vehicles', id)];
    const vehicles = oldestFirst(records.vehicles);
    const next = vehicles[(vehicles.findIndex((vehicle) => vehicle.id === id) + 1) % vehicles.length]!;
    return [remove('vehicles', id), activate(next.id === id ? null : next.id)];
  };
}

export function chooseVehicle(id: string): Edit {
  return () => [activate(id)];
}

export function saveEconomyUnit(vehicleId: string, economyUnit: EconomyUnit): Edit {
  return ({ vehicles }) => [
    put(
      'vehicles',
      vehicles.filter(({ id }) => id === vehicleId).map((vehicle) => ({ ...vehicle, economyUnit })),
    ),
  ];
}

/** `remarked` are other fill-ups whose missed marks change because of this one. */
export function saveFillUp(fillUp: FillUp, remarked: readonly FillUp[] = []): Edit {
  return () => [put('fillUps', [fillUp, ...remarked])];
}

export function deleteFillUp(fillUp: FillUp): Edit {
  return (records) => {
    const heir = heirOfMark(derive(records, fillUp.vehicleId).history, fillUp);
    return [remove('fillUps', fillUp.id), ...(heir ? [put('fillUps', [{ ...heir, missedBefore: true }])] : [])];
  };
}

export function saveReminder(reminder: Reminder): Edit {
  return () => [put('reminders', [reminder])];
}

export function deleteReminder(id: string): Edit {
  return () => [remove('reminders', id)];
}

export function replaceEverything({ vehicles, fillUps, reminders, activeVehicleId }: Records): Edit {
  return () => [
    ERASE,
    put('vehicles', vehicles),
    put('fillUps', fillUps),
    put('reminders', reminders),
    activate(activeVehicleId ?? oldestFirst(vehicles)[0]?.id ?? null),
  ];
}

export const deleteEverything: Edit = () => [ERASE];
