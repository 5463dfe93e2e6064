import { StyleSheet } from 'react-native';

import { color, radius, shadow, space, tint } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { fill: color.accent, tone: 'onAccent' },
  danger: { fill: color.danger, tone: 'onAccent' },
  quiet: { fill: tint.accent, tone: 'accent' },
} as const;

interface ButtonProps extends TouchableProps {
  look?: keyof typeof LOOKS;
  maxScale?: number;
}

export function Button({ look = 'quiet', maxScale, style, ...rest }: ButtonProps) {
  const { fill, tone } = LOOKS[look];
  return (
    <Touchable style={[styles.centred, styles.button, { backgroundColor: fill }, style]} {...rest}>
      <AppText weight="semibold" tone={tone} maxScale={maxScale} style={styles.label}>
        {rest.label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  tone?: keyof typeof color;
}

export function IconButton({ icon, tone, style, ...rest }: IconButtonProps) {
  return (
    <Touchable style={[styles.centred, style]} {...rest}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const FLOATING_SIZE = 56;

/** The space that a list leaves at its end, so that the floating button covers no row. */
export const FLOATING_CLEARANCE = FLOATING_SIZE + 2 * space.lg;

export function FloatingAddButton(props: Pick<TouchableProps, 'label' | 'onPress'>) {
  return (
    <Touchable style={[styles.centred, styles.floating]} {...props}>
      <Icon name="add" size={30} tone="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  button: { borderRadius: radius.card, paddingHorizontal: space.lg, paddingVertical: space.md },
  label: { textAlign: 'center', maxWidth: '100%' },
  floating: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: FLOATING_SIZE,
    height: FLOATING_SIZE,
    borderRadius: radius.round,
    backgroundColor: color.accent,
    ...shadow.floating,
  },
});
