import { createSharedState } from './sharedState';

/** The id of the fill-up that has just been saved, until the Log has shown it. */
export const [SavedFillUpProvider, useSavedFillUpId, useSetSavedFillUpId] = createSharedState<string>();
