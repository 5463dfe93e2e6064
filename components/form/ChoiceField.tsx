import { useController } from 'react-hook-form';

import { Segments, type SegmentsProps } from '@/components/base/Segments';

import { Field } from './Field';

type Props<Option extends string> = Omit<SegmentsProps<Option>, 'value' | 'onChange'> & { name: string };

export function ChoiceField<Option extends string>({ name, ...segments }: Props<Option>) {
  const { field, fieldState } = useController({ name });
  return (
    <Field name={name} label={segments.label} error={fieldState.error?.message}>
      <Segments {...segments} value={field.value as Option} onChange={field.onChange} />
    </Field>
  );
}
