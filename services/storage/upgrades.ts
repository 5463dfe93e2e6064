import { servicesOfVersion1 } from './released/version2';
import type { LooseRow } from './tables';

export type LooseTables = Readonly<Record<string, readonly LooseRow[] | undefined>>;

function fromVersion1({ fillUps, reminders, ...rest }: LooseTables): LooseTables {
  return {
    ...rest,
    fillUps: fillUps?.map((row) => ({ missedBefore: false, ...row, isConfirmed: false })),
    reminders: reminders?.map(({ lastDoneDate: _date, lastDoneOdometer: _odometer, ...row }) => row),
    services: servicesOfVersion1(reminders ?? [], fillUps ?? []),
  };
}

/** Version 3 only allows more: a fill-up with no reading. */
const fromVersion2 = (tables: LooseTables) => tables;

/** The step at position n takes rows of version n + 1 to the next version. */
const UPGRADES = [fromVersion1, fromVersion2];

/** Brings rows from a backup, or rescued from a damaged database, up to today's version. */
export function upgradeRows(tables: LooseTables, version: number): LooseTables {
  return UPGRADES.slice(version - 1).reduce((rows, upgrade) => upgrade(rows), tables);
}
