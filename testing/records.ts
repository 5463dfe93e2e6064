import { pricesFor } from '@/domain/log/price';
import {
  blankService,
  NO_RECORDS,
  type FillUp,
  type Identity,
  type Records,
  type Reminder,
  type Service,
  type Vehicle,
} from '@/domain/log/records';
import type { Day } from '@/domain/numbers/days';
import { exact, type Decimal, type Money } from '@/domain/numbers/decimal';

/** A record's fields with plain strings for its days and amounts. */
type Plain<Row> = { [Key in keyof Row]?: Row[Key] extends Day | Decimal | null ? string | null : Row[Key] };

let made = 0;

/** Each record is a second younger than the one before. */
function identity(kind: string) {
  made++;
  return { id: `${kind}-${made}`, createdAt: new Date(Date.UTC(2026, 0, 1, 0, 0, made)).toISOString() };
}

export function vehicle(fields: Plain<Vehicle> = {}): Vehicle {
  const usual = { name: 'Blue hatch', type: 'car', distanceUnit: 'km', volumeUnit: 'L', economyUnit: 'l100km' };
  return {
    ...identity('vehicle'),
    id: 'car',
    ...usual,
    currency: '$',
    tankCapacity: null,
    isRetired: false,
    ...fields,
  } as Vehicle;
}

/** Give `pricePerUnit` or `totalCost`, as in the editor. With neither, it is 1.80 per unit. */
export function fillUp(
  date: string,
  odometer: number | string | null,
  volume: number | string,
  fields: Plain<FillUp> = {},
): FillUp {
  const price = exact((fields.totalCost ?? fields.pricePerUnit ?? '1.80') as Money);
  return {
    ...identity('fill-up'),
    vehicleId: 'car',
    date,
    odometer: odometer === null ? null : String(odometer),
    volume: String(volume),
    ...pricesFor(fields.totalCost ? 'total' : 'unit', price, exact(String(volume) as Decimal)),
    isPartial: false,
    missedBefore: false,
    isConfirmed: false,
    note: null,
    fuel: null,
    station: null,
    readingInFile: null,
    ...fields,
  } as FillUp;
}

export function service(fields: Plain<Service> = {}): Service {
  const blank = blankService(identity('service'), 'car', '2026-01-01' as Day);
  return { ...blank, title: 'Oil change', odometer: '2000', ...fields } as Service;
}

/** `records` turns `lastDone` into the reminder's one service, under the reminder's id. Null gives it none. */
type ReminderDone = Reminder & { lastDone?: Plain<Service> | null };

export function reminder(fields: Plain<Reminder> & Pick<ReminderDone, 'lastDone'> = {}): ReminderDone {
  const usual = {
    title: 'Oil change',
    intervalDistance: 10000,
    intervalMonths: null,
    isFixedDate: false,
    firstDueDate: null,
    firstDueOdometer: null,
    startDate: null,
    startOdometer: null,
  };
  return { ...identity('reminder'), vehicleId: 'car', ...usual, ...fields } as ReminderDone;
}

export function records(fields: Partial<Omit<Records, 'reminders'> & { reminders: ReminderDone[] }> = {}): Records {
  const { vehicles = [vehicle()], reminders = [] } = fields;
  return {
    ...NO_RECORDS,
    services: reminders.flatMap(({ id, createdAt, vehicleId, title, lastDone }) =>
      lastDone === null ? [] : [service({ id, createdAt, vehicleId, title, reminderId: id, ...lastDone })],
    ),
    activeVehicleId: vehicles[0]?.id ?? null,
    ...fields,
    vehicles,
    reminders: reminders.map(({ lastDone: _, ...row }) => row),
  };
}

/** Full fill-ups a week apart from 1 March 2026, 500 km apart from 10,000 km, with these volumes. */
export function weekly(...volumes: number[]): FillUp[] {
  return volumes.map((volume, i) =>
    fillUp(new Date(Date.UTC(2026, 2, 1 + 7 * i)).toISOString().slice(0, 10), 10000 + 500 * i, volume),
  );
}

/** Text that must come back as typed. */
export const AWKWARD_TEXTS = [
  'O\'Neil said "fill it"',
  "'); DROP TABLE vehicles; --",
  '<b>bold</b> &amp; <script>x</script>',
  '⛽🚗 👨‍👩‍👧',
  'سيارتي الزرقاء 12 שלום',
  'back\\slash %s ${x} ? :id $1',
  '{"json": [1, null]}',
  '007',
];

/** A table's rows have no order, so records are compared with theirs sorted. */
export function inIdOrder(all: Records): Records {
  const tables = Object.entries(all).map(([name, rows]) => [
    name,
    Array.isArray(rows) ? [...(rows as Identity[])].sort((a, b) => (a.id < b.id ? -1 : 1)) : rows,
  ]);
  return Object.fromEntries(tables) as Records;
}

/** Records as a backup's JSON has them. */
export function asBackup({ activeVehicleId, vehicles, fillUps, reminders, services, deletedIds }: Records) {
  return { app: 'fuel-log', formatVersion: 4, activeVehicleId, vehicles, fillUps, reminders, services, deletedIds };
}
