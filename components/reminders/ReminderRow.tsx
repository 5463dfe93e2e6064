import { StyleSheet, View } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Chip } from '@/components/base/Chip';
import { layout } from '@/components/base/layout';
import { Panel } from '@/components/base/Panel';
import { Touchable } from '@/components/base/Touchable';
import { exact, ONE } from '@/services/domain/decimal';
import type { Countdown } from '@/services/domain/reminders';
import { color, radius, space, tint } from '@/theme';
import type { Formats } from '@/utils/formats';

const STATUS_CHIPS = {
  overdue: { text: 'Overdue', tone: 'danger', icon: 'alert-circle' },
  dueSoon: { text: 'Due soon', tone: 'caution', icon: 'time' },
  ok: { text: 'OK', tone: 'good', icon: 'checkmark-circle' },
} as const;

/** The smallest distance that can be shown, so that nothing reads "over by 0 km". */
const TENTH = ONE / 10n;

function remainingText({ distanceLeft, daysLeft }: Countdown, formats: Formats): string {
  const parts: string[] = [];
  if (distanceLeft !== null) {
    const over = -distanceLeft > TENTH ? -distanceLeft : TENTH;
    parts.push(distanceLeft < 0n ? `over by ${formats.distance(over)}` : `${formats.distance(distanceLeft)} left`);
  }
  if (daysLeft !== null) {
    const days = formats.count(Math.abs(daysLeft), 'day');
    parts.push(daysLeft < 0 ? `over by ${days}` : `${days} left`);
  }
  return parts.join(' · ');
}

interface Props {
  countdown: Countdown;
  formats: Formats;
  onOpen(): void;
  onDone(): void;
}

export function ReminderRow({ countdown, formats, onOpen, onDone }: Props) {
  const { title, lastDoneDate, lastDoneOdometer, intervalDistance } = countdown.reminder;
  const chip = STATUS_CHIPS[countdown.status];
  const remaining = remainingText(countdown, formats);
  return (
    <Panel testID="reminder-row">
      <Touchable label={`${title}, ${chip.text}, ${remaining}`} onPress={onOpen} style={styles.summary}>
        <View style={layout.ends}>
          <AppText weight="semibold" style={layout.shrink}>
            {title}
          </AppText>
          <Chip {...chip} />
        </View>
        <Detail>{remaining}</Detail>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${countdown.used * 100}%`, backgroundColor: color[chip.tone] }]} />
        </View>
      </Touchable>
      <View style={layout.ends}>
        <Detail tone="muted" style={layout.shrink}>
          Last done {formats.date(lastDoneDate)}
          {intervalDistance !== null && `\nat ${formats.distance(exact(lastDoneOdometer))}`}
        </Detail>
        <Button label="Mark done" accessibilityHint={title} onPress={onDone} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
  track: { height: 8, borderRadius: radius.round, backgroundColor: tint.detail },
  bar: { height: 8, borderRadius: radius.round },
});
