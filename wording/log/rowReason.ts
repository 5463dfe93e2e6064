import { msg, t } from '@lingui/core/macro';

import { countsInEstimate } from '@/domain/figures/estimate';
import type { Figures } from '@/domain/figures/figures';
import { stopAfter, stopOf, type History } from '@/domain/log/history';
import type { FillUp } from '@/domain/log/records';
import type { Role, Stop } from '@/domain/log/stops';
import { boundsTank, dateOf } from '@/domain/log/tanks';
import type { Formats } from '@/utils/formats';
import { translated } from '@/utils/translated';

const ROLE_TEXT: Partial<Record<Role, string>> = translated({
  baseline: msg({ message: 'Starting point', comment: 'The first full fill-up, from which economy is measured.' }),
  baselineAfterMissed: msg`Starting point after a missed fill-up`,
  beforeBaseline: msg`Not counted: before the first full tank`,
  inDroppedTank: msg`Not counted: missed fill-up`,
  inOpenTank: msg`Counts toward the next full tank`,
});

function reasonFor(
  stop: Stop,
  history: History,
  { estimate, fillUpsToEstimate }: Figures,
  formats: Formats,
): string | undefined {
  const isEstimating = estimate !== null || fillUpsToEstimate !== null;
  if (isEstimating && !stop.tank && !boundsTank(stop)) {
    if (stop === history.readings[0] && history.tanks.length === 0) return t`Starting point of the estimate`;
    if (countsInEstimate(history, stop) && (estimate || stop.role !== 'inOpenTank'))
      return t`Counts toward the estimate`;
    if (stop.missedBefore) return ROLE_TEXT.inDroppedTank;
  }
  if (stop.role === 'inClosedTank') return t`Counts in the tank of ${{ date: formats.date(dateOf(stop.tank!)) }}`;
  if (stop.odometer !== null) return ROLE_TEXT[stop.role];
  return stop.role === 'beforeBaseline' ? t`Only its cost is counted` : ROLE_TEXT[stop.role];
}

/** Why a row shows no economy, where that needs saying. What holds for several rows together is said on the top one. */
export function reasonOf(fillUp: FillUp, history: History, figures: Figures, formats: Formats): string | undefined {
  const stop = stopOf(history, fillUp)!;
  if (fillUp !== stop.newest) return t`Same odometer as the row above`;
  const reason = reasonFor(stop, history, figures, formats);
  const above = stopAfter(history, stop);
  return boundsTank(stop) || !above || reasonFor(above, history, figures, formats) !== reason ? reason : undefined;
}
