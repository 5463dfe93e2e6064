import { t } from '@lingui/core/macro';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';

import { useLogbook } from '@/contexts/LogbookContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useSetSavedFillUpId } from '@/contexts/SavedFillUpContext';
import { useStore } from '@/contexts/StoreContext';
import { topicOf } from '@/domain/doubts/doubts';
import type { Fix } from '@/domain/doubts/fixes';
import { marksToClear, tanksOnceCleared } from '@/domain/doubts/missedMarks';
import { goesInOtherTank } from '@/domain/log/otherTanks';
import { byId, type FillUp } from '@/domain/log/records';
import { exact } from '@/domain/numbers/decimal';
import type { FillUpDraft, FillUpForm, FillUpValues } from '@/services/forms/fillUpForm';
import { ignoreErrors } from '@/services/forms/formReader';
import { unitOf } from '@/services/forms/priceRows';
import { applyFix, fixesThatFit, vehiclesThatFit } from '@/services/review/fittingFixes';
import { reviewRemoval, reviewSave, stateAfter, stateOf, type Review } from '@/services/review/review';
import { followedBy, type Edit } from '@/services/store/edit';
import { confirmFillUps, saveAsExpense, saveFillUp } from '@/services/store/edits/fillUps';
import { chooseVehicle } from '@/services/store/edits/vehicles';
import { shownVehicleNames } from '@/utils/vehicleNames';
import { clearMarkQuestion, leavingGapQuestion, otherTankQuestion, saveQuestion } from '@/wording/questions/fillUps';

import { setValues } from './setValues';
import type { Plan } from './useEditor';

export type FillUpFormState = Pick<UseFormReturn<FillUpValues>, 'setValue' | 'getValues' | 'trigger'>;

interface Options {
  rules: FillUpForm;
  /** It is an unreadable fill-up being entered again, whose gap closes by itself. */
  fillsOwnGap: boolean;
  changeVehicle(vehicleId: string, form: FillUpFormState): void;
}

/** What has been answered so far. A fix to the fill-up itself is in the form, so that "Go back" does not lose it. */
interface Answers {
  readonly clearsMark: boolean;
  readonly leavesGap: boolean;
  readonly otherFixes: readonly Fix[];
}

/** Gives a function that asks whatever needs asking before a fill-up is saved, and plans the save. */
export function useFillUpQuestions({ rules, fillsOwnGap, changeVehicle }: Options) {
  const store = useStore();
  const navigation = useNavigation();
  const { vehicle, locale, formats } = useLogbook();
  const setSavedId = useSetSavedFillUpId();
  const { ask } = useOverlay();
  const stateNow = () => stateOf(store.records, vehicle.id, locale);
  const subjectOf = (fillUp: FillUp) => ({ fillUp, formats, unit: store.economyUnit(vehicle.id) });
  const nameOf = (vehicleId: string) => shownVehicleNames(store.records.vehicles).get(vehicleId)!;

  function otherVehiclesFor({ id, date, odometer }: FillUp, { doubts, warnings }: Review) {
    const isOdd =
      warnings.some(({ kind }) => kind === 'belowSameDay') ||
      doubts.some((doubt) => topicOf(doubt) === 'tank' && (doubt.fillUp.id === id || doubt.kind === 'jump'));
    const others =
      odometer && isOdd ? vehiclesThatFit(store.records, { date, odometer: exact(odometer) }, vehicle.id) : [];
    return others.map((other) => ({ id: other.id, name: nameOf(other.id) }));
  }

  /** A save that reaches beyond the fill-up on screen says so, with Undo. */
  function planFor(edit: Edit, fillUp: FillUp, { otherFixes }: Answers): Plan {
    const stored = byId(store.records.fillUps, fillUp.id);
    const isMoved = stored && stored.vehicleId !== vehicle.id;
    const fixed = otherFixes.some(({ kind }) => kind === 'delete')
      ? t`Kept one of the two`
      : t`Saved, and the other fill-up corrected`;
    return {
      edit: store.records.activeVehicleId === vehicle.id ? edit : followedBy(edit, chooseVehicle(vehicle.id)),
      notice: isMoved ? t`Moved to ${{ name: nameOf(vehicle.id) }}` : otherFixes.length > 0 ? fixed : undefined,
      onStored: () => setSavedId(fillUp.id),
    };
  }

  function afterChanging(values: Partial<FillUpValues>, answers: Answers, form: FillUpFormState) {
    setValues(form, values);
    const draft = rules.read(form.getValues(), ignoreErrors);
    return draft ? settleDoubts(draft, answers, form) : form.trigger().then(() => null);
  }

  /** Asks about the doubts that saving would create, and again after each fix, until none is left or all are meant. */
  async function settleDoubts(draft: FillUpDraft, answers: Answers, form: FillUpFormState): Promise<Plan | null> {
    const { fillUp, isPriceMeant } = draft;
    const edit = answers.otherFixes.map(applyFix).reduce(followedBy, saveFillUp(fillUp, answers));
    const before = stateNow();
    const after = stateAfter(before, edit);
    if (!byId(after.logbook.history.fillUps, fillUp.id)) return planFor(edit, fillUp, answers);
    const reviewed = reviewSave(before, after, fillUp, isPriceMeant);
    // Saying that it is the missed fill-up says that it came before.
    const warnings = reviewed.warnings.filter(({ kind }) => !answers.clearsMark || kind !== 'belowSameDay');
    const review = { ...reviewed, warnings };
    const asItIs = planFor(review.confirms ? followedBy(edit, confirmFillUps([fillUp])) : edit, fillUp, answers);
    if (warnings.length + review.doubts.length === 0) return asItIs;

    const typedIn = unitOf(form.getValues(), rules.purchase);
    const offers = {
      fixes: fixesThatFit(after, review.doubts, fillUp, typedIn),
      typedFormats: formats.inUnit(typedIn),
      vehicles: otherVehiclesFor(fillUp, review),
    };
    const answer = await ask(saveQuestion(review, offers, subjectOf(fillUp)));
    if (answer?.kind === 'save') return asItIs;
    // Pushed, so that this form waits underneath.
    if (answer?.kind === 'open') navigation.dispatch(StackActions.push('FillUp', { id: answer.id }));
    if (answer?.kind === 'changeVehicle') changeVehicle(answer.id, form);
    if (answer?.kind !== 'fix') return null;
    const { fix } = answer;
    return fix.kind !== 'delete' && fix.fillUp.id === fillUp.id
      ? afterChanging(rules.valuesAfter(fix, form.getValues()), answers, form)
      : settleDoubts(draft, { ...answers, otherFixes: [...answers.otherFixes, fix] }, form);
  }

  /** Only a fill-up that is being moved has an old vehicle. */
  async function askAboutOldVehicle(id: string) {
    const fillUp = byId(store.records.fillUps, id);
    if (!fillUp || fillUp.vehicleId === vehicle.id) return 'move';
    const old = stateOf(store.records, fillUp.vehicleId, locale);
    const { remaining, looksMissed } = reviewRemoval(old, fillUp);
    const subject = { fillUp, formats: old.logbook.formats, unit: store.economyUnit(fillUp.vehicleId) };
    return remaining && looksMissed ? ask(leavingGapQuestion(remaining, nameOf(fillUp.vehicleId), subject)) : 'move';
  }

  return async function planSave(draft: FillUpDraft, form: FillUpFormState): Promise<Plan | null> {
    const { fillUp } = draft;
    const isOtherTank =
      fillUp.fuel !== (rules.stored?.fuel ?? null) && goesInOtherTank(fillUp, stateNow().logbook.history);
    const kind = isOtherTank ? await ask(otherTankQuestion(fillUp.fuel!)) : 'fillUp';
    if (kind !== 'fillUp')
      return (
        kind && {
          edit: saveAsExpense(fillUp, formats.volume(exact(fillUp.volume))),
          notice: t`Saved in the service history`,
        }
      );
    const leaving = await askAboutOldVehicle(fillUp.id);
    if (leaving === null) return null;
    const { history } = stateNow().logbook;
    const marked = fillsOwnGap ? [] : marksToClear(history, fillUp, rules.stored);
    const answer =
      marked.length > 0
        ? await ask(clearMarkQuestion(marked, tanksOnceCleared(history, fillUp, marked), subjectOf(fillUp)))
        : 'keep';
    if (answer === null) return null;
    const answers = { clearsMark: answer !== 'keep', leavesGap: leaving === 'leaveGap', otherFixes: [] };
    return answer === 'move'
      ? afterChanging({ missedBefore: true }, answers, form)
      : settleDoubts(draft, answers, form);
  };
}
