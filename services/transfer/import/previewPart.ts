import type { Day } from '@/services/domain/days';
import { priceCeiling } from '@/services/domain/price';
import { byId, isSameText, type Identity, type Records, type Vehicle } from '@/services/domain/records';
import type { Units } from '@/services/domain/units';
import type { Locale } from '@/utils/locale';

import { withAdditions } from './additions';
import { missingMeanings, type Columns } from './columns/meanings';
import { sampleOf } from './columns/profile';
import { proposeColumns, type Choices, type ColumnQuestion } from './columns/proposeColumns';
import { parseKnownDate, type DateOrder } from './dates';
import { groupByVehicle, likelyVehicle, overlapWith, proposedName } from './destination';
import { unitsOf, type FileUnits } from './fileUnits';
import type { Remark } from './findings';
import { requireVolume, type LogFile } from './logFile';
import type { Part } from './openFile';
import { previewVehicle, type Destination, type VehicleAnswers, type VehiclePreview } from './previewVehicle';
import { partOf, type Progress } from './progress';
import { readEntries, type DecimalMark, type OpenReadings } from './readEntries';
import { describeSpreadsheet } from './spreadsheet';

/** What the driver has said about one part of a file. Whatever is absent is proposed, or asked if nothing can be. */
export interface Answers extends Partial<Units> {
  readonly isWanted?: boolean;
  readonly columns?: Columns;
  readonly choices?: Choices;
  readonly dateOrder?: DateOrder;
  readonly decimalMark?: DecimalMark;
  /** By the file's label for each. */
  readonly vehicles?: ReadonlyMap<string, VehicleAnswers>;
}

export interface PartPreview {
  readonly isWanted: boolean;
  /** Null for an app's export. */
  readonly columns: Columns | null;
  readonly questions: readonly ColumnQuestion[];
  readonly open: OpenReadings;
  /** Null where its rows name their own. */
  readonly units: FileUnits | null;
  /** The vehicles that it can go into, with those that the file's earlier parts make. */
  readonly destinations: readonly Vehicle[];
  readonly vehicles: readonly VehiclePreview[];
  readonly remarks: readonly Remark[];
  readonly isReady: boolean;
}

export interface PartContext {
  /** With what the file's earlier parts add. */
  readonly records: Records;
  readonly locale: Locale;
  readonly today: Day;
  readonly earlier: readonly Vehicle[];
  readonly isOnlyPart: boolean;
  nextIdentity(): Identity;
}

const MOST_VEHICLES = 50;

/** A table with a row for the first of each month sums up another. */
function isMonthly(part: Part, dateColumn = -1): boolean {
  const dates =
    part.source === null ? sampleOf(part.table, dateColumn).flatMap((cell) => parseKnownDate(cell) ?? []) : [];
  return dates.length > 1 && dates.every((days) => Object.values(days).some((day) => day?.endsWith('-01')));
}

function destinationsOf(
  part: Part,
  logFile: LogFile,
  groups: readonly Pick<Destination, 'label' | 'rows'>[],
  answers: Answers,
  context: PartContext,
): Destination[] {
  const { records, earlier, isOnlyPart } = context;
  return groups.map(({ label, rows }, i) => {
    const said = answers.vehicles?.get(label) ?? {};
    const named = label || logFile.vehicle || '';
    const name = proposedName(named, part.name);
    const clues = { named, fileName: name, earlier, isAlone: isOnlyPart && groups.length === 1 };
    const existing =
      said.vehicleId === undefined ? likelyVehicle(rows, clues, records) : byId(records.vehicles, said.vehicleId);
    const ownerOf = (vehicle = '') =>
      Math.max(
        groups.findIndex((group) => isSameText(group.label, vehicle)),
        0,
      );
    const services = (logFile.services ?? []).filter(({ vehicle }) => ownerOf(vehicle) === i);
    return { label, name, rows, services, existing, said };
  });
}

/** Takes one table or export through its columns, its values, its vehicles and their units. */
export async function previewPart(
  part: Part,
  answers: Answers,
  context: PartContext,
  progress: Progress,
): Promise<PartPreview> {
  const { locale, today, isOnlyPart } = context;
  const hasPriceCeiling = priceCeiling(locale.currency.code, 'L') !== null;
  const proposal =
    part.source === null
      ? proposeColumns(part.table, { today, hasPriceCeiling, choices: answers.choices ?? {}, given: answers.columns })
      : null;
  const isReadable = !proposal || missingMeanings(proposal.columns).length === 0;
  const questions = isReadable ? (proposal?.questions ?? []) : [];
  // Among several, a table with no fuel or no distance is about something else.
  const isLog = isReadable && !questions.some(({ topic, readings }) => topic === 'distance' && readings.length === 1);
  const isWanted = answers.isWanted ?? (isOnlyPart || (isLog && !isMonthly(part, proposal?.columns.date)));
  const unread: PartPreview = {
    isWanted,
    columns: proposal?.columns ?? null,
    questions,
    open: { date: null, decimalMark: null },
    units: null,
    destinations: context.records.vehicles,
    vehicles: [],
    remarks: [],
    isReady: !isWanted,
  };
  if (!isWanted || !isReadable) return unread;

  const logFile = part.source === null ? describeSpreadsheet(part.table, proposal!) : part.logFile;
  const { dateOrder, decimalMark } = answers;
  const totalPlaces = Math.max(locale.currency.places, 2);
  const { open, entries, order } = await readEntries(
    logFile,
    { dateOrder, decimalMark, totalPlaces, today },
    partOf(progress, 0, 0.5),
  );
  if (!entries || questions.some(({ chosen }) => !chosen)) return { ...unread, open };
  if (entries.length > 0 && entries.every(({ entry }) => entry.notFuel === 'electricity')) requireVolume('kWh');
  const groups = groupByVehicle(entries);
  if (groups.length > MOST_VEHICLES) {
    return { ...unread, remarks: [{ code: 'tooManyVehicles', most: MOST_VEHICLES }] };
  }

  const destinations = destinationsOf(part, logFile, groups, answers, context);
  const known = destinations.find(({ existing }) => existing);
  const shared = known ? overlapWith(known.existing!, known.rows, context.records).units : {};
  const units = unitsOf(logFile, answers, shared, known?.existing ?? context.earlier[0] ?? locale.newVehicle());
  const fileUnits = { distanceUnit: units.distanceUnit, volumeUnit: units.volumeUnit };

  const vehicles: VehiclePreview[] = [];
  let { records } = context;
  for (const [i, destination] of destinations.entries()) {
    const share = partOf(partOf(progress, 0.5, 1), i / destinations.length, (i + 1) / destinations.length);
    const vehicle = await previewVehicle(
      destination,
      { ...context, records, logFile, fileUnits, dateOrder: order! },
      share,
    );
    vehicles.push(vehicle);
    if (i + 1 < destinations.length) records = withAdditions(records, [vehicle]);
  }
  return {
    ...unread,
    open,
    units: entries[0]?.entry.exported ? null : units,
    vehicles,
    remarks: vehicles.flatMap(({ remarks }) => remarks),
    isReady: vehicles.every(({ isReady }) => isReady),
  };
}
