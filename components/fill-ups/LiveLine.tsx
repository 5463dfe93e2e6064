import { useWatch } from 'react-hook-form';

import { PreviewLine } from '@/components/form/PreviewLine';
import { useLogbook } from '@/contexts/LogbookContext';
import { useEconomyUnit } from '@/contexts/StoreContext';
import { countsInEstimate } from '@/services/domain/estimate';
import { stopOf } from '@/services/domain/history';
import { leavingMarkBehind } from '@/services/domain/marks';
import { previewAround } from '@/services/domain/placement';
import { dateOf, type Role } from '@/services/domain/tanks';
import { ignoreErrors } from '@/utils/forms/fields';
import type { FillUpForm, FillUpValues } from '@/utils/forms/fillUpForm';

const NO_TANK: Partial<Record<Role, string>> = {
  baseline: 'Starting point: economy shows at the next full tank',
  baselineAfterMissed: 'Starting point after a missed fill-up',
  beforeBaseline: 'Economy is measured from your first full tank',
  inDroppedTank: 'Economy starts again at the next full tank',
  inOpenTank: 'A partial counts toward the next full tank',
};

const NO_READING: Partial<Record<Role, string>> = {
  beforeBaseline: 'With no reading, it counts in spend only',
  inDroppedTank: 'Its tank has a missed fill-up, so it counts in spend only',
  inOpenTank: 'With no reading, its fuel counts toward the next full tank',
};

/** Says what saving will do, as the driver types. */
export function LiveLine({ rules }: { rules: FillUpForm }) {
  const { history, formats } = useLogbook();
  const unit = useEconomyUnit();
  const values = useWatch<FillUpValues>() as FillUpValues;
  const draft = rules.readUnpriced(values, ignoreErrors);
  if (!draft) {
    const isTyped = (values.odometer || values.hasNoReading) && values.volume;
    const wanted = values.hasNoReading ? 'volume' : 'odometer and volume';
    const text = isTyped ? 'Check the odometer, volume and date' : `Enter the ${wanted} to see this tank`;
    return <PreviewLine testID="live-line" text={text} />;
  }

  const nearby = previewAround(history, ...leavingMarkBehind(history, draft, rules.stored));
  const stop = stopOf(nearby, draft)!;
  const { role, tank } = stop;
  if (!tank) {
    const isEstimated = role === 'beforeBaseline' && history.tanks.length === 0 && countsInEstimate(nearby, stop);
    const text = isEstimated ? 'Counts toward the estimate' : (draft.odometer === null ? NO_READING : NO_TANK)[role]!;
    return <PreviewLine testID="live-line" text={text} />;
  }
  const { text, spoken } = formats.economy(tank, unit);
  const line = (economy: string, separator: string) =>
    role === 'closesTank'
      ? `This tank: ${economy}${separator}${formats.fuelUse(tank)}`
      : `Counts in the tank of ${formats.date(dateOf(tank))}: ${economy}`;
  return <PreviewLine testID="live-line" isResult text={line(text, ' · ')} spoken={line(spoken, ', ')} />;
}
