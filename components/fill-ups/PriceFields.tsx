import { t } from '@lingui/core/macro';
import { Fragment, useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Detail } from '@/components/base/AppText';
import { ChoiceChips, type Choice } from '@/components/base/ChoiceChips';
import { FormViewsContext } from '@/components/form/FormViewsContext';
import { useProvided } from '@/contexts/provided';
import { totalOf, unitPriceOf } from '@/domain/log/price';
import { otherRow, PRICE_ROWS, type PriceRow } from '@/domain/log/priceMeanings';
import { ratioOf, round, type Ratio } from '@/domain/numbers/ratio';
import { usePurchaseValues } from '@/hooks/editors/usePurchaseValues';
import {
  afterAnswering,
  afterChoosing,
  afterTyping,
  hasVolume,
  lastPriceText,
  readRow,
  textIn,
  unitOf,
  unitsThatFit,
  type PurchaseContext,
  type PurchaseValues,
  type RowOutcome,
} from '@/services/forms/priceRows';
import { purchaseAsTyped, rowsInUse } from '@/services/forms/purchase';
import { space } from '@/theme';
import { meaningText } from '@/wording/priceChoices';

import { PriceRowField } from './PriceRowField';

/** The two prices, and any question about what a typed one means. */
export function PriceFields({ context }: { context: PurchaseContext }) {
  const { logbook } = context;
  const [values, change] = usePurchaseValues();
  const { errors, isSubmitted } = useFormState<PurchaseValues>({ name: PRICE_ROWS });
  const { inputs } = useProvided(FormViewsContext);
  // Looking at the other row changes nothing in the form, so which one is chosen is kept here.
  const [pressed, setPressed] = useState<PriceRow | null>(null);
  const chosen = pressed ?? values.typedRow;
  useEffect(() => {
    if (pressed) inputs.get('price')?.focus();
  }, [pressed, inputs]);

  const unit = unitOf(values, context);
  const formats = logbook.formats.inUnit(unit);
  const purchase = purchaseAsTyped(values, context);
  const lastPrice = lastPriceText(values, context);
  const inUse = rowsInUse(values, context);

  function choose(row: PriceRow) {
    if (row === chosen) return;
    change(afterChoosing(row, values, context));
    setPressed(row);
  }

  /** In the chosen row it would pass for typed, so there it waits for any question to be answered. */
  function workedOut(row: PriceRow): Ratio | null {
    const total = purchase && totalOf(purchase);
    if (!total || (row === chosen && readRow(otherRow(row), values, context).question)) return null;
    return row === 'unit' ? unitPriceOf(purchase) : ratioOf(round(ratioOf(total), logbook.currency.places));
  }

  function choicesFor(row: PriceRow, { meaning, question }: RowOutcome): Choice[] {
    if (!meaning || !question) return [];
    const inOtherUnits = unitsThatFit(meaning, values, context).map((volumeUnit) => ({
      label: formats.inUnit(volumeUnit).unitPrice(ratioOf(meaning.amount)),
      onPress: () => change({ volumeUnit }),
    }));
    const answers = question.map((answer) => ({
      label: meaningText(answer, unit, logbook),
      onPress() {
        change(afterAnswering(row, answer, values, context));
        setPressed(null);
      },
    }));
    const all = [...inOtherUnits, ...answers];
    // Half a number often looks odd, so a question with nothing else to offer waits for Save.
    return all.length > 1 || isSubmitted ? all : [];
  }

  const rowOf = (row: PriceRow) => {
    const isEntered = inUse.includes(row) || !hasVolume(values);
    const outcome = isEntered ? readRow(row, values, context) : {};
    const [price, choices] = [!isEntered && workedOut(row), choicesFor(row, outcome)];
    const text = isEntered ? textIn(row, values, context) : price ? formats.typedPrice(price) : '';
    const sign =
      (!outcome.question && outcome.meaning?.isInHundredths && logbook.currency.hundredthsSign) || formats.currency;
    const offersLast = row === 'unit' && text === '' && lastPrice !== '';
    const takeLast = () => change({ ...afterTyping(row, '', values), unit: null, usesLastPrice: true });
    return (
      <Fragment key={row}>
        <PriceRowField
          row={row}
          isChosen={row === chosen}
          hasInput={row === chosen || !hasVolume(values)}
          text={text}
          unit={row === 'total' ? formats.currency : `${sign}/${formats.volumeUnit}`}
          isWorkedOut={!isEntered}
          helper={outcome.isReread ? meaningText(outcome.meaning!, unit, logbook) : undefined}
          error={errors[row]?.message}
          button={
            offersLast
              ? {
                  label: t({
                    message: `Last ${{ price: lastPrice }}`,
                    comment: 'A button that enters the price paid last time.',
                  }),
                  accessibilityHint: t`Uses the last price per unit`,
                  onPress: takeLast,
                }
              : undefined
          }
          onChoose={() => choose(row)}
          onType={(typed) => change(afterTyping(row, typed, values))}
        />
        {choices.length > 0 && !errors[row] && <Detail weight="medium">{t`Which do you mean?`}</Detail>}
        {choices.length > 0 && <ChoiceChips choices={choices} />}
      </Fragment>
    );
  };

  return (
    <View role="radiogroup" aria-label={t`Entered as`} style={styles.rows}>
      {PRICE_ROWS.map(rowOf)}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.sm } });
