import { useState } from 'react';

import { useEconomyUnit } from '@/contexts/EconomyUnitContext';
import { deleteFillUp, saveFillUp, type Edit } from '@/contexts/edits';
import { useLocale } from '@/contexts/LocaleContext';
import { useLogbook } from '@/contexts/LogbookContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import { changesPlace, heirOfMark, historyWithout, marksAfter, tankOnceCleared } from '@/services/domain/placement';
import type { FillUp } from '@/services/domain/records';
import { findWarnings } from '@/services/domain/warnings';
import { createFillUpForm } from '@/utils/forms/fillUpForm';

import { clearMarkQuestion, deletionText, warningsQuestion } from './fillUpQuestions';
import { stampOf, useEditor } from './useEditor';
import { today } from './useToday';

export function useFillUpEditor(id: string | undefined) {
  const store = useStore();
  const locale = useLocale();
  const unit = useEconomyUnit();
  const { ask } = useOverlay();
  const { vehicle, history, formats } = useLogbook();

  // Taken once, so that the editor does not meet its own fill-up while it slides away after Save.
  const [{ stored, others, rules }] = useState(() => {
    const stored = store.records.fillUps.find((fillUp) => fillUp.id === id);
    const others = stored ? historyWithout(history, stored) : history;
    const identity = { ...stampOf(stored), vehicleId: vehicle.id };
    return { stored, others, rules: createFillUpForm({ identity, stored, others, locale, formats, today }) };
  });

  async function planSave(fillUp: FillUp): Promise<Edit | null> {
    const warnings = findWarnings(vehicle, others, fillUp, stored);
    if (warnings.length > 0) {
      const answer = await ask(warningsQuestion(warnings, formats, unit));
      if (answer === null) return null;
      if (answer !== 'save') {
        editor.form.setValue(answer, true, { shouldDirty: true });
        return planSave({ ...fillUp, [answer]: true });
      }
    }
    if (stored) {
      const heir = fillUp.missedBefore && changesPlace(others, stored, fillUp) && heirOfMark(others, stored);
      return saveFillUp(fillUp, heir ? [{ ...heir, missedBefore: true }] : []);
    }
    const marked = marksAfter(others, fillUp);
    if (!marked[0]) return saveFillUp(fillUp);
    const answer = await ask(clearMarkQuestion(marked[0], tankOnceCleared(others, fillUp, marked), formats, unit));
    return (
      answer && saveFillUp(fillUp, answer === 'clear' ? marked.map((row) => ({ ...row, missedBefore: false })) : [])
    );
  }

  const editor = useEditor({
    rules,
    planSave,
    deletion: stored && {
      title: 'Delete this fill-up?',
      text: deletionText(stored, heirOfMark(others, stored), formats),
      edit: deleteFillUp(stored),
    },
  });
  return { ...editor, stored, others, rules };
}

export type FillUpEditing = ReturnType<typeof useFillUpEditor>;
