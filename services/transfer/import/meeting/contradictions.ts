import type { FillUp } from '@/domain/log/records';
import { byDate, clashFinder, contradicts, readingsIn, type Reading } from '@/domain/log/validation';
import { ONE } from '@/domain/numbers/decimal';
import { countLeading } from '@/domain/numbers/order';
import { pairFillUps } from '@/domain/pairing/pairs';
import { typical } from '@/services/transfer/import/cells/statistics';
import type { Arrival } from '@/services/transfer/import/records/makeRecords';
import { fillUpOf, type Target } from '@/services/transfer/import/records/toFillUp';
import { mended } from '@/services/transfer/import/rows/mendRows';
import type { Mend } from '@/services/transfer/import/rows/readValues';

/** A reading, with all the fuel that the file has up to and including it. */
interface Fuelled extends Reading {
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

/** Distance per volume, near enough in any units to tell a slipped digit. */
const ORDINARY_ECONOMY = 20;

const economyOf = (from: Fuelled | undefined, to: Fuelled | undefined) =>
  from && to ? (Number(to.odometer) - Number(from.odometer)) / Number(ONE) / (to.fuelSoFar - from.fuelSoFar) : NaN;

/** The fewest readings without which the rest rise. Of two that contradict only each other, it is the one whose loss leaves steadier tanks. */
function contradicting<Item extends Fuelled>(readings: readonly Item[]): Item[] {
  const inOrder = [...readings].sort(byDate);
  const kept = longestRise(inOrder);
  if (kept.size === inOrder.length) return [];
  const chain = inOrder.filter((item) => kept.has(item));
  const usual =
    typical(
      inOrder
        .slice(1)
        .map((item, i) => economyOf(inOrder[i], item))
        .filter((economy) => economy > 0 && economy < 10 * ORDINARY_ECONOMY),
    ) || ORDINARY_ECONOMY;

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

/** Drops each reading that is new to the log and contradicts it or the rest of the file, and says how many. */
export function dropContradictions(arrivals: readonly Arrival[], held: readonly FillUp[], target: Target): number {
  const pairs = pairFillUps(
    held,
    arrivals.flatMap(({ fillUp }) => fillUp ?? []),
  );
  const paired = new Set(pairs.filter(({ mine }) => mine.odometer !== null).map(({ theirs }) => theirs));
  let fuelSoFar = 0;
  const readings = arrivals.flatMap((arrival) => {
    const { fillUp } = arrival;
    fuelSoFar += Number(fillUp?.volume ?? 0);
    return readingsIn(fillUp && !paired.has(fillUp) ? [fillUp] : []).map((reading) => ({
      ...reading,
      fuelSoFar,
      arrival,
    }));
  });
  const clashing = new Set(held.length > 0 ? readings.filter(clashFinder(readingsIn(held))) : []);
  const all = [...clashing, ...contradicting(readings.filter((reading) => !clashing.has(reading)))];
  for (const reading of all) {
    const { arrival } = reading;
    const cell = arrival.row.entry.odometer;
    const mend: Mend = {
      findings: [{ code: clashing.has(reading) ? 'clashesWithLog' : 'clashesWithRows' }],
      original: cell ? { of: 'odometer', cell } : undefined,
      changesReading: true,
    };
    arrival.row = mended(arrival.row, { odometer: null }, mend);
    arrival.fillUp = fillUpOf(arrival.row, arrival.fillUp!, target);
  }
  return all.length;
}
