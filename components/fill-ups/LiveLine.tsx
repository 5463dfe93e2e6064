import { useWatch } from 'react-hook-form';

import { PreviewLine } from '@/components/form/PreviewLine';
import { useLogbook } from '@/contexts/LogbookContext';
import { useEconomyUnit } from '@/contexts/StoreContext';
import { leavingMarkBehind } from '@/services/domain/marks';
import { previewPlace } from '@/services/domain/placement';
import type { Role } from '@/services/domain/stops';
import { ignoreErrors } from '@/utils/forms/fields';
import type { FillUpForm, FillUpValues } from '@/utils/forms/fillUpForm';

const NO_TANK: Record<Exclude<Role, 'closesTank'>, string> = {
  baseline: 'Starting point: economy shows at the next full tank',
  baselineAfterMissed: 'Starting point after a missed fill-up',
  beforeBaseline: 'Economy is measured from your first full tank',
  inDroppedTank: 'Economy starts again at the next full tank',
  inClosedTank: 'A partial counts toward the next full tank',
  inOpenTank: 'A partial counts toward the next full tank',
};

/** Says what saving will do, as the driver types. */
export function LiveLine({ rules }: { rules: FillUpForm }) {
  const { history, formats } = useLogbook();
  const unit = useEconomyUnit();
  const values = useWatch<FillUpValues>() as FillUpValues;
  const draft = rules.readUnpriced(values, ignoreErrors);
  const place = draft && previewPlace(history, ...leavingMarkBehind(history, draft, rules.stored));

  if (!place) {
    const isTyped = values.odometer && values.volume;
    const text = isTyped ? 'Check the odometer, volume and date' : 'Enter the odometer and volume to see this tank';
    return <PreviewLine testID="live-line" text={text} />;
  }
  if (place.role !== 'closesTank') return <PreviewLine testID="live-line" text={NO_TANK[place.role]} />;
  const { text, spoken } = formats.economy(place.tank!, unit);
  const fuelUse = formats.fuelUse(place.tank!);
  return (
    <PreviewLine
      testID="live-line"
      isResult
      text={`This tank: ${text} · ${fuelUse}`}
      spoken={`This tank: ${spoken}, ${fuelUse}`}
    />
  );
}
