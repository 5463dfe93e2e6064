import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';

import { loadedLater } from '@/components/base/loadedLater';
import { OverlayHost } from '@/components/shell/OverlayHost';
import { StackScreenUpdates } from '@/components/shell/ScreenUpdates';
import { VehicleScreen } from '@/components/shell/VehicleScreen';
import { WriteShield } from '@/components/shell/WriteShield';
import { useTheme } from '@/contexts/ThemeContext';
import { TodayProvider } from '@/contexts/TodayContext';
import type { AdBanner } from '@/services/ads/adBanner';
import { setScreensBack } from '@/services/device/back';
import type { Routes } from '@/utils/routes';

import { laterScreen, useLoadAhead } from './laterScreens';
import { Tabs } from './Tabs';

// A browser would take a covered screen out of the layout, and the Log's list would then measure every row as
// nothing and lose its place. So it stays laid out, and `ScreenFrame` hides it.
const SCREEN_OPTIONS = {
  headerShown: false,
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

const Stack = createNativeStackNavigator<Routes>();

const AddBackupPreview = laterScreen('AddBackupPreview');
const AllYears = laterScreen('AllYears');
const DoubtsReview = laterScreen('DoubtsReview');
const EarlierCopies = laterScreen('EarlierCopies');
const FillUpEditor = laterScreen('FillUpEditor');
const LogSearch = laterScreen('LogSearch');
const ReminderEditor = laterScreen('ReminderEditor');
const RenameEditor = laterScreen('RenameEditor');
const ServiceEditor = laterScreen('ServiceEditor');
const ServiceHistory = laterScreen('ServiceHistory');
const ServiceReportChoices = laterScreen('ServiceReportChoices');
const SettingsMenu = laterScreen('SettingsMenu');
const VehicleComparison = laterScreen('VehicleComparison');
const VehicleEditor = laterScreen('VehicleEditor');
const VehicleList = laterScreen('VehicleList');

// These two, and their CSV libraries, load only when opened.
const ImportPreview = loadedLater(() => import('./ImportPreview')).component('ImportPreview');
const ExportChoices = loadedLater(() => import('./ExportChoices')).component('ExportChoices');

export function Navigator({ adBanner }: { adBanner: AdBanner }) {
  const { color, scheme } = useTheme();
  const navigation = useNavigationContainerRef();
  useLoadAhead();
  function tellBrowser() {
    const { index, routes } = navigation.getRootState()!;
    setScreensBack(index + (routes[0]!.state?.index ? 1 : 0), navigation.goBack);
  }
  const colors = {
    ...DefaultTheme.colors,
    primary: color.accent,
    background: color.page,
    card: color.card,
    border: color.hairline,
  };
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, dark: scheme === 'dark', colors }}
      documentTitle={{ enabled: false }}
      ref={navigation}
      onReady={tellBrowser}
      onStateChange={tellBrowser}
    >
      <TodayProvider>
        <OverlayHost>
          <Stack.Navigator
            screenOptions={SCREEN_OPTIONS}
            screenLayout={({ children }) => <StackScreenUpdates>{children}</StackScreenUpdates>}
          >
            <Stack.Screen name="Tabs">{() => <Tabs adBanner={adBanner} />}</Stack.Screen>
            <Stack.Group
              screenLayout={({ route, children }) => (
                <StackScreenUpdates>
                  <VehicleScreen route={route}>{children}</VehicleScreen>
                </StackScreenUpdates>
              )}
            >
              <Stack.Screen name="FillUp" component={FillUpEditor} />
              <Stack.Screen name="Reminder" component={ReminderEditor} />
              <Stack.Screen name="Service" component={ServiceEditor} />
              <Stack.Screen name="Services" component={ServiceHistory} />
              <Stack.Screen name="ServiceReport" component={ServiceReportChoices} />
              <Stack.Screen name="Doubts" component={DoubtsReview} />
              <Stack.Screen name="Comparison" component={VehicleComparison} />
              <Stack.Screen name="Rename" component={RenameEditor} />
              <Stack.Screen name="Search" component={LogSearch} />
              <Stack.Screen name="Years" component={AllYears} />
            </Stack.Group>
            <Stack.Screen name="Vehicle" component={VehicleEditor} />
            <Stack.Screen name="Vehicles" component={VehicleList} />
            <Stack.Screen name="Settings" component={SettingsMenu} />
            <Stack.Screen name="Copies" component={EarlierCopies} />
            <Stack.Screen name="Import" component={ImportPreview} />
            <Stack.Screen name="AddBackup" component={AddBackupPreview} />
            <Stack.Screen name="Export" component={ExportChoices} />
          </Stack.Navigator>
          <WriteShield />
        </OverlayHost>
      </TodayProvider>
    </NavigationContainer>
  );
}
