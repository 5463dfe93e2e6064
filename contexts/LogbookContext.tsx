import { createContext, useContext, useMemo, type PropsWithChildren } from 'react';

import type { Vehicle } from '@/services/domain/records';
import { createFormats, type Formats } from '@/utils/formats';

import { derive, type Derived } from './derive';
import { useLocale } from './LocaleContext';
import { useProvided } from './provided';
import { activeVehicleOf } from './store';
import { useRecords } from './StoreContext';

/** The active vehicle and all that is derived for it. The economy unit is left out, so a switch changes none of it. */
export interface Logbook extends Derived {
  readonly vehicle: Omit<Vehicle, 'economyUnit'>;
  readonly formats: Formats;
}

const LogbookContext = createContext<Logbook | null>(null);

export function LogbookProvider({ children }: PropsWithChildren) {
  const locale = useLocale();
  // As text, the vehicle compares by value.
  const vehicleText = useRecords((records) => {
    const vehicle = activeVehicleOf(records);
    return vehicle && JSON.stringify({ ...vehicle, economyUnit: undefined });
  });
  const derived = useRecords((records) => records.activeVehicleId && derive(records, records.activeVehicleId));
  const logbook = useMemo(() => {
    if (!vehicleText || !derived) return null;
    const vehicle = JSON.parse(vehicleText) as Logbook['vehicle'];
    return { ...derived, vehicle, formats: createFormats(locale, vehicle) };
  }, [vehicleText, derived, locale]);
  return <LogbookContext value={logbook}>{children}</LogbookContext>;
}

/** Null until a vehicle exists. */
export function useOptionalLogbook(): Logbook | null {
  return useContext(LogbookContext);
}

export function useLogbook(): Logbook {
  return useProvided(LogbookContext);
}
