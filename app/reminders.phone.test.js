import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { launch, press, settle, shows, type } from '@/testing/phone';
import { fillUp, records, reminder } from '@/testing/records';

const row = () => screen.getByTestId('reminder-row');

test('a reminder is added, counts down, is marked done, edited and deleted', async () => {
  const database = await launch(records({ fillUps: [fillUp('2026-04-01', 11200, 30)] }));
  await press('Reminders', 'Add reminder', 'Oil change');
  expect(screen.getByLabelText('Last done odometer')).toHaveDisplayValue('11200');
  await type({ 'Interval distance': '10,000', 'Last done odometer': '2000' });
  await press('Save');
  expect(row()).toHaveTextContent(/Due soon800 km left/);

  await press(/^Oil change/);
  await type({ 'Interval distance': '9000', 'Interval months': '1' });
  await press('Save');
  expect(row()).toHaveTextContent(/Overdueover by 200 km · 31 days left/);
  await press('Mark done');
  expect(row()).toHaveTextContent(/OK9,000 km left/);
  expect(database.records.reminders).toMatchObject([{ lastDoneDate: '2026-05-01', lastDoneOdometer: '11200' }]);

  await press(/^Oil change/, 'Delete', 'Delete');
  expect([shows('No reminders yet'), database.records.reminders]).toEqual([true, []]);
});

test('the countdown moves at midnight, on focus and on return to the foreground', async () => {
  await launch(
    records({ reminders: [reminder({ intervalDistance: null, intervalMonths: 1, lastDoneDate: '2026-04-01' })] }),
  );
  await press('Reminders');
  expect(row()).toHaveTextContent(/Due soon0 days left/);
  await settle(3 * 3_600_000);
  expect(row()).toHaveTextContent(/Overdueover by 1 day/);

  await press('Log');
  jest.setSystemTime(new Date(2026, 4, 4, 9));
  await press('Reminders');
  expect(row()).toHaveTextContent(/over by 3 days/);

  jest.setSystemTime(new Date(2026, 4, 8, 9));
  await act(async () => AppState.addEventListener.mock.lastCall[1]('active'));
  expect(row()).toHaveTextContent(/over by 7 days/);
});
