import { t } from '@lingui/core/macro';
import { StackActions, useNavigation } from '@react-navigation/native';

import { useLocale } from '@/contexts/LocaleContext';
import { useStore } from '@/contexts/StoreContext';
import type { VehicleRecords } from '@/domain/pairing/incomingLog';
import { countToCheck, type Additions, type VehicleMeeting } from '@/domain/pairing/meeting';
import { useWrites } from '@/hooks/log/useWrites';
import type { WhileBusy } from '@/hooks/shell/useOneAtATime';
import { copyBefore } from '@/services/recovery/earlierCopies';
import { joinLog } from '@/services/store/edits/everything';
import { today } from '@/utils/clock';
import { dotted, shortName } from '@/utils/text';
import { unchanged } from '@/wording/failures';
import { toCheckText } from '@/wording/import/counts';
import { countsText } from '@/wording/questions/backups';

/** Gives a function that keeps a copy, stores what an import or a backup adds, and returns to the Log. */
export function useJoin(whileBusy: WhileBusy) {
  const store = useStore();
  const locale = useLocale();
  const navigation = useNavigation();
  const { commit, offerUndo } = useWrites();

  return async function join(
    additions: Additions,
    vehicles: readonly VehicleMeeting[],
    source: 'import' | 'backup' | 'copy',
  ): Promise<void> {
    const edit = joinLog(additions, { isSaved: source === 'backup' });
    const stored = await whileBusy(
      t`Adding…`,
      commit(
        edit,
        unchanged(),
        copyBefore('import', store, today()).then(() => undefined),
      ),
    );
    if (!stored) return;
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Log' }));
    const countsIn = (some: VehicleRecords) =>
      countsText((table) => (table === 'vehicles' ? 0 : some[table].length), locale);
    const [added, updated] = [countsIn(additions), countsIn(additions.updated)];
    const records = added || updated || locale.count(additions.vehicles.length, 'vehicle');
    const arrived = source === 'import' ? t`Imported ${records}` : t`Restored ${records}, added to your log`;
    // The Log shows those of the active vehicle.
    const toCheck = vehicles.flatMap(({ vehicle, meeting }) => {
      const count = meeting && vehicle.id !== store.records.activeVehicleId ? countToCheck(meeting) : 0;
      return count > 0 ? [toCheckText(shortName(vehicle.name), count, locale)] : [];
    });
    offerUndo(dotted(!added && updated ? t`Updated ${records}` : arrived, ...toCheck.slice(0, 3)), stored);
  };
}
