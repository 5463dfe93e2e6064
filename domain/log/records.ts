import type { Day } from '@/domain/numbers/days';
import type { Decimal, Money } from '@/domain/numbers/decimal';
import { ascending } from '@/domain/numbers/order';
import type { EconomyUnit, Units, VolumeUnit } from '@/domain/numbers/units';

export const VEHICLE_TYPES = ['car', 'motorcycle', 'scooter', 'other'] as const;
export const PRICE_ENTRIES = ['unit', 'total', 'both'] as const;

export type VehicleType = (typeof VEHICLE_TYPES)[number];
export type PriceEntry = (typeof PRICE_ENTRIES)[number];

export interface Identity {
  readonly id: string;
  /** An ISO date and time. */
  readonly createdAt: string;
}

export interface Vehicle extends Identity, Units {
  readonly name: string;
  readonly type: VehicleType;
  readonly economyUnit: EconomyUnit;
  readonly currency: string;
  readonly tankCapacity: Decimal | null;
  /** Sold or off the road. It leaves the picker, and its reminders stop. */
  readonly isRetired: boolean;
}

/** A vehicle as its editor gives it. */
export interface VehicleDraft extends Vehicle {
  /** The unit that stood beside the tank capacity when the driver typed it. Null if it was left as stored. */
  readonly capacityTypedIn: VolumeUnit | null;
}

/** Distances and volumes are in the vehicle's units. */
export interface FillUp extends Identity {
  readonly vehicleId: string;
  readonly date: Day;
  /** Null if the driver has no reading. Its date and `createdAt` then give its place in the log. */
  readonly odometer: Decimal | null;
  readonly volume: Decimal;
  /** Both prices are null for a fill-up that was imported without one. */
  readonly pricePerUnit: Money | null;
  readonly totalCost: Money | null;
  /** Which of the two prices was entered. The other is derived from it or, if both were, the volume is. */
  readonly priceEntry: PriceEntry;
  readonly isPartial: boolean;
  /** One or more fill-ups before this one were not logged. */
  readonly missedBefore: boolean;
  /** The driver has said that its numbers are right, however odd. */
  readonly isConfirmed: boolean;
  readonly note: string | null;
  /** Both are names, in the driver's own words. */
  readonly fuel: string | null;
  readonly station: string | null;
  /** What an imported file had as its reading, where that could not be used. It is in doubt until the driver gives one. */
  readonly readingInFile: string | null;
}

export interface Reminder extends Identity {
  readonly vehicleId: string;
  readonly title: string;
  readonly intervalDistance: number | null;
  readonly intervalMonths: number | null;
  /** It falls due at whole intervals from `firstDueDate`, whenever the work is done. */
  readonly isFixedDate: boolean;
  /** When it is due until it has a service to count from. */
  readonly firstDueDate: Day | null;
  readonly firstDueOdometer: Decimal | null;
  /** Where it counts from until it has a service, if the driver named none. With no reading, it takes the log's for that day. */
  readonly startDate: Day | null;
  readonly startOdometer: Decimal | null;
}

/** Work done on a vehicle, or another of its costs, such as insurance. */
export interface Service extends Identity {
  readonly vehicleId: string;
  /** The reminder that it restarted. */
  readonly reminderId: string | null;
  /** The service that it was done along with, which has the visit's cost. */
  readonly visitId: string | null;
  readonly title: string;
  readonly date: Day;
  /** Null unless the driver entered it. */
  readonly odometer: Decimal | null;
  /** With no reading of its own, it takes the vehicle's at that time, and so follows any correction. */
  readonly borrowsOdometer: boolean;
  readonly cost: Money | null;
  /** The date that it moved its reminder on to, if that renews on a fixed date. */
  readonly renewedUntil: Day | null;
  readonly isConfirmed: boolean;
  readonly note: string | null;
}

export interface Rows {
  vehicles: Vehicle;
  fillUps: FillUp;
  reminders: Reminder;
  services: Service;
}

export type TableName = keyof Rows;
export type Tables = { readonly [Name in TableName]: readonly Rows[Name][] };

/** But for the active vehicle and the deleted ids, these are about this device, and are in no backup. */
export interface Settings {
  readonly activeVehicleId: string | null;
  /** When a backup was last made for the driver to keep. */
  readonly lastBackupDate: Day | null;
  /** The fill-ups entered up to this moment are in a saved backup. */
  readonly backedUpUntil: string | null;
  /** How many later fill-ups are in one too, because they were restored from it. */
  readonly backedUpBeyond: number;
  /** The count of fill-ups that were not backed up when the driver last dismissed the reminder. */
  readonly backupReminderFrom: number;
  /** Of the records that the driver has deleted, so that adding another log does not bring them back unasked. */
  readonly deletedIds: readonly string[];
}

export const NO_SETTINGS: Settings = {
  activeVehicleId: null,
  lastBackupDate: null,
  backedUpUntil: null,
  backedUpBeyond: 0,
  backupReminderFrom: 0,
  deletedIds: [],
};

export const SETTING_NAMES = Object.keys(NO_SETTINGS) as (keyof Settings)[];

export function settingsOf(settings: Settings): Settings {
  return Object.fromEntries(SETTING_NAMES.map((name) => [name, settings[name]])) as unknown as Settings;
}

/** Everything that the driver has stored. The order of a table's rows means nothing. */
export interface Records extends Tables, Settings {}

export const NO_RECORDS: Records = {
  vehicles: [],
  fillUps: [],
  reminders: [],
  services: [],
  ...NO_SETTINGS,
};

// A save passes over the log with these several times. On the phone's engine, a loop is three times as quick as a callback.

export function byId<Row extends Identity>(rows: readonly Row[], id: string | null | undefined): Row | undefined {
  for (let i = 0; i < rows.length; i++) if (rows[i]!.id === id) return rows[i];
  return undefined;
}

export function ofVehicle<Row extends { vehicleId: string }>(rows: readonly Row[], vehicleId: string): Row[] {
  const own: Row[] = [];
  for (let i = 0; i < rows.length; i++) if (rows[i]!.vehicleId === vehicleId) own.push(rows[i]!);
  return own;
}

export function servicesOf(services: readonly Service[], reminder: Identity): Service[] {
  return services.filter(({ reminderId }) => reminderId === reminder.id);
}

/** Names and titles are the same whatever their capitals. */
export function isSameText(a: string, b: string): boolean {
  return a.normalize().toLowerCase() === b.normalize().toLowerCase();
}

export function byAge(a: Identity, b: Identity): number {
  return Date.parse(a.createdAt) - Date.parse(b.createdAt) || ascending(a.id, b.id);
}

export function oldestFirst<Row extends Identity>(rows: readonly Row[]): Row[] {
  return [...rows].sort(byAge);
}

/** The vehicles that are not retired, oldest first. */
export function inUse(vehicles: readonly Vehicle[]): Vehicle[] {
  return oldestFirst(vehicles.filter(({ isRetired }) => !isRetired));
}

/** A service with nothing but its date. */
export function blankService(identity: Identity, vehicleId: string, date: Day): Service {
  return {
    ...identity,
    vehicleId,
    reminderId: null,
    visitId: null,
    title: '',
    date,
    odometer: null,
    borrowsOdometer: false,
    cost: null,
    renewedUntil: null,
    isConfirmed: false,
    note: null,
  };
}
