import { useController } from 'react-hook-form';

import { useProvided } from '@/contexts/provided';

import { FormViewsContext } from './FormViewsContext';
import { TextBox, type TextBoxProps } from './TextBox';

interface Props extends Omit<TextBoxProps, 'error' | 'onNext' | 'inputRef' | 'value' | 'onChangeText'> {
  name: string;
  /** The field that the keypad's Next key moves to. */
  next?: string;
  /** Called just before the form gets what was typed. */
  onType?(): void;
}

/** A text input bound to a form's field. */
export function TextField({ name, next, onType, ...box }: Props) {
  const { inputs } = useProvided(FormViewsContext);
  const {
    field: { ref: register, value, onChange },
    fieldState: { error },
  } = useController<Record<string, string>>({ name });
  return (
    <TextBox
      name={name}
      inputRef={(element) => {
        register(element);
        inputs.set(name, element);
      }}
      value={value}
      onChangeText={(text) => {
        onType?.();
        onChange(text);
      }}
      onNext={next ? () => inputs.get(next)?.focus() : undefined}
      error={error?.message}
      {...box}
    />
  );
}
