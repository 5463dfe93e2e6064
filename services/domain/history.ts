import { exact, subtract, type Exact } from './decimal';
import { buildLedger, countBelow, countUpTo, fuelBetween, odometerAtIndex, type Ledger } from './ledger';
import { countLeading } from './order';
import type { FillUp } from './records';
import type { Stop, Tank } from './stops';
import { divideIntoTanks, type Division } from './tanks';
import type { FuelUse } from './units';

/** Partial stops after the last full one. */
export interface Waiting extends FuelUse {
  readonly fillUpCount: number;
}

/** One vehicle's fill-ups as stops and closed tanks. Each of those is made when first asked for, and then stays the same. */
export class History {
  readonly ledger: Ledger;
  readonly division: Division;
  private readonly madeStops = new Map<number, Stop>();
  private readonly madeTanks = new Map<number, Tank>();

  constructor(fillUps: readonly FillUp[]) {
    this.ledger = buildLedger(fillUps);
    this.division = divideIntoTanks(this.ledger);
  }

  get fillUpCount(): number {
    return this.ledger.fillUps.length;
  }

  get tankCount(): number {
    return this.division.ends.length;
  }

  /** The stop of the fill-up at a ledger index, if there is one there. */
  stopAt(index: number): Stop | undefined {
    const { fillUps, odometers } = this.ledger;
    if (index < 0 || index >= fillUps.length) return undefined;
    const odometer = odometerAtIndex(this.ledger, index);
    const from = odometers[index - 1] === odometers[index] ? countBelow(this.ledger, odometer) : index;
    if (!this.madeStops.has(from)) {
      const to = odometers[index + 1] === odometers[index] ? countUpTo(this.ledger, odometer) : index + 1;
      const own = fillUps.slice(from, to);
      const isFull = own.some(({ isPartial }) => !isPartial);
      const missedBefore = own.some((fillUp) => fillUp.missedBefore);
      const near = this.division.uncounted[this.uncountedBefore(from)];
      const role = near && near.from <= from ? near.role : isFull ? 'closesTank' : 'inClosedTank';
      this.madeStops.set(from, {
        fillUps: own,
        newest: fillUps[to - 1]!,
        from,
        to,
        odometer,
        isFull,
        missedBefore,
        role,
      });
    }
    return this.madeStops.get(from);
  }

  get lastStop(): Stop | undefined {
    return this.stopAt(this.fillUpCount - 1);
  }

  /** The stop at a fill-up's reading, if there is one. */
  stopOf(fillUp: FillUp): Stop | undefined {
    const odometer = exact(fillUp.odometer);
    const stop = this.stopAt(countBelow(this.ledger, odometer));
    return stop?.odometer === odometer ? stop : undefined;
  }

  /** Tanks count from 0, by rising odometer. */
  tankAt(number: number): Tank {
    if (!this.madeTanks.has(number)) {
      const { ends, uncounted, roughThirsts } = this.division;
      const to = ends[number]!;
      const from = Math.max(ends[number - 1] ?? 0, uncounted[this.uncountedBefore(to) - 1]!.to);
      const [start, end] = [this.stopAt(from - 1)!, this.stopAt(to - 1)!];
      const { volume, cost, unpriced } = fuelBetween(this.ledger, from, to);
      const distance = subtract(end.odometer, start.odometer);
      this.madeTanks.set(number, { start, end, distance, volume, cost, unpriced, roughThirst: roughThirsts[number]! });
    }
    return this.madeTanks.get(number)!;
  }

  /** How many tanks close before a ledger index. */
  tanksBefore(index: number): number {
    return countLeading(this.division.ends, (end) => end <= index);
  }

  private uncountedBefore(index: number): number {
    return countLeading(this.division.uncounted, ({ to }) => to <= index);
  }

  /** From one tank's number up to, but not including, another's. All of them, unless told. */
  tanks(from = 0, to = this.tankCount): Tank[] {
    return Array.from({ length: to - from }, (_, i) => this.tankAt(from + i));
  }

  /** The closed tank that a stop's fuel counts in. */
  tankOf({ role, from }: Stop): Tank | null {
    return role === 'closesTank' || role === 'inClosedTank' ? this.tankAt(this.tanksBefore(from)) : null;
  }

  /** The closed tank that the fuel at a fill-up's reading counts in. */
  tankHolding(fillUp: FillUp): Tank | null {
    const stop = this.stopOf(fillUp);
    return stop ? this.tankOf(stop) : null;
  }

  /** The tank that a fill-up's row shows: the one that its stop closes, if it is that stop's newest. */
  tankClosedBy(fillUp: FillUp): Tank | null {
    const tank = this.tankHolding(fillUp);
    return tank?.end.newest === fillUp ? tank : null;
  }

  /** How far the odometer moved to reach the fill-ups of a stretch of the ledger and drive through them. */
  distanceOver(from: number, to: number): Exact {
    const { odometers } = this.ledger;
    return subtract(odometers[to - 1]!, odometers[Math.max(from - 1, 0)]!);
  }

  get waiting(): Waiting | null {
    const { firstWaiting: from, hasBaseline } = this.division;
    const to = this.fillUpCount;
    if (from === to) return null;
    // With no full tank to start from, the first stop's fuel paid for driving before it.
    const afterFirst = this.stopAt(from)!.to;
    const start = hasBaseline || afterFirst === to ? from : afterFirst;
    const distance = this.distanceOver(hasBaseline ? from : afterFirst, to);
    return { distance, volume: fuelBetween(this.ledger, start, to).volume, fillUpCount: to - from };
  }

  /** How many more full fill-ups it takes to have this many tanks. */
  fullsNeededFor(tankCount: number): number {
    return tankCount - this.tankCount + (this.division.hasBaseline ? 0 : 1);
  }

  /** Whether a missed fill-up has cost it a tank. */
  get hasDroppedTank(): boolean {
    return this.division.uncounted.some(({ role }) => role === 'inDroppedTank' || role === 'baselineAfterMissed');
  }
}

export function buildHistory(fillUps: readonly FillUp[]): History {
  return new History(fillUps);
}
