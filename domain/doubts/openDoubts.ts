import type { Period } from '@/domain/figures/periods';
import { tankHolding, type History } from '@/domain/log/history';
import type { Tank } from '@/domain/log/stops';
import { dateOf, sumOfTanks, type TankSum } from '@/domain/log/tanks';
import { groupBy } from '@/domain/numbers/order';

import { isAboutPrice, topicOf, type Doubt } from './doubts';

/** Doubts that cover most of a vehicle’s prices or tanks. They probably have one cause, so they are asked about together. */
export interface Widespread {
  readonly about: 'prices' | 'tanks';
  readonly doubts: readonly Doubt[];
  /** How many prices or tanks there are. */
  readonly outOf: number;
}

/** The doubts that the driver has not confirmed, arranged for the places that show them. */
export interface OpenDoubts {
  readonly all: readonly Doubt[];
  /** By fill-up id, in the order of driving. */
  readonly byFillUp: ReadonlyMap<string, readonly Doubt[]>;
  /** The tanks whose economy rests on one, each with the doubt that it rests on. */
  readonly tanks: ReadonlyMap<Tank, Doubt>;
  /** The ids of the fill-ups whose price is in doubt. */
  readonly prices: ReadonlySet<string>;
  readonly widespread: readonly Widespread[];
  /** As `byFillUp`, without the widespread ones. */
  readonly single: ReadonlyMap<string, readonly Doubt[]>;
}

const FEWEST_WIDESPREAD = 4;

const byFillUpId = (doubts: readonly Doubt[]) => groupBy(doubts, ({ fillUp }) => fillUp.id);

function widespreadAmong(all: readonly Doubt[], { fillUps, tanks }: History): Widespread[] {
  if (all.length < FEWEST_WIDESPREAD) return [];
  const priceCount = fillUps.filter(({ totalCost }) => totalCost !== null).length;
  const sorts: Widespread[] = [
    { about: 'prices', doubts: all.filter(isAboutPrice), outOf: priceCount },
    { about: 'tanks', doubts: all.filter((doubt) => 'tank' in doubt), outOf: tanks.length },
  ];
  return sorts.filter(({ doubts, outOf }) => doubts.length >= Math.max(FEWEST_WIDESPREAD, outOf / 2));
}

export function openDoubts(history: History, doubts: readonly Doubt[]): OpenDoubts {
  const all = doubts.filter(({ fillUp }) => !fillUp.isConfirmed);
  const tanks = new Map<Tank, Doubt>();
  for (const doubt of all) {
    const tank = topicOf(doubt) === 'tank' && tankHolding(history, doubt.fillUp);
    if (tank && !tanks.has(tank)) tanks.set(tank, doubt);
  }
  const widespread = widespreadAmong(all, history);
  const together = new Set(widespread.flatMap((sort) => sort.doubts));
  return {
    all,
    byFillUp: byFillUpId(all),
    tanks,
    prices: new Set(all.filter(isAboutPrice).map(({ fillUp }) => fillUp.id)),
    widespread,
    single: byFillUpId(all.filter((doubt) => !together.has(doubt))),
  };
}

/** Some tanks together, without those in doubt. Undefined if none is in doubt, and null if all are. */
export function sumWithoutDoubts(tanks: readonly Tank[], doubts: OpenDoubts): TankSum | null | undefined {
  if (doubts.tanks.size === 0) return undefined;
  const sound = tanks.filter((tank) => !doubts.tanks.has(tank));
  return sound.length < tanks.length ? sumOfTanks(sound) : undefined;
}

/** A doubt that a period's average rests on. */
function tankDoubtIn({ tanks }: OpenDoubts, { name }: Period): Doubt | undefined {
  return [...tanks].find(([tank]) => dateOf(tank).startsWith(name))?.[1];
}

/** A doubt that any of a period's figures rests on. */
export function doubtIn(doubts: OpenDoubts, period: Period): Doubt | undefined {
  return doubts.all.find(({ fillUp }) => fillUp.date.startsWith(period.name)) ?? tankDoubtIn(doubts, period);
}
