import { View } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { useLogbook } from '@/contexts/LogbookContext';
import { themedStyles } from '@/contexts/ThemeContext';
import { radius, space } from '@/theme';

/** Heads the Log while partial fill-ups wait for a full one. */
export function WaitingBanner() {
  const styles = useStyles();
  const { history, formats } = useLogbook();
  if (!history.waiting) return null;
  const { distance, volume, fillUpCount } = history.waiting;
  const soFar = [distance > 0 && formats.distance(distance), formats.volume(volume)].filter(Boolean).join(' and ');
  return (
    <View style={styles.banner}>
      <AppText size="sm" weight="semibold" tone="accent">
        {soFar} so far
      </AppText>
      <Detail>
        {formats.count(fillUpCount, 'partial')} waiting. Economy {history.division.hasBaseline ? 'shows' : 'starts'} at
        the next full tank.
      </Detail>
    </View>
  );
}

const useStyles = themedStyles(({ tint }) => ({
  banner: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: tint.accent,
  },
}));
