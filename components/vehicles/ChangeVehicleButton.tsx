import { t } from '@lingui/core/macro';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/base/Button';
import { useOverlay } from '@/contexts/OverlayContext';
import { useFromStore } from '@/contexts/StoreContext';
import { inUse } from '@/domain/log/records';

import { VehicleRows } from './VehicleRows';

/** In an editor's header, once there is another vehicle to change to. */
export function ChangeVehicleButton({ vehicleId, onChange }: { vehicleId: string; onChange(id: string): void }) {
  const { openSheet, closeSheet } = useOverlay();
  const hasOthers = useFromStore(({ records }) => inUse(records.vehicles).some(({ id }) => id !== vehicleId));
  if (!hasOthers) return null;
  function choose(id: string) {
    closeSheet();
    onChange(id);
  }
  function open() {
    Keyboard.dismiss();
    openSheet(t`Which vehicle is it for?`, <VehicleRows chosenId={vehicleId} onChoose={choose} />);
  }
  return <IconButton label={t`Change vehicle`} icon="swap-horizontal" onPress={open} />;
}
