import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { layout } from '@/components/base/layout';
import { MenuRow } from '@/components/base/MenuRow';
import { Touchable } from '@/components/base/Touchable';
import { chooseVehicle } from '@/contexts/edits';
import { useOverlay } from '@/contexts/OverlayContext';
import { useRecords } from '@/contexts/StoreContext';
import { useWrites } from '@/hooks/useWrites';
import { oldestFirst, type Vehicle } from '@/services/domain/records';
import { space } from '@/theme';

import { VehicleIcon } from './VehicleIcon';

function VehicleChoices({ onManage }: { onManage(): void }) {
  const { vehicles, activeVehicleId } = useRecords((records) => records);
  const { closeSheet } = useOverlay();
  const { commit } = useWrites();
  async function choose(id: string) {
    // The sheet stays until the choice is stored, or a quick "+" would open the editor on the vehicle before.
    await commit(chooseVehicle(id));
    closeSheet();
  }
  function manage() {
    closeSheet();
    onManage();
  }
  return (
    <>
      {oldestFirst(vehicles).map(({ id, name, type }) => (
        <MenuRow
          key={id}
          title={name}
          label={id === activeVehicleId ? `${name}, selected` : name}
          icon={<VehicleIcon type={type} />}
          trailing={id === activeVehicleId && <Icon name="checkmark" />}
          onPress={() => choose(id)}
        />
      ))}
      <MenuRow title="Manage vehicles" icon={<Icon name="options-outline" />} onPress={manage} />
    </>
  );
}

/** A tab's title: the active vehicle's name, which opens the list of the others. */
export function VehiclePicker({ vehicle }: { vehicle: Pick<Vehicle, 'name' | 'type'> | undefined }) {
  const navigation = useNavigation();
  const { openSheet } = useOverlay();
  const name = vehicle?.name ?? 'Fuel Log';
  const title = (
    <AppText
      size={name.length > 20 ? 'md' : name.length > 12 ? 'xl' : 'xxl'}
      weight="bold"
      maxScale={1.1}
      style={layout.shrink}
    >
      {name}
    </AppText>
  );
  return (
    <View role="heading" aria-level={1} style={styles.heading}>
      {vehicle ? (
        <Touchable
          label={`${name}, switch vehicle`}
          onPress={() => openSheet('Vehicles', <VehicleChoices onManage={() => navigation.navigate('Vehicles')} />)}
          style={styles.picker}
        >
          <VehicleIcon type={vehicle.type} />
          {title}
          <Icon name="chevron-down" size={18} />
        </Touchable>
      ) : (
        title
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, paddingLeft: space.md },
  picker: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
