import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type PropsWithChildren } from 'react';

import { IconButton } from '@/components/base/Button';
import { CrashBoundary } from '@/components/base/CrashBoundary';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { VehiclePicker } from '@/components/vehicles/VehiclePicker';
import { LogbookProvider, useLogbook } from '@/contexts/LogbookContext';
import { useFromStore } from '@/contexts/StoreContext';
import { historyOf } from '@/services/store/derive';

import { FirstRun } from './FirstRun';
import { TabUpdates, useIsChosenTab } from './ScreenUpdates';

function Content({ children }: PropsWithChildren) {
  return <CrashBoundary resetBy={useLogbook().vehicle.id}>{children}</CrashBoundary>;
}

function Frame({ isLog, children }: PropsWithChildren<{ isLog: boolean }>) {
  const navigation = useNavigation();
  const canSearch = useFromStore(
    ({ records }) => isLog && historyOf(records, records.activeVehicleId ?? '').fillUps.length > 0,
  );
  return (
    <ScreenFrame
      header={<VehiclePicker />}
      action={
        <>
          {canSearch && (
            <IconButton label={t`Search`} icon="search-outline" onPress={() => navigation.navigate('Search')} />
          )}
          <IconButton label={t`Settings`} icon="settings-outline" onPress={() => navigation.navigate('Settings')} />
        </>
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
export function TabFrame({ isLog, children }: PropsWithChildren<{ isLog: boolean }>) {
  const isChosen = useIsChosenTab();
  const isMounted = useDeferredValue(true, isChosen) || isChosen;
  return <TabUpdates>{isMounted && <Frame isLog={isLog}>{children}</Frame>}</TabUpdates>;
}
