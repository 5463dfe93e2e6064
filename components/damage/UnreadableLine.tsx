import { plural } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { AlertLine } from '@/components/base/AlertLine';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useFromStore } from '@/contexts/StoreContext';
import { useWrites } from '@/hooks/log/useWrites';
import { settleUnreadable } from '@/services/recovery/unreadable';
import type { Unreadable } from '@/services/store/checkStored';
import { chooseVehicle } from '@/services/store/edits/vehicles';
import { unreadableQuestion } from '@/wording/questions/unreadable';

/** Reports stored records that are damaged, and offers to settle the first. */
export function UnreadableLine() {
  const navigation = useNavigation();
  const locale = useLocale();
  const unreadable = useFromStore((store) => store.unreadable);
  const leftOut = useFromStore((store) => store.leftOut);
  const { ask } = useOverlay();
  const { commit } = useWrites();

  async function settle(row: Unreadable) {
    const answer = await ask(unreadableQuestion(row, locale));
    const id = String(row.readable.id);
    if (answer === 'settle') await commit(settleUnreadable(row));
    if (answer !== 'enter') return;
    if (row.table === 'vehicles') navigation.navigate('Vehicle', { id });
    else if (await commit(chooseVehicle(String(row.readable.vehicleId)))) navigation.navigate('FillUp', { id });
  }

  const [first] = unreadable;
  if (!first) return null;
  const [count, n] = [unreadable.length, locale.integer(unreadable.length)];
  const hidden = locale.count(leftOut.fillUps, 'fill-up');
  const label =
    first.table === 'vehicles' && leftOut.fillUps > 0
      ? plural(count, {
          one: `${n} record can’t be read, which hides ${hidden}`,
          other: `${n} records can’t be read, which hides ${hidden}`,
        })
      : plural(count, { one: `${n} record can’t be read`, other: `${n} records can’t be read` });
  return <AlertLine testID="unreadable" tone="danger" icon="warning" label={label} onPress={() => settle(first)} />;
}
