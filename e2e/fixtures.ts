import { test as base, expect } from '@playwright/test';

import { serveBuild } from '@/scripts/serve';

import { Driver } from './driver';

export { expect };

export const test = base.extend({
  url: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const server = await serveBuild();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  /** The moment at which the page's clock starts, if not now. */
  now: [null, { option: true }],

  /** The freshly installed app. Its test fails on any console error or warning, and any request to another origin. */
  app: async ({ page, context, url, now }, provide) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => ['error', 'warning'].includes(message.type()) && problems.push(message.text()));
    context.on(
      'request',
      (request) => new URL(request.url()).origin !== new URL(url).origin && problems.push(request.url()),
    );
    if (now) await page.clock.install({ time: new Date(now) });
    await page.goto(url);
    const app = new Driver(page);
    await page.getByRole('tab').first().waitFor();
    await provide(app);
    expect(problems.filter((text) => !text.includes('blocked by Playwright'))).toEqual([]);
  },
});

/** Makes the next transaction fail at its last step, inside the real SQLite. */
export function failNextCommit(page) {
  return page.evaluate(() => {
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      if (message.data?.source !== 'COMMIT') return post.call(this, message);
      Worker.prototype.postMessage = post;
      return post.call(this, { ...message, data: { ...message.data, source: 'SELECT no_such_column' } });
    };
  });
}

/** Leaves time for a write that the screen does not wait for, by queueing one behind it that it does. */
export async function reloadWhenStored(app) {
  await app.press(/switch vehicle$/, 'Manage vehicles');
  await app
    .text(/ fill-ups?$/)
    .first()
    .click();
  await app.finish('Save');
  await app.reload();
}
