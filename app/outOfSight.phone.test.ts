import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { madeUpLog } from '@/testing/madeUpLog';
import { launch, press, rows, settle, stat, textOf, willPick } from '@/testing/phone';
import { fillUp, records, reminder, vehicle, weekly } from '@/testing/records';

const VAN = vehicle({ id: 'van', name: 'Van' });
const TWO_VEHICLES = records({
  vehicles: [vehicle({ createdAt: '2020-01-01T00:00:00Z' }), VAN],
  fillUps: [
    ...weekly(40, 30, 37.5),
    ...[0, 1, 2].map((i) => fillUp(`2025-0${i + 1}-01`, 400 * i, 40 + 4 * i, { vehicleId: 'van' })),
  ],
});
const hidden = (testID) => screen.queryByTestId(testID, { includeHiddenElements: true });
const tap = (name) => act(() => fireEvent.press(screen.getByRole(/^(button|tab|radio)$/, { name })));

test('the other tabs are mounted while the driver looks at the Log, and not at launch', async () => {
  await launch(TWO_VEHICLES);
  expect([hidden('stat-latest'), hidden('trend-chart')]).toEqual([null, null]);
  await settle(2000);
  expect([textOf(hidden('stat-latest')), screen.queryByTestId('stat-latest')]).toEqual(['7.5', null]);
  expect(hidden('trend-chart')).not.toBeNull();
});

test('a hidden tab takes no part in a switch, and is up to date in the frame that shows it', async () => {
  await launch(TWO_VEHICLES);
  await press('Stats', 'Trend', 'km/L');
  expect(textOf(hidden('stat-latest'))).toBe('7.5');
  await press(/switch vehicle/, 'Van');
  expect(textOf(hidden('stat-latest'))).toBe('7.5');
  expect(screen.getByTestId('trend-selection')).toHaveTextContent(/12\.0 L\/100kmMar 1, 2025/);
  tap('Stats');
  expect([stat('latest'), stat('year')].map(textOf)).toEqual(['12.0', '2025']);
});

describe('a tab that the app opens by itself is up to date, and stays so', () => {
  test('Reminders, from the line on the Log', async () => {
    const overdue = (fields) =>
      reminder({ intervalMonths: 1, lastDone: { date: '2025-01-01', odometer: '0' }, ...fields });
    const reminders = [overdue({ title: 'Hatch oil' }), overdue({ title: 'Van brakes', vehicleId: 'van' })];
    const database = await launch(
      records({ vehicles: TWO_VEHICLES.vehicles, fillUps: TWO_VEHICLES.fillUps, reminders }),
    );
    await press('Reminders', 'Log', /switch vehicle/, 'Van', /Van brakes/);
    expect(screen.getByTestId('reminder-row')).toHaveTextContent(/Van brakes.*Overdue/);
    await press('Mark done');
    expect(database.records.services.at(-1)).toMatchObject({ vehicleId: 'van', date: '2026-05-01' });
  });

  test('the Log, after an import from another tab', async () => {
    await launch(TWO_VEHICLES);
    willPick('Date,Odometer (km),Litres,Total\n2024-01-14,70000,40,60\n2024-01-28,70500,45,67.50\n', 'Truck.csv');
    await press('Stats', 'Settings', 'Import a file', 'Import');
    expect(rows().map(textOf)).toEqual([expect.stringMatching(/^9\.0.*70,500/), expect.stringContaining('70,000')]);
    await press(/switch vehicle/, 'Van');
    expect(rows()[0]).toHaveTextContent(/^12\.0/);
  });
});

describe('a covered screen takes no part in a change, yet a swipe back shows nothing stale', () => {
  async function switchUnitOverStats() {
    await launch(TWO_VEHICLES);
    await press('Stats', 'All years');
    tap('km/L');
    await settle(100);
    expect(textOf(hidden('stat-latest'))).toBe('7.5');
  }

  test('since it catches up a moment later', async () => {
    await switchUnitOverStats();
    await settle(300);
    expect([screen.queryByTestId('stat-latest'), textOf(hidden('stat-latest'))]).toEqual([null, '13.3']);
  });

  test('or at once, if the swipe starts before then', async () => {
    await switchUnitOverStats();
    const screens = screen.UNSAFE_root.findAll(({ props }) => props.onWillAppear && props.screenId?.startsWith('Tabs'));
    act(() => screens[0].props.onWillAppear());
    expect([screen.queryByTestId('stat-latest'), textOf(hidden('stat-latest'))]).toEqual([null, '13.3']);
  });
});

test('once the Log is uncovered, its view is put where the list has drawn its rows', async () => {
  await launch(records({ fillUps: madeUpLog(100, 1) }));
  const size = { width: 400, height: 900 };
  const nativeEvent = {
    contentOffset: { x: 0, y: 2000 },
    contentSize: { ...size, height: 12_000 },
    layoutMeasurement: size,
  };
  fireEvent.scroll(screen.UNSAFE_getAllByType(ScrollView)[0], { nativeEvent });
  await press('Settings', 'Back');
  ScrollView.prototype.scrollTo.mockClear();
  fireEvent(screen.getByTestId('log-summary'), 'appear');
  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ x: 0, y: 2000, animated: false }]]);
});

test('the Log shows its most pressing line, and the others when asked', async () => {
  await launch(records({ fillUps: weekly(40, 30, 30, 30, 10), reminders: [reminder({ lastDone: null })] }));
  const shown = () => ['doubts', 'due-reminders'].filter((id) => screen.queryByTestId(id));
  expect(shown()).toEqual(['doubts']);
  await press('1 more message');
  expect(shown()).toEqual(['doubts', 'due-reminders']);
});
