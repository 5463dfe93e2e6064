import { readFileSync } from 'node:fs';

import { toDecimal } from '@/services/domain/decimal';
import { ratioOf, round } from '@/services/domain/ratio';
import { economy, ECONOMY_UNITS } from '@/services/domain/units';
import { previewOf } from '@/testing/imports';
import { importFiles } from '@/testing/logFiles';
import { records } from '@/testing/records';

const files = importFiles();

function resultOf({ vehicle, result: { fillUps, repeats, figures } }) {
  const { lifetime, totals, tracked } = figures;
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

for (const { file, path, refused, distanceUnit, volumeUnit, odometerAtLastFillUp, vehicles } of files) {
  test(`${file} gives what is expected, and nothing more the second time`, async () => {
    const bytes = readFileSync(path);
    if (refused) return expect(previewOf(bytes)).rejects.toThrow(refused);
    const labels = (await previewOf(bytes)).vehicles.map(({ label }) => label);
    const answers = {
      distanceUnit,
      volumeUnit,
      vehicles: new Map(labels.map((label) => [label, { lastOdometer: odometerAtLastFillUp }])),
    };
    const preview = await previewOf(bytes, answers);

    expect(preview.units).toMatchObject({ distanceUnit, volumeUnit });
    expect(preview.vehicles.map(resultOf)).toMatchObject(vehicles.map(({ leftOutLines: _, ...rest }) => rest));
    expect(preview.leftOut.map(({ line }) => line)).toEqual(vehicles.flatMap(({ leftOutLines }) => leftOutLines));
    const again = await previewOf(bytes, answers, { records: records(preview.additions) });
    expect(again.additions).toEqual({ vehicles: [], fillUps: [] });
  });
}
