import { vehicle } from '@/testing/records';

import { inUse } from './records';

test('the vehicles in use are those that are not retired, oldest first', () => {
  const [old, sold, young] = [vehicle(), vehicle({ isRetired: true }), vehicle()];
  expect(inUse([young, sold, old])).toEqual([old, young]);
});
