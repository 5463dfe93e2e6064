import { t } from '@lingui/core/macro';
import { BottomTabBar, createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/base/AppText';
import { Icon, type IconName } from '@/components/base/Icon';
import { layout } from '@/components/base/layout';
import { AdSlot } from '@/components/shell/AdSlot';
import { OutsideRequests } from '@/components/shell/OutsideRequests';
import { RemindersTabButton } from '@/components/shell/RemindersTabButton';
import { ChosenTabContext } from '@/components/shell/ScreenUpdates';
import { TabButton } from '@/components/shell/TabButton';
import { TabFrame } from '@/components/shell/TabFrame';
import type { AdBanner } from '@/services/ads/adBanner';
import type { TabRoutes } from '@/utils/routes';

import { laterScreen } from './laterScreens';
import { LogTab } from './LogTab';

const Tab = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 58;

const RemindersTab = laterScreen('RemindersTab');
const StatsTab = laterScreen('StatsTab');
const TrendTab = laterScreen('TrendTab');

function optionsFor(name: string, icon: IconName, Button = TabButton): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: name,
    tabBarButton: (stock) => <Button {...stock} />,
    tabBarIcon: ({ focused }) => <Icon name={icon} tone={focused ? 'accent' : 'muted'} />,
    tabBarLabel: ({ focused }) => (
      <AppText
        size="xs"
        weight={focused ? 'bold' : 'medium'}
        tone={focused ? 'accent' : 'muted'}
        maxScale={1.2}
        style={layout.centredText}
      >
        {name}
      </AppText>
    ),
  };
}

export function Tabs({ adBanner }: { adBanner: AdBanner }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarLabelPosition: 'below-icon',
          tabBarStyle: { height: BAR_HEIGHT + bottom },
        }}
        layout={({ state, children }) => (
          <ChosenTabContext value={state.routes[state.index]!.key}>{children}</ChosenTabContext>
        )}
        screenLayout={({ route, children }) => <TabFrame isLog={route.name === 'Log'}>{children}</TabFrame>}
        tabBar={(props) => (
          <>
            <AdSlot banner={adBanner} />
            <BottomTabBar {...props} />
          </>
        )}
      >
        <Tab.Screen
          name="Log"
          component={LogTab}
          options={optionsFor(t({ message: 'Log', comment: 'A noun: the tab that lists the fill-ups.' }), 'list')}
        />
        <Tab.Screen name="Stats" component={StatsTab} options={optionsFor(t`Stats`, 'stats-chart')} />
        <Tab.Screen name="Trend" component={TrendTab} options={optionsFor(t`Trend`, 'analytics')} />
        <Tab.Screen
          name="Reminders"
          component={RemindersTab}
          options={optionsFor(t`Reminders`, 'build', RemindersTabButton)}
        />
      </Tab.Navigator>
      <OutsideRequests />
    </>
  );
}
