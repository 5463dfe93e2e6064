import * as fc from 'fast-check';

import { FileRefusedError } from '@/services/transfer/refusal';
import { NOTHING, previewOf, rowsOf } from '@/testing/imports';
import { madeUpLog, spreadsheetOf } from '@/testing/madeUpLog';
import { fillUp, records, vehicle, weekly } from '@/testing/records';

import { keyOf } from './meanings';

const lines = (...all) => `${all.join('\n')}\n`;
const HEADER = 'Date,Odometer,Litres,Cost';
const leftOutOf = async (...args) => (await previewOf(...args)).leftOut.map(({ line, reason }) => `${line}: ${reason}`);
const mendedOf = async (...args) => (await previewOf(...args)).mended.map(({ line, reason }) => `${line}: ${reason}`);

describe('shapes that break other importers', () => {
  test('a price of 28.82 beside 11.308 gallons is a total', async () => {
    const file = lines('date,price,gallons,trip_miles,odometer', '2026-03-14,28.82,11.308,301.5,84210');
    expect(await rowsOf(file)).toEqual(['2026-03-14 84210 11.308 28.82']);
    expect((await previewOf(file)).units).toMatchObject({ volumeUnits: ['galUS', 'galUK'] });
  });

  test('9.135 among decimal commas is thousands', async () => {
    expect(await rowsOf(lines('Date;Liters;Price;Odometer', '09.09.2011;30,50;39,25;9.135'))).toEqual([
      '2011-09-09 9135 30.5 39.25',
    ]);
  });

  test('totals follow their own column’s decimal mark, whatever the other columns have', async () => {
    const file = lines('Date;Odometer;Litres;Cost', '2026-03-01;1000,5;30,5;54.25', '2026-03-08;1500,5;31,5;55.125');
    expect(await rowsOf(file)).toEqual(['2026-03-01 1000.5 30.5 54.25', '2026-03-08 1500.5 31.5 55.13']);
  });

  test('dates that fit two orders are asked about', async () => {
    const file = lines(HEADER, '03/04/2026,1000,30,54', '05/04/2026,1500,30,54');
    expect(await previewOf(file)).toMatchObject({
      additions: null,
      unclear: { date: { cell: '03/04/2026', days: [{ day: '2026-04-03' }, { day: '2026-03-04' }] } },
    });
    expect(await rowsOf(file, { dateOrder: 'monthFirst' })).toEqual([
      '2026-03-04 1000 30 54.00',
      '2026-05-04 1500 30 54.00',
    ]);
  });

  test('a first row with volume 0 is left out, and spoils nothing', async () => {
    const file = lines(HEADER, '2026-03-01,1000,0,0', '2026-03-08,1500,30,54', '2026-03-15,2000,31,55');
    expect([await leftOutOf(file), await rowsOf(file)]).toEqual([
      ['2: “0” isn’t a valid volume.'],
      ['2026-03-08 1500 30 54.00', '2026-03-15 2000 31 55.00'],
    ]);
  });

  test('totals that could be thousands are asked about when nothing else has a mark', async () => {
    const file = lines(HEADER, '2026-03-01,1000,3,45.500');
    expect((await previewOf(file)).additions).toBeNull();
    expect(
      await Promise.all(
        [',', '.'].map((decimalSeparator) =>
          rowsOf(file, { decimalSeparator, vehicles: new Map([['', { currency: 'Rp' }]]) }),
        ),
      ),
    ).toEqual([['2026-03-01 1000 3 45500.00'], ['2026-03-01 1000 3 45.50']]);
  });
});

describe('a file as people save it', () => {
  const TABLE = [
    ['Date', 'Odometer', 'Litres', 'Cost', 'Full', 'Notes'],
    ['2026-03-01', '10000', '40.5', '72.90', 'yes', 'Café'],
    ['2026-03-13', '10200.5', '10.25', '18.45', 'no', ''],
    ['2026-03-25', '10500', '19.75', '1035.55', 'yes', '£'],
  ];
  const EXPECTED = [
    '2026-03-01 10000 40.5 72.90',
    '2026-03-13 10200.5 10.25 18.45 partial',
    '2026-03-25 10500 19.75 1035.55',
  ];
  const saved = ({ separator = ',', end = '\n', cell = (text) => text, above = [], below = [] } = {}) =>
    [
      ...above,
      ...TABLE.map((row) =>
        row
          .map(cell)
          .map((text) => (text.includes(separator) ? `"${text}"` : text))
          .join(separator),
      ),
      ...below,
    ].join(end) + end;
  const dates = (write) => saved({ cell: (text) => text.replace(/^2026-03-(\d\d)$/, (_, day) => write(day)) });
  const commas = (text) => text.replace(/(\d)\.(\d)/, '$1,$2');

  test.each([
    ['clean', saved()],
    ['with no last line end', saved().trimEnd()],
    ['with tabs and CRLF', saved({ separator: '\t', end: '\r\n' })],
    ['with CR', saved({ end: '\r' })],
    ['with semicolons and decimal commas', saved({ separator: ';', cell: commas })],
    ['with quoted decimal commas', saved({ cell: commas })],
    [
      'with a title, totals and empty rows',
      saved({ separator: ';', cell: commas, above: ['Fuel, 2026', ';;', ''], below: ['', 'Total;;70,5;1126,90;;'] }),
    ],
    ['in capitals', saved({ cell: (text, i) => (i < 5 ? text.toUpperCase() : text) })],
    [
      'with symbols, units and groups',
      saved({
        cell: (text, i) =>
          /^\d+\.?\d*$/.test(text)
            ? [0, `${Number(text).toLocaleString('en')} km`, `${text} L`, `£${Number(text).toLocaleString('en')}`][i]
            : text,
      }),
    ],
    ['newest first', [0, 3, 2, 1].map((i) => `${TABLE[i].join()}\n`).join('')],
    ['with day-first dates', dates((day) => `${day}/03/26`)],
    ['with month-first dates and times', dates((day) => `3/${Number(day)}/2026 6:05 PM`)],
    ['with month names', dates((day) => `${Number(day)}-Mar-26`)],
    ['with long English dates', dates((day) => `Sunday, March ${Number(day)}th, 2026`)],
    ['with German month names', dates((day) => `${Number(day)}. März 2026`)],
    ['with Excel’s day numbers', dates((day) => String(46081 + Number(day)))],
    ['with a byte-order mark', `\uFEFF${saved()}`],
    ['in Windows-1252', Buffer.from(saved(), 'latin1')],
    ['in UTF-16', Buffer.from(`\uFEFF${saved({ separator: '\t' })}`, 'utf16le')],
    ['in big-endian UTF-16', Buffer.from(`\uFEFF${saved()}`, 'utf16le').swap16()],
  ])('reads the same %s', async (_name, file) => {
    const { additions, leftOut } = await previewOf(file);
    expect([await rowsOf(file), additions.fillUps.map(({ note }) => note), leftOut]).toEqual([
      EXPECTED,
      ['Café', null, '£'],
      [],
    ]);
  });

  test('in another code page keeps its fill-ups, and stores no garbled text', async () => {
    const file = Buffer.from(saved().replace('Café', '\xC7\xE0\xEF\xF0\xE0\xE2\xEA\xE0'), 'latin1');
    expect([await rowsOf(file), (await previewOf(file)).additions.fillUps[0].note]).toEqual([EXPECTED, null]);
    expect(await mendedOf(file)).toEqual([expect.stringMatching(/^2: Its note is unreadable/)]);
  });

  test('cut off in its last row leaves that row out', async () => {
    expect(await leftOutOf(saved().slice(0, -20))).toEqual(['4: The file stops in the middle of this row.']);
  });

  test('with a stray quote, or two, keeps every row', async () => {
    const one = saved().replace('Café', '"Café');
    expect([await rowsOf(one), await rowsOf(one.replace('£', '5"'))]).toEqual([EXPECTED, EXPECTED]);
  });

  test('whose last row leaves off its note and its line end is whole', async () => {
    expect(await rowsOf(saved().replace(/,£\n$/, ''))).toEqual(EXPECTED);
  });

  test('with each line saved as one quoted cell reads the same', async () => {
    expect(await rowsOf(saved().replace(/^.+$/gm, '"$&"'))).toEqual(EXPECTED);
  });
});

describe('columns are proposed from their values, whatever their headers', () => {
  const LOG = madeUpLog(30, 8).map((row, i, all) => ({
    ...row,
    trip: i === 0 ? '480' : (row.odometer - all[i - 1].odometer).toFixed(1),
  }));
  const CELLS = {
    date: (row) => row.date,
    odometer: (row) => row.odometer,
    trip: (row) => row.trip,
    volume: (row) => row.volume,
    total: (row) => row.totalCost,
    unitPrice: (row) => Number(row.pricePerUnit).toFixed(3),
    hundredthsPrice: (row) => (row.pricePerUnit * 100).toFixed(1),
    full: (row) => (row.isPartial ? '' : 'x'),
    partial: (row) => (row.isPartial ? 'Partial' : 'Full'),
    _economy: (row) => (row.trip / row.volume).toFixed(2),
    _number: (_row, i) => String(i + 1),
    _spent: (_row, i) =>
      LOG.slice(0, i + 1)
        .reduce((sum, row) => sum + Number(row.totalCost), 0)
        .toFixed(2),
    station: (_row, i) => ['Shell', 'Esso'][i % 2],
  };

  test.each([
    ['Date,Mileage,Fuel,Price', 'date odometer volume total'],
    ['Date,Mileage,Fuel,Price', 'date trip volume unitPrice'],
    ['#,When,Reading,Mileage,Amount,Paid,Spent so far', '_number date odometer _economy volume total _spent'],
    [',a,b,c,d,e', 'date total trip unitPrice odometer volume'],
    ['', 'date odometer volume total'],
    ['Datum,Tankstelle,km,gefahren,Liter,€/l,Betrag,voll', 'date station odometer trip volume unitPrice total full'],
    ['Jour,Kilométrage,Qté,Prix/L,Type', 'date odometer volume unitPrice partial'],
    ['Day,Miles,Ltrs,Pence,MPG', 'date odometer volume hundredthsPrice _economy'],
    ['Fecha,Km recorridos,Litros,Importe', 'date trip volume total'],
  ])('%s holding %s', async (header, meanings) => {
    const names = meanings.split(' ');
    const file = lines(header, ...LOG.map((row, i) => names.map((name) => CELLS[name](row, i)).join()));
    const expected = Object.fromEntries(names.flatMap((name, i) => (name.startsWith('_') ? [] : [[name, i]])));
    expect((await previewOf(file)).columns).toEqual(expected);
  });

  test('several vehicles are told apart under any header', async () => {
    const rows = LOG.flatMap((row) => [
      `Golf,${row.date},${row.odometer},${row.volume}`,
      `Van,${row.date},${Number(row.odometer) + 90000},${row.volume}`,
    ]);
    const { vehicles } = await previewOf(lines('Which,Date,km,L', ...rows));
    expect(vehicles.map(({ vehicle, meeting }) => [vehicle.name, meeting.added.fillUps.length])).toEqual([
      ['Golf', 30],
      ['Van', 30],
    ]);
  });
});

describe('rows', () => {
  test('that break the odometer’s rise are the fewest, and arrive with no reading', async () => {
    const odometers = [1000, 1500, 20000, 2500, 3000, 350, 4000];
    const file = lines(HEADER, ...odometers.map((odometer, i) => `2026-03-${13 + i},${odometer},30,54`));
    expect((await previewOf(file)).additions.fillUps.map(({ odometer, note }) => odometer ?? note)).toEqual([
      '1000',
      '1500',
      'In the file: odometer 20000',
      '2500',
      '3000',
      'In the file: odometer 350',
      '4000',
    ]);
  });

  test('are mended or left out by line and reason, counting the lines within a note', async () => {
    const file = lines(
      `${HEADER},Note`,
      '2026-03-01,1000,30,54,"two\nlines"',
      'soon,1500,31,54,',
      '2026-03-15,,32,54,',
      '2031-03-22,2500,33,54,',
      '2026-03-29,3000,4O,54,',
      '2026-04-05,3500,30,NULL,',
    );
    expect(await mendedOf(file)).toEqual([
      '4: “soon” isn’t a valid date. It takes the date of the row before.',
      '5: No odometer. It is imported with no reading.',
      '6: The date is in the future. It takes the date of the row before.',
    ]);
    expect((await previewOf(file)).leftOut).toEqual([
      { line: 7, values: '2026-03-29 · 3000 · 4O · 54', reason: '“4O” isn’t a valid volume.' },
    ]);
    expect(await rowsOf(file)).toEqual([
      '2026-03-01 1000 30 54.00',
      '2026-03-01 1500 31 54.00',
      '2026-03-15 32 54.00',
      '2026-03-15 2500 33 54.00',
      '2026-04-05 3500 30 missed',
    ]);
  });

  test('go into an existing vehicle in its units, where what it holds always stays', async () => {
    const stored = records({ fillUps: weekly(40, 30) });
    const file = lines(
      'Date,Miles,US gallons,Cost',
      '2026-03-01,6213.711922,10.566882,72',
      '2026-03-04,7000,5,20',
      '2026-03-22,7000,10,40',
    );
    const { vehicles, mended, additions } = await previewOf(
      file,
      { vehicles: new Map([['', { vehicleId: 'car' }]]) },
      { records: stored },
    );
    expect([vehicles[0].meeting.same.length, mended.map(({ line }) => line), additions.vehicles]).toEqual([1, [3], []]);
    expect(additions.fillUps).toMatchObject([
      { odometer: null, volume: '18.927059' },
      { odometer: '11265.408', volume: '37.854118', totalCost: '40.00', missedBefore: false },
    ]);
  });

  test('of a newer export add only what is new, to the vehicle that has the rest', async () => {
    const log = madeUpLog(20, 2);
    const first = (await previewOf(spreadsheetOf(log.slice(0, 15)))).additions;
    const stored = records({
      vehicles: [vehicle(), { ...first.vehicles[0], name: 'Renamed' }],
      fillUps: [fillUp('2026-01-01', 1, 1), ...first.fillUps],
    });
    const { additions } = await previewOf(spreadsheetOf(log), {}, { records: stored });
    expect([additions.vehicles, additions.fillUps.map(({ vehicleId }) => vehicleId)]).toEqual([
      [],
      Array(5).fill(first.vehicles[0].id),
    ]);
  });

  test('of trips are counted back from the last reading', async () => {
    const file = lines(
      'Date,Trip,Litres',
      '2026-03-15,400.5,28',
      '2026-03-08,500,30',
      '2026-03-08,500,30',
      '2026-03-01,,40',
    );
    expect((await previewOf(file)).additions).toBeNull();
    expect(await rowsOf(file, { vehicles: new Map([['', { lastOdometer: '20,000' }]]) })).toEqual([
      '2026-03-01 19099.5 40',
      '2026-03-08 19599.5 30',
      '2026-03-15 20000 28',
    ]);
  });
});

describe('limits', () => {
  test('over 20 MB or 100,000 rows is refused, naming the limit', async () => {
    await expect(previewOf(Buffer.alloc(20_000_001))).rejects.toThrow('over 20 MB');
    for (const rows of [100_001, 500_000]) {
      await expect(previewOf(`${HEADER}\n${'2026-03-01,1,1,1\n'.repeat(rows)}`)).rejects.toThrow('over 100,000 rows');
    }
  });

  test('long work reports its progress, and reads every row', async () => {
    const progress = jest.fn(async () => undefined);
    const { additions } = await previewOf(spreadsheetOf(madeUpLog(8000, 1)), {}, { progress });
    expect([additions.fillUps.length, progress.mock.calls.length > 6]).toEqual([8000, true]);
  });

  test('random and cut-off bytes give a preview or a refusal, and never a crash', async () => {
    const sound = Buffer.from(spreadsheetOf(madeUpLog(12, 3)));
    const spoilt = fc.array(fc.tuple(fc.nat(sound.length - 1), fc.nat(255))).map((changes) => {
      const bytes = Buffer.from(sound);
      for (const [at, byte] of changes) bytes[at] = byte;
      return bytes;
    });
    const files = fc.oneof(
      fc.uint8Array({ maxLength: 300 }),
      fc.nat(sound.length).map((end) => sound.subarray(0, end)),
      spoilt,
    );
    await fc.assert(
      fc.asyncProperty(files, (bytes) =>
        previewOf(bytes).then(
          () => true,
          (error) => expect(error).toBeInstanceOf(FileRefusedError),
        ),
      ),
      { seed: 13, numRuns: 1500 },
    );
  });
});

describe('a driver’s own ways of keeping a sheet', () => {
  const DAYS = ['2025-01-14,45210', '2025-01-28,45790', '2025-02-14,46390'];
  /** Three fill-ups, with these cells after their date and odometer. */
  const sheet = (header, ...cells) => lines(`Date,Odometer,${header}`, ...cells.map((rest, i) => `${DAYS[i]},${rest}`));
  const endsOf = async (...args) => (await rowsOf(...args)).map((row) => row.split(' ').slice(2).join(' '));

  test.each([
    ['Gas,Gallons', '$33.10,10.5'],
    ['Amount,Gallons', '-33.10,10.5'],
    ['Total cost,Total gallons', '33.10,10.5'],
    ['Cost,# of gallons', '33.10,10.5'],
    ['Montant,No. of litres', '33€10,10.5'],
    ['Koszt,Ilość paliwa,Cena za litr', '33.10 zł,10.5,3.152 zł'],
    ['Subtotal,Litres,Price/L,Total paid', '35.00,10.5,3.333,33.10'],
    ['Price (p),Litres', '315.2,10.5'],
  ])('under %s, %s is 10.5 for 33.10', async (header, cells) => {
    expect(await endsOf(sheet(header, cells))).toEqual(['10.5 33.10']);
  });

  test.each([
    ['Volgetankt', 'ja', 'nee', 'ja'],
    ['Did you fill the tank?', 'Yes', 'No', 'Yes'],
    ['Voll', 'voll', 'halb', 'voll'],
    ['Full/Partial', 'F', 'P', 'F'],
    ['Full', 'T', 'F', 'T'],
    ['Full', 'yes', 'no', 'yes?'],
    ['Täysi', 'kyllä', 'ei', 'kyllä'],
    ['Incomplete', 'no', 'yes', 'no'],
    ['Half fill', '', 'x', ''],
    ['Fill', 'Complete', 'Incomplete', 'Complete'],
    ['Full?', '', 'no', ''],
    ['nicht voll', '', 'x', ''],
    ['Top-up only', '', 'x', ''],
  ])('under %s, only the second of %s, %s and %s is partial', async (header, ...flags) => {
    const file = sheet(`Litres,${header}`, ...flags.map((flag) => `40,${flag}`));
    expect(await endsOf(file)).toEqual(['40', '40 partial', '40']);
  });

  test('a column of yes and no that is not understood is asked about, and a trip reset is no missed fill-up', async () => {
    const file = sheet('Litres,Xyz,Trip reset', '40,1,Y', '21,0,Y', '42,1,Y');
    const [{ layouts }] = (await previewOf(file)).asked;
    const partial = keyOf(layouts.find(({ partialValues }) => partialValues[0] === '0'));
    expect([await rowsOf(file), await endsOf(file, { choices: { partial } })]).toEqual([
      undefined,
      ['40', '21 partial', '42'],
    ]);
  });

  test('units in the cells count as they would in the header', async () => {
    const metric = lines('Date,Reading,Fuel', '2025-01-14,45210 km,38.5 l');
    expect((await previewOf(metric)).units).toMatchObject({ distanceUnits: ['km'], volumeUnits: ['L'] });
    const mixed = sheet('Volume', '10 gal', '37.85411784 L');
    expect(await endsOf(mixed, { volumeUnit: 'galUS' })).toEqual(['10', '10']);
    await expect(previewOf(sheet('Amount,Cost', '38.5 kWh,12.60'))).rejects.toThrow('kWh');
    await expect(previewOf(lines(HEADER.replace('Litres', 'Fuel'), ',km,kg,EUR', `${DAYS[0]},18,22`))).rejects.toThrow(
      'kg',
    );
  });

  test('a dated remark under the header is no line of units', async () => {
    const file = lines(`${HEADER},Where`, '2025-01-01,,,,Bought the car', `${DAYS[0]},38,66,Depot`);
    expect([await endsOf(file), await leftOutOf(file)]).toEqual([['38 66.00'], ['2: No volume.']]);
  });

  test('an oil change among the fill-ups is no fuel, and leaves no gap', async () => {
    const file = sheet('Type,Quantity', 'Fuel,38', 'Oil change,4.5', 'Fuel,41');
    expect([await endsOf(file), await mendedOf(file)]).toEqual([
      ['38', '41'],
      [expect.stringMatching(/^3: It isn’t fuel/)],
    ]);
  });

  test.each(['Strom', 'Electricity', 'Électricité'])('%s in a column of fuels is no volume', async (name) => {
    const file = sheet('Type,Quantity', 'Benzin,38', `${name},11.2`, 'Benzin,41');
    expect([await endsOf(file), await mendedOf(file)]).toEqual([
      ['38', '41'],
      [expect.stringMatching(/^3: .*another tank/)],
    ]);
  });

  test.each([
    'TÜV',
    'HU/AU',
    'Winterreifen',
    'Kfz-Steuer',
    'Autowäsche',
    'Réparation',
    'Seguro',
    'Revisão',
    'Ganti oli',
    '車検',
  ])('money for %s leaves no gap', async (name) => {
    const file = sheet('Litres,Total,Note', '38,66,', `,100,${name}`, '41,72,');
    expect(await endsOf(file)).toEqual(['38 66.00', '41 72.00']);
    expect((await previewOf(file)).additions.services).toMatchObject([{ title: name, cost: '100.00' }]);
  });

  test('whole money may be written with a dash', async () => {
    const file = sheet('Litres,Total', '38,"66,- €"', '40,"70,-"', '41,"72,– EUR"');
    expect(await endsOf(file)).toEqual(['38 66.00', '40 70.00', '41 72.00']);
  });

  test('a date with no year, or a rough odometer, is listed by name', async () => {
    expect(await leftOutOf(lines(HEADER, '14-Jan,45210,38.5,66.60'))).toEqual([expect.stringContaining('has no year')]);
    expect(
      await mendedOf(lines(HEADER, '2025-01-14,45.2k,38.5,66.60', `${DAYS[1]},40,70`, `${DAYS[2]},41,72`)),
    ).toEqual(['2: “45.2k” isn’t a valid odometer. It is imported with no reading.']);
  });

  test('a file that was converted on its way in is known again', async () => {
    const file = sheet('Litres', '38', '41', '40');
    const truck = vehicle({ distanceUnit: 'mi', volumeUnit: 'galUS' });
    const { fillUps } = (await previewOf(file, {}, { records: records({ vehicles: [truck] }) })).additions;
    const again = await previewOf(file, {}, { records: records({ vehicles: [truck], fillUps }) });
    expect([fillUps.length, again.additions]).toEqual([3, NOTHING]);
  });
});
