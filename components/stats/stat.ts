import type { Doubt } from '@/services/domain/doubts';
import type { Totals } from '@/services/domain/figures';
import type { Fuel } from '@/services/domain/fuel';
import type { History } from '@/services/domain/history';
import type { Tank } from '@/services/domain/tanks';
import type { Comparison, FuelUse } from '@/services/domain/units';
import type { Logbook } from '@/services/store/derive';

export const STAT_TITLES = {
  latest: 'Latest tank',
  average: 'Lifetime average',
  best: 'Best tank',
  worst: 'Worst tank',
  distance: 'Distance tracked',
  estimate: 'Estimated economy',
  spend: 'Total spend',
  'cost-per-distance': 'Cost per distance',
  yearly: 'Projected yearly cost',
  'running-costs': 'Running costs',
} as const;

export type StatId = keyof typeof STAT_TITLES;

interface Explained {
  caption: string;
  /** A doubt that the figure rests on. */
  doubt: Doubt | undefined;
  summary: string;
  notes: string[];
}

/** Written in whichever economy unit is chosen. */
export interface EconomyStat extends Explained {
  fuelUse: FuelUse;
  /** Its fill-ups are listed. */
  tank?: Tank;
  verdict?: { kind: Comparison['verdict']; text: string };
}

export interface AmountStat extends Explained {
  value: string;
  unit?: string;
  /** To key into a calculator. Null where there is nothing to work out. */
  sum: string | null;
}

/** What would supply a figure that cannot be shown yet. */
export interface MissingFigure {
  needs: string;
}

export type Stat = EconomyStat | AmountStat;

const LEFT_OUT = {
  baseline: 'up to and including the starting point, which paid for driving before the log began',
  missed: 'in tanks with a missed fill-up, whose true amount of fuel is unknown',
  open: 'since the last full tank, which counts at the next one',
} as const;

export function leftOutNotes({ leftOut }: Totals, of: keyof Fuel, write: (part: Fuel) => string): string[] {
  return (['baseline', 'missed', 'open'] as const)
    .filter((kind) => leftOut[kind][of] > 0)
    .map((kind) => `Left out: ${write(leftOut[kind])} ${LEFT_OUT[kind]}.`);
}

/** What would close a first tank. */
export function needsTank({ baseline, noReadings }: History): MissingFigure {
  const withReading = noReadings.length > 0 ? ' with a reading' : '';
  return { needs: `${baseline ? 'One more full tank' : 'Two full tanks'}${withReading}` };
}

export function bringsEstimate(fillUpCount: number, { history, formats }: Logbook): string {
  const withReading = history.noReadings.length > 0 ? ' with a reading' : '';
  return fillUpCount === 1
    ? `One more fill-up${withReading} brings an estimate`
    : `${formats.count(fillUpCount, 'more fill-up')}${withReading} bring an estimate`;
}
