import { msg, plural, t } from '@lingui/core/macro';

import type { Doubt } from '@/domain/doubts/doubts';
import type { Difference } from '@/domain/figures/clearDifference';
import type { Totals } from '@/domain/figures/figures';
import type { Fuel } from '@/domain/log/fuel';
import type { History } from '@/domain/log/history';
import type { Tank } from '@/domain/log/stops';
import type { Exact } from '@/domain/numbers/decimal';
import { round, type Ratio } from '@/domain/numbers/ratio';
import type { FuelUse } from '@/domain/numbers/units';
import type { Logbook } from '@/services/store/derive';
import type { Formats } from '@/utils/formats';
import { translated } from '@/utils/translated';

export const STAT_TITLES = translated({
  latest: msg({ message: 'Latest tank', comment: 'A tank is the driving from one full fill-up to the next.' }),
  average: msg`Lifetime average`,
  best: msg`Best tank`,
  worst: msg`Worst tank`,
  distance: msg`Distance tracked`,
  estimate: msg`Estimated economy`,
  spend: msg`Total spend`,
  yearly: msg`Projected yearly cost`,
  'running-costs': msg`Running costs`,
});

export type StatId = keyof typeof STAT_TITLES | 'cost-per-distance';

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
  comparison?: { verdict: Difference['verdict']; text: string };
  /** What it would be without the tanks in doubt, where that could be the same as shown. */
  withoutDoubts?: FuelUse | null;
}

export interface AmountStat extends Explained {
  value: string;
  unit?: string;
  /** It would be shown the same without the tanks in doubt. */
  isSameWithoutDoubts?: boolean;
  /** To key into a calculator. Null where there is nothing to work out. */
  sum: string | null;
}

/** What would supply a figure that cannot be shown yet. */
export interface MissingFigure {
  needs: string;
}

export type Stat = EconomyStat | AmountStat;

/** Which way a difference goes, as it is shown. */
export function wayOf({ isLower, percent }: Omit<Difference, 'verdict'>): 'less' | 'more' | 'same' {
  return round(percent, 1) === 0 ? 'same' : isLower ? 'less' : 'more';
}

const LEFT_OUT = {
  baseline: (amount: string) =>
    t`Left out: ${amount} up to and including the starting point, which paid for driving before the log began.`,
  missed: (amount: string) =>
    t`Left out: ${amount} in tanks with a missed fill-up, whose true amount of fuel is unknown.`,
  open: (amount: string) => t`Left out: ${amount} since the last full tank, which counts at the next one.`,
};

export function leftOutNotes({ leftOut }: Totals, of: keyof Fuel, write: (part: Fuel) => string): string[] {
  return (['baseline', 'missed', 'open'] as const)
    .filter((kind) => leftOut[kind][of] > 0)
    .map((kind) => LEFT_OUT[kind](write(leftOut[kind])));
}

/** What would close a first tank. */
export function needsTank({ baseline, noReadings }: History): MissingFigure {
  if (noReadings.length > 0)
    return { needs: baseline ? t`One more full tank with a reading` : t`Two full tanks with a reading` };
  return { needs: baseline ? t`One more full tank` : t`Two full tanks` };
}

export function bringsEstimate(count: number, { history, formats }: Logbook): string {
  const n = formats.integer(count);
  return history.noReadings.length > 0
    ? plural(count, {
        one: `One more fill-up with a reading will give an estimate.`,
        other: `${n} more fill-ups with a reading will give an estimate.`,
      })
    : plural(count, {
        one: `One more fill-up will give an estimate.`,
        other: `${n} more fill-ups will give an estimate.`,
      });
}

/** Of money or fuel. */
export function overTanksText(amount: string, length: Exact, count: number, formats: Formats): string {
  const [distance, n] = [formats.distance(length), formats.integer(count)];
  return plural(count, {
    one: `${amount} over ${distance} in ${n} tank`,
    other: `${amount} over ${distance} in ${n} tanks`,
  });
}

export function perDistanceText(cost: Ratio, isEstimate: boolean, formats: Formats): string {
  const [price, unit] = [formats.costPerDistance(cost), formats.distanceUnit];
  return isEstimate ? t`About ${price} per ${unit}` : t`${price} per ${unit}`;
}
