import { useWindowDimensions } from 'react-native';

import { MAX_WIDTH, space } from '@/theme';

/** The width between the gutters of a screen or sheet. */
export function useBodyWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_WIDTH) - 2 * space.lg;
}
