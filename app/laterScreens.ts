import { useEffect } from 'react';

import { loadedLater } from '@/components/base/loadedLater';
import { gestures } from '@/components/gestures';

const screens = loadedLater(() => import('./otherScreens'));

/** A screen that the launch does not wait for. */
export const laterScreen = screens.component;

/** Loads the rest of the app once the first screen has been drawn. */
export function useLoadAhead(): void {
  useEffect(() => {
    const timer = setTimeout(() => screens.loadAhead().then(gestures.loadAhead));
    return () => clearTimeout(timer);
  }, []);
}
