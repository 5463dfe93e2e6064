// Takes the README's pictures from the web build, with a made-up log.
import { chromium } from '@playwright/test';

import { Driver } from '@/e2e/driver';
import { madeUpLog } from '@/testing/madeUpLog';
import { records, reminder, vehicle } from '@/testing/records';

import { launchOptions } from './chromium';
import { serveBuild } from './serve';

async function main() {
  const server = await serveBuild();
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({
    viewport: { width: 390, height: 780 },
    deviceScaleFactor: 1.5,
    locale: 'en-US',
  });
  await page.clock.install({ time: new Date('2026-06-21T12:00:00Z') });
  await page.goto(server.url);
  const app = new Driver(page);
  async function take(name: string) {
    await page.evaluate(() => document.fonts.ready);
    await page.waitForTimeout(300);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  const fillUps = madeUpLog(36, 2026).map((row, i) => ({
    ...row,
    missedBefore: false,
    isPartial: row.isPartial && i < 35,
  }));
  const odometer = Math.round(Number(fillUps[35]!.odometer));
  const reminders = [
    reminder({ lastDone: { odometer: String(odometer - 9200) }, intervalMonths: 12 }),
    reminder({ title: 'Inspection', intervalDistance: null, intervalMonths: 12, lastDone: { date: '2025-06-12' } }),
    reminder({ title: 'Tires', intervalDistance: 40000, lastDone: { odometer: '21000', date: '2025-10-20' } }),
  ];
  await app.load(records({ vehicles: [vehicle({ currency: '€' })], fillUps, reminders }));
  await take('log');
  await app.enterFillUp({ odometer: String(odometer + 512), volume: '31.4', pricePerUnit: '1.759' });
  await take('fill-up');
  await app.press('Back', 'Discard');
  for (const tab of ['Stats', 'Trend', 'Reminders']) {
    await page.emulateMedia({ colorScheme: tab === 'Trend' ? 'dark' : 'light' });
    await app.tab(tab);
    await take(tab.toLowerCase());
  }
  await browser.close();
  server.close();
}

void main();
