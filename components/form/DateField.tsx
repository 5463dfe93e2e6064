import { t } from '@lingui/core/macro';
import { useController } from 'react-hook-form';

import { Button } from '@/components/base/Button';
import { useToday } from '@/contexts/TodayContext';

import { DayPicker } from './DayPicker';
import { Field } from './Field';

export function DateField({ name, label }: { name: string; label: string }) {
  const {
    field: { ref, value, onChange },
    fieldState,
    formState,
  } = useController<Record<string, string>>({ name });
  const today = useToday();
  // A day stored in a zone further east can still be tomorrow here, and iOS would show the limit in its place.
  const initial = formState.defaultValues?.[name] ?? '';
  const max = initial > today ? initial : today;
  return (
    <Field name={name} label={label} error={fieldState.error?.message}>
      <DayPicker label={label} value={value} max={max} onChange={onChange} inputRef={ref} />
    </Field>
  );
}

/** A day that may be in the future, and that starts blank. */
export function DueDateField({ name, label, isOptional }: { name: string; label: string; isOptional?: boolean }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<Record<string, string>>({ name });
  return (
    <Field
      name={name}
      label={label}
      helper={isOptional && !value ? t`Optional` : undefined}
      error={fieldState.error?.message}
    >
      <DayPicker label={label} value={value} onChange={onChange} inputRef={ref} />
      {isOptional && value !== '' && (
        <Button label={t`Clear the date`} look="plain" size="sm" onPress={() => onChange('')} />
      )}
    </Field>
  );
}
