import { AxeBuilder } from '@axe-core/playwright';

import { Driver } from './driver';
import { expect, test } from './fixtures';
import { tour } from './tour';

test.describe.configure({ timeout: 300_000 });

async function violations(page) {
  const results = await new AxeBuilder({ page }).analyze();
  return results.violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Runs in the page. Lists the controls that are too small, and the text that is cut off or lies over other text. */
function layoutFaults() {
  const root = document.querySelector('[role="dialog"]') ?? document.body;
  const faults = [];
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden="true"]');

  for (const control of root.querySelectorAll(
    'button, input, textarea, [role="radio"], [role="switch"], [role="tab"]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (isShown(control) && Math.min(width, height) < 43.9) faults.push(`small: ${control.ariaLabel}`);
  }

  const lines = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement: parent, textContent: text } = walker.currentNode;
    if (!text.trim() || !isShown(parent)) continue;
    const range = document.createRange();
    range.selectNode(walker.currentNode);
    const ancestors = [];
    for (let element = parent.parentElement; element; element = element.parentElement) ancestors.push(element);
    const scroller = ancestors.find((element) => getComputedStyle(element).overflowY === 'auto');
    // A space at the end of a wrapped line may hang over the edge.
    const slack = parseFloat(getComputedStyle(parent).fontSize) * 0.3;
    for (const box of range.getClientRects()) {
      const isOutside = (element) => {
        const { left, right, width } = element.getBoundingClientRect();
        return width > 0 && (box.left < left - slack || box.right > right + slack);
      };
      if (ancestors.some(isOutside) || (!scroller && box.bottom > innerHeight)) faults.push(`cut off: ${text}`);
      lines.push({ box, text, scroller, parent });
    }
  }
  for (const [i, a] of lines.entries()) {
    for (const b of lines.slice(i + 1)) {
      const shared = (start, end) => Math.min(a.box[end], b.box[end]) - Math.max(a.box[start], b.box[start]);
      const overlaps =
        a.parent !== b.parent &&
        a.scroller === b.scroller &&
        shared('left', 'right') > 2 &&
        shared('top', 'bottom') > 4;
      if (overlaps) faults.push(`overlap: ${a.text} / ${b.text}`);
    }
  }
  return faults;
}

for (const colorScheme of ['light', 'dark']) {
  test(`a full ${colorScheme} tour has no axe violation, logs nothing and requests nothing from another origin`, async ({
    app,
    page,
    context,
    url,
  }) => {
    await page.emulateMedia({ colorScheme });
    await tour(app, async (name) => {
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
      await tour(app, async (name) => {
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
