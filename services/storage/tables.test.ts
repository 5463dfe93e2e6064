import * as fc from 'fast-check';

import { madeUpLog } from '@/testing/madeUpLog';

import { areSound, faultIn, fieldNamesOf } from './tables';

const ODD_VALUES = [undefined, null, Infinity, 7, true, '', '0', '0.00', '1,2', '1\n2', '5\n', ['5'], '51z00'];
const DATES = ['2024-02-29', '2026-02-29', '1900-02-29', '2026-04-31', '2026-03-31T08:00:00Z'];

test('checking a table at once agrees with checking each row, wherever the odd value is', () => {
  const log = madeUpLog(1100, 1);
  const places = fc.constantFrom(0, 1, 499, 500, 1000, 1099);
  const values = fc.constantFrom(...ODD_VALUES, ...DATES);
  fc.assert(
    fc.property(places, fc.constantFrom(...fieldNamesOf('fillUps')), values, (place, field, value) => {
      const rows = log.with(place, { ...log[place], [field]: value });
      expect(areSound('fillUps', rows)).toBe(faultIn('fillUps', rows[place]) === null);
    }),
    { seed: 20, numRuns: 1500 },
  );
});
