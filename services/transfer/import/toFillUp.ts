import type { Day } from '@/services/domain/days';
import { exact, toDecimal, toMoney, type Exact } from '@/services/domain/decimal';
import { NO_PRICE, pricesFor, type Prices } from '@/services/domain/price';
import type { FillUp, Identity } from '@/services/domain/records';
import { amountProblem, dayProblem, TEXT_LIMITS } from '@/services/domain/validation';
import { clip } from '@/utils/text';

import { isGarbled } from './cells';
import { lacksYear } from './dates';
import type { ReadEntry } from './readEntries';

function unusable(what: string, cell: string | undefined): string {
  return cell ? `“${clip(cell, 24)}” is no usable ${what}` : `No ${what}`;
}

/** Why a row cannot be a fill-up, by the rules that the editor has. */
export function problemWith(row: ReadEntry, countsBack: boolean, today: Day): string | undefined {
  const { entry, date, odometer, volume } = row;
  if (row.isCutOff) return 'The file stops in the middle of this row';
  if (!date && lacksYear(entry.date)) return `“${entry.date}” has no year. Show years in the sheet, and save it again`;
  if (!date) return unusable('date', entry.date);
  const dateProblem = dayProblem(date, today);
  if (dateProblem) return `The date is ${dateProblem}`;
  const hasNoReading = entry.exported && entry.odometer === '';
  if (!hasNoReading && (odometer === null || amountProblem(odometer, 'odometer'))) {
    return countsBack ? unusable('trip', entry.trip) : unusable('odometer', entry.odometer);
  }
  return volume === null || amountProblem(volume, 'volume') ? unusable('volume', entry.volume) : undefined;
}

const isPrice = (amount: Exact | null): amount is Exact => amount !== null && !amountProblem(amount, 'price');

/** The total is kept when there is one, and otherwise the price per unit. Our own export has both as they were. */
function pricesOf({ total, unitPrice, entry }: ReadEntry, volume: Exact): Prices {
  if (entry.exported && total && unitPrice) {
    return { priceEntry: entry.exported.priceEntry, pricePerUnit: toMoney(unitPrice), totalCost: toMoney(total) };
  }
  if (isPrice(total)) return pricesFor('total', total, volume);
  const prices = isPrice(unitPrice) && pricesFor('unit', unitPrice, volume);
  return prices && exact(prices.totalCost!) > 0 ? prices : NO_PRICE;
}

/** Why a row's note cannot come along. */
export function problemWithNote({ entry: { note = '', exported } }: ReadEntry): string | undefined {
  if (note.length > TEXT_LIMITS.importedNote) return 'Only its note, which is over 10,000 characters';
  const garbled = 'Only its note, which is garbled. Save the file as “CSV UTF-8” to keep it';
  return note && !exported && isGarbled(note) ? garbled : undefined;
}

/** For a row that has no problem. Its amounts are still in the file's units. */
export function toFillUp(row: ReadEntry, identity: Identity, vehicleId: string): FillUp {
  const { entry } = row;
  const { priceEntry, pricePerUnit, totalCost } = pricesOf(row, row.volume!);
  return {
    id: identity.id,
    vehicleId,
    date: row.date!,
    odometer: row.odometer === null ? null : toDecimal(row.odometer),
    volume: toDecimal(row.volume!),
    pricePerUnit,
    totalCost,
    priceEntry,
    isPartial: entry.isPartial ?? false,
    missedBefore: entry.missedBefore ?? false,
    isConfirmed: entry.exported?.isConfirmed ?? false,
    note: (!problemWithNote(row) && entry.note) || null,
    createdAt: identity.createdAt,
  };
}
