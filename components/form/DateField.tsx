import { useController } from 'react-hook-form';

import { today } from '@/utils/clock';

import { DayPicker } from './DayPicker';
import { Field } from './Field';

export function DateField({ name, label }: { name: string; label: string }) {
  const {
    field: { ref, value, onChange },
    fieldState,
    formState,
  } = useController<Record<string, string>>({ name });
  // A day stored in a zone further east can still be tomorrow here, and iOS would show the limit in its place.
  const initial = formState.defaultValues?.[name] ?? '';
  const max = initial > today() ? initial : today();
  return (
    <Field name={name} label={label} error={fieldState.error?.message}>
      <DayPicker label={label} value={value} max={max} onChange={onChange} inputRef={ref} />
    </Field>
  );
}
