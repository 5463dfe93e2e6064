import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { BackTitle } from '@/components/base/BackTitle';
import { FloatingAddButton, IconButton } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { ServiceList } from '@/components/service-book/ServiceList';
import { useServiceReadings } from '@/hooks/log/useServiceReadings';
import { useVehicleName } from '@/hooks/log/useVehicleName';

export function ServiceHistory() {
  const navigation = useNavigation();
  const readings = useServiceReadings();
  const add = { label: t`Add service`, onPress: () => navigation.navigate('Service', {}) };
  return (
    <ScreenFrame
      header={<BackTitle title={t`Service history`} subtitle={useVehicleName()} />}
      action={
        readings.services.length > 0 && (
          <IconButton
            label={t`Print report`}
            icon="print-outline"
            onPress={() => navigation.navigate('ServiceReport')}
          />
        )
      }
      body="fixed"
    >
      {readings.services.length === 0 ? (
        <EmptyState
          icon="receipt-outline"
          title={t`No services yet`}
          text={t`Record what was done and what it cost: an oil change, a repair or the insurance.`}
          action={add}
        />
      ) : (
        <>
          <ServiceList readings={readings} />
          <FloatingAddButton {...add} />
        </>
      )}
    </ScreenFrame>
  );
}
