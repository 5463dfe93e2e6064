import type { Day } from '@/services/domain/days';
import { findDoubts } from '@/services/domain/doubts';
import { computeFigures, type Figures } from '@/services/domain/figures';
import { buildHistory } from '@/services/domain/history';
import { openDoubts } from '@/services/domain/openDoubts';
import { currencyCodeOf } from '@/services/domain/price';
import {
  ofVehicle,
  type Identity,
  type Records,
  type Service,
  type Vehicle,
  type VehicleType,
} from '@/services/domain/records';
import type { Units } from '@/services/domain/units';
import { LIMITS } from '@/services/domain/validation';
import { readNumber } from '@/utils/forms/fields';
import { readCurrency, readVehicleName } from '@/utils/forms/vehicleForm';
import type { Locale } from '@/utils/locale';

import type { DateOrder } from './dates';
import { vehicleHolding } from './destination';
import type { Objection, Remark } from './findings';
import type { LogFile, ServiceEntry } from './logFile';
import { countedFrom, mendRows, withReadings, withTrips } from './mendRows';
import { currenciesIn, newVehicleFor, symbolFor } from './newVehicle';
import { planServices } from './planServices';
import { heldReadings, planVehicle, wasPurchase, type Keep, type PlanOptions, type VehiclePlan } from './planVehicle';
import type { Progress } from './progress';
import type { ReadEntry } from './readEntries';

/** What the driver has said about one of a file's vehicles. */
export interface VehicleAnswers {
  /** Null for a new vehicle. */
  readonly vehicleId?: string | null;
  readonly name?: string;
  readonly type?: VehicleType;
  readonly currency?: string;
  readonly lastOdometer?: string;
  readonly keeps?: ReadonlyMap<number, Keep>;
  readonly acceptsLosses?: boolean;
}

export interface VehicleResult extends VehiclePlan {
  readonly services: readonly Service[];
  readonly repeats: number;
  /** Of the vehicle afterwards. */
  readonly figures: Figures;
  /** How many of the new fill-ups will be in doubt. */
  readonly toCheck: number;
  /** Most of its rows are lost or in doubt, so the file may have been misread. */
  readonly isPoor: boolean;
}

export interface VehiclePreview {
  readonly label: string;
  readonly vehicle: Vehicle;
  readonly isNew: boolean;
  readonly needsLastOdometer: boolean;
  /** Text is from the reader that the field shares with an editor. */
  readonly errors: Partial<Record<'name' | 'currency' | 'lastOdometer', string | Objection>>;
  readonly remarks: readonly Remark[];
  /** Null until its readings can be worked out. */
  readonly result: VehicleResult | null;
  readonly isReady: boolean;
}

export interface Destination {
  readonly label: string;
  readonly name: string;
  readonly rows: readonly ReadEntry[];
  readonly services: readonly ServiceEntry[];
  readonly existing: Vehicle | undefined;
  readonly said: VehicleAnswers;
}

interface Context {
  readonly logFile: LogFile;
  readonly fileUnits: Units;
  readonly dateOrder: DateOrder;
  readonly records: Records;
  readonly locale: Locale;
  readonly today: Day;
  nextIdentity(): Identity;
}

type Errors = VehiclePreview['errors'];
const reportTo = (errors: Errors, field: keyof Errors) => (message: string) => void (errors[field] = message);

function newVehicleOf({ rows, name, said }: Destination, context: Context, errors: Errors): Vehicle {
  const { logFile, fileUnits, locale, nextIdentity } = context;
  const proposed = newVehicleFor(rows, {
    identity: nextIdentity(),
    name,
    fileUnits,
    economyUnit: logFile.economyUnit,
    locale,
  });
  return {
    ...proposed,
    name: readVehicleName(said.name ?? name, reportTo(errors, 'name')) ?? name,
    type: said.type ?? proposed.type,
    currency:
      readCurrency(said.currency ?? proposed.currency, reportTo(errors, 'currency'), proposed.currency) ??
      proposed.currency,
  };
}

/** A trips-only file takes its readings from the fill-ups that it shares with the log, or else from the driver. */
function fromTrips(
  purchases: readonly ReadEntry[],
  typed: string,
  options: PlanOptions,
  locale: Locale,
  errors: Errors,
) {
  const { rows, least } = withTrips(purchases);
  const shared = heldReadings(rows, options);
  if (shared.size > 0 || rows.length === 0) return { rows: countedFrom(rows, shared), needsLastOdometer: false };
  const report = reportTo(errors, 'lastOdometer');
  const last = typed.trim() === '' ? undefined : readNumber(typed, 'odometer', locale, report);
  const isTooLow = last !== undefined && last < least && least <= LIMITS.odometer.max;
  if (isTooLow) errors.lastOdometer = { code: 'belowTrips', least };
  const counted = last === undefined || isTooLow ? null : countedFrom(rows, new Map([[rows[rows.length - 1]!, last]]));
  return { rows: counted, needsLastOdometer: true };
}

function currencyRemarks(rows: readonly ReadEntry[], vehicle: Vehicle, locale: Locale): Remark[] {
  const currencies = currenciesIn(rows);
  if (currencies.every((currency) => [currency, symbolFor(currency, locale)].includes(vehicle.currency))) return [];
  return [{ code: 'otherCurrencies', currencies, shownAs: vehicle.currency }];
}

/** The vehicle as the plan would leave it, and what would be in doubt among the new fill-ups. */
function outcomeOf({ fillUps, updated }: VehiclePlan, { held, vehicle }: PlanOptions, locale: Locale) {
  const replacements = new Map(updated.map((row) => [row.id, row]));
  const history = buildHistory([...held.map((row) => replacements.get(row.id) ?? row), ...fillUps]);
  const currencyCode = currencyCodeOf(vehicle.currency, locale.currency);
  const added = new Set(fillUps);
  const doubts = openDoubts(history, findDoubts(history, { ...vehicle, currencyCode })).all.filter(({ fillUp }) =>
    added.has(fillUp),
  );
  const count = (...kinds: string[]) => doubts.filter(({ kind }) => kinds.includes(kind)).length;
  return {
    history,
    toCheck: new Set(doubts.map(({ fillUp }) => fillUp)).size,
    oddTanks: count('impossibleTank', 'unusualTank'),
    hasImpossiblePrices: count('impossiblePrice') > fillUps.filter(({ totalCost }) => totalCost).length / 2,
  };
}

/** Works out what one of a file's vehicles would gain. */
export async function previewVehicle(
  destination: Destination,
  context: Context,
  progress: Progress,
): Promise<VehiclePreview> {
  const { label, existing, said } = destination;
  const { logFile, records, locale, today, dateOrder } = context;
  const errors: Errors = {};
  const vehicle = existing ?? newVehicleOf(destination, context, errors);
  const options = { ...context, vehicle, held: ofVehicle(records.fillUps, vehicle.id), keeps: said.keeps ?? new Map() };

  const { rows, repeats } = mendRows(destination.rows, today);
  // A row with only a trip still lies between two readings.
  const isDriven = (row: ReadEntry) => wasPurchase(row) || (!!row.trip && !row.entry.notFuel);
  const [driven, others] = [rows.filter(isDriven), rows.filter((row) => !isDriven(row))];
  const placed = logFile.countsBack
    ? fromTrips(driven, said.lastOdometer ?? '', options, locale, errors)
    : { rows: withReadings(driven), needsLastOdometer: false };
  const holder = !existing && vehicleHolding(rows, records);
  const elsewhere: Remark[] = holder ? [{ code: 'heldElsewhere', vehicleName: holder.name }] : [];
  const about = {
    label,
    vehicle,
    isNew: !existing,
    needsLastOdometer: placed.needsLastOdometer,
    errors,
    remarks: [...currencyRemarks(rows, vehicle, locale), ...elsewhere],
  };
  if (!placed.rows) return { ...about, result: null, isReady: false };

  const plan = await planVehicle([...placed.rows, ...others], options, progress);
  const { history, toCheck, oddTanks, hasImpossiblePrices } = outcomeOf(plan, options, locale);
  if (hasImpossiblePrices && !existing && said.currency === undefined && !rows[0]?.entry.exported) {
    errors.currency = { code: 'impossiblePrices' };
  }
  const heldServices = ofVehicle(records.services, vehicle.id);
  const book = planServices(destination.services, { ...options, heldServices, dateOrder, history });
  const isPoor =
    plan.fillUps.length > 0 && !rows[0]!.entry.exported && plan.losses + oddTanks > Math.max(driven.length / 2, 2);
  const result = {
    ...plan,
    services: book.services,
    leftOut: [...plan.leftOut, ...book.leftOut],
    mended: [...plan.mended, ...book.mended],
    repeats,
    figures: computeFigures(history),
    toCheck,
    isPoor,
  };
  return { ...about, result, isReady: Object.keys(errors).length === 0 && (!isPoor || !!said.acceptsLosses) };
}
