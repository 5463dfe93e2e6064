import { byId, type Identity, type Vehicle } from '@/domain/log/records';
import type { Additions } from '@/domain/pairing/meeting';

import type { Answers } from './answers';
import { readColumns, type ColumnsStep } from './columns/readColumns';
import type { ImportContext } from './context';
import { importedBy, meetLog, withAdditions, type VehiclePreview } from './meeting/meetLog';
import { sliceOf, type Progress } from './progress';
import { isPeriodName } from './records/destination';
import { makeRecords, type RecordsStep } from './records/makeRecords';
import { readRows, type RowsStep } from './rows/readRows';
import type { Part } from './tables/readParts';

// An import is a line of steps, each with a folder of its own: bytes, tables, columns, rows, records, meeting the log.
// The first two run once: `readTexts` as the file is chosen, and `readParts` as the preview opens. The rest run here, again
// after each of the driver's answers. Nothing is stored until `useImport` commits the additions.

export interface PartPreview extends Omit<ColumnsStep, 'logFile'>, Omit<RowsStep, 'rows'>, Pick<RecordsStep, 'units'> {
  /** The vehicles that it can go into, with those that the file's earlier parts make. */
  readonly destinations: readonly Vehicle[];
  readonly vehicles: readonly VehiclePreview[];
  readonly isReady: boolean;
}

export interface Preview {
  readonly parts: readonly PartPreview[];
  /** Null while anything is unanswered. */
  readonly additions: Additions | null;
}

/** From one table to what it would add to the log. */
async function previewPart(
  part: Part,
  columns: ColumnsStep,
  answers: Answers,
  context: ImportContext,
  progress: Progress,
): Promise<PartPreview> {
  const { rows, unclear, remarks } = await readRows(columns, answers, context, sliceOf(progress, 0, 0.5));
  const records = await makeRecords(rows, part, answers, context, sliceOf(progress, 0.5, 1));
  const vehicles = meetLog(records.vehicles, context);
  return {
    ...columns,
    unclear,
    units: records.units,
    destinations: context.records.vehicles,
    vehicles,
    remarks: [...remarks, ...vehicles.flatMap((vehicle) => vehicle.remarks)],
    isReady: !columns.isWanted || (rows !== null && vehicles.every(({ isReady }) => isReady)),
  };
}

/** The ids keep the order in which they are made. */
function identitiesFrom({ id, createdAt }: Identity, part: number): () => Identity {
  let made = 0;
  return () => ({ id: `${id}-${String(part).padStart(2, '0')}${String(made++).padStart(6, '0')}`, createdAt });
}

/** Each part meets the log as the ones before it would leave it. The new records' ids and times follow from `identity`. */
export async function previewImport(
  file: readonly Part[],
  answers: readonly (Answers | undefined)[],
  { identity, ...given }: Pick<ImportContext, 'records' | 'locale' | 'words' | 'today'> & { identity: Identity },
  progress: Progress,
): Promise<Preview> {
  const { records: stored, locale, today } = given;
  const isOnlyPart = file.length === 1;
  const columns = file.map((part, i) => readColumns(part, answers[i] ?? {}, { locale, today, isOnlyPart }));
  // Services come last, so that they can go to the vehicle that the fuel goes to.
  const order = [...file.keys()].sort(
    (a, b) => Number(columns[a]!.holdsOnlyServices) - Number(columns[b]!.holdsOnlyServices),
  );
  const previews = new Map<number, PartPreview>();
  const previewed = (isWanted = (_part: Part) => true) =>
    [...previews].flatMap(([i, { vehicles }]) => (isWanted(file[i]!) ? vehicles : []));
  for (const i of order) {
    const records = withAdditions(stored, previewed());
    const earlier = previewed().flatMap(({ vehicle }) => byId(records.vehicles, vehicle.id) ?? []);
    const ofPeriods = byId(records.vehicles, previewed(({ name }) => isPeriodName(name)).pop()?.vehicle.id);
    const context = {
      ...given,
      records,
      earlier,
      ofPeriods,
      isOnlyPart,
      nextIdentity: identitiesFrom(identity, i),
    };
    const share = sliceOf(progress, previews.size / file.length, (previews.size + 1) / file.length);
    previews.set(i, await previewPart(file[i]!, columns[i]!, answers[i] ?? {}, context, share));
  }
  const parts = file.map((_, i) => previews.get(i)!);
  return { parts, additions: parts.every(({ isReady }) => isReady) ? importedBy(previewed()) : null };
}
