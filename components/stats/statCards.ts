import type { Logbook } from '@/contexts/LogbookContext';
import { compareFuelUse, DAYS_IN_YEAR, DAYS_TO_PROJECT, type Lifetime, type Totals } from '@/services/domain/figures';
import { round } from '@/services/domain/ratio';
import { dateOf, type Tank } from '@/services/domain/stops';
import type { EconomyUnit, Run } from '@/services/domain/units';
import type { Formats } from '@/utils/formats';
import { UNIT_LABELS } from '@/utils/labels';

import { economySum } from './economySum';

export const STAT_TITLES = {
  latest: 'Latest tank',
  average: 'Lifetime average',
  best: 'Best tank',
  worst: 'Worst tank',
  spend: 'Total spend',
  'cost-per-distance': 'Cost per distance',
  yearly: 'Projected yearly cost',
  distance: 'Distance tracked',
} as const;

export type StatId = keyof typeof STAT_TITLES;

export interface Working {
  summary: string;
  sum: string;
  notes: string[];
  /** Its fill-ups are listed. */
  tank?: Tank;
}

export interface Figure {
  value: string;
  unit?: string;
  /** The value and unit, for a screen reader. */
  spoken?: string;
}

/** A figure and its working, both written from the same result. */
export interface Stat {
  /** An economy figure waits for the unit to write it in. */
  figure: Figure | ((unit: EconomyUnit) => Figure);
  caption: string;
  verdict?: { text: string; trend: 'better' | 'worse' | 'same' };
  working(unit: EconomyUnit): Working;
}

/** Or what would supply the figure. */
export type StatOrLack = Stat | { lacks: string };

const LEFT_OUT = {
  baseline: 'up to and including the starting point, which paid for driving before the log began',
  missed: 'in tanks with a missed fill-up, whose true amount of fuel is unknown',
  open: 'in the open tank, which counts once a full fill-up closes it',
} as const;

function leftOutNotes({ leftOut }: Totals, write: (part: Totals['leftOut']['open']) => string): string[] {
  return (['baseline', 'missed', 'open'] as const)
    .filter((kind) => leftOut[kind].volume > 0n)
    .map((kind) => `Left out: ${write(leftOut[kind])} ${LEFT_OUT[kind]}.`);
}

function verdictOn(lifetime: Lifetime, formats: Formats): Stat['verdict'] {
  const { isBetter, percent } = compareFuelUse(lifetime.latest, lifetime);
  if (round(percent, 1) === 0n) return { trend: 'same', text: 'Same as your average' };
  const [trend, word, amount] = isBetter
    ? (['better', 'Better', 'less'] as const)
    : (['worse', 'Worse', 'more'] as const);
  return {
    trend,
    text: `${word} than average: ${formats.percent(percent)} ${amount} fuel per ${formats.distanceUnit}`,
  };
}

function comparisonSum(lifetime: Lifetime, formats: Formats): string {
  const { isBetter, percent } = compareFuelUse(lifetime.latest, lifetime);
  const [latest, average] = [lifetime.latest, lifetime].map(
    (run) => `(${formats.operand(run.volume)} ÷ ${formats.operand(run.distance)})`,
  );
  const share = `${latest} ÷ ${average}`;
  const one = formats.digits('1');
  return `${isBetter ? `${one} − ${share}` : `${share} − ${one}`} = ${formats.percent(percent)}`;
}

function tankStats({ vehicle, formats }: Logbook, lifetime: Lifetime, totals: Totals) {
  const over = (run: Run) => `${formats.volume(run.volume)} over ${formats.distance(run.distance)}`;
  const inTanks = `in ${formats.count(lifetime.tankCount, 'tank')}`;

  function economyStat(run: Run, caption: string, rest: () => Omit<Working, 'sum'>): Stat {
    return {
      figure: (unit) => ({ ...formats.economy(run, unit), unit: UNIT_LABELS[unit] }),
      caption,
      working: (unit) => ({ ...rest(), sum: economySum(run, vehicle, unit, formats) }),
    };
  }
  const tankStat = (tank: Tank, note: string) =>
    economyStat(tank, formats.date(dateOf(tank)), () => ({ summary: over(tank), notes: [note], tank }));

  const { latest, best, worst, cost, distance } = lifetime;
  const costPerDistance = formats.costPerDistance(lifetime.costPerDistance);
  return {
    latest: {
      ...tankStat(latest, `Against your average of ${over(lifetime)}: ${comparisonSum(lifetime, formats)}`),
      verdict: verdictOn(lifetime, formats),
    },
    best: tankStat(best, 'This tank used the least fuel per distance.'),
    worst: tankStat(worst, 'This tank used the most fuel per distance.'),
    average: economyStat(lifetime, formats.count(lifetime.tankCount, 'tank'), () => ({
      summary: `${over(lifetime)} ${inTanks}`,
      notes: leftOutNotes(totals, ({ volume }) => formats.volume(volume)),
    })),
    'cost-per-distance': {
      figure: { value: costPerDistance },
      caption: `per ${formats.distanceUnit}`,
      working: () => ({
        summary: `${formats.money(cost)} over ${formats.distance(distance)} ${inTanks}`,
        sum: `${formats.operand(cost, 2)} ÷ ${formats.operand(distance)} = ${costPerDistance}`,
        notes: leftOutNotes(totals, (part) => formats.money(part.cost)),
      }),
    },
  };
}

function spendStat({ figures, formats }: Logbook, { spend, fillUpCount, leftOut }: Totals): Stat {
  const value = formats.money(spend);
  const caption = formats.count(fillUpCount, 'fill-up');
  function working(): Working {
    const parts = [
      { cost: leftOut.baseline.cost, where: 'before the count started' },
      { cost: figures.lifetime?.cost ?? 0n, where: 'in closed tanks' },
      { cost: leftOut.missed.cost, where: 'in tanks with a missed fill-up' },
      { cost: leftOut.open.cost, where: 'in the open tank' },
    ].filter(({ cost }) => cost > 0n);
    return {
      summary: `The totals of ${caption}, with none left out`,
      sum: `${parts.map(({ cost }) => formats.operand(cost, 2)).join(' + ')} = ${value}`,
      notes: parts.map(({ cost, where }) => `${formats.money(cost)} ${where}.`),
    };
  }
  return { figure: { value }, caption, working };
}

function yearlyStat(formats: Formats, totals: Totals | null): StatOrLack {
  if (!totals) return { lacks: `Two fill-ups at least ${DAYS_TO_PROJECT} days apart` };
  const { yearly, days, spendAfterFirst } = totals;
  if (!yearly) {
    return {
      lacks: days < DAYS_TO_PROJECT ? `${formats.count(DAYS_TO_PROJECT - days, 'more day')} of history` : NEXT_READING,
    };
  }
  const value = formats.money(yearly);
  const span = formats.count(days, 'day');
  const working = () => ({
    summary: `${formats.money(spendAfterFirst)} in the ${span} from ${formats.date(totals.firstDay)} to ${formats.date(totals.lastDay)}`,
    sum: `${formats.operand(spendAfterFirst, 2)} ÷ ${formats.digits(String(days))} × ${formats.digits(String(DAYS_IN_YEAR))} = ${value}`,
    notes: [
      `Left out: ${formats.money(totals.firstStop.cost)} for the first fill-up, which paid for driving before then.`,
    ],
  });
  return { figure: { value }, caption: `from ${span}`, working };
}

const NEXT_READING = 'One more fill-up, further on';

function distanceStat(formats: Formats, totals: Totals | null): StatOrLack {
  if (!totals?.distance) return { lacks: totals ? NEXT_READING : 'Two fill-ups' };
  const { distance, firstStop, lastStop, firstDay } = totals;
  const working = () => ({
    summary: 'Your highest odometer reading minus your lowest',
    sum: `${formats.operand(lastStop.odometer)} − ${formats.operand(firstStop.odometer)} = ${formats.distance(distance)}`,
    notes: ['Nothing is left out: partial and missed fill-ups make no difference here.'],
  });
  return {
    figure: { value: formats.distanceValue(distance), unit: formats.distanceUnit },
    caption: `since ${formats.date(firstDay)}`,
    working,
  };
}

export function describeStats(logbook: Logbook): Record<StatId, StatOrLack> {
  const { history, figures, formats } = logbook;
  const { lifetime, totals } = figures;
  const noTank = { lacks: history.hasBaseline ? 'One more full tank' : 'Two full tanks' };
  return {
    ...(lifetime && totals
      ? tankStats(logbook, lifetime, totals)
      : { latest: noTank, average: noTank, best: noTank, worst: noTank, 'cost-per-distance': noTank }),
    spend: totals ? spendStat(logbook, totals) : { lacks: 'Your first fill-up' },
    yearly: yearlyStat(formats, totals),
    distance: distanceStat(formats, totals),
  };
}
