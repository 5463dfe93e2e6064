import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import type { PurchaseValues } from '@/services/forms/purchaseRules';

import { setValues } from './setValues';

const NAMES = ['date', 'volume', 'volumeUnit', 'price', 'priceEntry', 'unitPrice', 'chosenPrices'] as const;

/** The Fill-up editor's values for what was bought, and a way to change several at once. */
export function usePurchaseValues(): [PurchaseValues, (changes: Partial<PurchaseValues>) => void] {
  const form = useFormContext<PurchaseValues>();
  const { isSubmitted } = useFormState<PurchaseValues>();
  const [date, volume, volumeUnit, price, priceEntry, unitPrice, chosenPrices] = useWatch<PurchaseValues, typeof NAMES>(
    {
      name: NAMES,
    },
  );
  function change(changes: Partial<PurchaseValues>) {
    setValues(form, changes);
    if (isSubmitted) void form.trigger();
  }
  return [{ date, volume, volumeUnit, price, priceEntry, unitPrice, chosenPrices }, change];
}
