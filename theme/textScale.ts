import { PixelRatio } from 'react-native';

/** How much the user has enlarged text. */
export function textScale(): number {
  return PixelRatio.getFontScale();
}

/** The part of `textScale` that the platform applies to text by itself: on a phone, all of it. */
export const systemTextScale = textScale;
