import { byId, inUse, type FillUp, type Records, type Vehicle } from '@/domain/log/records';
import { TEXT_LIMITS } from '@/domain/log/validation';
import { likelyVehicle, type Clues } from '@/domain/pairing/whichVehicle';
import { withoutExtension } from '@/services/transfer/import/bytes/fileName';
import { isGarbled } from '@/services/transfer/import/cells/cells';
import { parseDate } from '@/services/transfer/import/cells/dates';
import type { ImportContext } from '@/services/transfer/import/context';
import type { ValueRow } from '@/services/transfer/import/rows/readValues';
import { vehicleNames } from '@/utils/vehicleNames';

import { toFillUp, type Source } from './toFillUp';

/** What to call a vehicle that a file names so, or not at all. It can be empty. */
export function proposedName(label: string, fileName: string): string {
  const name = label && !isGarbled(label) ? label : withoutExtension(fileName).replace(/_/g, ' ');
  return Array.from(name.replace(/\s+/g, ' ')).slice(0, TEXT_LIMITS.name).join('').trim();
}

/** Whether a table is named after a year or a month, such as "2026", "March" or "2026-03". */
export function isPeriodName(partName: string): boolean {
  const name = withoutExtension(partName).trim();
  return (
    /^(19|20)\d\d([-_ .]\d\d?)?$/.test(name) ||
    (/^\D+(\d{2,4})?$/.test(name) && [`1 ${name}`, `1 ${name} 2020`].some(parseDate))
  );
}

/** The usable rows as fill-ups, with their numbers as the file has them, for comparing with the log. */
export function asWritten(rows: readonly ValueRow[], records: Records, source: Source): FillUp[] {
  const usable =
    records.fillUps.length > 0
      ? rows.filter(({ date, volume, entry }) => date && volume && entry.expense === undefined)
      : [];
  return usable.map((row) => toFillUp(row, { id: '', createdAt: '' }, '', source));
}

/** Where a table's rows start. `isNamed` says that the rows themselves name a vehicle. */
export function startingVehicle(
  clues: Clues,
  partName: string,
  { isNamed, isFuel }: { isNamed: boolean; isFuel: boolean },
  context: ImportContext,
): Vehicle | undefined {
  const { records, earlier, ofPeriods, isOnlyPart } = context;
  const names = vehicleNames(records.vehicles);
  const vehicles = records.vehicles.map((vehicle) => ({ ...vehicle, name: names.get(vehicle.id)! }));
  const likely = byId(records.vehicles, likelyVehicle(clues, vehicles, records)?.id);
  if (likely || isNamed) return likely;
  if (!isFuel) return earlier[0] ?? byId(records.vehicles, records.activeVehicleId);
  if (!isOnlyPart && !isPeriodName(partName)) return undefined;
  const empty = inUse(records.vehicles).filter(({ id }) => !records.fillUps.some(({ vehicleId }) => vehicleId === id));
  return ofPeriods ?? byId(empty, records.activeVehicleId) ?? empty[0];
}
