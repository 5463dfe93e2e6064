import { preview } from '@/services/store/edit';
import { records, vehicle } from '@/testing/records';

import { saveVehicle } from './vehicles';

test.each([
  [
    '50 typed beside L, then US gal',
    { tankCapacity: '50', capacityTypedIn: 'L', volumeUnit: 'galUS' },
    '13.208603',
    '13.208603',
  ],
  ['12 retyped beside UK gal', { tankCapacity: '12', capacityTypedIn: 'galUK', volumeUnit: 'galUK' }, '12', '12'],
  ['12 L left as stored', { capacityTypedIn: null, volumeUnit: 'galUK' }, '2.639631', '12'],
])('a capacity of %s', (_name, fields, converted, reinterpreted) => {
  const stored = vehicle({ tankCapacity: '12' });
  const capacity = (amounts) =>
    preview(records({ vehicles: [stored] }), saveVehicle({ ...stored, ...fields }, amounts)).vehicles[0].tankCapacity;
  expect([capacity('convert'), capacity('reinterpret')]).toEqual([converted, reinterpreted]);
});
