import { useEffect, type MouseEvent } from 'react';
import { View } from 'react-native';

import { useLastTap, useSetLastTap } from '@/contexts/LastTapContext';
import { TARGET } from '@/theme';

const DOUBLE_TAP_MS = 350;

/** In a browser, the second click must not take the focus from a field that has just opened. */
const KEEPS_FOCUS = { onMouseDown: (event: MouseEvent) => event.preventDefault() };

/**
 * A button often puts something else under the finger: a dialog's answer, another screen's switch, the next row.
 * So for a moment after a press, this unseen view lies over that spot and takes the second half of a double tap.
 */
export function TapShield() {
  const tap = useLastTap();
  const setLastTap = useSetLastTap();
  useEffect(() => {
    const timer = tap && setTimeout(setLastTap, DOUBLE_TAP_MS, null);
    return () => clearTimeout(timer ?? undefined);
  }, [tap, setLastTap]);
  if (!tap) return null;
  const box = { left: tap.pageX - TARGET / 2, top: tap.pageY - TARGET / 2, width: TARGET, height: TARGET };
  return (
    <View
      testID="tap-shield"
      onStartShouldSetResponder={() => true}
      style={{ position: 'absolute', ...box }}
      {...KEEPS_FOCUS}
    />
  );
}
