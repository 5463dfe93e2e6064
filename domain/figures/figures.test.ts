import * as fc from 'fast-check';

import { convertFillUp } from '@/domain/log/conversion';
import { buildHistory } from '@/domain/log/history';
import { monthOf, yearOf } from '@/domain/numbers/days';
import { exact, sum, toDecimal, whole } from '@/domain/numbers/decimal';
import { ratioOf, round } from '@/domain/numbers/ratio';
import { DISTANCE_UNITS, economy, ECONOMY_UNITS, VOLUME_UNITS } from '@/domain/numbers/units';
import { runningCosts } from '@/domain/service-book/runningCosts';
import { readingsOf } from '@/domain/service-book/serviceReadings';
import { inDistanceUnit, vehiclesTogether } from '@/domain/service-book/vehicleComparison';
import { histories, hugeHistories, partialHistories } from '@/testing/histories';
import { logsNamedBy } from '@/testing/logFiles';
import { fillUp, weekly } from '@/testing/records';
import { referenceEstimate, referenceFigures, referencePeriod, referenceVehicles } from '@/testing/reference';

import { computeFigures } from './figures';
import { ALL_TIME, emptyPeriod, monthsOf, periodsOf, yearsOf } from './periods';

const figuresOf = (fillUps) => computeFigures(buildHistory(fillUps));
const show = (value, places) => (value ? toDecimal(round(value, places), places) : null);
const inAllUnits = (run, units) =>
  run ? Object.fromEntries(ECONOMY_UNITS.map((unit) => [unit, show(economy(run, units, unit), 1)])) : null;
const logs = fc.record({
  fillUps: fc.oneof(histories, hugeHistories, partialHistories),
  distanceUnit: fc.constantFrom(...DISTANCE_UNITS),
  volumeUnit: fc.constantFrom(...VOLUME_UNITS),
});
const check = (test) => fc.assert(fc.property(logs, test), { seed: 10, numRuns: 900 });

function periodOf(period, units) {
  const { spend, driven, notLogged } = period;
  return {
    volume: show(ratioOf(period.volume), 3),
    readings: driven && [driven.opening, driven.closing].map(({ odometer }) => show(ratioOf(odometer), 2)),
    spend: spend && show(ratioOf(spend), 3),
    distance: driven && show(ratioOf(driven.distance), 2),
    notLogged: notLogged && [show(ratioOf(notLogged.distance), 2), notLogged.since],
    average: inAllUnits(period.average, units),
    costPerDistance: show(period.average?.priced?.costPerDistance, 3),
  };
}

test('the lifetime figures equal the reference', () => {
  check((log) => {
    const { lifetime, projection } = figuresOf(log.fillUps);
    expect(referenceFigures(log)).toMatchObject({
      average: inAllUnits(lifetime, log),
      latest: inAllUnits(lifetime?.latest, log),
      best: inAllUnits(lifetime?.best, log),
      worst: inAllUnits(lifetime?.worst, log),
      costPerDistance: show(lifetime?.priced?.costPerDistance, 3),
      yearly: show(projection?.yearly, 2),
    });
  });
});

test('the estimate equals the reference', () => {
  let estimates = 0;
  check((log) => {
    const { estimate } = figuresOf(log.fillUps);
    if (estimate) estimates++;
    const shown = estimate && {
      average: inAllUnits(estimate, log),
      costPerDistance: show(estimate.priced?.costPerDistance, 3),
    };
    expect(shown).toEqual(referenceEstimate(log));
  });
  expect(estimates).toBeGreaterThan(30);
});

test('years and months equal the reference, and add up to the lifetime', () => {
  check((log) => {
    const history = buildHistory(log.fillUps);
    const { lifetime, totals, tracked } = computeFigures(history);
    for (const nameOf of [yearOf, monthOf, () => ALL_TIME]) {
      const names = [...new Set(log.fillUps.map(({ date }) => nameOf(date)))];
      const periods = names.map((name) => periodsOf(history, nameOf).get(name));
      expect(sum(periods.map(({ volume }) => volume))).toBe(sum(log.fillUps.map(({ volume }) => exact(volume))));
      expect(sum(periods.map(({ average }) => average?.volume ?? 0))).toBe(lifetime?.volume ?? 0);
      expect(periods.map((period) => periodOf(period, log))).toEqual(names.map((name) => referencePeriod(log, name)));
      expect(sum(periods.map(({ spend }) => spend ?? 0))).toBe(totals.spend ?? 0);
      const distances = periods.flatMap(({ driven, notLogged }) => [driven?.distance ?? 0, notLogged?.distance ?? 0]);
      expect(sum(distances)).toBe(tracked?.distance ?? 0);
    }
  });
});

test('vehicles in one unit equal the reference, and add up exactly, each currency by itself', () => {
  const garages = fc.array(fc.tuple(logs, fc.constantFrom('$', '£')), { minLength: 2, maxLength: 5 });
  const property = fc.property(
    garages,
    fc.constantFrom(...DISTANCE_UNITS),
    fc.constantFrom('2026', '2027', ALL_TIME),
    (garage, unit, name) => {
      const vehicles = garage.map(([log, currency]) => ({ ...log, currency }));
      const all = vehicles.map((vehicle) => {
        const history = buildHistory(vehicle.fillUps);
        const period = periodsOf(history, (day) => day.slice(0, name.length)).get(name) ?? emptyPeriod(name);
        return { vehicle, period, costs: runningCosts(period, readingsOf(history, [])) };
      });
      const together = vehiclesTogether(all, unit);
      expect({
        each: all
          .map((one) => inDistanceUnit(one, unit))
          .map((one) => [show(one.distance, 6), show(one.costPerDistance, 3)]),
        distance: show(together.distance, 6),
        spend: Object.fromEntries(
          [...together.spend].map(([currency, { fuel }]) => [currency, show(ratioOf(fuel), 3)]),
        ),
      }).toEqual(referenceVehicles(vehicles, name, unit));
    },
  );
  fc.assert(property, { seed: 25, numRuns: 300 });
});

describe('a restored log with its dates out of order', () => {
  const rows = [
    ['2026-03-10', 100],
    ['2026-02-01', 600],
    ['2026-04-30', 1100],
    ['2026-03-20', 1600],
  ];
  const history = buildHistory(rows.map(([date, odometer]) => fillUp(date, odometer, 10)));

  test('spans its earliest and latest day', () => {
    expect(computeFigures(history).projection).toMatchObject({
      firstDay: '2026-02-01',
      lastDay: '2026-04-30',
      days: 88,
    });
  });

  test('has months that still add up', () => {
    expect(['2026-02', '2026-03', '2026-04'].map((name) => periodsOf(history, monthOf).get(name))).toMatchObject([
      { name: '2026-02', spend: whole(18), driven: { distance: whole(500) } },
      { name: '2026-03', spend: whole(36), driven: { distance: whole(500) } },
      { name: '2026-04', spend: whole(18), driven: { distance: whole(500) } },
    ]);
  });
});

test('of equal tanks, best and worst take the latest, in whichever units the log is kept', () => {
  const numbersOf = (fillUps) => {
    const history = buildHistory(fillUps);
    const { best, worst } = computeFigures(history).lifetime;
    return [best, worst].map((tank) => history.tanks.indexOf(tank));
  };
  // 25 km/L twice and 12.5 twice, in amounts that round differently.
  const rows = [
    [0, 9],
    [500, 20],
    [900, 32],
    [1275, 15],
    [1550, 22],
  ].map(([km, litres]) => fillUp('2026-03-01', km, litres));
  for (const distanceUnit of DISTANCE_UNITS) {
    for (const volumeUnit of VOLUME_UNITS) {
      const converted = rows.map((row) =>
        convertFillUp(row, { distanceUnit: 'km', volumeUnit: 'L' }, { distanceUnit, volumeUnit }),
      );
      expect(numbersOf(converted)).toEqual([2, 3]);
    }
  }
  expect(numbersOf(weekly(40, 30, 30.002, 30.001))).toEqual([0, 1]);
});

for (const log of logsNamedBy('FUEL_LOG_CHECKED_LOGS')) {
  test(`the years of ${log.name} equal the reference`, () => {
    const fillUps = log.fillUps.map(({ date, odometer, volume, ...rest }) => fillUp(date, odometer, volume, rest));
    const history = buildHistory(fillUps);
    const months = monthsOf(history);
    for (const year of yearsOf(months)) {
      expect(periodOf(periodsOf(history, yearOf).get(year), log)).toEqual(referencePeriod({ ...log, fillUps }, year));
    }
  });
}
