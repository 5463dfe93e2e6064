import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { MenuRow } from '@/components/base/MenuRow';
import { DueDot } from '@/components/reminders/DueDot';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useRecords } from '@/contexts/StoreContext';
import { useWrites } from '@/hooks/useWrites';
import { oldestFirst } from '@/services/domain/records';
import { historyOf, urgencyOf } from '@/services/store/derive';
import { chooseVehicle } from '@/services/store/edits/vehicles';
import { space } from '@/theme';
import { today } from '@/utils/clock';
import { createFormats } from '@/utils/formats';
import { STATUS_LABELS, shownVehicleNames } from '@/utils/labels';
import { dotted } from '@/utils/text';

import { VehicleIcon } from './VehicleIcon';

/** The vehicle picker's sheet. */
export function VehicleChoices() {
  const navigation = useNavigation();
  const locale = useLocale();
  const records = useRecords();
  const { closeSheet } = useOverlay();
  const { commit } = useWrites();
  const names = shownVehicleNames(records.vehicles);

  async function choose(id: string) {
    // The sheet stays until the choice is stored, or a quick "+" would open the editor on the vehicle before.
    await commit(chooseVehicle(id));
    closeSheet();
  }
  function manage() {
    closeSheet();
    navigation.navigate('Vehicles');
  }
  return (
    <>
      {oldestFirst(records.vehicles).map((vehicle) => {
        const name = names.get(vehicle.id)!;
        const isActive = vehicle.id === records.activeVehicleId;
        const { stops, readings } = historyOf(records, vehicle.id);
        const last = readings[readings.length - 1] ?? stops[0];
        const urgency = urgencyOf(records, vehicle, today());
        const reading = last ? createFormats(locale, vehicle).reading(last.odometer) : 'No fill-ups yet';
        return (
          <MenuRow
            key={vehicle.id}
            title={name}
            detail={dotted(reading, urgency !== 'ok' && `Reminder ${STATUS_LABELS[urgency].toLowerCase()}`)}
            label={isActive ? `${name}, selected` : name}
            icon={<VehicleIcon type={vehicle.type} />}
            trailing={
              <View style={styles.marks}>
                <DueDot status={urgency} />
                {isActive && <Icon name="checkmark" />}
              </View>
            }
            onPress={() => choose(vehicle.id)}
          />
        );
      })}
      <MenuRow title="Manage vehicles" icon={<Icon name="options-outline" />} onPress={manage} />
    </>
  );
}

const styles = StyleSheet.create({ marks: { flexDirection: 'row', alignItems: 'center', gap: space.sm } });
