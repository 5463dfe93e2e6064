import { useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Detail } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { ChoiceChips } from '@/components/base/ChoiceChips';
import { layout } from '@/components/base/layout';
import { Segments } from '@/components/base/Segments';
import { TextField } from '@/components/form/TextField';
import { useLogbook } from '@/contexts/LogbookContext';
import type { Exact } from '@/services/domain/decimal';
import { totalOf, unitPriceOf, type Purchase } from '@/services/domain/price';
import { ratioOf } from '@/services/domain/ratio';
import { PRICE_ENTRIES, type PriceEntry } from '@/services/domain/records';
import { textScale } from '@/theme';
import type { Formats } from '@/utils/formats';
import { ignoreErrors } from '@/utils/forms/fields';
import type { FillUpForm, FillUpValues } from '@/utils/forms/fillUpForm';
import type { PriceValues } from '@/utils/forms/priceRules';
import { PRICE_ENTRY_LABELS } from '@/utils/labels';
import { dotted } from '@/utils/text';

const WATCHED = ['volume', 'price', 'priceEntry', 'priceAsTyped'] as const;
const TOGGLE_WIDTH = 140;

function writePrice(entry: PriceEntry, amount: Exact, formats: Formats): string {
  return entry === 'total' ? `Total ${formats.money(amount)}` : formats.unitPrice(ratioOf(amount));
}

/** The price that the field is not showing. */
function otherPrice(purchase: Purchase | undefined, shown: PriceEntry, formats: Formats): string | undefined {
  const total = purchase && totalOf(purchase);
  if (!total) return undefined;
  return shown === 'total' ? formats.unitPrice(unitPriceOf(purchase)!) : writePrice('total', total, formats);
}

/** The price as entered, with its toggle, the price derived from it and, if it can be read several ways, those. */
export function PriceField({ rules }: { rules: FillUpForm }) {
  const { formats } = useLogbook();
  const { setValue, trigger } = useFormContext<FillUpValues>();
  const { isSubmitted } = useFormState<FillUpValues>();
  const [volume, price, priceEntry, priceAsTyped] = useWatch<FillUpValues, typeof WATCHED>({ name: WATCHED });
  const values = { volume, price, priceEntry, priceAsTyped };
  // Looking at the derived price changes nothing in the form.
  const [lookingAt, setLookingAt] = useState<PriceEntry | null>(null);
  const shown = lookingAt ?? priceEntry;

  function enter(changes: Partial<PriceValues>) {
    setLookingAt(null);
    for (const [name, value] of Object.entries(changes))
      setValue(name as keyof PriceValues, value, { shouldDirty: true });
    if (isSubmitted) void trigger('price');
  }
  function toggle(to: PriceEntry) {
    if (to === priceEntry) setLookingAt(null);
    else if (rules.price.belongsUnderOther(values, rules.readVolume(volume, ignoreErrors()))) enter({ priceEntry: to });
    else setLookingAt(to);
  }

  const { amount, readings, isConverted } = rules.price.understand(values);
  const purchase = rules.readPurchase(values, ignoreErrors);
  const isEnteredHidden = isConverted && !lookingAt;
  const derived = dotted(
    amount && (isEnteredHidden || (lookingAt && !purchase)) ? writePrice(priceEntry, amount, formats) : null,
    otherPrice(purchase, shown, formats),
  );
  const { lastPrice } = rules.price;
  const toggleWidth = TOGGLE_WIDTH * Math.min(textScale(), 1.8);

  return (
    <View>
      <TextField
        name="price"
        label="Price"
        isInline
        isLarge
        inputMode="decimal"
        unit={shown === 'total' ? formats.currency : `${formats.currency}/${formats.volumeUnit}`}
        value={lookingAt ? rules.price.textFor(purchase, lookingAt) : undefined}
        onType={() => lookingAt && enter({ priceEntry: lookingAt })}
      />
      <View style={layout.ends}>
        <Segments
          label="Entered as"
          look="quiet"
          options={PRICE_ENTRIES}
          labels={PRICE_ENTRY_LABELS}
          value={shown}
          onChange={toggle}
          width={toggleWidth}
          maxScale={1.8}
          style={{ width: toggleWidth }}
        />
        {price === '' && lastPrice ? (
          <Button
            label={`Last ${lastPrice}`}
            accessibilityHint="Uses the last price per unit"
            look="plain"
            size="sm"
            onPress={() => enter({ priceEntry: 'unit', price: lastPrice })}
          />
        ) : (
          <Detail weight="medium" style={styles.derived}>
            {derived || (readings.length > 0 ? 'Which do you mean?' : amount === null && 'No price')}
          </Detail>
        )}
      </View>
      {readings.length > 0 && !lookingAt && (
        <ChoiceChips
          choices={readings.map((reading) => ({
            label: reading.label,
            isChosen: reading.values.priceAsTyped === priceAsTyped,
            onPress: () => enter(reading.values),
          }))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ derived: { flexGrow: 1, flexBasis: 100, textAlign: 'right' } });
