import { t } from '@lingui/core/macro';

import { BackTitle } from '@/components/base/BackTitle';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { UnitSwitch } from '@/components/economy/UnitSwitch';
import { YearList } from '@/components/periods/YearList';
import { Leave } from '@/components/shell/VehicleScreen';
import { LogbookProvider } from '@/contexts/LogbookContext';
import { useVehicleName } from '@/hooks/log/useVehicleName';

export function AllYears() {
  const name = useVehicleName();
  return (
    <LogbookProvider fallback={<Leave />}>
      <ScreenFrame header={<BackTitle title={t`All years`} subtitle={name} />} body="fixed">
        <UnitSwitch />
        <YearList />
      </ScreenFrame>
    </LogbookProvider>
  );
}
