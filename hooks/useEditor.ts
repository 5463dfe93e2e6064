import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';

import type { Edit } from '@/contexts/edits';
import { useOverlay } from '@/contexts/OverlayContext';
import type { Stamp } from '@/services/domain/records';
import { formSchema, type FormReader } from '@/utils/forms/fields';

import { useUnloadGuard } from './useUnloadGuard';
import { useWrites } from './useWrites';

/** A new record gets its id when the editor opens, so saving it twice could only store it once. */
export function stampOf(stored: Stamp | undefined): Stamp {
  return { id: stored?.id ?? randomUUID(), createdAt: stored?.createdAt ?? new Date().toISOString() };
}

interface Options<Values, Result> {
  rules: { defaults: Values; read: FormReader<Values, Result> };
  /** Asks whatever needs asking about a valid record. Null means that the driver went back. */
  planSave(result: Result): Promise<Edit | null>;
  /** Absent for a new record. */
  deletion?: { title: string; text: string; edit: Edit };
}

/** What all editors share: validation, one action at a time, and a question before changes are lost. */
export function useEditor<Values extends FieldValues, Result>({ rules, planSave, deletion }: Options<Values, Result>) {
  const navigation = useNavigation();
  const { ask, confirm } = useOverlay();
  const { commit } = useWrites();
  const [resolver] = useState(() => zodResolver(formSchema(rules.read)));
  const form = useForm<Values, unknown, Result>({ defaultValues: rules.defaults as DefaultValues<Values>, resolver });
  const { isDirty, isSubmitted } = form.formState;
  const phase = useRef<'editing' | 'busy' | 'done'>('editing');

  useEffect(() => {
    if (!isSubmitted) return;
    // One field can mend another's error, as a date does an odometer's.
    return form.subscribe({ formState: { values: true }, callback: ({ type }) => type === 'change' && form.trigger() });
  }, [form, isSubmitted]);

  useUnloadGuard(isDirty);
  usePreventRemove(isDirty, async ({ data }) => {
    if (phase.current === 'busy') return;
    const mayLeave =
      phase.current === 'done' ||
      (await ask({
        title: 'Discard changes?',
        paragraphs: [{ text: 'What you entered has not been saved.' }],
        answers: [{ key: 'discard', label: 'Discard', look: 'danger' }],
        dismiss: 'Keep editing',
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  async function finish(plan: () => Promise<Edit | null>): Promise<void> {
    if (phase.current !== 'editing') return;
    phase.current = 'busy';
    let isStored = false;
    try {
      const edit = await plan();
      isStored = edit !== null && (await commit(edit));
    } finally {
      phase.current = isStored ? 'done' : 'editing';
    }
    if (isStored && navigation.isFocused()) navigation.goBack();
  }

  return {
    form,
    save: () => finish(async () => (await form.handleSubmit(planSave)()) ?? null),
    remove:
      deletion &&
      (() => finish(async () => ((await confirm(deletion.title, deletion.text, 'Delete')) ? deletion.edit : null))),
  };
}
