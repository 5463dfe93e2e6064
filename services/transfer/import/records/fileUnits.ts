import type { Vehicle } from '@/domain/log/records';
import { DISTANCE_UNITS, VOLUME_UNITS, type DistanceUnit, type Units, type VolumeUnit } from '@/domain/numbers/units';
import type { LogFile } from '@/services/transfer/import/logFile';

/** A file's units, with the choices that it leaves. */
export interface FileUnits extends Units {
  readonly distanceUnits: readonly DistanceUnit[];
  readonly volumeUnits: readonly VolumeUnit[];
}

function pick<Unit>(options: readonly Unit[], ...wishes: (Unit | undefined | false)[]): Unit {
  return wishes.find((unit): unit is Unit => options.includes(unit as Unit)) ?? options[0]!;
}

/** What the file says, or else the driver, or the fill-ups that it shares with the log, or what goes with its other unit. */
export function unitsOf(
  logFile: LogFile,
  answers: Partial<Units>,
  shared: Partial<Units>,
  usual: Units & Pick<Vehicle, 'economyUnit'>,
): FileUnits {
  const distanceUnits = logFile.distanceUnit ? [logFile.distanceUnit] : DISTANCE_UNITS;
  const volumeUnits = logFile.volumeUnits ?? VOLUME_UNITS;
  const isMetric = usual.volumeUnit === 'galUS' && volumeUnits.every((unit) => unit === 'L');
  const distanceUnit = pick(
    distanceUnits,
    answers.distanceUnit,
    shared.distanceUnit,
    logFile.likelyDistanceUnit,
    isMetric && 'km',
    usual.distanceUnit,
  );
  const isInKm = (logFile.distanceUnit ?? logFile.likelyDistanceUnit) === 'km' && usual.distanceUnit !== 'km';
  const volumeUnit = pick(
    volumeUnits,
    answers.volumeUnit,
    shared.volumeUnit,
    logFile.priceUnits?.length === 1 && logFile.priceUnits[0],
    isInKm && 'L',
    usual.volumeUnit,
    usual.economyUnit === 'mpgUK' && 'galUK',
  );
  return { distanceUnits, volumeUnits, distanceUnit, volumeUnit };
}
