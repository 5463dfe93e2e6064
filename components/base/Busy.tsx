import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { Announced } from './Announced';
import { AppText } from './AppText';
import { layout } from './layout';

/** Says what is being waited for, if anything is. */
export function Busy({ text, progress }: { text: string | null; progress?: string }) {
  const { color } = useTheme();
  if (!text) return null;
  return (
    // A percentage that keeps changing is shown, but not said again.
    <Announced message={text} style={layout.row}>
      <ActivityIndicator aria-hidden color={color.accent} />
      <AppText weight="semibold" style={layout.fill}>
        {progress ? `${text} ${progress}` : text}
      </AppText>
    </Announced>
  );
}
