/** A cell that was not used as it stood. */
export interface Original {
  readonly of: 'date' | 'odometer' | 'trip' | 'volume' | 'price';
  readonly cell: string;
}

/** What an import itself writes into the log, in the driver's language. */
export interface ImportWords {
  readonly unnamedVehicle: string;
  readonly untitledExpense: string;
  noteOf(originals: readonly Original[]): string;
  /** Takes the English name of a fuel that an app gave as a code. */
  codedFuel(name: string): string;
}
