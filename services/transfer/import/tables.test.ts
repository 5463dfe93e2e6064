import { zipSync } from 'fflate';

import { previewOf, rowsOf } from '@/testing/imports';
import { deviceLocale } from '@/testing/locales';
import { logbookWith } from '@/testing/logbooks';
import { madeUpLog, spreadsheetOf } from '@/testing/madeUpLog';
import { fillUp, records } from '@/testing/records';
import { cellsOf, workbookOf } from '@/testing/workbook';
import { createLocale } from '@/utils/locale';

const lines = (...all) => `${all.join('\n')}\n`;
const HEADER = 'Date,Odometer,Litres,Cost';
const ROWS = [
  '2026-01-05,10000,40,72.00',
  '2026-01-15,10500,31,55.79',
  '2026-01-25,11000,33,59.40',
  '2026-02-05,11500,32,57.60',
];
const READ = ROWS.map((row) => row.replaceAll(',', ' '));
const FUEL = lines(HEADER, ...ROWS);
const SERVICES = lines(
  'Date,Odometer,Work done,Cost',
  '2026-01-10,10200,Oil change,160',
  '2026-02-01,11300,Wiper blades,24.50',
);
/** The four fill-ups with one more column. */
const withColumn = (header, ...cells) =>
  lines(`${HEADER},${header}`, ...ROWS.map((row, i) => `${row},${cells[i] ?? ''}`));
const added = async (...args) => (await previewOf(...args)).additions;

describe('what a table is', () => {
  test('a workbook’s Service sheet arrives as the services of its vehicle, even if it comes first', async () => {
    const file = workbookOf([
      { name: 'Service', rows: cellsOf(SERVICES) },
      { name: 'Golf', rows: cellsOf(FUEL) },
    ]);
    const { vehicles, services } = await added(file);
    expect([vehicles.map(({ name }) => name), await rowsOf(file)]).toEqual([['Golf'], READ]);
    expect(services).toMatchObject([
      { vehicleId: vehicles[0].id, title: 'Oil change', odometer: '10200', cost: '160.00' },
      { title: 'Wiper blades', cost: '24.50' },
    ]);
  });

  test('a file of services alone goes to the vehicle in use', async () => {
    const stored = records({ fillUps: [fillUp('2026-01-05', 10000, 40)] });
    expect(await added(SERVICES, {}, { records: stored })).toMatchObject({
      vehicles: [],
      fillUps: [],
      services: [{ vehicleId: 'car' }, { vehicleId: 'car' }],
    });
  });

  test('a bank statement starts switched off, and says why', async () => {
    const file = lines(
      'Date,Description,Amount,Balance',
      '2026-01-05,SHELL,45.10,1200.50',
      '2026-01-06,Refund,30.00,1230.50',
      '2026-01-09,Refund,52.25,1282.75',
      '2026-01-12,Gift,40.00,1322.75',
    );
    expect(await previewOf(file)).toMatchObject({
      isWanted: false,
      whyOff: 'notFuel',
      additions: { fillUps: [], services: [] },
    });
  });

  test('a sheet named for a year does not name the vehicle', async () => {
    const { vehicles } = await added(workbookOf([{ name: '2026', rows: cellsOf(FUEL) }]), {}, { name: 'Golf.xlsx' });
    expect(vehicles).toMatchObject([{ name: 'Golf' }]);
  });

  test('cells formatted in £ give the currency', async () => {
    const rows = cellsOf(FUEL.replace(/,(\d+\.\d\d)$/gm, ',£$1'));
    expect(await added(workbookOf([{ name: 'Golf', rows }]))).toMatchObject({
      vehicles: [{ currency: '£' }],
      fillUps: [{ totalCost: '72.00' }, {}, {}, {}],
    });
  });
});

describe('fuel for another tank', () => {
  test.each(['Fuel', 'Tags', 'Note'])(
    'LPG or AdBlue under %s is an expense, and leaves the economy alone',
    async (header) => {
      for (const name of ['LPG', 'AdBlue']) {
        const file = `${withColumn(header)}2026-02-06,11600,10,9.00,${name}\n`;
        expect([await rowsOf(file), (await added(file)).services]).toMatchObject([
          READ,
          [{ title: name, cost: '9.00', note: '10 L' }],
        ]);
      }
    },
  );

  test('a vehicle that runs mostly on LPG is measured on it', async () => {
    const file = `${withColumn('Fuel', 'LPG', 'LPG', 'LPG', 'LPG')}2026-02-06,11600,10,18.00,Petrol\n`;
    expect([await rowsOf(file), (await added(file)).services]).toMatchObject([READ, [{ title: 'Petrol' }]]);
  });

  test.each(['Gaz', 'Ad Blue 10L can', 'LPG (Orlen)'])('%s in a column of fuels is an expense', async (name) => {
    expect(
      await rowsOf(`${withColumn('Fuel', 'Diesel', 'Diesel', 'Diesel', 'Diesel')}2026-02-06,11600,10,9.00,${name}\n`),
    ).toEqual(READ);
  });

  test('two columns of volume take their fuels from their headers', async () => {
    const file = lines(
      'Date,Odometer,Petrol litres,Petrol cost,LPG litres,LPG cost',
      ...ROWS.map((row) => row.replace(/,\d{5},/, '$&,,')),
      '2026-02-06,11600,10,18.00,,',
      '2026-02-08,11700,11,19.80,,',
    );
    expect([await rowsOf(file), (await added(file)).services]).toMatchObject([
      READ,
      [{ title: 'Petrol' }, { title: 'Petrol' }],
    ]);
  });

  test('a note that only mentions AdBlue changes nothing', async () => {
    expect(await rowsOf(withColumn('Note', '', 'AdBlue is low'))).toEqual(READ);
  });
});

describe('readings', () => {
  const economies = async (file) => {
    const { vehicles } = await previewOf(file, { distanceUnit: 'mi', volumeUnit: 'galUS' });
    return vehicles[0].meeting.history.tanks.map(({ distance, volume }) => Number(distance) / Number(volume));
  };
  const TANKS = [
    '2026-01-05,10000,10300',
    '2026-01-15,10300,10570',
    '2026-01-25,10570,10885',
    '2026-02-05,10885,11170',
    '2026-02-15,11170,11470',
  ];

  test.each([
    ['start', [9, 10, 9, 10.5, 9.5]],
    ['end', [10, 9, 10.5, 9.5, 10]],
  ])('of a start and an end, the %s is taken where it gives steady tanks', async (_which, gallons) => {
    const file = lines(
      'date,start_mileage,end_mileage,gallons,cost',
      ...TANKS.map((row, i) => `${row},${gallons[i]},${(3 * gallons[i]).toFixed(2)}`),
    );
    expect(await economies(file)).toEqual([30, 30, 30, 30]);
  });

  test('310.000 beside 10.400 gallons is a trip of 310', async () => {
    const file = lines(
      'Date,Mileage,Gallons,Cost per gallon',
      '2026-01-05,310.000,10.400,3.099',
      '2026-01-20,284.000,9.600,3.159',
      '2026-02-05,296.500,9.800,3.199',
      '2026-02-20,240.000,8.100,3.049',
      '2026-03-05,322.000,10.900,3.129',
    );
    const { fillUps } = await added(file, {
      distanceUnit: 'mi',
      volumeUnit: 'galUS',
      vehicles: new Map([['', { lastOdometer: '5000' }]]),
    });
    expect(fillUps.map(({ odometer }) => odometer)).toEqual(['3857.5', '4141.5', '4438', '4678', '5000']);
  });

  test('a mended reading is a fill-up to check', async () => {
    const { fillUps } = await added(FUEL.replace('10500', '1500'));
    expect(logbookWith(fillUps.map((row) => ({ ...row, vehicleId: 'car' }))).doubts.all).toMatchObject([
      { kind: 'mendedReading', fillUp: { date: '2026-01-15', odometer: null, readingInFile: '1500' } },
    ]);
  });
});

describe('nothing is dropped unseen', () => {
  test.each(['メモ', 'Keterangan', 'Obs'])('%s is the note', async (header) => {
    expect((await added(withColumn(header, 'Holiday'))).fillUps[0].note).toBe('Holiday');
  });

  test('other columns of words join the note, and the rest are named', async () => {
    const file = withColumn('Tyres,Pressure', 'Winter,2.3', 'Winter,2.2', 'Summer,2.4', 'Summer,2.3');
    expect(await previewOf(file)).toMatchObject({
      noted: [4],
      unused: [5],
      additions: { fillUps: [{ note: 'Tyres: Winter' }, {}, {}, { note: 'Tyres: Summer' }] },
    });
  });

  test('a column that begins after hundreds of rows is read', async () => {
    const [header, ...rows] = spreadsheetOf(madeUpLog(900, 3)).trim().split('\r\n');
    const file = lines(`${header},Note`, ...rows.map((row, i) => `${row},${i === 320 ? 'New tyres' : ''}`));
    expect((await added(file)).fillUps[320].note).toBe('New tyres');
  });

  test('a refund is no cost, and is listed', async () => {
    const { additions, mended } = await previewOf(`${SERVICES}2026-02-20,11900,Battery refund,-22.00\n`);
    expect([additions.services[2].cost, mended]).toMatchObject([
      null,
      [{ line: 4, reason: expect.stringContaining('-22.00') }],
    ]);
  });

  test('a total that is far from volume times price is listed', async () => {
    const { mended } = await previewOf(
      withColumn('Price per litre', '1.80', '1.80', '1.80', '1.80').replace('55.79', '85.79'),
    );
    expect(mended).toMatchObject([{ line: 3, reason: expect.stringContaining('far from') }]);
  });
});

describe('read without a question', () => {
  const inAugust = (month) => lines(HEADER, `5 ${month} 2026,10000,40,72.00`, `15 ${month} 2026,10500,31,55.79`);

  test.each([
    ['columns separated by runs of spaces', FUEL.replaceAll(',', '    ')],
    ['totals with three decimals', FUEL.replace(/(\.\d\d)$/gm, '$10').replace(/,(\d\d),/g, ',$1.000,')],
    ['a Partial column that is “no” throughout', withColumn('Partial', 'no', 'no', 'no', 'no')],
    ['a column of fuel names', withColumn('Type', 'Diesel', 'Diesel', 'Premium diesel', 'Diesel')],
    ['totals that end in /-', FUEL.replace(/(\.\d\d)$/gm, '$1/-')],
    ['a million blank rows', FUEL + ',,,\n'.repeat(1_000_000)],
    ['a stray cell far to the right', workbookOf([{ name: 'Golf', rows: cellsOf(FUEL), stray: 'XFD5000' }])],
    ['a stray cell in the last row', workbookOf([{ name: 'Golf', rows: cellsOf(FUEL), stray: 'Z1048576' }])],
    ['a workbook in a ZIP', zipSync({ 'Cars/Golf.xlsx': workbookOf([{ name: 'Golf', rows: cellsOf(FUEL) }]) })],
  ])('%s', async (_name, file) => {
    expect(await rowsOf(file)).toEqual(READ);
  });

  test.each(['Agustus', 'Agu', 'Agt', 'août', 'agosto', 'ago.'])('%s is August', async (month) => {
    expect((await added(inAugust(month))).fillUps.map(({ date }) => date)).toEqual(['2026-08-05', '2026-08-15']);
  });

  test.each(['en', 'de', 'es', 'fr', 'id', 'ja', 'pt-BR'])('every month’s name in %s', async (language) => {
    const days = Array.from({ length: 12 }, (_, month) => new Date(Date.UTC(2026, month, 15)));
    for (const month of ['long', 'short']) {
      const { format } = new Intl.DateTimeFormat(language, { day: 'numeric', month, year: 'numeric', timeZone: 'UTC' });
      const file = lines(HEADER, ...days.map((day, i) => `"${format(day)}",${10000 + 500 * i},30,54`));
      expect(await previewOf(file)).toMatchObject({
        mended: [],
        additions: { fillUps: days.map((day) => ({ date: day.toISOString().slice(0, 10) })) },
      });
    }
  });

  test('Shift-JIS, on a Japanese device', async () => {
    // メモ, and 東京.
    const file = Buffer.from(withColumn('\x83\x81\x83\x82', '\x93\x8c\x8b\x9e'), 'latin1');
    const { fillUps } = await added(file, {}, { locale: createLocale(deviceLocale('ja-JP')) });
    expect(fillUps[0].note).toBe('東京');
  });

  test('Simply Auto’s layout', async () => {
    const file = lines(
      'Row ID,Vehicle ID,Odometer,Qty,Partial Tank,Missed Previous Fill Up,Total Cost,Distance Traveled,Eff,Octane,Fuel Brand,Filling Station,Notes,Day,Month,Year,Receipt Path,Latitude,Longitude,Record Type,Record Desc',
      '1,Golf,10000,40,0,0,72,0,0,95,,Esso,,5,1,2026,,0,0,0,Fuel Record',
      '2,Golf,10200,0,0,0,160,0,0,0,,,,10,1,2026,,0,0,1,Engine Oil',
      '3,Golf,10500,31,1,0,55.79,500,0,95,,Esso,,15,1,2026,,0,0,0,Fuel Record',
    );
    expect([await rowsOf(file), (await added(file)).services]).toMatchObject([
      [READ[0], `${READ[1]} partial`],
      [{ title: 'Engine Oil', cost: '160.00' }],
    ]);
  });
});
