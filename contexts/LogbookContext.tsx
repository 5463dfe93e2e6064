import { createContext, type PropsWithChildren, type ReactNode } from 'react';

import { logbookOf, type Logbook } from '@/services/store/derive';

import { useLocale } from './LocaleContext';
import { useProvided } from './provided';
import { useFromStore } from './StoreContext';

export const LogbookContext = createContext<Logbook | null>(null);

/** The active vehicle's, unless another is named. Null if there is no such vehicle. */
export function useLogbookOf(vehicleId?: string): Logbook | null {
  const locale = useLocale();
  return useFromStore(({ records }) => logbookOf(records, vehicleId ?? records.activeVehicleId, locale));
}

interface Props {
  fallback?: ReactNode;
  /** The active vehicle, unless given. */
  vehicleId?: string;
}

/** Around a screen or sheet about a vehicle. It stays mounted as the vehicle changes. */
export function LogbookProvider({ children, fallback, vehicleId }: PropsWithChildren<Props>) {
  const logbook = useLogbookOf(vehicleId);
  if (!logbook) return fallback;
  return <LogbookContext value={logbook}>{children}</LogbookContext>;
}

export function useLogbook(): Logbook {
  return useProvided(LogbookContext);
}
