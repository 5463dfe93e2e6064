import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { convertFillUp } from '@/domain/log/conversion';
import { sumOfTanks } from '@/domain/log/tanks';
import { NOTHING, previewOf, rowsOf } from '@/testing/imports';
import { madeUpLog, spreadsheetOf } from '@/testing/madeUpLog';
import { fillUp, records, vehicle } from '@/testing/records';
import { cellsOf, workbookOf } from '@/testing/workbook';

import { keyOf } from './meanings';

const lines = (...all) => `${all.join('\n')}\n`;
const HEADER = 'Date,Odometer,Litres,Cost';
const LOG = madeUpLog(24, 4).map((row) => ({ ...row, missedBefore: false }));
const tripTo = (log, i) => (i === 0 ? '480' : (log[i].odometer - log[i - 1].odometer).toFixed(1));
/** The made-up log under these headers, each with what its column holds. */
const sheetOf = (columns, log = LOG) =>
  lines(
    columns.map(([header]) => header).join(),
    ...log.map((row, i) => columns.map(([, cell]) => cell(row, i, log)).join()),
  );
const [DATE, ODOMETER, VOLUME, TOTAL] = ['date', 'odometer', 'volume', 'totalCost'].map((field) => (row) => row[field]);
const USUAL = [
  ['Date', DATE],
  ['Odometer', ODOMETER],
  ['Litres', VOLUME],
  ['Cost', TOTAL],
];
const essence = (rows) => rows.map(({ date, odometer, volume, totalCost }) => [date, +odometer, +volume, +totalCost]);

test('shuffled, renamed, translated and padded columns are read rightly or asked about', async () => {
  const named = (cell, ...headers) => fc.constantFrom(...headers).map((header) => [header, cell]);
  const price = (row) => Number(row.pricePerUnit).toFixed(3);
  const needed = fc.tuple(
    named(DATE, 'Date', 'Datum', 'Дата', 'Ημερομηνία'),
    named(ODOMETER, 'Odometer', 'Mileage', 'km', 'Пробег', 'Χιλιόμετρα'),
    named(VOLUME, 'Litres', 'Fuel', 'Diesel', 'Amount', 'Menge', 'Литры', 'Λίτρα'),
    named(TOTAL, 'Cost', 'Price', 'Gas', 'Cost inc VAT', 'Receipt', 'Importe', 'Сумма', 'Κόστος'),
    named((row) => (row.isPartial ? 'no' : 'yes'), 'Full', 'Voll', 'Filled up?'),
  );
  const padding = fc.shuffledSubarray([
    ['Price per litre', price],
    ['Τιμή', price],
    ['Trip', (_, i, log) => tripTo(log, i)],
    ['Km/l', (row, i, log) => (tripTo(log, i) / row.volume).toFixed(2)],
    ['Fuel left (L)', (_, i) => 3 + ((i * 7) % 9)],
    ['AdBlue (L)', (_, i) => (i % 6 === 0 ? 10 : '')],
    ['Car wash', (_, i) => (i % 3 === 0 ? 'yes' : 'no')],
    ['Station', (_, i) => ['Shell', 'Total', 'Esso'][i % 3]],
    ['', (_, i) => i + 1],
    ['Πίεση', (_, i) => [2.3, 2.4, 2.2][i % 3]],
  ]);
  const sheets = fc
    .tuple(needed, padding)
    .chain(([a, b]) => fc.shuffledSubarray([...a, ...b], { minLength: a.length + b.length }));
  let asked = 0;
  await fc.assert(
    fc.asyncProperty(sheets, fc.integer({ min: 6, max: 40 }), fc.nat(1000), async (columns, size, seed) => {
      const log = madeUpLog(size, seed);
      const preview = await previewOf(sheetOf(columns, log));
      if (!preview.additions) return void asked++;
      const { vehicles, fillUps } = preview.additions;
      expect([vehicles.length, essence(fillUps), fillUps.map((row) => row.isPartial)]).toEqual([
        1,
        essence(log),
        log.map((row) => row.isPartial),
      ]);
    }),
    { seed: 24, numRuns: 600 },
  );
  expect(asked).toBeLessThan(600 / 3);
});

test('any part of a log and then the whole, in any units, gives the whole once', async () => {
  const METRIC = { distanceUnit: 'km', volumeUnit: 'L' };
  const units = fc.record({
    distanceUnit: fc.constantFrom('km', 'mi'),
    volumeUnit: fc.constantFrom('L', 'galUS', 'galUK'),
  });
  const fileIn = (to, rows) =>
    sheetOf(
      [
        ['Date', DATE],
        ['Odometer', (row) => Number(row.odometer).toFixed(1)],
        ['Volume', (row) => Number(row.volume).toFixed(2)],
        ['Cost', TOTAL],
      ],
      rows.map((row) => convertFillUp(row, METRIC, to)),
    );
  await fc.assert(
    fc.asyncProperty(fc.subarray(LOG, { minLength: 1 }), units, units, async (part, first, second) => {
      const vehicles = new Map([['', { currency: '¤', acceptsLosses: true }]]);
      const { additions } = await previewOf(fileIn(first, part), { ...first, vehicles });
      const whole = await previewOf(fileIn(second, LOG), { ...second, vehicles }, { records: records(additions) });
      expect(whole.additions.vehicles).toEqual([]);
      expect([...additions.fillUps, ...whole.additions.fillUps].map(({ date }) => date).sort()).toEqual(
        LOG.map(({ date }) => date),
      );
    }),
    { seed: 24, numRuns: 200 },
  );
});

describe('columns', () => {
  test('money called Fuel, and Russian headers with the money first, are not taken for the volume', async () => {
    for (const headers of ['Date,Odometer,Fuel,Litres', 'Дата,Пробег,Сумма,Литры']) {
      const file = sheetOf([DATE, ODOMETER, TOTAL, VOLUME].map((cell, i) => [headers.split(',')[i], cell]));
      expect(essence((await previewOf(file)).additions.fillUps)).toEqual(essence(LOG));
    }
  });

  test('two that nothing tells apart are asked about', async () => {
    const file = sheetOf([
      ['Date', DATE],
      ['Odometer', ODOMETER],
      ['A', TOTAL],
      ['B', VOLUME],
    ]);
    const { additions, asked } = await previewOf(file);
    const purchase = keyOf(asked[0].layouts.find(({ columns }) => columns.volume === 3));
    expect(additions).toBeNull();
    expect(essence((await previewOf(file, { choices: { purchase } })).additions.fillUps)).toEqual(essence(LOG));
  });

  test('a Vehicle column is used however many it names', async () => {
    const file = (count) =>
      lines(`Vehicle,${HEADER}`, ...Array.from({ length: count }, (_, i) => `Van ${i},2026-03-01,${9000 + i},40,72`));
    expect((await previewOf(file(49))).vehicles).toHaveLength(49);
    expect(await previewOf(file(51))).toMatchObject({
      additions: null,
      remarks: [expect.stringContaining('over 50 vehicles')],
    });
  });

  test('three steady prices that could be pence are asked about', async () => {
    const file = lines(
      'Date,Mileage,Litres,Price',
      '2026-03-01,61804,41.96,158.5',
      '2026-03-09,62300,30.8,159.1',
      '2026-03-19,62850,38.1,160.4',
    );
    expect((await previewOf(file)).asked[0].layouts).toContainEqual({ columns: { volume: 2, hundredthsPrice: 3 } });
  });

  test('a total and a price give the volume, once the driver agrees', async () => {
    const file = lines('Date,Odometer,Spent,Price', '2026-03-01,61724,60,1.50', '2026-03-09,62300,50,1.25');
    const purchase = keyOf((await previewOf(file)).asked[0].layouts[0]);
    expect(await rowsOf(file, { choices: { purchase } })).toEqual([
      '2026-03-01 61724 40 60.00',
      '2026-03-09 62300 40 50.00',
    ]);
  });

  test('running totals are known by their steps', async () => {
    const file = lines(
      'Date,Odometer,Total litres,litres',
      '2026-03-01,61724,40,40',
      '2026-03-09,62300,79,39',
      '2026-03-19,62850,120,41',
    );
    expect((await previewOf(file)).columns.volume).toBe(3);
  });

  test('cash and card are one total', async () => {
    const paidBy = (isCash) => (row, i) => ((i % 4 === 0) === isCash ? row.totalCost : '');
    const file = sheetOf([...USUAL.slice(0, 3), ['Cash', paidBy(true)], ['Card', paidBy(false)]]);
    const choices = { purchase: keyOf({ columns: { volume: 2, total: 4 } }) };
    expect(essence((await previewOf(file, { choices })).additions.fillUps)).toEqual(essence(LOG));
  });

  test('a totals row does not hide a Missed column', async () => {
    const file = lines(
      `${HEADER},Missed`,
      '2026-03-01,1000,30,54,0',
      '2026-03-08,2000,31,56,1',
      '2026-03-15,3000,32,58,1',
      'Total,,93,168,2',
    );
    expect((await rowsOf(file)).map((row) => row.endsWith('missed'))).toEqual([false, true, true]);
  });

  test('a price per litre beside gallons is per litre', async () => {
    const file = lines('Date,Odometer,Gallons,Price per litre', '2026-03-01,10000,10,1.50');
    expect(await rowsOf(file, { volumeUnit: 'galUK' })).toEqual(['2026-03-01 10000 10 68.19']);
  });

  test('80.000 beside 3.5 litres is asked about, and so is its currency', async () => {
    const file = lines(HEADER, '2026-03-01,10000,3.5,80.000', '2026-03-08,10150,3.9,90.000');
    expect((await previewOf(file)).unclear.decimalSeparator.cell).toBe('80.000');
    expect((await previewOf(file, { decimalSeparator: ',' })).vehicles[0].errors.currency).toEqual({
      code: 'impossiblePrices',
    });
    const answers = { decimalSeparator: ',', vehicles: new Map([['', { currency: '₫', type: 'scooter' }]]) };
    expect((await previewOf(file, answers)).additions).toMatchObject({
      vehicles: [{ currency: '₫', type: 'scooter' }],
      fillUps: [{ totalCost: '80000.00' }, {}],
    });
  });

  test('a trip with an exponent is a number, and a blank one drops only its own tank', async () => {
    const file = lines(
      'Date,Trip,Litres',
      '2026-03-01,400,30',
      '2026-03-08,5.247E+02,31',
      '2026-03-15,,32',
      '2026-03-22,500,33',
    );
    const { vehicles } = await previewOf(file, { vehicles: new Map([['', { lastOdometer: '20000' }]]) });
    expect(sumOfTanks(vehicles[0].meeting.history.tanks)).toMatchObject({
      tankCount: 2,
      distance: 1024.7e6,
      volume: 64e6,
    });
  });
});

describe('names', () => {
  const FUELS = (_, i) => (i % 3 ? 'Super' : 'E10');
  const STATIONS = (_, i) => (i % 2 ? 'Aral' : 'Shell  Nord');
  const namesOf = async (file, log) => {
    const { additions, asked } = await previewOf(file, {}, { records: log });
    return [
      asked,
      [...additions.fillUps, ...additions.updated.fillUps].slice(0, 2).map(({ fuel, station }) => [fuel, station]),
    ];
  };
  const ARRIVING = [
    [],
    [
      ['E10', 'Shell Nord'],
      ['Super', 'Aral'],
    ],
  ];

  test.each([
    ['Fuel type', 'Station'],
    ['Kraftstoff', 'Tankstelle'],
    ['What', 'Where'],
  ])('under %s and %s arrive, with no question', async (fuel, station) => {
    expect(await namesOf(sheetOf([...USUAL, [fuel, FUELS], [station, STATIONS]]))).toEqual(ARRIVING);
  });

  test('go to stored fill-ups that lacked them', async () => {
    expect(
      await namesOf(sheetOf([...USUAL, ['Fuel', FUELS], ['Station', STATIONS]]), records({ fillUps: LOG })),
    ).toEqual(ARRIVING);
  });

  test('may be an octane, and go whole into the note if they are too long', async () => {
    const long = 'The motorway services between Leeds and Wakefield';
    const { additions } = await previewOf(sheetOf([...USUAL, ['Octane', () => 91], ['Location', () => long]]));
    expect(additions.fillUps[0]).toMatchObject({ fuel: '91', station: `${long.slice(0, 39)}…`, note: long });
  });
});

describe('no fuel is lost', () => {
  test('two grades of fuel in two columns are one volume, and a line under the table is none', async () => {
    const grade = (parity) => (row, i) => (i % 2 === parity ? row.volume : '');
    const file = sheetOf([...USUAL.slice(0, 2), ['E5 litres', grade(0)], ['E10 litres', grade(1)], USUAL[3]]);
    const { additions, leftOut } = await previewOf(`${file}Tank size,,50,,\n`);
    expect([essence(additions.fillUps), leftOut.length]).toEqual([essence(LOG), 1]);
  });

  test('of two readings that contradict each other, the typo goes', async () => {
    const file = (...odometers) =>
      lines(HEADER, ...odometers.map((odometer, i) => `2026-03-${10 + 5 * i},${odometer},4${i},72`));
    const readings = async (...odometers) =>
      (await previewOf(file(...odometers))).additions.fillUps.map(({ odometer }) => odometer);
    expect(await readings(21210, 21830, 21460, 23060)).toEqual(['21210', '21830', null, '23060']);
    expect(await readings(21210, 21830, 21460)).toEqual(['21210', '21830', null]);
    expect(await readings(21210, 22830, 22460, 23060)).toEqual(['21210', null, '22460', '23060']);
  });

  test('oil changes and subtotals leave no gap, money alone does, and a note of Total is only a note', async () => {
    const file = lines(
      `${HEADER},Note`,
      '2026-03-01,10000,30,54,',
      '2026-03-04,10200,,89,Oil change',
      '2026-03-08,10500,31,56,',
      'March,,61,199,',
      ',11000,32,58,Total',
      '2026-04-08,,,60,',
      '2026-04-15,12000,33,59,',
    );
    expect(await rowsOf(file)).toEqual([
      '2026-03-01 10000 30 54.00',
      '2026-03-08 10500 31 56.00',
      '2026-03-08 11000 32 58.00',
      '2026-04-15 12000 33 59.00 missed',
    ]);
    expect((await previewOf(file)).vehicles[0].report.leftOutMoney).toBe(60e6);
  });

  test('a reading comes from the trip, a volume from the prices, and a mistyped year from the row before', async () => {
    const file = lines(
      'Date,Odometer,Trip,Litres,Price per litre,Cost',
      '2026-03-01,10000,500,30,2,60',
      '2026-03-08,10500,500,31,2,62',
      '2026-03-15,,510,32,2,64',
      '2025-03-22,11530,520,,2,66',
      '2026-03-29,12060,530,34,2,68',
    );
    expect((await rowsOf(file)).slice(2, 4)).toEqual(['2026-03-15 11010 32 64.00', '2026-03-15 11530 33 66.00']);
  });

  test('a file that loses most of its rows is not ready until the driver says so', async () => {
    const file = sheetOf([...USUAL.slice(0, 2), ['Litres', (row, i) => (i % 4 ? '' : row.volume)], USUAL[3]]);
    expect((await previewOf(file)).additions).toBeNull();
    expect(await rowsOf(file, { vehicles: new Map([['', { acceptsLosses: true }]]) })).toHaveLength(6);
  });
});

describe('nothing is doubled', () => {
  const stored = records({ fillUps: LOG.slice(0, 10) });

  test('a typo that was mended stays mended, unless the driver chooses the file’s or both', async () => {
    const file = sheetOf(
      USUAL,
      LOG.slice(0, 10).map((row, i) => (i === 4 ? { ...row, volume: '3' } : row)),
    );
    const after = async (keep) =>
      (await previewOf(file, { vehicles: new Map([['', { keeps: { get: () => keep } }]]) }, { records: stored }))
        .additions;
    expect(await after(undefined)).toEqual(NOTHING);
    expect(await after('theirs')).toMatchObject({
      fillUps: [],
      updated: { fillUps: [{ id: LOG[4].id, volume: '3' }] },
    });
    expect(await after('both')).toMatchObject({ fillUps: [{ volume: '3' }], updated: { fillUps: [] } });
  });

  test('a longer copy of a trips-only sheet takes its readings from the log', async () => {
    const file = sheetOf([USUAL[0], ['Trip', (_, i, log) => tripTo(log, i)], ...USUAL.slice(2)]);
    expect(essence((await previewOf(file, {}, { records: stored })).additions.fillUps)).toEqual(essence(LOG.slice(10)));
  });

  test('dates that are all a day late are still the same vehicle’s', async () => {
    const late = LOG.map((row) => ({
      ...row,
      date: new Date(Date.parse(row.date) + 86_400_000).toISOString().slice(0, 10),
    }));
    const { additions } = await previewOf(sheetOf(USUAL, late), {}, { records: stored });
    expect([additions.vehicles, additions.fillUps.length]).toEqual([[], 14]);
  });

  test('a sheet of monthly sums starts switched off', async () => {
    const sums = cellsOf('Month,Km,Litres,Cost\n2026-03-01,2100,130,230\n2026-04-01,1900,120,210');
    const file = workbookOf([
      { name: 'Log', rows: cellsOf(sheetOf(USUAL)) },
      { name: 'By month', rows: sums },
    ]);
    expect(await rowsOf(file)).toHaveLength(24);
  });

  test('money with no volume marks the next fill-up, even a stored one', async () => {
    const held = [fillUp('2026-03-01', 10000, 30), fillUp('2026-03-15', 11000, 31)];
    const file = lines(HEADER, '2026-03-01,10000,30,54', '2026-03-08,10500,,55', '2026-03-15,11000,31,55.80');
    const { additions } = await previewOf(file, {}, { records: records({ vehicles: [vehicle()], fillUps: held }) });
    expect(additions).toEqual({
      ...NOTHING,
      updated: { ...NOTHING.updated, fillUps: [{ ...held[1], missedBefore: true }] },
    });
  });
});

describe('what people have', () => {
  const VAN = LOG.map((row) => ({
    ...row,
    odometer: String(+row.odometer + 90000),
    volume: String(Math.round(+row.volume) + 9),
  }));
  const counts = async (file) => {
    const { vehicles, fillUps } = (await previewOf(file)).additions;
    return vehicles.map(({ id, name }) => [name, fillUps.filter(({ vehicleId }) => vehicleId === id).length]);
  };
  const tab = (name, log, more) => ({ name, rows: cellsOf(sheetOf(USUAL, log)), ...more });

  test('a workbook reads as its CSV does, however long', async () => {
    const csv = spreadsheetOf(madeUpLog(4000, 6));
    expect(await rowsOf(workbookOf([{ name: 'Sheet1', rows: cellsOf(csv) }]))).toEqual(await rowsOf(csv));
  });

  test('sheets are vehicles, or years of one, and hidden ones and other things are passed over', async () => {
    const bills = { name: 'Bills', rows: cellsOf('Date,Cost,Tax\n2026-03-01,50,10\n2026-04-01,70,14') };
    const file = workbookOf([
      tab('2025', LOG.slice(0, 12)),
      tab('2026', LOG.slice(12)),
      tab('Old', VAN, { isHidden: true }),
      bills,
      tab('Van', VAN),
    ]);
    expect(await counts(file)).toEqual([
      [expect.any(String), 24],
      ['Van', 24],
    ]);
  });

  test('a ZIP is read as its files', async () => {
    const file = zipSync({
      'a/Golf.csv': strToU8(sheetOf(USUAL)),
      'Van.csv': strToU8(sheetOf(USUAL, VAN)),
      '__MACOSX/._Van.csv': new Uint8Array(9),
    });
    expect(await counts(file)).toEqual([
      [expect.any(String), 24],
      ['Van', 24],
    ]);
  });

  test('tables above or beside one another are each read', async () => {
    const [golf, van] = [LOG, VAN].map((log) => sheetOf(USUAL, log));
    expect(await counts(`Golf\n${golf}\nVan\n${van}`)).toEqual([
      [expect.any(String), 24],
      ['Van', 24],
    ]);
    const beside = cellsOf(golf).map((cells, i) => [...cells, '', ...cellsOf(van)[i]].join());
    expect(await counts(lines(...beside))).toEqual([
      ['log 1', 24],
      ['log 2', 24],
    ]);
  });

  test.each([
    ['Date', (day) => day.slice(2).replace(/-/g, '')],
    ['Date', (day) => `T${day}`],
    ['Date', (day) => `${day.slice(8)}/${day.slice(5, 7)}/${Number(day.slice(0, 4)) + 543}`],
    ['Date', (day, i) => (i % 2 ? day : day.split('-').reverse().join('/'))],
    ['Day,Month,Year', (day) => day.split('-').reverse().map(Number).join()],
    ['Year,Month,Day', (day) => day.split('-').join()],
  ])('dates under %s, form %#, read the same', async (header, write) => {
    const file = sheetOf([[header, (row, i) => write(row.date, i)], ...USUAL.slice(1)]);
    expect(essence((await previewOf(file)).additions.fillUps)).toEqual(essence(LOG));
  });

  test.each([
    ['a photo', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
    ['an OpenDocument file', zipSync({ 'content.xml': strToU8('<a/>') })],
    ['Unpacked, this file is over 20 MB', zipSync({ 'big.csv': new Uint8Array(20_000_001) })],
  ])('a refusal says “%s”', (words, file) => expect(previewOf(file)).rejects.toThrow(words));
});
