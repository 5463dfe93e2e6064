import type { Day } from '@/services/domain/days';
import { exact, toDecimal, type Exact } from '@/services/domain/decimal';
import { NO_PRICE, pricesFor, type Prices } from '@/services/domain/price';
import type { FillUp, Identity } from '@/services/domain/records';
import { amountProblem, dayProblem, TEXT_LIMITS } from '@/services/domain/validation';

import { pricesReadBack } from '../export/prices';

import { isGarbled } from './cells';
import { lacksYear } from './dates';
import { badDate, unusable, type RowFinding } from './findings';
import { joinNotes } from './logFile';
import type { ReadEntry } from './readEntries';

/** Why a row cannot be a fill-up. */
export function problemWith({ entry, date, volume, isCutOff }: ReadEntry, today: Day): RowFinding | undefined {
  if (isCutOff) return { code: 'cutOff' };
  if (!date && lacksYear(entry.date)) return { code: 'noYear', cell: entry.date };
  if (!date) return unusable('date', entry.date);
  const dateProblem = dayProblem(date, today);
  if (dateProblem) return badDate(dateProblem);
  return volume === null ? unusable('volume', entry.volume) : undefined;
}

const isPrice = (amount: Exact | null): amount is Exact => amount !== null && !amountProblem(amount, 'price');

/** The total is kept when there is one, and otherwise the price per unit. Our own export has both as they were. */
function pricesOf({ total, unitPrice, entry }: ReadEntry, volume: Exact): Prices {
  if (entry.exported && total && unitPrice) return pricesReadBack(entry.exported.priceEntry, total, unitPrice, volume);
  if (isPrice(total)) return pricesFor('total', total, volume);
  const prices = isPrice(unitPrice) && pricesFor('unit', unitPrice, volume);
  return prices && exact(prices.totalCost!) > 0 ? prices : NO_PRICE;
}

/** Why a row's note cannot come along. */
export function problemWithNote({ entry: { note = '', exported } }: ReadEntry): RowFinding | undefined {
  if (note.length > TEXT_LIMITS.importedNote) return { code: 'noteTooLong', most: TEXT_LIMITS.importedNote };
  return note && !exported && isGarbled(note) ? { code: 'noteGarbled' } : undefined;
}

/** It is stored, so its words are the same in every language. */
function noteOf(row: ReadEntry): string | null {
  const originals = row.mends.flatMap(({ original }) =>
    original && !isGarbled(original) ? [original.slice(0, 80)] : [],
  );
  return (
    joinNotes(
      !problemWithNote(row) && (row.entry.note ?? ''),
      originals.length > 0 && `In the file: ${originals.join(', ')}`,
    ) || null
  );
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
    note: noteOf(row),
    createdAt: identity.createdAt,
  };
}
