import * as fc from 'fast-check';

import { findDoubts } from '@/domain/doubts/doubts';
import { buildHistory } from '@/domain/log/history';
import { NO_PRICE } from '@/domain/log/price';
import { toDecimal } from '@/domain/numbers/decimal';
import { approximate, round } from '@/domain/numbers/ratio';
import { economy, ECONOMY_UNITS } from '@/domain/numbers/units';
import cases from '@/testing/cases/fuels.json';
import { histories } from '@/testing/histories';
import { fillUp, vehicle, weekly } from '@/testing/records';

import { computeFigures } from './figures';
import { fuelFigures, stationFigures } from './fuels';

const fuelsOf = (fillUps, isSound = () => true) => fuelFigures(buildHistory(fillUps), isSound);
const named = (fuels, fillUps) => fillUps.map((row, i) => ({ ...row, fuel: fuels[i % fuels.length] }));

/** Each economy unit's figure from litres per 100 km. */
const FROM_L100KM = {
  l100km: (x) => x,
  kmL: (x) => 100 / x,
  mpgUS: (x) => 235.214583 / x,
  mpgUK: (x) => 282.480936 / x,
};

test.each(cases.map((one) => [one.name, one]))('%s', (_name, { fillUps, expected, ...units }) => {
  const rows = fillUps.map(({ date, odometer, volume, ...rest }) => fillUp(date, odometer, volume, rest));
  const fuels = fuelsOf(rows).filter(({ average }) => average);
  expect({
    fuels: fuels.map(({ name, tanks, average, difference, paysBelowShare }) => ({
      fuel: name,
      tanks: tanks.length,
      l100km: toDecimal(round(economy(average, units, 'l100km'), 1), 1),
      ...(difference && { paysBelowPercent: paysBelowShare && (100 * approximate(paysBelowShare)).toFixed(1) }),
    })),
    otherTanks: buildHistory(rows).tanks.length - fuels.flatMap(({ tanks }) => tanks).length,
  }).toEqual(expected);
  for (const { average } of fuels) {
    for (const unit of ECONOMY_UNITS) {
      expect(approximate(economy(average, units, unit))).toBeCloseTo(
        FROM_L100KM[unit]((100 * average.volume) / average.distance),
        4,
      );
    }
  }
});

test('a fuel costs its economy at its own latest price that is not in doubt', () => {
  const rows = [
    fillUp('2026-03-01', 0, 40, { fuel: 'E85', pricePerUnit: '0.90' }),
    fillUp('2026-03-08', 400, 40, { fuel: 'Petrol', pricePerUnit: '1.80' }),
    fillUp('2026-03-15', 1000, 42, { fuel: 'e 85', pricePerUnit: '1.00' }),
    fillUp('2026-03-16', 1010, 1, { fuel: 'E85', isPartial: true, pricePerUnit: '100' }),
    fillUp('2026-03-17', 1020, 1, { fuel: 'E85 ', isPartial: true, ...NO_PRICE }),
    fillUp('2026-03-18', 1030, 1, { fuel: 'Diesel', isPartial: true }),
  ];
  const fuels = fuelsOf(rows, (row) => row !== rows[3]);
  expect(fuels.map(({ name, costPerDistance }) => [name, costPerDistance && approximate(costPerDistance)])).toEqual([
    ['Petrol', 0.126],
    ['E85 ', 0.1],
    ['Diesel', null],
  ]);
  expect(fuels[2].difference).toBeNull();
});

test('stations go by how often they are used', () => {
  const stations = ['Esso', 'Shell', 'shell', null, 'BP'];
  const rows = weekly(10, 20, 30, 40, 50).map((row, i) => ({ ...row, station: stations[i], ...(i === 2 && NO_PRICE) }));
  expect(
    stationFigures(buildHistory(rows)).map(({ name, fillUps, spend, lastPriced }) => [
      name,
      fillUps.length,
      spend / 1e6,
      lastPriced,
    ]),
  ).toEqual([
    ['shell', 2, 36, rows[1]],
    ['BP', 1, 90, rows[4]],
    ['Esso', 1, 18, rows[0]],
  ]);
});

test('names change no lifetime figure', () => {
  const figuresOf = (fillUps) =>
    JSON.stringify(computeFigures(buildHistory(fillUps)), (key, value) =>
      ['fuel', 'station', 'tank'].includes(key) ? undefined : typeof value === 'bigint' ? String(value) : value,
    );
  const names = fc.array(fc.constantFrom(null, 'E10', 'e 10', 'Diesel'), { minLength: 1 });
  fc.assert(
    fc.property(histories, names, (fillUps, fuels) => {
      expect(figuresOf(named(fuels, fillUps).map((row) => ({ ...row, station: row.fuel })))).toBe(figuresOf(fillUps));
    }),
    { seed: 35, numRuns: 300 },
  );
});

describe('a tank or a price is unusual', () => {
  const kindsIn = (fillUps) => findDoubts(buildHistory(fillUps), vehicle()).map(({ kind }) => kind);
  // Every third tank runs on a fuel that costs a quarter and goes half as far.
  const log = (count) =>
    named(
      ['Cheap', 'Petrol', 'Petrol'],
      weekly(...Array.from({ length: count }, (_, i) => (i % 3 === 1 ? 60 : 30))),
    ).map((row) => (row.fuel === 'Cheap' ? { ...row, pricePerUnit: '0.45' } : row));

  test('among those of its own fuel, once there are three', () => {
    expect(kindsIn(log(8))).toEqual([]);
    expect(kindsIn(log(8).map((row, i) => (i === 7 ? { ...row, volume: '30' } : row)))).toEqual(['unusualTank']);
  });

  test('and until then among them all', () => {
    expect(kindsIn(log(6).slice(1))).toEqual(['unusualPrice', 'unusualTank']);
    expect(kindsIn(named([null], log(8)))).toContain('unusualTank');
  });
});
