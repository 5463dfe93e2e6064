import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useSetLastTap } from '@/contexts/LastTapContext';
import { TARGET } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader calls it. */
  label: string;
  onPress(): void;
  /** For a button that is meant to be pressed again and again, so that no second tap is held back. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** react-native-web lets the space bar press buttons, but not switches, radios or tabs. */
function spaceBarPresses(onPress: () => void) {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}

/** Everything that can be pressed: it has a role and a name, fits a thumb and dims under it. */
export function Touchable({ label, role = 'button', onPress, repeats, style, ...rest }: TouchableProps) {
  const setLastTap = useSetLastTap();
  function press(event?: GestureResponderEvent) {
    // A press from a keyboard has no position.
    const { pageX, pageY = 0 } = event?.nativeEvent ?? {};
    if (pageX && role === 'button' && !repeats) setLastTap({ pageX, pageY });
    onPress();
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={press}
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.dimmed]}
      {...(Platform.OS === 'web' && role !== 'button' && spaceBarPresses(onPress))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
  dimmed: { opacity: 0.55 },
});
