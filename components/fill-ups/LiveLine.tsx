import { msg, t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';

import { PreviewLine } from '@/components/form/PreviewLine';
import { useLogbook } from '@/contexts/LogbookContext';
import { useEconomyUnit } from '@/contexts/StoreContext';
import { countsInEstimate, isInEstimate } from '@/services/domain/estimate';
import { stopOf } from '@/services/domain/history';
import { leavingMarkBehind } from '@/services/domain/marks';
import { previewAround } from '@/services/domain/placement';
import { boundsTank, dateOf, type Role } from '@/services/domain/tanks';
import type { FillUpForm, FillUpValues } from '@/utils/forms/fillUpForm';
import { translated } from '@/utils/translated';

const NO_TANK: Partial<Record<Role, string>> = translated({
  baseline: msg`Starting point: economy shows at the next full tank`,
  baselineAfterMissed: msg`Starting point after a missed fill-up`,
  beforeBaseline: msg`Economy is measured from your first full tank`,
  inDroppedTank: msg`Economy starts again at the next full tank`,
  inOpenTank: msg`A partial counts toward the next full tank`,
});

const NO_READING: Partial<Record<Role, string>> = translated({
  beforeBaseline: msg`With no reading, it counts in spend only`,
  inDroppedTank: msg`Its tank has a missed fill-up, so it counts in spend only`,
  inOpenTank: msg`With no reading, its fuel counts toward the next full tank`,
});

/** Says what saving will do, as the driver types. */
export function LiveLine({ rules }: { rules: FillUpForm }) {
  const { vehicle, history, figures, formats } = useLogbook();
  const unit = useEconomyUnit(vehicle.id);
  const values = useWatch<FillUpValues>() as FillUpValues;
  const draft = rules.readUnpriced(values);
  if (!draft) {
    const isTyped = (values.odometer || values.hasNoReading) && values.volume;
    const wanted = values.hasNoReading
      ? t`Enter the volume to see this tank`
      : t`Enter the odometer and volume to see this tank`;
    const text = isTyped ? t`Check the odometer, volume and date` : wanted;
    return <PreviewLine testID="live-line" text={text} />;
  }

  const nearby = previewAround(history, ...leavingMarkBehind(history, draft, rules.stored));
  const stop = stopOf(nearby, draft)!;
  const { role, tank } = stop;
  if (!tank) {
    const { estimate } = figures;
    const isEstimating = estimate ? draft.date >= estimate.from.date : role === 'beforeBaseline' && !figures.lifetime;
    const isEstimated = isEstimating && !boundsTank(stop) && isInEstimate(nearby, stop);
    const inEstimate = countsInEstimate(nearby, stop)
      ? t`Counts toward the estimate`
      : t`Left out of the estimate: a fill-up was missed`;
    const text = isEstimated ? inEstimate : (draft.odometer === null ? NO_READING : NO_TANK)[role]!;
    return <PreviewLine testID="live-line" text={text} />;
  }
  const { text, spoken } = formats.economy(tank, unit);
  const line = (economy: string, separator: string) =>
    role === 'closesTank'
      ? [t`This tank: ${economy}`, formats.fuelUse(tank)].join(separator)
      : t`Counts in the tank of ${{ date: formats.date(dateOf(tank)) }}: ${economy}`;
  return <PreviewLine testID="live-line" isResult text={line(text, ' · ')} spoken={line(spoken, ', ')} />;
}
