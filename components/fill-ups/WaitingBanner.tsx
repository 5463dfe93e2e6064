import { View } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { themedStyles } from '@/contexts/ThemeContext';
import { radius, space } from '@/theme';

/** Heads the Log while fill-ups wait for a full tank or an estimate. */
export function WaitingBanner({ text }: { text: readonly [title: string, detail: string] }) {
  const styles = useStyles();
  return (
    <View testID="waiting" style={styles.banner}>
      <AppText size="sm" weight="semibold" tone="accent">
        {text[0]}
      </AppText>
      <Detail>{text[1]}</Detail>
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
