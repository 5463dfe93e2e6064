import { t } from '@lingui/core/macro';

import { useLogbook } from '@/contexts/LogbookContext';
import { setRetired } from '@/services/store/edits/vehicles';
import { retirementNotice } from '@/wording/questions/vehicles';

import { useWrites } from './useWrites';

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
