import { convertOdometer } from '@/domain/log/conversion';
import { ofVehicle } from '@/domain/log/records';
import { isSamePurchase, numbersOf } from '@/domain/log/samePurchase';
import { LIMITS } from '@/domain/log/validation';
import { exact, type Exact } from '@/domain/numbers/decimal';
import { pairFillUps } from '@/domain/pairing/pairs';
import type { ImportContext } from '@/services/transfer/import/context';
import type { Objection } from '@/services/transfer/import/findings';
import { countedFrom, withTrips } from '@/services/transfer/import/rows/mendRows';
import type { ValueRow } from '@/services/transfer/import/rows/readValues';
import { readOptionalNumber, type Report } from '@/utils/typedFields';

import { fillUpOf, problemWith, type Target } from './toFillUp';

/** The readings, in the file's unit, of the stored fill-ups that its rows pair with by date and volume. */
function heldReadings(
  rows: readonly ValueRow[],
  target: Target,
  { records, today }: ImportContext,
): Map<ValueRow, Exact> {
  const { vehicle, fileUnits } = target;
  const held = ofVehicle(records.fillUps, vehicle.id);
  const usable = held.length > 0 ? rows.filter((row) => !problemWith(row, today)) : [];
  const rowOf = new Map(usable.map((row) => [fillUpOf(row, vehicle, target), row]));
  const pairs = pairFillUps(held, [...rowOf.keys()]).filter(
    ({ mine, theirs }) => mine.odometer !== null && isSamePurchase(numbersOf(mine), numbersOf(theirs)),
  );
  return new Map(
    pairs.map((pair) => [rowOf.get(pair.theirs)!, exact(convertOdometer(pair.mine.odometer!, vehicle, fileUnits))]),
  );
}

/** A file with only trips takes its readings from the fill-ups that it shares with the log, or else from the driver. */
export function readingsFromTrips(
  purchases: readonly ValueRow[],
  typed: string,
  target: Target,
  context: ImportContext,
  report: Report<Objection>,
) {
  const { rows, least } = withTrips(purchases);
  const shared = heldReadings(rows, target, context);
  if (shared.size > 0 || rows.length === 0) return { rows: countedFrom(rows, shared), needsLastOdometer: false };
  const last = readOptionalNumber(typed, 'odometer', context.locale, report) ?? null;
  const isTooLow = last !== null && last < least && least <= LIMITS.odometer.max;
  if (isTooLow) report({ code: 'belowTrips', least });
  const counted = last === null || isTooLow ? null : countedFrom(rows, new Map([[rows[rows.length - 1]!, last]]));
  return { rows: counted, needsLastOdometer: true };
}
