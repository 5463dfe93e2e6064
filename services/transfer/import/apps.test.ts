import { i18n } from '@lingui/core';

import { messages as german } from '@/locales/de.po';
import { FileRefusedError } from '@/services/transfer/refusal';
import { previewOf, rowsOf } from '@/testing/imports';

const FUELIO = `"## Vehicle"
"Name","DistUnit","FuelUnit","ConsumptionUnit","ImportCSVDateFormat","FuelUnitTank2"
"Yaris","1","2","2","dd.MM.yyyy","2"
"## Log",,,,
"Data","Odo(mi)","Fuel (uk gallons)","Full","Price (optional)","City (optional)","Notes (optional)","Missed","TankNumber","FuelType","VolumePrice"
"05.04.2026 10:00","1900","9","1","0","Leeds","","1","1","110","6.5"
"04.04.2026 10:00","1500","2","1","3","Leeds","","0","1","216","1.5"
"03.04.2026 10:00","1300","4","1","12","Leeds","LPG","0","2","400","3"
"02.04.2026 10:00","1200","3","2","19.5","Leeds","","0","1","110","6.5"
"01.04.2026 10:00","1000","8","1","52","Leeds","","0","1","110","6.5"
"## Costs"
"CostTitle","Date","Odo","Cost","isIncome"
"Wash","01.04.2026","0","8.5","0"
"Sold a tire","02.04.2026","0","20","1"
`;

const FUELLY = `car_name, model, km/l, odometer, km, litres, price, fuelup_date, date_added, notes, missed_fuelup, partial_fuelup
"Red","Fit",0,1900,400,20,1.5,2026-04-05,2026-06-01 10:00:00,"",1,0
"Blue","Jazz",0,500,400,10,2,2026-04-03,2026-06-01 10:00:00,"",0,1
"Red","Fit",0,1000,400,30,1.5,2026-04-01,2026-06-01 10:00:00,"",0,0
`;

const DRIVVO_ROWS = `"1900","2026-04-05 10:00:00","Etanol","3","60","20","Sim","GNV","2","10","5","Sim","","0","0","0","Não","","Posto","","Praia"
"0","2026-04-03 10:00:00","Etanol","3","30","10","Sim","","0","0","0","Não","","0","0","0","Não","","Posto","",""
"1200","2026-04-02 10:00:00","Etanol","3","30","10","Não","","0","0","0","Não","","0","0","0","Não","","Posto","",""
`;
const DRIVVO_HEADER = `"Odômetro (km)","Data","Combustível","Preço / L","Total","Volume","Completou","Segundo","Preço / L","Total","Volume","Completou" 2,"Terceiro","Preço / L","Total","Volume","Completou" 3,"Média","Posto","Motivo","Notas"\n`;
const DRIVVO = `##Refuelling\n${DRIVVO_HEADER}${DRIVVO_ROWS}\n##Service\n"Odômetro (km)","Data"\n"1","2026-01-01"\n`;
const DRIVVO_WEB = `#Abastecimento\n"Veículo",${DRIVVO_HEADER}${DRIVVO_ROWS.replace(/^"/gm, '"Uno","')}`;
const DRIVVO_GIVES = ['2026-04-02 1200 10 30.00 partial', '2026-04-03 10 30.00', '2026-04-05 1900 20 60.00'];

const SPRITMONITOR = `Date;Odometer;Trip;Quantity;Total price;Currency;Type;Tires;Roads;Driving style;Fuel;Note;Consumption
06.04.2026;3500,00;0,00;30,00;50,00;"EUR";3;1;2;2;1;"";0
05.04.2026;2600,00;500,00;30,00;50,00;"CHF";1;1;2;2;1;"";0
04.04.2026;1700,00;700,00;10,00;9,00;"EUR";1;1;2;2;21;"";0
03.04.2026;1500,00;300,00;20,00;30,00;"EUR";1;1;2;2;1;"a \\"b\\";
c";0
02.04.2026;1200,00;200,00;10,00;15,00;"EUR";2;1;2;2;1;"";0
01.04.2026;1000,00;0,00;40,00;60,00;"EUR";3;1;2;2;1;"";0
`;

const ROAD_TRIP = `ROAD TRIP CSV ",."
Version,Language
1500,en


FUEL RECORDS
Odometer (mi),Trip Distance,Date,Fill Amount,Fill Units,Price per Unit,Total Price,Partial Fill,MPG,Note,Reset
1000,,"2026-4-1 8:05",10,Gal,3.5,35,,,"one

VEHICLE

two",Reset
1200,200,"2026-4-2 8:05",18.92705892,L,1,19,Partial,,,
1900,700,"2026-4-5 8:05",10,Gal,3.5,35,,,,Reset


VEHICLE
Name,Odometer,Units,Home Currency
"Miata","mi","MPG",USD
`;

const LUBE_LOGGER = `Date,Odometer,FuelConsumed,Cost,FuelEconomy,IsFillToFull,MissedFuelUp,Notes,Tags
13.04.2026,1000,"40,5","60,00",0,True,False,,
14.04.2026,1200,"10,25","15,00",0,False,False,,
15.04.2026,1900,30,"0,00",0,True,True,,
`;

const FILES = [
  [
    'Fuelio',
    FUELIO,
    [{ name: 'Yaris', distanceUnit: 'mi', volumeUnit: 'galUK', economyUnit: 'mpgUK' }],
    ['2026-04-01 1000 8 52.00', '2026-04-02 1200 3 19.50 partial', '2026-04-05 1900 9 58.50 missed'],
  ],
  [
    'Fuelly',
    FUELLY,
    [{ name: 'Red', distanceUnit: 'km', volumeUnit: 'L' }, { name: 'Blue' }],
    ['2026-04-01 1000 30 45.00', '2026-04-05 1900 20 30.00 missed', '2026-04-03 500 10 20.00 partial'],
  ],
  ['Drivvo', DRIVVO, [{ name: 'log', distanceUnit: 'km', volumeUnit: 'L' }], DRIVVO_GIVES],
  ['Drivvo', DRIVVO_WEB, [{ name: 'Uno' }], DRIVVO_GIVES],
  [
    'Spritmonitor',
    SPRITMONITOR,
    [{ currency: '€' }],
    [
      '2026-04-01 1000 40 60.00',
      '2026-04-02 1200 10 15.00 partial',
      '2026-04-03 1500 20 30.00',
      '2026-04-05 2600 30 50.00 missed',
      '2026-04-06 3500 30 50.00 missed',
    ],
  ],
  [
    'Road Trip',
    ROAD_TRIP,
    [{ name: 'Miata', distanceUnit: 'mi', volumeUnit: 'galUS', currency: '$' }],
    ['2026-04-01 1000 10 35.00', '2026-04-02 1200 5 19.00 partial', '2026-04-05 1900 10 35.00 missed'],
  ],
  [
    'LubeLogger',
    LUBE_LOGGER,
    [{ name: 'log' }],
    ['2026-04-13 1000 40.5 60.00', '2026-04-14 1200 10.25 15.00 partial', '2026-04-15 1900 30 missed'],
  ],
];

test.each(FILES)('%s’s export is recognised and needs no mapping', async (source, file, vehicles, rows) => {
  const answers = { volumeUnit: source === 'Road Trip' ? 'galUS' : 'L' };
  expect(await previewOf(file, answers)).toMatchObject({ source, columns: null, additions: { vehicles } });
  expect(await rowsOf(file, answers)).toEqual(rows);
});

test('notes and expenses come along, and a second tank’s fuel is an expense', async () => {
  const notes = async (file) => (await previewOf(file)).additions.fillUps.flatMap(({ note }) => note ?? []);
  expect(await Promise.all([FUELIO, DRIVVO, SPRITMONITOR, ROAD_TRIP].map(notes))).toEqual([
    [],
    ['Praia'],
    ['a "b";\nc'],
    ['one\n\nVEHICLE\n\ntwo'],
  ]);
  expect(await previewOf(FUELIO)).toMatchObject({
    leftOut: [],
    additions: {
      services: [
        { title: 'Wash', date: '2026-04-01', odometer: null, cost: '8.50' },
        { title: 'AdBlue' },
        { title: 'LPG', odometer: '1300', cost: '12.00' },
      ],
    },
  });
  expect((await previewOf(SPRITMONITOR)).remarks).toEqual([expect.stringContaining('EUR and CHF')]);
});

test.each([
  ['Fuelio', FUELIO, ['Octane 95 at Leeds']],
  ['Fuelly', FUELLY.replace(', notes', ', brand').replaceAll('""', 'Shell'), ['null at Shell']],
  ['Drivvo', DRIVVO, ['Etanol at Posto']],
  ['Drivvo on the web', DRIVVO_WEB, ['Etanol at Posto']],
  ['Spritmonitor', SPRITMONITOR.replace('Consumption', 'Tankstelle').replace(/;0$/gm, ';Aral'), ['Diesel at Aral']],
  [
    'Road Trip',
    ROAD_TRIP.replace('Trip Distance', 'Octane')
      .replace('MPG,Note', 'Location,Note')
      .replace('Partial,,', 'Partial,Costco,'),
    ['null at null', '200 at Costco', '700 at null'],
  ],
  ['LubeLogger', LUBE_LOGGER.replace('False,,\n', 'False,,holiday E10\n'), ['E10 at null', 'null at null']],
])('%s’s fuels and stations arrive', async (_name, file, names) => {
  const { fillUps } = (await previewOf(file)).additions;
  expect([...new Set(fillUps.map(({ fuel, station }) => `${fuel} at ${station}`))]).toEqual(names);
});

test('what an import writes itself is in the driver’s language, and a coded fuel still finds its tank', async () => {
  const english = { locale: i18n.locale, messages: i18n.messages };
  i18n.loadAndActivate({ locale: 'de', messages: german });
  try {
    const { fillUps, services } = (await previewOf(FUELIO)).additions;
    const sheet =
      'Date,Odometer,Litres\n2026-03-13,1000,30\n2026-03-14,90000,30\n2026-03-15,2000,30\n2026-03-16,2500,30';
    expect([fillUps[0].fuel, services.map(({ title }) => title)]).toEqual(['95 Oktan', ['Wash', 'AdBlue', 'LPG']]);
    expect((await previewOf(sheet)).additions.fillUps[1].note).toBe('In der Datei: Tachostand 90000');
  } finally {
    i18n.loadAndActivate(english);
  }
});

test('fuel in kg or kWh is refused, naming it', async () => {
  await expect(previewOf(FUELIO.replace('"1","2","2"', '"1","4","2"'))).rejects.toThrow('measured in kg');
  await expect(previewOf(SPRITMONITOR.replace(/;2;2;2?1;/g, ';2;2;19;'))).rejects.toThrow('measured in kWh');
});

test.each(FILES)('%s’s export, cut off anywhere, gives a preview or a refusal', async (_source, file) => {
  for (let end = 0; end < file.length; end++) {
    const outcome = await previewOf(file.slice(0, end)).catch((error) => error);
    expect('vehicles' in outcome || outcome instanceof FileRefusedError).toBe(true);
  }
});

test('Km-Stand is proposed as kilometres and litres, even on a phone that uses miles', async () => {
  const file = SPRITMONITOR.replace('Date;Odometer;Trip', 'Datum;Km-Stand;Teil-Km');
  const { units } = await previewOf(file, { distanceUnit: undefined, volumeUnit: undefined });
  expect(units).toMatchObject({ distanceUnit: 'km', volumeUnit: 'L' });
});
