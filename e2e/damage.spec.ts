import { readFileSync } from 'node:fs';

import { GARAGE } from '@/testing/garage';
import { madeUpLog } from '@/testing/madeUpLog';
import { records } from '@/testing/records';

import { expect, test } from './fixtures';

const LOG = madeUpLog(200, 1);

/** Leaves the app, replaces its database file with what `change` makes of it, and comes back. */
async function changeFile(app, url, change) {
  const { page } = app;
  await app.goTo(`${url}metadata.json`);
  const file = await page.evaluateHandle(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of pool.values()) {
      if ((await (await handle.getFile()).slice(0, 99).text()).includes('fuel-log.db\0')) return handle;
    }
  });
  const stored = await file.evaluate(async (handle) => [
    ...new Uint8Array(await (await handle.getFile()).arrayBuffer()),
  ]);
  const changed = change(Buffer.from(stored.slice(4096)));
  const write = async (handle, bytes) => {
    const writable = await handle.createWritable();
    await writable.write(new Uint8Array(bytes));
    await writable.close();
  };
  // The app's worker lets go of the file a moment after its page has gone.
  await expect(() => file.evaluate(write, [...stored.slice(0, 4096), ...changed])).toPass();
  await page.goto(url);
  return changed;
}

const filesIn = ({ page }, name) =>
  page.evaluate(async (folderName) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(folderName, { create: true });
    const files = await Array.fromAsync(folder.values(), (file) => file.getFile().catch(() => ({})));
    return files.filter((file) => file.size > 0).length;
  }, name);

test('a version 1 database is upgraded whole by the real SQLite', async ({ app, url }) => {
  await changeFile(app, url, () => readFileSync('services/storage/fixtures/version-1.db'));
  expect(await app.stored()).toMatchObject(GARAGE);
});

test('a zeroed page is named as damage, saved as it is, recovered, and set aside until all data is deleted', async ({
  app,
  url,
}) => {
  await app.load(records({ fillUps: LOG }));
  const damaged = await changeFile(app, url, (bytes) => {
    const page = bytes.indexOf(LOG[120].id + LOG[120].vehicleId) >> 12;
    return bytes.fill(0, page << 12, (page + 1) << 12).fill(0, bytes.length - 4096);
  });
  await expect(app.text(/file is damaged/)).toBeVisible();
  await app.press('Retry');
  expect((await app.download('Save a copy of the file')).bytes.equals(damaged)).toBe(true);
  await app.press('Recover my log');
  await expect(app.text(/It holds 1 vehicle and 200 fill-ups|It may be incomplete/)).toBeVisible();
  await app.press('Recover');
  await expect(app.rows.first()).toBeVisible();
  expect(await filesIn(app, 'damaged')).toBe(1);
  await app.press('Settings', 'Delete all data', 'Delete', 'Delete everything');
  await expect(app.text('All data deleted')).toBeVisible();
  expect(await filesIn(app, 'damaged')).toBe(0);
});

test('with no copy, the real SQLite reads around a bad page, and the result is said to be incomplete', async ({
  app,
  page,
  url,
}) => {
  await app.load(records({ fillUps: LOG }));
  await app.goTo(`${url}metadata.json`);
  await page.evaluate(async () =>
    (await navigator.storage.getDirectory()).removeEntry('copies', { recursive: true }).catch(() => {}),
  );
  await changeFile(app, url, (bytes) => {
    const bad = bytes.indexOf(LOG[120].id + LOG[120].vehicleId) >> 12;
    return bytes.fill(0, bad << 12, (bad + 1) << 12);
  });
  await app.press('Recover my log');
  await expect(app.text(/It may be incomplete/)).toBeVisible();
  await expect(page.getByTestId('import-count')).toHaveText(/^1[4-9]\d fill-ups$/);
  await app.press('Recover');
  expect((await app.stored()).fillUps.at(-1)).toEqual(LOG.at(-1));
});

test('a file that is no database gives way to an empty log', async ({ app, url }) => {
  await changeFile(app, url, (bytes) => bytes.fill(7));
  await app.press('Start over');
  await app.dialog.getByRole('button', { name: 'Start over' }).click();
  await app.addVehicle('Fresh');
  await app.reload();
  await expect(app.button('Fresh, switch vehicle')).toBeVisible();
});

test('an emptied file is not taken for a new install, and the copy brings the log back', async ({ app, page, url }) => {
  // As in Safari before 26.
  await page.evaluate(() => delete FileSystemFileHandle.prototype.createWritable);
  await app.load(records({ fillUps: LOG }));
  await expect.poll(() => filesIn(app, 'copies')).toBe(1);
  await changeFile(app, url, () => Buffer.alloc(0));
  await app.press('Retry', 'Recover my log');
  await expect(app.text(/The newest copy was made on .* 1 vehicle and 200 fill-ups/)).toBeVisible();
  await app.press('Recover');
  await expect(app.rows.first()).toBeVisible();
  await app.reload();
  expect((await app.stored()).fillUps).toEqual(LOG);
});
