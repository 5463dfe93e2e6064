import { computeFigures, type Figures } from '@/services/domain/figures';
import { ofVehicle, type FillUp, type Records } from '@/services/domain/records';
import { buildHistory, type History } from '@/services/domain/tanks';

export interface Derived {
  readonly history: History;
  readonly figures: Figures;
}

const cache = new WeakMap<readonly FillUp[], Map<string, Derived>>();

/** A vehicle's tanks and figures, worked out once per change to the fill-ups. */
export function derive({ fillUps }: Records, vehicleId: string): Derived {
  const byVehicle = cache.get(fillUps) ?? new Map<string, Derived>();
  cache.set(fillUps, byVehicle);
  let derived = byVehicle.get(vehicleId);
  if (!derived) {
    const history = buildHistory(ofVehicle(fillUps, vehicleId));
    derived = { history, figures: computeFigures(history) };
    byVehicle.set(vehicleId, derived);
  }
  return derived;
}
