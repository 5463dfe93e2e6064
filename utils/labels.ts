import { msg, t } from '@lingui/core/macro';

import type { PriceEntry, TableName, VehicleType } from '@/services/domain/records';
import type { ReminderStatus } from '@/services/domain/reminders';
import type { EconomyUnit, Unit, Units } from '@/services/domain/units';

import { translated } from './translated';

export const UNIT_LABELS: Record<Unit | EconomyUnit, string> = translated({
  km: msg({ message: 'km', context: 'unit' }),
  mi: msg({ message: 'mi', context: 'unit' }),
  L: msg({ message: 'L', context: 'unit' }),
  galUS: msg({ message: 'US gal', context: 'unit' }),
  galUK: msg({ message: 'UK gal', context: 'unit' }),
  mpgUS: msg({ message: 'MPG (US)', context: 'unit' }),
  mpgUK: msg({ message: 'MPG (UK)', context: 'unit' }),
  l100km: msg({ message: 'L/100km', context: 'unit' }),
  kmL: msg({ message: 'km/L', context: 'unit' }),
});

/** For screen readers, which would spell the labels out. */
export const UNIT_WORDS: Record<EconomyUnit, string> = translated({
  mpgUS: msg`miles per US gallon`,
  mpgUK: msg`miles per UK gallon`,
  l100km: msg`litres per 100 kilometres`,
  kmL: msg`kilometres per litre`,
});

export const TYPE_LABELS: Record<VehicleType, string> = translated({
  car: msg`Car`,
  motorcycle: msg`Motorcycle`,
  scooter: msg`Scooter`,
  other: msg`Other`,
});

export const PRICE_ENTRY_LABELS: Record<PriceEntry, string> = translated({ unit: msg`Per unit`, total: msg`Total` });

export function hundredthsSign(currencyCode: string | null): string {
  return currencyCode === 'GBP' ? 'p' : currencyCode === 'USD' || currencyCode === 'CAD' ? '¢' : 'c';
}

export const STATUS_LABELS: Record<ReminderStatus, string> = translated({
  overdue: msg`Overdue`,
  dueSoon: msg`Due soon`,
  ok: msg({ message: 'OK', context: 'status of a reminder' }),
});

export const RECORD_LABELS: Record<TableName, string> = translated({
  vehicles: msg`Vehicle`,
  fillUps: msg`Fill-up`,
  reminders: msg`Reminder`,
  services: msg`Service`,
});

export const importableFiles = () =>
  t`A spreadsheet, or an export from Fuelio, Fuelly, Drivvo, Spritmonitor, Road Trip or LubeLogger`;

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
