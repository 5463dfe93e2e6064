import { useLocales } from 'expo-localization';
import { printAsync } from 'expo-print';

import { deviceLocale } from '@/testing/locales';
import { madeUpLog } from '@/testing/madeUpLog';
import { launch, press, shows, stat } from '@/testing/phone';
import { fillUp, records, reminder, service, vehicle, weekly } from '@/testing/records';

const printed = () => printAsync.mock.lastCall[0].html;
const figure = (label) => new RegExp(`<dt>${label}</dt><dd><b>(.*?)</b>`).exec(printed())[1];
function rowsUnder(heading) {
  const table = printed().split(`<h2>${heading}</h2>`)[1].split('</table>')[0];
  return table
    .split('<tbody>')
    .slice(1)
    .map((row) => [...row.matchAll(/<td[^>]*>(.*?)<\/td>/g)].map(([, text]) => text));
}
const centsIn = (text) => Number(text.replace(/\D/g, ''));
const sumOf = (heading, column) => rowsUnder(heading).reduce((total, cells) => total + centsIn(cells[column]), 0);

const SERVICES = [
  service({ title: 'Oil change', date: '2025-11-03', cost: '120.00', note: 'Filter too' }),
  service({ title: 'Parking', date: '2026-02-03', cost: '4.50' }),
];

test('a report’s figures are those of Stats, and its rows add up to them', async () => {
  await launch(records({ fillUps: madeUpLog(70, 8, '2026-04-20'), services: SERVICES }));
  await press('Stats', 'Print report', '2026');
  for (const [label, id] of [
    ['Fuel', 'spend'],
    ['Services', 'services'],
    ['Running costs', 'running-costs'],
    ['Fuel cost per km', 'cost-per-distance'],
  ])
    expect(stat(`year-${id}`)).toHaveTextContent(figure(label));
  expect(stat('year-distance')).toHaveTextContent(figure('Distance').split(' ')[0], { exact: false });
  expect(stat('year-average')).toHaveTextContent(figure('Average').split(' ')[0], { exact: false });
  expect([sumOf('Months', 4), sumOf('Fill-ups', 4), sumOf('Months', 5)]).toEqual([
    centsIn(figure('Fuel')),
    centsIn(figure('Fuel')),
    450,
  ]);

  await press('Print report', 'All time');
  expect(stat('spend')).toHaveTextContent(figure('Fuel'));
  expect([rowsUnder('Fill-ups').length, sumOf('Fill-ups', 4), sumOf('Services', 3)]).toEqual([
    70,
    centsIn(figure('Fuel')),
    12450,
  ]);
});

test('gaps and doubts are marked, and a driver’s text stays text', async () => {
  const note = '<img src="x"> & co';
  const fillUps = [...weekly(40, 30, 30, 30, 10), fillUp('2026-04-20', 14000, 30, { missedBefore: true, note })];
  await launch(records({ vehicles: [vehicle({ name: '</title><b>' })], fillUps }));
  await press('Stats', 'Print report');
  expect(printed()).toMatch(/Includes 2,000 km with missed fill-ups[^]*Missed a fill-up[^]*Check: unusual tank/);
  expect(printed()).toContain('&#60;img src=&#34;x&#34;&#62; &#38; co');
  expect(printed()).not.toMatch(/<img|<\/title><b>/);
});

test('a buyer’s record has what is due next, and can leave out costs and titles', async () => {
  const reminders = [reminder({ id: 'brakes', title: 'Brakes' })];
  const services = [
    ...SERVICES,
    service({ reminderId: 'brakes', title: 'Brakes', date: '2026-01-05', odometer: '9000' }),
  ];
  await launch(records({ fillUps: weekly(40), services, reminders }));
  await press('Reminders', 'Service history', 'Print report', 'Print report');
  expect([figure('Cost'), rowsUnder('Due next')[0][1]]).toEqual(['$124.50', 'Next due at 19,000 km']);
  await press('Costs', 'Parking', 'Print report');
  expect(rowsUnder('Service history')).toEqual([
    ['Jan 5, 2026', 'Brakes', '9,000 km'],
    ['Nov 3, 2025', 'Oil change', '2,000 km', 'Filter too'],
  ]);
  expect(printed()).not.toMatch(/\$|Parking/);
});

test.each([
  ['en-US', 612, 'letter'],
  ['en-IE', 595, 'a4'],
])('the paper in %s is %i points wide', async (tag, width, size) => {
  useLocales.mockReturnValue([deviceLocale(tag)]);
  await launch(records({ fillUps: weekly(40) }));
  await press('Stats', 'Print report');
  expect(printAsync.mock.lastCall[0]).toMatchObject({ width, html: expect.stringContaining(`size: ${size}`) });
});

test.each([
  ['ERR_PRINT_INCOMPLETE', false],
  ['ERR_PDF_NOT_RENDERED', true],
])('%s is shown as a failure: %s', async (code, isShown) => {
  await launch(records({ fillUps: weekly(40) }));
  printAsync.mockRejectedValueOnce(Object.assign(new Error('No'), { code }));
  await press('Stats', 'Print report');
  expect(shows(/Couldn't print/)).toBe(isShown);
});
