import { NO_PRICE, purchaseByMoney } from '@/domain/log/price';
import { exact } from '@/domain/numbers/decimal';
import { fillUp } from '@/testing/records';

import { likelyFixes } from './fixes';

const fieldsOf = (kind, doubt) => likelyFixes(doubt, 'L').flatMap((fix) => (fix.kind === kind ? [fix.fields] : []));
const bought = (volume, fields) => fillUp('2026-03-08', 10500, volume, fields);
const thirsty = (row) => ({ kind: 'unusualTank', fillUp: row, isTooGood: false, tank: { start: { newest: row } } });

test('a jump may be a digit too many or, unless it is a typo, a missed fill-up', () => {
  const jump = { kind: 'jump', fillUp: fillUp('2026-03-08', '1223.5', 30), isTypo: false };
  expect(fieldsOf('odometer', jump).map(({ odometer }) => odometer)).toEqual(['223.5', '123.5', '122.5']);
  expect(fieldsOf('missed', jump)).toEqual([{ missedBefore: true }]);
  expect(fieldsOf('missed', { ...jump, isTypo: true })).toEqual([]);
});

test('a thirsty tank may have lost its decimal mark, and a fix never leaves no fuel or invents a price', () => {
  const fixes = (...args) => fieldsOf('volume', thirsty(bought(...args)));
  expect(fixes(350, NO_PRICE)).toEqual([{ volume: '35' }, { volume: '3.5' }]);
  expect(fixes('0.01', NO_PRICE)).toEqual([{ volume: '0.001' }]);
});

test('a volume may have been in either of the other units', () => {
  expect(likelyFixes(thirsty(bought(30)), 'L').flatMap(({ unit }) => unit ?? [])).toEqual(['galUS', 'galUK']);
});

test('a total may be a price per unit, or have its decimal mark out of place', () => {
  expect(fieldsOf('price', { kind: 'unusualPrice', fillUp: bought(10, { totalCost: '180' }) })).toMatchObject([
    { priceEntry: 'unit', totalCost: '1800.00' },
    ...['1.80', '18.00', '1800.00', '0.18'].map((totalCost) => ({ priceEntry: 'total', totalCost })),
  ]);
});

test('where the volume came from two prices, a fix changes the price per unit and keeps the total', () => {
  const row = { ...bought(1), ...purchaseByMoney(exact('50'), exact('180')) };
  const [inPence] = fieldsOf('price', { kind: 'unusualPrice', fillUp: row });
  expect(inPence).toMatchObject({ pricePerUnit: '1.80', totalCost: '50.00', volume: '27.778' });
  expect(fieldsOf('volume', thirsty(row))).toEqual([]);
});
