import { t } from '@lingui/core/macro';

import { Summary, type SummaryProps } from '@/components/base/Summary';
import { useLogbook } from '@/contexts/LogbookContext';
import type { FuelUse } from '@/domain/numbers/units';

import { InUnit, UnitLabel } from './EconomyText';

type Props = Pick<SummaryProps, 'missing' | 'testID'> & { fuelUse: FuelUse | null };

/** The average of some tanks, in the chosen unit. */
export function EconomySummary({ fuelUse, ...rest }: Props) {
  const { formats } = useLogbook();
  return (
    <Summary
      {...rest}
      label={t`Average`}
      value={fuelUse && <InUnit>{(unit) => formats.economy(fuelUse, unit).value}</InUnit>}
      unit={<UnitLabel />}
    />
  );
}
