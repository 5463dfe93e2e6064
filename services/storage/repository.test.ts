import { NO_RECORDS, NO_SETTINGS } from '@/domain/log/records';
import { DATABASES } from '@/testing/databases';
import { GARAGE_2 as GARAGE } from '@/testing/garage';
import { AWKWARD_TEXTS, fillUp, reminder, vehicle } from '@/testing/records';

import { activate, ERASE, put, remove } from './changes';
import { readRecords } from './repository';
import { TABLE_NAMES } from './tables';

describe.each(Object.keys(DATABASES))('the %s repository', (kind) => {
  let database;
  let repository;

  beforeEach(async () => {
    database = await DATABASES[kind]();
    repository = await database.open();
    expect(await readRecords(repository)).toEqual(NO_RECORDS);
    await repository.apply([...TABLE_NAMES.map((table) => put(table, GARAGE[table])), activate('bike')]);
  });

  async function reopened() {
    await repository.close();
    repository = await database.open();
    return readRecords(repository);
  }

  test('gives back what was stored, after reopening too', async () => {
    expect(await readRecords(repository)).toEqual(GARAGE);
    expect(await reopened()).toEqual(GARAGE);
    expect(await repository.settings.get()).toEqual({
      ...NO_SETTINGS,
      activeVehicleId: 'bike',
      schemaVersion: 4,
    });
  });

  test.each(TABLE_NAMES)('gets, puts and deletes in %s', async (name) => {
    const table = repository[name];
    const [first, ...rest] = GARAGE[name];
    const changed = { ...first, createdAt: '2030-01-01T00:00:00.000Z' };
    await table.put(changed);
    expect(await table.get(first.id)).toEqual(changed);
    expect(await table.list()).toEqual([changed, ...rest]);
    await table.delete(first.id);
    expect([await table.get(first.id), await table.list()]).toEqual([null, rest]);
  });

  test('updating a vehicle keeps its fill-ups and reminders', async () => {
    await repository.vehicles.put({ ...GARAGE.vehicles[0], name: 'Renamed' });
    expect(await reopened()).toMatchObject({ fillUps: GARAGE.fillUps, reminders: GARAGE.reminders });
  });

  test('deleting a vehicle cascades, on a reopened database too', async () => {
    await reopened();
    await repository.vehicles.delete('bike');
    expect(await reopened()).toEqual({
      ...NO_SETTINGS,
      vehicles: GARAGE.vehicles.slice(0, 1),
      fillUps: GARAGE.fillUps.filter(({ id }) => id !== 'f5'),
      services: GARAGE.services.filter(({ id }) => id !== 'r2'),
      reminders: GARAGE.reminders.slice(0, 1),
      activeVehicleId: null,
    });
  });

  test('refuses a reference to a missing vehicle, and all that came with it', async () => {
    const orphan = fillUp('2026-05-01', 1, 1, { vehicleId: 'gone' });
    await expect(repository.apply([ERASE, put('fillUps', [orphan])])).rejects.toThrow();
    await expect(
      repository.apply([remove('fillUps', 'f1'), put('reminders', [reminder({ vehicleId: 'gone' })])]),
    ).rejects.toThrow();
    await expect(repository.settings.put({ activeVehicleId: 'gone' })).rejects.toThrow();
    expect(await reopened()).toEqual(GARAGE);
  });

  test('a failed write changes nothing, and takes no overlapping write with it', async () => {
    database.failNextWrite();
    const [failed, during, stored] = await Promise.allSettled([
      repository.fillUps.delete('f1'),
      repository.fillUps.list(),
      repository.settings.put({ activeVehicleId: 'car' }),
    ]);
    expect([failed.status, during.value, stored.status]).toEqual(['rejected', GARAGE.fillUps, 'fulfilled']);
    expect(await reopened()).toEqual({ ...GARAGE, activeVehicleId: 'car' });
  });

  test('opens after a failed open', async () => {
    await repository.close();
    database.failNextOpen();
    await expect(database.open()).rejects.toThrow();
    expect(await readRecords(await database.open())).toEqual(GARAGE);
  });

  test('keeps text as typed', async () => {
    const texts = [...AWKWARD_TEXTS, 'a\u0000b\r\n\t', 'null'];
    const rows = {
      vehicles: texts.map((name) => vehicle({ id: name, name })),
      fillUps: texts.map((note) => fillUp('2026-03-01', 1, 1, { vehicleId: note, note })),
      reminders: texts.map((title) => reminder({ vehicleId: title, title })),
    };
    await repository.apply([ERASE, ...Object.entries(rows).map(([table, list]) => put(table, list))]);
    expect(await reopened()).toEqual({ ...NO_RECORDS, ...rows });
  });
});
