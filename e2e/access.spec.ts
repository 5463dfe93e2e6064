import { source as axeSource } from 'axe-core';

import { Driver } from './driver';
import { expect, test } from './fixtures';
import { layoutFaults } from './layoutFaults';
import { catalogueOf, Speaker } from './speaker';
import { tour } from './tour';

test.describe.configure({ timeout: 300_000 });

/** Runs axe. With `rules`, only those. */
async function violations(page, ...rules) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axeSource);
  const options = { reporter: 'no-passes', ...(rules.length > 0 && { runOnly: rules }) };
  const results = await page.evaluate((given) => window.axe.run(given), options);
  return results.violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** The two palettes differ only in colour, so one gets every rule and the other the rules about colour. */
async function violationsInBothPalettes(page) {
  const inLight = await violations(page);
  await switchPalette(page, 'dark');
  const inDark = await violations(page, 'color-contrast', 'link-in-text-block');
  await switchPalette(page, 'light');
  return [...inLight, ...inDark];
}

async function switchPalette(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  const ground = page.locator('[role="main"]').locator('xpath=../..');
  await expect(ground).toHaveCSS('background-color', colorScheme === 'dark' ? 'rgb(15, 15, 22)' : 'rgb(242, 242, 247)');
}

/** Stats' figures are the longest that a driver is likely to have. Each must still be on one line. */
async function checkLayout(app, name) {
  expect.soft(await app.page.evaluate(layoutFaults), name).toEqual([]);
  if (!name.startsWith('Stats')) return;
  await expect(app.stat('yearly')).toHaveText(/^IDR\s\d\d,\d{3},\d{3}$/);
  const figures = await app.page
    .getByTestId(/^stat-/)
    .evaluateAll((all) => all.map((one) => one.clientHeight / parseFloat(one.style.fontSize)));
  expect(Math.max(...figures), 'lines in a figure').toBeLessThan(1.5);
}

test('the palette follows the system live, and the page is dark before the app has loaded', async ({ app, page }) => {
  const title = app.text('Start with your vehicle');
  await expect(title).toHaveCSS('color', 'rgb(26, 26, 46)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(title).toHaveCSS('color', 'rgb(242, 242, 247)');
  await page.route('**/*.js', (route) => route.fulfill({ contentType: 'text/javascript', body: '' }));
  await app.reload();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(15, 15, 22)');
});

test.describe('at 320x568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('no screen has an axe violation in either palette, or anything too small, cut off or overlapping', async ({
    app,
    page,
    context,
    url,
  }) => {
    await tour(new Speaker(page, catalogueOf('en')), async (name) => {
      await checkLayout(app, name);
      expect.soft(await violationsInBothPalettes(page), name).toEqual([]);
    });
    const second = new Driver(await context.newPage());
    await second.page.goto(url);
    await second.button('Retry').waitFor();
    expect(await violationsInBothPalettes(second.page)).toEqual([]);
  });

  test('with text at 200%, nothing is too small, cut off or overlapping', async ({ app, page, context }) => {
    const session = await context.newCDPSession(page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await app.reload();
    await expect(app.text('Add vehicle')).toHaveCSS('font-size', '32px');
    await tour(new Speaker(page, catalogueOf('en')), (name) => checkLayout(app, name));
  });
});
