import { convertFillUp, convertReminder, convertService, convertVolume } from '@/services/domain/conversion';
import { byId, ofVehicle, oldestFirst, servicesOf, type VehicleDraft } from '@/services/domain/records';
import type { EconomyUnit } from '@/services/domain/units';
import { activate, put, remove } from '@/services/storage/changes';

import type { Edit } from '../edit';

/** If its units changed, the vehicle's stored amounts are converted or left to be read in the new units. */
export function saveVehicle({ capacityTypedIn, ...draft }: VehicleDraft, amounts: 'convert' | 'reinterpret'): Edit {
  return (records) => {
    const before = byId(records.vehicles, draft.id);
    const converts = before && amounts === 'convert';
    const capacityUnit = capacityTypedIn ?? (converts ? before : draft).volumeUnit;
    const tankCapacity = draft.tankCapacity && convertVolume(draft.tankCapacity, capacityUnit, draft.volumeUnit);
    const saved = put('vehicles', [{ ...draft, tankCapacity }]);
    if (!converts) return before ? [saved] : [saved, activate(draft.id)];

    const fillUps = ofVehicle(records.fillUps, draft.id).map((row) => convertFillUp(row, before, draft));
    const reminders = ofVehicle(records.reminders, draft.id).map((row) => convertReminder(row, before, draft));
    const services = servicesOf(records.services, reminders).map((row) => convertService(row, before, draft));
    return [saved, put('fillUps', fillUps), put('reminders', reminders), put('services', services)];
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
  return ({ vehicles }) => {
    const vehicle = byId(vehicles, vehicleId);
    return vehicle ? [put('vehicles', [{ ...vehicle, economyUnit }])] : [];
  };
}
