import { spendOn } from '@/domain/log/fuel';
import type { History } from '@/domain/log/history';
import { fuelFinder, namesIn, type Named } from '@/domain/log/names';
import { unitPriceOf } from '@/domain/log/price';
import type { FillUp } from '@/domain/log/records';
import type { Tank } from '@/domain/log/stops';
import { sumOfTanks, type TankSum } from '@/domain/log/tanks';
import type { Exact } from '@/domain/numbers/decimal';
import { ascending, groupBy } from '@/domain/numbers/order';
import { dividedBy, times, type Ratio } from '@/domain/numbers/ratio';
import { fuelPerDistance } from '@/domain/numbers/units';

import { differenceBetween, type Difference } from './clearDifference';

export interface FuelFigures extends Named {
  /** Those that ran on it alone. */
  readonly tanks: readonly Tank[];
  readonly average: TankSum | null;
  readonly latestPrice: Ratio | null;
  /** Its economy at its own latest price. What the closing fill-ups cost may be another fuel's. */
  readonly costPerDistance: Ratio | null;
  /** From the fuel with the most distance. Null for that one itself. */
  readonly difference: Difference | null;
  /** It pays below this share of that fuel's price. Null unless the difference is clear. */
  readonly paysBelowShare: Ratio | null;
}

/** Each named fuel, the one with the most distance first. `isPriceSound` keeps a price that is in doubt from being its latest. */
export function fuelFigures(history: History, isPriceSound: (fillUp: FillUp) => boolean): FuelFigures[] {
  const tanksOn = groupBy(history.tanks, fuelFinder(history));
  const fuels = namesIn(history, 'fuel')
    .map((named) => {
      const tanks = tanksOn.get(named.key) ?? [];
      const average = sumOfTanks(tanks);
      const priced = named.fillUps.find((fillUp) => fillUp.totalCost !== null && isPriceSound(fillUp));
      const latestPrice = priced ? unitPriceOf(priced) : null;
      const costPerDistance = average && latestPrice && times(fuelPerDistance(average), latestPrice);
      return { ...named, tanks, average, latestPrice, costPerDistance };
    })
    .sort((a, b) => ascending(b.average?.distance ?? 0, a.average?.distance ?? 0));
  const [main] = fuels;
  return fuels.map((fuel) => {
    const difference = fuel !== main && fuel.average ? differenceBetween(fuel.tanks, main!.tanks) : null;
    const paysBelowShare = difference?.verdict
      ? dividedBy(fuelPerDistance(main!.average!), fuelPerDistance(fuel.average!))
      : null;
    return { ...fuel, difference, paysBelowShare };
  });
}

export interface StationFigures extends Named {
  readonly spend: Exact | null;
  readonly lastPriced: FillUp | undefined;
}

/** The most used first. Prices from different times say nothing of which is cheaper. */
export function stationFigures(history: History): StationFigures[] {
  return namesIn(history, 'station')
    .map((named) => ({
      ...named,
      spend: spendOn(named.fillUps),
      lastPriced: named.fillUps.find(({ totalCost }) => totalCost !== null),
    }))
    .sort((a, b) => b.fillUps.length - a.fillUps.length);
}
