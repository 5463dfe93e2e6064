import { useNavigation } from '@react-navigation/native';
import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';

import type { Day } from '@/domain/numbers/days';
import { msUntilNextLook, today } from '@/utils/clock';

import { useProvided } from './provided';

const TodayContext = createContext<Day | null>(null);

/** Looks at the clock whenever another screen comes to the front, when the app does, and at midnight. */
export function TodayProvider({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const [day, setDay] = useState(today);
  useEffect(() => {
    let timer = setTimeout(look, msUntilNextLook(new Date()));
    function look() {
      setDay(today());
      clearTimeout(timer);
      timer = setTimeout(look, msUntilNextLook(new Date()));
    }
    const stopWatchingScreens = navigation.addListener('state', look);
    const foreground = AppState.addEventListener('change', look);
    return () => {
      clearTimeout(timer);
      stopWatchingScreens();
      foreground.remove();
    };
  }, [navigation]);
  return <TodayContext value={day}>{children}</TodayContext>;
}

/** For whatever is drawn. The React Compiler would keep the result of `today()` for as long as a component lives. */
export function useToday(): Day {
  return useProvided(TodayContext);
}
