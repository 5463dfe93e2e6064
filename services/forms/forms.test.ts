import { buildHistory } from '@/domain/log/history';
import { NO_PRICE } from '@/domain/log/price';
import { readingsOf } from '@/domain/service-book/serviceReadings';
import { english } from '@/testing/locales';
import { logbookWith } from '@/testing/logbooks';
import { fillUp, reminder, service, vehicle, weekly } from '@/testing/records';
import { fieldErrorText } from '@/wording/fieldErrors';
import { priceChoiceText } from '@/wording/priceChoices';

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
    [{ price: '9,799' }, { price: 'Choose which of these you mean' }],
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

  describe('with an impossible price per unit', () => {
    const pounds = { currency: '£' };
    const first = formFor(undefined, [], pounds);
    const typed = { odometer: '11000', volume: '40.12', price: '142.9' };

    test('is settled in the field, by its meanings', () => {
      expect(submit(first, typed)).toEqual({ price: 'Choose which of these you mean' });
      const choices = first.purchase.choicesFor('price', { ...first.defaults, ...typed });
      expect(
        choices.map(({ label, values }) => [
          priceChoiceText(label, 'L', logbookWith([], { currency: '£' }).formats),
          submit(first, { ...typed, ...values }).totalCost,
        ]),
      ).toEqual([
        ['142.9p a litre', '57.33'],
        ['£142.90 in total', '142.90'],
        ['£142.90 a litre', '5733.15'],
      ]);
    });

    test.each([
      ['142.9', '1.429'],
      ['175', '1.75'],
      ['175.1', undefined],
      ['105', '1.05'],
      ['104.9', undefined],
    ])('%s after 1.40 is taken as %s', (price, pricePerUnit) => {
      const later = formFor(undefined, [fillUp('2026-03-01', 10000, 40, { pricePerUnit: '1.40' })], pounds);
      expect(submit(later, { ...typed, price }).pricePerUnit).toBe(pricePerUnit);
    });

    test('that is stored is offered the same readings, and can still be left alone', () => {
      const stored = fillUp('2026-03-01', 1, 35, { pricePerUnit: '63.00' });
      const form = formFor(stored);
      expect(form.purchase.choicesFor('price', form.defaults)[1].label).toEqual({ code: 'total', amount: 63_000_000 });
      expect(submit(form, { note: 'x' })).toEqual({ ...stored, note: 'x' });
    });

    test('has no ceiling in a currency that is not known', () => {
      expect(submit(formFor(undefined, [], { currency: '₹' }), typed).totalCost).toBe('5733.15');
    });
  });

  test('with no price is edited without inventing one, and a long imported note stays', () => {
    const stored = { ...fillUp('2026-03-01', 1, 30), ...NO_PRICE, note: 'n'.repeat(300) };
    expect(submit(formFor(stored), { volume: '31', priceEntry: 'unit' })).toEqual({ ...stored, volume: '31' });
    expect(submit(formFor(stored), { price: '54' }).totalCost).toBe('54.00');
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
