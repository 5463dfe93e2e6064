import { convertPurchase } from '@/services/domain/conversion';
import type { Day } from '@/services/domain/days';
import { ONE } from '@/services/domain/decimal';
import { jumpBetween } from '@/services/domain/doubts';
import { buildHistory } from '@/services/domain/history';
import { approximate } from '@/services/domain/ratio';
import { byId, isSameText, ofVehicle, type Records, type Vehicle } from '@/services/domain/records';
import { pairPurchases } from '@/services/domain/samePurchase';
import { convert, DISTANCE_UNITS, VOLUME_UNITS, type Units } from '@/services/domain/units';
import { byDate, contradicts, TEXT_LIMITS } from '@/services/domain/validation';
import { vehicleNames } from '@/utils/labels';

import { isGarbled } from './cells';
import { typical } from './columns/profile';
import type { ReadEntry } from './readEntries';
import { toFillUp } from './toFillUp';

/** A file's rows for each vehicle that it names, in the order of first mention. Letter case makes no difference. */
export function groupByVehicle(entries: readonly ReadEntry[]): { label: string; rows: ReadEntry[] }[] {
  const groups = new Map<string, { label: string; rows: ReadEntry[] }>();
  // Some sheets name the vehicle only where it changes.
  let label = entries.find(({ entry }) => entry.vehicle)?.entry.vehicle ?? '';
  for (const row of entries) {
    label = row.entry.vehicle || label;
    const key = label.toLowerCase();
    if (!groups.has(key)) groups.set(key, { label, rows: [] });
    groups.get(key)!.rows.push(row);
  }
  return [...groups.values()];
}

export const withoutExtension = (fileName: string) => fileName.replace(/\.[a-z]{1,4}$/i, '');

/** What to call a vehicle that a file names so, or not at all. */
export function proposedName(label: string, fileName: string): string {
  const name = label && !isGarbled(label) ? label : withoutExtension(fileName).replace(/_/g, ' ');
  return Array.from(name.replace(/\s+/g, ' ')).slice(0, TEXT_LIMITS.name).join('').trim() || 'My vehicle';
}

/** Rows that pair with a vehicle's fill-ups by date and volume, and the units that make them do so. */
export interface Overlap {
  readonly vehicle: Vehicle;
  readonly pairs: number;
  readonly units: Partial<Units>;
}

const MOST_ROWS_COMPARED = 100;
const SEVERAL_PAIRS = 2;

export function overlapWith(vehicle: Vehicle, rows: readonly ReadEntry[], records: Records): Overlap {
  const held = ofVehicle(records.fillUps, vehicle.id);
  const days = new Set<Day | null>(held.map(({ date }) => date));
  const sample = rows.filter(({ date, volume }) => volume && days.has(date)).slice(0, MOST_ROWS_COMPARED);
  const tries = VOLUME_UNITS.map((volumeUnit) => {
    const asHeld = (row: ReadEntry) =>
      convertPurchase(toFillUp({ ...row, odometer: null }, vehicle, vehicle.id), volumeUnit, vehicle.volumeUnit);
    const rowOf = new Map(sample.map((row) => [asHeld(row), row]));
    const pairs =
      sample.length > 0 ? pairPurchases(held, [...rowOf.keys()]).filter(({ likeness }) => likeness === 'same') : [];
    const factor = typical(
      pairs.map(
        (pair) => Number(pair.held.odometer ?? NaN) / (Number(rowOf.get(pair.incoming)!.odometer ?? NaN) / ONE),
      ),
    );
    const distanceUnit = DISTANCE_UNITS.find(
      (unit) => Math.abs(approximate(convert(ONE, unit, vehicle.distanceUnit)) / factor - 1) < 0.01,
    );
    return { vehicle, pairs: pairs.length, units: pairs.length > 0 ? { volumeUnit, distanceUnit } : {} };
  });
  return tries.sort((a, b) => b.pairs - a.pairs)[0]!;
}

/** The largest first. */
function overlapsOf(rows: readonly ReadEntry[], records: Records): Overlap[] {
  return records.vehicles.map((vehicle) => overlapWith(vehicle, rows, records)).sort((a, b) => b.pairs - a.pairs);
}

/** The vehicle that already has several of these rows. */
export function vehicleHolding(rows: readonly ReadEntry[], records: Records): Vehicle | undefined {
  return overlapsOf(rows, records).find(({ pairs }) => pairs >= SEVERAL_PAIRS)?.vehicle;
}

/** Whether rows could be more of a vehicle's own log: none is of a day that it spans, and their readings run on from it. */
function continues(vehicle: Vehicle, rows: readonly ReadEntry[], records: Records): boolean {
  const { readings } = buildHistory(ofVehicle(records.fillUps, vehicle.id));
  const [first, last] = [readings[0], readings[readings.length - 1]];
  const dated = rows.filter((row) => row.date && row.volume);
  if (!first || !last || dated.some(({ date }) => date! > first.date && date! < last.date)) return false;
  const own = dated.flatMap(({ date, odometer }) => (odometer ? [{ date: date!, odometer }] : [])).sort(byDate);
  if (own.length === 0) return true;
  const [from, to] = own[0]!.date >= last.date ? [last, own[0]!] : [own[own.length - 1]!, first];
  return !contradicts(from, to) && !jumpBetween(from, to, vehicle.distanceUnit);
}

interface Clues {
  /** What the file's rows call the vehicle. */
  readonly named: string;
  /** The name that the file or sheet itself would give it. */
  readonly fileName: string;
  /** The vehicles of the file's earlier tables. */
  readonly earlier: readonly Vehicle[];
  readonly isAlone: boolean;
}

/**
 * The vehicle that rows most likely belong to. One that they name is the one of that name. Otherwise it is one that has several
 * of them, or one of them and the file's name, or an earlier table's that they continue. Failing those, an empty active one.
 */
export function likelyVehicle(
  rows: readonly ReadEntry[],
  { named, fileName, earlier, isAlone }: Clues,
  records: Records,
) {
  const names = vehicleNames(records.vehicles);
  const isCalled = ({ id }: Vehicle, name: string) => isSameText(names.get(id)!, name);
  const sharing = () =>
    overlapsOf(rows, records).find(({ vehicle, pairs }) => pairs >= (isCalled(vehicle, fileName) ? 1 : SEVERAL_PAIRS));
  const found =
    named && !isGarbled(named)
      ? records.vehicles.find((vehicle) => isCalled(vehicle, proposedName(named, fileName)))
      : (sharing()?.vehicle ?? earlier.find((vehicle) => continues(vehicle, rows, records)));
  const active = byId(records.vehicles, records.activeVehicleId);
  const isEmpty = isAlone && active && !records.fillUps.some(({ vehicleId }) => vehicleId === active.id);
  return found ?? (isEmpty ? active : undefined);
}
