import { screen } from '@testing-library/react-native';

import { addFillUp, launch, logSummary, press, rows, shows, stat, type, workedOutPrice } from '@/testing/phone';
import { fillUp, records, vehicle, weekly } from '@/testing/records';

const steady = (count) => weekly(...Array(count).fill(30));
const IN_POUNDS = [vehicle({ currency: '£' })];
const price = () => screen.getByLabelText('Price');

test('deleting a middle fill-up shows the tank that would remain, and offers to mark it as missed', async () => {
  await launch(records({ fillUps: steady(7) }));
  await press(/12,500 km/, 'Delete');
  expect(shows(/Without it, the tank would be 1,000 km on 30 L, 3.0 L\/100km/)).toBe(true);
  expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Delete and mark as missed',
    'Delete',
    'Cancel',
  ]);
  await press('Delete and mark as missed', 'Stats');
  for (const id of ['average', 'best', 'worst']) expect(stat(id)).toHaveTextContent('6.0');
});

test('a price in pence needs no extra tap, even the first', async () => {
  const database = await launch(records({ vehicles: IN_POUNDS }));
  await press('Add fill-up');
  await type({ Odometer: '100', Volume: '40.12', Price: '142.9' });
  await press('Save', 'Add fill-up');
  await type({ Odometer: '700', Volume: '40', Price: '144.9' });
  expect([shows('144.9p a litre'), shows('p/L'), workedOutPrice()]).toEqual([true, true, '57.96']);
  await press('Save');
  expect(database.records.fillUps.map(({ totalCost }) => totalCost)).toEqual(['57.33', '57.96']);
});

test('an impossible price that is meant is saved with no second question, and stays out of doubt', async () => {
  const database = await launch(records());
  await press('Add fill-up');
  await type({ Odometer: '100', Volume: '5', Price: '7.50' });
  await press('$7.50 a litre', 'Save');
  expect([database.records.fillUps[0].totalCost, screen.queryByTestId('doubts')]).toEqual(['37.50', null]);
});

test('looking at the other price never changes the one that was entered', async () => {
  const database = await launch(records({ fillUps: [fillUp('2026-03-01', 100, 35, { totalCost: '63.00' })] }));
  await press(/100 km/);
  await type({ Volume: '' });
  await press('Per unit');
  expect(screen.getByLabelText('Total cost')).toHaveDisplayValue('63.00');
  await press('Total');
  expect(price()).toHaveDisplayValue('63.00');
  await type({ Volume: '47' });
  await press('Per unit');
  expect(price()).toHaveDisplayValue('1.34');
  await press('Save');
  expect(database.records.fillUps[0]).toMatchObject({ totalCost: '63.00', priceEntry: 'total', volume: '47' });

  await press(/100 km/, 'Per unit');
  await type({ Price: '1.35' });
  await press('Save');
  expect(database.records.fillUps[0]).toMatchObject({ totalCost: '63.45', priceEntry: 'unit' });
});

test('a reading that clashes with a typo can mend it, and keeps its own form', async () => {
  const database = await launch(records({ fillUps: [...steady(4), fillUp('2026-03-29', 120000, 30)] }));
  await addFillUp('12500', '31');
  await press('Edit that fill-up');
  await type({ Odometer: '12000' });
  await press('Save');
  expect([screen.getByLabelText('Volume').props.value, shows(/must increase/)]).toEqual(['31', false]);
  await press('Save');
  expect(database.records.fillUps.slice(4).map(({ odometer }) => odometer)).toEqual(['12000', '12500']);
});

test('a trip meter’s reading is offered as the odometer that it means', async () => {
  const database = await launch(records({ fillUps: [fillUp('2026-03-01', 8200, 30)] }));
  await addFillUp('143', '9');
  await press('After a trip of 143 km: 8,343', 'Save');
  expect(database.records.fillUps[1].odometer).toBe('8343');
});

test('"Save anyway" leaves in doubt another fill-up that the question named', async () => {
  const database = await launch(records({ fillUps: [...steady(4), fillUp('2026-05-01', 12000, 30)] }));
  await addFillUp('11900', '30');
  expect(shows(/^The fill-up of May 1, 2026, at 12,000 km: 100 km on 30 L is 30.0 L\/100km/)).toBe(true);
  await press('Save anyway');
  expect([rows().length, shows('1 fill-up to check')]).toEqual([6, true]);
  expect(database.records.fillUps.some(({ isConfirmed }) => isConfirmed)).toBe(false);
});

test('doubts stay in sight until they are settled, and each fix has Undo', async () => {
  const fillUps = steady(9).filter((_, i) => i !== 2);
  fillUps[6] = fillUp(fillUps[6].date, fillUps[6].odometer, 30, { pricePerUnit: '180' });
  const database = await launch(records({ fillUps }));
  expect(['Check: unusual tank', 'Check: unusual price'].map(shows)).toEqual([true, true]);
  await press('2 fill-ups to check', 'Mark as missed');
  expect(database.records.fillUps[2].missedBefore).toBe(true);
  await press('Undo', "It's right", 'It was $1.80 per L');
  expect(shows('Nothing left to check')).toBe(true);
  expect(database.records.fillUps).toMatchObject([
    {},
    {},
    { missedBefore: false, isConfirmed: true },
    {},
    {},
    {},
    { totalCost: '54.00' },
    {},
  ]);
  await press('Done');
  expect([screen.queryByTestId('doubts'), shows(/^Check:/)]).toEqual([null, false]);
});

test('saving a sound price leaves the doubt that it casts on an earlier one open', async () => {
  const database = await launch(records({ fillUps: [fillUp('2026-03-01', 100, 35, { totalCost: '1.80' })] }));
  await press('Add fill-up', 'Per unit');
  await type({ Odometer: '600', Volume: '30', Price: '1.80' });
  await press('Save', '$1.80 a litre', 'Save', 'Save anyway', '1 fill-up to check', 'It was $1.80 per L');
  expect(database.records.fillUps.map(({ totalCost }) => totalCost)).toEqual(['63.00', '54.00']);
});

test('a total in pence is offered in pounds', async () => {
  const database = await launch(
    records({ vehicles: IN_POUNDS, fillUps: [fillUp('2026-03-01', 100, 35, { totalCost: '5071' })] }),
  );
  await press('1 fill-up to check', 'It was £50.71 in total');
  expect(database.records.fillUps[0].totalCost).toBe('50.71');
});

test('a driver who never fills to the top is not given an estimate that a deletion has spoilt', async () => {
  await launch(records({ fillUps: steady(8).map((row) => ({ ...row, isPartial: true })) }));
  expect([logSummary(), shows('Estimated from 3,500 km on 210 L')]).toEqual(['Estimate: about 6.0', true]);
  await press(/12,000 km/, 'Delete', 'Delete and mark as missed');
  expect([logSummary(), shows('Estimated from 2,500 km on 150 L')]).toEqual(['Estimate: about 6.0', true]);
});

test('the live line shows the tank that a marked fill-up closes once it has left its mark behind', async () => {
  const [first, marked, last] = steady(3);
  await launch(records({ fillUps: [first, { ...marked, date: last.date, missedBefore: true }, last] }));
  await press(/10,500 km/);
  await type({ Odometer: '11600' });
  expect(shows('This tank: 5.0 L/100km · 600 km on 30 L')).toBe(true);
});
