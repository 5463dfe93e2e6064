import { loadedLater } from '@/components/base/loadedLater';

// The libraries for gestures and animation are a third of the app's code, and the Log needs none of them.

export const loadGestures = () => import('./bundle');

export const ChartTouch = loadedLater(async () => (await loadGestures()).ChartTouch);
export const Sheet = loadedLater(async () => (await loadGestures()).Sheet);
