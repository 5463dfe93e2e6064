import { readFileSync } from 'node:fs';

import { fillUp } from '@/testing/records';
import { sqlJsDatabase } from '@/testing/sqlJs';

import { readRecords } from './repository';
import { openSqliteRepository } from './sqlite';
import { upgradeRows } from './upgrades';

const BY_MONEY = [
  ['27.778', 'total', '1.80', 'both'],
  ['27.778', 'unit', '1.80', 'unit'],
  ['27.778', 'total', '1.799986', 'total'],
  ['27.778', 'total', '1.800001', 'total'],
  ['27.7', 'total', '1.80', 'total'],
  ['25', 'total', '2.00', 'total'],
];
const fillUps = BY_MONEY.map(([volume, priceEntry, pricePerUnit], i) =>
  fillUp('2026-03-01', i, volume, { id: `row ${i}`, priceEntry, pricePerUnit, totalCost: '50.00' }),
);
const upgraded = fillUps.map((row, i) => ({ ...row, priceEntry: BY_MONEY[i][3] }));

test('a backup’s fill-ups whose volume came from the two prices say so', () => {
  expect(upgradeRows({ fillUps }, 3).fillUps).toEqual(upgraded);
});

test('so do a database’s', async () => {
  const { connection } = await sqlJsDatabase(new Uint8Array(readFileSync(require.resolve('./fixtures/version-3.db'))));
  const [{ id }] = await connection.getAllAsync('SELECT id FROM vehicles', []);
  await connection.runAsync('DELETE FROM fillUps', []);
  const names = ['id', 'createdAt', 'date', 'odometer', 'volume', 'priceEntry', 'pricePerUnit', 'totalCost'];
  for (const row of fillUps) {
    await connection.runAsync(
      `INSERT INTO fillUps (vehicleId, isPartial, missedBefore, isConfirmed, ${names.join()}) VALUES (?, 0, 0, 0, ${names.map(() => '?').join()})`,
      [id, ...names.map((name) => row[name])],
    );
  }
  const stored = await readRecords(await openSqliteRepository(connection));
  expect(stored.fillUps).toEqual(upgraded.map((row) => ({ ...row, vehicleId: id })));
});
