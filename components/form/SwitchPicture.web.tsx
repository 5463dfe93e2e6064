import { View } from 'react-native';

import { themedStyles } from '@/contexts/ThemeContext';
import { radius } from '@/theme';

/** Drawn, because react-native-web's `Switch` would put a second control inside the row. */
export function SwitchPicture({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = themedStyles(({ color }) => ({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: color.inputBorder },
  on: { alignItems: 'flex-end', backgroundColor: color.accent },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: 'white' },
}));
