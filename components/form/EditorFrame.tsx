import { t } from '@lingui/core/macro';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { BackTitle } from '@/components/base/BackTitle';
import { Button, IconButton } from '@/components/base/Button';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { useVehicleName } from '@/hooks/log/useVehicleName';
import { FIXED_TEXT_SCALE, space } from '@/theme';
import { dotted } from '@/utils/text';

import { FormViewsContext, type FormViews } from './FormViewsContext';

interface Props<Values extends FieldValues, Result> {
  title: string;
  /** After the vehicle's name, where it stays in sight. */
  detail?: string;
  editor: { form: UseFormReturn<Values, unknown, Result>; save(): void; remove?: (() => void) | undefined };
  /** In the header, before Delete. */
  action?: ReactNode;
  aboveSave?: ReactNode;
  children: ReactNode;
}

function topOf(field: View, content: View): Promise<number> {
  return new Promise((resolve) => field.measureLayout(content, (_left, top) => resolve(top)));
}

export function EditorFrame<Values extends FieldValues, Result>(props: Props<Values, Result>) {
  const { title, detail, action, editor, aboveSave, children } = props;
  const { form, save, remove } = editor;
  const [views] = useState<FormViews>(() => ({ inputs: new Map(), fields: new Map() }));
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  // After each Save, the first field with an error goes to the top, which leaves the most room for its message.
  const { submitCount, isDirty } = useFormState({ control: form.control });
  useEffect(() => {
    const invalid = [...views.fields].filter(([name, view]) => view && form.getFieldState(name as never).invalid);
    if (invalid.length === 0) return;
    void Promise.all(invalid.map(([, view]) => topOf(view!, content.current!))).then((tops) =>
      scroll.current?.scrollTo({ y: Math.min(...tops) - space.sm, animated: false }),
    );
  }, [submitCount, views, form]);

  return (
    <FormProvider {...form}>
      <ScreenFrame
        header={<BackTitle title={title} subtitle={dotted(useVehicleName(), detail) || undefined} />}
        action={
          <>
            {action}
            {remove && <IconButton label={t`Delete`} icon="trash-outline" tone="danger" onPress={remove} />}
          </>
        }
        body="scroll"
        undo={isDirty ? 'hidden' : 'closes'}
        scrollRef={scroll}
        footer={
          <>
            {aboveSave}
            <Button label={t`Save`} look="primary" maxScale={FIXED_TEXT_SCALE} onPress={save} />
          </>
        }
      >
        <View ref={content} collapsable={false} style={styles.content}>
          <FormViewsContext value={views}>{children}</FormViewsContext>
        </View>
      </ScreenFrame>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md } });
