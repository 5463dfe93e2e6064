import { useIsFocused, useNavigation, useRoute, type ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { createContext, useContext, useEffect, useLayoutEffect, useState, type PropsWithChildren } from 'react';

import { UpdatesContext, useSubscribe } from '@/contexts/StoreContext';

// A screen that is out of sight takes no part in a save or a switch. It catches up before it is seen again.

/** Passes the store's changes on while it is open, and otherwise remembers that there were some. */
function createGate() {
  const listeners = new Set<() => void>();
  let [isOpen, isBehind] = [false, false];
  function catchUp() {
    if (!isBehind) return;
    isBehind = false;
    for (const listener of listeners) listener();
  }
  return {
    catchUp,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    noteChange() {
      isBehind = true;
      if (isOpen) catchUp();
    },
    setOpen(open: boolean) {
      isOpen = open;
      if (open) catchUp();
    },
  };
}

function useGate(isOpen: boolean) {
  const subscribe = useSubscribe();
  const [gate] = useState(createGate);
  useLayoutEffect(() => subscribe(gate.noteChange), [subscribe, gate]);
  useLayoutEffect(() => gate.setOpen(isOpen), [isOpen, gate]);
  return gate;
}

/** Long enough for the screen in front to have settled, and shorter than it takes to reach for the edge. */
const CATCH_UP_MS = 250;

/** iOS's swipe back shows a covered screen before it has the focus. So it catches up soon after a change, or as a swipe starts. */
export function StackScreenUpdates({ children }: PropsWithChildren) {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const subscribe = useSubscribe();
  const isFocused = useIsFocused();
  const gate = useGate(isFocused);
  useEffect(() => {
    if (isFocused) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stops = [
      navigation.addListener('transitionStart', gate.catchUp),
      subscribe(() => {
        clearTimeout(timer);
        timer = setTimeout(gate.catchUp, CATCH_UP_MS);
      }),
      () => clearTimeout(timer),
    ];
    return () => stops.forEach((stop) => stop());
  }, [isFocused, navigation, subscribe, gate]);
  return <UpdatesContext value={gate.subscribe}>{children}</UpdatesContext>;
}

/** The chosen tab's key, from the navigator as it renders. `useNavigationState` misses a tab that is chosen by `navigate`'s params. */
export const ChosenTabContext = createContext('');

/** Whether a tab is the chosen one, even if another screen covers the tabs. */
export function useIsChosenTab(): boolean {
  return useContext(ChosenTabContext) === useRoute().key;
}

export function TabUpdates({ children }: PropsWithChildren) {
  const gate = useGate(useIsChosenTab());
  return <UpdatesContext value={gate.subscribe}>{children}</UpdatesContext>;
}
