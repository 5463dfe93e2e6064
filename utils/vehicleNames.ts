import { oldestFirst, type Vehicle } from '@/domain/log/records';

import { memoize } from './memoize';
import { shortName } from './text';

/** Each vehicle's name by its id. Of several with one name, all but the oldest are numbered. */
export function vehicleNames(vehicles: readonly Vehicle[]): Map<string, string> {
  const taken = new Set<string>();
  return new Map(
    oldestFirst(vehicles).map(({ id, name }) => {
      let label = name;
      for (let number = 2; taken.has(label.toLowerCase()); number++) label = `${name} (${number})`;
      taken.add(label.toLowerCase());
      return [id, label];
    }),
  );
}

/** As `vehicleNames`, shortened to fit a title. */
export const shownVehicleNames = memoize((vehicles: readonly Vehicle[]) =>
  vehicleNames(vehicles.map((vehicle) => ({ ...vehicle, name: shortName(vehicle.name) }))),
);
