import { fillUp, records, vehicle, weekly } from '@/testing/records';

import { expect, test } from './fixtures';
import { catalogueOf, Speaker } from './speaker';

const USUAL = records({ vehicles: [vehicle({ tankCapacity: '40' })], fillUps: weekly(40, 30, 30, 30) });
const liveLine = (app) => app.page.getByTestId('live-line');

test('a usual fill-up is one tap, three numbers and Save', async ({ app, page }) => {
  await app.load(USUAL);
  await app.press('Add fill-up');
  await expect(app.field('Odometer')).toBeFocused();
  await expect(app.text('Previous: 11,500 km on Mar 22, 2026')).toBeVisible();
  await page.keyboard.type('12000\n30\n1,80');
  await expect(liveLine(app)).toHaveText('This tank: 6.0 L/100km · 500 km on 30 L');
  await expect(app.workedOutPrice).toHaveText('54.00');
  await app.button('Save').dblclick();
  expect((await app.stored()).fillUps).toHaveLength(5);
});

for (const [heading, entry, detail, ...fixes] of [
  ['Over tank capacity', { odometer: '12250', volume: '45' }, '45 L is more than the tank’s 40 L'],
  ['Possible duplicate', { date: '2026-03-22', odometer: '11500', volume: '2' }, 'count as one'],
  [
    'Odometer jump',
    { odometer: '120000', volume: '30', isPartial: true },
    '108,500 km past',
    'It was 12,000 km',
    'Open the one at 11,500 km',
  ],
  [
    'Unusual tank',
    { odometer: '11700', volume: '30' },
    'previous fill-up may have been partial',
    'Mark Mar 22, 2026, at 11,500 km, as partial',
    'Open the one at 11,500 km',
  ],
  [
    'Unusual price',
    { odometer: '12000', volume: '30', pricePerUnit: '0.18' },
    '$0.18 per L is far from your usual $1.80',
    'It was $1.80 per L',
  ],
]) {
  test(`warning: ${heading}`, async ({ app }) => {
    await app.load(USUAL);
    await app.enterFillUp(entry);
    await app.press('Save');
    await expect(app.dialog).toContainText(`Check this fill-up${heading}`);
    await expect(app.dialog).toContainText(detail);
    await expect(app.dialog.getByRole('button')).toHaveText([...fixes, 'Save anyway', 'Go back']);
    await app.press('Go back');
    await expect(app.field('Volume')).toHaveValue(entry.volume);
    await app.finish('Save', 'Save anyway');
    await expect(app.rows).toHaveCount(5);

    await app.rows.first().click();
    await app.field('Note').fill('No figure changes, so nothing warns');
    await app.finish('Save');
  });
}

for (const [answer, row] of [
  ['Mark as partial', /Partial.*Counts toward the next full tank/],
  ['Mark as missed', /Starting point after a missed fill-up/],
]) {
  test(`a tank that is too good offers "${answer}"`, async ({ app }) => {
    await app.load(USUAL);
    await app.enterFillUp({ odometer: '12500', volume: '30' });
    await app.finish('Save', answer);
    await expect(app.rows.first()).toContainText(row);
  });
}

test('marking a tank does not wave another warning through', async ({ app }) => {
  await app.load(USUAL);
  await app.enterFillUp({ odometer: '12500', volume: '30', pricePerUnit: '0.18' });
  await app.press('Save', 'Mark as partial');
  await expect(app.dialog).toContainText('Check this fill-upUnusual price');
  await app.press('Go back');
  await expect(app.toggle('Partial')).toBeChecked();
});

test('above a keypad, the three numbers, Partial, the live line and Save are all in sight', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 520 });
  await app.load(USUAL);
  await app.enterFillUp({ odometer: '12000', volume: '30' });
  const parts = [
    ...['Odometer', 'Volume', 'Price'].map((name) => app.field(name)),
    app.toggle('Partial'),
    liveLine(app),
    app.button('Save'),
  ];
  for (const part of parts) await expect(part).toBeInViewport({ ratio: 1 });
  await expect(app.field('Volume')).toHaveCSS('font-size', '24px');

  await app.field('Note').fill('word '.repeat(60));
  await app.field('Odometer').focus();
  await app.press('Save');
  await expect(app.text(/^Use at most 200/)).toBeInViewport({ ratio: 1 });
});

test('on a small phone, the answers to a long question are in sight', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.load(USUAL);
  await app.enterFillUp({ odometer: '120000', volume: '300', pricePerUnit: '0.18' });
  await app.press('Save');
  for (const name of ['Save anyway', 'Go back']) await expect(app.button(name)).toBeInViewport({ ratio: 1 });
});

test.describe('in Britain', () => {
  test.use({ locale: 'en-GB' });

  test('a price in pence costs what the pump says', async ({ app }) => {
    await app.addVehicle('Mini');
    await app.enterFillUp({ odometer: '100', volume: '40.12', pricePerUnit: '142.9' });
    await app.choose('Total');
    await app.finish('142.9p a litre', 'Save');
    await app.addFillUp({ odometer: '500', volume: '40.12', pricePerUnit: '142.9' });
    await app.addFillUp({ odometer: '900', volume: '40.12', pricePerUnit: '142.9p' });
    await expect(app.rows).toContainText(Array(3).fill('£57.33'));
  });
});

test('turning a full into a partial and back', async ({ app }) => {
  await app.load(records({ fillUps: weekly(40, 30, 40) }));
  await app.rows.nth(1).click();
  await app.toggle('Partial').click();
  await expect(liveLine(app)).toContainText('Counts in the tank of Mar 15, 2026: 7.0 L/100km');
  await app.finish('Save');
  await expect(app.rows).toContainText([/7.0\sL\/100km.*1,000\skm on 70\sL/, 'Partial', 'Starting point']);
  await app.rows.nth(1).click();
  await app.toggle('Partial').press(' ');
  await app.finish('Save');
  await expect(app.rows).toContainText(['8.0 L/100km', '6.0 L/100km', 'Starting point']);
});

test('deleting the baseline makes the next full fill-up the baseline', async ({ app }) => {
  await app.load(records({ fillUps: [...weekly(40, 30, 40), fillUp('2026-03-04', 10200, 9, { isPartial: true })] }));
  await app.rows.last().click();
  await app.finish('Delete', 'Delete');
  await expect(app.rows).toContainText(['8.0 L/100km', 'Starting point', 'Not counted: before the first full tank']);
});

test('the Log says what waiting partials are waiting for', async ({ app }) => {
  await app.load(records());
  await app.addFillUp({ odometer: '100', volume: '5', isPartial: true });
  await expect(app.text('5 more fill-ups will give an estimate')).toBeVisible();
  await app.addFillUp({ odometer: '300', volume: '30' });
  await app.addFillUp({ odometer: '450', volume: '8.5', isPartial: true });
  await expect(app.text('150 km and 8.5 L so far')).toBeVisible();
  await expect(app.text(/Economy shows at the next full tank/)).toBeVisible();
  await app.addFillUp({ odometer: '1450', volume: '9', isPartial: true, missedBefore: true });
  await expect(app.rows.first()).toContainText('Not counted: missed fill-up');
  await expect(app.text(/^Not counted: missed/)).toHaveCount(1);
});

test('a back-dated receipt follows its date, and offers to clear the missed mark', async ({ app }) => {
  await app.load(records({ fillUps: [...weekly(40), fillUp('2026-03-15', 11000, 35, { missedBefore: true })] }));
  await app.enterFillUp({ date: '2026-03-08', odometer: '10500', volume: '30' });
  await expect(app.text('Previous: 10,000 km on Mar 1, 2026')).toBeVisible();
  await app.press('Save');
  await expect(app.dialog).toContainText('500 km on 35 L, 7.0 L/100km');
  await app.finish('Clear the mark');
  await expect(app.rows).toContainText(['7.0 L/100km', '6.0 L/100km', 'Starting point']);
});

test('a marked fill-up that is moved past the next one leaves its gap marked', async ({ app }) => {
  const later = [fillUp('2026-04-01', 11500, 30, { missedBefore: true }), fillUp('2026-04-08', 12000, 30)];
  await app.load(records({ fillUps: [...weekly(40, 30), ...later] }));
  await app.rows.nth(1).click();
  await app.field('Date').fill('2026-04-15');
  await app.field('Odometer').fill('12500');
  await app.finish('Save');
  await expect(app.rows.nth(1)).toContainText(/12,000\skm.*Starting point after a missed fill-up/);
});

test('the other row shows a stored price at the edited volume, and takes along one that was typed in the wrong row', async ({
  app,
}) => {
  await app.load(records({ fillUps: weekly(30) }));
  await app.rows.first().click();
  await app.field('Volume').fill('40');
  await app.choose('Total');
  await expect(app.field('Price')).toHaveValue('72.00');
  await app.choose('Per unit');
  await expect(app.field('Price')).toHaveValue('1.80');
  await app.field('Price').fill('70');
  await app.choose('Total');
  await expect(app.workedOutPrice).toHaveText('1.75');
});

test('a total stays as entered through later edits, and the next fill-up starts on Total', async ({ app }) => {
  await app.load(records());
  await app.addFillUp({ odometer: '100', volume: '62.93', totalCost: '83.00' });
  await app.rows.first().click();
  await expect(app.workedOutPrice).toHaveText('1.319');
  await app.field('Volume').fill('50');
  await expect(app.workedOutPrice).toHaveText('1.66');
  await app.finish('Save');
  await expect(app.rows.first()).toContainText('$83.00');
  await app.press('Add fill-up');
  await expect(app.radio('Total')).toBeChecked();
});

test('leaving with changes asks first, in the app and in the browser', async ({ app, page }) => {
  await app.load(records());
  await app.press('Add fill-up', 'Back', 'Add fill-up');
  await app.field('Odometer').fill('5');
  await app.press('Back', 'Keep editing');
  await expect(app.field('Odometer')).toHaveValue('5');
  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE', timezoneId: 'Europe/Berlin' });

  test('numbers are read and written the German way', async ({ app: { page } }) => {
    const app = new Speaker(page, catalogueOf('de'), 'de-DE');
    await app.addVehicle('Golf');
    await app.addFillUp({ date: '2026-03-01', odometer: '10.000', volume: '40', pricePerUnit: '1,799' });
    await app.enterFillUp({ date: '2026-03-08', odometer: '10.250,4', volume: '15,65', pricePerUnit: '1.799' });
    await expect(app.workedOutPrice).toHaveText('28,15');
    await app.finish('Save');
    await expect(app.rows.first()).toContainText(
      '6,3 L/100km 8. März 202628,15 €10.250,4 km (+250,4) · 15,65 L1,799 €/L',
    );
    await app.rows.first().click();
    await expect(app.field('Price')).toHaveValue('1,799');
  });
});

test.describe('on an evening in Chicago', () => {
  test.use({ timezoneId: 'America/Chicago', now: '2026-05-02T02:00:00Z' });

  test('today is still the local day', async ({ app }) => {
    await app.load(records());
    await app.enterFillUp({ odometer: '100', volume: '30' });
    await expect(app.field('Date')).toHaveValue('2026-05-01');
    await app.field('Date').fill('2026-05-02');
    await app.press('Save');
    await expect(app.text('Date can’t be in the future')).toBeVisible();
    await expect(app.field('Date')).toBeFocused();
    await app.field('Date').fill('2026-05-01');
    await expect(app.text('Date can’t be in the future')).toBeHidden();
    await app.finish('Save');
    await expect(app.rows.first()).toContainText('May 1, 2026');
  });
});

test('a rider buys by money, above a keypad', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 520 });
  const last = fillUp('2026-03-01', 100, 2, { totalCost: '208' });
  await app.load(records({ vehicles: [vehicle({ currency: '₹' })], fillUps: [last] }));
  await app.press('Add fill-up');
  await page.keyboard.type('190\n\n200');
  await expect(app.field('Price per unit')).toHaveValue('104.00');
  for (const part of [page.getByPlaceholder('1.923'), app.text(/^Partial$/)])
    await expect(part).toBeInViewport({ ratio: 1 });
  await app.finish('Save');
  await expect(app.rows.first()).toContainText('₹200.00190 km (+90) · 1.923 L₹104.00/L');
});
