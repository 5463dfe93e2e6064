import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

import { writeBackup } from '@/services/storage/backupFormat';
import { beforeStep, disk } from '@/testing/fakeFileSystem';
import { GARAGE } from '@/testing/garage';
import { addFillUp, launch, press, rows, settle, share, shows, type, willPick } from '@/testing/phone';
import { fillUp, inIdOrder, records, weekly } from '@/testing/records';

const steady = (count) => weekly(...Array(count).fill(30));
const buttons = () => screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
const copies = () => [...disk].filter(([uri]) => uri.includes('/copies/')).map(([, text]) => JSON.parse(text));
const sizes = () => copies().map(({ fillUps }) => fillUps.length);

describe('restoring onto a log', () => {
  const here = records({ fillUps: [...steady(3), fillUp('2026-03-22', 11500, 30)] });
  const there = { ...here, fillUps: [...here.fillUps.slice(0, 3), fillUp('2026-03-29', 12000, 30)] };

  test('says when the backup was saved and what only this device holds, and leads with adding', async () => {
    const database = await launch(here);
    willPick(writeBackup(there, '2026-04-02'));
    await press('Settings', 'Restore backup');
    expect([/^It was saved on Apr 2, 2026/, /^Only this device has 1 fill-up, on Mar 22, 2026/].map(shows)).toEqual([
      true,
      true,
    ]);
    expect(buttons()).toEqual(['Add to my log', 'Replace my data', 'Cancel']);
    await press('Add to my log');
    expect(database.records.fillUps).toHaveLength(5);
    await press('Undo');
    expect(database.records).toEqual(here);
  });

  test('by replacing can be undone, and leaves a copy that brings the log back after a restart', async () => {
    const database = await launch(here);
    willPick(writeBackup(records()));
    await press('Settings', 'Restore backup', 'Replace my data', 'Undo');
    expect(inIdOrder(database.records)).toEqual(inIdOrder(here));
    await press('Restore backup', 'Replace my data');
    screen.unmount();
    await launch(database);
    await press('Settings', 'Earlier copies');
    await act(async () => fireEvent.press(screen.getAllByRole('button', { name: /Before a replace.*4 fill-ups/ })[0]));
    await settle();
    await press('Replace my data');
    expect(database.records.fillUps).toEqual(here.fillUps);
  });
});

describe('Undo', () => {
  test('outlasts tabs, rows, Back, and a switch of unit and of vehicle, and ends with the next change', async () => {
    const database = await launch({ ...GARAGE, activeVehicleId: 'car' });
    await press(/11,600 km/, 'Delete', 'Delete', 'Stats', 'km/L', 'Log', /10,500 km/);
    expect(shows('Fill-up deleted')).toBe(true);
    await press('Back', /switch vehicle/, /^Roter Blitz/, 'Undo');
    expect([database.records.fillUps.length, database.records.activeVehicleId, shows('Undo')]).toEqual([
      5,
      'bike',
      false,
    ]);
    await press(/6,213/, 'Delete', 'Delete');
    await addFillUp('7000', '2');
    expect(shows('Undo')).toBe(false);
  });

  test('closes an editor that it could outdate, and keeps out of one that has been typed in', async () => {
    await launch(records({ fillUps: steady(3) }));
    await press(/11,000 km/, 'Delete', 'Delete', 'Add fill-up');
    await type({ Odometer: '5' });
    expect(shows('Undo')).toBe(false);
    await press('Back', 'Discard', /10,500 km/, 'Undo');
    expect(rows()).toHaveLength(3);
  });
});

describe('earlier copies', () => {
  test('are one for a day’s changes, at most ten, and none but the newest older than 30 days', async () => {
    await launch(records());
    for (const odometer of ['100', '600']) {
      await addFillUp(odometer, '30');
      await settle(1000);
    }
    expect(sizes()).toEqual([2]);
    for (let day = 2; day <= 12; day++) {
      jest.setSystemTime(new Date(2026, 4, day, 12));
      await addFillUp(String(100 + 500 * day), '30');
      await settle(1000);
    }
    expect(sizes()).toEqual([4, 5, 6, 7, 8, 9, 10, 11, 12, 13]);
    jest.setSystemTime(new Date(2026, 8, 1, 12));
    await addFillUp('6600', '30');
    await settle(1000);
    expect(sizes()).toEqual([14]);
  });

  test('keep the day’s fuller one when a vehicle is deleted, and are made at once as the app leaves the screen', async () => {
    const listen = jest.spyOn(AppState, 'addEventListener');
    await launch(GARAGE);
    await settle(1000);
    await press(/switch vehicle/, 'Manage vehicles', 'Blue hatch', 'Delete', 'Delete');
    await act(async () =>
      listen.mock.calls.filter(([event]) => event === 'change').forEach(([, handler]) => handler('background')),
    );
    expect(sizes()).toEqual([5, 1]);
  });

  test('that fail on a full disk fail no save and no restore, and say so where they are listed', async () => {
    const database = await launch(records());
    beforeStep.mockImplementation(() => {
      throw new Error('No space left on device');
    });
    await addFillUp('100', '30');
    await settle(1000);
    expect([database.records.fillUps.length, copies(), shows(/Couldn't/)]).toEqual([1, [], false]);
    await press('Settings', 'Earlier copies');
    expect(shows('The last copy could not be made. The device is out of space.')).toBe(true);
  });
});

test('the Log says when 20 fill-ups are in no backup, until one is saved, and a cancelled share can be taken back', async () => {
  await launch(records({ fillUps: steady(20).map((row, i) => ({ ...row, date: `2026-03-${10 + i}` })) }));
  await share('20 fill-ups are in no backup');
  expect(screen.queryByTestId('backup-reminder')).toBeNull();
  await press('I didn’t save it');
  expect(shows('20 fill-ups are in no backup')).toBe(true);
  await press('Dismiss the backup reminder');
  expect(screen.queryByTestId('backup-reminder')).toBeNull();
});

describe('while a slow write is under way', () => {
  async function launchSlow() {
    const database = await launch({ ...GARAGE, activeVehicleId: 'car' });
    database.beforeWrite = () => new Promise((resolve) => setTimeout(resolve, 10_000));
    return database;
  }

  test('the screens take no tap, and Android’s Back does nothing', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await launchSlow();
    await press('Settings', 'Delete all data', 'Delete', 'Delete everything');
    expect([screen.getByTestId('write-shield').props.onStartShouldSetResponder(), listen.mock.lastCall[1]()]).toEqual([
      true,
      true,
    ]);
    await settle(10_000);
    expect(screen.queryByTestId('write-shield')).toBeNull();
  });

  test('the vehicle that is chosen shows at once, and a fill-up added meanwhile is its own', async () => {
    const database = await launchSlow();
    await press(/switch vehicle/, /^Roter Blitz/);
    expect([shows(/11,600 km/), database.records.activeVehicleId]).toEqual([false, 'car']);
    await press('Add fill-up', 'No reading');
    await type({ Volume: '2', Price: '8.20', Note: 'Mine' });
    await press('Save');
    await settle(30_000);
    expect(database.records.fillUps.find(({ note }) => note === 'Mine').vehicleId).toBe('bike');
    expect(database.records.activeVehicleId).toBe('bike');
  });

  test('an editor whose vehicle is then deleted closes', async () => {
    await launchSlow();
    await press('Settings', 'Delete all data', 'Delete', 'Delete everything', 'Back', 'Add fill-up');
    await settle(10_000);
    expect(shows('Start with your vehicle')).toBe(true);
  });
});
