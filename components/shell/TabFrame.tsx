import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { IconButton } from '@/components/base/Button';
import { CrashBoundary } from '@/components/base/CrashBoundary';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { VehiclePicker } from '@/components/vehicles/VehiclePicker';
import { LogbookProvider } from '@/contexts/LogbookContext';

import { FirstRun } from './FirstRun';

/** Around every tab. Its children are mounted only while there is a vehicle, and afresh for each one. */
export function TabFrame({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  return (
    <ScreenFrame
      header={<VehiclePicker />}
      action={
        <IconButton label={t`Settings`} icon="settings-outline" onPress={() => navigation.navigate('Settings')} />
      }
      body="fixed"
      isAboveTabBar
    >
      <LogbookProvider fallback={<FirstRun />}>
        <CrashBoundary>{children}</CrashBoundary>
      </LogbookProvider>
    </ScreenFrame>
  );
}
