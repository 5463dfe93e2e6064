import { Summary } from '@/components/base/Summary';
import { useLogbook } from '@/contexts/LogbookContext';
import { useEconomyUnit } from '@/contexts/StoreContext';
import type { FuelUse } from '@/services/domain/units';
import { UNIT_LABELS } from '@/utils/labels';

/** The average of some tanks, in the chosen unit. */
export function EconomySummary({ fuelUse, testID }: { fuelUse: FuelUse | null; testID: string }) {
  const { formats } = useLogbook();
  const unit = useEconomyUnit();
  if (!fuelUse) return <Summary testID={testID} label="Average" value="–" />;
  return (
    <Summary testID={testID} label="Average" value={formats.economy(fuelUse, unit).value} unit={UNIT_LABELS[unit]} />
  );
}
