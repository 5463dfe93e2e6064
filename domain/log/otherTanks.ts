import { groupBy } from '@/domain/numbers/order';

import type { History } from './history';
import { nameKey } from './names';
import type { FillUp } from './records';

// Economy is measured on one tank. What goes in another is an expense.

/** Petrol, diesel, their grades and ethanol all share the `liquid` tank. */
export type TankKind = 'liquid' | 'gas' | 'adBlue' | 'battery';

const NAMES: Record<Exclude<TankKind, 'liquid'>, RegExp> = {
  gas: /^(lpg|gpl|glp|autogas|otogaz|gaz|flüssiggas|propane|cng|gnv|gnc|erdgas|metano|bbg)\d*$/,
  adBlue: /^(adblue|def|arla(32)?|アドブルー|尿素水)$/,
  battery: /^([eé]l[eé][ck]?tr\p{L}{1,7}|strom|listrik|電気|充電)$/u,
};

function kindNamed(name: string): TankKind | undefined {
  const key = name && nameKey(name);
  return key ? (['gas', 'adBlue', 'battery'] as const).find((kind) => NAMES[kind].test(key)) : undefined;
}

/** For text that need not be about fuel, such as a note. It counts only if it is such a name and nothing more. */
export const namesOtherTank = (text = '') => kindNamed(text) !== undefined;

/** By a fuel's name or how it begins, as in "Ad Blue 10L can". */
export function tankKindOf(fuel: string | null | undefined): TankKind {
  const [first = '', second = ''] = fuel?.split(/[\s,(/-]+/) ?? [];
  return kindNamed(first) ?? kindNamed(first + second) ?? 'liquid';
}

/** Of the two tanks that could drive a vehicle, the one that has had the more fuel. */
export function measuredTank(volumes: Iterable<readonly [TankKind, number]>): TankKind {
  let lead = 0;
  for (const [kind, volume] of volumes) lead += kind === 'gas' ? volume : kind === 'liquid' ? -volume : 0;
  return lead > 0 ? 'gas' : 'liquid';
}

/** Whether a fill-up names a fuel for another tank than the log's. A fuel that the log already has is taken to be meant. */
export function goesInOtherTank({ id, fuel, volume }: FillUp, { fillUps }: History): boolean {
  const others = fillUps.filter((other) => other.id !== id);
  const fuels = groupBy(others, (other) => other.fuel);
  if (fuel === null || [...fuels.keys()].some((name) => name !== null && nameKey(name) === nameKey(fuel))) return false;
  const volumes = [...fuels].map(
    ([name, some]) => [tankKindOf(name), some.reduce((total, row) => total + Number(row.volume), 0)] as const,
  );
  return tankKindOf(fuel) !== measuredTank(others.length > 0 ? volumes : [[tankKindOf(fuel), Number(volume)]]);
}
