import * as fc from 'fast-check';

import { clashFinder, wellFormed } from './validation';

test('a reading clashes if an earlier day has one as high, or a later day one as low', () => {
  const anyReading = fc.record({ date: fc.nat(5).map((day) => `2026-03-1${day}`), odometer: fc.nat(8) });
  fc.assert(
    fc.property(fc.array(anyReading, { maxLength: 5 }), anyReading, (others, { date, odometer }) => {
      const clashes = others.some(
        (other) =>
          (other.date < date && other.odometer >= odometer) || (other.date > date && other.odometer <= odometer),
      );
      return clashFinder(others)({ date, odometer }) === clashes;
    }),
    { seed: 26, numRuns: 1000 },
  );
});

test('half of an emoji is replaced, and a whole one is kept', () => {
  expect(wellFormed('🚗 \uD83D')).toBe('🚗 \uFFFD');
});
