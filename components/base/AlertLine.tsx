import { StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { FIXED_TEXT_SCALE, radius, space, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  tone: Tone;
  icon: IconName;
}

/** One line about something that needs the driver, which leads to it. */
export function AlertLine({ tone, icon, style, ...rest }: Props) {
  const { tint } = useTheme();
  return (
    <Touchable style={[styles.line, { backgroundColor: tint[tone] }, style]} {...rest}>
      <Icon name={icon} size={18} tone={tone} />
      <AppText size="sm" weight="semibold" tone={tone} maxScale={FIXED_TEXT_SCALE} style={layout.fill}>
        {rest.label}
      </AppText>
      <Icon name="chevron-forward" size={16} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
});
