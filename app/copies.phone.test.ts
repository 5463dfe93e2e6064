import { act, fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { AppState, BackHandler } from 'react-native';

import { writeBackup } from '@/services/storage/backupFormat';
import { beforeStep, disk } from '@/testing/fakeFileSystem';
import { GARAGE } from '@/testing/garage';
import { madeUpLog } from '@/testing/madeUpLog';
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
    expect(database.records).toEqual(here);
    await press('Add to my log');
    expect(sizes()).toContain(4);
    expect(database.records.fillUps).toHaveLength(5);
    await press('Undo');
    expect(database.records).toEqual(here);
  });

  test('shows what is alike side by side, and what was deleted here left out', async () => {
    const database = await launch(here);
    await press(/11,500 km/, 'Delete', 'Delete');
    const dearer = here.fillUps.map((row, i) => (i < 2 ? { ...row, pricePerUnit: '2.00', totalCost: '60.00' } : row));
    willPick(writeBackup({ ...here, fillUps: dearer }));
    await press('Settings', 'Restore backup', 'Add to my log');
    expect(screen.getAllByTestId('alike-pair')[0]).toHaveTextContent(/^Mine.*\$54\.00Theirs.*\$60\.00/);
    expect(screen.getByRole('button', { name: 'Add to my log' })).toBeDisabled();
    await press('Take all theirs', 'Mar 22, 2026', 'Add to my log');
    expect(database.records.fillUps).toEqual(dearer);
  });

  test('asks before a replace whose copy cannot be made', async () => {
    const database = await launch(here);
    willPick(writeBackup(records()));
    await press('Settings', 'Restore backup');
    beforeStep.mockImplementation(() => {
      throw new Error('No space left on device');
    });
    await press('Replace my data');
    expect([shows(/^No copy of your log could be made first. The device is out of space/), database.records]).toEqual([
      true,
      here,
    ]);
    await press('Replace anyway');
    expect(database.records.fillUps).toEqual([]);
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
    await act(async () =>
      fireEvent.press(
        screen.getAllByRole('button', {
          name: /^May 1, 2026, \d+:\d\d.[AP]M, Before your data was replaced · Blue hatch · 4 fill-ups/,
        })[0],
      ),
    );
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
  test('follow the log, keep it as it was before each day’s changes, and are ten at most', async () => {
    await launch(records());
    for (const odometer of ['100', '600']) {
      await addFillUp(odometer, '30');
      await settle(1000);
    }
    expect(sizes()).toEqual([0, 2]);
    for (let day = 2; day <= 12; day++) {
      jest.setSystemTime(new Date(2026, 4, day, 12));
      await addFillUp(String(100 + 500 * day), '30');
      await settle(1000);
    }
    expect(sizes()).toEqual([4, 5, 6, 7, 8, 9, 10, 11, 12, 13]);
    jest.setSystemTime(new Date(2026, 8, 1, 12));
    await addFillUp('6600', '30');
    await settle(1000);
    expect(sizes()).toEqual([13, 14]);
  });

  test('outlast deleting the fill-ups one by one', async () => {
    await launch(records({ fillUps: steady(3) }));
    for (const reading of [/11,000 km/, /10,500 km/]) {
      await press(reading, 'Delete', 'Delete');
      await settle(1000);
    }
    expect(sizes()).toEqual([3, 1]);
  });

  test('catch up at a launch with an edit that they missed, and with nothing else', async () => {
    const stored = records({ fillUps: madeUpLog(1200, 1) });
    const edited = {
      ...stored,
      fillUps: stored.fillUps.map((row, i) => (i === 700 ? { ...row, note: 'Edited' } : row)),
    };
    for (const log of [stored, stored, edited]) {
      await launch(log);
      await settle(2000);
      screen.unmount();
    }
    expect(copies().map(({ fillUps }) => fillUps)).toEqual([stored.fillUps, edited.fillUps]);
  });

  test('are made at once as the app leaves the screen', async () => {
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

test('one vehicle’s backup is saved from its editor, and does not count as the log’s', async () => {
  const database = await launch(GARAGE);
  await press(/switch vehicle/, 'Manage vehicles', 'Blue hatch');
  await share('Save a backup of this vehicle');
  expect([JSON.parse(disk.get(shareAsync.mock.lastCall[0])).vehicles, database.records]).toEqual([
    [GARAGE.vehicles[0]],
    GARAGE,
  ]);
});

test('the Log says when 20 fill-ups are not backed up, until one is saved, and a cancelled share can be taken back', async () => {
  await launch(records({ fillUps: steady(20).map((row, i) => ({ ...row, date: `2026-03-${10 + i}` })) }));
  await share("20 fill-ups aren't backed up");
  expect(screen.queryByTestId('backup-reminder')).toBeNull();
  await press('I didn’t save it');
  expect(shows("20 fill-ups aren't backed up")).toBe(true);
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
