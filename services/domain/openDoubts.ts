import { isAboutPrice, type Doubt } from './doubts';
import { tankHolding, type History } from './history';
import type { Tank } from './tanks';

/** The doubts that the driver has not confirmed, arranged for the places that show them. */
export interface OpenDoubts {
  readonly all: readonly Doubt[];
  /** By fill-up id, in the order of driving. */
  readonly byFillUp: ReadonlyMap<string, readonly Doubt[]>;
  /** The tanks whose economy rests on one, each with the doubt that it rests on. */
  readonly tanks: ReadonlyMap<Tank, Doubt>;
}

export function openDoubts(history: History, doubts: readonly Doubt[]): OpenDoubts {
  const all = doubts.filter(({ fillUp }) => !fillUp.isConfirmed);
  const byFillUp = new Map<string, Doubt[]>();
  const tanks = new Map<Tank, Doubt>();
  for (const doubt of all) {
    byFillUp.set(doubt.fillUp.id, [...(byFillUp.get(doubt.fillUp.id) ?? []), doubt]);
    const tank = !isAboutPrice(doubt) && tankHolding(history, doubt.fillUp);
    if (tank && !tanks.has(tank)) tanks.set(tank, doubt);
  }
  return { all, byFillUp, tanks };
}
