import { t } from '@lingui/core/macro';

import { BackTitle } from '@/components/base/BackTitle';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { UnitSwitch } from '@/components/economy/UnitSwitch';
import { ComparedVehicles } from '@/components/periods/ComparedVehicles';

export function VehicleComparison() {
  return (
    <ScreenFrame header={<BackTitle title={t`Compare vehicles`} />} body="fixed">
      <UnitSwitch />
      <ComparedVehicles />
    </ScreenFrame>
  );
}
