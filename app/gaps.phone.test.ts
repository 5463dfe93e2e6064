import { screen } from '@testing-library/react-native';

import { NO_PRICE } from '@/domain/log/price';
import { launch, logSummary, press, rows, shows, stat, textOf, type } from '@/testing/phone';
import { fillUp, records, weekly } from '@/testing/records';

const liveLine = () => screen.getByTestId('live-line');
const partials = (count) => weekly(...Array(count).fill(25)).map((row) => ({ ...row, isPartial: true }));

test('an empty odometer is an error until “No reading” says that it is meant', async () => {
  const database = await launch(records({ fillUps: weekly(40, 30) }));
  await press('Add fill-up');
  await type({ Volume: '33', Price: '1.80' });
  await press('Save');
  expect([shows('Enter a number'), database.records.fillUps.length]).toEqual([true, 2]);
  await press('No reading');
  expect(shows('Enter a number')).toBe(false);
  expect(liveLine()).toHaveTextContent('With no reading, its fuel counts toward the next full tank');
  await press('Save');
  expect(database.records.fillUps[2]).toMatchObject({ odometer: null, volume: '33', isPartial: false });
  expect(rows()[0]).toHaveTextContent(/No reading · 33 L.*Counts toward the next full tank/);
});

test('a reading can be added later, and clearing it again is an error, not a silent removal', async () => {
  const database = await launch(records({ fillUps: [...weekly(40, 30), fillUp('2026-03-15', null, 33)] }));
  await press(/No reading/);
  await type({ Odometer: '1' });
  await type({ Odometer: '' });
  await press('Save');
  expect(shows('Enter a number')).toBe(true);
  await type({ Odometer: '11000' });
  await press('Save');
  expect([database.records.fillUps[2].odometer, logSummary()]).toEqual(['11000', 'Latest 6.6 · Average 6.3']);
});

test('removing a reading merges two tanks, which the editor says and the working lists', async () => {
  await launch(records({ fillUps: weekly(40, 30, 35) }));
  await press(/10,500 km/);
  await type({ Odometer: '' });
  await press('No reading');
  expect(liveLine()).toHaveTextContent('Counts in the tank of Mar 15, 2026: 6.5 L/100km');
  await press('Save', 'Stats', /^Latest tank/, 'km/L');
  expect([textOf(stat('latest')), shows('Mar 8, 2026 · No reading')]).toEqual(['15.4', true]);
});

test('a possible duplicate can be dropped from the list of fill-ups to check', async () => {
  const logged = weekly(40, 30, 31);
  const database = await launch(records({ fillUps: [...logged, fillUp('2026-03-16', null, 31)] }));
  await press('1 fill-up to check', 'Keep only the one with a reading');
  expect(database.records.fillUps).toEqual(logged);
});

test('a rider who never fills up is told when one more fill-up brings an estimate', async () => {
  await launch(records({ fillUps: partials(5) }));
  expect([shows('One more fill-up will give an estimate.'), shows(/Not counted|waiting/)]).toEqual([true, false]);
  await press('Stats');
  expect(screen.getByTestId('estimate-ahead')).toHaveTextContent(/^One more fill-up will give an estimate/);
});

test('the estimate outlives a first full tank, and Stats leads with it in every unit', async () => {
  await launch(records({ fillUps: [...partials(6), fillUp('2026-04-12', 13000, 30)] }));
  expect([logSummary(), shows(/Not counted|waiting/)]).toEqual(['Estimate: about 5.2', false]);
  await press('Stats', 'km/L');
  const ids = screen.getAllByTestId(/^stat-/).map(({ props }) => props.testID);
  expect(ids.slice(0, 3)).toEqual(['stat-estimate', 'stat-distance', 'stat-spend']);
  expect(stat('estimate')).toHaveTextContent('19.4');
  expect(stat('latest')).toHaveTextContent('Needs more fill-ups');
});

test('a year shows apart what was not logged, and each dash says what is missing', async () => {
  const log = [
    fillUp('2023-05-01', null, 30, NO_PRICE),
    fillUp('2024-07-04', 23_000, 31),
    fillUp('2026-01-04', 88_000, 32, { missedBefore: true }),
  ];
  await launch(records({ fillUps: log }));
  await press('Stats');
  expect(stat('year-distance')).toHaveTextContent('0');
  expect(shows('Plus 65,000 km not logged since July 2024.')).toBe(true);
  await press('Previous year', 'Previous year');
  expect(screen.getByTestId('year-card')).toHaveTextContent(
    /Spend–No pricesDistance–No readingsAverage–No full-to-full/,
  );
});
