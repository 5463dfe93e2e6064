import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useNotice, useNotify } from '@/contexts/NoticeContext';
import { FIXED_TEXT_SCALE, radius, space, tint } from '@/theme';

import { Announced } from './Announced';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { layout } from './layout';

export function NoticeBar() {
  const notice = useNotice();
  const notify = useNotify();
  const isInFront = useIsFocused();
  if (!notice || !isInFront) return null;
  return (
    <Announced message={notice.text} style={[layout.row, styles.bar, { backgroundColor: tint[notice.tone] }]}>
      <AppText size="sm" weight="semibold" tone={notice.tone} maxScale={FIXED_TEXT_SCALE} style={layout.fill}>
        {notice.text}
      </AppText>
      <IconButton label="Dismiss" icon="close" tone={notice.tone} onPress={() => notify(null)} />
    </Announced>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: space.lg, marginVertical: space.xs, paddingLeft: space.lg, borderRadius: radius.card },
});
