import { exact, type Exact } from '@/services/domain/decimal';
import type { Lifetime } from '@/services/domain/figures';
import { dateOf, type Tank } from '@/services/domain/stops';
import { compareFuelUse, type FuelUse } from '@/services/domain/units';
import type { Logbook } from '@/services/store/derive';
import type { Formats } from '@/utils/formats';
import { dotted } from '@/utils/text';

import { leftOutNotes, NEXT_READING, type AmountStat, type EconomyStat, type MissingFigure } from './stat';

const fuelOverDistance = (fuelUse: FuelUse, formats: Formats) =>
  `${formats.volume(fuelUse.volume)} over ${formats.distance(fuelUse.distance)}`;

/** None with one tank, which is the average. None either while any tank, and so the average, is in doubt. */
function verdictOn(lifetime: Lifetime, { doubts, formats }: Logbook): EconomyStat['verdict'] {
  if (lifetime.tankCount < 2 || doubts.tanks.size > 0) return undefined;
  const { verdict: kind, percent } = compareFuelUse(lifetime.latest, lifetime);
  if (kind === 'similar') return { kind, text: 'About average' };
  const [word, amount] = kind === 'better' ? ['Better', 'less'] : ['Worse', 'more'];
  return { kind, text: `${word} than average: ${formats.percent(percent)} ${amount} fuel per ${formats.distanceUnit}` };
}

export function tankStats(
  logbook: Logbook,
): Record<'latest' | 'average' | 'best' | 'worst', EconomyStat | MissingFigure> {
  const { history, figures, doubts, formats } = logbook;
  const { lifetime, totals } = figures;
  if (!lifetime || !totals) {
    const missing = { needs: history.division.hasBaseline ? 'One more full tank' : 'Two full tanks' };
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
    best: ofTank(lifetime.best, 'This tank used the least fuel per distance.'),
    worst: ofTank(lifetime.worst, 'This tank used the most fuel per distance.'),
    average: {
      fuelUse: lifetime,
      caption: tanks,
      doubt: [...doubts.tanks.values()][0],
      summary: `${fuelOverDistance(lifetime, formats)} in ${tanks}`,
      notes: leftOutNotes(totals, 'volume', ({ volume }) => formats.volume(volume)),
    },
  };
}

export function estimateStat({ figures: { estimate }, doubts, formats }: Logbook): EconomyStat | null {
  if (!estimate) return null;
  const { from, stopCount, costPerDistance } = estimate;
  const cost = costPerDistance && `About ${formats.costPerDistance(costPerDistance)} per ${formats.distanceUnit}`;
  return {
    fuelUse: estimate,
    caption: dotted(cost, `An estimate from ${formats.count(stopCount, 'partial')}`),
    doubt: doubts.all.find(({ fillUp }) => exact(fillUp.odometer) > from.odometer),
    summary: `${fuelOverDistance(estimate, formats)} since ${formats.date(from.newest.date)}`,
    notes: [
      'It is only an estimate, because the tank may be fuller or emptier now than it was then. No other figure uses it.',
    ],
  };
}

export function distanceStat({ figures: { totals }, doubts, formats }: Logbook): AmountStat | MissingFigure {
  if (!totals?.distance) return { needs: totals ? NEXT_READING : 'Two fill-ups' };
  const { distance, firstStop, lastStop, firstDay } = totals;
  const isAtAnEnd = (odometer: Exact) => odometer === firstStop.odometer || odometer === lastStop.odometer;
  return {
    value: formats.distanceValue(distance),
    unit: formats.distanceUnit,
    caption: `since ${formats.date(firstDay)}`,
    doubt: doubts.all.find(
      (doubt) => doubt.kind === 'jump' && (isAtAnEnd(doubt.from.odometer) || isAtAnEnd(exact(doubt.fillUp.odometer))),
    ),
    summary: 'Your highest odometer reading minus your lowest',
    sum: `${formats.operand(lastStop.odometer)} − ${formats.operand(firstStop.odometer)} = ${formats.distance(distance)}`,
    notes: ['Partial and missed fill-ups make no difference here.'],
  };
}
