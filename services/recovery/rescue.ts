import {
  byId,
  NO_RECORDS,
  type FillUp,
  type Identity,
  type Records,
  type TableName,
  type Tables,
  type Vehicle,
} from '@/domain/log/records';
import { followersOfHoles } from '@/domain/pairing/losses';
import { compareLogs } from '@/domain/pairing/twoLogs';
import { faultIn, schemaOf, TABLE_NAMES, type LooseRow } from '@/services/storage/tables';
import { checkStored } from '@/services/store/checkStored';

import type { Salvage } from './salvage';

/** A log put together from a damaged database and an earlier copy. */
export interface Rescue {
  readonly records: Records;
  /** The tables that may have lost records, apart from what the copy holds. */
  readonly mayBeMissing: readonly TableName[];
  /** The dates of the fill-ups either side of each loss. Null stands for the start or the end of the log. */
  readonly gaps: readonly { readonly after: string | null; readonly before: string | null }[];
  /** Fill-ups may be missing from the end, so that the next one to be logged would span them. */
  readonly isNewestLost: boolean;
}

/** A vehicle that is known only from the fill-ups that name it, or whose units cannot be read. */
export interface LostVehicle {
  readonly readable: Partial<Vehicle> & Pick<Vehicle, 'id'>;
  readonly fillUps: readonly Partial<FillUp>[];
}

const asLoose = (rows: readonly object[]) => rows as readonly LooseRow[];

/** Whether most of a vehicle's fill-ups have other amounts than the copy gives them. */
function isConvertedSince(copy: Tables, fillUps: readonly LooseRow[]): boolean {
  const copied = new Map<unknown, FillUp>(copy.fillUps.map((row) => [row.id, row]));
  const inBoth = fillUps.filter(({ id }) => copied.has(id));
  const changed = inBoth.filter(
    ({ id, odometer, volume }) => copied.get(id)!.odometer !== odometer || copied.get(id)!.volume !== volume,
  );
  return changed.length > inBoth.length / 2;
}

/** Those for which the driver must name the units before their records can be rescued. */
export function lostVehicles({ tables, whole }: Salvage, copy: Tables | null): LostVehicle[] {
  const { records, unreadable } = checkStored({ ...NO_RECORDS, vehicles: tables.vehicles as never });
  const known = new Set<unknown>(records.vehicles.map(({ id }) => id));
  const damaged = unreadable.filter(({ isShown }) => !isShown).map(({ readable }) => readable);
  const owners = [...tables.fillUps, ...tables.reminders, ...tables.services].map(({ vehicleId }) => vehicleId);
  // With every vehicle accounted for, an id that names none is itself what was damaged.
  const ids = whole.has('vehicles') ? damaged.map(({ id }) => id) : owners;
  return [...new Set(ids)].flatMap((id) => {
    if (typeof id !== 'string' || known.has(id)) return [];
    const fillUps = tables.fillUps.filter(({ vehicleId }) => vehicleId === id);
    const copied = byId(copy?.vehicles ?? [], id);
    if (copied && !isConvertedSince(copy!, fillUps)) return [];
    const outdated = copied && { distanceUnit: undefined, volumeUnit: undefined, tankCapacity: null };
    return [{ readable: { ...copied, ...outdated, ...damaged.find((row) => row.id === id), id }, fillUps }];
  });
}

/**
 * The file's rows, which are the newer, with the copy's in place of those that are lost or unreadable. A table that
 * has lost nothing takes nothing from the copy, so what was deleted since stays deleted.
 */
function filledFrom(copy: Tables, { tables, whole }: Salvage, named: readonly Vehicle[]) {
  const filled: Partial<Record<TableName, readonly LooseRow[]>> = {};
  const sound: typeof filled = {};
  const incomplete: TableName[] = [];
  for (const table of TABLE_NAMES) {
    const { parent } = schemaOf(table);
    const owners = new Set(parent && filled[parent.table]!.map(({ id }) => id));
    const isSound = (row: LooseRow) => !faultIn(table, row) && (!parent || owners.has(row[parent.field]));
    // The copy's amounts must be in the units that the vehicles have now.
    sound[table] = tables[table].filter(isSound);
    const copied: readonly Identity[] = compareLogs({ ...NO_RECORDS, ...sound } as Tables, copy).onlyThere[table];
    const spare = asLoose(table === 'vehicles' ? [...named, ...copied.filter(({ id }) => !byId(named, id))] : copied);
    const used = new Set<LooseRow>();
    const rows = tables[table].map((row) => {
      const twin = !isSound(row) && spare.find(({ id }) => id === row.id);
      if (twin) used.add(twin);
      return twin || row;
    });
    const isWhole = whole.has(table) && rows.every(isSound);
    if (!isWhole) incomplete.push(table);
    const lost = isWhole ? [] : spare.filter((row) => !used.has(row) && (!parent || owners.has(row[parent.field])));
    filled[table] = [...rows, ...lost];
    sound[table] = filled[table].filter(isSound);
  }
  return { tables: filled as unknown as Tables, incomplete };
}

/** `named` are the lost vehicles, as the driver has described them. */
export function rescueLog(salvage: Salvage, copy: Tables | null, named: readonly Vehicle[] = []): Rescue {
  const { tables, incomplete } = filledFrom(copy ?? NO_RECORDS, salvage, named);
  const { records } = checkStored({ ...NO_RECORDS, ...tables });

  // A hole before a row that the copy has is older than the copy, which has filled it.
  const stored = salvage.tables.fillUps;
  const copied = new Set<unknown>(copy?.fillUps.map(({ id }) => id));
  const holes = salvage.holes.filter((hole) => !copied.has(stored[hole]?.id));
  const placeInFile = new Map(stored.map(({ id }, i) => [id, i]));
  const placeOf = ({ id }: FillUp) => (copied.has(id) ? -1 : placeInFile.get(id)!);
  const copyOrder = new Map(copy?.fillUps.map(({ id }, i) => [id, i]));

  const marked = new Set<FillUp>();
  const gaps: Rescue['gaps'][number][] = [];
  for (const { id } of records.vehicles) {
    const own = records.fillUps
      .filter(({ vehicleId }) => vehicleId === id)
      .sort((a, b) => placeOf(a) - placeOf(b) || copyOrder.get(a.id)! - copyOrder.get(b.id)!);
    const ownHoles = [...new Set(holes.map((hole) => own.filter((row) => placeOf(row) < hole).length))];
    const lastCopied = own.filter((row) => copied.has(row.id)).length - 1;
    // The copy vouches for the tanks among its own rows.
    const isVouchedFor = new Set(own.slice(0, lastCopied + 1));
    for (const row of followersOfHoles(own, ownHoles)) if (!isVouchedFor.has(row)) marked.add(row);
    if (own.length > 0)
      gaps.push(...ownHoles.map((hole) => ({ after: own[hole - 1]?.date ?? null, before: own[hole]?.date ?? null })));
  }

  const fillUps = records.fillUps.map((row) => (marked.has(row) ? { ...row, missedBefore: true } : row));
  const isUnreadable = fillUps.length < tables.fillUps.length;
  const mayBeMissing = incomplete.filter((table) => table !== 'fillUps' || holes.length > 0 || isUnreadable);
  return { records: { ...records, fillUps }, mayBeMissing, gaps, isNewestLost: holes.includes(stored.length) };
}
