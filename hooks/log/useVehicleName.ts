import { useContext } from 'react';

import { LogbookContext } from '@/contexts/LogbookContext';
import { useFromStore } from '@/contexts/StoreContext';
import { shownVehicleNames } from '@/utils/vehicleNames';

/** The name of the vehicle that a screen is about, if it is about one. */
export function useVehicleName(): string | undefined {
  const id = useContext(LogbookContext)?.vehicle.id ?? '';
  return useFromStore(({ records }) => shownVehicleNames(records.vehicles).get(id));
}
