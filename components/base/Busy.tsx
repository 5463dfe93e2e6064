import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { Announced } from './Announced';
import { AppText } from './AppText';
import { layout } from './layout';

/** Says what is being waited for, if anything is. */
export function Busy({ text }: { text: string | null }) {
  const { color } = useTheme();
  if (!text) return null;
  return (
    // A percentage that keeps changing is shown, but not said again.
    <Announced message={text.split(':')[0]!} style={layout.row}>
      <ActivityIndicator aria-hidden color={color.accent} />
      <AppText weight="semibold" style={layout.fill}>
        {text}
      </AppText>
    </Announced>
  );
}
