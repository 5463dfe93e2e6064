import type { PriceEntry, VehicleType } from '@/domain/log/records';
import type { DistanceUnit, EconomyUnit, VolumeUnit } from '@/domain/numbers/units';
import { FileRefusedError } from '@/services/transfer/refusal';

import { otherUnitIn } from './cells/cells';
import type { DateOrder } from './cells/dates';
import type { Table } from './tables/table';

/** A fill-up as a file has it. Dates and amounts are still text, since they are settled over whole columns. */
export interface Entry {
  readonly date: string;
  readonly odometer?: string;
  readonly trip?: string;
  readonly volume: string;
  readonly total?: string;
  readonly unitPrice?: string;
  readonly isPartial?: boolean;
  readonly missedBefore?: boolean;
  readonly note?: string;
  readonly fuel?: string;
  readonly station?: string;
  readonly vehicle?: string;
  readonly currency?: string;
  readonly distanceUnit?: DistanceUnit;
  readonly volumeUnit?: VolumeUnit;
  /** It is a service or another cost, with this title. */
  readonly expense?: string;
  /** It is a line under the table, and no record. */
  readonly isFooter?: boolean;
  /** Where an app says that it went into the vehicle's second tank, or that it is not measured as the rest are. */
  readonly tank?: 'second' | 'otherUnit';
  readonly economyUnit?: EconomyUnit;
  /** What only our own export has. */
  readonly exported?: { priceEntry: PriceEntry; isConfirmed: boolean; type?: VehicleType; borrowsOdometer?: boolean };
}

/** A file's fill-ups, and what it says about all of them. Whatever is absent is left open. */
export interface LogFile {
  readonly table: Table;
  /** The columns that `entriesOf` reads, or that the app works out for itself. */
  readonly used: readonly number[];
  entriesOf(cells: readonly string[]): Entry[];
  readonly vehicle?: string;
  readonly distanceUnit?: DistanceUnit;
  readonly volumeUnits?: readonly VolumeUnit[];
  readonly economyUnit?: EconomyUnit;
  readonly dateOrder?: DateOrder;
  /** Its fuels are codes, which `entriesOf` names in English. */
  readonly hasCodedFuels?: boolean;
  readonly hasOnlyTrips?: boolean;
  /** A step of the odometer that is far longer than the row's trip means a missed fill-up. */
  readonly checksTrips?: boolean;
  readonly pricesInHundredths?: boolean;
  /** What its price per unit is for, if its header says. */
  readonly priceUnits?: readonly VolumeUnit[];
  /** What to propose where it does not say. */
  readonly likelyDistanceUnit?: DistanceUnit;
  /** From tables of their own. */
  readonly services?: readonly { readonly line: number; readonly entry: Entry }[];
}

/** Throws if the text names a unit of fuel that is not a volume. */
export function requireVolume(unitText: string): void {
  const unit = otherUnitIn(unitText);
  if (!unit) return;
  throw new FileRefusedError({ code: 'notVolume', unit });
}

export function joinNotes(...notes: (string | false)[]): string {
  return notes.filter(Boolean).join('. ');
}
