import { fireEvent, screen } from '@testing-library/react-native';

import { disk } from '@/testing/fakeFileSystem';
import { launch, pickDate, press, settle, share, shows, stat, type } from '@/testing/phone';
import { fillUp, inIdOrder, records, reminder, service, vehicle, weekly } from '@/testing/records';

// Today is 1 May 2026.

const row = () => screen.getByTestId('reminder-row');
const serviceRows = () => screen.queryAllByTestId('service-row');
const day = (month, date, year = 2026) => new Date(year, month - 1, date, 12);
const AT_52000 = [fillUp('2026-04-01', 51500, 30), fillUp('2026-04-30', 52000, 30)];
const oil = (lastDone = { odometer: '41000' }) => reminder({ id: 'oil', lastDone });
const addService = () => press('Reminders', 'Service history', 'Add service');

test('a repair needs no reminder, shows under its year, and brings running costs', async () => {
  const services = [service({ title: 'Tires', date: '2025-06-01', odometer: null, cost: '300.00' })];
  await launch(records({ fillUps: weekly(40, 30, 30), services }));
  await addService();
  await type({ Title: 'Clutch', Cost: '$1,250.50', Note: 'With the flywheel' });
  await press('Save');
  expect(serviceRows()[0]).toHaveTextContent('Clutch$1,250.50May 1, 2026 · With the flywheel');
  const years = screen.getAllByTestId('service-year');
  expect(years[0]).toHaveTextContent('2026$1,250.50');
  expect(years[1]).toHaveTextContent('2025$300.00');

  await press('Back', 'Stats', /^Running costs/);
  // Fuel is 100 L at 1.80. Per km, 108 ÷ 1,000 + 1,250.50 ÷ 1,000, since the tires came before the log.
  expect(stat('running-costs')).toHaveTextContent('$1,730.50');
  expect(stat('spend')).toHaveTextContent('$180.00');
  expect(shows('108.00 ÷ 1,000 + 1,250.50 ÷ 1,000 = $1.359')).toBe(true);
  expect(stat('year-services')).toHaveTextContent('$1,250.50');
  await press('Previous year');
  expect(stat('year-services')).toHaveTextContent('$300.00');
});

test('Stats says nothing of services until one has a cost', async () => {
  await launch(records({ fillUps: weekly(40, 30), reminders: [reminder()] }));
  await press('Stats');
  expect(screen.queryAllByTestId(/running-costs|year-services/)).toEqual([]);
});

test.each([
  ['Cost', '12o', 'Not a number: remove “o”'],
  ['Cost', '-5', 'Can’t be negative'],
  ['Cost', '1.250', /^For \$1,250.00, type only the digits/],
  ['Cost', '100000000', 'Can’t be more than 99,999,999'],
  ['Odometer', '5x', 'Not a number: remove “x”'],
])('%s typed as %s gets a message, and nothing is lost', async (field, text, message) => {
  const database = await launch(records());
  await addService();
  await type({ Title: 'Clutch', [field]: text });
  await press('Save');
  expect([shows(message), database.records.services]).toEqual([true, []]);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Clutch');
});

test('choosing a reminder restarts it, unless the title is then typed over', async () => {
  const database = await launch(records({ fillUps: AT_52000, reminders: [oil()] }));
  await addService();
  await press('Oil change');
  await type({ Title: 'Clutch' });
  await press('Save', 'Add service', 'Oil change');
  await type({ Title: 'Oil change and filter' });
  expect(shows('Next due at 62,000 km')).toBe(true);
  await press('Save', 'Back');
  expect(row()).toHaveTextContent(/OK10,000 km left/);
  expect(database.records.services.map(({ reminderId }) => reminderId)).toEqual(['oil', null, 'oil']);
});

test('insurance is given a future date, which Mark done moves on and deleting that service moves back', async () => {
  const database = await launch(records());
  await press('Reminders', 'Add reminder', 'Renews on a fixed date');
  await type({ Title: 'Insurance', 'Interval months': '12' });
  await press('Save');
  expect(shows('Enter the date when it is next due')).toBe(true);
  expect((await pickDate(day(5, 10), 'Next due date')).maximumDate).toBeUndefined();
  await press('Save');
  expect(row()).toHaveTextContent(/Due soon9 days left.*due May 10, 2026/);
  expect(database.records.services).toEqual([]);

  await press('Mark done');
  await settle(3000);
  await press('Mark done');
  expect(shows('Insurance done today, next due May 10, 2027')).toBe(true);
  await press('Edit');
  await type({ Cost: '480' });
  await press('Save', /^Insurance/, 'Save');
  expect(row()).toHaveTextContent(/OK.*due May 10, 2027/);
  await press('Service history', /^Insurance/, 'Delete', 'Delete', 'Back');
  expect(row()).toHaveTextContent(/due May 10, 2026/);
});

test('a fixed date that is typed afresh stands, though it is earlier', async () => {
  const fields = { intervalDistance: null, intervalMonths: 12, isFixedDate: true, firstDueDate: '2026-05-10' };
  await launch(records({ reminders: [reminder({ ...fields, lastDone: { renewedUntil: '2027-05-10' } })] }));
  await press('Reminders', /^Oil change/);
  await pickDate(day(4, 10, 2027), 'Next due date');
  await press('Save');
  expect(row()).toHaveTextContent(/due Apr 10, 2027/);
});

test('an unknown oil change makes up no service, and is due until it has something to count to', async () => {
  const database = await launch(records({ fillUps: AT_52000 }));
  await press('Reminders', 'Add reminder', 'Oil change', 'Last done is not known');
  await type({ 'Interval distance': '10000' });
  await press('Save');
  expect(row()).toHaveTextContent(/Due soonLast done is not known/);
  await press(/^Oil change/);
  await type({ 'Next due odometer': '55000' });
  await press('Save');
  expect(row()).toHaveTextContent(/OK3,000 km left/);
  expect(database.records.services).toEqual([]);
});

test('a made-up service can be taken back', async () => {
  const database = await launch(records({ fillUps: AT_52000, reminders: [oil()] }));
  await press('Reminders', /^Oil change/, 'Last done is not known', 'Save', 'Delete from the history');
  expect(row()).toHaveTextContent(/Last done is not known/);
  await press('Undo');
  expect(database.records.services).toHaveLength(1);
});

test.each([
  ['New service', ['2026-01-01 41000', '2026-05-01 51950']],
  ['Correction', ['2026-01-01 51950']],
])('moving Last done forward asks, and a %s can be undone', async (answer, expected) => {
  const stored = records({ fillUps: [fillUp('2026-04-30', 51900, 30)], reminders: [oil()] });
  const database = await launch(stored);
  await press('Reminders', /^Oil change/);
  await type({ 'Last done odometer': '51950' });
  await press('Save', answer, ...(answer === 'Correction' ? ['Save anyway'] : []));
  expect(database.records.services.map(({ date, odometer }) => `${date} ${odometer}`)).toEqual(expected);
  await press('Undo');
  expect(database.records).toEqual(stored);
});

test('a back-dated service with a higher reading is questioned, and then counts', async () => {
  await launch(records({ fillUps: AT_52000, reminders: [oil({ date: '2026-05-01', odometer: '41000' })] }));
  await addService();
  await press('Oil change');
  await pickDate(day(4, 27));
  await type({ Odometer: '51950' });
  await press('Save');
  expect(shows(/^Your log has 41,000 km on May 1, 2026, for “Oil change”/)).toBe(true);
  await press('Save anyway', 'Back');
  expect(row()).toHaveTextContent(/OK9,950 km left/);
});

test('a deleted reminder keeps its services, and the reading that another borrowed', async () => {
  const reminders = [
    oil({ date: '2026-04-30', odometer: '54000' }),
    reminder({
      title: 'Chain',
      intervalDistance: 1000,
      lastDone: { date: '2026-05-01', odometer: null, borrowsOdometer: true },
    }),
  ];
  const stored = records({ fillUps: AT_52000, reminders });
  const database = await launch(stored);
  await press('Reminders', /^Oil change/, 'Delete', 'Delete');
  expect(row()).toHaveTextContent(/OK1,000 km left.*due at 55,000/);
  expect(database.records.services).toMatchObject([{ title: 'Oil change', reminderId: null }, {}]);
  await press('Undo');
  expect(inIdOrder(database.records)).toEqual(inIdOrder(stored));
});

test('a reading that has lost a digit is questioned, in a new reminder and in a repair', async () => {
  await launch(records({ fillUps: AT_52000 }));
  await press('Reminders', 'Add reminder', 'Oil change');
  await type({ 'Interval distance': '10000', 'Last done odometer': '5,195' });
  await press('Save');
  expect(shows(/would be overdue by 36,805 km/)).toBe(true);
  await press('Go back', 'Back', 'Discard', 'Service history', 'Add service', 'Repair');
  await type({ Odometer: '5,195' });
  await press('Save');
  expect(shows(/^Your log has 52,000 km on Apr 30, 2026/)).toBe(true);
});

test('with no fill-ups, a reading with an extra digit is questioned, and the right one is not', async () => {
  const database = await launch(records({ reminders: [oil({ date: '2025-11-01', odometer: '1000' })] }));
  await addService();
  await press('Oil change');
  await type({ Odometer: '75,200' });
  await press('Save');
  expect(shows(/^It is 74,200 km past the service of Nov 1, 2025/)).toBe(true);
  await press('Go back');
  await type({ Odometer: '7,520' });
  await press('Save');
  expect(database.records.services).toHaveLength(2);
});

test('deleting the second of two Golfs names it, and takes its services until Undo', async () => {
  const vehicles = [vehicle({ id: 'first', name: 'Golf' }), vehicle({ name: 'Golf' })];
  const database = await launch(records({ vehicles, services: [service()] }));
  await press(/switch vehicle/, 'Manage vehicles', 'Golf (2)', 'Delete');
  expect([shows('Delete “Golf (2)”?'), shows(/its history of 1 service/)]).toEqual([true, true]);
  await press('Delete');
  expect(database.records.services).toEqual([]);
  await press('Undo');
  expect(database.records.services).toHaveLength(1);
});

test('the history is exported, with its text kept from running as a formula', async () => {
  const services = [
    service({ title: '=Clutch', date: '2026-04-02', odometer: '51600', cost: '1250.50', note: 'a, b' }),
    service({ date: '2026-04-10', odometer: null, borrowsOdometer: true }),
  ];
  await launch(records({ fillUps: AT_52000, services }));
  await press('Settings', 'Export spreadsheet');
  fireEvent.press(screen.getByRole('radio', { name: 'Service history' }));
  await share('Export spreadsheet');
  const [, contents] = [...disk].find(([uri]) => uri.endsWith('fuel-log-services-2026-05-01.csv'));
  expect(Buffer.from(contents).toString().trim().split('\r\n')).toEqual([
    'Vehicle,Date,Service,Odometer (km),Cost,Currency,Note,Reading taken from the log',
    'Blue hatch,2026-04-02,"\'=Clutch",51600,1250.50,$,"a, b",No',
    'Blue hatch,2026-04-10,Oil change,51600,,$,,Yes',
  ]);
});

test('a new reminder offers to count from the service of its title', async () => {
  const database = await launch(records({ fillUps: AT_52000, services: [service({ odometer: '41000' })] }));
  await press('Reminders', 'Add reminder', 'Oil change');
  await type({ 'Interval distance': '10000' });
  await press('Save', 'Count from that');
  expect(row()).toHaveTextContent(/Overdueover by 1,000 km/);
  expect(database.records.services).toHaveLength(1);
});

test('a first due reading with an extra digit is questioned', async () => {
  await launch(records({ fillUps: AT_52000, reminders: [oil(null)] }));
  await press('Reminders', /^Oil change/);
  await type({ 'Next due odometer': '550000' });
  await press('Save');
  expect(shows(/^It is 498,000 km past the current odometer/)).toBe(true);
});

test('the bill after Mark done is the same service, and keeps its renewal when its date is corrected', async () => {
  const fields = {
    title: 'Tax',
    intervalDistance: null,
    intervalMonths: 12,
    isFixedDate: true,
    firstDueDate: '2026-04-20',
  };
  const database = await launch(records({ reminders: [reminder({ ...fields, lastDone: null })] }));
  await press('Reminders', 'Mark done', 'Service history', 'Add service', 'Tax');
  await type({ Cost: '180' });
  await press('Save', /^Tax/);
  await pickDate(day(4, 29));
  await press('Save');
  expect(database.records.services).toMatchObject([{ date: '2026-04-29', cost: '180.00', renewedUntil: '2027-04-20' }]);
});

test('a service that is given another title no longer restarts its reminder, and says so', async () => {
  const database = await launch(records({ reminders: [oil()] }));
  await press('Reminders', 'Service history', /^Oil change/);
  await type({ Title: 'Wipers' });
  expect(shows('It no longer restarts “Oil change”')).toBe(true);
  await press('Save');
  expect(database.records.services[0].reminderId).toBeNull();
});

test('a service that is moved back past a fill-up says that it loses the reading that the log gave it', async () => {
  const inspection = reminder({ intervalDistance: null, intervalMonths: 24, lastDone: { odometer: null } });
  const database = await launch(records({ fillUps: AT_52000, reminders: [inspection] }));
  await press('Reminders', 'Mark done', 'Edit');
  await pickDate(day(4, 15));
  expect(screen.getByTestId('next-due')).toHaveTextContent(/^No reading · .*Apr 15, 2028/);
  await press('Save');
  expect(database.records.services.at(-1)).toMatchObject({ date: '2026-04-15', odometer: null });
});
