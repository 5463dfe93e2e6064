import type { Exact } from './decimal';
import { dividedBy, ratio, ratioOf, times, type Ratio } from './ratio';

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export const VOLUME_UNITS = ['L', 'galUS', 'galUK'] as const;
export const ECONOMY_UNITS = ['mpgUS', 'mpgUK', 'l100km', 'kmL'] as const;

export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export type VolumeUnit = (typeof VOLUME_UNITS)[number];
export type EconomyUnit = (typeof ECONOMY_UNITS)[number];
export type Unit = DistanceUnit | VolumeUnit;

export interface Units {
  readonly distanceUnit: DistanceUnit;
  readonly volumeUnit: VolumeUnit;
}

/** Fuel used over a distance, both in the vehicle's own units. */
export interface FuelUse {
  readonly distance: Exact;
  readonly volume: Exact;
}

function size(text: string): Ratio & { readonly text: string } {
  const [integer, fraction = ''] = text.split('.');
  return { text, ...ratio(BigInt(integer + fraction), 10n ** BigInt(fraction.length)) };
}

/** Each unit in kilometres or litres. */
export const METRIC_SIZE = {
  km: size('1'),
  mi: size('1.609344'),
  L: size('1'),
  galUS: size('3.785411784'),
  galUK: size('4.54609'),
} satisfies Record<Unit, Ratio>;

/** An economy unit is distance per volume or, where lower is better, volume per 100 of distance. */
export const ECONOMY_PARTS: Record<EconomyUnit, Units & { readonly lowerIsBetter: boolean }> = {
  mpgUS: { distanceUnit: 'mi', volumeUnit: 'galUS', lowerIsBetter: false },
  mpgUK: { distanceUnit: 'mi', volumeUnit: 'galUK', lowerIsBetter: false },
  l100km: { distanceUnit: 'km', volumeUnit: 'L', lowerIsBetter: true },
  kmL: { distanceUnit: 'km', volumeUnit: 'L', lowerIsBetter: false },
};

/** Converts by way of kilometres or litres, without rounding. */
export function convert(amount: Exact, from: Unit, to: Unit): Ratio {
  return dividedBy(times(ratioOf(amount), METRIC_SIZE[from]), METRIC_SIZE[to]);
}

export function economy(fuelUse: FuelUse, units: Units, unit: EconomyUnit): Ratio {
  const parts = ECONOMY_PARTS[unit];
  const distance = convert(fuelUse.distance, units.distanceUnit, parts.distanceUnit);
  const volume = convert(fuelUse.volume, units.volumeUnit, parts.volumeUnit);
  return parts.lowerIsBetter ? times(ratio(100, 1), dividedBy(volume, distance)) : dividedBy(distance, volume);
}

/** Fuel per distance. Its order, unlike that of an economy figure, is the same in every unit. */
export function fuelPerDistance({ volume, distance }: FuelUse): Ratio {
  return ratio(volume, distance);
}

/** As a float, to place a point on a chart or to tell what looks odd. */
export function approximateFuelPerDistance({ volume, distance }: FuelUse): number {
  return Number(volume) / Number(distance);
}

/** Converting a log's units rounds its amounts, which can move two equal tanks this many times apart. */
const TIE = 1.000005;

/** Of two results of `approximateFuelPerDistance`. */
export function isMoreFuel(a: number, b: number): boolean {
  return a > b * TIE;
}

export function usesMoreFuel(a: FuelUse, b: FuelUse): boolean {
  return isMoreFuel(approximateFuelPerDistance(a), approximateFuelPerDistance(b));
}
