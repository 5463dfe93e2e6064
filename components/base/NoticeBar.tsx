import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { useShownNotice, type UndoManner } from '@/hooks/shell/useShownNotice';
import { FIXED_TEXT_SCALE, radius, space } from '@/theme';

import { Announced } from './Announced';
import { AppText, Detail } from './AppText';
import { Button, IconButton } from './Button';

/** Sits under a screen's content, so that nothing moves under the finger when it appears. */
export function NoticeBar({ undo }: { undo: UndoManner }) {
  const { tint } = useTheme();
  const notice = useShownNotice(undo);
  if (!notice) return null;

  const { tone, text, detail, actions = [], offer, dismiss } = notice;
  return (
    <Announced
      message={[text, detail, ...actions.map(({ label }) => label)].filter(Boolean).join(', ')}
      subject={offer}
      style={[styles.bar, { backgroundColor: tint[tone] }]}
    >
      <View style={styles.texts}>
        <AppText size="sm" weight="semibold" tone={tone} maxScale={FIXED_TEXT_SCALE}>
          {text}
        </AppText>
        {detail && (
          <Detail size="xs" maxScale={FIXED_TEXT_SCALE}>
            {detail}
          </Detail>
        )}
      </View>
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} look="plain" size="sm" maxScale={FIXED_TEXT_SCALE} {...action} />
        ))}
        <IconButton label={t`Dismiss`} icon="close" tone={tone} onPress={dismiss} />
      </View>
    </Announced>
  );
}

const styles = StyleSheet.create({
  // Long actions go under the text.
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginHorizontal: space.lg,
    marginVertical: space.xs,
    paddingLeft: space.md,
    borderRadius: radius.card,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 150, minWidth: 0, paddingVertical: space.sm },
  actions: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
});
