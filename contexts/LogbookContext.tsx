import { createContext, type PropsWithChildren, type ReactNode } from 'react';

import { logbookOf, type Logbook } from '@/services/store/derive';

import { useLocale } from './LocaleContext';
import { useProvided } from './provided';
import { useFromStore } from './StoreContext';

const LogbookContext = createContext<Logbook | null>(null);

/** Null until a vehicle exists. */
export function useActiveLogbook(): Logbook | null {
  const locale = useLocale();
  return useFromStore(({ records }) => logbookOf(records, records.activeVehicleId, locale));
}

/** Around a screen or sheet about the active vehicle, which is mounted afresh for each vehicle. */
export function LogbookProvider({ children, fallback }: PropsWithChildren<{ fallback?: ReactNode }>) {
  const logbook = useActiveLogbook();
  if (!logbook) return fallback;
  return (
    <LogbookContext key={logbook.vehicle.id} value={logbook}>
      {children}
    </LogbookContext>
  );
}

export function useLogbook(): Logbook {
  return useProvided(LogbookContext);
}
