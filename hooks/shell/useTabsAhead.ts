import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import type { TabRoutes } from '@/utils/routes';

// eslint-disable-next-line lingui/no-unlocalized-strings -- route names
const AHEAD: readonly (keyof TabRoutes)[] = ['Stats', 'Trend', 'Reminders'];
/** After the launch has settled, and then after each other. */
const WAIT_MS = 700;

/** For the first tab. While the driver only looks at it, the other tabs are mounted, so that opening one just shows it. */
export function useTabsAhead(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const done = useRef(0);
  useEffect(() => {
    if (!isFocused) return;
    const timers = AHEAD.slice(done.current).map((name, i) =>
      setTimeout(
        () => {
          done.current++;
          navigation.dispatch(CommonActions.preload(name));
        },
        WAIT_MS * (i + 1),
      ),
    );
    return () => timers.forEach(clearTimeout);
  }, [isFocused, navigation]);
}
