import { readFileSync, writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { launchOptions } from '@/scripts/chromium';
import { GARAGE } from '@/testing/garage';
import { AWKWARD_TEXTS, records, reminder, vehicle, weekly } from '@/testing/records';

import { backupOf, Driver } from './driver';
import { expect, failNextCommit, test } from './fixtures';

const VERSION_1 = readFileSync('services/transfer/backup/fixtures/version-1.json', 'utf8');

test('a version 1 backup, resaved on Windows, restores whole and saves again under a dated name', async ({
  app,
  page,
}) => {
  await app.press('Settings');
  await app.chooseBackup(`\uFEFF${VERSION_1.replaceAll('\n', '\r\n')}`);
  await expect(app.dialog).toContainText('It holds 2 vehicles, 5 fill-ups, 2 reminders and 2 services');
  await app.press('Restore');
  await expect(app.text(/^Restored/)).toBeVisible();
  await app.reload();
  const download = page.waitForEvent('download');
  expect(await app.stored()).toEqual(GARAGE);
  expect((await download).suggestedFilename()).toMatch(/^fuel-log-\d{4}-\d\d-\d\d\.json$/);
});

test('a bad file, or a restore that fails, changes nothing', async ({ app, page }) => {
  await app.load(GARAGE);
  await app.press('Settings');
  await app.chooseBackup(VERSION_1.replace('"10.25"', '"-10.25"'));
  await expect(app.dialog).toContainText('Fill-up 2 (id "f2"): volume must be a number above 0');
  await app.press('OK');
  const path = test.info().outputPath('large.json');
  writeFileSync(path, Buffer.alloc(100_000_001, ' '));
  await app.chooseBackup({ path });
  await expect(app.dialog).toContainText('over 100 MB');
  await app.press('OK');
  await failNextCommit(page);
  await app.chooseBackup(backupOf(records()));
  await app.press('Replace my data');
  await expect(page.getByRole('alert')).toContainText("Couldn't save — try againYour data is unchanged.");
  await app.reload();
  expect(await app.stored()).toMatchObject(GARAGE);
});

test('awkward text comes back as typed, from the database and from a backup', async ({ app, page }) => {
  await app.addVehicle(AWKWARD_TEXTS[1]);
  for (const [i, note] of AWKWARD_TEXTS.entries()) await app.addFillUp({ odometer: `${i}00`, volume: '5', note });
  await app.reload();
  const saved = await app.stored();
  expect([saved.vehicles[0].name, saved.fillUps.map(({ note }) => note)]).toEqual([AWKWARD_TEXTS[1], AWKWARD_TEXTS]);
  await app.load(saved);
  await app.reload();
  await app.rows.nth(5).click();
  await expect(app.field('Note')).toHaveValue(AWKWARD_TEXTS[2]);
});

test('a failed save keeps the form, and the second try stores it once', async ({ app, page }) => {
  await app.load(records());
  await app.enterFillUp({ odometer: '100', volume: '30', note: 'Keep me' });
  await failNextCommit(page);
  await app.press('Save');
  await expect(page.getByRole('alert')).toContainText("Couldn't save — try again");
  await expect(app.field('Note')).toHaveValue('Keep me');
  await app.finish('Save');
  await app.reload();
  await expect(app.rows).toHaveCount(1);
});

test('a second tab is told why it cannot open, and Retry works once the first has closed', async ({
  app,
  page,
  context,
  url,
}) => {
  await app.load(records({ fillUps: weekly(40, 30) }));
  const second = new Driver(await context.newPage());
  await second.page.goto(url);
  await expect(second.text(/one browser tab at a time/)).toBeVisible();
  await page.close();
  await expect(async () => {
    if (await second.button('Retry').isVisible()) await second.press('Retry');
    await expect(second.rows).toHaveCount(2, { timeout: 3000 });
  }).toPass();
});

test('coming back to the only tab opens the log, even where the browser keeps pages for its Back button', async ({
  url,
}) => {
  const browser = await chromium.launch({ ...launchOptions(), ignoreDefaultArgs: ['--disable-back-forward-cache'] });
  const app = new Driver(await browser.newPage());
  await app.page.goto(url);
  await app.addVehicle('Only tab');
  for (const comeBack of [
    () => app.page.goto(url),
    () => app.page.goBack({ waitUntil: 'commit' }),
    () => app.page.goto(`${url}?again`),
  ]) {
    await app.goTo(`${url}metadata.json`);
    await comeBack();
    await expect(app.button('Only tab, switch vehicle')).toBeVisible();
  }
  await browser.close();
});

test('the browser is asked to keep the data', async ({ app, page }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.wasAsked = true)));
  await app.reload();
  await app.button('Add vehicle').waitFor();
  expect(await page.evaluate(() => window.wasAsked)).toBe(true);
});

test.describe('on disk', () => {
  async function start(url) {
    const context = await chromium.launchPersistentContext(test.info().outputPath('profile'), launchOptions());
    const app = new Driver(await context.newPage());
    await app.page.goto(url);
    return { app, context };
  }

  async function kill(context) {
    const session = await context.browser().newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const closed = context.waitForEvent('close');
    for (const { id } of processInfo.filter(({ type }) => type === 'browser' || type === 'renderer').reverse())
      process.kill(id, 'SIGKILL');
    await closed;
  }

  test('a confirmed save survives the browser being killed', async ({ url }) => {
    const first = await start(url);
    await first.app.addVehicle('Survivor');
    await first.app.addFillUp({ odometer: '4321', volume: '30' });
    await kill(first.context);
    const { app, context } = await start(url);
    await expect(app.rows).toContainText(['4,321']);
    await context.close();
  });

  test('"Delete all data" leaves nothing readable in SQLite’s files', async ({ url }) => {
    const { app, context } = await start(url);
    const words = ['Blue hatch', 'Secret note', 'Secret title'];
    const readable = async () => {
      const contents = await app.page.evaluate(async function read(entry) {
        entry ??= await navigator.storage.getDirectory();
        if (entry.kind === 'file') return (await entry.getFile()).text();
        return (await Array.fromAsync(entry.values(), (child) => read(child))).join();
      });
      return words.filter((word) => contents.includes(word));
    };
    const fillUps = weekly(...Array(300).fill(30)).map((row) => ({ ...row, note: words[1] }));
    await app.load(records({ fillUps, reminders: [reminder({ title: words[2] })] }));
    expect(await readable()).toEqual(words);
    await app.press('Settings', 'Earlier copies');
    await expect(async () => {
      await app.press('Back', 'Earlier copies');
      await expect(app.page.getByTestId('earlier-copy')).toHaveCount(1, { timeout: 500 });
    }).toPass();
    await app.press('Back', 'Back');
    await app.press('Settings', 'Delete all data', 'Delete', 'Delete everything');
    await expect(app.text('All data deleted')).toBeVisible();
    expect(await readable()).toEqual([]);
    await context.close();
  });
});

test('while a write is slow, a tap waits for it and does not act on what was there before', async ({ app, page }) => {
  await app.load(GARAGE);
  await page.evaluate(() => {
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      setTimeout(() => post.call(this, message), message.data?.source === 'COMMIT' ? 1500 : 0);
    };
  });
  await app.press('Settings', 'Delete all data', 'Delete', 'Delete everything');
  const { x, y } = await app.button('Back').boundingBox();
  await page.mouse.click(x + 20, y + 20);
  await expect(app.text('All data deleted')).toBeVisible();
  await app.press('Back');
  await expect(app.text('Start with your vehicle')).toBeVisible();
});

test('leaving the page at any statement of a replace or an add leaves the log wholly before or after', async ({
  app,
  page,
}) => {
  test.setTimeout(240_000);
  const other = records({
    vehicles: [vehicle({ id: 'van', name: 'Van' })],
    fillUps: weekly(40, 30).map((row) => ({ ...row, vehicleId: 'van' })),
  });
  for (const [button, sizeAfter] of [
    ['Replace my data', 2],
    ['Add to my log', 7],
  ]) {
    const sizes = new Set();
    await app.load(GARAGE);
    for (let messages = 1; !sizes.has(sizeAfter); messages += messages < 12 ? 2 : 9) {
      await app.press('Settings');
      await app.chooseBackup(backupOf(other));
      if (button === 'Add to my log') await app.dialog.getByRole('button', { name: button }).click();
      await page.evaluate((left) => {
        const post = Worker.prototype.postMessage;
        Worker.prototype.postMessage = function (message) {
          if (left-- > 0) post.call(this, message);
          else document.body.dataset.stopped = 'yes';
        };
      }, messages);
      await app.press(button);
      await page
        .locator('[data-stopped]')
        .or(app.text(/^Restored/))
        .first()
        .waitFor();
      await app.reload();
      sizes.add((await app.stored()).fillUps.length);
    }
    expect([...sizes]).toEqual([5, sizeAfter]);
  }
});
