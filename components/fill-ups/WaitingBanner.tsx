import { StyleSheet, View } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { layout } from '@/components/base/layout';
import { useLogbook } from '@/contexts/LogbookContext';
import { radius, space, tint } from '@/theme';

/** Heads the Log while partial fill-ups wait for a full one. */
export function WaitingBanner() {
  const { history, formats } = useLogbook();
  if (!history.waiting) return null;
  const { distance, volume, fillUpCount } = history.waiting;
  const soFar = [distance > 0n && formats.distance(distance), formats.volume(volume)].filter(Boolean).join(' and ');
  return (
    <View style={[layout.lines, styles.banner]}>
      <AppText weight="semibold" tone="caution">
        {soFar} so far
      </AppText>
      <Detail>
        {formats.count(fillUpCount, 'partial')} waiting. The next full fill-up{' '}
        {history.hasBaseline ? 'closes the tank' : 'starts the count'}.
      </Detail>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.md, marginBottom: space.sm, borderRadius: radius.card, backgroundColor: tint.caution },
});
