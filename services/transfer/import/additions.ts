import type { FillUp, Records, Service, Vehicle } from '@/services/domain/records';
import { applyChanges, put } from '@/services/storage/changes';

import type { VehiclePreview } from './previewVehicle';

/** What an import stores. */
export interface Additions {
  readonly vehicles: readonly Vehicle[];
  readonly fillUps: readonly FillUp[];
  /** Stored fill-ups that change. */
  readonly updated: readonly FillUp[];
  readonly services: readonly Service[];
}

export function additionsOf(previews: readonly VehiclePreview[]): Additions {
  const gaining = previews.filter(
    ({ isNew, result }) => isNew && result && result.fillUps.length + result.services.length > 0,
  );
  return {
    vehicles: gaining.map(({ vehicle }) => vehicle),
    fillUps: previews.flatMap(({ result }) => result?.fillUps ?? []),
    updated: previews.flatMap(({ result }) => result?.updated ?? []),
    services: previews.flatMap(({ result }) => result?.services ?? []),
  };
}

export function withAdditions(records: Records, previews: readonly VehiclePreview[]): Records {
  const { vehicles, fillUps, updated, services } = additionsOf(previews);
  return applyChanges(records, [
    put('vehicles', vehicles),
    put('fillUps', [...fillUps, ...updated]),
    put('services', services),
  ]);
}
