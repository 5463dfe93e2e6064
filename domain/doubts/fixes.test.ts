import { buildHistory } from '@/domain/log/history';
import { NO_PRICE, purchaseByMoney } from '@/domain/log/price';
import { exact } from '@/domain/numbers/decimal';
import { fillUp, weekly } from '@/testing/records';

import { likelyFixes } from './fixes';

const fixesFor = (doubt) => likelyFixes(doubt, 'L', buildHistory([]));
const fieldsOf = (kind, doubt) => fixesFor(doubt).flatMap((fix) => (fix.kind === kind ? [fix.fields] : []));
const bought = (volume, fields) => fillUp('2026-03-08', 10500, volume, fields);
const thirsty = (row) => ({ kind: 'unusualTank', fillUp: row, isTooGood: false, tank: { start: { newest: row } } });

test('a jump may be a digit too many or, unless it is a typo, a missed fill-up', () => {
  const jump = { kind: 'jump', fillUp: fillUp('2026-03-08', '1223.5', 30), isTypo: false };
  expect(fieldsOf('odometer', jump).map(({ odometer }) => odometer)).toEqual(['122.5', '123.5', '223.5']);
  expect(fieldsOf('missed', jump)).toEqual([{ missedBefore: true }]);
  expect(fieldsOf('missed', { ...jump, isTypo: true })).toEqual([]);
});

test('a thirsty tank may have lost its decimal mark, and a fix never leaves no fuel or invents a price', () => {
  const fixes = (...args) => fieldsOf('volume', thirsty(bought(...args)));
  expect(fixes(350, NO_PRICE)).toEqual([{ volume: '35' }, { volume: '3.5' }]);
  expect(fixes('0.01', NO_PRICE)).toEqual([{ volume: '0.001' }]);
});

test('a volume may have been in either of the other units', () => {
  expect(fixesFor(thirsty(bought(30))).flatMap(({ unit }) => unit ?? [])).toEqual(['galUS', 'galUK']);
});

test('a total may be a price per unit, or have its decimal mark out of place', () => {
  expect(fieldsOf('price', { kind: 'unusualPrice', fillUp: bought(10, { totalCost: '180' }) })).toMatchObject([
    { priceEntry: 'unit', totalCost: '1800.00' },
    { priceEntry: 'unit', totalCost: '18.00' },
    ...['1.80', '18.00', '1800.00', '0.18'].map((totalCost) => ({ priceEntry: 'total', totalCost })),
  ]);
});

test('where the volume came from two prices, a fix changes the price per unit and keeps the total', () => {
  const row = { ...bought(1), ...purchaseByMoney(exact('50'), exact('180')) };
  const [inPence] = fieldsOf('price', { kind: 'unusualPrice', fillUp: row });
  expect(inPence).toMatchObject({ pricePerUnit: '1.80', totalCost: '50.00', volume: '27.778' });
  expect(fieldsOf('volume', thirsty(row))).toEqual([]);
});

test('a price per unit may be a total, or in pence, but is not both', () => {
  const [asTotal, inPence, next] = fieldsOf('price', {
    kind: 'unusualPrice',
    fillUp: bought(10, { pricePerUnit: '180' }),
  });
  expect([asTotal, inPence, next]).toMatchObject([
    { priceEntry: 'total', totalCost: '180.00' },
    { priceEntry: 'unit', totalCost: '18.00' },
    { priceEntry: 'unit', totalCost: '180.00' },
  ]);
});

test.each([
  [651, 'missed'],
  [650, 'partial'],
])('a tank that is too good, of %d km among tanks of 500, is most likely %s', (distance, kind) => {
  const history = buildHistory([...weekly(30, 30, 30), fillUp('2026-03-22', 11000 + distance, 15)]);
  const tank = history.tanks[2];
  const fixes = likelyFixes({ kind: 'unusualTank', fillUp: tank.end.newest, tank, isTooGood: true }, 'L', history);
  expect(fixes[0].kind).toBe(kind);
  expect(fixes.filter((fix) => ['missed', 'partial'].includes(fix.kind))).toHaveLength(2);
});
