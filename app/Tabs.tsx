import { plural, t } from '@lingui/core/macro';
import { BottomTabBar, createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/base/AppText';
import { Icon, type IconName } from '@/components/base/Icon';
import { layout } from '@/components/base/layout';
import { STATUS_LOOKS } from '@/components/reminders/statusLooks';
import { AdSlot } from '@/components/shell/AdSlot';
import { OutsideRequests } from '@/components/shell/OutsideRequests';
import { ChosenTabContext } from '@/components/shell/ScreenUpdates';
import { TabButton } from '@/components/shell/TabButton';
import { TabFrame } from '@/components/shell/TabFrame';
import { useLocale } from '@/contexts/LocaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { ReminderStatus } from '@/domain/service-book/reminders';
import { useCountdowns } from '@/hooks/log/useCountdowns';
import type { AdBanner } from '@/services/ads/adBanner';
import type { TabRoutes } from '@/utils/routes';

import { LogTab } from './LogTab';
import { RemindersTab } from './RemindersTab';
import { StatsTab } from './StatsTab';
import { TrendTab } from './TrendTab';

const Tab = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 58;

function optionsFor(name: string, icon: IconName, hint?: string): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: name,
    tabBarButton: (stock) => <TabButton {...stock} hint={hint} />,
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

function TabNavigator({
  adBanner,
  dueCount,
  urgency,
}: {
  adBanner: AdBanner;
  dueCount: number;
  urgency: ReminderStatus;
}) {
  const { color } = useTheme();
  const n = useLocale().integer(dueCount);
  const { bottom } = useSafeAreaInsets();
  return (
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
        options={{
          ...optionsFor(
            t`Reminders`,
            'build',
            dueCount > 0 ? plural(dueCount, { one: `${n} due`, other: `${n} due` }) : undefined,
          ),
          tabBarBadge: dueCount || undefined,
          tabBarBadgeStyle: { backgroundColor: color[STATUS_LOOKS[urgency].tone], color: color.onAccent },
        }}
      />
    </Tab.Navigator>
  );
}

export function Tabs({ adBanner }: { adBanner: AdBanner }) {
  const due = useCountdowns().filter(({ status }) => status !== 'ok');
  return (
    <>
      <TabNavigator adBanner={adBanner} dueCount={due.length} urgency={due[0]?.status ?? 'dueSoon'} />
      <OutsideRequests />
    </>
  );
}
