import { useFromStore } from '@/contexts/StoreContext';
import { shownVehicleNames } from '@/utils/labels';

/** The active vehicle's, as it is shown. */
export function useVehicleName(): string | undefined {
  return useFromStore(({ records }) => shownVehicleNames(records.vehicles).get(records.activeVehicleId ?? ''));
}
