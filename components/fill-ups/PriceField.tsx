import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Detail } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { ChoiceChips } from '@/components/base/ChoiceChips';
import { layout } from '@/components/base/layout';
import { Segments } from '@/components/base/Segments';
import { TextField } from '@/components/form/TextField';
import { useLogbook } from '@/contexts/LogbookContext';
import { totalOf, unitPriceOf, type Purchase } from '@/domain/log/price';
import { PRICE_ENTRIES, type PriceEntry } from '@/domain/log/records';
import { exact, type Exact } from '@/domain/numbers/decimal';
import { ratioOf } from '@/domain/numbers/ratio';
import type { VolumeUnit } from '@/domain/numbers/units';
import { usePurchaseValues } from '@/hooks/editors/usePurchaseValues';
import { ignoreErrors } from '@/services/forms/formReader';
import type { PurchaseChoice, PurchaseRules, PurchaseValues } from '@/services/forms/purchaseRules';
import type { Formats } from '@/utils/formats';
import { dotted } from '@/utils/text';
import { PRICE_ENTRY_LABELS } from '@/wording/labels';
import { priceChoiceText } from '@/wording/priceChoices';

function writePrice(entry: PriceEntry, amount: Exact, formats: Formats): string {
  return entry === 'total' ? t`Total ${{ amount: formats.money(amount) }}` : formats.unitPrice(ratioOf(amount));
}

/** The price that the field is not showing. */
function otherPrice(purchase: Purchase | undefined, shown: PriceEntry, formats: Formats): string | undefined {
  const total = purchase && totalOf(purchase);
  if (!total) return undefined;
  return shown === 'total' ? formats.unitPrice(unitPriceOf(purchase)!) : writePrice('total', total, formats);
}

/** One of a purchase's two prices, as the field would show it. */
function textFor(purchase: Purchase | undefined, entry: PriceEntry, formats: Formats): string {
  const total = purchase && totalOf(purchase);
  return total ? formats.typedPrice(entry === 'unit' ? unitPriceOf(purchase)! : ratioOf(total)) : '';
}

interface ChoicesProps {
  choices: PurchaseChoice[];
  unit: VolumeUnit;
  onChoose(values: Partial<PurchaseValues>): void;
}

function Choices({ choices, unit, onChoose }: ChoicesProps) {
  const { formats } = useLogbook();
  if (choices.length === 0) return null;
  return (
    <ChoiceChips
      choices={choices.map(({ values, label, isChosen }) => ({
        label: priceChoiceText(label, unit, formats),
        isChosen,
        onPress: () => onChoose(values),
      }))}
    />
  );
}

/** With a total and no volume, this gives the volume. */
function UnitPriceField({ rules }: { rules: PurchaseRules }) {
  const [values, change] = usePurchaseValues();
  const formats = rules.formatsFor(values);
  const { amount, isReread } = rules.understand('unitPrice', values);
  return (
    <>
      <TextField
        name="unitPrice"
        label={t`Price per unit`}
        caption={t`Per ${{ unit: formats.volumeUnit }}`}
        isInline
        inputMode="decimal"
        unit={`${formats.currency}/${formats.volumeUnit}`}
        value={rules.textOf('unitPrice', values).text}
        helper={amount && isReread ? formats.unitPrice(ratioOf(amount)) : undefined}
      />
      <Choices choices={rules.choicesFor('unitPrice', values)} unit={rules.unitOf(values)} onChoose={change} />
    </>
  );
}

/** The price as entered, with its toggle, the price derived from it and, if it can be read several ways, those. */
export function PriceField({ rules }: { rules: PurchaseRules }) {
  const [values, change] = usePurchaseValues();
  const { price, priceEntry } = values;
  const formats = rules.formatsFor(values);
  // Looking at a stored price's other form changes nothing in the form.
  const [lookingAt, setLookingAt] = useState<PriceEntry | null>(null);
  const isLooking = lookingAt !== null && rules.isStoredPrice(values);
  const shown = isLooking ? lookingAt : priceEntry;

  function enter(changes: Partial<PurchaseValues>) {
    setLookingAt(null);
    change(changes);
  }
  function toggle(to: PriceEntry) {
    if (rules.isStoredPrice(values)) setLookingAt(to === priceEntry ? null : to);
    else enter({ priceEntry: to });
  }

  const { amount, problem, isReread } = rules.understand('price', values);
  const choices = isLooking ? [] : rules.choicesFor('price', values);
  const isByMoney = rules.isByMoney(values) && !isLooking;
  const purchase = rules.readAsTyped(values, ignoreErrors);
  const buys = purchase ? t`Buys ${{ volume: formats.volume(exact(purchase.volume)) }}` : t`This gives the volume:`;
  const derived = dotted(
    amount && (isReread || (isLooking && !purchase)) ? writePrice(priceEntry, amount, formats) : null,
    isByMoney ? buys : otherPrice(purchase, shown, formats),
  );
  const lastPrice = rules.lastPriceText(values);

  return (
    <>
      <View>
        <TextField
          name="price"
          label={t`Price`}
          isInline
          isLarge
          inputMode="decimal"
          unit={shown === 'total' ? formats.currency : `${formats.currency}/${formats.volumeUnit}`}
          value={isLooking ? textFor(purchase, lookingAt, formats) : undefined}
          onType={() => isLooking && enter({ priceEntry: lookingAt })}
        />
        <View style={layout.ends}>
          <Segments
            label={t`Entered as`}
            look="quiet"
            options={PRICE_ENTRIES}
            labels={PRICE_ENTRY_LABELS}
            value={shown}
            onChange={toggle}
            isCompact
            maxScale={1.8}
            style={layout.shrink}
          />
          {price === '' && lastPrice ? (
            <Button
              label={t`Last ${{ price: lastPrice }}`}
              accessibilityHint={t`Uses the last price per unit`}
              look="plain"
              size="sm"
              onPress={() => enter({ priceEntry: 'unit', price: lastPrice })}
            />
          ) : (
            <Detail weight="medium" style={styles.derived}>
              {derived || (choices.length > 0 ? t`Which do you mean?` : !amount && !problem && t`No price`)}
            </Detail>
          )}
        </View>
        <Choices choices={choices} unit={rules.unitOf(values)} onChoose={enter} />
      </View>
      {isByMoney && <UnitPriceField rules={rules} />}
    </>
  );
}

const styles = StyleSheet.create({ derived: { flexGrow: 1, flexBasis: 100, textAlign: 'right' } });
