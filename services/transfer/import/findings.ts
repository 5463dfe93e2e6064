import type { Exact } from '@/domain/numbers/decimal';
import { clip } from '@/utils/text';
import type { InputError } from '@/utils/typedFields';

import { isBlank } from './cells/cells';

// What an import has to tell the driver, as codes and their values.

export type CellName = 'date' | 'volume' | 'price' | 'odometer' | 'trip' | 'cost';

/** What is wrong with a row, or what was done about it. */
export type RowFinding =
  /** `cell` is null if it is blank. */
  | { readonly code: 'unusable'; readonly what: CellName; readonly cell: string | null }
  | { readonly code: 'noYear' | 'farOdometer'; readonly cell: string }
  | { readonly code: 'noteTooLong'; readonly most: number }
  | {
      readonly code:
        | 'expense'
        | 'otherTank'
        | 'footer'
        | 'totalDisagrees'
        | 'cutOff'
        | 'noteGarbled'
        | 'clashesWithLog'
        | 'clashesWithRows';
    }
  | { readonly code: 'futureDate' | 'earlyDate' | 'dateOutOfOrder' | 'dateFromBefore' | 'dateFromAfter' }
  | { readonly code: 'volumeFromPrices' | 'noReading' | 'readingFromTrip' | 'tankDropped' };

export function unusable(what: CellName, cell: string | undefined): RowFinding {
  return { code: 'unusable', what, cell: isBlank(cell) ? null : clip(cell!, 24) };
}

export function badDate(problem: 'in the future' | 'too early'): RowFinding {
  return { code: problem === 'too early' ? 'earlyDate' : 'futureDate' };
}

/** About a whole table. */
export type Remark =
  | { readonly code: 'tooManyVehicles'; readonly most: number }
  | { readonly code: 'otherCurrencies'; readonly currencies: readonly string[]; readonly shownAs: string }
  | { readonly code: 'heldElsewhere'; readonly vehicleName: string };

/** Why an answer about a vehicle will not do. */
export type Objection =
  InputError | { readonly code: 'impossiblePrices' } | { readonly code: 'belowTrips'; readonly least: Exact };

/** A row that the preview names. */
export interface ListedRow {
  readonly line: number;
  /** Its date and amounts, as the file has them. */
  readonly values: string;
  readonly findings: readonly RowFinding[];
}
