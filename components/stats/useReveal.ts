import { useRef } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent, ScrollView, View } from 'react-native';

import { space } from '@/theme';

/** Scrolls something that has just opened into view, along with the card above it. */
export function useReveal() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const openedRef = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0, isOpening: false });

  function onOpenedLayout() {
    const view = viewport.current;
    if (!view.isOpening || !contentRef.current) return;
    view.isOpening = false;
    openedRef.current?.measureLayout(contentRef.current, (_left, y, _width, height) => {
      const top = Math.min(y + height + space.xxl - view.height, y - view.height / 3);
      if (top > view.top) scrollRef.current?.scrollTo({ y: top });
    });
  }

  return {
    scrollRef,
    contentRef,
    openedRef,
    onOpenedLayout,
    willOpen: () => void (viewport.current.isOpening = true),
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      void (viewport.current.top = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => void (viewport.current.height = nativeEvent.layout.height),
  };
}
