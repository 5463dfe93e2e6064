import { t } from '@lingui/core/macro';

import { useLogbook } from '@/contexts/LogbookContext';
import { setRetired } from '@/services/store/edits/vehicles';
import { retirementNotice } from '@/wording/questions/vehicles';

import { useWrites } from './useWrites';

/** The button that puts a retired vehicle back in use. */
export function useBringBack() {
  const { vehicle } = useLogbook();
  const { commitWithUndo } = useWrites();
  const notice = retirementNotice({ ...vehicle, isRetired: false });
  return {
    label: t({ message: 'Bring back', comment: 'A button that puts a retired vehicle back in use.' }),
    onPress: () => commitWithUndo(setRetired(vehicle.id, false), notice),
  };
}
