import { buildHistory } from '@/services/domain/tanks';
import { english, metric } from '@/testing/locales';
import { fillUp, reminder, vehicle, weekly } from '@/testing/records';

import { formSchema } from './fields';
import { createFillUpForm } from './fillUpForm';
import { createReminderForm } from './reminderForm';
import { createVehicleForm } from './vehicleForm';

const today = () => '2026-04-01';
const identityOf = ({ id, createdAt, vehicleId }) => ({ id, createdAt, vehicleId });

/** The record that these changes to the form's starting values give, or the errors by field. */
function submit(form, changes) {
  const { data, error } = formSchema(form.read).safeParse({ ...form.defaults, ...changes });
  return data ?? Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message]));
}

describe('a fill-up', () => {
  const formFor = (stored, others = []) =>
    createFillUpForm({
      identity: identityOf(stored ?? reminder()),
      stored,
      others: buildHistory(others),
      locale: english,
      formats: metric,
      today,
    });
  const valid = { odometer: '11,000', volume: '15,65', price: '1.80' };

  test('starts today, full, and priced as the last one was', () => {
    expect(formFor().defaults).toMatchObject({ date: '2026-04-01', isPartial: false, priceEntry: 'unit' });
    const last = fillUp('2026-03-20', 12000, 30, { totalCost: '50', isPartial: true });
    expect(formFor(undefined, [last, ...weekly(40)]).defaults).toMatchObject({ isPartial: false, priceEntry: 'total' });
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
    const changes = { date: '2026-04-02', odometer: '-1', volume: '4o', price: '', note: '🚗'.repeat(201) };
    expect(submit(formFor(), changes)).toEqual({
      date: 'Date can’t be in the future',
      odometer: 'Can’t be negative',
      volume: 'Not a number: remove “o”',
      price: 'Enter a number',
      note: 'Use at most 200 characters. This has 201.',
    });
  });

  test.each([
    [{ volume: '0.001' }, { price: 'Too small: the total comes to $0.00' }],
    [{ volume: '1000.5' }, { volume: 'Can’t be more than 1,000' }],
    [{ price: '1,799' }, { price: 'Choose which of these you mean' }],
    [{ date: '0026-03-01' }, { date: 'Check the year' }],
    [{ date: '' }, { date: 'Enter a whole date' }],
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

  test('moves no figure when only the price toggle moves', () => {
    const stored = fillUp('2026-03-01', 1, '962.93', { totalCost: '1270.00' });
    const form = formFor(stored);
    const price = form.derivedPriceText(form.defaults);
    expect(price).toBe('1.319');
    expect(submit(form, { price, priceEntry: 'unit' })).toEqual({ ...stored, priceEntry: 'unit' });
    expect(form.derivedPriceText({ ...form.defaults, volume: '500' })).toBe('2.54');
  });
});

describe('a vehicle', () => {
  const stored = vehicle({ tankCapacity: '11.887742' });
  const form = createVehicleForm({ id: stored.id, createdAt: stored.createdAt }, stored, english);

  test('keeps an untouched capacity, and can lose it', () => {
    expect(submit(form, { name: ` ${'n'.repeat(40)} ` })).toEqual({ ...stored, name: 'n'.repeat(40) });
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
  const form = createReminderForm({
    identity: identityOf(reminder()),
    currentOdometer: 6_213_711_922n,
    locale: english,
    today,
  });

  test('starts from today and the current odometer, to its last decimal', () => {
    expect(submit(form, { title: 'Tires', intervalDistance: '10.000' })).toMatchObject({
      intervalDistance: 10000,
      intervalMonths: null,
      lastDoneDate: '2026-04-01',
      lastDoneOdometer: '6213.711922',
    });
  });

  test('with no fill-ups, needs a reading only to count distance from', () => {
    const first = createReminderForm({ identity: identityOf(reminder()), locale: english, today });
    expect(submit(first, { title: 'Oil', intervalDistance: '10000' })).toEqual({ lastDoneOdometer: 'Enter a number' });
    expect(submit(first, { title: 'Oil', intervalMonths: '6' })).toMatchObject({ lastDoneOdometer: '0' });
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
