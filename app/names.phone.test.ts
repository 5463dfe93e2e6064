import { screen } from '@testing-library/react-native';

import { addFillUp, launch, press, rows, shows, type } from '@/testing/phone';
import { fillUp, records, vehicle, weekly } from '@/testing/records';

const hasField = (label) => screen.queryByLabelText(label) !== null;

/** 600 km on 42 L of petrol at 1.80, and 400 km on 40 L of E85 at 1.00, in turn. */
const flexFuel = (count) =>
  Array.from({ length: count }, (_, i) =>
    fillUp(
      `2026-03-${10 + i}`,
      500 * i + (i % 2) * 100,
      i % 2 ? 42 : 40,
      i % 2 ? { fuel: 'E85', pricePerUnit: '1.00' } : { fuel: 'Petrol' },
    ),
  );

test('names stay out of sight until they are used, and then the last fuel is filled in where it is seen', async () => {
  const database = await launch(records({ fillUps: weekly(40) }));
  await press('Add fill-up');
  expect(['Date', 'Fuel', 'Station'].map(hasField)).toEqual([true, false, false]);
  await press('More details', 'Diesel');
  await type({
    Odometer: '10500',
    Volume: '30',
    Price: '1.80',
    Station: 's'.repeat(41),
    Note: 'By the river, after the long drive home',
  });
  await press('Save');
  expect(shows('Use at most 40 characters. This has 41.')).toBe(true);
  await type({ Station: ' Shell ' });
  await press('Save');
  expect(rows()[0]).toHaveTextContent(/LShell · By the river, after the long dri…$/);
  await press('Add fill-up');
  expect([shows('Blue hatch · Diesel'), hasField('Fuel'), hasField('Station')]).toEqual([true, true, false]);
  await press('Back');
  await addFillUp('11000', '30');
  expect(database.records.fillUps.slice(1)).toMatchObject([
    { fuel: 'Diesel', station: 'Shell' },
    { fuel: 'Diesel', station: null },
  ]);
  await press('Stats');
  expect([shows('Fuels'), shows('Stations')]).toEqual([false, false]);
});

test('another vehicle does not get this one’s fuel', async () => {
  await launch(records({ vehicles: [vehicle(), vehicle({ id: 'van', name: 'Van' })], fillUps: flexFuel(2) }));
  await press('Add fill-up', 'Change vehicle', 'Van');
  expect([shows('Van'), shows(/E85/)]).toEqual([true, false]);
});

test('a driver who alternates is asked nothing, and learns at what price ethanol pays', async () => {
  const database = await launch(records());
  for (const { odometer, volume, pricePerUnit, fuel } of flexFuel(7)) {
    await press('Add fill-up');
    if (!hasField('Fuel')) await press('More details');
    await type({ Odometer: odometer, Volume: volume, Price: pricePerUnit, Fuel: fuel });
    await press('Save');
  }
  expect(database.records.fillUps).toHaveLength(7);
  expect(rows()[0]).toHaveTextContent(/PetrolThis tank ran on E85$/);
  await press('Stats', 'km/L', /^E85/);
  expect(screen.getAllByTestId('fuel-row').map((row) => row.props.accessibilityLabel)).toEqual([
    expect.stringMatching(/^Petrol, 14.3 .*, 3 tanks, \$0.126\/km$/),
    expect.stringMatching(
      /^E85, 10.0 .*, 3 tanks, \$0.100\/km, E85 pays below \$1.26 a litre while Petrol is \$1.80. It used 42.9% more/,
    ),
  ]);
  expect(['1,200 ÷ 120 = 10.0 km/L', '120 ÷ 1,200 × 1.00 = $0.100'].map(shows)).toEqual([true, true]);
});

test('the last price is that of the fuel, and few tanks show no clear difference', async () => {
  await launch(records({ fillUps: flexFuel(4) }));
  await press('Add fill-up', 'Petrol', 'Last 1.80', 'Back', 'Discard', 'Stats');
  expect(shows(/^It used 42.9% more fuel per km than Petrol. Your log shows no clear difference yet.$/)).toBe(true);
});

test('a misspelt station is renamed on all its fill-ups, with Undo', async () => {
  const before = records({ fillUps: weekly(40, 30, 30).map((row, i) => ({ ...row, station: i ? 'Shel' : 'Shell' })) });
  const database = await launch(before);
  await press('Stats', 'Shel, $108.00, 2 fill-ups, Last paid $1.80 per L on Mar 15, 2026');
  await type({ Station: 'Shell' });
  await press('Save');
  expect(database.records.fillUps.map(({ station }) => station)).toEqual(['Shell', 'Shell', 'Shell']);
  await press('Undo');
  expect(database.records).toEqual(before);
});

test('a search adds its matches up, and follows an edit of one', async () => {
  await launch(records({ fillUps: flexFuel(5) }));
  await press('Search');
  await type({ 'Search fill-ups': 'e85' });
  expect(screen.getByTestId('search-total')).toHaveTextContent('2 fill-ups · 84 L · $84.00');
  await press(/^Mar 13, 2026/);
  await type({ Fuel: 'Petrol' });
  await press('Save');
  expect(screen.getByTestId('search-total')).toHaveTextContent('1 fill-up · 42 L · $42.00');
});

test('AdBlue among diesel is offered as an expense, which leaves the fill-ups alone', async () => {
  const database = await launch(records({ fillUps: weekly(40) }));
  await press('Add fill-up', 'More details');
  await type({ Odometer: '10200', Volume: '10', Price: '0.90', Fuel: 'AdBlue' });
  await press('Save', 'Save as an expense');
  expect(database.records).toMatchObject({
    fillUps: [{ volume: '40' }],
    services: [{ title: 'AdBlue', odometer: '10200', cost: '9.00', note: '10 L' }],
  });
});
