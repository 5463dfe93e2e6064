import { createContext, startTransition, useContext, useEffect, useState, useSyncExternalStore } from 'react';

import type { Records } from '@/domain/log/records';
import type { EconomyUnit } from '@/domain/numbers/units';
import type { Store } from '@/services/store/store';

import { useProvided } from './provided';

export interface OpenStore {
  readonly store: Store;
  /** Closes the store and shows the screen for a database that cannot be used. */
  abandon(error: unknown): void;
}

export const StoreContext = createContext<OpenStore | null>(null);

/** How a screen hears of the store's changes, which is not at all while it is out of sight. */
export const UpdatesContext = createContext<Store['subscribe'] | null>(null);

export function useStore(): Store {
  return useProvided(StoreContext).store;
}

export function useSubscribe(): Store['subscribe'] {
  const store = useStore();
  return useContext(UpdatesContext) ?? store.subscribe;
}

/** Renders again when the selected part changes, so `select` must not build a new object. */
export function useFromStore<Part>(select: (store: Store) => Part): Part {
  const store = useStore();
  return useSyncExternalStore(useSubscribe(), () => select(store));
}

export function useRecords(): Records {
  return useFromStore((store) => store.records);
}

/** The active vehicle's, unless another is named. A switch renders only the components that call this. */
export function useEconomyUnit(vehicleId?: string): EconomyUnit {
  return useFromStore((store) => store.economyUnit(vehicleId));
}

/** For what only a screen reader says. It follows a switch after the frame that draws it. */
export function useSpokenEconomyUnit(): EconomyUnit {
  const [store, subscribe] = [useStore(), useSubscribe()];
  const [unit, setUnit] = useState(() => store.economyUnit());
  useEffect(() => {
    const follow = () => startTransition(() => setUnit(store.economyUnit()));
    follow();
    return subscribe(follow);
  }, [store, subscribe]);
  return unit;
}
