import type { Edit } from '@/services/store/edit';

import type { NoticeAction } from './NoticeContext';
import { createSharedState } from './sharedState';

/** What the last change to the log did. Every screen offers to take it back, until the next change or until it is dismissed. */
export interface UndoOffer {
  readonly text: string;
  readonly undo: Edit;
  /** The store's, just after that change. */
  readonly revision: number;
  readonly actions: readonly NoticeAction[];
}

export const [UndoProvider, useUndoOffer, useSetUndoOffer] = createSharedState<UndoOffer>();
