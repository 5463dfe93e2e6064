import { loadedLater } from '@/components/base/loadedLater';

// The libraries for gestures and animation are a third of the app's code, and the Log needs none of them.

export const gestures = loadedLater(() => import('./bundle'));

export const ChartTouch = gestures.component('ChartTouch');
export const Sheet = gestures.component('Sheet');
