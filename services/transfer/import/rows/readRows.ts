import type { Answers } from '@/services/transfer/import/answers';
import type { DateOrder } from '@/services/transfer/import/cells/dates';
import type { ColumnsStep } from '@/services/transfer/import/columns/readColumns';
import type { ImportContext } from '@/services/transfer/import/context';
import type { Remark } from '@/services/transfer/import/findings';
import { requireVolume, type LogFile, type ServiceEntry } from '@/services/transfer/import/logFile';
import type { Progress } from '@/services/transfer/import/progress';

import { readValues, type Ambiguities, type ValueRow } from './readValues';

/** The rows and services that a file gives one vehicle. */
export interface VehicleRows {
  /** What the file calls it, if anything. */
  readonly label: string;
  /** In the file's order. */
  readonly rows: readonly ValueRow[];
  readonly services: readonly ServiceEntry[];
}

export interface FileRows {
  readonly logFile: LogFile;
  readonly dateOrder: DateOrder;
  readonly vehicles: readonly VehicleRows[];
}

export interface RowsStep {
  readonly unclear: Ambiguities;
  readonly remarks: readonly Remark[];
  /** Null while anything about the columns or the values is unanswered. */
  readonly rows: FileRows | null;
}

const MOST_VEHICLES = 50;

/** In the order of first mention. Letter case makes no difference, and a service that names none is the first vehicle's. */
function groupByVehicle(rows: readonly ValueRow[], services: readonly ServiceEntry[]): VehicleRows[] {
  const groups = new Map<string, { label: string; rows: ValueRow[]; services: ServiceEntry[] }>();
  // Some sheets name the vehicle only where it changes.
  let label = rows.find(({ entry }) => entry.vehicle)?.entry.vehicle ?? '';
  for (const row of rows) {
    label = row.entry.vehicle || label;
    const key = label.toLowerCase();
    if (!groups.has(key)) groups.set(key, { label, rows: [], services: [] });
    groups.get(key)!.rows.push(row);
  }
  const all = [...groups.values()];
  for (const service of services) (groups.get(service.vehicle?.toLowerCase() ?? '') ?? all[0])?.services.push(service);
  return all;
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
  const { unclear, entries, order } = await readValues(logFile, { ...answers, totalPlaces, today }, progress);
  if (!entries || questions.some(({ chosen }) => !chosen)) return { unclear, remarks: [], rows: null };
  if (entries.length > 0 && entries.every(({ entry }) => entry.notFuel === 'electricity')) requireVolume('kWh');
  const vehicles = groupByVehicle(entries, logFile.services ?? []);
  if (vehicles.length > MOST_VEHICLES)
    return { unclear, remarks: [{ code: 'tooManyVehicles', most: MOST_VEHICLES }], rows: null };
  return { unclear, remarks: [], rows: { logFile, dateOrder: order!, vehicles } };
}
