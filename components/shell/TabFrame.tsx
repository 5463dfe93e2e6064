import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type PropsWithChildren } from 'react';

import { IconButton } from '@/components/base/Button';
import { CrashBoundary } from '@/components/base/CrashBoundary';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { VehiclePicker } from '@/components/vehicles/VehiclePicker';
import { LogbookProvider, useLogbook } from '@/contexts/LogbookContext';

import { FirstRun } from './FirstRun';
import { TabUpdates, useIsChosenTab } from './ScreenUpdates';

function Content({ children }: PropsWithChildren) {
  return <CrashBoundary resetBy={useLogbook().vehicle.id}>{children}</CrashBoundary>;
}

function Frame({ children }: PropsWithChildren) {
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
        <Content>{children}</Content>
      </LogbookProvider>
    </ScreenFrame>
  );
}

/** Around every tab. Its children are mounted only while there is a vehicle. A tab that is mounted ahead gives way to any tap. */
export function TabFrame({ children }: PropsWithChildren) {
  const isChosen = useIsChosenTab();
  const isMounted = useDeferredValue(true, isChosen) || isChosen;
  return <TabUpdates>{isMounted && <Frame>{children}</Frame>}</TabUpdates>;
}
