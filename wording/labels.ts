import { msg, t } from '@lingui/core/macro';

import type { NameField } from '@/domain/log/names';
import type { PriceRow } from '@/domain/log/priceMeanings';
import type { TableName, VehicleType } from '@/domain/log/records';
import type { Units } from '@/domain/numbers/units';
import type { ReminderStatus } from '@/domain/service-book/reminders';
import { translated } from '@/utils/translated';
import { UNIT_LABELS } from '@/utils/unitLabels';

export const TYPE_LABELS: Record<VehicleType, string> = translated({
  car: msg`Car`,
  motorcycle: msg`Motorcycle`,
  scooter: msg`Scooter`,
  other: msg`Other`,
});

export const PRICE_ROW_LABELS: Record<PriceRow, string> = translated({
  unit: msg({ message: 'Per unit', comment: 'The price of one litre or gallon.' }),
  total: msg`Total`,
});

export const STATUS_LABELS: Record<ReminderStatus, string> = translated({
  overdue: msg`Overdue`,
  dueSoon: msg`Due soon`,
  ok: msg({ message: 'OK', context: 'status of a reminder' }),
});

export const RECORD_LABELS: Record<TableName, string> = translated({
  vehicles: msg`Vehicle`,
  fillUps: msg`Fill-up`,
  reminders: msg`Reminder`,
  services: msg({ message: 'Service', comment: 'Work done on a vehicle, or another cost such as insurance.' }),
});

export const importableFiles = () =>
  t`A spreadsheet, or an export from Fuelio, Fuelly, Drivvo, Spritmonitor, Road Trip, Simply Auto or LubeLogger`;

/** "a", "a and b", "a, b and c" */
export function listed(items: readonly string[]): string {
  if (items.length < 2) return items[0] ?? '';
  const others = items.slice(0, -1).reduce((first, second) => t`${first}, ${second}`);
  return t`${others} and ${{ last: items[items.length - 1]! }}`;
}

/** "km and L" */
export const unitsText = ({ distanceUnit, volumeUnit }: Units) =>
  listed([UNIT_LABELS[distanceUnit], UNIT_LABELS[volumeUnit]]);

export const labelled = (label: string, value: string) => t`${label}: ${value}`;

export const NAME_LABELS: Record<NameField, string> = translated({
  fuel: msg({ message: 'Fuel', context: 'which kind, such as diesel' }),
  station: msg`Station`,
});

export const usualFuels = () =>
  t({
    message: 'Regular, Premium, Diesel, E85',
    comment: 'The usual fuels at this language’s pumps, with a comma and a space between them.',
  }).split(', ');
