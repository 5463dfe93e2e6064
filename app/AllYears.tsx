import { t } from '@lingui/core/macro';

import { BackTitle } from '@/components/base/BackTitle';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { UnitSwitch } from '@/components/economy/UnitSwitch';
import { YearList } from '@/components/periods/YearList';
import { useVehicleName } from '@/hooks/log/useVehicleName';

export function AllYears() {
  const name = useVehicleName();
  return (
    <ScreenFrame header={<BackTitle title={t`All years`} subtitle={name} />} body="fixed">
      <UnitSwitch />
      <YearList />
    </ScreenFrame>
  );
}
