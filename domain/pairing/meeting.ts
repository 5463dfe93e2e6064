import type { Doubt } from '@/domain/doubts/doubts';
import type { History } from '@/domain/log/history';
import { ofVehicle, type Records, type Service, type Tables, type Vehicle } from '@/domain/log/records';

import type { AnyRecord, IncomingLog, MeetingAnswers, VehicleRecords } from './incomingLog';
import { meetFillUps } from './meetFillUps';
import { pairReminders, pairServices, withGains, type Pair } from './pairs';
import { settle, type AlikePair, type NewRecord } from './settle';

// What comes of another log's records for one of my vehicles. An import, a backup and a damaged file all come here.

export interface Meeting {
  readonly added: VehicleRecords;
  /** My records that change. */
  readonly updated: VehicleRecords;
  readonly same: readonly Pair<AnyRecord>[];
  /** How many of those gain something. */
  readonly gaining: number;
  readonly alike: readonly AlikePair[];
  readonly fresh: readonly NewRecord[];
  /** How many fill-ups are newly marked as missed, and whether the driver could clear marks instead. */
  readonly marked: number;
  readonly entersGap: boolean;
  /** Afterwards. */
  readonly history: History;
  /** Those that would arise, on my fill-ups too. */
  readonly doubts: readonly Doubt[];
}

export function meet(incoming: IncomingLog, records: Records, answers: MeetingAnswers): Meeting {
  const scene = { incoming, records, answers };
  const { vehicle, leads, sourceId } = incoming;
  const fillUps = meetFillUps(scene);

  const reminderPairs = pairReminders(ofVehicle(records.reminders, vehicle.id), incoming.reminders);
  const reminders = settle(incoming.reminders, reminderPairs, records.reminders, scene, () => leads);

  const linked = incoming.services.map((row) => ({
    ...row,
    reminderId: reminders.ids.get(row.reminderId ?? '') ?? null,
  }));
  const servicePairs = pairServices(ofVehicle(records.services, vehicle.id), linked);
  const areTwoCosts = ({ mine, theirs }: Pair<Service>) =>
    sourceId !== null && mine.id !== theirs.id && mine.cost !== null && theirs.cost !== null;
  const services = settle(linked, servicePairs, records.services, scene, (pair) =>
    areTwoCosts(pair) ? 'both' : leads,
  );

  const all = [fillUps, services, reminders];
  const same = all.flatMap((table): Pair<AnyRecord>[] => table.same);
  const { marked, entersGap, history, doubts } = fillUps;
  return {
    added: { fillUps: fillUps.added, reminders: reminders.added, services: services.added },
    updated: { fillUps: fillUps.updated, reminders: reminders.updated, services: services.updated },
    same,
    gaining: same.filter(({ mine, theirs }) => withGains(mine, theirs) !== mine).length,
    alike: all.flatMap(({ alike }) => alike),
    fresh: all.flatMap(({ fresh }) => fresh),
    marked,
    entersGap,
    history,
    doubts,
  };
}

/** What joining another log stores. */
export interface Additions extends Tables {
  readonly updated: VehicleRecords;
}

export interface VehicleMeeting {
  readonly vehicle: Vehicle;
  readonly isNew: boolean;
  /** Null while it waits for an answer, or is left out. */
  readonly meeting: Meeting | null;
}

export function additionsOf(all: readonly VehicleMeeting[]): Additions {
  const meetings = all.flatMap(({ meeting }) => meeting ?? []);
  const together = (side: 'added' | 'updated'): VehicleRecords => ({
    fillUps: meetings.flatMap((one) => one[side].fillUps),
    reminders: meetings.flatMap((one) => one[side].reminders),
    services: meetings.flatMap((one) => one[side].services),
  });
  const vehicles = all.filter(({ isNew, meeting }) => isNew && meeting).map(({ vehicle }) => vehicle);
  return { vehicles, ...together('added'), updated: together('updated') };
}

export function changesAnything({ updated, ...added }: Additions): boolean {
  return [...Object.values(added), ...Object.values(updated)].some(({ length }) => length > 0);
}

export const countToCheck = ({ doubts }: Meeting) => new Set(doubts.map(({ fillUp }) => fillUp)).size;
