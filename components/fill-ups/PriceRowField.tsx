import { msg, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { layout } from '@/components/base/layout';
import { Touchable } from '@/components/base/Touchable';
import { Field, useInputStyles } from '@/components/form/Field';
import { FormViewsContext } from '@/components/form/FormViewsContext';
import { TextBox, type TextBoxProps } from '@/components/form/TextBox';
import { useProvided } from '@/contexts/provided';
import type { PriceRow } from '@/domain/log/priceMeanings';
import { FIXED_TEXT_SCALE, space, TARGET } from '@/theme';
import { translated } from '@/utils/translated';
import { PRICE_ROW_LABELS } from '@/wording/labels';

interface Props extends Pick<TextBoxProps, 'helper' | 'error' | 'button'> {
  row: PriceRow;
  isChosen: boolean;
  hasInput: boolean;
  text: string;
  unit: string;
  /** The text follows from the other row, so typing replaces it. */
  isWorkedOut: boolean;
  onChoose(): void;
  onType(text: string): void;
}

const INPUT_LABELS = translated({ unit: msg`Price per unit`, total: msg`Total cost` });

/** "Per unit" or "Total": a radio button, beside an input or the value that is worked out. */
export function PriceRowField({ row, isChosen, hasInput, text, isWorkedOut, onChoose, onType, ...box }: Props) {
  const { inputs } = useProvided(FormViewsContext);
  const inputStyles = useInputStyles();
  const label = PRICE_ROW_LABELS[row];
  const radio = { role: 'radio', label, 'aria-checked': isChosen, onPress: onChoose } as const;
  const caption = (
    <>
      <Icon name={isChosen ? 'radio-button-on' : 'radio-button-off'} size={18} tone={isChosen ? 'accent' : 'muted'} />
      <Detail weight="medium" tone={isChosen ? 'accent' : 'detail'} style={layout.shrink}>
        {label}
      </Detail>
    </>
  );
  if (hasInput) {
    return (
      <TextBox
        {...box}
        name={row}
        label={isChosen ? t`Price` : INPUT_LABELS[row]}
        caption={
          <Touchable {...radio} style={styles.caption}>
            {caption}
          </Touchable>
        }
        isInline
        isLarge
        inputMode="decimal"
        selectTextOnFocus={isWorkedOut}
        value={text}
        onChangeText={onType}
        onFocusChange={(isFocused) => isFocused && onChoose()}
        inputRef={(input) => void (isChosen && input && inputs.set('price', input))}
      />
    );
  }
  return (
    <Touchable {...radio} accessibilityHint={text && `${text} ${box.unit}`}>
      <Field
        name={row}
        label={label}
        error={box.error}
        helper={box.helper}
        caption={<View style={styles.caption}>{caption}</View>}
        isInline
      >
        <View style={[inputStyles.box, styles.value]}>
          <AppText
            testID="worked-out-price"
            size="xxl"
            weight="semibold"
            tone="detail"
            maxScale={1.5}
            style={layout.fill}
          >
            {text || '–'}
          </AppText>
          <Detail tone="muted" maxScale={FIXED_TEXT_SCALE}>
            {box.unit}
          </Detail>
        </View>
      </Field>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  value: { borderColor: 'transparent', minHeight: TARGET + 6 },
});
