import type { WayToInstall } from './installing';

// Only Apple's browsers have `standalone`, which is false in a tab.
const isIphoneTab = (navigator as { standalone?: boolean }).standalone === false && navigator.maxTouchPoints > 0;

let way: WayToInstall = isIphoneTab ? { kind: 'byHand' } : null;
const listeners = new Set<() => void>();

function setWay(next: WayToInstall): void {
  way = next;
  listeners.forEach((listener) => listener());
}

window.addEventListener('beforeinstallprompt', (event) => {
  const offer = event as Event & { prompt(): Promise<unknown> };
  // Or the browser's own bar could cover a form.
  offer.preventDefault();
  // An offer can be used once. The browser makes another if it is turned down.
  setWay({ kind: 'prompt', prompt: () => (setWay(null), offer.prompt()) });
});
window.addEventListener('appinstalled', () => setWay(null));

export const wayToInstall = () => way;

export function onWayToInstall(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Downloads the whole app, or its next version, in the background. scripts/offline.mjs writes the worker. */
export async function keepOffline(): Promise<void> {
  if (!__DEV__) await navigator.serviceWorker.register('service-worker.js');
}
