import * as fc from 'fast-check';

import { buildHistory } from '@/domain/log/history';
import { NO_PRICE } from '@/domain/log/price';
import { countToCheck } from '@/domain/pairing/meeting';
import { preview } from '@/services/store/edit';
import { joinLog } from '@/services/store/edits/everything';
import { saveVehicle } from '@/services/store/edits/vehicles';
import { histories } from '@/testing/histories';
import { NOTHING, previewOf } from '@/testing/imports';
import { fillUp, records, reminder, service, vehicle, weekly } from '@/testing/records';
import { workbookOf } from '@/testing/workbook';

import { compareLogs } from './backup/compareLogs';
import { meetBackup } from './backup/meetBackup';
import { readBackup } from './backup/read';
import { vehicleBackupFile } from './backup/write';
import { writeExport } from './export/exportFile';

const EVERYTHING = { vehicleId: null, dates: null };

/** Each gives the preview of the other log's first vehicle, with these answers, and the log that results. */
const ROUTES = {
  backup: async (here, there, said = {}) => meetBackup(there, here, new Map([[there.vehicles[0].id, said]])),
  export: (here, there, said = {}) =>
    previewOf(
      writeExport(there, EVERYTHING, '.'),
      { vehicles: new Map([[there.vehicles[0].name, said]]) },
      { records: here },
    ),
};
async function joined(route, here, there, said) {
  const { vehicles, additions } = await ROUTES[route](here, there, said);
  return { ...vehicles[0], additions, log: additions && preview(here, joinLog(additions)) };
}

const steady = weekly(30, 30, 30, 30, 30);
const next = (odometer, volume, fields) => fillUp('2026-04-05', odometer, volume, fields);
const logWith = (...fillUps) => records({ fillUps: [...steady, ...fillUps] });
const inOrder = ({ fillUps }) => [...fillUps].sort((a, b) => a.odometer - b.odometer);
const marks = (log) => inOrder(log).flatMap(({ odometer, missedBefore }) => (missedBefore ? [Number(odometer)] : []));
/** As if all of it had been entered on another phone. */
const apart = (log) => JSON.parse(JSON.stringify(log).replace(/("(?:id|vehicleId|reminderId)":")/g, '$1other '));

describe.each(Object.keys(ROUTES))('by %s', (route) => {
  test('a second fill-up of the same day and total, at another reading, is kept', async () => {
    const { meeting, log } = await joined(route, logWith(next(12500, 30)), logWith(next(13000, 30)));
    expect([meeting.alike.map(({ keep }) => keep), log.fillUps.length]).toEqual([['both'], 7]);
  });

  test('but not if it is more likely a typo', async () => {
    for (const odometer of [12550, 12600, 1250, 125000]) {
      const { meeting } = await joined(route, logWith(next(12500, 30)), logWith(next(odometer, 30)));
      expect([odometer, meeting.alike[0].keep]).toEqual([odometer, 'mine']);
    }
  });

  test('a second payment with the same volume and another total is new', async () => {
    const first = next(12500, 15, { totalCost: '27' });
    const { additions } = await joined(route, logWith(first), logWith(first, next(12500, 15, { totalCost: '28' })));
    expect(additions.fillUps).toMatchObject([{ totalCost: expect.stringMatching(/^28/) }]);
  });

  test.each([
    ['a corrected price', { pricePerUnit: '1.90', totalCost: '57.00' }],
    ['a corrected Partial', { isPartial: true }],
    ['the same purchase, typed the next morning a few km on', { id: 'typed', date: '2026-04-06', odometer: '12512' }],
  ])('%s is shown beside mine, which stays unless the driver says', async (_name, fields) => {
    const mine = next(12500, 30);
    const [here, there] = [logWith(mine), logWith({ ...mine, ...fields })];
    const { meeting, additions } = await joined(route, here, there);
    expect([meeting.alike.length, additions]).toEqual([1, NOTHING]);
    const keeping = async (keep) => {
      // An import's ids follow from its own, so they are the same for each answer.
      const keeps = { get: () => keep };
      return (await joined(route, here, there, { keeps })).log.fillUps.slice(5);
    };
    expect(await keeping('theirs')).toMatchObject([{ ...mine, ...fields, id: mine.id }]);
    expect(new Set((await keeping('both')).map(({ id }) => id)).size).toBe(2);
  });

  test('a fill-up gains a reading, a price and the longer note, but no reading that contradicts the log', async () => {
    const bare = next(null, 30, { ...NO_PRICE, note: 'A1' });
    const whole = { ...next(12500, 30), id: bare.id, note: 'A1 services' };
    const { log, meeting } = await joined(route, logWith(bare), logWith(whole));
    expect([log.fillUps[5], meeting.gaining]).toEqual([{ ...whole, createdAt: bare.createdAt }, 1]);
    expect(
      (await joined(route, logWith(bare), logWith({ ...whole, odometer: '1250' }))).log.fillUps[5].odometer,
    ).toBeNull();
  });

  test('a car that was renamed on one phone is still one car', async () => {
    const there = apart({ ...logWith(next(12500, 30)), vehicles: [vehicle({ name: 'Bluey' })] });
    expect((await joined(route, logWith(), there)).additions).toMatchObject({
      vehicles: [],
      fillUps: [{ vehicleId: 'car' }],
    });
  });

  test('a car of the same name is the same car only if its readings could be', async () => {
    const isNew = async (date, odometer) =>
      (await joined(route, logWith(), apart(records({ fillUps: [fillUp(date, odometer, 31)] })))).isNew;
    expect([
      await isNew('2026-04-05', 12500),
      await isNew('2026-09-05', 22000),
      await isNew('2026-03-10', 11900),
      await isNew('2025-03-10', 2000),
    ]).toEqual([false, true, true, true]);
  });

  test('an empty scooter does not take a file that names a car, unless the driver says', async () => {
    const here = records({ vehicles: [vehicle({ id: 'scooter', name: 'Vespa' })] });
    expect((await joined(route, here, logWith())).isNew).toBe(true);
    expect(
      (await joined(route, here, logWith(), { vehicleId: 'scooter' })).log.fillUps.map((row) => row.vehicleId),
    ).toEqual(Array(5).fill('scooter'));
  });

  test('a copy of the same car can be made a new vehicle', async () => {
    const { log } = await joined(route, logWith(), logWith(), { vehicleId: null });
    expect([new Set(log.vehicles.map(({ id }) => id)).size, new Set(log.fillUps.map(({ id }) => id)).size]).toEqual([
      2, 10,
    ]);
  });

  test.each([
    ['converted', 'convert', '7767.139903'],
    ['corrected', 'reinterpret', '12500'],
  ])('onto a vehicle whose unit was %s since, a fill-up arrives as the others are', async (_how, amounts, odometer) => {
    const here = preview(logWith(), saveVehicle({ ...vehicle(), distanceUnit: 'mi' }, amounts));
    expect((await joined(route, here, logWith(next(12500, 30)))).additions.fillUps).toMatchObject([{ odometer }]);
  });

  describe('a missed gap', () => {
    const end = fillUp('2026-04-19', 13500, 30, { missedBefore: true });
    const [gapped, partly] = [logWith(end), logWith(fillUp('2026-04-12', 13000, 30))];
    const longestTank = (log) => Math.max(...buildHistory(log.fillUps).tanks.map(({ distance }) => distance / 1e6));

    test('gives no false tank, whichever log has it', async () => {
      for (const [here, there] of [
        [gapped, partly],
        [{ ...partly, fillUps: partly.fillUps.slice(5) }, gapped],
      ]) {
        const { log, meeting } = await joined(route, here, there, { vehicleId: 'car' });
        expect([marks(log), longestTank(log), meeting.entersGap, meeting.marked]).toEqual([
          [13000, 13500],
          500,
          true,
          1,
        ]);
      }
    });

    test('can be cleared once it is filled', async () => {
      const filling = logWith(next(12500, 30), fillUp('2026-04-12', 13000, 30));
      expect(marks((await joined(route, gapped, filling)).log)).toEqual([12500, 13000, 13500]);
      expect(marks((await joined(route, gapped, filling, { clearsMarks: true })).log)).toEqual([]);
    });

    test('that only their log knows of is marked on my fill-up, unless I have others in it', async () => {
      const mine = { ...end, missedBefore: false };
      const { log, meeting } = await joined(route, records({ fillUps: [mine] }), gapped);
      expect([marks(log), meeting.marked]).toEqual([[13500], 1]);
      expect(marks((await joined(route, logWith(mine), gapped)).log)).toEqual([13500]);
      expect((await joined(route, logWith(next(12500, 30), mine), gapped)).additions).toEqual(NOTHING);
    });

    test('does not lie before a log’s first fill-up', async () => {
      const here = records({ fillUps: [next(12500, 30, { missedBefore: true })] });
      expect(marks((await joined(route, here, logWith())).log)).toEqual([12500]);
    });
  });

  test('a doubt that would arise on one of my own fill-ups is counted', async () => {
    const { meeting } = await joined(route, logWith(next(12500, 30)), logWith(fillUp('2026-04-02', 12400, 25)));
    expect([countToCheck(meeting), meeting.doubts[0].fillUp.odometer]).toEqual([1, '12500']);
  });

  test('leaving a fill-up out from between two others gives no false tank', async () => {
    const there = logWith(next(12200, 14), fillUp('2026-04-12', 12700, 30));
    let asked = 0;
    const { log, meeting } = await joined(route, logWith(), there, { wanted: { get: () => asked++ > 0 } });
    expect([marks(log), meeting.entersGap]).toEqual([[12700], true]);
  });

  test('a new record can be left out', async () => {
    expect(
      (await joined(route, logWith(), logWith(next(12500, 30)), { wanted: { get: () => false } })).additions,
    ).toEqual(NOTHING);
  });

  test('joining a log with itself changes nothing, twice is as once, and no record goes unnamed', async () => {
    const logs = histories
      .filter(({ length }) => length > 0)
      .chain((all) => fc.tuple(fc.subarray(all), fc.subarray(all, { minLength: 1 }), fc.boolean()));
    const property = fc.asyncProperty(logs, async ([mine, theirs, isApart]) => {
      const [here, there] = [
        records({ fillUps: mine }),
        (isApart ? apart : (log) => log)(records({ fillUps: theirs })),
      ];
      const said = { vehicleId: 'car' };
      expect((await joined(route, records({ fillUps: theirs }), there, said)).additions).toEqual(NOTHING);
      const { log, meeting } = await joined(route, here, there, said);
      expect((await joined(route, log, there, said)).additions).toEqual(NOTHING);
      expect(meeting.same.length + meeting.alike.length + meeting.fresh.length).toBe(theirs.length);
      const both = meeting.alike.filter(({ keep }) => keep === 'both');
      expect(new Set(log.fillUps.map(({ id }) => id)).size).toBe(mine.length + meeting.fresh.length + both.length);
    });
    await fc.assert(property, { seed: 34, numRuns: 200, endOnFailure: true });
  });
});

describe('services', () => {
  const toll = (cost, fields) => service({ title: 'Toll', date: '2026-03-03', odometer: null, cost, ...fields });
  /** As Drivvo exports them. */
  const asFile = (services) =>
    [
      '##Refuelling',
      'Odometer (km),Date,Fuel,Price / L,Total cost,Volume,Filled tank completely',
      '10000,2026-03-01,Petrol,1.8,54,30,Yes',
      '##Service',
      'Odometer (km),Date,Total cost,Type of service',
    ]
      .concat(services.map(({ date, cost, title }) => `0,${date},${cost ?? 0},${title}`))
      .join('\n');
  async function bothWays(mine, theirs) {
    const here = { ...logWith(), services: mine };
    const imported = await previewOf(asFile(theirs), {}, { records: here, name: 'Blue hatch.csv' });
    const all = [imported, meetBackup({ ...here, services: theirs }, here)];
    return all.map(({ additions, vehicles }) => [
      preview(here, joinLog(additions)).services.map(({ cost }) => cost && Number(cost)),
      vehicles[0].meeting.alike.length,
    ]);
  }

  test('a second toll of the day is new', async () => {
    const first = toll('3.00');
    expect(await bothWays([first], [first, toll('3.00'), toll('4.50')])).toEqual(Array(2).fill([[3, 3, 4.5], 0]));
  });

  test('a bare Mark done gains the cost, and a blank cost takes none away', async () => {
    expect(await bothWays([toll(null)], [toll('80.00')])).toEqual(Array(2).fill([[80], 0]));
    expect(await bothWays([toll('80.00')], [toll(null)])).toEqual(Array(2).fill([[80], 0]));
  });

  test('a changed cost is shown, and only two that each have an id are both kept', async () => {
    const mine = toll('80.00');
    expect(await bothWays([mine], [{ ...mine, cost: '85.00' }])).toEqual(Array(2).fill([[80], 1]));
    expect(await bothWays([mine], [toll('85.00')])).toEqual([
      [[80], 1],
      [[80, 85], 1],
    ]);
  });
});

describe('a backup', () => {
  const added = (here, there, said) => joined('backup', here, there, said);

  test('names what was deleted or moved here, and leaves it out unless it is wanted', async () => {
    const [deleted, moved] = [next(12500, 30), fillUp('2026-04-12', 13000, 30)];
    const here = {
      ...logWith({ ...moved, vehicleId: 'van' }),
      vehicles: [vehicle(), vehicle({ id: 'van' })],
      deletedIds: [deleted.id],
    };
    const { meeting, additions } = await added(here, logWith(deleted, moved));
    expect([meeting.fresh.map(({ wasRemoved }) => wasRemoved), additions]).toEqual([[true, true], NOTHING]);
    expect(
      (await added(here, logWith(deleted, moved), { wanted: new Map([[deleted.id, true]]) })).additions.fillUps,
    ).toEqual([deleted]);
  });

  test('leaves out a vehicle that was deleted here', async () => {
    const here = records({ vehicles: [vehicle({ id: 'van', name: 'Van' })], deletedIds: ['car'] });
    expect(await added(here, logWith())).toMatchObject({ wasDeleted: true, additions: NOTHING });
    expect((await added(here, logWith(), { isWanted: true })).log.fillUps).toEqual(steady);
  });

  test('asks whether to convert, if no shared fill-up says', async () => {
    const here = records({ vehicles: [vehicle({ distanceUnit: 'mi' })] });
    const first = async (converts) => (await added(here, logWith(), { converts })).additions?.fillUps[0].odometer;
    expect([await first(undefined), await first(true), await first(false)]).toEqual([
      undefined,
      '6213.711922',
      '10000',
    ]);
  });

  test('keeps two cars of one name apart', async () => {
    const there = records({ vehicles: [vehicle({ id: 'a' }), vehicle({ id: 'b' })] });
    expect(meetBackup(there, records()).vehicles.map((one) => one.vehicle.id)).toEqual(['car', 'b']);
  });

  test('brings its services under my reminders, and gives a returning reminder its services again', async () => {
    const here = records({ reminders: [reminder({ id: 'oil' })] });
    const later = service({ reminderId: 'oil', date: '2026-05-01' });
    expect((await added(here, apart({ ...here, services: [later] }))).additions).toMatchObject({
      reminders: [],
      services: [{ reminderId: 'oil' }],
    });
    const without = { ...here, reminders: [], services: [{ ...here.services[0], reminderId: null }] };
    expect((await added(without, here)).log.services).toEqual(here.services);
    expect((await added({ ...records(), deletedIds: ['oil'] }, { ...here, services: [later] })).log.services).toEqual([
      { ...later, reminderId: null },
    ]);
  });

  test('whose reminder is taken brings its intervals alone', async () => {
    const here = records({ reminders: [reminder({ id: 'oil', intervalMonths: 12 })] });
    const there = { ...here, reminders: [{ ...here.reminders[0], intervalMonths: null }] };
    expect((await added(here, there, { keeps: new Map([['oil', 'theirs']]) })).log.reminders).toEqual(there.reminders);
  });

  test('is compared with the log before a replace', () => {
    const [mine, theirs] = [next(12500, 30), fillUp('2026-04-12', 13000, 31)];
    const there = {
      ...records({ vehicles: [vehicle({ name: 'Bluey' })] }),
      fillUps: [{ ...steady[0], note: 'x' }, ...steady.slice(1), theirs],
    };
    expect(compareLogs(logWith(mine), there)).toMatchObject({
      onlyHere: { vehicles: [], fillUps: [mine] },
      onlyThere: { fillUps: [theirs] },
      differing: 2,
    });
  });

  test('of one vehicle holds nothing of the others', async () => {
    const all = {
      ...logWith(next(5, 5, { vehicleId: 'van' })),
      vehicles: [vehicle(), vehicle({ id: 'van' })],
      deletedIds: ['x'],
    };
    const bytes = Buffer.from(vehicleBackupFile(all, all.vehicles[1], '2026-05-01').contents);
    const { records: read } = await readBackup({ name: '', size: bytes.length, bytes: async () => bytes });
    expect(read).toEqual(records({ vehicles: all.vehicles.slice(1), fillUps: all.fillUps.slice(5) }));
  });
});

describe('a workbook’s sheets', () => {
  const sheet = (month, odometer) => [
    ['Date', 'Odometer', 'Litres', 'Total'],
    ...[0, 1, 2].map((i) => [`2026-${month}-1${i}`, odometer + 500 * i, 30 + i, 50 + 2 * i]),
  ];
  const vehiclesFor = async (first, second, here) => {
    const file = workbookOf([
      { name: first, rows: sheet('05', 12500) },
      { name: second, rows: sheet('06', 14000) },
    ]);
    const { vehicles } = await previewOf(file, {}, { records: here, name: 'cars.xlsx' });
    return vehicles.map((one) => one.vehicle.id);
  };

  test.each([
    ['2025', '2026', 1],
    ['May', 'June 2026', 1],
    ['2026-05', '2026-06', 1],
    ['Golf', 'Passat', 2],
    ['Golf', '2026', 2],
  ])('named %s and %s are %d vehicles', async (first, second, count) => {
    expect(new Set(await vehiclesFor(first, second)).size).toBe(count);
  });

  test('go to the vehicles that they are named after', async () => {
    expect(await vehiclesFor('blue hatch', 'Van', logWith())).toEqual(['car', expect.stringMatching(/^import/)]);
  });
});
