import { convertFillUp, convertReminder, convertService, convertVolume } from '@/services/domain/conversion';
import { ONE, toDecimal } from '@/services/domain/decimal';
import { byId, ofVehicle, oldestFirst, type FillUp, type VehicleDraft } from '@/services/domain/records';
import type { EconomyUnit, Units } from '@/services/domain/units';
import { activate, patch, put, remove, type Change } from '@/services/storage/changes';

import type { Edit } from '../edit';

/** What can be read of a damaged fill-up is converted too, or entering it again would offer litres as gallons. */
function convertRemains(remains: Partial<FillUp>, from: Units, to: Units): Change[] {
  const standIns = { odometer: null, volume: toDecimal(ONE), pricePerUnit: null };
  const converted = convertFillUp({ ...standIns, ...remains } as FillUp, from, to);
  const names = (Object.keys(standIns) as (keyof typeof standIns)[]).filter((name) => name in remains);
  const fields = Object.fromEntries(names.map((name) => [name, converted[name]]));
  return remains.id && names.length > 0 ? [patch('fillUps', remains.id, fields)] : [];
}

/** If its units changed, the vehicle's stored amounts are converted or left to be read in the new units. */
export function saveVehicle({ capacityTypedIn, ...draft }: VehicleDraft, amounts: 'convert' | 'reinterpret'): Edit {
  return (records, unreadable = []) => {
    const before = byId(records.vehicles, draft.id);
    const converts = before && amounts === 'convert';
    const capacityUnit = capacityTypedIn ?? (converts ? before : draft).volumeUnit;
    const tankCapacity = draft.tankCapacity && convertVolume(draft.tankCapacity, capacityUnit, draft.volumeUnit);
    const saved = put('vehicles', [{ ...draft, tankCapacity }]);
    if (!converts) return before ? [saved] : [saved, activate(draft.id)];

    const fillUps = ofVehicle(records.fillUps, draft.id).map((row) => convertFillUp(row, before, draft));
    const reminders = ofVehicle(records.reminders, draft.id).map((row) => convertReminder(row, before, draft));
    const services = ofVehicle(records.services, draft.id).map((row) => convertService(row, before, draft));
    const damaged = unreadable.flatMap((row) => {
      const isOwn = row.table === 'fillUps' && !row.isShown && row.readable.vehicleId === draft.id;
      return isOwn ? convertRemains(row.readable, before, draft) : [];
    });
    return [...damaged, saved, put('fillUps', fillUps), put('reminders', reminders), put('services', services)];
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
