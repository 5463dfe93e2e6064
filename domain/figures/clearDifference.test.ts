import * as fc from 'fast-check';

import { convertFillUp } from '@/domain/log/conversion';
import { buildHistory } from '@/domain/log/history';
import { approximate } from '@/domain/numbers/ratio';
import { DISTANCE_UNITS, VOLUME_UNITS } from '@/domain/numbers/units';
import { logsNamedBy } from '@/testing/logFiles';
import { fillUp, weekly } from '@/testing/records';

import { differenceBetween } from './clearDifference';

const tanksOf = (volumes) => buildHistory(weekly(40, ...volumes)).tanks;

test.each([
  // s² = 4 / 4 = 1, so 2.5 standard errors are 2.5 × √(1 + 1/5) = 2.739 L.
  [[32.74], [29, 31, 29, 31, 30], 'worse'],
  [[32.73], [29, 31, 29, 31, 30], null],
  [[27.26], [29, 31, 29, 31, 30], 'better'],
  // s² = (2 + 8) / 4, so they are 2.5 × √2.5 × √(2/3) = 3.227 L.
  [[32.23, 33.23, 34.23], [28, 30, 32], 'worse'],
  [[32.22, 33.22, 34.22], [28, 30, 32], null],
  // With no noise, 3% is left, and six tanks.
  [[30.9], [30, 30, 30, 30, 30], null],
  [[30.91], [30, 30, 30, 30, 30], 'worse'],
  [[45], [30, 30, 30, 30], null],
])('tanks of %j L against tanks of %j L are clearly: %s', (some, others, verdict) => {
  expect(differenceBetween(tanksOf(some), tanksOf(others)).verdict).toBe(verdict);
});

test('a difference that is not clear still has its size', () => {
  const { isLower, percent } = differenceBetween(tanksOf([27]), tanksOf([30]));
  expect([isLower, approximate(percent)]).toEqual([true, 10]);
});

/** What was said of each tank when it was the latest. */
const verdictsOn = (tanks) => tanks.slice(1).map((tank, i) => differenceBetween([tank], tanks.slice(0, i + 1)).verdict);

test('steady driving earns a verdict on under one tank in ten, and the same ones in any units', () => {
  const upTo = (max) => fc.integer({ min: 0, max });
  const tank = fc.tuple(upTo(300), upTo(100), upTo(100), upTo(100));
  const logs = fc.sample(fc.array(tank, { minLength: 30, maxLength: 30 }), { seed: 33, numRuns: 40, unbiased: true });
  const all = logs.flatMap((log) => {
    let odometer = 0;
    // Three dice make a bell curve, with a standard deviation of 7.5%.
    const rows = log.map(([further, ...dice]) => {
      const [distance, noise] = [350 + further, 0.0015 * (dice[0] + dice[1] + dice[2] - 150)];
      return fillUp('2026-03-01', (odometer += distance), (0.06 * distance * (1 + noise)).toFixed(2));
    });
    const verdicts = verdictsOn(buildHistory(rows).tanks);
    for (const distanceUnit of DISTANCE_UNITS) {
      for (const volumeUnit of VOLUME_UNITS) {
        const converted = rows.map((row) =>
          convertFillUp(row, { distanceUnit: 'km', volumeUnit: 'L' }, { distanceUnit, volumeUnit }),
        );
        expect(verdictsOn(buildHistory(converted).tanks)).toEqual(verdicts);
      }
    }
    return verdicts;
  });
  expect(all.filter(Boolean).length).toBeGreaterThan(0);
  expect(all.filter(Boolean).length / all.length).toBeLessThan(0.1);
});

for (const log of logsNamedBy('FUEL_LOG_CHECKED_LOGS')) {
  test(`under one tank in ten of ${log.name} is praised or blamed`, () => {
    const verdicts = verdictsOn(
      buildHistory(log.fillUps.map(({ date, odometer, volume, ...rest }) => fillUp(date, odometer, volume, rest)))
        .tanks,
    );
    expect(verdicts.filter(Boolean).length / verdicts.length).toBeLessThan(0.1);
  });
}
