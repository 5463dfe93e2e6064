import { msg, t } from '@lingui/core/macro';

import { countsInEstimate, isInEstimate } from '@/domain/figures/estimate';
import { stopOf, type History } from '@/domain/log/history';
import type { FillUp } from '@/domain/log/records';
import type { Role } from '@/domain/log/stops';
import { boundsTank, dateOf } from '@/domain/log/tanks';
import type { EconomyUnit } from '@/domain/numbers/units';
import type { FillUpValues } from '@/services/forms/fillUpForm';
import type { Logbook } from '@/services/store/derive';
import { translated } from '@/utils/translated';

const NO_TANK: Partial<Record<Role, string>> = translated({
  baseline: msg`Starting point: economy shows at the next full tank`,
  baselineAfterMissed: msg`Starting point after a missed fill-up`,
  beforeBaseline: msg`Economy is measured from your first full tank`,
  inDroppedTank: msg`Economy starts again at the next full tank`,
  inOpenTank: msg`A partial counts toward the next full tank`,
});

const NO_READING: Partial<Record<Role, string>> = translated({
  beforeBaseline: msg`With no reading, only its cost is counted`,
  inDroppedTank: msg`Its tank has a missed fill-up, so only its cost is counted`,
  inOpenTank: msg`With no reading, its fuel counts toward the next full tank`,
});

export interface LiveLineText {
  readonly text: string;
  readonly spoken?: string;
  /** A figure, as against a hint. */
  readonly isResult?: boolean;
}

/** While the form does not yet give a tank. */
export function stillNeeded({ odometer, hasNoReading, volume }: FillUpValues): LiveLineText {
  if ((odometer || hasNoReading) && volume) return { text: t`Check the odometer, volume and date` };
  return {
    text: hasNoReading ? t`Enter the volume to see this tank` : t`Enter the odometer and volume to see this tank`,
  };
}

/** What saving a fill-up will do. `nearby` is the history around it, once saved. */
export function effectOfSaving(
  draft: FillUp,
  nearby: History,
  { figures, formats }: Logbook,
  unit: EconomyUnit,
): LiveLineText {
  const stop = stopOf(nearby, draft)!;
  const { role, tank } = stop;
  if (!tank) {
    const { estimate } = figures;
    const isEstimating = estimate ? draft.date >= estimate.from.date : role === 'beforeBaseline' && !figures.lifetime;
    const isEstimated = isEstimating && !boundsTank(stop) && isInEstimate(nearby, stop);
    const inEstimate = countsInEstimate(nearby, stop)
      ? t`Counts toward the estimate`
      : t`Left out of the estimate: a fill-up was missed`;
    return { text: isEstimated ? inEstimate : (draft.odometer === null ? NO_READING : NO_TANK)[role]! };
  }
  const { text, spoken } = formats.economy(tank, unit);
  const line = (economy: string, separator: string) =>
    role === 'closesTank'
      ? [t`This tank: ${economy}`, formats.fuelUse(tank)].join(separator)
      : t`Counts in the tank of ${{ date: formats.date(dateOf(tank)) }}: ${economy}`;
  return { isResult: true, text: line(text, ' · '), spoken: line(spoken, ', ') };
}
