import type { PriceEntry, VehicleType } from '@/services/domain/records';
import type { EconomyUnit, Unit } from '@/services/domain/units';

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
