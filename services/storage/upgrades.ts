import { exact, isDecimal, whole, type Exact } from '@/services/domain/decimal';

import type { LooseRow } from './tables';

// Version 1 kept a reminder's last service in the reminder. Databases and backups are upgraded alike.
// The rows have not been checked yet, so whatever is wrong with them is carried over to be found afterwards.

interface LogStart {
  odometer: Exact;
  createdAt: number;
}

function startsOfLogs(fillUps: readonly LooseRow[]): Map<unknown, LogStart> {
  const starts = new Map<unknown, LogStart>();
  for (const row of fillUps) {
    if (typeof row.odometer !== 'string' || !isDecimal(row.odometer)) continue;
    const [odometer, createdAt] = [exact(row.odometer), Date.parse(String(row.createdAt))];
    const start = starts.get(row.vehicleId) ?? { odometer, createdAt };
    if (odometer < start.odometer) start.odometer = odometer;
    if (createdAt < start.createdAt) start.createdAt = createdAt;
    starts.set(row.vehicleId, start);
  }
  return starts;
}

/**
 * Version 1 stored 0 where a reminder by time was given no reading, and kept it if a distance was added later.
 * That shows as a reminder that is older than its vehicle's log and was past its distance before the log began.
 */
function isUnenteredZero({ intervalDistance, createdAt }: LooseRow, start: LogStart | undefined): boolean {
  if (!Number.isInteger(intervalDistance)) return true;
  return (
    !!start && Date.parse(String(createdAt)) <= start.createdAt && start.odometer > whole(Number(intervalDistance))
  );
}

/** Each reminder's one service, under the reminder's own id. */
export function servicesOfVersion1(reminders: readonly LooseRow[], fillUps: readonly LooseRow[]): LooseRow[] {
  const isZero = ({ lastDoneOdometer }: LooseRow) =>
    typeof lastDoneOdometer === 'string' && /^[0.]+$/.test(lastDoneOdometer);
  const starts = startsOfLogs(reminders.some(isZero) ? fillUps : []);
  return reminders.map((reminder) => ({
    id: reminder.id,
    reminderId: reminder.id,
    date: reminder.lastDoneDate,
    odometer:
      isZero(reminder) && isUnenteredZero(reminder, starts.get(reminder.vehicleId)) ? null : reminder.lastDoneOdometer,
    borrowsOdometer: false,
    isConfirmed: false,
    note: null,
    createdAt: reminder.createdAt,
  }));
}

export type LooseTables = Readonly<Record<string, readonly LooseRow[] | undefined>>;

function fromVersion1({ fillUps, reminders, ...rest }: LooseTables): LooseTables {
  return {
    ...rest,
    fillUps: fillUps?.map((row) => ({ missedBefore: false, ...row, isConfirmed: false })),
    reminders,
    services: servicesOfVersion1(reminders ?? [], fillUps ?? []),
  };
}

/** The step at position n takes rows of version n + 1 to the next version. */
const UPGRADES = [fromVersion1];

/** Brings rows from a backup, or rescued from a damaged database, up to today's version. */
export function upgradeRows(tables: LooseTables, version: number): LooseTables {
  return UPGRADES.slice(version - 1).reduce((rows, upgrade) => upgrade(rows), tables);
}
