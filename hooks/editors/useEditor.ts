import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useForm, useFormState, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useOverlay } from '@/contexts/OverlayContext';
import { useWrites } from '@/hooks/log/useWrites';
import { formSchema, type FormReader } from '@/services/forms/formReader';
import type { Edit } from '@/services/store/edit';
import type { Formats } from '@/utils/formats';
import { unchanged } from '@/wording/failures';
import { fieldErrorText } from '@/wording/fieldErrors';

import { useUnloadGuard } from './useUnloadGuard';

/** How an editor ends. */
export interface Plan {
  readonly edit: Edit;
  /** What to say afterwards, with an Undo. */
  readonly notice?: string;
  onStored?(): void;
}

/** Each asks whatever needs asking. Null means that the driver went back. */
interface Options<Values extends FieldValues, Result> {
  rules: { defaults: Values; read: FormReader<Values, Result> };
  /** For the amounts in its errors. */
  formats: Formats;
  planSave(result: Result, form: UseFormReturn<Values, unknown, Result>): Promise<Plan | null>;
  /** Absent for a new record. */
  planDelete?: (() => Promise<Plan | null>) | undefined;
}

/** What all editors share: validation, one action at a time, and a question before changes are lost. */
export function useEditor<Values extends FieldValues, Result>({
  rules,
  formats,
  planSave,
  planDelete,
}: Options<Values, Result>) {
  const navigation = useNavigation();
  const { ask } = useOverlay();
  const { commit, offerUndo } = useWrites();
  const form = useForm<Values, unknown, Result>({
    defaultValues: rules.defaults as DefaultValues<Values>,
    resolver: zodResolver(formSchema(rules.read, (error) => fieldErrorText(error, formats))),
  });
  const { isDirty, isSubmitted } = useFormState({ control: form.control });
  const phase = useRef<'editing' | 'busy' | 'done'>('editing');

  useEffect(() => {
    if (!isSubmitted || phase.current === 'done') return;
    // One field can mend another's error, as a date does an odometer's. So can an edit of another record.
    void form.trigger();
    return form.subscribe({ formState: { values: true }, callback: ({ type }) => type === 'change' && form.trigger() });
  }, [form, isSubmitted, rules]);

  useUnloadGuard(isDirty);
  usePreventRemove(isDirty, async ({ data }) => {
    if (phase.current === 'busy') return;
    const mayLeave =
      phase.current === 'done' ||
      (await ask({
        title: t`Discard changes?`,
        paragraphs: [{ text: t`What you entered has not been saved.` }],
        answers: [{ key: 'discard', label: t`Discard`, look: 'danger' }],
        dismiss: t`Keep editing`,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  async function carryOut(plan: Plan | null | undefined, reassurance: string | undefined): Promise<void> {
    const stored = plan && (await commit(plan.edit, reassurance));
    if (!stored) return;
    phase.current = 'done';
    if (navigation.isFocused()) navigation.goBack();
    if (plan.notice) offerUndo(plan.notice, stored);
    plan.onStored?.();
  }

  function finish(makePlan: () => Promise<Plan | null | undefined>, reassurance?: string): void {
    if (phase.current !== 'editing') return;
    phase.current = 'busy';
    void makePlan()
      .then((plan) => carryOut(plan, reassurance))
      .finally(() => phase.current === 'busy' && (phase.current = 'editing'));
  }

  return {
    form,
    save: () => finish(form.handleSubmit((result) => planSave(result, form))),
    remove: planDelete && (() => finish(planDelete, unchanged())),
  };
}
