import { useState } from 'react';

import { useLogbook } from '@/contexts/LogbookContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import { tankHolding } from '@/services/domain/history';
import { deletionLeavesGap, looksMissed, successorOf } from '@/services/domain/marks';
import { usuallyFillsPartly } from '@/services/domain/placement';
import { byId } from '@/services/domain/records';
import { historyOf } from '@/services/store/derive';
import { deleteFillUp } from '@/services/store/edits/fillUps';
import { doubtsCreated, stateAfter, stateOf } from '@/services/store/review';
import { remainsOf } from '@/services/store/unreadable';
import { today } from '@/utils/clock';
import { createFillUpForm, type FillUpDraft, type FillUpValues } from '@/utils/forms/fillUpForm';

import { deleteQuestion } from './questions/fillUps';
import { identityOf, useEditor, type Plan } from './useEditor';
import { useFillUpQuestions, type FillUpFormState } from './useFillUpQuestions';

/** For the vehicle whose logbook is provided. `onChangeVehicle` asks for another's. */
export function useFillUpEditor(id: string | undefined, onChangeVehicle: (vehicleId: string) => void) {
  const store = useStore();
  const logbook = useLogbook();
  const { ask } = useOverlay();

  // Taken once, so that the editor stays as it is while it slides away after Save or Delete.
  const [{ stored, remains, identity }] = useState(() => {
    const stored = byId(store.records.fillUps, id);
    const remains = remainsOf(store.unreadable, 'fillUps', id);
    return { stored, remains, identity: identityOf(stored ?? remains) };
  });
  const rules = createFillUpForm({ identity, stored, remains, logbook, today });

  /** The form stays as it is, but for a Partial that only followed the other vehicle's habit. */
  function changeVehicle(vehicleId: string, form: FillUpFormState): void {
    if (rules.isNew && form.getValues('isPartial') === rules.startsPartial) {
      form.setValue('isPartial', usuallyFillsPartly(historyOf(store.records, vehicleId)));
    }
    onChangeVehicle(vehicleId);
  }

  const planSave = useFillUpQuestions({ rules, fillsOwnGap: remains !== undefined, changeVehicle });

  async function planDelete(): Promise<Plan | null> {
    const fillUp = byId(store.records.fillUps, identity.id);
    if (!fillUp) return { edit: deleteFillUp(identity.id) };
    const before = stateOf(store.records, fillUp.vehicleId, logbook.locale);
    const { history, doubts, formats } = before.logbook;
    const after = stateAfter(before, deleteFillUp(fillUp.id));
    const successor = successorOf(history, fillUp);
    const remaining = successor ? tankHolding(after.logbook.history, successor) : null;
    const deletion = {
      leavesGap: deletionLeavesGap(history, fillUp),
      hasSuccessor: successor !== undefined,
      remaining,
      doubts: doubtsCreated(before, after),
      looksMissed: !!remaining && looksMissed(history, fillUp, remaining, doubts.tanks),
    };
    const answer = await ask(deleteQuestion(deletion, { fillUp, formats, unit: store.economyUnit(fillUp.vehicleId) }));
    return answer && { edit: deleteFillUp(fillUp.id, { leavesGap: answer === 'leaveGap' }), notice: 'Fill-up deleted' };
  }

  const editor = useEditor<FillUpValues, FillUpDraft>({ rules, planSave, planDelete: stored && planDelete });
  return { editor, rules, changeVehicle: (vehicleId: string) => changeVehicle(vehicleId, editor.form) };
}
