import { useRef, type KeyboardEvent } from 'react';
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
  /** It acts as the finger lands. Only for a harmless choice, on a control that cannot be scrolled or dragged. */
  actsOnTouch?: boolean;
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

/** react-native-web otherwise waits 50 ms, in case the touch becomes a scroll. */
const AT_ONCE = Platform.select({ web: { delayPressIn: 0 } });

/** Everything that can be pressed: it has a role and a name, fits a thumb and dims under it. */
export function Touchable({ label, role = 'button', onPress, repeats, actsOnTouch, style, ...rest }: TouchableProps) {
  const setLastTap = useSetLastTap();
  const hasActed = useRef(false);
  // A press from a keyboard or a screen reader has no position.
  function land({ nativeEvent }: GestureResponderEvent) {
    hasActed.current = !!nativeEvent.pageX;
    if (hasActed.current) onPress();
  }
  function press(event?: GestureResponderEvent) {
    const { pageX, pageY = 0 } = event?.nativeEvent ?? {};
    if (pageX && hasActed.current) return;
    if (pageX && role === 'button' && !repeats) setLastTap({ pageX, pageY });
    onPress();
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={press}
      style={({ pressed }) => [styles.target, style, ((pressed && !actsOnTouch) || rest.disabled) && styles.dimmed]}
      {...(actsOnTouch && { onPressIn: land, ...AT_ONCE })}
      {...(Platform.OS === 'web' && role !== 'button' && spaceBarPresses(onPress))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
  dimmed: { opacity: 0.55 },
});
