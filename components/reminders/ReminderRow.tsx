import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AlertLine } from '@/components/base/AlertLine';
import { AppText, Detail } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Chip } from '@/components/base/Chip';
import { layout } from '@/components/base/layout';
import { Panel } from '@/components/base/Panel';
import { Touchable } from '@/components/base/Touchable';
import { useLogbook } from '@/contexts/LogbookContext';
import { themedStyles, useTheme } from '@/contexts/ThemeContext';
import type { Day } from '@/domain/numbers/days';
import type { Countdown } from '@/domain/service-book/reminders';
import { radius, space } from '@/theme';
import { dotted, shortName } from '@/utils/text';
import { intervalLines, remainingParts } from '@/wording/countdowns';
import { STATUS_LABELS } from '@/wording/labels';

import { STATUS_LOOKS } from './statusLooks';

interface Props {
  countdown: Countdown;
  today: Day;
  isJustDone: boolean;
  onDone(): void;
}

export function ReminderRow({ countdown, today, isJustDone, onDone }: Props) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { color } = useTheme();
  const { formats } = useLogbook();
  const { reminder, status, used, doubt } = countdown;
  const title = shortName(reminder.title);
  const look = STATUS_LOOKS[status];
  const remaining = remainingParts(countdown, formats, today);
  const intervals = intervalLines(countdown, formats);
  return (
    <Panel testID="reminder-row" style={styles.card}>
      <Touchable
        label={[title, STATUS_LABELS[status], dotted(...remaining.map(({ text }) => text)), ...intervals].join(', ')}
        onPress={() => navigation.navigate('Reminder', { id: reminder.id })}
        style={styles.summary}
      >
        <View style={layout.ends}>
          <AppText weight="semibold" style={layout.shrink}>
            {title}
          </AppText>
          <Chip text={STATUS_LABELS[status]} {...look} />
        </View>
        {remaining.length > 0 && (
          <AppText tone="detail">
            {remaining.map((part, i) => (
              <AppText key={i} tone="detail">
                {i > 0 && ' · '}
                <AppText
                  weight={part.status === 'ok' ? 'regular' : 'bold'}
                  tone={part.status === 'ok' ? 'detail' : STATUS_LOOKS[part.status].tone}
                >
                  {part.text}
                </AppText>
              </AppText>
            ))}
          </AppText>
        )}
        <View style={styles.track}>
          <View
            testID="reminder-progress"
            style={[styles.bar, { width: `${used * 100}%`, backgroundColor: color[look.tone] }]}
          />
        </View>
      </Touchable>
      {doubt && (
        <AlertLine
          tone="caution"
          icon="help-circle"
          label={t`Check: a service is ${{ distance: formats.distance(doubt.distance) }} past your last fill-up`}
          onPress={() => navigation.navigate('Service', { id: doubt.service.id })}
        />
      )}
      {/* On the left, where the floating button never covers it. */}
      <View style={styles.foot}>
        <Button
          label={t`Mark done`}
          look={status === 'ok' ? 'plain' : 'quiet'}
          size="sm"
          accessibilityHint={title}
          disabled={isJustDone}
          onPress={onDone}
        />
        <Detail tone="muted" aria-hidden style={styles.interval}>
          {intervals.join('\n')}
        </Detail>
      </View>
    </Panel>
  );
}

const useStyles = themedStyles(({ tint }) => ({
  card: { gap: space.sm, paddingBottom: space.md },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md, rowGap: space.xs },
  interval: { flexGrow: 1, flexShrink: 1, flexBasis: 140, maxWidth: '100%', textAlign: 'right' },
  summary: { gap: space.sm },
  track: { height: 8, borderRadius: radius.round, backgroundColor: tint.detail },
  bar: { height: 8, borderRadius: radius.round },
}));
