import { act, fireEvent, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { BackHandler } from 'react-native';

import {
  addFillUp,
  launch,
  logSummary,
  pickDate,
  press,
  rows,
  settle,
  shows,
  stat,
  type,
  workedOutPrice,
} from '@/testing/phone';
import { fillUp, records, weekly } from '@/testing/records';

test('fulls and a partial give tanks, and editing or deleting one works them out again', async () => {
  const database = await launch(records());
  expect(shows('No fill-ups yet')).toBe(true);
  await addFillUp('10000', '40');
  await addFillUp('10500', '30');
  await addFillUp('10700', '10', 'Partial');
  expect(shows('200 km and 10 L so far')).toBe(true);
  await addFillUp('11000', '25');
  expect(rows()[0]).toHaveAccessibleName(/500 km on 35 L, 7.0 litres per 100 kilometres/);
  expect(rows()[1]).toHaveTextContent(/Partial/);
  expect(shows('Counts toward the next full tank')).toBe(false);
  expect(database.records.fillUps.map(({ date }) => date)).toEqual(Array(4).fill('2026-05-01'));

  await press(/11,000 km/);
  await type({ Volume: '20' });
  expect(shows('This tank: 6.0 L/100km · 500 km on 30 L')).toBe(true);
  await press('Save', /10,000 km/, 'Delete', 'Delete');
  expect(rows()[2]).toHaveTextContent(/10,500 km.*Starting point/);
  await press('Stats');
  expect(stat('average')).toHaveTextContent('6.0');
  expect(stat('spend')).toHaveTextContent('$108.00');
});

test('the editor opens on the odometer, with number pads whose Next key leaves them open', async () => {
  await launch(records());
  await press('Add fill-up');
  const props = (label) => screen.getByLabelText(label).props;
  expect(props('Odometer')).toMatchObject({
    autoFocus: true,
    inputAccessoryViewButtonLabel: 'Next',
    inputMode: 'decimal',
    returnKeyType: 'next',
    blurOnSubmit: false,
  });
  expect(props('Volume')).toMatchObject({ inputMode: 'decimal', returnKeyType: 'next', blurOnSubmit: false });
  expect(props('Price')).toMatchObject({ inputMode: 'decimal', returnKeyType: 'done' });
});

test('a date from the native picker moves the helper and mends an odometer error', async () => {
  const database = await launch(records({ fillUps: weekly(40, 30) }));
  await addFillUp('10200', '12', 'Partial');
  expect(shows('Odometer must increase with date')).toBe(true);
  const picker = await pickDate(new Date(2026, 2, 4, 23, 30));
  expect([picker.value.getDate(), picker.maximumDate.getDate()]).toEqual([1, 1]);
  expect(shows('Previous: 10,000 km on Mar 1, 2026')).toBe(true);
  await press('Save');
  expect(database.records.fillUps[2]).toMatchObject({ date: '2026-03-04', odometer: '10200' });
});

test('a total with three decimals that is usual as typed is kept', async () => {
  const database = await launch(records());
  await press('Add fill-up', 'Total');
  await type({ Odometer: '1', Volume: '35', Price: '63,000' });
  expect(workedOutPrice()).toBe('1.80');
  await press('Save');
  expect(database.records.fillUps[0]).toMatchObject({ totalCost: '63.00', priceEntry: 'total' });
});

test('a tank that is too good can be marked as missed, and the mark cleared when the receipt turns up', async () => {
  const database = await launch(records({ fillUps: weekly(40, 30, 30, 30) }));
  await addFillUp('12500', '30');
  expect(shows('Unusual tank')).toBe(true);
  await press('Mark as missed');
  expect(rows()[0]).toHaveTextContent(/Starting point after a missed fill-up/);
  await addFillUp('12000', '30');
  await press('Clear the mark');
  expect(rows()[0]).toHaveTextContent(/6\.0 L\/100km/);
  expect(database.records.fillUps.some((row) => row.missedBefore)).toBe(false);
});

test('a double tap on Save stores one fill-up', async () => {
  const database = await launch(records());
  await press('Add fill-up');
  await type({ Odometer: '1', Volume: '2', Price: '1.80' });
  const save = screen.getByRole('button', { name: 'Save' });
  await act(async () => [fireEvent.press(save), fireEvent.press(save)]);
  await settle();
  expect([database.records.fillUps.length, rows().length]).toEqual([1, 1]);
});

test('for a moment after a press, a shield lies over that spot', async () => {
  await launch(records());
  fireEvent.press(screen.getByRole('button', { name: 'Add fill-up' }), { nativeEvent: { pageX: 300, pageY: 700 } });
  expect(screen.getByTestId('tap-shield')).toHaveStyle({ left: 278, top: 678, width: 44, height: 44 });
  await settle();
  expect(screen.queryByTestId('tap-shield')).toBeNull();
});

test('the back button asks before losing changes, and closes a dialog or sheet before the screen', async () => {
  const handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, handler) => {
    handlers.unshift(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  });
  async function back() {
    await act(async () => handlers.some((handler) => handler()));
    await settle();
  }
  const database = await launch(records({ fillUps: [fillUp('2026-03-01', 1, 1)] }));
  await press('Stats', /switch vehicle/);
  await back();
  expect([shows('Manage vehicles'), shows('Latest tank')]).toEqual([false, true]);

  await press('Log', 'Add fill-up');
  await type({ Odometer: '500' });
  await back();
  expect(shows('Discard changes?')).toBe(true);
  await back();
  expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('500');
  await press('Back', 'Discard');
  expect([rows().length, database.records.fillUps.length]).toEqual([1, 1]);
});

test('the editor names the vehicle, and the last price is one tap away', async () => {
  const database = await launch(records({ fillUps: [fillUp('2026-03-01', 10000, 40, { totalCost: '70.36' })] }));
  await press('Add fill-up');
  expect(shows('Blue hatch')).toBe(true);
  await type({ Odometer: '10500', Volume: '30' });
  await press('Per unit', 'Last 1.759', 'Save');
  expect(database.records.fillUps[1]).toMatchObject({ priceEntry: 'unit', totalCost: '52.77' });
});

test('the Log has month headers with their spend, and says once that a run of rows is not counted', async () => {
  const partials = [9700, 9800, 9900].map((odometer, i) => fillUp(`2026-02-1${i}`, odometer, 5, { isPartial: true }));
  await launch(records({ fillUps: [...partials, ...weekly(40, 30, 36)] }));
  expect(screen.getAllByTestId('month-header')).toHaveLength(2);
  expect(logSummary()).toBe('Latest 7.2 · Average 6.6');
  expect(['March 2026', '$190.80', 'February 2026', '$27.00'].map(shows)).not.toContain(false);
  expect(screen.getAllByText(/^Not counted/)).toHaveLength(1);
});

test('after travel, today is the device’s and not the engine’s', async () => {
  const database = await launch(records());
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);
  await addFillUp('100', '30');
  expect(database.records.fillUps[0].date).toBe('2026-05-02');
});
