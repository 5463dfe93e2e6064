import type { Tick } from './axes';

/** A chart's size, and where its plot lies within it. */
export interface Frame {
  readonly width: number;
  readonly height: number;
  readonly left: number;
  readonly right: number;
  readonly top: number;
  readonly bottom: number;
}

export const xAt = ({ left, right }: Frame, share: number) => left + share * (right - left);
export const yAt = ({ top, bottom }: Frame, share: number) => bottom - share * (bottom - top);

export function gridPath(frame: Frame, ticks: readonly Tick[]): string {
  return ticks.map(({ share }) => `M${frame.left} ${Math.round(yAt(frame, share))}H${frame.right}`).join('');
}
