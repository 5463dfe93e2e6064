import { buildHistory } from '@/domain/log/history';
import { NO_PRICE } from '@/domain/log/price';
import { readingsOf } from '@/domain/service-book/serviceReadings';
import { english } from '@/testing/locales';
import { logbookWith } from '@/testing/logbooks';
import { fillUp, reminder, service, vehicle, weekly } from '@/testing/records';
import { fieldErrorText } from '@/wording/fieldErrors';

import { createFillUpForm } from './fillUpForm';
import { formSchema } from './formReader';
import { createReminderForm } from './reminderForm';
import { createVehicleForm } from './vehicleForm';

const today = () => '2026-04-01';
const identityOf = ({ id, createdAt, vehicleId }) => ({ id, createdAt, vehicleId });

/** The record that these changes to the form's starting values give, or the errors by field. */
function submit(form, changes) {
  const { data, error } = formSchema(form.read, (error) => fieldErrorText(error, logbookWith([]).formats)).safeParse({
    ...form.defaults,
    ...changes,
  });
  return data?.fillUp ?? data ?? Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message]));
}

describe('a fill-up', () => {
  const formFor = (stored, others = [], car = {}) => {
    const { id, createdAt } = stored ?? reminder();
    const logbook = logbookWith(stored ? [...others, stored] : others, car);
    return createFillUpForm({ identity: { id, createdAt }, stored, logbook, today });
  };
  const valid = { odometer: '11,000', volume: '15,65', unit: '1.80' };

  test('starts today, full, and priced as the last one was', () => {
    expect(formFor().defaults).toMatchObject({ date: '2026-04-01', isPartial: false, typedRow: 'unit' });
    const last = fillUp('2026-03-20', 12000, 30, { totalCost: '50', isPartial: true });
    expect(formFor(undefined, [last, ...weekly(40)]).defaults).toMatchObject({ isPartial: false, typedRow: 'total' });
  });

  test('is read as typed', () => {
    expect(submit(formFor(), valid)).toMatchObject({
      odometer: '11000',
      volume: '15.65',
      totalCost: '28.17',
      note: null,
    });
  });

  test('shows every error at once', () => {
    const changes = { date: '2026-04-02', odometer: '-1', volume: '4o', unit: '', note: '🚗'.repeat(201) };
    expect(submit(formFor(), changes)).toEqual({
      date: 'Date can’t be in the future',
      odometer: 'Can’t be negative',
      volume: 'Not a number: remove “o”',
      unit: 'Enter a number',
      note: 'Use at most 200 characters. This has 201.',
    });
  });

  test.each([
    [{ volume: '0.001' }, { unit: 'Too small: the total comes to $0.00' }],
    [{ volume: '1000.5' }, { volume: 'Can’t be more than 1,000' }],
    [{ unit: '9,799' }, { unit: 'Choose which of these you mean' }],
    [{ date: '0026-03-01' }, { date: 'Check the year' }],
    [{ date: '' }, { date: 'Enter a complete date' }],
    [
      { odometer: '9000' },
      { odometer: 'Odometer must increase with date\nThe fill-up on Mar 1, 2026 is at 10,000 km.' },
    ],
  ])('refuses %j', (changes, errors) => {
    expect(submit(formFor(undefined, weekly(40)), { ...valid, ...changes })).toEqual(errors);
  });

  test('saves untouched fields as stored, even beyond the limits, the date order and today', () => {
    const stored = {
      ...fillUp('2026-04-02', '6213.711922', '4546.090001', { pricePerUnit: '0.395945' }),
      totalCost: '1799.99',
    };
    expect(submit(formFor(stored, weekly(40)), { note: 'Only this' })).toEqual({ ...stored, note: 'Only this' });
  });

  test('keeps the entered price when the volume is edited', () => {
    const edit = (price) => submit(formFor(fillUp('2026-03-01', 1, '62.93', price)), { volume: '50' });
    expect(edit({ totalCost: '83.00' })).toMatchObject({ totalCost: '83.00', pricePerUnit: '1.66' });
    expect(edit({ pricePerUnit: '1.319' })).toMatchObject({ totalCost: '65.95', pricePerUnit: '1.319' });
  });

  test('with a stored price that is impossible can still be saved as it is', () => {
    const stored = fillUp('2026-03-01', 1, 35, { pricePerUnit: '63.00' });
    expect(submit(formFor(stored, [], { currency: '£' }), { note: 'x' })).toEqual({ ...stored, note: 'x' });
  });

  test('that was bought by money gets a new volume with a new total', () => {
    const stored = fillUp('2026-03-01', 1, 10, { priceEntry: 'both', pricePerUnit: '2.00', totalCost: '20.00' });
    expect(submit(formFor(stored), { note: 'x' })).toEqual({ ...stored, note: 'x' });
    expect(submit(formFor(stored), { total: '30' })).toEqual({ ...stored, totalCost: '30.00', volume: '15' });
  });

  test('whose volume is cleared gets a new one at its own price, and not the last', () => {
    const stored = fillUp('2026-03-08', 10500, 10, { totalCost: '20.00' });
    expect(submit(formFor(stored, weekly(40)), { volume: '', total: '30' })).toMatchObject({
      volume: '15',
      pricePerUnit: '2.00',
    });
  });

  test('that moves to a vehicle in gallons is converted, and keeps its total', () => {
    const stored = fillUp('2026-03-01', 1, '30.283', { vehicleId: 'other', pricePerUnit: '1.80' });
    const logbook = logbookWith([], { volumeUnit: 'galUS' });
    const form = createFillUpForm({ identity: identityOf(stored), stored, storedUnit: 'L', logbook, today });
    // 30.283 / 3.785411784, and 1.80 times that divisor.
    expect(submit(form, {})).toMatchObject({
      vehicleId: 'car',
      volume: '7.999922',
      pricePerUnit: '6.813741',
      totalCost: '54.51',
    });
  });

  test('with no price is edited without inventing one, and a long imported note stays', () => {
    const stored = { ...fillUp('2026-03-01', 1, 30), ...NO_PRICE, note: 'n'.repeat(300) };
    expect(submit(formFor(stored), { volume: '31' })).toEqual({ ...stored, volume: '31' });
    expect(submit(formFor(stored), { total: '54' }).totalCost).toBe('54.00');
  });
});

describe('a vehicle', () => {
  const stored = vehicle({ tankCapacity: '11.887742' });
  const form = createVehicleForm({ id: stored.id, createdAt: stored.createdAt }, stored, english);

  test('keeps an untouched capacity, and can lose it', () => {
    expect(submit(form, { name: ` ${'n'.repeat(40)} ` })).toEqual({
      ...stored,
      name: 'n'.repeat(40),
      capacityTypedIn: null,
    });
    expect(submit(form, { tankCapacity: ' ' }).tankCapacity).toBeNull();
  });

  test('needs a name and a symbol within their lengths', () => {
    expect(Object.keys(submit(form, { name: '  ', currency: '', tankCapacity: '0' }))).toEqual([
      'name',
      'currency',
      'tankCapacity',
    ]);
    expect(Object.keys(submit(form, { name: 'n'.repeat(41), currency: 'EURO' }))).toEqual(['name', 'currency']);
  });
});

describe('a reminder', () => {
  const borrowed = service({ date: '2026-04-01', odometer: null, borrowsOdometer: true });
  const formFor = (last, fillUps = []) =>
    createReminderForm({
      identity: identityOf(reminder()),
      service: last,
      readings: readingsOf(buildHistory(fillUps), []),
      locale: english,
      today,
    });
  const form = formFor(borrowed, [fillUp('2026-03-01', '6213.711922', 9)]);

  test('starts from today and the current odometer, which it borrows until another is typed', () => {
    expect(form.defaults).toMatchObject({ date: '2026-04-01', odometer: '6213.71' });
    const typed = { title: 'Tires', intervalDistance: '10.000' };
    expect(submit(form, typed)).toMatchObject({
      reminder: { intervalDistance: 10000, intervalMonths: null },
      lastDone: { id: borrowed.id, odometer: null, borrowsOdometer: true },
    });
    expect(submit(form, { ...typed, odometer: '6000' }).lastDone).toMatchObject({
      odometer: '6000',
      borrowsOdometer: false,
    });
  });

  test('with no reading, needs one only to count distance from, and never invents one', () => {
    const unread = service({ odometer: null });
    for (const first of [formFor(unread), formFor(unread, [fillUp('2026-03-01', 42000, 9)])]) {
      expect(submit(first, { title: 'Oil', intervalDistance: '5000' })).toEqual({
        odometer: 'Enter the reading when this was done',
      });
      expect(submit(first, { title: 'Oil', intervalMonths: '6' }).lastDone.odometer).toBeNull();
    }
  });

  test('needs a title and a whole interval of some kind', () => {
    expect(submit(form, {})).toEqual({
      title: 'Enter a title',
      intervalDistance: 'Enter a distance, a number of months, or both',
    });
    expect(submit(form, { title: 'Tires', intervalDistance: '7.5', intervalMonths: '121' })).toEqual({
      intervalDistance: 'Use a whole number',
      intervalMonths: 'Can’t be more than 120',
    });
  });
});
