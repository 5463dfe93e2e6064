import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { addFillUp, launch, pickDate, press, rows, shows, type, workedOutPrice } from '@/testing/phone';
import { fillUp, records, vehicle, weekly } from '@/testing/records';

const steady = (count) => weekly(...Array(count).fill(30));
const field = (label) => screen.getByLabelText(label);
const buttons = () => screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
const RUPEES = [vehicle({ currency: '₹' })];

test.each([
  ['₹', '20', '2100', '2100.00'],
  ['$', '2.5', '8.75', '8.75'],
])('in %s, a tap on Total never changes a typed number', async (currency, Volume, Price, totalCost) => {
  const database = await launch(records({ vehicles: [vehicle({ currency })] }));
  await press('Add fill-up');
  await type({ Odometer: '100', Volume, Price });
  await press('Total');
  expect(field('Price')).toHaveDisplayValue(Price);
  await press('Save');
  expect(database.records.fillUps[0]).toMatchObject({ totalCost, priceEntry: 'total' });
});

test('a total under Per unit is asked about before anything is stored', async () => {
  const database = await launch(records({ fillUps: weekly(40) }));
  await press('Add fill-up');
  await type({ Odometer: '11000', Volume: '80', Price: '144.00' });
  await press('Save');
  expect(database.records.fillUps).toHaveLength(1);
  await press('$144.00 in total', 'Save');
  expect(database.records.fillUps[1]).toMatchObject({ totalCost: '144.00', isConfirmed: false });
});

test('pressing the other row puts the keypad in it', async () => {
  await launch(records({ fillUps: weekly(40) }));
  await press('Add fill-up');
  await type({ Volume: '30' });
  const focus = jest.spyOn(TextInput.prototype, 'focus');
  await press('Total');
  expect(focus.mock.contexts.at(-1).props).toMatchObject({ 'aria-label': 'Price', accessibilityHint: '$' });
});

test('fuel can be bought by money, and the price per unit stays as typed', async () => {
  const last = fillUp('2026-03-01', 100, 2, { pricePerUnit: '104' });
  const database = await launch(records({ vehicles: RUPEES, fillUps: [last] }));
  await press('Add fill-up');
  await press('Total');
  await type({ Odometer: '190', Price: '200' });
  expect(field('Price per unit')).toHaveDisplayValue('104.00');
  await type({ 'Price per unit': '106.31' });
  expect(field('Volume')).toHaveProp('placeholder', '1.881');
  await press('Save');
  expect(database.records.fillUps[1]).toMatchObject({ volume: '1.881', pricePerUnit: '106.31', totalCost: '200.00' });
  expect(rows()[0]).toHaveTextContent(/₹106\.31\/L/);
});

test('a purchase by money stays one when it is corrected', async () => {
  const last = fillUp('2026-03-01', 100, 2, { totalCost: '207' });
  const database = await launch(records({ vehicles: RUPEES, fillUps: [last] }));
  await press('Add fill-up', 'Partial');
  await type({ Odometer: '150', Price: '100' });
  await type({ 'Price per unit': '103.5' });
  await press('Save');
  expect(database.records.fillUps[1]).toMatchObject({ volume: '0.966', totalCost: '100.00' });
  await press(/150 km/);
  await type({ Price: '300' });
  expect(field('Volume')).toHaveProp('placeholder', '2.899');
  await press('Save');
  expect(database.records.fillUps[1]).toMatchObject({ volume: '2.899', pricePerUnit: '103.50', totalCost: '300.00' });
});

test('the unit can be changed for one fill-up, or by the fix for its tank', async () => {
  const database = await launch(records({ fillUps: steady(4) }));
  await press('Add fill-up', 'Volume unit', 'US gal');
  await type({ Odometer: '12000', Volume: '8', Price: '6.50' });
  expect([shows('Saved as 30.283 L'), shows('$/US gal'), workedOutPrice()]).toEqual([true, true, '52.00']);
  await press('Save', 'Add fill-up', 'Total');
  await type({ Odometer: '12500', Volume: '8', Price: '36' });
  await press('Save', 'It was 8 US gal');
  expect(database.records.fillUps.slice(4)).toMatchObject([
    { volume: '30.283294', totalCost: '52.00' },
    { volume: '30.283294', totalCost: '36.00' },
  ]);
});

describe('with two vehicles', () => {
  const garage = (vanReading, more = []) =>
    records({
      vehicles: [vehicle(), vehicle({ id: 'van', name: 'Van', economyUnit: 'kmL' })],
      fillUps: [...steady(4), fillUp('2026-03-20', vanReading, 50, { vehicleId: 'van' }), ...more],
    });

  test('a reading that is too low here is offered to the vehicle that it fits, and the form stays', async () => {
    const database = await launch(garage(5000));
    await addFillUp('5500', '50');
    await press('It’s for Van');
    expect([shows(/must increase/), shows('This tank: 10.0 km/L · 500 km on 50 L')]).toEqual([false, true]);
    await press('Save');
    expect(database.records).toMatchObject({
      activeVehicleId: 'van',
      fillUps: { 5: { vehicleId: 'van', volume: '50' } },
    });
  });

  test('so is one that jumps, from the question', async () => {
    const database = await launch(garage(80000));
    await addFillUp('80500', '50');
    expect(buttons()[0]).toBe('It’s for Van');
    await press('It’s for Van', 'Save');
    expect(database.records.fillUps[5]).toMatchObject({ vehicleId: 'van', isConfirmed: false });
  });

  test('changing the vehicle leaves Partial as it is, takes that vehicle’s last price, and counts as a change', async () => {
    const partials = [1, 2, 3, 4, 5, 6].map((day) =>
      fillUp(`2026-04-0${day}`, 5000 + 100 * day, 9, { vehicleId: 'van', isPartial: true, pricePerUnit: '1.65' }),
    );
    await launch(garage(5000, partials));
    await press('Add fill-up', 'Change vehicle', 'Van');
    expect(screen.getByRole('switch', { name: 'Partial' })).not.toBeChecked();
    expect(buttons()).toContain('Last 1.65');
    await press('Back');
    expect(buttons()).toContain('Discard');
  });

  test('moving one from the middle asks about the gap, and takes no mark along', async () => {
    const database = await launch(garage(10100));
    await press(/11,000 km/, 'Change vehicle', 'Van');
    await pickDate(new Date(2026, 2, 25, 12));
    await press('Save', 'Move and mark as missed');
    expect(database.records.fillUps.filter((row) => row.missedBefore)).toMatchObject([{ odometer: '11500' }]);
  });

  test('a stored fill-up can be moved if it fits there, with Undo', async () => {
    const before = garage(80000, [fillUp('2026-04-01', 80500, 50, { isConfirmed: true })]);
    const database = await launch(before);
    await press(
      /10,500 km/,
      'Change vehicle',
      'Van',
      'Save',
      'Cancel',
      'Back',
      'Discard',
      /80,500 km/,
      'Change vehicle',
      'Van',
      'Save',
    );
    expect([shows('Moved to Van'), rows().length]).toEqual([true, 2]);
    expect(database.records.fillUps[5]).toMatchObject({ vehicleId: 'van', isConfirmed: false });
    await press('Undo');
    expect(database.records).toEqual(before);
  });
});

test('a first fill-up with a digit missing is opened from the question that it causes', async () => {
  const database = await launch(records({ fillUps: [fillUp('2026-03-01', 1000, 40)] }));
  await addFillUp('10500', '30');
  await press('Open the one at 1,000 km');
  await type({ Odometer: '10000' });
  await press('Save', 'Save');
  expect(database.records.fillUps.map(({ odometer }) => odometer)).toEqual(['10000', '10500']);
});

test('a reading below another of its day asks whether it came before', async () => {
  await launch(records({ fillUps: [...weekly(40), fillUp('2026-05-01', 10500, 30)] }));
  await addFillUp('10300', '18');
  expect(shows('Did it come before the one at 10,500 km?')).toBe(true);
});

test.each([
  ['a real fill-up', steady(3), /10,500 km/, 'Delete and mark as missed'],
  ['one that was entered twice', [...steady(3), fillUp('2026-03-08', 10500, 30)], /10,500 km.*Same odometer/, 'Delete'],
])('in a short log, deleting %s leads with the answer that keeps the average', async (_name, fillUps, row, lead) => {
  await launch(records({ fillUps }));
  await press(row, 'Delete');
  expect(buttons()[0]).toBe(lead);
});

test('an answer about the price is still in the form after "Go back" from the next question', async () => {
  await launch(records({ fillUps: steady(4) }));
  await press('Add fill-up', 'Total');
  await type({ Odometer: '12600', Volume: '30', Price: '1.80' });
  await press('$1.80 a litre', 'Save', 'Go back');
  expect(workedOutPrice()).toBe('54.00');
});

test('a repeat is not saved, and its note goes to the one that stays', async () => {
  const database = await launch(
    records({ fillUps: [...steady(4), fillUp('2026-05-01', null, 29, { note: 'Receipt 77' })] }),
  );
  await addFillUp('12000', '29');
  await press('Keep only the one with a reading');
  expect(database.records.fillUps.slice(4)).toMatchObject([{ odometer: '12000', note: 'Receipt 77' }]);
  await addFillUp('12000', '29');
  await press('Keep only one of the two');
  expect(database.records.fillUps).toHaveLength(5);
});

test.each([['Move the mark to this one'], ['Keep the mark']])(
  'two receipts entered later one first leave no mark, after "%s"',
  async (answer) => {
    const gap = [...weekly(40), fillUp('2026-03-22', 11500, 30, { missedBefore: true })];
    const database = await launch(records({ fillUps: gap }));
    for (const [day, Odometer, reply] of [
      [15, '11000', answer],
      [8, '10500', 'Clear the mark'],
    ]) {
      await press('Add fill-up');
      await pickDate(new Date(2026, 2, day, 12));
      await type({ Odometer, Volume: '30', Price: '1.80' });
      await press('Save');
      if (day === 15) expect(buttons()[0]).toBe('Move the mark to this one');
      await press(reply);
    }
    expect(database.records.fillUps.map(({ missedBefore }) => missedBefore)).toEqual([false, false, false, false]);
  },
);

test('a log in another currency is one question, which changing the symbol settles', async () => {
  const fillUps = steady(9).map(({ date, odometer }) => fillUp(date, odometer, 30, { pricePerUnit: '620' }));
  await launch(records({ vehicles: [vehicle({ currency: '€' })], fillUps }));
  await press('Most prices look wrong', 'Change the currency');
  await type({ 'Currency symbol': 'Ft' });
  await press('Save', 'Change the symbol');
  expect(shows('Nothing left to check')).toBe(true);
});

test('a log whose partials were never marked is one question, with one fix and Undo', async () => {
  const before = records({ fillUps: weekly(9, 30, 10, 55, 12, 30, 60, 11, 30, 58) });
  const database = await launch(before);
  await press('Most tanks look wrong', 'Mark them all as partial');
  expect([shows('Nothing left to check'), database.records.fillUps.every(({ isPartial }) => isPartial)]).toEqual([
    true,
    true,
  ]);
  await press('Undo');
  expect(database.records).toEqual(before);
});
