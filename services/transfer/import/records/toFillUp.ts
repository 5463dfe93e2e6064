import { convertFillUp, convertUnitPrice, haveSameUnits } from '@/domain/log/conversion';
import { keepPositive, NO_PRICE, pricesFor, type Prices } from '@/domain/log/price';
import type { FillUp, Identity, Vehicle } from '@/domain/log/records';
import { amountProblem, dayProblem, TEXT_LIMITS, wellFormed } from '@/domain/log/validation';
import type { Day } from '@/domain/numbers/days';
import { exact, toDecimal, type Exact } from '@/domain/numbers/decimal';
import { ratioOf } from '@/domain/numbers/ratio';
import type { Units } from '@/domain/numbers/units';
import { pricesReadBack } from '@/services/transfer/export/prices';
import { isBlank, isGarbled } from '@/services/transfer/import/cells/cells';
import { lacksYear } from '@/services/transfer/import/cells/dates';
import { badDate, unusable, type RowFinding } from '@/services/transfer/import/findings';
import { joinNotes, type Entry, type LogFile } from '@/services/transfer/import/logFile';
import type { ValueRow } from '@/services/transfer/import/rows/readValues';
import type { ImportWords } from '@/services/transfer/import/words';
import { clip } from '@/utils/text';

/** The file that rows come from, and the words for what is added to them. */
export interface Source {
  readonly logFile: LogFile;
  readonly words: ImportWords;
}

/** Why a row cannot be a fill-up. */
export function problemWith({ entry, date, volume, isCutOff }: ValueRow, today: Day): RowFinding | undefined {
  if (isCutOff) return { code: 'cutOff' };
  if (!date && lacksYear(entry.date)) return { code: 'noYear', cell: entry.date };
  if (!date) return unusable('date', entry.date);
  const dateProblem = dayProblem(date, today);
  if (dateProblem) return badDate(dateProblem);
  return volume === null ? unusable('volume', entry.volume) : undefined;
}

const isPrice = (amount: Exact | null): amount is Exact => amount !== null && !amountProblem(amount, 'price');

/** The total is kept when there is one, and otherwise the price per unit. Our own export has both as they were. */
function pricesOf({ total, unitPrice, entry }: ValueRow, volume: Exact): Prices {
  if (entry.exported && total && unitPrice) return pricesReadBack(entry.exported.priceEntry, total, unitPrice, volume);
  if (isPrice(total)) return pricesFor('total', total, volume);
  const prices = isPrice(unitPrice) && pricesFor('unit', unitPrice, volume);
  return prices && exact(prices.totalCost!) > 0 ? prices : NO_PRICE;
}

/** Why a row's note cannot come along. */
export function problemWithNote({ entry: { note = '', exported } }: ValueRow): RowFinding | undefined {
  if (note.length > TEXT_LIMITS.importedNote) return { code: 'noteTooLong', most: TEXT_LIMITS.importedNote };
  return note && !exported && isGarbled(note) ? { code: 'noteGarbled' } : undefined;
}

/** One that is too long is cut short, and goes whole into the note. */
function nameIn(cell: string | undefined, { exported }: Entry): string | null {
  if (exported || !cell) return cell || null;
  const name = wellFormed(cell.replace(/\s+/g, ' '));
  return isBlank(name) || isGarbled(name) ? null : isTooLong(name) ? clip(name, TEXT_LIMITS.name - 1) : name;
}

const isTooLong = (name: string) => name.length > TEXT_LIMITS.name && Array.from(name).length > TEXT_LIMITS.name;

/** A fuel that the file gives as a code is named in the driver's language. */
export function fuelName(name: string | undefined, { logFile, words }: Source): string | undefined {
  return name && logFile.hasCodedFuels ? words.codedFuel(name) : name;
}

function noteOf(row: ValueRow, words: ImportWords): string | null {
  const { note, fuel, station } = row.entry;
  if (!note && !fuel && !station && row.mends.length === 0) return null;
  const originals = row.mends.flatMap(({ original }) =>
    original && !isGarbled(original.cell) ? [{ ...original, cell: original.cell.slice(0, 80) }] : [],
  );
  return (
    joinNotes(
      !problemWithNote(row) && (note ?? ''),
      ...[fuel, station].map(
        (name = '') => !row.entry.exported && isTooLong(name) && !isGarbled(name) && clip(name, TEXT_LIMITS.note),
      ),
      originals.length > 0 && words.noteOf(originals),
    ) || null
  );
}

/** For a row that has no problem. Its amounts are still in the file's units. */
export function toFillUp(row: ValueRow, identity: Identity, vehicleId: string, source: Source): FillUp {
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
    note: noteOf(row, source.words),
    fuel: nameIn(fuelName(entry.fuel, source), entry),
    station: nameIn(entry.station, entry),
    readingInFile:
      (row.mends.some(({ changesReading }) => changesReading) &&
        entry.odometer &&
        wellFormed(clip(entry.odometer, 24))) ||
      null,
    createdAt: identity.createdAt,
  };
}

/** What it takes to make a file's rows into one vehicle's records. */
export interface Target extends Source {
  /** Of the rows that do not name their own. */
  readonly fileUnits: Units;
  /** Shown by shared fill-ups. They outrank an export's headers, since the vehicle's units may have been corrected since. */
  readonly shownUnits: Partial<Units>;
  readonly vehicle: Vehicle;
}

/** In the vehicle's units. */
export function fillUpOf(row: ValueRow, identity: Identity, target: Target): FillUp {
  const { logFile, fileUnits, shownUnits, vehicle } = target;
  const { distanceUnit = fileUnits.distanceUnit, volumeUnit = fileUnits.volumeUnit } = row.entry;
  const units = { distanceUnit, volumeUnit, ...(row.entry.exported && shownUnits) };
  const priceUnit = logFile.priceUnits && !logFile.priceUnits.includes(volumeUnit) && logFile.priceUnits[0];
  const unitPrice =
    row.unitPrice && priceUnit && keepPositive(convertUnitPrice(ratioOf(row.unitPrice), priceUnit, volumeUnit));
  const read = toFillUp(unitPrice ? { ...row, unitPrice } : row, identity, vehicle.id, target);
  return haveSameUnits(units, vehicle) ? read : convertFillUp(read, units, vehicle);
}
