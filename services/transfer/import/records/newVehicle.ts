import type { Identity, Vehicle } from '@/domain/log/records';
import { ECONOMY_PARTS, type EconomyUnit, type Units } from '@/domain/numbers/units';
import type { ValueRow } from '@/services/transfer/import/rows/readValues';
import type { Locale } from '@/utils/locale';

/** The currencies that rows name, the commonest first. */
export function currenciesIn(rows: readonly ValueRow[]): string[] {
  const counts = new Map<string, number>();
  for (const { entry, total, unitPrice } of rows) {
    if (entry.currency && (total || unitPrice || entry.exported)) {
      counts.set(entry.currency, (counts.get(entry.currency) ?? 0) + 1);
    }
  }
  return [...counts].sort((a, b) => b[1] - a[1]).map(([currency]) => currency);
}

const SYMBOLS = new Map([
  ['EUR', '€'],
  ['GBP', '£'],
]);

/** How a vehicle would write a currency that a file names. */
export function symbolFor(currency: string, locale: Locale): string {
  const code = currency.toUpperCase();
  return code === locale.currency.code ? locale.currency.symbol : (SYMBOLS.get(code) ?? currency);
}

function economyUnitFor({ distanceUnit, volumeUnit }: Units, usual: EconomyUnit): EconomyUnit {
  if (distanceUnit === 'mi' && volumeUnit !== 'L') return volumeUnit === 'galUS' ? 'mpgUS' : 'mpgUK';
  if (ECONOMY_PARTS[usual].distanceUnit === distanceUnit && usual !== 'mpgUS') return usual;
  return distanceUnit === 'mi' ? 'mpgUK' : 'l100km';
}

interface Options {
  identity: Identity;
  name: string;
  fileUnits: Units;
  economyUnit: EconomyUnit | undefined;
  locale: Locale;
}

/** The vehicle to make for a file's rows: what they say of it, and the device's habits for the rest. */
export function newVehicleFor(
  rows: readonly ValueRow[],
  { identity, name, fileUnits, economyUnit, locale }: Options,
): Vehicle {
  const usual = locale.newVehicle();
  const { exported, volumeUnit = fileUnits.volumeUnit } = rows[0]!.entry;
  const distanceUnit = rows.find(({ entry }) => entry.distanceUnit)?.entry.distanceUnit ?? fileUnits.distanceUnit;
  const units = exported ? { distanceUnit, volumeUnit } : fileUnits;
  const [currency] = currenciesIn(rows);
  return {
    ...identity,
    name,
    type: exported?.type ?? 'car',
    distanceUnit: units.distanceUnit,
    volumeUnit: units.volumeUnit,
    economyUnit: economyUnit ?? economyUnitFor(units, usual.economyUnit),
    currency: currency && currency.length <= 4 ? (exported ? currency : symbolFor(currency, locale)) : usual.currency,
    tankCapacity: null,
    isRetired: false,
  };
}
