import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { IconButton } from '@/components/base/Button';
import { CrashBoundary } from '@/components/base/CrashBoundary';
import { Prompt } from '@/components/base/Prompt';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { VehiclePicker } from '@/components/vehicles/VehiclePicker';
import { EconomyUnitProvider } from '@/contexts/EconomyUnitContext';
import { useOptionalLogbook } from '@/contexts/LogbookContext';

function TabBody({ children }: PropsWithChildren) {
  return <EconomyUnitProvider isInSight={useIsFocused()}>{children}</EconomyUnitProvider>;
}

/** Around every tab. Its children are mounted only while there is a vehicle, and afresh for each one. */
export function TabFrame({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const vehicle = useOptionalLogbook()?.vehicle;
  return (
    <ScreenFrame
      title={<VehiclePicker vehicle={vehicle} />}
      action={<IconButton label="Settings" icon="settings-outline" onPress={() => navigation.navigate('Settings')} />}
      body="fixed"
    >
      {vehicle ? (
        <CrashBoundary key={vehicle.id}>
          <TabBody>{children}</TabBody>
        </CrashBoundary>
      ) : (
        <Prompt
          icon="speedometer-outline"
          title="Start with your vehicle"
          text="Log each fill-up and see your true fuel economy, costs and service reminders. It all stays on this device."
          action={{ label: 'Add vehicle', onPress: () => navigation.navigate('Vehicle', {}) }}
        />
      )}
    </ScreenFrame>
  );
}
