import { createContext, useDeferredValue, type PropsWithChildren } from 'react';

import type { EconomyUnit } from '@/services/domain/units';

import { useProvided } from './provided';
import { activeVehicleOf } from './store';
import { useRecords, useStore } from './StoreContext';

const EconomyUnitContext = createContext<EconomyUnit | null>(null);

/**
 * Gives the active vehicle's economy unit to a part of the app, so that all of its figures change together.
 * A part that is out of sight catches up just after a switch, or in the frame that brings it into sight.
 */
export function EconomyUnitProvider({ isInSight, children }: PropsWithChildren<{ isInSight: boolean }>) {
  const store = useStore();
  const unit = useRecords((records) => {
    const vehicle = activeVehicleOf(records);
    return vehicle ? store.economyUnitOf(vehicle) : null;
  });
  const lagging = useDeferredValue(unit);
  return <EconomyUnitContext value={isInSight ? unit : (lagging ?? unit)}>{children}</EconomyUnitContext>;
}

/** A switch renders only the components that call this. */
export function useEconomyUnit(): EconomyUnit {
  return useProvided(EconomyUnitContext);
}
