import { z } from 'zod';

import { isDay, type Day } from '@/services/domain/days';
import type { Decimal, Money } from '@/services/domain/decimal';
import { PRICE_ENTRIES, VEHICLE_TYPES, type Records } from '@/services/domain/records';
import { DISTANCE_UNITS, ECONOMY_UNITS, VOLUME_UNITS } from '@/services/domain/units';

// Types and signs, not the editors' limits: a converted volume or another zone's date is valid.
// Each error completes the sentence "<field> must be …".

function textWhere<Type>(error: string, isValid: (text: string) => boolean) {
  return z.custom<Type>((value) => typeof value === 'string' && isValid(value), error);
}

function oneOf<const Options extends readonly string[]>(options: Options) {
  return z.enum(options, `one of ${options.join(', ')}`);
}

const isDecimal = (text: string) => /^\d{1,30}(\.\d{1,6})?$/.test(text);
const DECIMAL_FORM = 'in quotes, with a point and at most 6 decimals, such as "41.37"';

const positive = <Type>() =>
  textWhere<Type>(`a number above 0 ${DECIMAL_FORM}`, (text) => isDecimal(text) && /[1-9]/.test(text));
const reading = textWhere<Decimal>(`a number of 0 or more ${DECIMAL_FORM}`, isDecimal);
const day = textWhere<Day>('a date such as "2026-03-31"', isDay);
const id = textWhere<string>('text that is not empty', (text) => text !== '');
const text = z.string('text');
const flag = z.boolean('true or false');
const createdAt = z.iso.datetime({ offset: true, error: 'a date and time such as "2026-03-31T08:00:00Z"' });
const interval = z.int('a whole number above 0').positive();
const record = <Shape extends z.ZodRawShape>(shape: Shape) => z.object(shape, 'a record');

const vehicle = record({
  id,
  name: text,
  type: oneOf(VEHICLE_TYPES),
  distanceUnit: oneOf(DISTANCE_UNITS),
  volumeUnit: oneOf(VOLUME_UNITS),
  economyUnit: oneOf(ECONOMY_UNITS),
  currency: text,
  tankCapacity: positive<Decimal>().nullable(),
  createdAt,
});

const fillUp = record({
  id,
  vehicleId: id,
  date: day,
  odometer: reading,
  volume: positive<Decimal>(),
  pricePerUnit: positive<Money>(),
  totalCost: positive<Money>(),
  priceEntry: oneOf(PRICE_ENTRIES),
  isPartial: flag,
  missedBefore: flag.default(false),
  note: text.nullable(),
  createdAt,
});

const reminder = record({
  id,
  vehicleId: id,
  title: text,
  intervalDistance: interval.nullable(),
  intervalMonths: interval.max(12_000, 'at most 12000').nullable(),
  lastDoneDate: day,
  lastDoneOdometer: reading,
  createdAt,
}).refine((row) => row.intervalDistance !== null || row.intervalMonths !== null, {
  path: ['intervalMonths'],
  error: 'set when there is no intervalDistance',
});

export const recordsSchema: z.ZodType<Records> = z.object({
  activeVehicleId: id.nullable(),
  vehicles: z.array(vehicle, 'a list'),
  fillUps: z.array(fillUp, 'a list'),
  reminders: z.array(reminder, 'a list'),
});
