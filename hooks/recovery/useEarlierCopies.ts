import { useEffect } from 'react';
import { AppState } from 'react-native';

import { catchUpCopies, keepCopy } from '@/services/recovery/earlierCopies';
import { isAnyLeftOut } from '@/services/store/checkStored';
import type { Store } from '@/services/store/store';
import { today } from '@/utils/clock';

/** Long enough for the screen to have settled after a save or a launch. */
const WAIT_MS = 1000;

/** A phone runs no timers for an app that has left the screen. */
const pause = () =>
  AppState.currentState === 'background' ? undefined : new Promise<void>((resolve) => setTimeout(resolve));

/** Keeps the newest copy up to date: a moment after the launch and after each change, or as the app leaves the screen. */
export function useEarlierCopies(store: Store | undefined): void {
  useEffect(() => {
    if (!store) return;
    let opened = isAnyLeftOut(store.leftOut) ? null : store.records;
    let [copied, seen] = [store.revision, store.revision];
    function copy() {
      const [now, found] = [store!, opened];
      // A copy without the damaged records would in time push out those that have them.
      if (isAnyLeftOut(now.leftOut)) return;
      const hasChanged = copied !== now.revision;
      [opened, copied] = [null, now.revision];
      // Once all data has been deleted, the log that the launch found must not come back as a copy.
      if (found) void catchUpCopies(() => (now.records.vehicles.length > 0 ? found : now.records), today(), pause);
      if (hasChanged) void keepCopy(() => now.records, 'changes', today(), pause);
    }
    let timer = setTimeout(copy, WAIT_MS);
    const unsubscribe = store.subscribe(() => {
      if (seen === store.revision) return;
      seen = store.revision;
      if (store.records.vehicles.length === 0) opened = null;
      clearTimeout(timer);
      timer = setTimeout(copy, WAIT_MS);
    });
    const leaving = AppState.addEventListener('change', (state) => state !== 'active' && copy());
    return () => {
      clearTimeout(timer);
      unsubscribe();
      leaving?.remove();
    };
  }, [store]);
}
