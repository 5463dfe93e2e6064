import { TARGET } from '@/theme';

// A button often puts something else under the finger: a dialog's answer, another screen's switch, the next
// row. So for a moment after a press, an unseen shield over that spot takes the second half of a double tap.

export const DOUBLE_TAP_MS = 350;

export interface Spot {
  pageX: number;
  pageY: number;
}

export function shieldAround({ pageX, pageY }: Spot) {
  return { left: pageX - TARGET / 2, top: pageY - TARGET / 2, width: TARGET, height: TARGET };
}
