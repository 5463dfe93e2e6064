import { plural, t } from '@lingui/core/macro';

import { ofVehicle, type Records, type Vehicle } from '@/domain/log/records';
import { exact } from '@/domain/numbers/decimal';
import { createFormats } from '@/utils/formats';
import type { Locale } from '@/utils/locale';
import { sentences, shortName } from '@/utils/text';
import { shownVehicleNames } from '@/utils/vehicleNames';

import type { Question } from './question';

export function retirementNotice(vehicle: Pick<Vehicle, 'name' | 'isRetired'>): string {
  const name = shortName(vehicle.name);
  return vehicle.isRetired ? t`“${name}” retired` : t`“${name}” is back in use`;
}

export function deleteVehicleQuestion(
  vehicle: Vehicle,
  records: Records,
  locale: Locale,
): Question<'delete' | 'retire'> {
  const name = shownVehicleNames(records.vehicles).get(vehicle.id)!;
  const fillUpCount = ofVehicle(records.fillUps, vehicle.id).length;
  const fillUps = locale.count(fillUpCount, 'fill-up');
  const reminders = locale.count(ofVehicle(records.reminders, vehicle.id).length, 'reminder');
  const count = ofVehicle(records.services, vehicle.id).length;
  const n = locale.integer(count);
  const losses = sentences(
    t`Its ${fillUps} and ${reminders} will also be deleted.`,
    count > 0 &&
      plural(count, { one: `So will its history of ${n} service.`, other: `So will its history of ${n} services.` }),
  );
  const mayRetire = !vehicle.isRetired && fillUpCount + count > 0;
  return {
    title: t`Delete “${name}”?`,
    paragraphs: [
      { text: losses },
      ...(mayRetire ? [{ text: t`If you have sold it, retiring it keeps its log and stops its reminders.` }] : []),
    ],
    answers: [
      { key: 'delete', label: t`Delete`, look: 'danger' },
      ...(mayRetire ? [{ key: 'retire', label: t`Retire it instead` } as const] : []),
    ],
  };
}

/** Null unless the symbol changes on a vehicle that has money in its log. */
export function currencyQuestion(
  records: Records,
  before: Vehicle,
  { currency }: Pick<Vehicle, 'currency'>,
  locale: Locale,
): Question<'change'> | null {
  const amounts = [
    ...ofVehicle(records.services, before.id).map(({ cost }) => cost),
    ...ofVehicle(records.fillUps, before.id).map(({ totalCost }) => totalCost),
  ];
  const sample = amounts.filter((amount) => amount !== null).pop();
  if (currency === before.currency || !sample) return null;
  const money = (vehicle: Vehicle) => createFormats(locale, vehicle).money(exact(sample));
  return {
    title: t`Amounts are not converted`,
    paragraphs: [
      {
        text: t`Only the symbol changes, in this vehicle’s whole log: ${{ before: money(before) }} becomes ${{ after: money({ ...before, currency }) }}.`,
      },
    ],
    answers: [{ key: 'change', label: t`Change the symbol` }],
    dismiss: t`Go back`,
  };
}
