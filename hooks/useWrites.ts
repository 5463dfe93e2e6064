import { useMemo } from 'react';

import type { Edit } from '@/contexts/edits';
import { useNotify } from '@/contexts/NoticeContext';
import { useStore } from '@/contexts/StoreContext';
import type { EconomyUnit } from '@/services/domain/units';

/** The screens' only way to write, so that every failure is shown. Each call resolves to whether it was stored. */
export function useWrites() {
  const store = useStore();
  const notify = useNotify();
  return useMemo(() => {
    async function report(write: Promise<void>): Promise<boolean> {
      notify(null);
      try {
        await write;
        return true;
      } catch {
        notify({ tone: 'danger', text: "Couldn't save — try again" });
        return false;
      }
    }
    return {
      commit: (edit: Edit) => report(store.commit(edit)),
      switchEconomyUnit: (vehicleId: string, unit: EconomyUnit) => report(store.switchEconomyUnit(vehicleId, unit)),
    };
  }, [store, notify]);
}
