import { records } from '@/testing/records';

import { expect, test } from './fixtures';

test.use({ isMobile: true, hasTouch: true });

test('in an iPhone’s tab, installing comes first, and a log is carried over by a backup', async ({ app, page }) => {
  await expect(app.button('Install')).toBeHidden();
  await page.addInitScript(() => (navigator.standalone = false));
  await app.reload();
  await expect(app.text(/can be erased after a week/)).toBeVisible();
  await app.press('Install');
  await expect(app.dialog).toContainText(/Add to Home Screen.*add your vehicle/);
  await app.press('OK');

  await app.addVehicle('Blue hatch');
  await app.press('Settings', /^Install/);
  const download = page.waitForEvent('download');
  await app.dialog.getByRole('button', { name: 'Save backup' }).click();
  expect((await download).suggestedFilename()).toMatch(/^fuel-log-.*json$/);
  await expect(app.dialog).toContainText(/Add to Home Screen.*Restore backup/);
});

test('a form keeps clear of the notch, the home bar and the keyboard, and its fields are too large to zoom', async ({
  app,
  page,
  context,
}) => {
  await app.load(records());
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await app.reload();
  await app.press('Add fill-up', 'More details');
  const bottomOfSave = () =>
    app
      .button('Save')
      .boundingBox()
      .then(({ y, height }) => y + height);
  expect((await app.button('Back').boundingBox()).y).toBeGreaterThan(47);
  expect(await bottomOfSave()).toBeLessThan(844 - 34);
  const sizes = await page
    .locator('input:not([type=checkbox]), textarea')
    .evaluateAll((all) => all.map((one) => parseFloat(getComputedStyle(one).fontSize)));
  expect(Math.min(...sizes)).toBeGreaterThanOrEqual(16);

  // As iOS reports its keyboard.
  await app.field('Note').focus();
  await page.evaluate(() => {
    Object.defineProperty(visualViewport, 'height', { value: 500 });
    visualViewport.dispatchEvent(new Event('resize'));
  });
  await expect.poll(bottomOfSave).toBeLessThan(500);
  expect((await app.field('Note').boundingBox()).y).toBeLessThan(await bottomOfSave());
});
