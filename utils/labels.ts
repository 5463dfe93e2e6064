import { oldestFirst, type PriceEntry, type Vehicle, type VehicleType } from '@/services/domain/records';
import type { ReminderStatus } from '@/services/domain/reminders';
import type { EconomyUnit, Unit, VolumeUnit } from '@/services/domain/units';

import { memoize } from './memoize';
import { shortName } from './text';

export const UNIT_LABELS: Record<Unit | EconomyUnit, string> = {
  km: 'km',
  mi: 'mi',
  L: 'L',
  galUS: 'US gal',
  galUK: 'UK gal',
  mpgUS: 'MPG (US)',
  mpgUK: 'MPG (UK)',
  l100km: 'L/100km',
  kmL: 'km/L',
};

/** For screen readers, which would spell the labels out. */
export const UNIT_WORDS: Record<EconomyUnit, string> = {
  mpgUS: 'miles per US gallon',
  mpgUK: 'miles per UK gallon',
  l100km: 'litres per 100 kilometres',
  kmL: 'kilometres per litre',
};

export const TYPE_LABELS: Record<VehicleType, string> = {
  car: 'Car',
  motorcycle: 'Motorcycle',
  scooter: 'Scooter',
  other: 'Other',
};

export const PRICE_ENTRY_LABELS: Record<PriceEntry, string> = { unit: 'Per unit', total: 'Total' };

/** As in "142.9p a litre". */
export const VOLUME_NOUNS: Record<VolumeUnit, string> = { L: 'litre', galUS: 'gallon', galUK: 'gallon' };

export function hundredthsSign(currencyCode: string | null): string {
  return currencyCode === 'GBP' ? 'p' : currencyCode === 'USD' || currencyCode === 'CAD' ? '¢' : 'c';
}

/** Each vehicle's name by its id. Of several with one name, all but the oldest are numbered. */
export function vehicleNames(vehicles: readonly Vehicle[]): Map<string, string> {
  const taken = new Set<string>();
  return new Map(
    oldestFirst(vehicles).map(({ id, name }) => {
      let label = name;
      for (let number = 2; taken.has(label.toLowerCase()); number++) label = `${name} (${number})`;
      taken.add(label.toLowerCase());
      return [id, label];
    }),
  );
}

/** As `vehicleNames`, shortened to fit a title. */
export const shownVehicleNames = memoize((vehicles: readonly Vehicle[]) =>
  vehicleNames(vehicles.map((vehicle) => ({ ...vehicle, name: shortName(vehicle.name) }))),
);

export const STATUS_LABELS: Record<ReminderStatus, string> = { overdue: 'Overdue', dueSoon: 'Due soon', ok: 'OK' };

export const APPS_UNDERSTOOD = 'Fuelio, Fuelly, Drivvo, Spritmonitor, Road Trip or LubeLogger';
