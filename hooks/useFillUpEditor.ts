import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useLogbook } from '@/contexts/LogbookContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useSetSavedFillUpId } from '@/contexts/SavedFillUpContext';
import { useStore } from '@/contexts/StoreContext';
import { tankHolding } from '@/services/domain/history';
import { deletionLeavesGap, marksToClear, successorOf, tankOnceCleared } from '@/services/domain/marks';
import { byId, type FillUp } from '@/services/domain/records';
import { followedBy, type Edit } from '@/services/store/edit';
import { confirmFillUps, deleteFillUp, saveFillUp } from '@/services/store/edits/fillUps';
import {
  applyFix,
  doubtsCreated,
  fixesThatFit,
  reviewSave,
  stateAfter,
  stateOf,
  vouchedFor,
} from '@/services/store/review';
import { remainsOf } from '@/services/store/unreadable';
import { today } from '@/utils/clock';
import { createFillUpForm, type FillUpDraft, type FillUpValues } from '@/utils/forms/fillUpForm';

import { clearMarkQuestion, deleteQuestion, saveQuestion } from './questions/fillUps';
import { identityOf, useEditor, type Plan } from './useEditor';

type Form = Pick<UseFormReturn<FillUpValues>, 'setValue'>;

const SWITCHES = ['isPartial', 'missedBefore'] as const;

export function useFillUpEditor(id: string | undefined) {
  const store = useStore();
  const logbook = useLogbook();
  const setSavedId = useSetSavedFillUpId();
  const { ask } = useOverlay();

  // Taken once, so that the editor stays as it is while it slides away after Save or Delete.
  const [{ stored, remains, identity }] = useState(() => {
    const stored = byId(store.records.fillUps, id);
    const remains = remainsOf(store.unreadable, 'fillUps', id);
    return { stored, remains, identity: identityOf(stored ?? remains) };
  });
  const rules = createFillUpForm({ identity, stored, remains, logbook, today });
  const stateNow = () => stateOf(store.records, logbook.vehicle.id, logbook.locale);
  const subjectOf = (fillUp: FillUp) => ({ fillUp, formats: logbook.formats, unit: store.economyUnit() });

  /** Asks about the doubts that the edit would create, and again after each fix, until none is left or all are meant. */
  async function settleDoubts(edit: Edit, draft: FillUpDraft, form: Form): Promise<Edit | null> {
    const { fillUp, isPriceMeant } = draft;
    const before = stateNow();
    const after = stateAfter(before, edit);
    const { warnings, doubts } = reviewSave(before, after, fillUp, isPriceMeant);
    const confirmed = [...vouchedFor(doubts, fillUp), ...(isPriceMeant ? [fillUp] : [])];
    const asItIs = followedBy(edit, confirmFillUps(confirmed));
    if (warnings.length + doubts.length === 0) return asItIs;

    const fixes = fixesThatFit(after, doubts, fillUp);
    const answer = await ask(saveQuestion({ warnings, doubts, fixes }, subjectOf(fillUp)));
    const fix = fixes.find(({ kind }) => kind === answer);
    if (!fix) return answer && asItIs;
    // The form shows the switch too, in case the driver goes back from the next question.
    const toggle = SWITCHES.find((name) => fix.fillUp.id === fillUp.id && fix.fields?.[name]);
    if (toggle) form.setValue(toggle, true, { shouldDirty: true });
    return settleDoubts(followedBy(edit, applyFix(fix)), draft, form);
  }

  async function planSave(draft: FillUpDraft, form: Form): Promise<Plan | null> {
    const { fillUp } = draft;
    const { history } = stateNow().logbook;
    // The gap that an unreadable fill-up left closes by itself.
    const marked = remains ? [] : marksToClear(history, fillUp, stored);
    const answer =
      marked[0] &&
      (await ask(clearMarkQuestion(marked[0], tankOnceCleared(history, fillUp, marked), subjectOf(fillUp))));
    if (answer === null) return null;
    const edit = await settleDoubts(saveFillUp(fillUp, { clearsMark: answer === 'clear' }), draft, form);
    return edit && { edit, onStored: () => setSavedId(fillUp.id) };
  }

  async function planDelete(): Promise<Plan | null> {
    const before = stateNow();
    const { history } = before.logbook;
    const fillUp = byId(before.records.fillUps, identity.id);
    if (!fillUp) return { edit: deleteFillUp(identity.id) };
    const after = stateAfter(before, deleteFillUp(fillUp.id));
    const successor = successorOf(history, fillUp);
    const deletion = {
      leavesGap: deletionLeavesGap(history, fillUp),
      hasSuccessor: successor !== undefined,
      remaining: successor ? tankHolding(after.logbook.history, successor) : null,
      doubts: doubtsCreated(before, after),
    };
    const answer = await ask(deleteQuestion(deletion, subjectOf(fillUp)));
    return answer && { edit: deleteFillUp(fillUp.id, { leavesGap: answer === 'leaveGap' }), notice: 'Fill-up deleted' };
  }

  const editor = useEditor({ rules, planSave, planDelete: stored && planDelete });
  return { editor, rules };
}
