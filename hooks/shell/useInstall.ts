import { t } from '@lingui/core/macro';
import { useSyncExternalStore } from 'react';

import { useOverlay } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import { useSaveBackup } from '@/hooks/transfer/useSaveBackup';
import { onWayToInstall, wayToInstall } from '@/services/device/installing';
import { homeScreenSteps, moveLogQuestion } from '@/wording/questions/installing';

/** Null where the app is installed, or cannot be. `isUrgent` says that a log is not safe where the app runs now. */
export function useInstall() {
  const way = useSyncExternalStore(onWayToInstall, wayToInstall);
  const store = useStore();
  const { ask } = useOverlay();
  const saveBackup = useSaveBackup();

  async function showSteps(): Promise<void> {
    const hasLog = store.records.vehicles.length > 0;
    const answer = hasLog ? await ask(moveLogQuestion()) : 'saved';
    if (answer === 'save') await saveBackup();
    if (answer) await ask(homeScreenSteps(hasLog));
  }

  if (!way) return null;
  return way.kind === 'prompt'
    ? { isUrgent: false, why: t`Opens from your home screen, and works offline`, start: () => void way.prompt() }
    : {
        isUrgent: true,
        why: t`Installing keeps your log safe. In a browser tab, it can be erased after a week unused.`,
        start: () => void showSteps(),
      };
}
