import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { launch, logSummary, pickDate, press, shows, stat, type } from '@/testing/phone';
import { fillUp, records, service, vehicle, weekly } from '@/testing/records';

const asPartials = (fillUps, from = 0) => fillUps.map((row, i) => ({ ...row, isPartial: i >= from }));
const colourOf = (id) => StyleSheet.flatten(stat(id).props.style).color;
const spoken = (testID) =>
  screen.getAllByTestId(testID).map(({ props }) => props.accessibilityLabel ?? props['aria-label']);

test('a measured figure heads the Log and Stats over an estimate that covers less', async () => {
  await launch(records({ fillUps: asPartials(weekly(...Array(7).fill(30), ...Array(5).fill(40)), 7) }));
  expect(logSummary()).toBe('Latest 6.0 · Average 6.0');
  await press('Stats');
  expect(screen.getAllByTestId(/^stat-(latest|estimate)$/).map(({ props }) => props.testID)).toEqual([
    'stat-latest',
    'stat-estimate',
  ]);
});

test('the average is amber only in a unit in which the tank in doubt changes it', async () => {
  // With the tank of 15 L, 6.0 L/100km and 39.4 MPG. Without it, 6.0 and 39.2.
  const fillUps = weekly(...Array(50).fill(30), 15, ...Array(50).fill(30)).map((row, i) => ({
    ...row,
    date: `${1920 + i}-03-01`,
  }));
  await launch(records({ fillUps }));
  await press('Stats');
  expect([colourOf('average'), screen.getByRole('button', { name: /^Lifetime average.*Check: unusual tank/ })]).toEqual(
    [colourOf('worst'), expect.anything()],
  );
  await press('MPG (US)');
  expect(colourOf('average')).toBe(colourOf('best'));
  expect(colourOf('average')).not.toBe(colourOf('worst'));
});

test('a year holds its services, and says where fill-ups were missed inside it', async () => {
  const fillUps = [...weekly(40, 30, 30), fillUp('2026-04-20', 13000, 30, { missedBefore: true })];
  const services = [
    service({ date: '2026-03-10', odometer: null, cost: '600' }),
    service({ date: '2025-06-01', odometer: null, cost: '90' }),
  ];
  await launch(records({ fillUps, services }));
  await press('Stats');
  // 108 over 1,000 km of tanks, and 600 over 3,000 km.
  expect(shows(/^\$0.308 per km · fuel and 2 services/)).toBe(true);
  await press('All years');
  expect(spoken('year-row')).toEqual([
    expect.stringMatching(
      /\$834.00, \$0.308\/km, Fuel \$234.00, services \$600.00, Includes 2,000 km with missed fill-ups/,
    ),
    '2025, No fill-ups, $90.00, Fuel $0.00, services $90.00',
  ]);
  expect(spoken('all-time-row')[0]).toMatch(/\$924.00, \$0.308\/km/);
});

test('a rider who never fills to the top can compare what a kilometre costs', async () => {
  const rides = asPartials(weekly(9, 10, 10, 10, 10, 10)).map((row) => ({ ...row, vehicleId: 'bike' }));
  await launch(
    records({ vehicles: [vehicle(), vehicle({ id: 'bike', name: 'Bike' })], fillUps: [...weekly(40, 30), ...rides] }),
  );
  await press(/switch vehicle$/, 'Compare vehicles');
  const expected = [
    expect.stringMatching(/, \$0.108\/km$/),
    expect.stringMatching(/, about \$0.036\/km, Estimated, with no/),
  ];
  expect(spoken('compared-vehicle')).toEqual(expected);
  await press('Previous year');
  expect(spoken('compared-vehicle')).toEqual(expected);
});

test('a wrong year in the first row is mended in one tap', async () => {
  const [first, ...rest] = weekly(40, 30, 30, 30);
  await launch(records({ fillUps: [{ ...first, date: '2025-03-01' }, ...rest] }));
  await press('1 fill-up to check', 'Change Mar 1, 2025 to Mar 1, 2026', 'Done', 'Stats');
  // 162 in 21 days.
  expect(stat('yearly')).toHaveTextContent('$2,815.71');
});

test('a new fill-up with last year’s date is offered this year’s', async () => {
  const database = await launch(records({ fillUps: weekly(40, 30) }));
  await press('Add fill-up');
  await pickDate(new Date(2025, 2, 15, 12));
  await type({ Odometer: '11000', Volume: '30', Price: '1.80' });
  await press('Save', 'Change Mar 15, 2025 to Mar 15, 2026');
  expect(shows(/must increase/)).toBe(false);
  await press('Save');
  expect(database.records.fillUps[2].date).toBe('2026-03-15');
});
