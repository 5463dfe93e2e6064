import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { Icon } from '@/components/base/Icon';
import { MenuRow } from '@/components/base/MenuRow';
import { useOverlay } from '@/contexts/OverlayContext';
import { useSetSavedFillUpId } from '@/contexts/SavedFillUpContext';
import { useFromStore } from '@/contexts/StoreContext';
import { useWrites } from '@/hooks/log/useWrites';

import { VehicleRows } from './VehicleRows';

/** The vehicle picker's sheet. */
export function VehicleChoices() {
  const navigation = useNavigation();
  const activeId = useFromStore(({ records }) => records.activeVehicleId);
  const hasSeveral = useFromStore(({ records }) => records.vehicles.length > 1);
  const { closeSheet, closeSheetSoon } = useOverlay();
  const { switchVehicle } = useWrites();
  const setSavedId = useSetSavedFillUpId();

  function choose(id: string) {
    // Or a quick switch back would lead to the fill-up that was last saved, and not to the top.
    setSavedId(null);
    switchVehicle(id);
    closeSheetSoon();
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
