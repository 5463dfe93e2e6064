import { getCalendars } from 'expo-localization';

import { dayOf, momentOn, msUntilNextLook } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

// The engine's own zone stays Chicago's, as Hermes's does after travel.
const travelTo = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);

test('the day is the one in the device’s zone, as that changes', () => {
  const dayIn = (zone) => (travelTo(zone), dayOf(new Date('2026-05-02T02:00:00Z')));
  expect(['America/Chicago', 'Asia/Tokyo', null].map(dayIn)).toEqual(['2026-05-01', '2026-05-02', '2026-05-01']);
});

test.each([
  ['GMT+08:00', '2026-05-01T16:00:00Z'],
  ['GMT+5:30', '2026-05-01T18:30:00Z'],
  ['GMT-03:30', '2026-05-02T03:30:00Z'],
  ['GMT+0545', '2026-05-01T18:15:00Z'],
  ['GMT-8', '2026-05-02T08:00:00Z'],
])('in %s, which Hermes does not know, 2 May starts at %s', (zone, midnight) => {
  const format = jest.spyOn(Intl, 'DateTimeFormat');
  travelTo(zone);
  expect([-1, 0].map((ms) => dayOf(new Date(Date.parse(midnight) + ms)))).toEqual(['2026-05-01', '2026-05-02']);
  expect(format.mock.calls.map(([, { timeZone }]) => timeZone)).toEqual(['UTC']);
  format.mockRestore();
});

test.each(['GMT+08:00', 'America/Chicago', 'Etc/GMT+12', 'Pacific/Auckland', 'Pacific/Kiritimati', 'America/Santiago'])(
  'a day survives the date picker in %s',
  (zone) => {
    travelTo(zone);
    for (const day of ['2026-03-08', '2026-09-06', '2026-11-01', '2024-02-29']) expect(dayOf(momentOn(day))).toBe(day);
  },
);

test.each([
  ['2026-03-08T06:00:00Z', 23],
  ['2026-11-01T05:00:00Z', 25],
])('looking again from %s meets midnight %d hours on', (start, hours) => {
  travelTo('America/Chicago');
  let now = new Date(start);
  while (dayOf(now) === dayOf(new Date(start))) now = new Date(now.getTime() + msUntilNextLook(now));
  expect((now.getTime() - Date.parse(start)) / 3_600_000).toBe(hours);
});
