import { servicesOfVersion1 } from './released/version2';
import { wasByMoney } from './released/version4';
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

function fromVersion2({ vehicles, reminders, services, ...rest }: LooseTables): LooseTables {
  const owners = new Map(reminders?.map((row) => [row.id, row]));
  return {
    ...rest,
    vehicles: vehicles?.map((row) => ({ ...row, isRetired: false })),
    reminders: reminders?.map((row) => ({ ...row, isFixedDate: false, firstDueDate: null, firstDueOdometer: null })),
    services: services?.map((row) => {
      const { vehicleId, title } = owners.get(row.reminderId) ?? {};
      return { ...row, vehicleId, title, cost: null, renewedUntil: null };
    }),
  };
}

function fromVersion3({ fillUps, reminders, services, ...rest }: LooseTables): LooseTables {
  return {
    ...rest,
    reminders: reminders?.map((row) => ({ startDate: null, startOdometer: null, ...row })),
    services: services?.map((row) => ({ visitId: null, ...row })),
    fillUps: fillUps?.map((row) => ({
      ...row,
      fuel: row.fuel ?? null,
      station: row.station ?? null,
      readingInFile: row.readingInFile ?? null,
      ...(wasByMoney(row) && { priceEntry: 'both' }),
    })),
  };
}

/** The step at position n takes rows of version n + 1 to the next version. */
const UPGRADES = [fromVersion1, fromVersion2, fromVersion3];

/** Brings rows from a backup, or rescued from a damaged database, up to today's version. */
export function upgradeRows(tables: LooseTables, version: number): LooseTables {
  return UPGRADES.slice(version - 1).reduce((rows, upgrade) => upgrade(rows), tables);
}
