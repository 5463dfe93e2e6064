import { DOUBLE_TAP_MS, shieldAround, type Spot } from './doubleTap';

/** Goes straight into the page, since a browser's dialogs lie above all of the app's own views. */
export function shieldTap(spot: Spot): void {
  const shield = document.createElement('div');
  const box = Object.entries(shieldAround(spot)).map(([side, points]) => `${side}:${points}px`);
  shield.style.cssText = `position:fixed;z-index:10000;${box.join(';')}`;
  // The second click must not take the focus from a field that has just opened.
  shield.onmousedown = (event) => event.preventDefault();
  document.body.append(shield);
  setTimeout(() => shield.remove(), DOUBLE_TAP_MS);
}

export function TapShield() {
  return null;
}
