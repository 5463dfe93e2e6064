import Ionicons from '@expo/vector-icons/Ionicons';
import { type ComponentProps, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { radius, type ColorName, type Tone } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Decoration only: screen readers pass over it. Its box keeps the layout still while the font loads. */
export function Icon({ name, size = 24, tone = 'accent' }: Props) {
  const { color } = useTheme();
  return (
    <View aria-hidden style={[styles.centred, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={color[tone]} />
    </View>
  );
}

export function IconCircle({ tone = 'accent', children }: PropsWithChildren<{ tone?: Tone }>) {
  const { tint } = useTheme();
  return (
    <View aria-hidden style={[styles.centred, styles.circle, { backgroundColor: tint[tone] }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  circle: { width: 40, height: 40, borderRadius: radius.round },
});
