import { convertFillUp } from '@/domain/log/conversion';
import { buildHistory } from '@/domain/log/history';
import { jumpBetween } from '@/domain/log/jumps';
import { byId, isSameText, ofVehicle, type Records, type Vehicle } from '@/domain/log/records';
import { pairPurchases } from '@/domain/log/samePurchase';
import { byDate, contradicts, TEXT_LIMITS } from '@/domain/log/validation';
import { dayNumber } from '@/domain/numbers/days';
import { DISTANCE_UNITS, VOLUME_UNITS, type Units } from '@/domain/numbers/units';
import { withoutExtension } from '@/services/transfer/import/bytes/fileName';
import { isGarbled } from '@/services/transfer/import/cells/cells';
import type { ValueRow } from '@/services/transfer/import/rows/readValues';
import { vehicleNames } from '@/utils/vehicleNames';

import { toFillUp } from './toFillUp';

/** What to call a vehicle that a file names so, or not at all. */
export function proposedName(label: string, fileName: string): string {
  const name = label && !isGarbled(label) ? label : withoutExtension(fileName).replace(/_/g, ' ');
  return Array.from(name.replace(/\s+/g, ' ')).slice(0, TEXT_LIMITS.name).join('').trim() || 'My vehicle';
}

/** Rows that pair with a vehicle's fill-ups and have their volumes, and the units that make them do so. */
export interface Overlap {
  readonly vehicle: Vehicle;
  readonly pairs: number;
  readonly units: Partial<Units>;
}

const MOST_ROWS_COMPARED = 100;
const SEVERAL_PAIRS = 2;

export function overlapWith(vehicle: Vehicle, rows: readonly ValueRow[], records: Records): Overlap {
  const held = ofVehicle(records.fillUps, vehicle.id);
  const days = new Set(held.flatMap(({ date }) => [-2, -1, 0, 1, 2].map((apart) => dayNumber(date) + apart)));
  const near = held.length > 0 ? rows.filter(({ date, volume }) => volume && date && days.has(dayNumber(date))) : [];
  const sample = near.slice(0, MOST_ROWS_COMPARED).map((row) => toFillUp(row, vehicle, vehicle.id));
  const hasReadings = sample.some(({ odometer }) => odometer !== null);
  const tries = DISTANCE_UNITS.flatMap((distanceUnit) =>
    VOLUME_UNITS.map((volumeUnit) => {
      const incoming = sample.map((row) => convertFillUp(row, { distanceUnit, volumeUnit }, vehicle));
      const all = sample.length > 0 ? pairPurchases(held, incoming) : [];
      const pairs = all.filter((pair) => Math.abs(Number(pair.held.volume) / Number(pair.incoming.volume) - 1) < 0.02);
      const same = pairs.filter(({ likeness }) => likeness === 'same').length;
      const units = {
        volumeUnit: pairs.length > 0 ? volumeUnit : undefined,
        distanceUnit: same > 0 && hasReadings ? distanceUnit : undefined,
      };
      return { vehicle, pairs: pairs.length, same, units };
    }),
  );
  return tries.sort((a, b) => b.pairs - a.pairs || b.same - a.same)[0]!;
}

/** The largest first. */
function overlapsOf(rows: readonly ValueRow[], records: Records): Overlap[] {
  return records.vehicles.map((vehicle) => overlapWith(vehicle, rows, records)).sort((a, b) => b.pairs - a.pairs);
}

/** The vehicle that already has several of these rows. */
export function vehicleHolding(rows: readonly ValueRow[], records: Records): Vehicle | undefined {
  return overlapsOf(rows, records).find(({ pairs }) => pairs >= SEVERAL_PAIRS)?.vehicle;
}

/** Whether rows could be more of a vehicle's own log: none is of a day that it spans, and their readings run on from it. */
function continues(vehicle: Vehicle, rows: readonly ValueRow[], records: Records): boolean {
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
  rows: readonly ValueRow[],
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
