import { useCallback } from 'react';

import { useEconomyUnit } from '@/contexts/EconomyUnitContext';
import { useLogbook } from '@/contexts/LogbookContext';
import type { EconomyUnit } from '@/services/domain/units';

import { useWrites } from './useWrites';

/** The active vehicle's economy unit, and how to switch it. */
export function useUnitChoice(): [EconomyUnit, (unit: EconomyUnit) => void] {
  const { vehicle } = useLogbook();
  const { switchEconomyUnit } = useWrites();
  const choose = useCallback(
    (unit: EconomyUnit) => void switchEconomyUnit(vehicle.id, unit),
    [switchEconomyUnit, vehicle.id],
  );
  return [useEconomyUnit(), choose];
}
