import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { ReminderStatus } from '@/domain/service-book/reminders';
import { radius } from '@/theme';

import { STATUS_LOOKS } from './statusLooks';

export function DueDot({ status }: { status: ReminderStatus }) {
  const { color } = useTheme();
  if (status === 'ok') return null;
  return <View testID="due-dot" style={[styles.dot, { backgroundColor: color[STATUS_LOOKS[status].tone] }]} />;
}

const styles = StyleSheet.create({ dot: { width: 10, height: 10, borderRadius: radius.round } });
