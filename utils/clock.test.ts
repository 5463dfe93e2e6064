import { getCalendars } from 'expo-localization';

import { dayOf, momentOn, msUntilNextLook } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

// The engine's own zone stays Chicago's, as Hermes's does after travel.
const travelTo = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);

test('the day is the one in the device’s zone, as that changes', () => {
  const dayIn = (zone) => (travelTo(zone), dayOf(new Date('2026-05-02T02:00:00Z')));
  expect(['America/Chicago', 'Asia/Tokyo', null].map(dayIn)).toEqual(['2026-05-01', '2026-05-02', '2026-05-01']);
});

test.each(['America/Chicago', 'Etc/GMT+12', 'Pacific/Auckland', 'Pacific/Kiritimati', 'America/Santiago'])(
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
