import { readFileSync } from 'node:fs';

import { computeFigures } from '@/domain/figures/figures';
import { exact, sum, toDecimal } from '@/domain/numbers/decimal';
import { ratioOf, round } from '@/domain/numbers/ratio';
import { economy, ECONOMY_UNITS } from '@/domain/numbers/units';
import { costOf } from '@/domain/service-book/runningCosts';
import { NOTHING, previewOf } from '@/testing/imports';
import { importFiles, sheetFiles } from '@/testing/logFiles';
import { records } from '@/testing/records';

import { keyOf } from './meanings';

const files = importFiles();

function resultOf({ vehicle, meeting, report: { repeats } }) {
  const { fillUps } = meeting.added;
  const { lifetime, totals, tracked } = computeFigures(meeting.history);
  const inAllUnits = (run) =>
    run
      ? Object.fromEntries(ECONOMY_UNITS.map((unit) => [unit, toDecimal(round(economy(run, vehicle, unit), 1), 1)]))
      : null;
  return {
    name: vehicle.name,
    fillUps: fillUps.length,
    partials: fillUps.filter((row) => row.isPartial).length,
    withoutPrice: totals.unpriced,
    repeats,
    tanks: lifetime?.tankCount ?? 0,
    average: inAllUnits(lifetime),
    best: inAllUnits(lifetime?.best),
    worst: inAllUnits(lifetime?.worst),
    distance: tracked ? toDecimal(round(ratioOf(tracked.distance), 1), 1) : null,
    totalSpend: totals.spend && toDecimal(totals.spend, 2),
  };
}

if (files.length === 0) test.skip('other apps’ real files', () => undefined);

for (const { file, path, refused, distanceUnit, volumeUnit, odometerAtLastFillUp, vehicles, services } of files) {
  test(`${file} gives what is expected, and nothing more the second time`, async () => {
    const bytes = readFileSync(path);
    if (refused) return expect(previewOf(bytes)).rejects.toThrow(refused);
    const labels = (await previewOf(bytes)).vehicles.map(({ label }) => label);
    const answers = {
      distanceUnit,
      volumeUnit,
      vehicles: new Map(labels.map((label) => [label, { lastOdometer: odometerAtLastFillUp, currency: '¤' }])),
    };
    const preview = await previewOf(bytes, answers);

    expect(preview.units).toMatchObject({ distanceUnit, volumeUnit });
    expect(preview.vehicles.map(resultOf)).toMatchObject(vehicles.map(({ leftOutLines: _, ...rest }) => rest));
    expect(preview.leftOut.map(({ line }) => line)).toEqual(vehicles.flatMap(({ leftOutLines }) => leftOutLines));
    const { length: count } = preview.additions.services;
    expect({ count, cost: toDecimal(costOf(preview.additions.services) ?? 0, 2) }).toEqual(
      services ?? { count: 0, cost: '0.00' },
    );
    const again = await previewOf(bytes, answers, { records: records(preview.additions) });
    expect(again.additions).toEqual(NOTHING);
  });
}

for (const {
  file,
  path,
  distanceUnit,
  volumeUnit,
  fillUps,
  volume,
  totalSpend,
  leftOut = 0,
  lowestOdometer,
} of sheetFiles()) {
  test(`${file} arrives whole with at most one question, and nothing more the second time`, async () => {
    const bytes = readFileSync(path);
    const { asked, unclear } = await previewOf(bytes);
    expect(asked.length + Number(!!unclear.date) + Number(!!unclear.decimalSeparator)).toBeLessThanOrEqual(1);
    const choices = Object.fromEntries(asked.map(({ topic, layouts }) => [topic, keyOf(layouts[0])]));
    const labels = (await previewOf(bytes, { choices })).vehicles.map(({ label }) => label);
    const said = { lastOdometer: '300000', currency: '¤', acceptsLosses: leftOut > 0 };
    const answers = { distanceUnit, volumeUnit, choices, vehicles: new Map(labels.map((label) => [label, said])) };
    const { additions, ...preview } = await previewOf(bytes, answers);

    const total = (field) => sum(additions.fillUps.map((row) => exact(row[field] ?? '0')));
    expect(preview.units).toMatchObject({ distanceUnit, volumeUnit });
    expect([additions.fillUps.length, preview.leftOut.length]).toEqual([fillUps, leftOut]);
    expect([toDecimal(round(ratioOf(total('volume')), 3), 3), toDecimal(total('totalCost'), 2)]).toEqual([
      volume,
      totalSpend,
    ]);
    if (lowestOdometer) expect(additions.fillUps[0].odometer).toBe(lowestOdometer);
    expect((await previewOf(bytes, answers, { records: records(additions) })).additions).toEqual(NOTHING);
  });
}
