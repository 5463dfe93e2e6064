import { z } from 'zod';

import type { Day } from '@/services/domain/days';
import type { Records } from '@/services/domain/records';

import { recordsSchema } from './schema';

const APP = 'fuel-log';
const FORMAT_VERSION = 1;
const MAX_MB = 50;
const NOUNS = { vehicles: 'Vehicle', fillUps: 'Fill-up', reminders: 'Reminder' } as const;

/** A file that the user chose. Nothing is read until `bytes` is called. */
export interface ChosenFile {
  readonly size: number;
  bytes(): Promise<Uint8Array>;
}

/** Its message tells the user why the file was refused. */
export class BackupError extends Error {}

export function backupName(today: Day): string {
  return `${APP}-${today}.json`;
}

export function writeBackup({ activeVehicleId, vehicles, fillUps, reminders }: Records): string {
  const file = { app: APP, formatVersion: FORMAT_VERSION, activeVehicleId, vehicles, fillUps, reminders };
  return `${JSON.stringify(file, null, 1)}\n`;
}

function quoted(value: unknown): string {
  const text = JSON.stringify(value);
  return text.length > 50 ? `${text.slice(0, 50)}…` : text;
}

function nameRecord(table: keyof typeof NOUNS, index: number, row: unknown): string {
  const id = z.object({ id: z.string() }).safeParse(row).data?.id;
  return `${NOUNS[table]} ${index + 1}${id ? ` (id ${quoted(id)})` : ''}`;
}

function wrongValue(subject: string, rule: string, value: unknown): BackupError {
  if (value === undefined) return new BackupError(`${subject} is missing.`);
  const isShort = value === null || typeof value !== 'object';
  return new BackupError(`${subject} must be ${rule}.${isShort ? ` It is ${quoted(value)}.` : ''}`);
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BackupError(
      'This file isn’t UTF-8 text, so it is not a Fuel Log backup, or it was damaged or cut short.',
    );
  }
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError(
      text.includes(`"${APP}"`)
        ? 'This backup is cut short or damaged: it is not complete JSON. Copy the file again from where it was saved.'
        : 'This file is not a Fuel Log backup.',
    );
  }
}

function checkHeader(json: unknown): Record<string, unknown> {
  const file = z.looseObject({ app: z.literal(APP) }).safeParse(json).data;
  if (!file) throw new BackupError('This file is not a Fuel Log backup.');
  const version = file.formatVersion;
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    throw new BackupError(`This backup is from a newer Fuel Log (format ${version}). Update the app, then restore it.`);
  }
  if (version !== FORMAT_VERSION) throw wrongValue('formatVersion', `the number ${FORMAT_VERSION}`, version);
  return file;
}

function checkValues(file: Record<string, unknown>): Records {
  const result = recordsSchema.safeParse(file, { reportInput: true });
  if (result.success) return result.data;
  const { path, message, input } = result.error.issues[0]!;
  const [key, index, field] = path as [keyof typeof NOUNS, number?, string?];
  const owner = index === undefined ? key : nameRecord(key, index, (file[key] as unknown[])[index]);
  throw wrongValue(field ? `${owner}: ${field}` : owner, message, input);
}

function checkIds(records: Records): void {
  const vehicleIds = new Set(records.vehicles.map(({ id }) => id));
  const noSuchVehicle = (subject: string, id: string) =>
    new BackupError(`${subject} points at vehicle ${quoted(id)}, which is missing from the file.`);
  for (const table of ['vehicles', 'fillUps', 'reminders'] as const) {
    const seen = new Set<string>();
    records[table].forEach((row, index) => {
      if (seen.has(row.id)) throw new BackupError(`${nameRecord(table, index, row)} repeats an earlier record’s id.`);
      seen.add(row.id);
      if ('vehicleId' in row && !vehicleIds.has(row.vehicleId)) {
        throw noSuchVehicle(nameRecord(table, index, row), row.vehicleId);
      }
    });
  }
  const active = records.activeVehicleId;
  if (active !== null && !vehicleIds.has(active)) throw noSuchVehicle('activeVehicleId', active);
}

/** Checks the whole file, and throws a `BackupError` for the first thing wrong with it. */
export async function readBackup(file: ChosenFile): Promise<Records> {
  if (file.size > MAX_MB * 1_000_000) throw new BackupError(`This file is over ${MAX_MB} MB, the limit for a backup.`);
  const records = checkValues(checkHeader(parse(decode(await file.bytes()))));
  checkIds(records);
  return records;
}
