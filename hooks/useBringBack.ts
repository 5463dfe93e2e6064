import { t } from '@lingui/core/macro';

import { useLogbook } from '@/contexts/LogbookContext';
import type { Vehicle } from '@/services/domain/records';
import { setRetired } from '@/services/store/edits/vehicles';
import { shortName } from '@/utils/text';

import { useWrites } from './useWrites';

export function retirementNotice(vehicle: Pick<Vehicle, 'name' | 'isRetired'>): string {
  const name = shortName(vehicle.name);
  return vehicle.isRetired ? t`“${name}” retired` : t`“${name}” is back in use`;
}

/** The button that puts a retired vehicle back in use. */
export function useBringBack() {
  const { vehicle } = useLogbook();
  const { commit, offerUndo } = useWrites();
  async function onPress(): Promise<void> {
    const stored = await commit(setRetired(vehicle.id, false));
    if (stored) offerUndo(retirementNotice({ ...vehicle, isRetired: false }), stored);
  }
  return { label: t`Bring back`, onPress };
}
