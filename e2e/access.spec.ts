import { source as axeSource } from 'axe-core';

import { Driver } from './driver';
import { expect, test } from './fixtures';
import { layoutFaults } from './layoutFaults';
import { catalogueOf, Speaker } from './speaker';
import { tour } from './tour';

test.describe.configure({ timeout: 300_000 });

async function violations(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axeSource);
  const results = await page.evaluate(() => window.axe.run({ reporter: 'no-passes' }));
  return results.violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

for (const colorScheme of ['light', 'dark']) {
  test(`a full ${colorScheme} tour has no axe violation, logs nothing and requests nothing from another origin`, async ({
    app: { page },
    context,
    url,
  }) => {
    await page.emulateMedia({ colorScheme });
    await tour(new Speaker(page, catalogueOf('en')), async (name) => {
      await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
      expect.soft(await violations(page), name).toEqual([]);
    });
    const second = new Driver(await context.newPage());
    await second.page.emulateMedia({ colorScheme });
    await second.page.goto(url);
    await second.button('Retry').waitFor();
    expect(await violations(second.page)).toEqual([]);
  });
}

test('the palette follows the system live, and the page is dark before the app has loaded', async ({ app, page }) => {
  const title = app.text('Start with your vehicle');
  await expect(title).toHaveCSS('color', 'rgb(26, 26, 46)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(title).toHaveCSS('color', 'rgb(242, 242, 247)');
  await page.route('**/*.js', (route) => route.fulfill({ contentType: 'text/javascript', body: '' }));
  await page.reload();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(15, 15, 22)');
});

test.describe('at 320x568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const scale of [1, 2]) {
    test(`with text at ${scale * 100}%, nothing is too small, cut off or overlapping`, async ({
      app,
      page,
      context,
    }) => {
      const session = await context.newCDPSession(page);
      await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
      await page.reload();
      await expect(app.text('Add vehicle')).toHaveCSS('font-size', `${16 * scale}px`);
      await tour(new Speaker(page, catalogueOf('en')), async (name) => {
        await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
        expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
        if (!name.startsWith('Stats')) return;
        await expect(app.stat('yearly')).toHaveText(/^IDR\s\d\d,\d{3},\d{3}\.\d\d$/);
        const figures = await page
          .getByTestId(/^stat-/)
          .evaluateAll((all) => all.map((one) => one.clientHeight / parseFloat(one.style.fontSize)));
        expect(Math.max(...figures), 'lines in a figure').toBeLessThan(1.5);
      });
    });
  }
});
