import { useRef } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Segments } from '@/components/base/Segments';
import { Suggestions } from '@/components/form/Suggestions';
import { TextField } from '@/components/form/TextField';
import { useLocale } from '@/contexts/LocaleContext';
import { useLogbook } from '@/contexts/LogbookContext';
import { exact } from '@/services/domain/decimal';
import { unitPriceOf } from '@/services/domain/price';
import { ratioOf } from '@/services/domain/ratio';
import { PRICE_ENTRIES, type PriceEntry } from '@/services/domain/records';
import { ignoreErrors } from '@/utils/forms/fields';
import type { FillUpForm, FillUpValues } from '@/utils/forms/fillUpForm';
import { PRICE_ENTRY_LABELS } from '@/utils/labels';
import { readTypedNumber } from '@/utils/typedNumber';

/** The price as entered, with its toggle, the price derived from it and, if it can be read two ways, both. */
export function PriceField({ rules }: { rules: FillUpForm }) {
  const locale = useLocale();
  const { vehicle, formats } = useLogbook();
  const { getValues, setValue, formState } = useFormContext<FillUpValues>();
  const { field: entry } = useController<FillUpValues, 'priceEntry'>({ name: 'priceEntry' });
  const [volume, price] = useWatch<FillUpValues, ['volume', 'price']>({ name: ['volume', 'price'] });
  const isTotal = entry.value === 'total';

  const setPrice = (text: string) =>
    setValue('price', text, { shouldDirty: true, shouldValidate: formState.isSubmitted });

  // What the driver has typed stays when the toggle moves, since it was probably typed under the wrong
  // heading. A price that the app put there gives way to its counterpart, so that the purchase stays the same.
  const filledIn = useRef(rules.defaults.price);
  function toggle(to: PriceEntry) {
    if (price === filledIn.current) {
      filledIn.current = rules.derivedPriceText(getValues()) ?? '';
      setPrice(filledIn.current);
    }
    entry.onChange(to);
  }

  const purchase = rules.readPurchase({ ...getValues(), volume, price, priceEntry: entry.value }, ignoreErrors);
  const derived =
    purchase &&
    (isTotal ? formats.unitPrice(unitPriceOf(purchase)) : `Total ${formats.money(exact(purchase.totalCost))}`);
  const typed = readTypedNumber(price, 'price', locale.decimalMark);
  const readings = 'ask' in typed ? typed.ask.map((amount) => locale.typed(ratioOf(amount), 3)) : null;

  return (
    <>
      <TextField
        name="price"
        label="Price"
        inputMode="decimal"
        unit={isTotal ? vehicle.currency : `${vehicle.currency}/${formats.volumeUnit}`}
        helper={
          readings
            ? 'Which do you mean?'
            : (derived ?? `The ${isTotal ? 'price per unit' : 'total'} is worked out for you`)
        }
        accessory={
          <Segments
            label="Entered as"
            options={PRICE_ENTRIES}
            labels={PRICE_ENTRY_LABELS}
            value={entry.value}
            onChange={toggle}
            style={styles.toggle}
          />
        }
      />
      {readings && <Suggestions options={readings} value={price} onPick={setPrice} />}
    </>
  );
}

const styles = StyleSheet.create({ toggle: { minWidth: 160 } });
