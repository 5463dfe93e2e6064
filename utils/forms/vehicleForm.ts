import { t } from '@lingui/core/macro';

import { exact, toDecimal } from '@/services/domain/decimal';
import type { Identity, Vehicle, VehicleDraft } from '@/services/domain/records';
import type { Units } from '@/services/domain/units';
import { TEXT_LIMITS } from '@/services/domain/validation';
import type { Locale } from '@/utils/locale';

import { readOptionalNumber, readText, shownAs, type FormReader, type ReportError } from './fields';

/** A damaged vehicle that is entered again starts without the unit that cannot be read. */
export type VehicleValues = Omit<VehicleDraft, keyof Identity | keyof Units | 'tankCapacity'> &
  Partial<Units> & { tankCapacity: string };

export function readVehicleName(text: string, report: ReportError, stored?: string): string | undefined {
  return readText(text, { max: TEXT_LIMITS.name, whenBlank: t`Enter a name`, stored }, report);
}

export function readCurrency(text: string, report: ReportError, stored?: string): string | undefined {
  return readText(text, { max: TEXT_LIMITS.currency, whenBlank: t`Enter a symbol, such as $ or EUR`, stored }, report);
}

/** The Vehicle editor's rules: what its fields start as, and how they are read. */
export function createVehicleForm(identity: Identity, stored: Partial<Vehicle> | undefined, locale: Locale) {
  const capacity = stored?.tankCapacity ? shownAs(exact(stored.tankCapacity), 'volume', locale) : undefined;
  const defaults: VehicleValues = {
    name: '',
    type: 'car',
    isRetired: false,
    ...locale.newVehicle(),
    ...(stored && { distanceUnit: undefined, volumeUnit: undefined }),
    ...stored,
    tankCapacity: capacity?.text ?? '',
    capacityTypedIn: null,
  };

  const read: FormReader<VehicleValues, VehicleDraft> = (values, errorOn) => {
    const name = readVehicleName(values.name, errorOn('name'), stored?.name);
    const currency = readCurrency(values.currency, errorOn('currency'), stored?.currency);
    const amount = readOptionalNumber(values.tankCapacity, 'volume', locale, errorOn('tankCapacity'), capacity);
    const chosen = <Name extends keyof Units>(field: Name) =>
      values[field] ?? errorOn(field)(t`Choose the unit that its fill-ups are in`);
    const [distanceUnit, volumeUnit] = [chosen('distanceUnit'), chosen('volumeUnit')];
    if (!distanceUnit || !volumeUnit || name === undefined || currency === undefined || amount === undefined)
      return undefined;
    return {
      ...values,
      ...identity,
      name,
      distanceUnit,
      volumeUnit,
      currency,
      tankCapacity: amount === null ? null : toDecimal(amount),
    };
  };

  return { defaults, read };
}
