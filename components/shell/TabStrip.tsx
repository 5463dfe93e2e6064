import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Icon, type IconName } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { color, space } from '@/theme';

const ICONS: Record<string, IconName> = { Log: 'list', Stats: 'stats-chart', Trend: 'analytics', Reminders: 'build' };

function tick(): void {
  // Android's view feedback needs no permission, whereas `selectionAsync` there needs VIBRATE.
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
  else if (Platform.OS === 'ios') void selectionAsync();
}

export function TabStrip({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="tablist" style={[styles.strip, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? 'accent' : 'muted';
        function open() {
          tick();
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          navigation.navigate(name);
        }
        return (
          // VoiceOver has no trait for a tab, so there it is a selected button.
          <Touchable
            key={key}
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            label={name}
            aria-selected={isSelected}
            onPress={open}
            repeats
            style={styles.tab}
          >
            <Icon name={ICONS[name]!} tone={tone} />
            <AppText size="xs" weight={isSelected ? 'bold' : 'medium'} tone={tone} maxScale={1.2}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: color.hairline,
    backgroundColor: color.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
});
