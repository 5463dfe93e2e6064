import { exact, toDecimal } from '@/services/domain/decimal';
import type { Stamp, Vehicle } from '@/services/domain/records';
import type { Locale } from '@/utils/locale';

import { readOptionalNumber, readText, shownAs, type FormReader } from './fields';

export type VehicleValues = Omit<Vehicle, keyof Stamp | 'tankCapacity'> & { tankCapacity: string };

/** The Vehicle editor's rules: what its fields start as, and how they are read. */
export function createVehicleForm(stamp: Stamp, stored: Vehicle | undefined, locale: Locale) {
  const capacity = stored?.tankCapacity ? shownAs(exact(stored.tankCapacity), 'volume', locale) : undefined;
  const defaults: VehicleValues = {
    ...(stored ?? { name: '', type: 'car', ...locale.newVehicle() }),
    tankCapacity: capacity?.text ?? '',
  };

  const read: FormReader<VehicleValues, Vehicle> = (values, refuser) => {
    const name = readText(values.name, { max: 40, whenBlank: 'Enter a name', stored: stored?.name }, refuser('name'));
    const currency = readText(
      values.currency,
      { max: 3, whenBlank: 'Enter a symbol, such as $ or EUR', stored: stored?.currency },
      refuser('currency'),
    );
    const amount = readOptionalNumber(values.tankCapacity, 'volume', locale, refuser('tankCapacity'), capacity);
    if (name === undefined || currency === undefined || amount === undefined) return undefined;
    return { ...values, ...stamp, name, currency, tankCapacity: amount === null ? null : toDecimal(amount) };
  };

  return { defaults, read };
}
