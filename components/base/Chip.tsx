import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { radius, space, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export function Chip({ text, tone, icon }: { text: string; tone: Tone; icon?: IconName }) {
  const { tint } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: tint[tone] }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText size="xs" weight="semibold" tone={tone} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.dialog,
  },
  text: { flexShrink: 1 },
});
