import { useFromStore } from '@/contexts/StoreContext';
import { shownVehicleNames } from '@/utils/vehicleNames';

/** As it is shown. The active vehicle's, unless another is named. */
export function useVehicleName(vehicleId?: string): string | undefined {
  return useFromStore(({ records }) =>
    shownVehicleNames(records.vehicles).get(vehicleId ?? records.activeVehicleId ?? ''),
  );
}
