import type { Identity, Vehicle, VehicleDraft } from '@/domain/log/records';
import { exact, toDecimal } from '@/domain/numbers/decimal';
import type { Units } from '@/domain/numbers/units';
import type { Locale } from '@/utils/locale';
import { readOptionalNumber, readText, shownAs } from '@/utils/typedFields';

import type { FormReader } from './formReader';

/** A damaged vehicle that is entered again starts without the unit that cannot be read. */
export type VehicleValues = Omit<VehicleDraft, keyof Identity | keyof Units | 'tankCapacity'> &
  Partial<Units> & { tankCapacity: string };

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
    const name = readText(values.name, 'name', errorOn('name'), stored?.name);
    const currency = readText(values.currency, 'currency', errorOn('currency'), stored?.currency);
    const amount = readOptionalNumber(values.tankCapacity, 'volume', locale, errorOn('tankCapacity'), capacity);
    const chosen = <Name extends keyof Units>(field: Name) => values[field] ?? errorOn(field)({ code: 'noUnit' });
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
