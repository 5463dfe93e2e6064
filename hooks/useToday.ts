import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import type { Day } from '@/services/domain/days';
import { msUntilNextLook, today } from '@/utils/clock';

/** Today, refreshed when the screen gains focus, when the app returns to the foreground, and at midnight. */
export function useToday(): Day {
  const [day, setDay] = useState(today);
  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout>;
      function refresh() {
        setDay(today());
        clearTimeout(timer);
        timer = setTimeout(refresh, msUntilNextLook(new Date()));
      }
      refresh();
      const subscription = AppState.addEventListener('change', refresh);
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    }, []),
  );
  return day;
}
