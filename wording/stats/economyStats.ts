import { plural, t } from '@lingui/core/macro';

import type { Doubt } from '@/domain/doubts/doubts';
import { sumWithoutDoubts } from '@/domain/doubts/openDoubts';
import { differenceBetween } from '@/domain/figures/clearDifference';
import { isInEstimate, tankfulOf } from '@/domain/figures/estimate';
import { totalFuel } from '@/domain/log/fuel';
import { stopOf } from '@/domain/log/history';
import type { Tank } from '@/domain/log/stops';
import { dateOf, totalDistance } from '@/domain/log/tanks';
import { ratio, times } from '@/domain/numbers/ratio';
import type { FuelUse } from '@/domain/numbers/units';
import type { Logbook } from '@/services/store/derive';
import type { Formats } from '@/utils/formats';
import { dotted } from '@/utils/text';

import {
  leftOutNotes,
  needsTank,
  overTanksText,
  perDistanceText,
  wayOf,
  type AmountStat,
  type EconomyStat,
  type MissingFigure,
} from './stat';
import { distanceSum } from './sums';

const fuelOverDistance = (fuelUse: FuelUse, formats: Formats) =>
  t`${{ volume: formats.volume(fuelUse.volume) }} over ${{ distance: formats.distance(fuelUse.distance) }}`;

/** The latest tank against the earlier ones that are not in doubt. None while it is in doubt itself. */
function comparisonOf({ history: { tanks }, doubts, formats }: Logbook): EconomyStat['comparison'] {
  const [latest, earlier] = [tanks[tanks.length - 1]!, tanks.slice(0, -1).filter((tank) => !doubts.tanks.has(tank))];
  if (earlier.length === 0 || doubts.tanks.has(latest)) return undefined;
  const difference = differenceBetween([latest], earlier);
  const [percent, unit] = [formats.percent(difference.percent), formats.distanceUnit];
  const texts = {
    better: () => t`Better than usual: ${percent} less fuel per ${unit}`,
    worse: () => t`Worse than usual: ${percent} more fuel per ${unit}`,
    less: () => t`${percent} less fuel per ${unit} than earlier tanks`,
    more: () => t`${percent} more fuel per ${unit} than earlier tanks`,
    same: () => t`As much fuel per ${unit} as earlier tanks`,
  };
  return { verdict: difference.verdict, text: texts[difference.verdict ?? wayOf(difference)]() };
}

export function tankStats(
  logbook: Logbook,
): Record<'latest' | 'average' | 'best' | 'worst', EconomyStat | MissingFigure> {
  const { history, figures, doubts, formats } = logbook;
  const { lifetime, totals } = figures;
  if (!lifetime) {
    const missing = needsTank(history);
    return { latest: missing, average: missing, best: missing, worst: missing };
  }
  const ofTank = (tank: Tank, ...notes: string[]): EconomyStat => ({
    fuelUse: tank,
    tank,
    caption: formats.date(dateOf(tank)),
    doubt: doubts.tanks.get(tank),
    summary: fuelOverDistance(tank, formats),
    notes,
  });
  const tanks = formats.count(lifetime.tankCount, 'tank');
  return {
    latest: { ...ofTank(lifetime.latest), comparison: comparisonOf(logbook) },
    best: ofTank(lifetime.best, t`This tank used the least fuel per distance.`),
    worst: ofTank(lifetime.worst, t`This tank used the most fuel per distance.`),
    average: {
      fuelUse: lifetime,
      caption: tanks,
      doubt: [...doubts.tanks.values()][0],
      withoutDoubts: sumWithoutDoubts(history.tanks, doubts),
      summary: overTanksText(formats.volume(lifetime.volume), lifetime.distance, lifetime.tankCount, formats),
      notes: leftOutNotes(totals, 'volume', ({ volume }) => formats.volume(volume)),
    },
  };
}

export function estimateStat({
  vehicle,
  history,
  figures: { estimate },
  doubts,
  formats,
}: Logbook): EconomyStat | null {
  if (!estimate) return null;
  const { from, fillUpCount: count, missed, priced } = estimate;
  const tankful = tankfulOf(vehicle, history);
  const [volume, percent] = [
    formats.volume(tankful),
    formats.percent(times(ratio(tankful, estimate.volume), ratio(100, 1))),
  ];
  const n = formats.integer(count);
  const cost = priced && perDistanceText(priced.costPerDistance, true, formats);
  const lastReading = history.readings[history.readings.length - 1]!;
  const isWaiting = history.stops[history.stops.length - 1] !== lastReading;
  return {
    fuelUse: estimate,
    caption: dotted(
      cost,
      plural(count, { one: `An estimate from ${n} fill-up`, other: `An estimate from ${n} fill-ups` }),
    ),
    doubt: doubts.all.find(({ fillUp }) => isInEstimate(history, stopOf(history, fillUp)!)),
    summary: t`${{ volume: formats.volume(estimate.volume) }} over ${{ distance: formats.distance(estimate.distance) }} since ${{ date: formats.date(from.date) }}`,
    notes: [
      missed.length > 0 &&
        t`Left out: ${{ distance: formats.distance(totalDistance(missed)) }} and ${{ volume: formats.volume(totalFuel(missed).volume) }}, where a fill-up was missed.`,
      isWaiting && t`Left out: fuel bought since your last reading, which counts at the next one.`,
      t`The tank may be fuller or emptier now than it was then, so this can be out by one tankful: ${volume}, or ${percent}.`,
    ].filter((note) => note !== false),
  };
}

export function distanceStat({ history, figures: { tracked }, doubts, formats }: Logbook): AmountStat | MissingFigure {
  if (!tracked) {
    const hasOne = history.readings.length > 0;
    if (history.noReadings.length === 0)
      return { needs: hasOne ? t`One more fill-up, at a higher reading` : t`Two fill-ups` };
    return { needs: hasOne ? t`One more fill-up with a higher reading` : t`Two fill-ups with a reading` };
  }
  const { distance, from, to } = tracked;
  const isAtAnEnd = (doubt: Doubt) => doubt.kind === 'jump' && (doubt.from === from || doubt.fillUp === to.newest);
  return {
    value: formats.distanceValue(distance),
    unit: formats.distanceUnit,
    caption: t`since ${{ date: formats.date(from.date) }}`,
    doubt: doubts.all.find(isAtAnEnd),
    summary: t`Your highest odometer reading minus your lowest`,
    sum: distanceSum(from, to, formats),
    notes: [t`Partial and missed fill-ups make no difference here.`],
  };
}
