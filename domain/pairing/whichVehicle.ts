import { convertFillUp } from '@/domain/log/conversion';
import { jumpBetween } from '@/domain/log/jumps';
import { isSameText, ofVehicle, type FillUp, type Tables, type Vehicle } from '@/domain/log/records';
import { isOneReading, isOneVolume } from '@/domain/log/samePurchase';
import { byDate, clashFinder, readingsIn, type Reading } from '@/domain/log/validation';
import { dayNumber } from '@/domain/numbers/days';
import { groupBy } from '@/domain/numbers/order';
import { DISTANCE_UNITS, VOLUME_UNITS, type DistanceUnit, type Units } from '@/domain/numbers/units';

import { pairFillUps } from './pairs';

// Which of my vehicles another log's fill-ups most likely belong to. The preview starts from it, and the driver chooses.

/** The fill-ups that two logs share, and the units that those show the other's numbers to be in. */
export interface Overlap {
  readonly count: number;
  readonly units: Partial<Units>;
}

const MOST_COMPARED = 100;
const SEVERAL = 2;

/** Tries theirs in every pair of units. */
export function overlapWith(vehicle: Vehicle, held: readonly FillUp[], theirs: readonly FillUp[]): Overlap {
  const heldOn = groupBy(held, ({ date }) => dayNumber(date));
  const heldNear = ({ date }: FillUp) =>
    [-3, -2, -1, 0, 1, 2, 3].flatMap((days) => heldOn.get(dayNumber(date) + days) ?? []);
  const sample: FillUp[] = [];
  for (const row of held.length > 0 ? theirs : [])
    if (heldNear(row).length > 0 && sample.push(row) === MOST_COMPARED) break;
  const near = [...new Set(sample.flatMap(heldNear))];
  const tries = DISTANCE_UNITS.flatMap((distanceUnit) =>
    VOLUME_UNITS.map((volumeUnit) => {
      const converted = sample.map((row) => convertFillUp(row, { distanceUnit, volumeUnit }, vehicle));
      const pairs = pairFillUps(near, converted).filter(({ mine, theirs }) =>
        isOneVolume(Number(mine.volume), Number(theirs.volume)),
      );
      const withReadings = pairs.filter(({ mine, theirs }) => mine.odometer !== null && theirs.odometer !== null);
      const atOneReading = withReadings.filter(({ mine, theirs }) =>
        isOneReading(Number(mine.odometer), Number(theirs.odometer)),
      );
      const units = {
        ...(pairs.length > 0 && { volumeUnit }),
        ...(atOneReading.some(({ mine }) => Number(mine.odometer) > 1) && { distanceUnit }),
      };
      return {
        count: pairs.length - withReadings.length + atOneReading.length,
        agreed: pairs.length + atOneReading.length,
        units,
      };
    }),
  );
  const { count, units } = tries.sort((a, b) => b.agreed - a.agreed)[0]!;
  return { count, units };
}

/** Whether two logs could be one odometer's: most of their readings fit among mine, with no jump from one log to the other. */
function couldBeOne(held: readonly FillUp[], theirs: readonly FillUp[], unit: DistanceUnit): boolean {
  const [own, other] = [readingsIn(held).sort(byDate), readingsIn(theirs).sort(byDate)];
  if (own.length === 0 || other.length === 0) return true;
  const endsShortOf = (earlier: Reading[], later: Reading[]) =>
    !!jumpBetween(earlier[earlier.length - 1]!, later[0]!, unit);
  return (
    other.filter(clashFinder(own)).length <= other.length / 2 && !endsShortOf(own, other) && !endsShortOf(other, own)
  );
}

export interface Clues {
  readonly name: string;
  readonly fillUps: readonly FillUp[];
  /** Those that the fill-ups are in, as far as is known. */
  readonly units: Partial<Units>;
}

/** The vehicle that has several of these fill-ups. */
export function vehicleSharing(
  fillUps: readonly FillUp[],
  vehicles: readonly Vehicle[],
  records: Tables,
): Vehicle | undefined {
  const counts = vehicles.map((vehicle) => overlapWith(vehicle, ofVehicle(records.fillUps, vehicle.id), fillUps).count);
  return vehicles[counts.indexOf(Math.max(SEVERAL, ...counts))];
}

/** Of these vehicles, the one that has several of the fill-ups, or else one of that name whose odometer they could be from. */
export function likelyVehicle(
  { name, fillUps, units }: Clues,
  vehicles: readonly Vehicle[],
  records: Tables,
): Vehicle | undefined {
  const isNamesake = (vehicle: Vehicle) =>
    isSameText(vehicle.name, name) &&
    couldBeOne(
      ofVehicle(records.fillUps, vehicle.id),
      fillUps.map((row) => convertFillUp(row, { ...vehicle, ...units }, vehicle)),
      vehicle.distanceUnit,
    );
  return vehicleSharing(fillUps, vehicles, records) ?? vehicles.find(isNamesake);
}
