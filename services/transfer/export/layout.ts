import type { DistanceUnit, EconomyUnit, VolumeUnit } from '@/services/domain/units';
import { UNIT_LABELS } from '@/utils/labels';

/** An export's headers, by which an import knows it again. */
export const HEADERS = {
  vehicle: 'Vehicle',
  date: 'Date',
  odometer: (unit: DistanceUnit) => `Odometer (${UNIT_LABELS[unit]})`,
  volume: (unit: VolumeUnit) => `Volume (${UNIT_LABELS[unit]})`,
  unitPrice: (unit: VolumeUnit) => `Price per ${UNIT_LABELS[unit]}`,
  total: 'Total',
  currency: 'Currency',
  partial: 'Partial',
  missed: 'Missed a fill-up',
  tankDistance: (unit: DistanceUnit) => `Tank distance (${UNIT_LABELS[unit]})`,
  economy: (unit: EconomyUnit) => `Tank ${UNIT_LABELS[unit]}`,
  note: 'Note',
  priceEntry: 'Price entered as',
  confirmed: 'Confirmed',
  type: 'Vehicle type',
};

export const SERVICE_HEADERS = { title: 'Service', cost: 'Cost', borrowed: 'Reading taken from the log' };

/** In an odometer column. A blank would not say which unit the vehicle uses, and a formula would take it for 0. */
export const NO_READING = 'No reading';

/** Text that a spreadsheet would run. It is written after an apostrophe, as is such text that already has some. */
export const FORMULA = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}
