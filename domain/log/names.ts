import { groupBy } from '@/domain/numbers/order';

import type { History } from './history';
import type { FillUp } from './records';
import { fillUpsOf, type Tank } from './stops';

// The names that a driver gives to fuels and stations.

export type NameField = 'fuel' | 'station';

/** Names that differ only in case or spacing are one. */
export function nameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, '');
}

/** As `nameKey`, for the few names that many fill-ups repeat. */
export function nameKeys(): (name: string | null) => string | null {
  const known = new Map<string, string>();
  return (name) => (name === null ? null : (known.get(name) ?? known.set(name, nameKey(name)).get(name)!));
}

export interface Named {
  readonly key: string;
  /** As it was last written. */
  readonly name: string;
  /** Newest first. */
  readonly fillUps: readonly FillUp[];
}

/** The last one used comes first. */
export function namesIn({ stops }: History, field: NameField): Named[] {
  const keyOf = nameKeys();
  const named = fillUpsOf(stops).filter((fillUp) => fillUp[field] !== null);
  const groups = groupBy(named.reverse(), (fillUp) => keyOf(fillUp[field])!);
  return [...groups].map(([key, fillUps]) => ({ key, name: fillUps[0]![field]!, fillUps }));
}

/**
 * Gives the key of the fuel that a tank ran on: what went in at the stop that opened it, and at the partials inside it. The
 * fill-up that closes it only measures it. Null unless all of those name one fuel.
 */
export function fuelFinder({ stops }: History): (tank: Tank) => string | null {
  const keyOf = nameKeys();
  return ({ start, end }) => {
    const key = keyOf(start.newest.fuel);
    const isUnmixed =
      key !== null && fillUpsOf(stops.slice(start.position, end.position)).every(({ fuel }) => keyOf(fuel) === key);
    return isUnmixed ? key : null;
  };
}
