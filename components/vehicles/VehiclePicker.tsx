import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import appConfig from '@/app.json';
import { AppText } from '@/components/base/AppText';
import { emsOf } from '@/components/base/FittedText';
import { Icon } from '@/components/base/Icon';
import { layout } from '@/components/base/layout';
import { Touchable } from '@/components/base/Touchable';
import { DueDot } from '@/components/reminders/DueDot';
import { useOverlay } from '@/contexts/OverlayContext';
import { useFromStore } from '@/contexts/StoreContext';
import { useToday } from '@/contexts/TodayContext';
import { byId } from '@/domain/log/records';
import { mostUrgent } from '@/domain/service-book/reminders';
import { urgencyOf } from '@/services/store/derive';
import { space } from '@/theme';
import { shownVehicleNames } from '@/utils/vehicleNames';

import { VehicleChoices } from './VehicleChoices';
import { VehicleIcon } from './VehicleIcon';

/** Says that another vehicle has a reminder due. The active one's show on the tab bar. */
function OthersDue() {
  const today = useToday();
  const status = useFromStore(({ records }) => {
    const others = records.vehicles.filter(({ id }) => id !== records.activeVehicleId);
    return mostUrgent(others.map((vehicle) => urgencyOf(records, vehicle, today)));
  });
  return <DueDot status={status} />;
}

/** A tab's title: the active vehicle's name, which opens the list of the others. */
export function VehiclePicker() {
  const { openSheet } = useOverlay();
  const type = useFromStore(({ records }) => byId(records.vehicles, records.activeVehicleId)?.type);
  const name =
    useFromStore(({ records }) => shownVehicleNames(records.vehicles).get(records.activeVehicleId ?? '')) ??
    appConfig.expo.name;
  const title = (
    <AppText
      size={emsOf(name) > 13 ? 'md' : emsOf(name) > 8 ? 'xl' : 'xxl'}
      weight="bold"
      maxScale={1.1}
      style={layout.shrink}
    >
      {name}
    </AppText>
  );
  return (
    <View role="heading" aria-level={1} style={styles.heading}>
      {type ? (
        <Touchable
          label={t`${name}, switch vehicle`}
          onPress={() => openSheet(t`Vehicles`, <VehicleChoices />)}
          style={styles.picker}
        >
          <VehicleIcon type={type} />
          {title}
          <Icon name="chevron-down" size={18} />
          <OthersDue />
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
