import { createContext, useSyncExternalStore } from 'react';

import type { Records } from '@/services/domain/records';

import { useProvided } from './provided';
import type { Store } from './store';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  return useProvided(StoreContext);
}

/** Renders again only when the selected part changes, so `select` must not build a new object. */
export function useRecords<Part>(select: (records: Records) => Part): Part {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => select(store.records));
}
