import { byId, ofVehicle, type FillUp, type Vehicle } from '@/domain/log/records';
import { isSamePurchase, numbersOf } from '@/domain/log/samePurchase';
import { groupBy } from '@/domain/numbers/order';
import type { Units } from '@/domain/numbers/units';
import { overlapWith, vehicleSharing } from '@/domain/pairing/whichVehicle';
import type { Answers, VehicleAnswers } from '@/services/transfer/import/answers';
import type { ImportContext } from '@/services/transfer/import/context';
import type { ListedRow, Objection, Remark, RowFinding } from '@/services/transfer/import/findings';
import { eachWithProgress, sliceOf, type Progress } from '@/services/transfer/import/progress';
import { mendRows, withReadings } from '@/services/transfer/import/rows/mendRows';
import type { FileRows, VehicleRows } from '@/services/transfer/import/rows/readRows';
import { wasPurchase, type ValueRow } from '@/services/transfer/import/rows/readValues';
import type { Part } from '@/services/transfer/import/tables/readParts';
import type { Locale } from '@/utils/locale';
import { clip, dotted } from '@/utils/text';
import { readText } from '@/utils/typedFields';

import { asWritten, isPeriodName, proposedName, startingVehicle } from './destination';
import { unitsOf, type FileUnits } from './fileUnits';
import { expensesAmong, makeService, type ServiceArrival } from './makeServices';
import { currenciesIn, newVehicleFor, symbolFor } from './newVehicle';
import { fillUpOf, problemWith, type Target } from './toFillUp';
import { readingsFromTrips } from './tripReadings';

/** A row on its way in. One with no `fillUp` is a purchase that cannot be stored. */
export interface Arrival {
  row: ValueRow;
  fillUp?: FillUp;
}

/** One of a file's vehicles, with its rows made into records in the units of the vehicle that they go into. */
export interface IncomingVehicle extends Target {
  readonly label: string;
  readonly isNew: boolean;
  readonly isOwnExport: boolean;
  readonly said: VehicleAnswers;
  readonly needsLastOdometer: boolean;
  readonly errors: Partial<Record<'name' | 'currency' | 'lastOdometer', Objection>>;
  readonly remarks: readonly Remark[];
  /** Oldest first. Null until its readings can be worked out. */
  readonly arrivals: readonly Arrival[] | null;
  readonly leftOut: readonly ListedRow[];
  readonly drivenCount: number;
  readonly repeats: number;
  readonly services: readonly ServiceArrival[];
}

export interface RecordsStep {
  /** Null where its rows name their own. */
  readonly units: FileUnits | null;
  readonly vehicles: readonly IncomingVehicle[];
}

interface Destination extends VehicleRows {
  readonly name: string;
  readonly existing: Vehicle | undefined;
  readonly written: readonly FillUp[];
  /** The units that the fill-ups which it shares with that vehicle show it to be in. */
  readonly shownUnits: Partial<Units>;
  readonly said: VehicleAnswers;
}

export function listedRow({ line, entry }: ValueRow, findings: readonly RowFinding[]): ListedRow {
  const cells = [entry.date, entry.odometer || entry.trip, entry.volume, entry.total || entry.unitPrice];
  return { line, values: dotted(...cells.map((cell) => cell && clip(cell, 24))), findings };
}

function currencyRemarks(rows: readonly ValueRow[], vehicle: Vehicle, locale: Locale): Remark[] {
  const currencies = currenciesIn(rows);
  if (currencies.every((currency) => [currency, symbolFor(currency, locale)].includes(vehicle.currency))) return [];
  return [{ code: 'otherCurrencies', currencies, shownAs: vehicle.currency }];
}

async function makeVehicle(
  destination: Destination,
  { logFile }: FileRows,
  fileUnits: Units,
  context: ImportContext,
  progress: Progress,
): Promise<IncomingVehicle> {
  const { label, name, existing, said, shownUnits } = destination;
  const { records, locale, today, nextIdentity } = context;
  const errors: IncomingVehicle['errors'] = {};
  const errorOn = (field: keyof typeof errors) => (error: Objection) => void (errors[field] = error);
  function newVehicle(): Vehicle {
    const proposed = newVehicleFor(destination.rows, {
      identity: nextIdentity(),
      name,
      fileUnits,
      economyUnit: logFile.economyUnit ?? destination.rows.find(({ entry }) => entry.economyUnit)?.entry.economyUnit,
      locale,
    });
    const { type = proposed.type, currency = proposed.currency } = said;
    return {
      ...proposed,
      name: readText(said.name ?? name, 'name', errorOn('name')) ?? name,
      type,
      currency: readText(currency, 'currency', errorOn('currency'), proposed.currency) ?? proposed.currency,
    };
  }
  const target = { logFile, words: context.words, fileUnits, shownUnits, vehicle: existing ?? newVehicle() };

  const heldOn = groupBy(ofVehicle(records.fillUps, target.vehicle.id), ({ date }) => date);
  const isHeld = (row: ValueRow) =>
    !problemWith(row, today) &&
    !!heldOn.get(row.date!)?.some((held) => isSamePurchase(numbersOf(held), numbersOf(fillUpOf(row, held, target))));
  const expenses = expensesAmong(destination.rows, isHeld);
  const ownTables = new Set(logFile.services?.map(({ entry }) => entry));
  const { rows, repeats } = mendRows(
    destination.rows.filter((row) => !expenses.has(row)),
    today,
  );
  // A row with only a trip still lies between two readings.
  const isDriven = (row: ValueRow) => wasPurchase(row) || (!!row.trip && !row.entry.isFooter);
  const driven = rows.filter(isDriven);
  const placed = logFile.hasOnlyTrips
    ? readingsFromTrips(driven, said.lastOdometer ?? '', target, context, errorOn('lastOdometer'))
    : { rows: withReadings(driven), needsLastOdometer: false };

  const leftOut: ListedRow[] = [];
  const arrivals: Arrival[] = [];
  await eachWithProgress([...(placed.rows ?? []), ...rows.filter((row) => !isDriven(row))], progress, (row) => {
    const problem = row.entry.isFooter ? ({ code: 'footer' } as const) : problemWith(row, today);
    if (problem) leftOut.push(listedRow(row, [problem]));
    if (!problem) arrivals.push({ row, fillUp: fillUpOf(row, nextIdentity(), target) });
    else if (wasPurchase(row)) arrivals.push({ row });
  });

  const holder = !existing && vehicleSharing(destination.written, records.vehicles, records);
  const elsewhere: Remark[] = holder ? [{ code: 'heldElsewhere', vehicleName: holder.name }] : [];
  return {
    ...target,
    label,
    isNew: !existing,
    isOwnExport: !!destination.rows[0]?.entry.exported,
    said,
    needsLastOdometer: placed.needsLastOdometer,
    errors,
    remarks: [...currencyRemarks(destination.rows, target.vehicle, locale), ...elsewhere],
    arrivals: placed.rows && arrivals,
    leftOut,
    drivenCount: driven.length,
    repeats,
    services: [...expenses].map((row) =>
      makeService(row, rows.length > 0 && !ownTables.has(row.entry), target, context),
    ),
  };
}

/** Chooses the vehicle that each group of rows goes into, settles the file's units, and makes the records. */
export async function makeRecords(
  file: FileRows | null,
  part: Part,
  answers: Answers,
  context: ImportContext,
  progress: Progress,
): Promise<RecordsStep> {
  if (!file) return { units: null, vehicles: [] };
  const { records, locale, words, earlier } = context;
  const isFuel = file.vehicles.some(({ rows }) => rows.some(({ entry }) => entry.expense === undefined));
  const destinations = file.vehicles.map((group): Destination => {
    const said = answers.vehicles?.get(group.label) ?? {};
    const named = group.label || file.logFile.vehicle || '';
    const name = proposedName(named, isPeriodName(part.name) ? part.fileName : part.name) || words.unnamedVehicle;
    const written = asWritten(group.rows, records, { logFile: file.logFile, words });
    const distanceUnit = group.rows[0]?.entry.distanceUnit ?? file.logFile.distanceUnit ?? answers.distanceUnit;
    const clues = { name, fillUps: written, units: distanceUnit ? { distanceUnit } : {} };
    const existing =
      said.vehicleId === undefined
        ? startingVehicle(clues, part.name, { isNamed: !!named, isFuel }, context)
        : byId(records.vehicles, said.vehicleId);
    const shownUnits = existing ? overlapWith(existing, ofVehicle(records.fillUps, existing.id), written).units : {};
    return { ...group, name, existing, written, shownUnits, said };
  });
  const known = destinations.find(({ existing }) => existing);
  const units = unitsOf(
    file.logFile,
    answers,
    known?.shownUnits ?? {},
    known?.existing ?? earlier[0] ?? locale.newVehicle(),
  );

  const vehicles: IncomingVehicle[] = [];
  for (const [i, destination] of destinations.entries()) {
    const share = sliceOf(progress, i / destinations.length, (i + 1) / destinations.length);
    vehicles.push(await makeVehicle(destination, file, units, context, share));
  }
  const asked = isFuel ? units : { ...units, volumeUnits: [units.volumeUnit] };
  return { units: vehicles[0]?.isOwnExport ? null : asked, vehicles };
}
