import { t } from '@lingui/core/macro';
import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Detail, scaledFontSize } from '@/components/base/AppText';
import { Button, type ButtonProps } from '@/components/base/Button';
import { useTheme } from '@/contexts/ThemeContext';
import { FIXED_TEXT_SCALE, space, TARGET, typeSize } from '@/theme';

import { Field, useInputStyles, type FieldProps } from './Field';

export interface TextBoxProps
  extends
    FieldProps,
    Pick<
      TextInputProps,
      | 'autoFocus'
      | 'inputMode'
      | 'multiline'
      | 'placeholder'
      | 'autoCapitalize'
      | 'selectTextOnFocus'
      | 'value'
      | 'onChangeText'
    > {
  unit?: string;
  /** At the end of the box, such as a unit that can be changed. */
  button?: ButtonProps;
  /** For a number that is typed at the pump. */
  isLarge?: boolean;
  /** What the keypad's Next key does. Without it, the key is Done. */
  onNext?: (() => void) | undefined;
  onFocusChange?(isFocused: boolean): void;
  inputRef?: Ref<TextInput>;
}

/** A labelled text input that is not bound to a form. */
export function TextBox(props: TextBoxProps) {
  const {
    name,
    label,
    caption,
    isInline,
    helper,
    error,
    unit,
    button,
    isLarge,
    onNext,
    onFocusChange,
    inputRef,
    ...input
  } = props;
  const { color, scheme } = useTheme();
  const inputStyles = useInputStyles();
  const [isFocused, setFocused] = useState(false);
  function changeFocus(hasFocus: boolean) {
    setFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }
  const maxScale = isLarge ? 1.5 : undefined;

  return (
    <Field {...{ name, label, caption, isInline, helper, error }}>
      <View style={[inputStyles.box, styles.box, isFocused && inputStyles.focused, !!error && inputStyles.invalid]}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={unit}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          returnKeyType={input.multiline ? undefined : onNext ? 'next' : 'done'}
          // iOS's number pads have no return key, so React Native puts this one on a bar above them.
          inputAccessoryViewButtonLabel={
            onNext ? t({ message: 'Next', comment: 'A key that goes to the next field.' }) : t`Done`
          }
          onSubmitEditing={onNext}
          // react-native-web reads only this prop, and React Native maps it to `submitBehavior`.
          blurOnSubmit={!onNext && !input.multiline}
          autoComplete="off"
          keyboardAppearance={scheme}
          placeholderTextColor={color.muted}
          maxFontSizeMultiplier={maxScale}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            isLarge && styles.large,
            { color: color.text, fontSize: scaledFontSize(isLarge ? typeSize.xxl : typeSize.lg, maxScale) },
          ]}
          {...input}
        />
        {unit && (
          <Detail tone="muted" maxScale={FIXED_TEXT_SCALE}>
            {unit}
          </Detail>
        )}
        {button && <Button {...button} look="plain" size="sm" maxScale={FIXED_TEXT_SCALE} style={styles.button} />}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  input: {
    flex: 1,
    minWidth: TARGET,
    minHeight: TARGET,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  button: { marginRight: -space.md, marginLeft: space.xs },
  large: { fontWeight: '600', minHeight: TARGET + 4 },
  multiline: { minHeight: 64, maxHeight: 120, textAlignVertical: 'top' },
});
