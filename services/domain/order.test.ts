import * as fc from 'fast-check';

import { sorted } from './order';

test('sorting agrees with the built-in stable sort', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(9), { maxLength: 60 }), (keys) => {
      const items = keys.map((key, place) => ({ key, place }));
      const byKey = (a, b) => a.key - b.key;
      expect(sorted(items, byKey)).toEqual([...items].sort(byKey));
    }),
    { seed: 2, numRuns: 500 },
  );
});
