import { fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { launch, pickDate, press, rows, settle, share, shows, type } from '@/testing/phone';
import { fillUp, records, reminder, vehicle, weekly } from '@/testing/records';

const CAR = [
  fillUp('2024-12-20', 10000, 40),
  fillUp('2025-03-01', 10500, 30),
  fillUp('2025-12-28', 11000, 35),
  fillUp('2026-01-10', 11200, 10, { isPartial: true }),
  fillUp('2026-02-01', 11500, 30),
];
const HATCH = vehicle();
const VAN = vehicle({
  id: 'van',
  name: 'Van',
  distanceUnit: 'mi',
  volumeUnit: 'galUK',
  economyUnit: 'mpgUK',
  currency: '£',
});
const GARAGE = records({
  vehicles: [HATCH, VAN],
  fillUps: [
    ...CAR,
    fillUp('2026-01-05', 5000, 12, { vehicleId: 'van', totalCost: '70' }),
    fillUp('2026-02-05', 5300, 10, { vehicleId: 'van', totalCost: '60' }),
  ],
  reminders: [reminder({ intervalDistance: 100 })],
});
const namesOf = (testID) =>
  screen.getAllByTestId(testID).map(({ props }) => props.accessibilityLabel ?? props['aria-label']);

test('All years lists each year, newest first, with its readings, and follows the unit', async () => {
  await launch(GARAGE);
  await press('Stats', 'All years');
  expect(namesOf('year-row')).toEqual([
    '2026, 8.0 litres per 100 kilometres, 500 km · 40 L, $72.00, $0.144/km',
    '2025, 6.5 litres per 100 kilometres, 1,000 km · 65 L, $117.00, $0.117/km',
    '2024, 0 km · 40 L, $72.00, No full-to-full tank',
  ]);
  expect(namesOf('all-time-row')).toEqual([
    'All time, 7.0 litres per 100 kilometres, 1,500 km · 145 L, $261.00, $0.126/km',
  ]);
  await press(/^2025/, 'km/L');
  expect(screen.getByTestId('year-working')).toHaveTextContent(
    /Opening reading10,000kmDec 20, 2024Closing reading11,000kmDec 28, 2025.*11,000 − 10,000 = 1,000 km.*1,000 ÷ 65 = 15.4 km.L/,
  );
});

test('vehicles are compared in the active one’s units, and money is added only within a currency', async () => {
  await launch(GARAGE);
  await press(/switch vehicle$/, 'Compare vehicles');
  // 300 mi is 482.8032 km, and 10 UK gallons are 45.4609 L.
  expect(namesOf('compared-vehicle')[1]).toBe('Van, 9.4 litres per 100 kilometres, 482.8 km, £130.00, £0.124/km');
  expect(screen.getByTestId('vehicles-together')).toHaveTextContent(/1,982.8kmSpend in \$\$261.00Spend in ££130.00/);
  await press('Previous year', 'Previous year', 'km/L');
  expect(namesOf('compared-vehicle')).toEqual([
    'Blue hatch, 15.4 kilometres per litre, 1,000 km, $117.00, $0.117/km',
    'Van, No fill-ups',
  ]);
});

test('one vehicle has nothing to be compared with', async () => {
  await launch(records({ fillUps: CAR }));
  await press(/switch vehicle$/);
  expect([shows('Manage vehicles'), shows('Compare vehicles')]).toEqual([true, false]);
});

test('a retired vehicle leaves the picker and signals nothing, but can be opened, compared and brought back', async () => {
  await launch(GARAGE);
  expect(screen.queryByTestId('due-reminders')).not.toBeNull();
  await press(/switch vehicle$/, 'Manage vehicles', 'Blue hatch', 'Retired', 'Save', 'Back', 'Van, switch vehicle');
  expect([shows('Blue hatch'), shows(/overdue/i)]).toEqual([false, false]);
  await press('Compare vehicles');
  expect(namesOf('compared-vehicle')[1]).toMatch(/^Blue hatch, .*Retired$/);
  await press('Back', /switch vehicle$/, 'Manage vehicles', 'Open its log: Blue hatch');
  expect([rows().length, screen.queryByTestId('due-reminders')]).toEqual([5, null]);
  await press('Bring back');
  expect(screen.queryByTestId('due-reminders')).not.toBeNull();
  await press('Undo');
  expect(shows('This vehicle is retired')).toBe(true);
});

test('deleting offers to retire, and the only vehicle stays open when it is retired', async () => {
  await launch(records({ fillUps: CAR }));
  await press(/switch vehicle$/, 'Manage vehicles', 'Blue hatch', 'Delete', 'Retire it instead', 'Back');
  expect([rows().length, shows('This vehicle is retired')]).toEqual([5, true]);
});

test('an export keeps its dates when the vehicle changes, refuses dates with nothing in them, and says what it made', async () => {
  await launch(GARAGE);
  await press('Settings', 'Export spreadsheet', '2025', 'Van');
  expect(screen.getByRole('button', { name: 'Export spreadsheet' })).toBeDisabled();
  await press('Choose dates', 'Blue hatch');
  await pickDate(new Date('2026-01-20T18:00:00Z'), 'Last day');
  expect(screen.getByTestId('export-summary')).toHaveTextContent('3 fill-ups, as a CSV file');
  await share('Export spreadsheet');
  expect(shareAsync).toHaveBeenCalledTimes(1);
  expect(shows('fuel-log-Blue-hatch-2025-01-01-to-2026-01-20.csv')).toBe(true);
});

test('the chosen tank stays chosen when it is edited from the readout', async () => {
  await launch(records({ fillUps: weekly(40, 30, 32, 34, 36) }));
  await press('Trend', 'Previous tank', 'Previous tank', /^Mar 15/);
  fireEvent.press(screen.getAllByTestId('tank-fill-up')[0]);
  await settle();
  await type({ Volume: '33' });
  await press('Save');
  expect(screen.getByTestId('trend-selection')).toHaveTextContent(/^6.6 L.100kmMar 15/);
});

test('a driver with no full tank still has the chart of prices', async () => {
  await launch(records({ fillUps: weekly(10, 10, 10).map((row) => ({ ...row, isPartial: true })) }));
  await press('Trend');
  expect(shows('Log at least three full fill-ups to see a trend')).toBe(true);
  await press('Price');
  expect(screen.getByTestId('trend-change')).toHaveTextContent(/You last paid \$1.80 per L, the same as/);
});

test('a row gives the distance driven, and a partial says which tank it went into', async () => {
  await launch(records({ fillUps: CAR }));
  expect(rows()[1]).toHaveTextContent(/11,200 km \(\+200\) · 10 L.*Counts in the tank of Feb 1, 2026/);
});
