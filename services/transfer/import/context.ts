import type { Identity, Records, Vehicle } from '@/domain/log/records';
import type { Day } from '@/domain/numbers/days';
import type { Locale } from '@/utils/locale';

import type { ImportWords } from './words';

export interface ImportContext {
  /** The log, with what the file's earlier parts add to it. */
  readonly records: Records;
  readonly locale: Locale;
  readonly words: ImportWords;
  readonly today: Day;
  /** The vehicles that the file's earlier parts go into. */
  readonly earlier: readonly Vehicle[];
  /** The vehicle of the last earlier part that is named after a year or a month. */
  readonly ofPeriods: Vehicle | undefined;
  readonly isOnlyPart: boolean;
  nextIdentity(): Identity;
}
