import type { DateCell } from '@/services/transfer/import/cells/dates';
import type { Entry } from '@/services/transfer/import/logFile';
import type { Digits } from '@/utils/digits';

interface Parsed {
  readonly entry: Entry;
  readonly date: DateCell | null;
  readonly odometer: Digits | null;
  readonly volume: Digits | null;
}

const TOTALS =
  /^(grand |sub ?)?(totals?|totale|totaal|sum|summe|summa|somme|gesamt|zwischensumme|average|avg|mean|moyenne|min|max|toplam)\b|^итого|^合計/i;

const volumeOf = ({ volume }: Parsed) => (volume ? Number(`${volume.integer}.${volume.fraction}`) : 0);

/** Gives a test, for each row in turn, of whether it adds up others: it says so, or its volume is the sum of those above it. */
export function totalsFinder() {
  let [all, sinceLast, count] = [0, 0, 0];
  return (row: Parsed, cells: readonly string[]): boolean => {
    const { date, odometer, entry } = row;
    const volume = volumeOf(row);
    const isSum = count > 0 && volume > 0 && [all, sinceLast].some((sum) => Math.abs(sum - volume) <= 0.06);
    const isLabelled = () => cells.some((cell) => cell !== entry.note && TOTALS.test(cell));
    const isTotals = date
      ? isSum && count > 1 && !odometer && (entry.odometer !== undefined || cells.some((cell) => TOTALS.test(cell)))
      : TOTALS.test(entry.date) ||
        (!odometer && isLabelled()) ||
        (isSum && (count > 1 ? !odometer || isLabelled() : !odometer && entry.date !== ''));
    if (isTotals) sinceLast = 0;
    else if (volume > 0) [all, sinceLast, count] = [all + volume, sinceLast + volume, count + 1];
    return isTotals;
  };
}
