import { useState, type ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { Button, IconButton } from '@/components/base/Button';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { FIXED_TEXT_SCALE } from '@/theme';

import { InputsContext } from './InputsContext';

interface Props<Values extends FieldValues, Result> {
  /** What is edited, such as "fill-up". */
  noun: string;
  editor: { form: UseFormReturn<Values, unknown, Result>; save(): void; remove?(): void };
  aboveSave?: ReactNode;
  children: ReactNode;
}

export function EditorFrame<Values extends FieldValues, Result>({
  noun,
  editor,
  aboveSave,
  children,
}: Props<Values, Result>) {
  const { form, save, remove } = editor;
  const [inputs] = useState(() => new Map());
  return (
    <FormProvider {...form}>
      <ScreenFrame
        title={`${remove ? 'Edit' : 'New'} ${noun}`}
        action={remove && <IconButton label="Delete" icon="trash-outline" tone="danger" onPress={remove} />}
        body="scroll"
        footer={
          <>
            {aboveSave}
            <Button label="Save" look="primary" maxScale={FIXED_TEXT_SCALE} onPress={save} />
          </>
        }
      >
        <InputsContext value={inputs}>{children}</InputsContext>
      </ScreenFrame>
    </FormProvider>
  );
}
