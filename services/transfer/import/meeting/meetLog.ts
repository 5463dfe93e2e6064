import { findDoubts } from '@/domain/doubts/doubts';
import { openDoubts } from '@/domain/doubts/openDoubts';
import { computeFigures, type Figures } from '@/domain/figures/figures';
import { currencyOf, priceCeiling } from '@/domain/log/currencies';
import { buildHistory } from '@/domain/log/history';
import { approximateUnitPrice } from '@/domain/log/price';
import { ofVehicle, type FillUp, type Records, type Service, type Vehicle } from '@/domain/log/records';
import { applyChanges, put } from '@/services/storage/changes';
import type { ImportContext } from '@/services/transfer/import/context';
import type { ListedRow } from '@/services/transfer/import/findings';
import type { IncomingVehicle } from '@/services/transfer/import/records/makeRecords';
import type { Locale } from '@/utils/locale';

import { planServices } from './planServices';
import { planVehicle, type VehiclePlan } from './planVehicle';

export interface VehicleResult extends VehiclePlan {
  readonly services: readonly Service[];
  readonly leftOut: readonly ListedRow[];
  readonly repeats: number;
  /** Of the vehicle afterwards. */
  readonly figures: Figures;
  /** How many of the new fill-ups will be in doubt. */
  readonly toCheck: number;
  /** Most of its rows are lost or in doubt, so the file may have been misread. */
  readonly isPoor: boolean;
}

export interface VehiclePreview extends Pick<
  IncomingVehicle,
  'label' | 'vehicle' | 'isNew' | 'needsLastOdometer' | 'errors' | 'remarks'
> {
  /** Null until its readings can be worked out. */
  readonly result: VehicleResult | null;
  readonly isReady: boolean;
}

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

/** The vehicle as the plan would leave it, and what would be in doubt among the new fill-ups. */
function outcomeOf({ fillUps, updated }: VehiclePlan, held: readonly FillUp[], vehicle: Vehicle, locale: Locale) {
  const replacements = new Map(updated.map((row) => [row.id, row]));
  const history = buildHistory([...held.map((row) => replacements.get(row.id) ?? row), ...fillUps]);
  // Unlike a doubt, this goes by the device's currency, since it only leads to a question.
  const ceiling = priceCeiling(currencyOf(vehicle.currency, locale.currency), vehicle.volumeUnit);
  const priced = fillUps.filter(({ totalCost }) => totalCost !== null);
  const added = new Set(fillUps);
  const doubts = openDoubts(history, findDoubts(history, vehicle)).all.filter(({ fillUp }) => added.has(fillUp));
  return {
    history,
    toCheck: new Set(doubts.map(({ fillUp }) => fillUp)).size,
    oddTanks: doubts.filter((doubt) => 'tank' in doubt).length,
    hasImpossiblePrices: priced.filter((fillUp) => approximateUnitPrice(fillUp) > ceiling).length > priced.length / 2,
  };
}

function previewVehicle(incoming: IncomingVehicle, records: Records, locale: Locale): VehiclePreview {
  const { vehicle, isNew, isOwnExport, said } = incoming;
  if (!incoming.arrivals) return { ...incoming, result: null, isReady: false };
  const held = ofVehicle(records.fillUps, vehicle.id);
  const plan = planVehicle(incoming, held);
  const { history, toCheck, oddTanks, hasImpossiblePrices } = outcomeOf(plan, held, vehicle, locale);
  const asksCurrency = hasImpossiblePrices && isNew && said.currency === undefined && !isOwnExport;
  const errors = asksCurrency
    ? { ...incoming.errors, currency: { code: 'impossiblePrices' } as const }
    : incoming.errors;
  const book = planServices(incoming.services, ofVehicle(records.services, vehicle.id), history, vehicle.distanceUnit);
  const isPoor =
    plan.fillUps.length > 0 && !isOwnExport && plan.losses + oddTanks > Math.max(incoming.drivenCount / 2, 2);
  const result = {
    ...plan,
    services: book.services,
    leftOut: [...incoming.leftOut, ...book.leftOut],
    mended: [...plan.mended, ...book.mended],
    repeats: incoming.repeats,
    figures: computeFigures(history),
    toCheck,
    isPoor,
  };
  return {
    ...incoming,
    errors,
    result,
    isReady: Object.keys(errors).length === 0 && (!isPoor || !!said.acceptsLosses),
  };
}

/** Works out what each vehicle would gain. Each meets the log as those before it would leave it. */
export function meetLog(incoming: readonly IncomingVehicle[], { records, locale }: ImportContext): VehiclePreview[] {
  const previews: VehiclePreview[] = [];
  for (const one of incoming) previews.push(previewVehicle(one, withAdditions(records, previews), locale));
  return previews;
}
