import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform, StyleSheet, type GestureResponderEvent } from 'react-native';

import { Touchable } from '@/components/base/Touchable';

function tick(): void {
  // Android's view feedback needs no permission, whereas `selectionAsync` there needs VIBRATE.
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
  else if (Platform.OS === 'ios') void selectionAsync();
}

/** The stock tab bar's button, with a tick under the finger. */
export function TabButton({ hint, ...stock }: BottomTabBarButtonProps & { hint?: string }) {
  function open() {
    tick();
    stock.onPress?.({} as GestureResponderEvent);
  }
  return (
    <Touchable
      role={stock.role}
      label={stock['aria-label']!}
      accessibilityHint={hint}
      aria-selected={stock['aria-selected']}
      onPress={open}
      repeats
      style={styles.tab}
    >
      {stock.children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ tab: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
