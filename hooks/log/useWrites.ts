import { t } from '@lingui/core/macro';

import { useNotify, type Notice, type NoticeAction } from '@/contexts/NoticeContext';
import { useProvided } from '@/contexts/provided';
import { StoreContext } from '@/contexts/StoreContext';
import { useSetUndoOffer } from '@/contexts/UndoContext';
import type { EconomyUnit } from '@/domain/numbers/units';
import { causeOf } from '@/services/storage/failures';
import { EditRefusedError, type Edit } from '@/services/store/edit';
import { sentences } from '@/utils/text';
import { explainFailure } from '@/wording/failures';
import { editRefusalText } from '@/wording/refusals';

export interface Stored {
  readonly undo: Edit | null;
  readonly revision: number;
}

/** The screens' only way to write, so that every failure is shown. */
export function useWrites() {
  const { store, abandon } = useProvided(StoreContext);
  const notify = useNotify();
  const setUndoOffer = useSetUndoOffer();

  function noticeOf(error: unknown, reassurance: string | undefined): Notice {
    if (error instanceof EditRefusedError)
      return { tone: 'danger', text: editRefusalText(error.refusal), detail: reassurance };
    const isDamaged = causeOf(error) === 'damaged';
    const actions = isDamaged ? [{ label: t`Repair`, onPress: () => abandon(error) }] : [];
    return {
      tone: 'danger',
      text: t`Couldn't save — try again`,
      detail: sentences(
        reassurance,
        explainFailure(error),
        isDamaged && t`Repair closes this screen, so note down anything that you have typed.`,
      ),
      actions,
    };
  }

  /** Resolves to null if nothing was stored. `reassurance` is said if it fails. */
  function commit(edit: Edit, reassurance?: string, after?: Promise<void>): Promise<Stored | null> {
    notify(null);
    return store.commit(edit, after).then(
      (undo) => ({ undo, revision: store.revision }),
      (error: unknown) => (notify(noticeOf(error, reassurance)), null),
    );
  }

  /** Says what was done, and offers to take it back. */
  function offerUndo(text: string, { undo, revision }: Stored, ...actions: NoticeAction[]): void {
    if (undo) setUndoOffer({ text, undo, revision, actions });
    else notify({ tone: 'good', text, actions });
  }

  async function commitWithUndo(edit: Edit, outcome: string): Promise<void> {
    const stored = await commit(edit);
    if (stored) offerUndo(outcome, stored);
  }

  /** For a choice that is shown first. Its write starts once the frame has been drawn. */
  function choose(show: (after: Promise<void>) => Promise<void>): void {
    notify(null);
    show(new Promise((resolve) => setTimeout(resolve))).catch((error: unknown) => notify(noticeOf(error, undefined)));
  }

  return {
    commit,
    offerUndo,
    commitWithUndo,
    switchEconomyUnit: (unit: EconomyUnit) =>
      choose((after) => store.switchEconomyUnit(store.records.activeVehicleId!, unit, after)),
    switchVehicle: (id: string) => choose((after) => store.switchVehicle(id, after)),
  };
}
