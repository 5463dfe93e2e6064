import { useEffect } from 'react';
import { AppState } from 'react-native';

import { catchUpCopies, keepCopy } from '@/services/recovery/earlierCopies';
import { isAnyLeftOut } from '@/services/store/checkStored';
import type { Store } from '@/services/store/store';
import { today } from '@/utils/clock';

/** Long enough for the screen to have settled after a save or a launch. */
const WAIT_MS = 1000;

/** Keeps the day's copy of the log up to date: a moment after each change, or as the app leaves the screen. */
export function useEarlierCopies(store: Store | undefined): void {
  useEffect(() => {
    if (!store) return;
    const recordsNow = () => store.records;
    let [copied, seen] = [store.revision, store.revision];
    function copy() {
      // A copy without the damaged records would in time push out those that have them.
      if (isAnyLeftOut(store!.leftOut)) return;
      void (copied === store!.revision ? catchUpCopies(recordsNow, today()) : keepCopy(recordsNow, 'changes', today()));
      copied = store!.revision;
    }
    let timer = setTimeout(copy, WAIT_MS);
    const unsubscribe = store.subscribe(() => {
      if (seen === store.revision) return;
      seen = store.revision;
      clearTimeout(timer);
      timer = setTimeout(copy, WAIT_MS);
    });
    const leaving = AppState.addEventListener(
      'change',
      (state) => state !== 'active' && copied !== store.revision && copy(),
    );
    return () => {
      clearTimeout(timer);
      unsubscribe();
      leaving?.remove();
    };
  }, [store]);
}
