import { useIsFocused } from '@react-navigation/native';
import { createContext, useSyncExternalStore } from 'react';

import type { Records } from '@/services/domain/records';
import type { EconomyUnit } from '@/services/domain/units';
import type { Store } from '@/services/store/store';

import { useProvided } from './provided';

export interface OpenStore {
  readonly store: Store;
  /** Closes the store and shows the screen for a database that cannot be used. */
  abandon(error: unknown): void;
}

export const StoreContext = createContext<OpenStore | null>(null);

export function useStore(): Store {
  return useProvided(StoreContext).store;
}

const ignoreChanges = () => () => undefined;

/**
 * Renders again when the selected part changes, so `select` must not build a new object. A screen that is out of
 * sight takes no part in a save or a unit switch, and catches up in the frame that brings it back.
 */
export function useFromStore<Part>(select: (store: Store) => Part): Part {
  const store = useStore();
  return useSyncExternalStore(useIsFocused() ? store.subscribe : ignoreChanges, () => select(store));
}

export function useRecords(): Records {
  return useFromStore((store) => store.records);
}

/** The active vehicle's, unless another is named. A switch renders only the components that call this. */
export function useEconomyUnit(vehicleId?: string): EconomyUnit {
  return useFromStore((store) => store.economyUnit(vehicleId));
}
