import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { Icon } from '@/components/base/Icon';
import { MenuRow } from '@/components/base/MenuRow';
import { useOverlay } from '@/contexts/OverlayContext';
import { useFromStore } from '@/contexts/StoreContext';
import { useWrites } from '@/hooks/useWrites';

import { VehicleRows } from './VehicleRows';

/** The vehicle picker's sheet. */
export function VehicleChoices() {
  const navigation = useNavigation();
  const activeId = useFromStore(({ records }) => records.activeVehicleId);
  const hasSeveral = useFromStore(({ records }) => records.vehicles.length > 1);
  const { closeSheet } = useOverlay();
  const { switchVehicle } = useWrites();

  function choose(id: string) {
    switchVehicle(id);
    closeSheet();
  }
  function compare() {
    closeSheet();
    navigation.navigate('Comparison');
  }
  function manage() {
    closeSheet();
    navigation.navigate('Vehicles');
  }
  return (
    <>
      <VehicleRows chosenId={activeId} onChoose={choose} />
      {hasSeveral && <MenuRow title={t`Compare vehicles`} icon={<Icon name="podium-outline" />} onPress={compare} />}
      <MenuRow title={t`Manage vehicles`} icon={<Icon name="options-outline" />} onPress={manage} />
    </>
  );
}
