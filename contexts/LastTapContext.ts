import { createSharedState } from './sharedState';

/** Where a button was pressed a moment ago. */
export const [LastTapProvider, useLastTap, useSetLastTap] = createSharedState<{ pageX: number; pageY: number }>();
