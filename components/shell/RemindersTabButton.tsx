import { plural } from '@lingui/core/macro';
import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { STATUS_LOOKS } from '@/components/reminders/statusLooks';
import { useLocale } from '@/contexts/LocaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useCountdowns } from '@/hooks/log/useCountdowns';
import { radius, space } from '@/theme';

import { TabButton } from './TabButton';

/** With a count of what is due. The stock badge is an option of the navigator, so each change would render all of that. */
export function RemindersTabButton({ children, ...stock }: BottomTabBarButtonProps) {
  const { color } = useTheme();
  const due = useCountdowns().filter(({ status }) => status !== 'ok');
  const [count, n] = [due.length, useLocale().integer(due.length)];
  return (
    <TabButton {...stock} hint={count > 0 ? plural(count, { one: `${n} due`, other: `${n} due` }) : undefined}>
      {children}
      {due[0] && (
        <AppText
          size="xs"
          weight="semibold"
          tone="onAccent"
          maxScale={1}
          style={[styles.badge, { backgroundColor: color[STATUS_LOOKS[due[0].status].tone] }]}
        >
          {n}
        </AppText>
      )}
    </TabButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: space.xs,
    left: '55%',
    minWidth: 18,
    lineHeight: 18,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    overflow: 'hidden',
    textAlign: 'center',
  },
});
