import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { addFillUp, launch, pickDate, press, settle, shows, type } from '@/testing/phone';
import { fillUp, records, reminder, vehicle } from '@/testing/records';

const row = () => screen.getByTestId('reminder-row');

test('a reminder is added, counts down, is marked done, edited and deleted', async () => {
  const database = await launch(records({ fillUps: [fillUp('2026-04-01', 11200, 30)] }));
  await press('Reminders', 'Add reminder', 'Oil change');
  expect(screen.getByLabelText('Last done odometer')).toHaveDisplayValue('11200');
  await type({ 'Interval distance': '10,000', 'Last done odometer': '2000' });
  expect(shows('Next due at 12,000 km')).toBe(true);
  await press('Save');
  expect(row()).toHaveTextContent(/Due soon800 km left/);

  await press(/^Oil change/);
  await type({ 'Interval distance': '9000', 'Interval months': '1' });
  await press('Save');
  expect(row()).toHaveTextContent(/Overdueover by 200 km · 31 days left/);
  await press('Mark done');
  expect(row()).toHaveTextContent(/OK9,000 km left/);
  expect(shows('Oil change done today at 11,200 km')).toBe(true);
  expect(row()).toHaveTextContent(/Every 9,000 km or month\s+due Jun 1, 2026/);

  await press(/^Oil change/, 'Delete', 'Delete');
  expect([shows('No reminders yet'), database.records.reminders]).toEqual([true, []]);
});

test('the countdown moves at midnight, on focus and on return to the foreground', async () => {
  await launch(
    records({ reminders: [reminder({ intervalDistance: null, intervalMonths: 1, lastDone: { date: '2026-04-01' } })] }),
  );
  await press('Reminders');
  expect(row()).toHaveTextContent(/Due soondue today/);
  await settle(3 * 3_600_000);
  expect(row()).toHaveTextContent(/Overdueover by 1 day/);

  await press('Log');
  jest.setSystemTime(new Date(2026, 4, 4, 9));
  await press('Reminders');
  expect(row()).toHaveTextContent(/over by 3 days/);

  jest.setSystemTime(new Date(2026, 4, 8, 9));
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(row()).toHaveTextContent(/over by 7 days/);
});

const TWO_OVERDUE = records({
  fillUps: [fillUp('2026-04-01', 20000, 30)],
  reminders: [reminder(), reminder({ title: 'Brakes' })],
});

test('a second tap on Mark done resets no other reminder, and Undo takes the first back', async () => {
  const database = await launch(TWO_OVERDUE);
  await press('Reminders');
  for (let taps = 0; taps < 2; taps++) {
    fireEvent.press(screen.getAllByRole('button', { name: 'Mark done' })[0]);
    await settle(400);
  }
  expect(database.records.services).toHaveLength(3);
  await settle(2000);
  expect(screen.getAllByTestId('reminder-row')[0]).toHaveTextContent(/^Brakes.*Overdue/);
  await press('Undo');
  expect(database.records).toEqual(TWO_OVERDUE);
});

test('Edit records the service at its real reading, and deleting it goes back to the one before', async () => {
  await launch(records({ fillUps: [fillUp('2026-04-01', 12500, 30)], reminders: [reminder()] }));
  await press('Reminders', 'Mark done', 'Edit');
  await type({ Odometer: '12600', Note: '5W-30' });
  await press('Save');
  expect(row()).toHaveTextContent(/10,000 km left.*due at 22,600/);
  await press(/^Oil change/);
  expect([shows('May 1, 2026 · 12,600 km · 5W-30'), shows('Tires')]).toEqual([true, false]);
  fireEvent.press(screen.getAllByTestId('service-row')[0]);
  await settle();
  await press('Delete', 'Delete');
  expect(screen.getByLabelText('Last done odometer')).toHaveDisplayValue('2000');
  await press('Back');
  expect(row()).toHaveTextContent(/over by 500 km/);
});

test('a service follows the correction of the fill-up whose reading it borrowed', async () => {
  await launch(records({ fillUps: [fillUp('2026-04-20', 1999105, 30)], reminders: [reminder()] }));
  await press('Reminders', 'Mark done', 'Log', /1,999,105 km/);
  await type({ Odometer: '199905' });
  await press('Save');
  await addFillUp('200700', '45');
  await press('Reminders');
  expect(row()).toHaveTextContent(/9,205 km left/);
});

test('a last-done reading with an extra digit is questioned', async () => {
  const database = await launch(records({ fillUps: [fillUp('2026-04-20', 12001, 30)], reminders: [reminder()] }));
  await press('Reminders', /^Oil change/);
  await type({ 'Last done odometer': '120010' });
  await press('Save', 'Correction');
  expect(shows(/108,009 km past your last fill-up/)).toBe(true);
  await press('Go back');
  expect(database.records.services[0].odometer).toBe('2000');
});

test('a reminder by time has no reading, and asks for one when it is given a distance', async () => {
  await launch(records());
  await press('Reminders', 'Add reminder', 'Inspection');
  await type({ 'Interval months': '24' });
  await press('Save');
  expect(row()).toHaveTextContent(/2 years left/);
  jest.setSystemTime(new Date('2026-06-02T02:00:00Z'));
  await press('Log');
  await addFillUp('42000', '30');
  await press('Reminders', /^Inspection/);
  await type({ 'Interval distance': '5000' });
  await press('Save');
  expect(shows('Enter the reading when this was done')).toBe(true);
});

test('with no fill-ups, Mark done counts from the first one', async () => {
  await launch(records({ reminders: [reminder()] }));
  await press('Reminders', 'Mark done');
  expect(shows('Oil change done today, with no reading yet')).toBe(true);
  expect(row()).toHaveTextContent(/counts from your next fill-up/);
  await press('Log');
  await addFillUp('42000', '30');
  await press('Reminders');
  expect(row()).toHaveTextContent(/OK10,000 km left.*due at 52,000/);
});

test('what is due shows on the tab, on the Log and in the vehicle picker, until it is done', async () => {
  const bike = vehicle({ id: 'bike', name: 'Bike', type: 'motorcycle' });
  await launch({ ...TWO_OVERDUE, vehicles: [...TWO_OVERDUE.vehicles, bike] });
  const tab = () => screen.getByRole(/^(tab|button)$/, { name: 'Reminders' });
  expect(tab()).toHaveTextContent(/Reminders2$/);
  await press('Overdue: Oil change, and 1 more due');
  fireEvent.press(screen.getAllByRole('button', { name: 'Mark done' })[0]);
  await settle();
  expect(tab()).toHaveTextContent(/Reminders1$/);
  await press(/switch vehicle/);
  expect([screen.getAllByTestId('due-dot').length, shows('20,000 km · Reminder overdue')]).toEqual([1, true]);
  await press('Bike');
  expect(screen.getAllByTestId('due-dot')).toHaveLength(1);
  await press('Add reminder', 'Chain');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Chain');
});

test('a back-dated service does not silently keep today’s reading', async () => {
  const fillUps = [fillUp('2026-03-01', 10000, 30), fillUp('2026-04-01', 12500, 30)];
  await launch(records({ fillUps, reminders: [reminder()] }));
  await press('Reminders', 'Mark done', 'Edit');
  await pickDate(new Date(2026, 2, 2, 12));
  await press('Save');
  expect(shows(/^Your log has 12,500 km on Apr 1, 2026/)).toBe(true);
  await press('Go back');
  await type({ Odometer: '10050' });
  await press('Save');
  expect(row()).toHaveTextContent(/7,550 km left/);
});

test('a reading below the fill-up before is questioned, and Mark done twice in a day is one service', async () => {
  const reminders = [reminder({ lastDone: { odometer: '140000' } })];
  const database = await launch(records({ fillUps: [fillUp('2026-04-01', 154500, 30)], reminders }));
  await press('Reminders', 'Mark done');
  await settle(3000);
  await press('Mark done', 'Edit');
  expect(database.records.services).toHaveLength(2);
  await type({ Odometer: '15520' });
  await press('Save');
  expect(shows(/^Your log has 154,500 km on Apr 1, 2026/)).toBe(true);
});
