import { tankKindOf } from '@/domain/log/otherTanks';
import type { Answers } from '@/services/transfer/import/answers';
import type { ColumnsStep } from '@/services/transfer/import/columns/readColumns';
import type { ImportContext } from '@/services/transfer/import/context';
import type { Remark } from '@/services/transfer/import/findings';
import { requireVolume, type LogFile } from '@/services/transfer/import/logFile';
import type { Progress } from '@/services/transfer/import/progress';

import { readValues, type Ambiguities, type ValueRow } from './readValues';

/** The rows that a file gives one vehicle. */
export interface VehicleRows {
  /** What the file calls it, if anything. */
  readonly label: string;
  /** In the file's order. */
  readonly rows: readonly ValueRow[];
}

export interface FileRows {
  readonly logFile: LogFile;
  readonly vehicles: readonly VehicleRows[];
}

export interface RowsStep {
  readonly unclear: Ambiguities;
  readonly remarks: readonly Remark[];
  /** Null while anything about the columns or the values is unanswered. */
  readonly rows: FileRows | null;
}

const MOST_VEHICLES = 50;

/** In the order of first mention. Letter case makes no difference. */
function groupByVehicle(rows: readonly ValueRow[]): VehicleRows[] {
  const groups = new Map<string, { label: string; rows: ValueRow[] }>();
  // Some sheets name the vehicle only where it changes.
  let label = rows.find(({ entry }) => entry.vehicle)?.entry.vehicle ?? '';
  for (const row of rows) {
    label = row.entry.vehicle || label;
    const key = label.toLowerCase();
    if (!groups.has(key)) groups.set(key, { label, rows: [] });
    groups.get(key)!.rows.push(row);
  }
  return [...groups.values()];
}

/** Reads the cells as dates and amounts, and shares the rows out among the vehicles that they name. */
export async function readRows(
  { logFile, questions }: ColumnsStep,
  answers: Answers,
  { locale, today }: ImportContext,
  progress: Progress,
): Promise<RowsStep> {
  if (!logFile) return { unclear: { date: null, decimalSeparator: null }, remarks: [], rows: null };
  const totalPlaces = Math.max(locale.currency.places, 2);
  const { unclear, entries } = await readValues(logFile, { ...answers, totalPlaces, today }, progress);
  if (!entries || questions.some(({ chosen }) => !chosen)) return { unclear, remarks: [], rows: null };
  if (entries.length > 0 && entries.every(({ entry }) => tankKindOf(entry.fuel) === 'battery')) requireVolume('kWh');
  const vehicles = groupByVehicle(entries);
  if (vehicles.length > MOST_VEHICLES)
    return { unclear, remarks: [{ code: 'tooManyVehicles', most: MOST_VEHICLES }], rows: null };
  return { unclear, remarks: [], rows: { logFile, vehicles } };
}
