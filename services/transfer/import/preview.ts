import type { Day } from '@/services/domain/days';
import { computeFigures, type Figures } from '@/services/domain/figures';
import { buildHistory } from '@/services/domain/history';
import { priceCeiling } from '@/services/domain/price';
import { ratioOf } from '@/services/domain/ratio';
import { byId, ofVehicle, type FillUp, type Identity, type Records, type Vehicle } from '@/services/domain/records';
import { DISTANCE_UNITS, VOLUME_UNITS, type DistanceUnit, type Units, type VolumeUnit } from '@/services/domain/units';
import { LIMITS } from '@/services/domain/validation';
import { readNumber } from '@/utils/forms/fields';
import { readVehicleName } from '@/utils/forms/vehicleForm';
import type { Locale } from '@/utils/locale';
import { listed } from '@/utils/text';

import type { DateOrder } from './dates';
import { groupByVehicle, likelyVehicle, proposedName } from './destination';
import { NOT_FUEL, requireVolume, type LogFile } from './logFile';
import { currenciesIn, newVehicleFor, symbolFor } from './newVehicle';
import type { OpenedFile } from './openFile';
import { countBack, oldestRowFirst } from './ordering';
import { planVehicle, type LeftOut } from './planVehicle';
import { partOf, type Progress } from './progress';
import { proposeColumns } from './proposeColumns';
import { readEntries, type DecimalMark, type OpenReadings, type ReadEntry } from './readEntries';
import { describeSpreadsheet, missingMeanings, remarksOnUnused, type Columns } from './spreadsheet';

/** What the driver has said about one of a file's vehicles. */
export interface VehicleAnswers {
  /** Null for a new vehicle. */
  readonly vehicleId?: string | null;
  readonly name?: string;
  readonly lastOdometer?: string;
}

/** What the driver has said. Whatever is absent is proposed, or asked if nothing can be. */
export interface Answers extends Partial<Units> {
  readonly columns?: Columns;
  readonly dateOrder?: DateOrder;
  readonly decimalMark?: DecimalMark;
  /** By the file's label for each. */
  readonly vehicles?: ReadonlyMap<string, VehicleAnswers>;
}

export interface VehiclePreview {
  readonly label: string;
  readonly vehicle: Vehicle;
  readonly isNew: boolean;
  readonly errors: { readonly name?: string; readonly lastOdometer?: string };
  /** Null until its questions are answered. */
  readonly result: {
    readonly fillUps: readonly FillUp[];
    readonly repeats: number;
    /** Of the fill-ups that would be added. */
    readonly added: Figures;
    /** Of the vehicle afterwards. */
    readonly figures: Figures;
  } | null;
}

export interface Preview {
  /** Null for an app's export. */
  readonly columns: Columns | null;
  readonly open: OpenReadings;
  /** The file's, with the choices that it leaves. Null where its rows name their own. */
  readonly units: (Units & { distanceUnits: readonly DistanceUnit[]; volumeUnits: readonly VolumeUnit[] }) | null;
  readonly needsLastOdometer: boolean;
  readonly vehicles: readonly VehiclePreview[];
  readonly leftOut: readonly LeftOut[];
  readonly remarks: readonly string[];
  /** What to store. Null while anything is unanswered. */
  readonly additions: { readonly vehicles: Vehicle[]; readonly fillUps: FillUp[] } | null;
}

export interface ImportContext {
  readonly records: Records;
  readonly locale: Locale;
  readonly today: Day;
  /** The new records' ids and times follow from it. */
  readonly identity: Identity;
}

const MOST_VEHICLES = 50;
const UNREAD: Omit<Preview, 'columns'> = {
  open: { date: null, decimalMark: null },
  units: null,
  needsLastOdometer: false,
  vehicles: [],
  leftOut: [],
  remarks: [],
  additions: null,
};

function unitsOf(logFile: LogFile, answers: Answers, usual: Vehicle | ReturnType<Locale['newVehicle']>) {
  const distanceUnits = logFile.distanceUnit ? [logFile.distanceUnit] : DISTANCE_UNITS;
  const volumeUnits = logFile.volumeUnits ?? VOLUME_UNITS;
  const pick = <Unit>(options: readonly Unit[], ...wishes: (Unit | undefined)[]) =>
    wishes.find((unit) => unit !== undefined && options.includes(unit)) ?? options[0]!;
  return {
    distanceUnits,
    volumeUnits,
    distanceUnit: pick(distanceUnits, answers.distanceUnit, usual.distanceUnit),
    volumeUnit: pick(
      volumeUnits,
      answers.volumeUnit,
      usual.volumeUnit,
      usual.economyUnit === 'mpgUK' ? 'galUK' : undefined,
    ),
  };
}

/** The rows with the readings that their trips lead to, or what is wrong with the last reading. */
function withReadings(rows: ReadEntry[], typed: string, locale: Locale): { rows?: ReadEntry[]; error?: string } {
  let error: string | undefined;
  const last = readNumber(typed, 'odometer', locale, (message) => void (error = message));
  if (last === undefined) return typed.trim() === '' ? {} : { error };
  const { entries, least } = countBack(rows, last);
  if (last >= least || least > LIMITS.odometer.max) return { rows: entries };
  return { error: `The trips add up to ${locale.number(ratioOf(least), 1)}, so the reading is at least that` };
}

function currencyRemark(rows: readonly ReadEntry[], vehicle: Vehicle, locale: Locale): string[] {
  const currencies = currenciesIn(rows);
  const isOwn = (currency: string) => [currency, symbolFor(currency, locale)].includes(vehicle.currency);
  if (currencies.every(isOwn)) return [];
  const named = listed(currencies.slice(0, 5));
  return [`Prices are in ${named}. They are not converted, and will all show as ${vehicle.currency}.`];
}

/** Works out what importing a file would add, storing nothing. */
export async function previewImport(
  file: OpenedFile,
  answers: Answers,
  { records, locale, today, identity }: ImportContext,
  progress: Progress,
): Promise<Preview> {
  const hasPriceCeiling = priceCeiling(locale.currency.code, 'L') !== null;
  const columns =
    file.source === null ? (answers.columns ?? proposeColumns(file.table, { today, hasPriceCeiling })) : null;
  if (columns && missingMeanings(columns).length > 0) return { ...UNREAD, columns };
  const logFile = file.source === null ? describeSpreadsheet(file.table, columns!) : file.logFile;

  const { dateOrder, decimalMark } = answers;
  const totalPlaces = Math.max(locale.currency.places, 2);
  const { open, entries } = await readEntries(
    logFile,
    { dateOrder, decimalMark, totalPlaces, today },
    partOf(progress, 0, 0.5),
  );
  if (!entries) return { ...UNREAD, columns, open };
  if (entries.length > 0 && entries.every(({ entry }) => entry.notFuel === NOT_FUEL.electricity)) requireVolume('kWh');

  const groups = groupByVehicle(entries);
  if (groups.length > MOST_VEHICLES) {
    return { ...UNREAD, columns, remarks: [`The file names over ${MOST_VEHICLES} vehicles, the limit for an import.`] };
  }
  const destinations = groups.map(({ label, rows }) => {
    const said = answers.vehicles?.get(label) ?? {};
    const named = label || logFile.vehicle || '';
    const name = proposedName(named, file.name);
    const existing =
      said.vehicleId === undefined
        ? likelyVehicle(rows, named ? name : null, groups.length === 1, records)
        : byId(records.vehicles, said.vehicleId);
    return { label, rows, said, name: said.name ?? name, existing };
  });
  const units = unitsOf(
    logFile,
    answers,
    destinations.find(({ existing }) => existing)?.existing ?? locale.newVehicle(),
  );

  let made = 0;
  const nextIdentity = () => ({
    id: `${identity.id}-${String(made++).padStart(6, '0')}`,
    createdAt: identity.createdAt,
  });
  const vehicles: VehiclePreview[] = [];
  let [fillUps, leftOut]: [FillUp[], LeftOut[]] = [[], []];
  const remarks = logFile.hasOtherRecords ? ['Service and expense records are not imported.'] : [];
  if (file.source === null) remarks.push(...remarksOnUnused(file.table, columns!));

  for (const [i, { label, rows, said, name: typedName, existing }] of destinations.entries()) {
    let nameError: string | undefined;
    const name = existing?.name ?? readVehicleName(typedName, (message) => void (nameError = message)) ?? typedName;
    const about = { identity: nextIdentity(), name, fileUnits: units, economyUnit: logFile.economyUnit, locale };
    const vehicle = existing ?? newVehicleFor(rows, about);
    const inOrder = oldestRowFirst(rows);
    const placed = logFile.countsBack ? withReadings(inOrder, said.lastOdometer ?? '', locale) : { rows: inOrder };
    const held = ofVehicle([...records.fillUps, ...fillUps], vehicle.id);
    const share = partOf(progress, 0.5 + i / groups.length / 2, 0.5 + (i + 1) / groups.length / 2);
    const plan =
      placed.rows &&
      (await planVehicle(placed.rows, { logFile, fileUnits: units, vehicle, held, nextIdentity, today }, share));
    const added = plan && computeFigures(buildHistory(plan.fillUps));
    const figures = plan && held.length > 0 ? computeFigures(buildHistory([...held, ...plan.fillUps])) : added;
    vehicles.push({
      label,
      vehicle,
      isNew: !existing,
      errors: { name: nameError, lastOdometer: placed.error },
      result: plan ? { fillUps: plan.fillUps, repeats: plan.repeats, added: added!, figures: figures! } : null,
    });
    [fillUps, leftOut] = [fillUps.concat(plan?.fillUps ?? []), leftOut.concat(plan?.leftOut ?? [])];
    remarks.push(...currencyRemark(rows, vehicle, locale));
  }

  const isAnswered = vehicles.every(({ result, errors }) => result && !errors.name);
  const gaining = vehicles.filter(({ isNew, result }) => isNew && result?.fillUps.length).map(({ vehicle }) => vehicle);
  return {
    columns,
    open,
    units: entries[0]?.entry.exported ? null : units,
    needsLastOdometer: logFile.countsBack ?? false,
    vehicles,
    leftOut: leftOut.sort((a, b) => a.line - b.line),
    remarks: [...new Set(remarks)],
    additions: isAnswered ? { vehicles: gaining, fillUps } : null,
  };
}
