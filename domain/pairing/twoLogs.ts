import { convertFillUp, convertReminder, convertService, haveSameUnits } from '@/domain/log/conversion';
import { buildHistory, type History } from '@/domain/log/history';
import { jumpBetween } from '@/domain/log/jumps';
import {
  isSameText,
  ofVehicle,
  type FillUp,
  type Identity,
  type Rows,
  type Service,
  type TableName,
  type Tables,
  type Vehicle,
} from '@/domain/log/records';
import { pairPurchases } from '@/domain/log/samePurchase';
import { clashFinder } from '@/domain/log/validation';
import type { DistanceUnit, Units } from '@/domain/numbers/units';

// How the log on this device and another copy of it differ. Records are paired by id, and then by what they say.

export interface LogDifference {
  /** The other log's records that this one lacks, ready to add: under this one's vehicles and reminders, and in their units. */
  readonly onlyThere: Tables;
  readonly onlyHere: Tables;
  /** How many records are in both, and not alike. */
  readonly differing: number;
}

type Partners<Row> = Map<Row, Row>;

/** Each of `there` that has a partner, with it. `pairRest` is given those that no id has paired. */
function pairUp<Row extends Identity>(
  here: readonly Row[],
  there: readonly Row[],
  pairRest: (here: Row[], there: Row[]) => [there: Row, here: Row][],
): Partners<Row> {
  const byId = new Map(here.map((row) => [row.id, row]));
  const partners: Partners<Row> = new Map();
  for (const row of there) if (byId.has(row.id)) partners.set(row, byId.get(row.id)!);
  const taken = new Set(partners.values());
  const rest = pairRest(
    here.filter((row) => !taken.has(row)),
    there.filter((row) => !partners.has(row)),
  );
  for (const [row, partner] of rest) partners.set(row, partner);
  return partners;
}

/** Pairs each with the first that is still free and matches. */
function firstMatching<Row>(matches: (here: Row, there: Row) => boolean) {
  return (here: Row[], there: Row[]): [Row, Row][] =>
    there.flatMap((row): [Row, Row][] => {
      const at = here.findIndex((other) => matches(other, row));
      return at < 0 ? [] : [[row, here.splice(at, 1)[0]!]];
    });
}

/** The units that a vehicle's amounts there are really in. If one side has only relabelled them, they are those here. */
function unitsThere(there: Vehicle, here: Vehicle, logs: { here: Tables; there: Tables }): Units {
  if (haveSameUnits(there, here)) return here;
  const held = new Map(logs.here.fillUps.map((row) => [row.id, row]));
  const isRelabelled = (field: 'odometer' | 'volume') =>
    ofVehicle(logs.there.fillUps, there.id).some(
      (row) => Number(row[field]) > 0 && held.get(row.id)?.[field] === row[field],
    );
  return {
    distanceUnit: (isRelabelled('odometer') ? here : there).distanceUnit,
    volumeUnit: (isRelabelled('volume') ? here : there).volumeUnit,
  };
}

/** Whether one log ends so far short of where the other begins that nobody could have driven it. */
function endsFarShortOf({ readings }: History, { readings: [first] }: History, unit: DistanceUnit): boolean {
  const last = readings[readings.length - 1];
  return !!last && !!first && !!jumpBetween(last, first, unit)?.isTypo;
}

/** Two vehicles that were set up apart are one if they share a name and a currency, and nearly all their readings agree. */
function isOneVehicle(here: Vehicle, there: Vehicle, logs: { here: Tables; there: Tables }): boolean {
  if (!isSameText(here.name, there.name) || here.currency !== there.currency) return false;
  const own = buildHistory(ofVehicle(logs.here.fillUps, here.id));
  const rows = ofVehicle(logs.there.fillUps, there.id).map((row) => convertFillUp(row, there, here));
  const paired = new Set(pairPurchases(own.fillUps, rows).map(({ incoming }) => incoming));
  const unpaired = buildHistory(rows.filter((row) => !paired.has(row)));
  const unit = here.distanceUnit;
  if (paired.size === 0 && (endsFarShortOf(own, unpaired, unit) || endsFarShortOf(unpaired, own, unit))) return false;
  return unpaired.readings.filter(clashFinder(own.readings)).length <= paired.size / 10;
}

function pairFillUps(here: FillUp[], there: FillUp[]): [FillUp, FillUp][] {
  return [...new Set(there.map(({ vehicleId }) => vehicleId))].flatMap((id) =>
    pairPurchases(ofVehicle(here, id), ofVehicle(there, id)).map(({ held, incoming }): [FillUp, FillUp] => [
      incoming,
      held,
    ]),
  );
}

function isOneService(a: Service, b: Service): boolean {
  if (a.date !== b.date || a.vehicleId !== b.vehicleId) return false;
  return (a.reminderId !== null && a.reminderId === b.reminderId) || isSameText(a.title, b.title);
}

/** What says nothing of the vehicle or of what was bought. */
const INCIDENTAL = new Set(['id', 'createdAt', 'economyUnit', 'isConfirmed']);

function areAlike<Row extends object>(a: Row, b: Row): boolean {
  for (const field in a) if (a[field] !== b[field] && !INCIDENTAL.has(field)) return false;
  return true;
}

export function compareLogs(here: Tables, there: Tables): LogDifference {
  const logs = { here, there };
  const vehicles = pairUp(
    here.vehicles,
    there.vehicles,
    firstMatching((a, b) => isOneVehicle(a, b, logs)),
  );

  // The other log's records as they would be here.
  const moved = there.vehicles.map((vehicle) => {
    const partner = vehicles.get(vehicle) ?? vehicle;
    const from = unitsThere(vehicle, partner, logs);
    const asHere = <Row extends object>(rows: Row[], convert: (row: Row, from: Units, to: Units) => Row) =>
      haveSameUnits(from, partner) ? rows : rows.map((row) => convert(row, from, partner));
    const underPartner = <Row extends { vehicleId: string }>(rows: Row[]) =>
      partner.id === vehicle.id ? rows : rows.map((row) => ({ ...row, vehicleId: partner.id }));
    return {
      fillUps: underPartner(asHere(ofVehicle(there.fillUps, vehicle.id), convertFillUp)),
      reminders: underPartner(asHere(ofVehicle(there.reminders, vehicle.id), convertReminder)),
      services: underPartner(asHere(ofVehicle(there.services, vehicle.id), convertService)),
    };
  });
  const fillUpsThere = moved.flatMap(({ fillUps }) => fillUps);
  const remindersThere = moved.flatMap(({ reminders }) => reminders);
  const reminders = pairUp(
    here.reminders,
    remindersThere,
    firstMatching((a, b) => a.vehicleId === b.vehicleId && isSameText(a.title, b.title)),
  );
  const reminderIds = new Map<string | null, string>([...reminders].map(([row, partner]) => [row.id, partner.id]));
  const servicesThere = moved
    .flatMap(({ services }) => services)
    .map((row) => ({ ...row, reminderId: reminderIds.get(row.reminderId) ?? row.reminderId }));

  let differing = 0;
  function sides<Name extends TableName>(table: Name, rows: readonly Rows[Name][], partners: Partners<Rows[Name]>) {
    for (const [row, partner] of partners) if (!areAlike(partner, row)) differing++;
    const taken = new Set(partners.values());
    const own: readonly Rows[Name][] = here[table];
    return { there: rows.filter((row) => !partners.has(row)), here: own.filter((row) => !taken.has(row)) };
  }
  const all = {
    vehicles: sides('vehicles', there.vehicles, vehicles),
    fillUps: sides('fillUps', fillUpsThere, pairUp(here.fillUps, fillUpsThere, pairFillUps)),
    reminders: sides('reminders', remindersThere, reminders),
    services: sides('services', servicesThere, pairUp(here.services, servicesThere, firstMatching(isOneService))),
  };
  const only = (side: 'here' | 'there'): Tables => ({
    vehicles: all.vehicles[side],
    fillUps: all.fillUps[side],
    reminders: all.reminders[side],
    services: all.services[side],
  });
  return { onlyThere: only('there'), onlyHere: only('here'), differing };
}
