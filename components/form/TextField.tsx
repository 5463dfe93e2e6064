import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Detail, scaledFontSize } from '@/components/base/AppText';
import { useProvided } from '@/contexts/provided';
import { color, FIXED_TEXT_SCALE, space, TARGET, typeSize } from '@/theme';

import { Field, inputStyles, type FieldProps } from './Field';
import { InputsContext } from './InputsContext';

interface Props
  extends FieldProps, Pick<TextInputProps, 'autoFocus' | 'inputMode' | 'multiline' | 'placeholder' | 'autoCapitalize'> {
  name: string;
  unit?: string;
  /** The field that the keypad's Next key moves to. */
  next?: string;
}

export function TextField({ name, label, accessory, helper, unit, next, ...input }: Props) {
  const inputs = useProvided(InputsContext);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<Record<string, string>>({ name });
  const [isFocused, setFocused] = useState(false);

  return (
    <Field label={label} accessory={accessory} helper={helper} error={error?.message}>
      <View style={[inputStyles.box, isFocused && inputStyles.focused, error && inputStyles.invalid]}>
        <TextInput
          ref={(element) => {
            ref(element);
            inputs.set(name, element);
          }}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={unit}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          returnKeyType={input.multiline ? undefined : next ? 'next' : 'done'}
          // iOS's number pads have no return key, so React Native puts this one on a bar above them.
          inputAccessoryViewButtonLabel={next ? 'Next' : 'Done'}
          onSubmitEditing={next ? () => inputs.get(next)?.focus() : undefined}
          // react-native-web reads only this prop, and React Native maps it to `submitBehavior`.
          blurOnSubmit={!next && !input.multiline}
          autoComplete="off"
          placeholderTextColor={color.muted}
          style={[styles.input, input.multiline && styles.multiline, { fontSize: scaledFontSize(typeSize.lg) }]}
          {...input}
        />
        {unit && (
          <Detail tone="muted" maxScale={FIXED_TEXT_SCALE}>
            {unit}
          </Detail>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    color: color.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 64, textAlignVertical: 'top' },
});
