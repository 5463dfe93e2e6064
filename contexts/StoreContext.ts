import { createContext, useSyncExternalStore } from 'react';

import type { Records } from '@/services/domain/records';
import type { EconomyUnit } from '@/services/domain/units';

import { useProvided } from './provided';
import { activeVehicleOf, type Store } from './store';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  return useProvided(StoreContext);
}

/** Renders again only when the selected part changes, so `select` must not build a new object. */
export function useRecords<Part>(select: (records: Records) => Part): Part {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => select(store.records));
}

/** The active vehicle's economy unit. A switch renders only the components that call this. */
export function useEconomyUnit(): EconomyUnit {
  const store = useStore();
  return useRecords((records) => {
    const vehicle = activeVehicleOf(records);
    // Once the last vehicle is deleted this is asked one more time, though nothing shows the answer.
    return vehicle ? store.economyUnitOf(vehicle) : 'l100km';
  });
}
