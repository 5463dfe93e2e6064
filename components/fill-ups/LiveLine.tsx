import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Detail } from '@/components/base/AppText';
import { layout } from '@/components/base/layout';
import { useEconomyUnit } from '@/contexts/EconomyUnitContext';
import { useLogbook } from '@/contexts/LogbookContext';
import type { FillUpEditing } from '@/hooks/useFillUpEditor';
import { previewStop } from '@/services/domain/placement';
import type { Role } from '@/services/domain/stops';
import { FIXED_TEXT_SCALE } from '@/theme';
import { ignoreErrors } from '@/utils/forms/fields';
import type { FillUpValues } from '@/utils/forms/fillUpForm';

const NO_TANK: Record<Exclude<Role, 'closesTank'>, string> = {
  baseline: 'Starting point: the next full fill-up closes a tank',
  baselineAfterMissed: 'Starting point after a missed fill-up: no tank closes',
  beforeBaseline: 'No tank closes: the count starts at a full fill-up',
  inDroppedTank: 'No tank closes: after a missed fill-up, the count starts again at a full one',
  inClosedTank: 'No tank closes: a partial counts toward the next full tank',
  inOpenTank: 'No tank closes: a partial counts toward the next full tank',
};

/** Says what saving will do, as the driver types. */
export function LiveLine({ rules, others }: Pick<FillUpEditing, 'rules' | 'others'>) {
  const { formats } = useLogbook();
  const unit = useEconomyUnit();
  const values = useWatch<FillUpValues>() as FillUpValues;
  // The price and note play no part in the tank, so the line need not wait for them.
  const draft = rules.read({ ...values, priceEntry: 'total', price: '1', note: '' }, ignoreErrors);
  const stop = draft && previewStop(others, draft);

  let line =
    values.odometer && values.volume
      ? 'No tank yet: check the odometer, volume and date'
      : 'Enter the odometer and volume to see this tank';
  let spoken: string | undefined;
  if (stop?.role === 'closesTank') {
    const closes = `Closes a tank: ${formats.run(stop.tank!)}`;
    const economy = formats.economy(stop.tank!, unit);
    [line, spoken] = [`${closes}, ${economy.text}`, `${closes}, ${economy.spoken}`];
  } else if (stop) {
    line = NO_TANK[stop.role];
  }
  return (
    <View accessible role="note" aria-label={spoken ?? line} testID="live-line">
      <Detail
        weight={spoken ? 'semibold' : 'regular'}
        tone={spoken ? 'accent' : 'detail'}
        maxScale={FIXED_TEXT_SCALE}
        style={layout.centredText}
      >
        {line}
      </Detail>
    </View>
  );
}
