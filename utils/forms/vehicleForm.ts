import { exact, toDecimal } from '@/services/domain/decimal';
import type { Identity, Vehicle, VehicleDraft } from '@/services/domain/records';
import { TEXT_LIMITS } from '@/services/domain/validation';
import type { Locale } from '@/utils/locale';

import { readOptionalNumber, readText, shownAs, type FormReader, type ReportError } from './fields';

export type VehicleValues = Omit<VehicleDraft, keyof Identity | 'tankCapacity'> & { tankCapacity: string };

export function readVehicleName(text: string, report: ReportError, stored?: string): string | undefined {
  return readText(text, { max: TEXT_LIMITS.name, whenBlank: 'Enter a name', stored }, report);
}

/** The Vehicle editor's rules: what its fields start as, and how they are read. */
export function createVehicleForm(identity: Identity, stored: Partial<Vehicle> | undefined, locale: Locale) {
  const capacity = stored?.tankCapacity ? shownAs(exact(stored.tankCapacity), 'volume', locale) : undefined;
  const defaults: VehicleValues = {
    name: '',
    type: 'car',
    ...locale.newVehicle(),
    ...stored,
    tankCapacity: capacity?.text ?? '',
    capacityTypedIn: null,
  };

  const read: FormReader<VehicleValues, VehicleDraft> = (values, errorOn) => {
    const name = readVehicleName(values.name, errorOn('name'), stored?.name);
    const currency = readText(
      values.currency,
      { max: TEXT_LIMITS.currency, whenBlank: 'Enter a symbol, such as $ or EUR', stored: stored?.currency },
      errorOn('currency'),
    );
    const amount = readOptionalNumber(values.tankCapacity, 'volume', locale, errorOn('tankCapacity'), capacity);
    if (name === undefined || currency === undefined || amount === undefined) return undefined;
    return { ...values, ...identity, name, currency, tankCapacity: amount === null ? null : toDecimal(amount) };
  };

  return { defaults, read };
}
