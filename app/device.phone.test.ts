import { act, screen } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { getCalendars } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Dimensions, Platform, StyleSheet, useColorScheme } from 'react-native';

import { GARAGE } from '@/testing/garage';
import { launch, pickDate, press, said, settle, shows, touchChart, type, willPick } from '@/testing/phone';
import { records, weekly } from '@/testing/records';

const mockNavigationBar = { setStyle: jest.fn(), setHidden: jest.fn() };
jest.mock('../node_modules/expo-navigation-bar/src/ExpoNavigationBar', () => ({
  __esModule: true,
  get default() {
    return mockNavigationBar;
  },
}));

const TWO_TANKS = records({ fillUps: weekly(40, 30, 37.5) });

describe('a screen reader', () => {
  test('is told a notice’s cause and its Undo, and is not interrupted', async () => {
    const database = await launch({ ...GARAGE, activeVehicleId: 'car' });
    database.failNextWrite = new Error('database or disk is full');
    await press('Reminders', 'Mark done');
    expect(said()).toEqual(["Couldn't save — try again, The device is out of space."]);
    await press('Mark done');
    expect(said()).toEqual([expect.stringMatching(/^Oil change.*, Undo/)]);
  });

  test('is told of an Undo once, though it stays on every screen', async () => {
    await launch({ ...GARAGE, activeVehicleId: 'car' });
    await press('Reminders', 'Mark done', 'Log', 'Settings');
    expect([said(), shows('Undo')]).toEqual([[expect.stringMatching(/, Undo/)], true]);
  });

  test('is told why a file cannot be restored', async () => {
    await launch(TWO_TANKS);
    willPick('{}', 'other.json');
    await press('Settings', 'Restore backup');
    expect(said().at(-1)).toMatch(/^Can’t restore this file, .*not a Fuel Log backup/);
  });

  test('is told the year that was stepped to', async () => {
    await launch(TWO_TANKS);
    await press('Stats');
    expect(screen.getByTestId('stat-year').props.accessibilityLiveRegion).toBe('polite');
  });

  test('is told why a file cannot be imported', async () => {
    await launch(TWO_TANKS);
    willPick('Date,Odometer,Volume (kWh)\n2026-01-01,100,30\n2026-01-08,400,32\n', 'car.csv');
    await press('Settings', 'Import a file');
    expect(said()).toEqual(['Reading the file…', expect.stringMatching(/^Can’t import this file.*kWh/)]);
  });

  test('is told where a drag on the chart came to rest: on iOS by a call, and on Android by the live region', async () => {
    await launch(TWO_TANKS);
    await press('Trend');
    touchChart('trend', 0, 600, 0);
    await settle();
    const readout = 'Mar 8, 2026, 6.0 litres per 100 kilometres';
    expect(screen.getByRole('button', { name: readout }).props.accessibilityLiveRegion).toBe('polite');
    expect(said()).toEqual(Platform.OS === 'ios' ? [readout] : []);
  });
});

test('a time zone that is only an offset gives the right day', async () => {
  getCalendars.mockReturnValue([{ timeZone: 'GMT+08:00' }]);
  await launch(TWO_TANKS);
  await press('Add fill-up');
  const { value } = await pickDate(new Date());
  expect(new Date(value.getTime() + 8 * 3_600_000).toISOString()).toMatch(/^2026-05-02/);
});

test('an editor that is open at midnight allows the new day', async () => {
  await launch(TWO_TANKS);
  await press('Add fill-up');
  await settle(4 * 3_600_000);
  const { maximumDate } = await pickDate(new Date());
  expect(maximumDate.toLocaleDateString('en-CA')).toBe('2026-05-02');
});

test('rows follow a change of text size while the app runs', async () => {
  const before = { window: Dimensions.get('window'), screen: Dimensions.get('screen') };
  const setScale = (fontScale) => act(() => Dimensions.set({ ...before, window: { ...before.window, fontScale } }));
  const direction = () => StyleSheet.flatten(screen.getAllByTestId('figure-row')[0].props.style).flexDirection;
  setScale(1);
  await launch(TWO_TANKS);
  expect(direction()).toBe('row');
  setScale(2);
  expect(direction()).not.toBe('row');
  act(() => Dimensions.set(before));
});

if (Platform.OS === 'android') {
  test('the navigation bar’s buttons turn light in the dark', async () => {
    const scheme = jest.spyOn(require('react-native').Appearance, 'getColorScheme').mockReturnValue('dark');
    useColorScheme.mockReturnValue('dark');
    await launch(TWO_TANKS);
    expect(mockNavigationBar.setStyle).toHaveBeenLastCalledWith('light');
    useColorScheme.mockReturnValue('light');
    scheme.mockRestore();
  });
}

test.each([
  "Call to function 'NativeStatement.finalizeAsync' has been rejected.\n→ Caused by: java.io.IOException: Read-only",
  "Call to function 'NativeDatabase.execAsync' has been rejected.\n→ Caused by: Error code \b: Read-only",
  "Calling the 'execAsync' function has failed\n→ Caused by: SQLiteErrorException: Error code 8: Read-only (at ExpoSQLite/SQLiteModule.swift:40)",
])('a failure gives its cause without the system’s wrapping, %#', async (message) => {
  const database = await launch(TWO_TANKS);
  database.failNextWrite = new Error(message);
  await press('Stats', 'km/L');
  expect(shows(/^Cause: Read-only$/)).toBe(true);
});

test('the dark palette follows the system into the window, the keyboard and the date picker', async () => {
  const scheme = jest.spyOn(require('react-native'), 'useColorScheme').mockReturnValue('dark');
  await launch(records());
  await press('Add fill-up');
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#0F0F16');
  expect(screen.getByLabelText('Odometer').props.keyboardAppearance).toBe('dark');
  const ownLook = { themeVariant: 'dark', locale: 'en-US@calendar=gregorian' };
  expect(await pickDate(new Date(2026, 2, 4))).toMatchObject(Platform.OS === 'ios' ? ownLook : { mode: 'date' });
  scheme.mockRestore();
});

test('a tab ticks under the finger, on Android in the way that needs no permission', async () => {
  await launch(TWO_TANKS);
  await press('Stats', 'Trend');
  expect(Platform.OS === 'android' ? performAndroidHapticsAsync : selectionAsync).toHaveBeenCalledTimes(2);
});

test('the date picker gives a fill-up any day up to today, and a due date any day at all', async () => {
  const database = await launch(records());
  await press('Add fill-up');
  const { maximumDate } = await pickDate(new Date(2026, 2, 4, 23, 30));
  await type({ Odometer: '100', Volume: '40', Price: '1.80' });
  await press('Save', 'Reminders', 'Add reminder', 'Inspection', 'Renews on a fixed date');
  await type({ 'Interval months': '12' });
  const due = await pickDate(new Date(2027, 0, 31, 12), 'Next due date');
  await press('Save');
  expect([maximumDate.toLocaleDateString('en-CA'), due.maximumDate]).toEqual(['2026-05-01', undefined]);
  expect(database.records).toMatchObject({
    fillUps: [{ date: '2026-03-04' }],
    reminders: [{ firstDueDate: '2027-01-31' }],
  });
});
