import { screen } from '@testing-library/react-native';

import { launch, pickDate, press, shows, type } from '@/testing/phone';
import { fillUp, records, reminder, weekly } from '@/testing/records';

// Today is 1 May 2026.

const reminderRows = () => screen.getAllByTestId('reminder-row');
const insurance = (firstDueDate) =>
  records({
    reminders: [
      reminder({
        title: 'Insurance',
        intervalDistance: null,
        intervalMonths: 12,
        isFixedDate: true,
        firstDueDate,
        lastDone: null,
      }),
    ],
  });

async function payInsurance(...switches) {
  await press('Stats', 'Add a cost', 'Insurance');
  await type({ Cost: '52' });
  await press(...switches, 'Save');
}

test.each([
  ['2026-10-01', [], 'still due Oct 1, 2026'],
  ['2026-10-01', ['Restarts its reminder'], 'next due Oct 1, 2027'],
  ['2026-06-01', [], 'next due Jun 1, 2027'],
  ['2026-06-01', ['Restarts its reminder'], 'still due Jun 1, 2026'],
])('a fee for insurance that is due on %s, after pressing %j, leaves it %s', async (due, switches, outcome) => {
  await launch(insurance(due));
  await payInsurance(...switches);
  expect(shows(`Saved in the service history · Insurance is ${outcome}`)).toBe(true);
});

test('the bill for a renewal that was marked done today takes its place', async () => {
  const database = await launch(insurance('2026-06-01'));
  await press('Reminders', 'Mark done');
  await payInsurance();
  expect(database.records.services).toMatchObject([{ cost: '52.00', renewedUntil: '2027-06-01' }]);
});

test.each([
  ['Cancel', []],
  ['No, record it and keep the date', [null]],
  ['Yes, next due Oct 1, 2027', ['2027-10-01']],
])('Mark done, months early, asks: %s', async (answer, renewals) => {
  const database = await launch(insurance('2026-10-01'));
  await press('Reminders', 'Mark done', answer);
  expect(database.records.services.map(({ renewedUntil }) => renewedUntil)).toEqual(renewals);
});

test('a new reminder counts from today and the current reading, and adds no service, also when it is edited', async () => {
  const database = await launch(records({ fillUps: weekly(40) }));
  await press('Reminders', 'Add reminder', 'Oil change');
  await type({ 'Interval distance': '5000', 'Interval months': '3' });
  await press('Save');
  expect(reminderRows()[0]).toHaveTextContent(/OK5,000 km left · 92 days left/);
  await press(/^Oil change/);
  await type({ 'Interval distance': '8000' });
  await press('Save');
  expect(reminderRows()[0]).toHaveTextContent(/OK8,000 km left · 92 days left/);
  expect(database.records.services).toEqual([]);

  await press(/^Oil change/);
  await type({ 'Last done odometer': '9000' });
  await press('Save');
  expect(database.records).toMatchObject({
    services: [{ title: 'Oil change', odometer: '9000' }],
    reminders: [{ startDate: null }],
  });
});

test.each([{ firstDueDate: '2027-01-01' }, { firstDueOdometer: '19000' }])(
  'with two intervals and only %j, a reminder is not OK until it is marked done',
  async (fields) => {
    await launch(
      records({ fillUps: weekly(40), reminders: [reminder({ intervalMonths: 12, lastDone: null, ...fields })] }),
    );
    await press('Reminders');
    expect(reminderRows()[0]).toHaveTextContent(/Due soon.*Last done is not known/);
    await press('Mark done');
    expect(reminderRows()[0]).toHaveTextContent(/OK/);
  },
);

test('one visit restarts several reminders with one cost, and is corrected and deleted as one', async () => {
  const reminders = ['Oil change', 'Air filter', 'Brakes'].map((title) => reminder({ title, lastDone: null }));
  const database = await launch(records({ fillUps: weekly(40), reminders }));
  await press('Reminders', 'Service history', 'Add service');
  await type({ Title: 'Oil change', Odometer: '10100', Cost: '180' });
  await press('Restart “Air filter”', 'Save');
  const visit = (odometer) => [
    { reminderId: reminders[0].id, odometer, cost: '180.00' },
    { reminderId: reminders[1].id, odometer, cost: null },
  ];
  const stored = () => [...database.records.services].sort((a, b) => b.title.localeCompare(a.title));
  expect(stored()).toMatchObject(visit('10100'));

  await press(/^Air filter, /);
  await type({ Odometer: '10200' });
  await press('Save');
  expect(stored()).toMatchObject(visit('10200'));
  await press(/^Oil change, /, 'Delete', 'Delete');
  expect(stored()).toEqual([]);
});

test('a distance says about when it will be reached, at the last year’s pace', async () => {
  // 50 km a day lately, and far more before. 6,000 km take 120 days from 1 April.
  const fillUps = [
    fillUp('2024-01-01', 1000, 40),
    fillUp('2026-03-02', 92500, 40, { missedBefore: true }),
    fillUp('2026-04-01', 94000, 90),
  ];
  await launch(records({ fillUps, reminders: [reminder({ lastDone: { date: '2026-02-01', odometer: '90000' } })] }));
  await press('Reminders');
  expect(reminderRows()[0]).toHaveTextContent(/due at 100,000 km, about July 2026/);
});

test('changing the currency first says that nothing is converted', async () => {
  const database = await launch(records({ fillUps: weekly(40) }));
  await press(/switch vehicle$/, 'Manage vehicles', /^Blue hatch$|^Blue hatch, 1/);
  await type({ 'Currency symbol': '€' });
  await press('Save');
  expect([shows(/\$72.00 becomes €72.00/), database.records.vehicles[0].currency]).toEqual([true, '$']);
  await press('Change the symbol');
  expect(database.records.vehicles[0].currency).toBe('€');
});

test('a renewal whose date is corrected to mid-year no longer moves the due date', async () => {
  await launch(insurance('2026-06-01'));
  await payInsurance();
  await press('Reminders', 'Service history', /^Insurance, \$52/);
  await pickDate(new Date(2025, 10, 10, 12));
  await press('Save');
  expect(shows('Service changed · Insurance is next due Jun 1, 2026')).toBe(true);
});

test('with no fill-up, the reading that a new reminder needs adds no service', async () => {
  const database = await launch(records());
  await press('Reminders', 'Add reminder', 'Oil change');
  await type({ 'Interval distance': '5000', 'Last done odometer': '9000' });
  await press('Save');
  expect(reminderRows()[0]).toHaveTextContent(/OK5,000 km left.*due at 14,000 km/);
  expect(database.records.services).toEqual([]);
});
