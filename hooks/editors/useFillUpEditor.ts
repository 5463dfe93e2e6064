import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { useLogbook } from '@/contexts/LogbookContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import { byId } from '@/domain/log/records';
import { createFillUpForm, type FillUpDraft, type FillUpValues } from '@/services/forms/fillUpForm';
import { remainsOf } from '@/services/recovery/unreadable';
import { reviewRemoval, stateOf } from '@/services/review/review';
import { logbookOf } from '@/services/store/derive';
import { deleteFillUp } from '@/services/store/edits/fillUps';
import { identityOf } from '@/services/store/identity';
import { today } from '@/utils/clock';
import { deleteQuestion } from '@/wording/questions/fillUps';

import { setValues } from './setValues';
import { useEditor, type Plan } from './useEditor';
import { useFillUpQuestions, type FillUpFormState } from './useFillUpQuestions';

/** For the vehicle whose logbook is provided. `onChangeVehicle` asks for another's. */
export function useFillUpEditor(id: string | undefined, onChangeVehicle: (vehicleId: string) => void) {
  const store = useStore();
  const logbook = useLogbook();
  const { ask } = useOverlay();

  // Taken once, so that the editor stays as it is while it slides away after Save or Delete.
  const [{ stored, storedUnit, remains, identity }] = useState(() => {
    const stored = byId(store.records.fillUps, id);
    const remains = remainsOf(store.unreadable, 'fillUps', id);
    const storedUnit = byId(store.records.vehicles, stored?.vehicleId)?.volumeUnit;
    return { stored, storedUnit, remains, identity: identityOf(stored ?? remains) };
  });
  const options = { identity, stored, storedUnit, remains, today };
  const rules = createFillUpForm({ ...options, logbook });

  /** The form stays as the driver sees it, except for a missed mark or a last fuel that came from the other vehicle's log. */
  function changeVehicle(vehicleId: string, form: FillUpFormState): void {
    const other = logbookOf(store.records, vehicleId, logbook.locale)!;
    const { defaults } = createFillUpForm({ ...options, logbook: other });
    const untouched = (['missedBefore', 'fuel'] as const).filter(
      (name) => form.getValues()[name] === rules.defaults[name],
    );
    setValues(form, { vehicleId, ...Object.fromEntries(untouched.map((name) => [name, defaults[name]])) });
    onChangeVehicle(vehicleId);
  }

  const planSave = useFillUpQuestions({ rules, fillsOwnGap: remains !== undefined, changeVehicle });

  async function planDelete(): Promise<Plan | null> {
    const fillUp = byId(store.records.fillUps, identity.id);
    if (!fillUp) return { edit: deleteFillUp(identity.id) };
    const before = stateOf(store.records, fillUp.vehicleId, logbook.locale);
    const subject = { fillUp, formats: before.logbook.formats, unit: store.economyUnit(fillUp.vehicleId) };
    const answer = await ask(deleteQuestion(reviewRemoval(before, fillUp), subject));
    return (
      answer && { edit: deleteFillUp(fillUp.id, { leavesGap: answer === 'leaveGap' }), notice: t`Fill-up deleted` }
    );
  }

  const editor = useEditor<FillUpValues, FillUpDraft>({
    rules,
    formats: logbook.formats,
    planSave,
    planDelete: stored && planDelete,
  });
  return { editor, rules, changeVehicle: (vehicleId: string) => changeVehicle(vehicleId, editor.form) };
}
