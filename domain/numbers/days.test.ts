import { addMonths, daysBetween, isDay, wholeMonthsBetween, writeDay } from './days';

// Jest runs in Chicago's time zone.

test('days are whole across clock changes', () => {
  expect([daysBetween('2026-03-07', '2026-03-09'), daysBetween('2026-10-31', '2026-11-02')]).toEqual([2, 2]);
});

test.each([
  ['2026-01-31', 1, '2026-02-28'],
  ['2024-01-31', 1, '2024-02-29'],
  ['2024-02-29', 12, '2025-02-28'],
  ['2026-11-30', 3, '2027-02-28'],
  ['2026-02-28', 1, '2026-03-28'],
  ['2026-05-15', 120, '2036-05-15'],
])('%s plus %d months is %s', (day, months, due) => {
  expect(addMonths(day, months)).toBe(due);
  expect(wholeMonthsBetween(day, due)).toBe(months);
});

test('a month is whole only on its last day, and the calendar has an end', () => {
  expect(wholeMonthsBetween('2026-01-15', '2026-04-14')).toBe(2);
  expect(addMonths('9990-01-01', 12_000)).toBe('9999-12-31');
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

test('the days are those of the calendar, over four centuries', () => {
  const wrong = [];
  for (let year = 1800; year <= 2200; year++) {
    for (let month = 0; month <= 13; month++) {
      for (const date of [0, 1, 28, 29, 30, 31, 32]) {
        const exists = new Date(Date.UTC(year, month - 1, date)).toISOString().startsWith(writeDay(year, month, date));
        if (isDay(writeDay(year, month, date)) !== exists) wrong.push([year, month, date]);
      }
    }
  }
  expect(wrong).toEqual([]);
});
