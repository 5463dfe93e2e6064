import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { AdSlot } from '@/components/shell/AdSlot';
import { TabFrame } from '@/components/shell/TabFrame';
import { TabStrip } from '@/components/shell/TabStrip';
import { useNotify } from '@/contexts/NoticeContext';
import type { AdBanner } from '@/services/ads/adBanner';
import type { Routes } from '@/utils/routes';

import { FillUpEditor } from './FillUpEditor';
import { LogTab } from './LogTab';
import { ReminderEditor } from './ReminderEditor';
import { RemindersTab } from './RemindersTab';
import { SettingsMenu } from './SettingsMenu';
import { StatsTab } from './StatsTab';
import { TrendTab } from './TrendTab';
import { VehicleEditor } from './VehicleEditor';
import { VehicleList } from './VehicleList';

// Already so on a phone. In a browser, the tabs behind would otherwise stay within reach of the keyboard.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator();

function Tabs({ adBanner }: { adBanner: AdBanner }) {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabFrame>{children}</TabFrame>}
      tabBar={(props) => (
        <>
          <AdSlot banner={adBanner} />
          <TabStrip {...props} />
        </>
      )}
    >
      <Tab.Screen name="Log" component={LogTab} />
      <Tab.Screen name="Stats" component={StatsTab} />
      <Tab.Screen name="Trend" component={TrendTab} />
      <Tab.Screen name="Reminders" component={RemindersTab} />
    </Tab.Navigator>
  );
}

export function Navigator({ adBanner }: { adBanner: AdBanner }) {
  const notify = useNotify();
  return (
    <NavigationContainer documentTitle={{ enabled: false }} onStateChange={() => notify(null)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs">{() => <Tabs adBanner={adBanner} />}</Stack.Screen>
        <Stack.Screen name="FillUp" component={FillUpEditor} />
        <Stack.Screen name="Reminder" component={ReminderEditor} />
        <Stack.Screen name="Vehicle" component={VehicleEditor} />
        <Stack.Screen name="Vehicles" component={VehicleList} />
        <Stack.Screen name="Settings" component={SettingsMenu} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
