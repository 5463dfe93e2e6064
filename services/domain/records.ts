import type { Day } from './days';
import type { Decimal, Money } from './decimal';
import type { EconomyUnit, Units } from './units';

export const VEHICLE_TYPES = ['car', 'motorcycle', 'scooter', 'other'] as const;
export const PRICE_ENTRIES = ['unit', 'total'] as const;

export type VehicleType = (typeof VEHICLE_TYPES)[number];
export type PriceEntry = (typeof PRICE_ENTRIES)[number];

export interface Stamp {
  readonly id: string;
  /** An ISO date and time. */
  readonly createdAt: string;
}

export interface Vehicle extends Stamp, Units {
  readonly name: string;
  readonly type: VehicleType;
  readonly economyUnit: EconomyUnit;
  readonly currency: string;
  readonly tankCapacity: Decimal | null;
}

/** Distances and volumes are in the vehicle's units. */
export interface FillUp extends Stamp {
  readonly vehicleId: string;
  readonly date: Day;
  readonly odometer: Decimal;
  readonly volume: Decimal;
  readonly pricePerUnit: Money;
  readonly totalCost: Money;
  /** Which of the two prices was entered. The other is derived from it. */
  readonly priceEntry: PriceEntry;
  readonly isPartial: boolean;
  /** One or more fill-ups before this one were not logged. */
  readonly missedBefore: boolean;
  readonly note: string | null;
}

export interface Reminder extends Stamp {
  readonly vehicleId: string;
  readonly title: string;
  readonly intervalDistance: number | null;
  readonly intervalMonths: number | null;
  readonly lastDoneDate: Day;
  readonly lastDoneOdometer: Decimal;
}

/** Everything that the driver has stored. */
export interface Records {
  readonly vehicles: readonly Vehicle[];
  readonly fillUps: readonly FillUp[];
  readonly reminders: readonly Reminder[];
  readonly activeVehicleId: string | null;
}

export const NO_RECORDS: Records = { vehicles: [], fillUps: [], reminders: [], activeVehicleId: null };

export function ofVehicle<Row extends FillUp | Reminder>(rows: readonly Row[], vehicleId: string): Row[] {
  return rows.filter((row) => row.vehicleId === vehicleId);
}

export function oldestFirst<Row extends Stamp>(rows: readonly Row[]): Row[] {
  return [...rows].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}
