import type { VehicleType } from '@/domain/log/records';
import type { Units } from '@/domain/numbers/units';
import type { MeetingAnswers } from '@/domain/pairing/incomingLog';

import type { DateOrder } from './cells/dates';
import type { Columns } from './meanings';

/** What the driver has said about one of a file's vehicles. */
export interface VehicleAnswers extends MeetingAnswers {
  /** Null for a new vehicle. */
  readonly vehicleId?: string | null;
  readonly name?: string;
  readonly type?: VehicleType;
  readonly currency?: string;
  readonly lastOdometer?: string;
  readonly acceptsLosses?: boolean;
}

export type Topic = 'distance' | 'purchase' | 'partial';

/** The key of the layout that the driver chose for each topic. */
export type Choices = { readonly [One in Topic]?: string };

export type DecimalSeparator = '.' | ',';

/** What the driver has said about one part of a file. Whatever is absent is proposed, or asked if nothing can be. */
export interface Answers extends Partial<Units> {
  readonly isWanted?: boolean;
  readonly columns?: Columns;
  readonly choices?: Choices;
  readonly dateOrder?: DateOrder;
  readonly decimalSeparator?: DecimalSeparator;
  /** By the file's label for each. */
  readonly vehicles?: ReadonlyMap<string, VehicleAnswers>;
}
