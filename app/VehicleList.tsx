import { useNavigation } from '@react-navigation/native';

import { Detail } from '@/components/base/AppText';
import { BackTitle } from '@/components/base/BackTitle';
import { IconButton } from '@/components/base/Button';
import { Icon } from '@/components/base/Icon';
import { MenuRow } from '@/components/base/MenuRow';
import { usePanelStyles } from '@/components/base/Panel';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { VehicleIcon } from '@/components/vehicles/VehicleIcon';
import { useLocale } from '@/contexts/LocaleContext';
import { useRecords } from '@/contexts/StoreContext';
import { ofVehicle, oldestFirst } from '@/services/domain/records';
import { shownVehicleNames, TYPE_LABELS, UNIT_LABELS } from '@/utils/labels';

export function VehicleList() {
  const navigation = useNavigation();
  const locale = useLocale();
  const { vehicles, fillUps } = useRecords();
  const { panel } = usePanelStyles();
  const names = shownVehicleNames(vehicles);
  const add = <IconButton label="Add vehicle" icon="add" onPress={() => navigation.navigate('Vehicle', {})} />;
  return (
    <ScreenFrame header={<BackTitle title="Vehicles" />} action={add} body="scroll">
      {vehicles.length === 0 && <Detail>No vehicles yet. Tap + to add one.</Detail>}
      {oldestFirst(vehicles).map(({ id, type, distanceUnit }) => (
        <MenuRow
          key={id}
          title={names.get(id)!}
          detail={[
            TYPE_LABELS[type],
            UNIT_LABELS[distanceUnit],
            locale.count(ofVehicle(fillUps, id).length, 'fill-up'),
          ].join(' · ')}
          icon={<VehicleIcon type={type} />}
          trailing={<Icon name="chevron-forward" size={18} tone="muted" />}
          onPress={() => navigation.navigate('Vehicle', { id })}
          style={panel}
        />
      ))}
    </ScreenFrame>
  );
}
