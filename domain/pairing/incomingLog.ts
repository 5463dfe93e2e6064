import type { FillUp, Records, Reminder, Service, Tables, Vehicle } from '@/domain/log/records';
import type { Day } from '@/domain/numbers/days';

export type VehicleRecords = Omit<Tables, 'vehicles'>;
export type AnyRecord = FillUp | Reminder | Service;
export type Keep = 'mine' | 'theirs' | 'both';

/** Its records are already under `vehicle`, and in that vehicle's units. */
export interface IncomingLog extends VehicleRecords {
  /** Where they go: one of mine, or a new one. */
  readonly vehicle: Vehicle;
  /** The vehicle's id in the other log. Null for a spreadsheet, whose rows have no ids of their own either. */
  readonly sourceId: string | null;
  readonly saysPartial: boolean;
  /** The days of purchases that the file has, but that could not be made into fill-ups. */
  readonly lostOn: readonly Day[];
  /** Which of two alike records stays unless the driver says. */
  readonly leads: Exclude<Keep, 'both'>;
}

/** What the driver has said, by the incoming records' ids. */
export interface MeetingAnswers {
  readonly keeps?: ReadonlyMap<string, Keep>;
  readonly wanted?: ReadonlyMap<string, boolean>;
  readonly clearsMarks?: boolean;
}

export interface Scene {
  readonly incoming: IncomingLog;
  readonly records: Records;
  readonly answers: MeetingAnswers;
}
