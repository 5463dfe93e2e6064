import type { VehicleType } from '@/domain/log/records';
import type { DistanceUnit, EconomyUnit, VolumeUnit } from '@/domain/numbers/units';

// An export is a stored format. Its words are the same in every language, and must never change.

export const UNITS: Record<DistanceUnit | VolumeUnit | EconomyUnit, string> = {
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

export const TYPES: Record<VehicleType, string> = {
  car: 'Car',
  motorcycle: 'Motorcycle',
  scooter: 'Scooter',
  other: 'Other',
};

export const PRICE_ENTRIES = { unit: 'Per unit', total: 'Total', both: 'Both' };

export const flag = (isOn: boolean) => (isOn ? 'Yes' : 'No');

/** An export's headers, by which an import knows it again. */
export const HEADERS = {
  vehicle: 'Vehicle',
  date: 'Date',
  odometer: (unit: DistanceUnit) => `Odometer (${UNITS[unit]})`,
  volume: (unit: VolumeUnit) => `Volume (${UNITS[unit]})`,
  unitPrice: (unit: VolumeUnit) => `Price per ${UNITS[unit]}`,
  total: 'Total',
  currency: 'Currency',
  partial: 'Partial',
  missed: 'Missed a fill-up',
  tankDistance: (unit: DistanceUnit) => `Tank distance (${UNITS[unit]})`,
  economy: (unit: EconomyUnit) => `Tank ${UNITS[unit]}`,
  note: 'Note',
  priceEntry: 'Price entered as',
  confirmed: 'Confirmed',
  type: 'Vehicle type',
  fuel: 'Fuel',
  station: 'Station',
};

export const SERVICE_HEADERS = { title: 'Service', cost: 'Cost', borrowed: 'Reading taken from the log' };

/** In an odometer column. A blank would not say which unit the vehicle uses, and a formula would take it for 0. */
export const NO_READING = 'No reading';

/** Text that a spreadsheet would run. It is written after an apostrophe, as is such text that already has some. */
export const FORMULA = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}
