import { plural, t } from '@lingui/core/macro';

import type { Doubt } from '@/domain/doubts/doubts';
import { isInEstimate } from '@/domain/figures/estimate';
import type { Lifetime } from '@/domain/figures/figures';
import { totalFuel } from '@/domain/log/fuel';
import { stopOf } from '@/domain/log/history';
import type { Tank } from '@/domain/log/stops';
import { dateOf, totalDistance } from '@/domain/log/tanks';
import { compareFuelUse, type FuelUse } from '@/domain/numbers/units';
import type { Logbook } from '@/services/store/derive';
import type { Formats } from '@/utils/formats';
import { dotted } from '@/utils/text';

import { leftOutNotes, needsTank, overTanksText, type AmountStat, type EconomyStat, type MissingFigure } from './stat';
import { distanceSum } from './sums';

const fuelOverDistance = (fuelUse: FuelUse, formats: Formats) =>
  t`${{ volume: formats.volume(fuelUse.volume) }} over ${{ distance: formats.distance(fuelUse.distance) }}`;

/** None with one tank, which is the average. None either while any tank, and so the average, is in doubt. */
function verdictOn(lifetime: Lifetime, { doubts, formats }: Logbook): EconomyStat['verdict'] {
  if (lifetime.tankCount < 2 || doubts.tanks.size > 0) return undefined;
  const { verdict: kind, ...comparison } = compareFuelUse(lifetime.latest, lifetime);
  if (kind === 'similar') return { kind, text: t`About average` };
  const [percent, unit] = [formats.percent(comparison.percent), formats.distanceUnit];
  const text =
    kind === 'better'
      ? t`Better than average: ${percent} less fuel per ${unit}`
      : t`Worse than average: ${percent} more fuel per ${unit}`;
  return { kind, text };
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
    latest: { ...ofTank(lifetime.latest), verdict: verdictOn(lifetime, logbook) },
    best: ofTank(lifetime.best, t`This tank used the least fuel per distance.`),
    worst: ofTank(lifetime.worst, t`This tank used the most fuel per distance.`),
    average: {
      fuelUse: lifetime,
      caption: tanks,
      doubt: [...doubts.tanks.values()][0],
      summary: overTanksText(formats.volume(lifetime.volume), lifetime.distance, lifetime.tankCount, formats),
      notes: leftOutNotes(totals, 'volume', ({ volume }) => formats.volume(volume)),
    },
  };
}

export function estimateStat({ history, figures: { estimate }, doubts, formats }: Logbook): EconomyStat | null {
  if (!estimate) return null;
  const { from, fillUpCount: count, missed, costPerDistance } = estimate;
  const n = formats.integer(count);
  const cost =
    costPerDistance &&
    t`About ${{ price: formats.costPerDistance(costPerDistance) }} per ${{ unit: formats.distanceUnit }}`;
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
      t`It is only an estimate, because the tank may be fuller or emptier now than it was then. No other figure uses it.`,
    ].filter((note) => note !== false),
  };
}

export function distanceStat({ history, figures: { tracked }, doubts, formats }: Logbook): AmountStat | MissingFigure {
  if (!tracked) {
    const hasOne = history.readings.length > 0;
    if (history.noReadings.length === 0) return { needs: hasOne ? t`One more fill-up, further on` : t`Two fill-ups` };
    return { needs: hasOne ? t`One more fill-up with a reading, further on` : t`Two fill-ups with a reading` };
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
