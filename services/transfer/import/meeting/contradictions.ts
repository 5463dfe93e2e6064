import { byDate, contradicts, type Reading } from '@/domain/log/validation';
import { countLeading } from '@/domain/numbers/order';
import { typical } from '@/services/transfer/import/cells/statistics';

/** A reading, with all the fuel that the file has up to and including it. */
export interface Fuelled extends Reading {
  readonly fuelSoFar: number;
}

/** The most of these readings that rise with the date: their longest rising subsequence. */
function longestRise<Item extends Reading>(inOrder: readonly Item[]): Set<Item> {
  interface Link {
    readonly item: Item;
    readonly before: Link | undefined;
  }
  /** For each length, the chain of that length which ends lowest. */
  const chains: Link[] = [];
  for (const item of inOrder) {
    const leadsTo = (link: Link) => link.item.odometer <= item.odometer && !contradicts(link.item, item);
    const longest = chains[chains.length - 1];
    const length = !longest || leadsTo(longest) ? chains.length : countLeading(chains, leadsTo);
    chains[length] = { item, before: chains[length - 1] };
  }
  const kept = new Set<Item>();
  for (let link = chains[chains.length - 1]; link; link = link.before) kept.add(link.item);
  return kept;
}

const economyOf = (from: Fuelled | undefined, to: Fuelled | undefined) =>
  from && to ? (Number(to.odometer) - Number(from.odometer)) / (to.fuelSoFar - from.fuelSoFar) : NaN;

/** The fewest readings without which the rest rise. Of two that contradict only each other, it is the one whose loss leaves steadier tanks. */
export function contradicting<Item extends Fuelled>(readings: readonly Item[]): Item[] {
  const inOrder = [...readings].sort(byDate);
  const kept = longestRise(inOrder);
  if (kept.size === inOrder.length) return [];
  const chain = inOrder.filter((item) => kept.has(item));
  const usual = typical(
    inOrder
      .slice(1)
      .map((item, i) => economyOf(inOrder[i], item))
      .filter((economy) => economy > 0),
  );

  return inOrder
    .filter((item) => !kept.has(item))
    .map((item) => {
      const next = countLeading(chain, (other) => other.date <= item.date);
      const at = [next - 1, next].find((i) => chain[i] && contradicts(chain[i], item));
      if (at === undefined) return item;
      const [before, rival, after] = [chain[at - 1], chain[at]!, chain[at + 1]];
      if ([before, after].some((other) => other && contradicts(other, item))) return item;
      const around = economyOf(before, after) || usual;
      const unsteadiness = (one: Item) =>
        [economyOf(before, one), economyOf(one, after)].reduce(
          (total, economy) => total + (Math.abs(Math.log(economy / around)) || 0),
          0,
        );
      if (unsteadiness(rival) <= unsteadiness(item)) return item;
      chain[at] = item;
      return rival;
    });
}
