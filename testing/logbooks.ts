import type { FillUp } from '@/domain/log/records';
import { logbookOf } from '@/services/store/derive';

import { english } from './locales';
import { records, vehicle } from './records';

/** All that is derived for a vehicle with these fill-ups. */
export function logbookWith(fillUps: FillUp[], fields: Parameters<typeof vehicle>[0] = {}, locale = english) {
  return logbookOf(records({ vehicles: [vehicle(fields)], fillUps }), 'car', locale)!;
}
