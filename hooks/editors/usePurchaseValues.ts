import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import type { PurchaseValues } from '@/services/forms/priceRows';

import { setValues } from './setValues';

const NAMES = [
  'date',
  'fuel',
  'volume',
  'volumeUnit',
  'unit',
  'total',
  'typedRow',
  'usesLastPrice',
  'answered',
] as const;

/** The Fill-up editor's values for what was bought, and a way to change several at once. */
export function usePurchaseValues(): [PurchaseValues, (changes: Partial<PurchaseValues>) => void] {
  const form = useFormContext<PurchaseValues>();
  const { isSubmitted } = useFormState<PurchaseValues>();
  const [date, fuel, volume, volumeUnit, unit, total, typedRow, usesLastPrice, answered] = useWatch<
    PurchaseValues,
    typeof NAMES
  >({ name: NAMES });
  function change(changes: Partial<PurchaseValues>) {
    setValues(form, changes);
    if (isSubmitted) void form.trigger();
  }
  return [{ date, fuel, volume, volumeUnit, unit, total, typedRow, usesLastPrice, answered }, change];
}
