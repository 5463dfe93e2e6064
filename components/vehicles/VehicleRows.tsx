import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { MenuRow } from '@/components/base/MenuRow';
import { DueDot } from '@/components/reminders/DueDot';
import { useLocale } from '@/contexts/LocaleContext';
import { useRecords } from '@/contexts/StoreContext';
import { useToday } from '@/contexts/TodayContext';
import { inUse } from '@/domain/log/records';
import { historyOf, urgencyOf } from '@/services/store/derive';
import { space } from '@/theme';
import { createFormats } from '@/utils/formats';
import { dotted } from '@/utils/text';
import { shownVehicleNames } from '@/utils/vehicleNames';

import { VehicleIcon } from './VehicleIcon';

/** The vehicles in use, to choose from, each with its last reading. */
export function VehicleRows({ chosenId, onChoose }: { chosenId: string | null; onChoose(id: string): void }) {
  const locale = useLocale();
  const records = useRecords();
  const today = useToday();
  const names = shownVehicleNames(records.vehicles);
  return inUse(records.vehicles).map((vehicle) => {
    const name = names.get(vehicle.id)!;
    const isChosen = vehicle.id === chosenId;
    const { stops, readings } = historyOf(records, vehicle.id);
    const last = readings[readings.length - 1] ?? stops[0];
    const urgency = urgencyOf(records, vehicle, today);
    const reading = last ? createFormats(locale, vehicle).reading(last.odometer) : t`No fill-ups yet`;
    return (
      <MenuRow
        key={vehicle.id}
        title={name}
        detail={dotted(
          reading,
          urgency !== 'ok' && (urgency === 'overdue' ? t`Reminder overdue` : t`Reminder due soon`),
        )}
        label={isChosen ? t`${name}, selected` : name}
        icon={<VehicleIcon type={vehicle.type} />}
        trailing={
          <View style={styles.marks}>
            <DueDot status={urgency} />
            {isChosen && <Icon name="checkmark" />}
          </View>
        }
        onPress={() => onChoose(vehicle.id)}
      />
    );
  });
}

const styles = StyleSheet.create({ marks: { flexDirection: 'row', alignItems: 'center', gap: space.sm } });
