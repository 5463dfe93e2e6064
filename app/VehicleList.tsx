import { t } from '@lingui/core/macro';
import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Detail, Heading } from '@/components/base/AppText';
import { BackTitle } from '@/components/base/BackTitle';
import { Button, IconButton } from '@/components/base/Button';
import { Icon } from '@/components/base/Icon';
import { MenuRow } from '@/components/base/MenuRow';
import { usePanelStyles } from '@/components/base/Panel';
import { PanelList } from '@/components/base/PanelList';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { VehicleIcon } from '@/components/vehicles/VehicleIcon';
import { useLocale } from '@/contexts/LocaleContext';
import { useRecords } from '@/contexts/StoreContext';
import { inUse, ofVehicle, oldestFirst, type Vehicle } from '@/domain/log/records';
import { useWrites } from '@/hooks/log/useWrites';
import { dotted } from '@/utils/text';
import { UNIT_LABELS } from '@/utils/unitLabels';
import { shownVehicleNames } from '@/utils/vehicleNames';
import { TYPE_LABELS } from '@/wording/labels';

export function VehicleList() {
  const navigation = useNavigation();
  const locale = useLocale();
  const { vehicles, fillUps } = useRecords();
  const { list, listRow } = usePanelStyles();
  const { switchVehicle } = useWrites();
  const names = shownVehicleNames(vehicles);
  const retired = oldestFirst(vehicles).filter(({ isRetired }) => isRetired);

  function openLog(id: string) {
    switchVehicle(id);
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Log' }));
  }
  const rowOf = ({ id, type, distanceUnit }: Vehicle) => (
    <MenuRow
      title={names.get(id)!}
      detail={dotted(
        TYPE_LABELS[type],
        UNIT_LABELS[distanceUnit],
        locale.count(ofVehicle(fillUps, id).length, 'fill-up'),
      )}
      icon={<VehicleIcon type={type} />}
      trailing={<Icon name="chevron-forward" size={18} tone="muted" />}
      onPress={() => navigation.navigate('Vehicle', { id })}
      style={listRow}
    />
  );
  const add = <IconButton label={t`Add vehicle`} icon="add" onPress={() => navigation.navigate('Vehicle', {})} />;
  return (
    <ScreenFrame header={<BackTitle title={t`Vehicles`} />} action={add} body="scroll">
      {vehicles.length === 0 && <Detail>{t`No vehicles yet. Tap + to add one.`}</Detail>}
      {inUse(vehicles).map((vehicle) => (
        <View key={vehicle.id} style={list}>
          {rowOf(vehicle)}
        </View>
      ))}
      {retired.length > 0 && <Heading>{t`Retired vehicles`}</Heading>}
      {retired.map((vehicle) => (
        <PanelList key={vehicle.id}>
          {rowOf(vehicle)}
          <Button
            label={t`Open its log: ${{ name: names.get(vehicle.id)! }}`}
            text={t`Open its log`}
            look="plain"
            size="sm"
            onPress={() => openLog(vehicle.id)}
          />
        </PanelList>
      ))}
    </ScreenFrame>
  );
}
