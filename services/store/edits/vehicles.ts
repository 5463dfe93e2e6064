import { convertFillUp, convertReminder, convertService, convertVolume } from '@/domain/log/conversion';
import {
  byId,
  ofVehicle,
  oldestFirst,
  type FillUp,
  type Records,
  type Vehicle,
  type VehicleDraft,
} from '@/domain/log/records';
import { ONE, toDecimal } from '@/domain/numbers/decimal';
import type { EconomyUnit, Units } from '@/domain/numbers/units';
import { activate, patch, put, remove, type Change } from '@/services/storage/changes';
import type { Edit } from '@/services/store/edit';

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
    const saved = [put('vehicles', [{ ...draft, tankCapacity }]), ...leavingRetired(records, draft)];
    if (!converts) return before ? saved : [...saved, activate(draft.id)];

    const fillUps = ofVehicle(records.fillUps, draft.id).map((row) => convertFillUp(row, before, draft));
    const reminders = ofVehicle(records.reminders, draft.id).map((row) => convertReminder(row, before, draft));
    const services = ofVehicle(records.services, draft.id).map((row) => convertService(row, before, draft));
    const damaged = unreadable.flatMap((row) => {
      const isOwn = row.table === 'fillUps' && !row.isShown && row.readable.vehicleId === draft.id;
      return isOwn ? convertRemains(row.readable, before, draft) : [];
    });
    return [...damaged, ...saved, put('fillUps', fillUps), put('reminders', reminders), put('services', services)];
  };
}

/** The other vehicles in the picker's order, starting after this one. */
function othersAfter({ vehicles }: Records, id: string): Vehicle[] {
  const all = oldestFirst(vehicles);
  const at = all.findIndex((vehicle) => vehicle.id === id);
  return [...all.slice(at + 1), ...all.slice(0, at)];
}

/** Retiring the active vehicle opens the next that is in use, if there is one. */
function leavingRetired(records: Records, { id, isRetired }: Pick<Vehicle, 'id' | 'isRetired'>): Change[] {
  const isLeaving = isRetired && records.activeVehicleId === id && !byId(records.vehicles, id)!.isRetired;
  const next = isLeaving && othersAfter(records, id).find((other) => !other.isRetired);
  return next ? [activate(next.id)] : [];
}

export function setRetired(id: string, isRetired: boolean): Edit {
  return (records) => {
    const vehicle = { ...byId(records.vehicles, id)!, isRetired };
    return [put('vehicles', [vehicle]), ...leavingRetired(records, vehicle)];
  };
}

export function deleteVehicle(id: string): Edit {
  return (records) => {
    if (records.activeVehicleId !== id) return [remove('vehicles', id)];
    const others = othersAfter(records, id);
    const next = others.find(({ isRetired }) => !isRetired) ?? others[0];
    return [remove('vehicles', id), activate(next?.id ?? null)];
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
