import { useNavigation } from '@react-navigation/native';

import { Heading } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { MenuRow } from '@/components/base/MenuRow';
import { usePanelStyles } from '@/components/base/Panel';
import { PanelList } from '@/components/base/PanelList';
import { useLogbook } from '@/contexts/LogbookContext';
import type { Service } from '@/services/domain/records';
import { odometerAt, type Readings } from '@/services/domain/serviceReadings';
import { clip, dotted } from '@/utils/text';

/** A reminder's services, newest first. Each opens to be corrected or deleted. */
export function ServiceList({ services, readings }: { services: readonly Service[]; readings: Readings }) {
  const navigation = useNavigation();
  const { listRow } = usePanelStyles();
  const { formats } = useLogbook();
  if (services.length === 0) return null;
  return (
    <>
      <Heading>Services</Heading>
      <PanelList>
        {services.map((service) => {
          const reading = odometerAt(service, readings);
          return (
            <MenuRow
              key={service.id}
              testID="service-row"
              title={formats.date(service.date)}
              detail={dotted(
                reading === null ? 'No reading' : formats.distance(reading),
                clip(service.note ?? '', 200),
              )}
              icon={<Icon name="build-outline" size={20} />}
              trailing={<Icon name="chevron-forward" size={18} tone="muted" />}
              onPress={() => navigation.navigate('Service', { id: service.id })}
              style={listRow}
            />
          );
        })}
      </PanelList>
    </>
  );
}
