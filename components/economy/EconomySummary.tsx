import { t } from '@lingui/core/macro';

import { Summary, type SummaryProps } from '@/components/base/Summary';
import { useLogbook } from '@/contexts/LogbookContext';
import { useEconomyUnit } from '@/contexts/StoreContext';
import type { FuelUse } from '@/services/domain/units';
import { UNIT_LABELS } from '@/utils/labels';

type Props = Pick<SummaryProps, 'missing' | 'testID'> & { fuelUse: FuelUse | null };

/** The average of some tanks, in the chosen unit. */
export function EconomySummary({ fuelUse, ...rest }: Props) {
  const { formats } = useLogbook();
  const unit = useEconomyUnit();
  return (
    <Summary
      {...rest}
      label={t`Average`}
      value={fuelUse && formats.economy(fuelUse, unit).value}
      unit={UNIT_LABELS[unit]}
    />
  );
}
