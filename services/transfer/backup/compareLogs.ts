import type { Identity, Records, Tables } from '@/domain/log/records';

import { meetBackup } from './meetBackup';

/** What sets a backup apart from the log, for choosing between adding it and replacing with it. */
export interface LogDifference {
  readonly onlyThere: Tables;
  readonly onlyHere: Tables;
  /** How many records here are not as the backup has them. */
  readonly differing: number;
}

/** What says nothing of the vehicle or of what was bought. */
const INCIDENTAL = new Set(['id', 'createdAt', 'economyUnit', 'isConfirmed']);

function differ<Row extends object>(a: Row, b: Row): boolean {
  for (const field in a) if (a[field] !== b[field] && !INCIDENTAL.has(field)) return true;
  return false;
}

export function compareLogs(records: Records, backup: Tables): LogDifference {
  const everything = new Map(backup.vehicles.map(({ id }) => [id, { isWanted: true, converts: true }]));
  const { vehicles } = meetBackup(backup, records, everything);
  const meetings = vehicles.map(({ meeting }) => meeting!);
  const pairs = meetings.flatMap(({ same, alike }) => [...same, ...alike]);
  const shared = new Set([...pairs.map(({ mine }) => mine.id), ...vehicles.map(({ vehicle }) => vehicle.id)]);
  const fresh = meetings.flatMap((one) => one.fresh.map(({ row }) => row));
  const unshared = <Row extends Identity>(rows: readonly Row[]) => rows.filter(({ id }) => !shared.has(id));
  return {
    onlyThere: {
      vehicles: vehicles.filter(({ isNew }) => isNew).map(({ source }) => source),
      fillUps: fresh.filter((row) => 'volume' in row),
      reminders: fresh.filter((row) => 'intervalMonths' in row),
      services: fresh.filter((row) => 'cost' in row),
    },
    onlyHere: {
      vehicles: unshared(records.vehicles),
      fillUps: unshared(records.fillUps),
      reminders: unshared(records.reminders),
      services: unshared(records.services),
    },
    differing:
      pairs.filter(({ mine, theirs }) => differ(mine, theirs)).length +
      vehicles.filter(({ vehicle, source }) => differ(vehicle, source)).length,
  };
}
