import * as fc from 'fast-check';

import { computeFigures } from '@/domain/figures/figures';
import { convertFillUp } from '@/domain/log/conversion';
import { buildHistory } from '@/domain/log/history';
import { ofVehicle, VEHICLE_TYPES } from '@/domain/log/records';
import { fillUpsOf } from '@/domain/log/stops';
import { exact } from '@/domain/numbers/decimal';
import { DISTANCE_UNITS, ECONOMY_UNITS, VOLUME_UNITS } from '@/domain/numbers/units';
import { GARAGE } from '@/testing/garage';
import { histories } from '@/testing/histories';
import { previewOf } from '@/testing/imports';
import { deviceLocale } from '@/testing/locales';
import { AWKWARD_TEXTS, fillUp, records, service, vehicle } from '@/testing/records';
import { createLocale } from '@/utils/locale';

import { datesOfYear } from './csv';
import { exportFile, writeExport } from './exportFile';
import { servicesFile } from './servicesFile';

const ALL = { vehicleId: null, dates: null };

test('an export is one table with a byte-order mark, units in its headers, and each tank’s distance and economy', () => {
  expect(writeExport(GARAGE, { vehicleId: 'car', dates: datesOfYear('2026') }, ',').split('\r\n')).toEqual([
    '\uFEFFVehicle;Date;Odometer (km);Volume (L);Price per L;Total;Currency;Partial;Missed a fill-up;Tank distance (km);Tank L/100km;Note;Price entered as;Confirmed;Vehicle type;Fuel;Station',
    'Blue hatch;2026-03-01;10000;40;1,80;72,00;€;No;No;;;;Per unit;No;Car;;',
    'Blue hatch;2026-03-08;10200,5;10,25;1,7560;18,00;€;Yes;No;;;"It\'s ""só"" wet\ntoday";Total;No;Car;;',
    'Blue hatch;2026-03-15;10500;19,75;1,5090;29,80;€;No;No;500;6,0;;Per unit;No;Car;;',
    'Blue hatch;2026-04-05;11600;38;1,80;68,40;€;No;Yes;;;;Per unit;No;Car;;',
    '',
  ]);
});

test('a year has its own fill-ups, and its first tank still has its figures', () => {
  const stored = records({ fillUps: [fillUp('2025-12-28', 1000, 40), fillUp('2026-01-04', 1500, 30)] });
  expect(
    writeExport(stored, { ...ALL, dates: datesOfYear('2026') }, '.')
      .split('\r\n')
      .slice(1),
  ).toEqual([expect.stringContaining('2026-01-04,1500,30,1.80,54.00,$,No,No,500,6.0'), '']);
});

test('any dates can be exported, both ends included, and the file is named for them', () => {
  const days = ['2025-04-05', '2025-04-06', '2026-04-05', '2026-04-06'];
  const stored = records({ fillUps: days.map((day, i) => fillUp(day, 500 * i, 30)) });
  const file = exportFile(stored, { ...ALL, dates: { from: days[1], to: days[2] } }, '.', '2026-05-01');
  expect([file.name, file.contents.match(/\d{4}-\d\d-\d\d/g)]).toEqual([
    'fuel-log-2025-04-06-to-2026-04-05.csv',
    [days[1], days[2]],
  ]);
});

test('a price that was typed beside its total comes back as typed, and one that follows from it has no tail', async () => {
  const fillUps = [
    fillUp('2026-01-04', 0, '11.31', { totalCost: '37.89' }),
    fillUp('2026-01-11', 500, '27.793', { priceEntry: 'both', totalCost: '50.00', pricePerUnit: '1.799' }),
  ];
  const file = writeExport(records({ fillUps }), ALL, '.');
  expect(file).toMatch(/,3\.35,37\.89,.*,Total,[^]*,1\.7990,50\.00,.*,Both,/);
  const { additions } = await previewOf(file);
  expect(additions.fillUps.map(({ pricePerUnit }) => pricePerUnit)).toEqual(['3.350133', '1.799']);
});

test('text that starts like a formula stays text', () => {
  const stored = records({
    vehicles: [vehicle({ name: '@car' })],
    fillUps: [fillUp('2026-01-04', 1, 1, { note: '=1+1\n2' })],
  });
  expect(writeExport(stored, ALL, '.')).toMatch(/"'@car",.*"'=1\+1\n2"/);
});

test('importing an export gives the same fill-ups and figures, between any two locales, and only once', async () => {
  const texts = fc.constantFrom(
    ...AWKWARD_TEXTS,
    '=SUM(A1)',
    "'=x",
    "'tis",
    '-5; a, b\n"c"',
    'ÀÉÎÕÜ',
    'Receipts:\nCar,2026-01-05,100,30,1.80,54.00\nCar;2026-01-06;200;30;1,80;54,00',
  );
  const METRIC = { distanceUnit: 'km', volumeUnit: 'L' };
  const vehicleWith = (id) =>
    fc
      .record({
        fields: fc.record({
          name: texts,
          currency: fc.constantFrom('€', 'KD', '$'),
          distanceUnit: fc.constantFrom(...DISTANCE_UNITS),
          volumeUnit: fc.constantFrom(...VOLUME_UNITS),
          economyUnit: fc.constantFrom(...ECONOMY_UNITS),
          type: fc.constantFrom(...VEHICLE_TYPES),
        }),
        log: histories.filter((all) => all.length > 0),
        note: fc.option(texts),
        isConverted: fc.boolean(),
      })
      .map(({ fields, log, note, isConverted }) => ({
        vehicle: vehicle({
          ...fields,
          id,
          createdAt: id === 'a' ? '2026-01-01T00:00:00.000Z' : '2026-01-02T00:00:00.000Z',
        }),
        fillUps: log.map((row, i) => ({
          ...(isConverted ? convertFillUp(row, METRIC, fields) : row),
          vehicleId: id,
          note: i % 2 ? note : null,
          isConfirmed: i % 3 === 0,
          fuel: i % 3 ? note : null,
          station: i % 4 ? null : note,
        })),
      }));
  const locales = fc
    .constantFrom('en-US', 'de-DE', 'fr-FR', 'ar-EG', 'en-KW', 'ja-JP')
    .map((tag) => createLocale(deviceLocale(tag)));
  const essence = (fillUps) => {
    const history = buildHistory(fillUps);
    const { lifetime, totals, projection } = computeFigures(history);
    const rows = fillUpsOf(history.stops).map((row) => [
      ...[row.odometer, row.volume, row.pricePerUnit, row.totalCost].map((amount) => amount && exact(amount)),
      ...[row.date, row.priceEntry, row.isPartial, row.missedBefore, row.isConfirmed, row.note, row.fuel, row.station],
    ]);
    return [rows, lifetime?.distance, lifetime?.volume, lifetime?.priced, totals.spend, projection.yearly];
  };

  await fc.assert(
    fc.asyncProperty(vehicleWith('a'), vehicleWith('b'), locales, locales, async (a, b, from, locale) => {
      const file = writeExport(
        records({ vehicles: [a.vehicle, b.vehicle], fillUps: [...a.fillUps, ...b.fillUps] }),
        ALL,
        from.decimalSeparator,
      );
      const { additions, leftOut } = await previewOf(file, {}, { locale });
      expect(leftOut).toEqual([]);
      for (const [i, { vehicle: was, fillUps }] of [a, b].entries()) {
        const { distanceUnit, volumeUnit, currency, type } = was;
        // Among several, only a tank's figure shows whose economy unit is whose.
        const economy = buildHistory(fillUps).tanks.length > 0 && { economyUnit: was.economyUnit };
        expect(additions.vehicles[i]).toMatchObject({ distanceUnit, volumeUnit, currency, type, ...economy });
        expect(essence(ofVehicle(additions.fillUps, additions.vehicles[i].id))).toEqual(essence(fillUps));
      }
      expect((await previewOf(file, {}, { locale, records: records(additions) })).additions.fillUps).toEqual([]);
    }),
    { seed: 14, numRuns: 300 },
  );
});

test('importing an export of services gives the same services, and only once', async () => {
  const amount = (most) => fc.option(fc.nat(most).map((cents) => (cents / 100).toFixed(2)));
  const texts = fc.constantFrom(...AWKWARD_TEXTS, '=SUM(A1)', 'Total');
  const one = fc.record({ title: texts, cost: amount(999_999), note: fc.option(texts), hasReading: fc.boolean() });
  const essence = (all) => all.map(({ date, title, odometer, cost, note }) => [date, title, odometer, cost, note]);
  await fc.assert(
    fc.asyncProperty(fc.array(one, { minLength: 1, maxLength: 9 }), fc.constantFrom('.', ','), async (all, mark) => {
      const services = all.map(({ hasReading, ...fields }, i) =>
        service({ ...fields, id: `s${i}`, date: `2026-0${i + 1}-05`, odometer: hasReading ? `${1000 * i}` : null }),
      );
      const { contents } = servicesFile(records({ services }), ALL, mark, '2026-12-01');
      const { additions } = await previewOf(contents);
      expect(essence(additions.services)).toEqual(essence(services));
      expect((await previewOf(contents, {}, { records: records(additions) })).additions.services).toEqual([]);
    }),
    { seed: 36, numRuns: 100 },
  );
});
