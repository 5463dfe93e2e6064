import { convertFillUp, convertReminder, convertService, haveSameUnits } from '@/domain/log/conversion';
import {
  byId,
  ofVehicle,
  oldestFirst,
  type FillUp,
  type Records,
  type Tables,
  type Vehicle,
} from '@/domain/log/records';
import type { Units } from '@/domain/numbers/units';
import type { AnyRecord, IncomingLog, MeetingAnswers, VehicleRecords } from '@/domain/pairing/incomingLog';
import { additionsOf, meet, type Additions, type VehicleMeeting } from '@/domain/pairing/meeting';
import { freeId } from '@/domain/pairing/settle';
import { likelyVehicle, overlapWith } from '@/domain/pairing/whichVehicle';
import { preview } from '@/services/store/edit';
import { storeAdditions } from '@/services/store/edits/everything';

// A backup, an earlier copy or a damaged file on its way into the log. What follows is the same as for an import.

/** Where the driver has sent one of its vehicles: to one of mine, to a new one (null), or nowhere. */
export interface BackupAnswers extends MeetingAnswers {
  readonly vehicleId?: string | null;
  readonly isWanted?: boolean;
  /** Whether its amounts are converted, where the same vehicle has other units here. */
  readonly converts?: boolean;
}

export interface BackupVehicle extends VehicleMeeting {
  /** As the file has it. */
  readonly source: Vehicle;
  readonly isWanted: boolean;
  readonly wasDeleted: boolean;
  /** It has other units here, and no shared fill-up shows whether that was a conversion or a correction. */
  readonly asksUnits: boolean;
  /** Those that its amounts are taken to be in. */
  readonly units: Units;
}

export interface BackupPreview {
  readonly vehicles: readonly BackupVehicle[];
  /** Null while anything is unanswered. */
  readonly additions: Additions | null;
}

export function recordsOfVehicle({ fillUps, reminders, services }: Tables, id: string): VehicleRecords {
  return { fillUps: ofVehicle(fillUps, id), reminders: ofVehicle(reminders, id), services: ofVehicle(services, id) };
}

function movedTo(vehicle: Vehicle, { fillUps, reminders, services }: VehicleRecords, units: Units): VehicleRecords {
  const moved = <Row extends AnyRecord>(rows: readonly Row[], convert: (row: Row, from: Units, to: Units) => Row) =>
    rows.map((row) => {
      const own = row.vehicleId === vehicle.id ? row : { ...row, vehicleId: vehicle.id };
      return haveSameUnits(units, vehicle) ? own : convert(own, units, vehicle);
    });
  return {
    fillUps: moved(fillUps, convertFillUp),
    reminders: moved(reminders, convertReminder),
    services: moved(services, convertService),
  };
}

function unitsFor(
  source: Vehicle,
  vehicle: Vehicle,
  fillUps: readonly FillUp[],
  log: Records,
  converts: boolean | undefined,
) {
  const shown = haveSameUnits(source, vehicle)
    ? source
    : overlapWith(vehicle, ofVehicle(log.fillUps, vehicle.id), fillUps).units;
  const taking = ({ distanceUnit, volumeUnit }: Units) => ({
    distanceUnit: shown.distanceUnit ?? distanceUnit,
    volumeUnit: shown.volumeUnit ?? volumeUnit,
  });
  const asksUnits = source.id === vehicle.id && !haveSameUnits(taking(source), taking(vehicle));
  return { asksUnits, units: taking(asksUnits && converts === false ? vehicle : source) };
}

/** Each of its vehicles meets the log as those before it would leave it. */
export function meetBackup(
  backup: Tables,
  records: Records,
  answers: ReadonlyMap<string, BackupAnswers> = new Map(),
  leads: IncomingLog['leads'] = 'mine',
): BackupPreview {
  const vehicles: BackupVehicle[] = [];
  for (const source of oldestFirst(backup.vehicles)) {
    const said = answers.get(source.id) ?? {};
    const own = recordsOfVehicle(backup, source.id);
    const log = preview(records, storeAdditions(additionsOf(vehicles)));
    const free = records.vehicles.filter(
      ({ id }) => !byId(backup.vehicles, id) && !vehicles.some(({ vehicle }) => vehicle.id === id),
    );
    const likely = () => likelyVehicle({ name: source.name, fillUps: own.fillUps, units: source }, free, records);
    const existing =
      said.vehicleId === undefined
        ? (byId(records.vehicles, source.id) ?? likely())
        : byId(records.vehicles, said.vehicleId);
    const vehicle = existing ?? { ...source, id: freeId(source.id, new Set(log.vehicles.map(({ id }) => id))) };
    const wasDeleted = !existing && vehicle.id === source.id && records.deletedIds.includes(source.id);
    const isWanted = said.isWanted ?? !wasDeleted;
    const { units, asksUnits } = unitsFor(source, vehicle, own.fillUps, log, said.converts);
    const incoming = {
      ...movedTo(vehicle, own, units),
      vehicle,
      sourceId: source.id,
      saysPartial: true,
      lostOn: [],
      leads,
    };
    const meeting = isWanted && !(asksUnits && said.converts === undefined) ? meet(incoming, log, said) : null;
    vehicles.push({ source, vehicle, isNew: !existing, isWanted, wasDeleted, asksUnits, units, meeting });
  }
  const isAnswered = vehicles.every(({ isWanted, meeting }) => meeting || !isWanted);
  return { vehicles, additions: isAnswered ? additionsOf(vehicles) : null };
}
