import { useLogbook } from '@/contexts/LogbookContext';
import { useEconomyUnit } from '@/contexts/StoreContext';
import type { EconomyUnit } from '@/services/domain/units';

import { useWrites } from './useWrites';

/** The active vehicle's economy unit, and how to switch it. */
export function useUnitChoice(): [EconomyUnit, (unit: EconomyUnit) => void] {
  const { vehicle } = useLogbook();
  const { switchEconomyUnit } = useWrites();
  return [useEconomyUnit(), (unit) => void switchEconomyUnit(vehicle.id, unit)];
}
