import { findDoubts, type Doubt } from '@/domain/doubts/doubts';
import { openDoubts, type OpenDoubts } from '@/domain/doubts/openDoubts';
import { computeFigures, type Figures } from '@/domain/figures/figures';
import { ALL_TIME, emptyPeriod, monthsOf, periodsOf, type Months, type Period } from '@/domain/figures/periods';
import { inDateOrder } from '@/domain/figures/trend';
import { currencyOf, type Currency } from '@/domain/log/currencies';
import { buildHistory, type History } from '@/domain/log/history';
import { namesIn, type NameField } from '@/domain/log/names';
import { byId, ofVehicle, type FillUp, type Records, type Service, type Vehicle } from '@/domain/log/records';
import { fillUpsOf } from '@/domain/log/stops';
import { yearOf, type Day } from '@/domain/numbers/days';
import { ascending } from '@/domain/numbers/order';
import {
  countdowns,
  type Countdown,
  type CountdownContext,
  type ReminderStatus,
} from '@/domain/service-book/reminders';
import { runningCosts } from '@/domain/service-book/runningCosts';
import { readingsOf, type Readings } from '@/domain/service-book/serviceReadings';
import type { VehiclePeriod } from '@/domain/service-book/vehicleComparison';
import { createFormats, type Formats } from '@/utils/formats';
import type { Locale } from '@/utils/locale';
import { memoize } from '@/utils/memoize';

// Results are cached in weak maps, so they go when the records that they came from do.

const historiesIn = memoize((_table: readonly FillUp[]) => new Map<string, History>());
/** By the last of its rows. */
const lastBuilt = new WeakMap<FillUp, History>();

/** A save is previewed and then stored, as two tables with the same rows. They share one history. */
function historyOfRows(rows: FillUp[]): History {
  const last = rows[rows.length - 1];
  const built = last && lastBuilt.get(last);
  if (built?.fillUps.length === rows.length && built.fillUps.every((row, i) => row === rows[i])) return built;
  const history = buildHistory(rows);
  if (last) lastBuilt.set(last, history);
  return history;
}

/** A vehicle's stops and tanks, worked out once per change to its fill-ups. */
export function historyOf({ fillUps }: Records, vehicleId: string): History {
  const histories = historiesIn(fillUps);
  if (!histories.has(vehicleId)) histories.set(vehicleId, historyOfRows(ofVehicle(fillUps, vehicleId)));
  return histories.get(vehicleId)!;
}

const doubtsIn = memoize((_history: History) => new Map<string, Doubt[]>());

/** Confirmed or not. */
export function allDoubtsOf(records: Records, vehicleId: string): readonly Doubt[] {
  const [history, vehicle] = [historyOf(records, vehicleId), byId(records.vehicles, vehicleId)!];
  const [known, key] = [doubtsIn(history), [vehicle.distanceUnit, vehicle.volumeUnit, vehicle.currency].join()];
  if (!known.has(key)) known.set(key, findDoubts(history, vehicle));
  return known.get(key)!;
}

/** A vehicle and all that is derived for it. The economy unit is left out, so that a switch changes none of it. */
export interface Logbook {
  readonly vehicle: Omit<Vehicle, 'economyUnit'>;
  readonly locale: Locale;
  readonly formats: Formats;
  readonly currency: Currency;
  readonly history: History;
  readonly figures: Figures;
  readonly months: Months;
  readonly doubts: OpenDoubts;
}

/** By the vehicle's fields, since a change of units is previewed on the same history. */
const logbooksOf = memoize((_history: History) => new Map<string, Logbook>());

export function logbookOf(records: Records, vehicleId: string | null, locale: Locale): Logbook | null {
  const stored = byId(records.vehicles, vehicleId);
  if (!stored) return null;
  const history = historyOf(records, stored.id);
  const { economyUnit: _, ...vehicle } = stored;
  const [logbooks, key] = [logbooksOf(history), JSON.stringify(vehicle)];
  const last = logbooks.get(key);
  if (last?.locale === locale) return last;

  const logbook = {
    vehicle,
    locale,
    formats: createFormats(locale, vehicle),
    currency: currencyOf(vehicle.currency, locale.currency),
    history,
    figures: computeFigures(history),
    months: monthsOf(history),
    doubts: openDoubts(history, allDoubtsOf(records, stored.id)),
  };
  logbooks.set(key, logbook);
  return logbook;
}

const yearsIn = memoize((history: History) => periodsOf(history, yearOf));
const allTimeIn = memoize((history: History) => periodsOf(history, () => ALL_TIME));

/** A year, or `ALL_TIME`. Every year is worked out in one pass, when the first is wanted. */
export function periodOf(history: History, name: string): Period {
  return (name === ALL_TIME ? allTimeIn : yearsIn)(history).get(name) ?? emptyPeriod(name);
}

/** A period with what its fuel and services cost. */
export function vehiclePeriodOf({ vehicle, history }: Logbook, readings: Readings, name: string): VehiclePeriod {
  const period = periodOf(history, name);
  return { vehicle, period, costs: runningCosts(period, readings) };
}

type ReminderTables = Pick<Records, 'reminders' | 'services'>;
type VehicleUnits = Pick<Vehicle, 'id' | 'distanceUnit'>;
type RemindedVehicle = VehicleUnits & Pick<Vehicle, 'isRetired'>;

const readingsIn = memoize((_table: readonly Service[]) => new WeakMap<History, Readings>());

/** A vehicle's services beside its fill-ups, worked out once per change to either. */
export function serviceReadingsOf(services: readonly Service[], vehicleId: string, history: History): Readings {
  const known = readingsIn(services);
  if (!known.has(history)) known.set(history, readingsOf(history, ofVehicle(services, vehicleId)));
  return known.get(history)!;
}

export function countdownContextOf(records: Records, { id, distanceUnit }: VehicleUnits, today: Day): CountdownContext {
  return { ...serviceReadingsOf(records.services, id, historyOf(records, id)), distanceUnit, today };
}

const lastCountdowns = new WeakMap<Readings, { from: readonly unknown[]; result: readonly Countdown[] }>();

/** Worked out once for the tab, its badge and the Log's line. A retired vehicle has none. */
export function countdownsOf(
  { reminders, services }: ReminderTables,
  { id, distanceUnit, isRetired }: RemindedVehicle,
  history: History,
  today: Day,
): readonly Countdown[] {
  if (isRetired) return [];
  const readings = serviceReadingsOf(services, id, history);
  const from = [reminders, distanceUnit, today];
  const last = lastCountdowns.get(readings);
  if (last?.from.every((value, i) => value === from[i])) return last.result;
  const result = countdowns(ofVehicle(reminders, id), { ...readings, distanceUnit, today });
  lastCountdowns.set(readings, { from, result });
  return result;
}

/** The status of a vehicle's most urgent reminder. */
export function urgencyOf(records: Records, vehicle: RemindedVehicle, today: Day): ReminderStatus {
  if (!records.reminders.some(({ vehicleId }) => vehicleId === vehicle.id)) return 'ok';
  return countdownsOf(records, vehicle, historyOf(records, vehicle.id), today)[0]?.status ?? 'ok';
}

const namesBy = {
  fuel: memoize((history: History) => namesIn(history, 'fuel')),
  station: memoize((history: History) => namesIn(history, 'station')),
};

export const namesOf = (history: History, field: NameField) => namesBy[field](history);

export const tanksByDate = memoize(({ history }: Logbook) => inDateOrder(history.tanks));

export const pricesByDate = memoize(({ history }: Logbook) =>
  fillUpsOf(history.stops)
    .filter(({ totalCost }) => totalCost !== null)
    .sort((a, b) => ascending(a.date, b.date)),
);
