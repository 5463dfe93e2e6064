import { useIsFocused, useNavigation, useScrollToTop, type ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef } from 'react';

import { useSavedFillUpId, useSetSavedFillUpId } from '@/contexts/SavedFillUpContext';

import type { LogItem } from './logItems';

const HIGHLIGHT_MS = 2000;
const NEAR_THE_TOP = 3;

/** Scrolls by index. Just after a row is added the list ignores scroll events, so an offset would leave it blank. */
function reveal(list: FlashListRef<LogItem>, index: number): void {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  if (index <= NEAR_THE_TOP)
    void list.scrollToIndex({ index: 0, viewOffset: -list.getFirstItemOffset(), animated: false });
  else if (index < startIndex || index >= endIndex)
    void list.scrollToIndex({ index, viewPosition: 0.4, animated: false });
}

/** Keeps the Log's list in its place, but for showing a fill-up that was just saved, or the top of another vehicle's. */
export function useLogScroll(items: readonly LogItem[], vehicleId: string) {
  const list = useRef<FlashListRef<LogItem>>(null);
  // An animated scroll would be stopped by the first row that is measured on the way.
  useScrollToTop(useRef({ scrollToTop: () => list.current && reveal(list.current, 0) }));

  const shownVehicleId = useRef(vehicleId);
  useLayoutEffect(() => {
    if (list.current && shownVehicleId.current !== vehicleId) reveal(list.current, 0);
    shownVehicleId.current = vehicleId;
  }, [vehicleId]);

  // Android does not move a covered screen's view as rows arrive above, though the list draws as if it had.
  const stack = useNavigation().getParent<NativeStackNavigationProp<ParamListBase>>();
  useEffect(
    () =>
      stack.addListener('transitionEnd', () =>
        list.current?.scrollToOffset({ offset: list.current.getAbsoluteLastScrollOffset(), animated: false }),
      ),
    [stack],
  );

  const savedId = useSavedFillUpId();
  const setSavedId = useSetSavedFillUpId();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!savedId || !isFocused) return;
    const index = items.findIndex(({ id }) => id === savedId);
    if (list.current && index >= 0) reveal(list.current, index);
    const timer = setTimeout(setSavedId, HIGHLIGHT_MS, null);
    return () => clearTimeout(timer);
  }, [savedId, setSavedId, items, isFocused]);

  return { list, savedId };
}
