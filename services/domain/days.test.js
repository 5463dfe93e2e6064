import { dayOf, daysBetween, daysInMonthsAfter, isDay, localNoon, msUntilTomorrow } from './days';

// Jest runs in Chicago's time zone.

test('at 21:00 on 1 May it is 1 May, though UTC is in the 2nd', () => {
  expect(dayOf(new Date('2026-05-02T02:00:00Z'))).toBe('2026-05-01');
});

test.each(['2026-03-08', '2026-11-01', '2024-02-29'])('%s survives the date picker', (day) => {
  expect(dayOf(localNoon(day))).toBe(day);
});

test('days are whole across clock changes', () => {
  expect([daysBetween('2026-03-07', '2026-03-09'), daysBetween('2026-10-31', '2026-11-02')]).toEqual([2, 2]);
});

test('midnight is 23 hours away when the clocks go forward, and 25 when they go back', () => {
  const hours = (day) => msUntilTomorrow(new Date(`${day}T00:00:00`)) / 3_600_000;
  expect([hours('2026-03-08'), hours('2026-11-01')]).toEqual([23, 25]);
});

test.each([
  ['2026-01-31', 1, '2026-02-28'],
  ['2024-01-31', 1, '2024-02-29'],
  ['2024-02-29', 12, '2025-02-28'],
  ['2026-11-30', 3, '2027-02-28'],
  ['2026-02-28', 1, '2026-03-28'],
  ['2026-05-15', 120, '2036-05-15'],
])('%s plus %d months is %s', (day, months, due) => {
  expect(daysInMonthsAfter(day, months)).toBe((Date.parse(due) - Date.parse(day)) / 86_400_000);
});

test.each(['2026-02-29', '2026-04-31', '2026-13-01', '2026-1-1', '12026-01-01', '', '2026-01-01T00:00'])(
  '"%s" is no day',
  (text) => {
    expect(isDay(text)).toBe(false);
  },
);

test('a 13th month is no day on an engine that rolls it over', () => {
  const rolled = new Date('2027-01-01T00:00:00Z');
  const parse = jest.spyOn(globalThis, 'Date').mockImplementation(() => rolled);
  const isAccepted = isDay('2026-13-01');
  parse.mockRestore();
  expect(isAccepted).toBe(false);
});
