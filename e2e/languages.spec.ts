import { expect, test } from './fixtures';
import { layoutFaults } from './layoutFaults';
import { catalogueOf, Speaker, withWords } from './speaker';
import { OWN_TEXT, tour } from './tour';

test.describe.configure({ timeout: 300_000 });
test.use({ viewport: { width: 320, height: 568 } });

const CATALOGUE = /\/(en|en-GB|de|es|es-419|fr|id|ja|pt-BR)-[0-9a-f]+\.js$/;
const wordsIn = (text) => text.toLowerCase().match(/\p{Script=Latin}{2,}/gu) ?? [];

/** Runs in the page. All that is read out or shown, but for the system's own wording of a failure. */
function textOnScreen() {
  const root = document.querySelector('[role="dialog"]') ?? document.body;
  const shown = [...root.querySelectorAll('[aria-label], [placeholder]')].filter((element) =>
    element.checkVisibility({ visibilityProperty: true }),
  );
  const labels = shown.map((element) => `${element.ariaLabel ?? ''} ${element.placeholder ?? ''}`);
  return [root.innerText, ...labels].join('\n').replace(/Error.*no_such_column/g, '');
}

/** Runs in the page. The words that had to be broken across two lines, and the numbers that were parted from their units. */
function brokenWords() {
  const walker = document.createTreeWalker(
    document.querySelector('[role="dialog"]') ?? document.body,
    NodeFilter.SHOW_TEXT,
  );
  const broken = [];
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!node.parentElement.checkVisibility({ visibilityProperty: true })) continue;
    for (const { 0: word, index } of [
      ...node.textContent.matchAll(/\p{Script=Latin}{2,}/gu),
      ...node.textContent.matchAll(/\d[\s\u2060]?(\w\w\sgal|gal\s\w\w|mpg\s?\(|km\/L|(km|mi|L|gal)\b|[%日年]|か月)/giu),
    ]) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1 && !word.startsWith('WW'))
        broken.push(word);
    }
  }
  return broken;
}

/** Every word must be the catalogue's, a month's or the driver's own. */
async function tourIn(page, locale, catalogue) {
  const months = Array.from({ length: 12 }, (_, i) =>
    ['long', 'short'].flatMap((month) =>
      [{ month }, { month, day: 'numeric', year: 'numeric' }].map((form) =>
        new Date(2026, i, 15).toLocaleDateString(locale, form),
      ),
    ),
  );
  const known = new Set(wordsIn(`${OWN_TEXT} ${months} Fuel Log`));
  for (const { tokens } of catalogue.values())
    withWords(tokens, (text) => wordsIn(text).forEach((word) => known.add(word)));
  await tour(new Speaker(page, catalogue, locale), async (name) => {
    expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
    // A long name may be clipped in the middle of a word.
    const text = (await page.evaluate(textOnScreen)).replace(/\p{L}+…/gu, '');
    expect
      .soft(
        wordsIn(text).filter((word) => !known.has(word)),
        name,
      )
      .toEqual([]);
    expect.soft(await page.evaluate(brokenWords), name).toEqual([]);
  });
}

for (const locale of (process.env.LANGUAGES ?? 'ja-JP').split(',')) {
  test.describe(locale, () => {
    test.use({ locale });

    test('only its catalogue is loaded, and nothing is cut off, broken or left in English', async ({
      app: { page },
    }) => {
      const language = await page.locator('html').getAttribute('lang');
      const loaded = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
      expect(locale.split('-')[0]).toBe(language.split('-')[0]);
      expect(
        [...new Set(loaded.flatMap((name) => CATALOGUE.exec(name)?.[1] ?? []))].filter(
          (one) => !language.startsWith(one),
        ),
      ).toEqual([]);
      await tourIn(page, locale, catalogueOf(language));
    });
  });
}

test.describe('each message in whichever language makes it longest', () => {
  test.use({ locale: 'de-DE' });

  test('has nothing cut off, broken or left in English', async ({ app, page }) => {
    const catalogues = ['de', 'es', 'es-419', 'fr', 'id', 'pt-BR'].map(catalogueOf);
    const lengthOf = ({ tokens }) => JSON.stringify(tokens).length;
    const entries = [...catalogues[0].keys()].map((id) => [
      id,
      catalogues.map((catalogue) => catalogue.get(id)).sort((a, b) => lengthOf(b) - lengthOf(a))[0],
    ]);
    // It is served in the place of the German catalogue, which is one call of JSON.parse.
    const messages = JSON.stringify(Object.fromEntries(entries.map(([id, { tokens }]) => [id, tokens])));
    await page.route(CATALOGUE, async (route) => {
      const code = await (await route.fetch()).text();
      await route.fulfill({
        contentType: 'text/javascript',
        body: `((JSON) => {${code}\n})({ parse: () => (${messages}) })`,
      });
    });
    await app.reload();
    await tourIn(page, 'de-DE', new Map(entries));
  });
});
