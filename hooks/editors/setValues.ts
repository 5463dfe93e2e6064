import type { FieldValues, UseFormReturn, Path } from 'react-hook-form';

/** Changes several of a form's values, as the driver might have. */
export function setValues<Values extends FieldValues>(
  { setValue }: Pick<UseFormReturn<Values>, 'setValue'>,
  values: Partial<Values>,
): void {
  for (const [name, value] of Object.entries(values)) setValue(name as Path<Values>, value, { shouldDirty: true });
}
