import { themedStyles } from '@/contexts/ThemeContext';
import { radius, space, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = { primary: 'onAccent', danger: 'onAccent', quiet: 'accent', plain: 'accent', outline: 'text' } as const;

export interface ButtonProps extends TouchableProps {
  /** What is written on it, if not the label. */
  text?: string;
  look?: keyof typeof TONES;
  size?: 'sm' | 'md';
  maxScale?: number;
}

export function Button({ text, look = 'quiet', size, maxScale, style, ...rest }: ButtonProps) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.centred, styles.button, styles[look], style]} {...rest}>
      <AppText size={size} weight="semibold" tone={TONES[look]} maxScale={maxScale} style={styles.label}>
        {text ?? rest.label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  tone?: ColorName;
}

export function IconButton({ icon, tone, style, ...rest }: IconButtonProps) {
  const styles = useStyles();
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
  const styles = useStyles();
  return (
    <Touchable style={[styles.centred, styles.floating]} {...props}>
      <Icon name="add" size={30} tone="onAccent" />
    </Touchable>
  );
}

const useStyles = themedStyles(({ color, shadow, tint }) => ({
  centred: { alignItems: 'center', justifyContent: 'center' },
  button: { borderRadius: radius.card, paddingHorizontal: space.lg, paddingVertical: space.md },
  primary: { backgroundColor: color.accent },
  danger: { backgroundColor: color.danger },
  quiet: { backgroundColor: tint.accent },
  outline: { borderColor: color.inputBorder },
  plain: { paddingHorizontal: space.sm },
  label: { textAlign: 'center', maxWidth: '100%' },
  floating: {
    position: 'absolute',
    // In the middle, where a row has neither its economy nor its price.
    alignSelf: 'center',
    bottom: space.lg,
    width: FLOATING_SIZE,
    height: FLOATING_SIZE,
    borderRadius: radius.round,
    backgroundColor: color.accent,
    ...shadow.floating,
  },
}));
