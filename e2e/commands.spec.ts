import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { test as base, expect } from '@playwright/test';

import { Driver } from './driver';

// The other browser tests use the exported build. These run the development server, as the README and docs say to.

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

const test = base.extend({
  /** Runs an npm command that starts a server, and gives the address that it prints and all its output. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  serve: async ({}, provide) => {
    let command;
    await provide(async (...words) => {
      const env = { ...process.env, BROWSER: 'none' };
      command = spawn('npm', [...words, '--port', await freePort()], { env, detached: true });
      let output = '';
      for (const stream of [command.stdout, command.stderr]) stream.on('data', (text) => (output += text));
      const address = () => /http:\/\/localhost:\d+/.exec(output)?.[0];
      await expect.poll(address, { timeout: 120_000 }).toBeDefined();
      return { address: address(), output: () => output };
    });
    process.kill(-command.pid);
  },
});

test.describe.configure({ timeout: 600_000 });

test('`npm start` serves an app that adds a vehicle and saves a fill-up', async ({ serve, page }) => {
  const { address, output } = await serve('start', '--');
  const app = new Driver(page);
  await page.goto(address, { timeout: 0 });
  await expect(app.text('Start with your vehicle')).toBeVisible({ timeout: 120_000 });
  await app.addVehicle('Blue hatch', 'km', 'L');
  await app.addFillUp({ odometer: '10000', volume: '40', pricePerUnit: '1.80' });
  await app.reload();
  await expect(app.rows).toHaveText([/\$72\.00/], { timeout: 60_000 });
  expect(output()).not.toMatch(/WARN|ERROR/);
});

test('`npm run go` gives Expo Go one bundle, so that it has every language', async ({ serve, request }) => {
  const { address } = await serve('run', 'go', '--', '--localhost');
  const headers = { 'expo-platform': 'android', accept: 'application/expo+json' };
  const { launchAsset } = await (await request.get(address, { headers, timeout: 60_000 })).json();
  const { pathname, searchParams } = new URL(launchAsset.url);
  expect(pathname).toMatch(/\.bundle$/);
  expect(searchParams.get('lazy')).not.toBe('true');
});
