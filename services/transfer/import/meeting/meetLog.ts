import { currencyOf, priceCeiling } from '@/domain/log/currencies';
import { approximateUnitPrice } from '@/domain/log/price';
import { ofVehicle, type FillUp, type Records, type Vehicle } from '@/domain/log/records';
import { sum, type Exact } from '@/domain/numbers/decimal';
import { additionsOf, meet, type Additions, type Meeting, type VehicleMeeting } from '@/domain/pairing/meeting';
import { preview } from '@/services/store/edit';
import { storeAdditions } from '@/services/store/edits/everything';
import type { ImportContext } from '@/services/transfer/import/context';
import type { ListedRow } from '@/services/transfer/import/findings';
import { listedRow, type Arrival, type IncomingVehicle } from '@/services/transfer/import/records/makeRecords';
import type { ServiceArrival } from '@/services/transfer/import/records/makeServices';
import { problemWithNote } from '@/services/transfer/import/records/toFillUp';
import type { Locale } from '@/utils/locale';

import { checkServices } from './checkServices';
import { dropContradictions } from './contradictions';
import { markGaps } from './markGaps';

/** What the importer has to say about one vehicle's rows, beside what comes of their meeting the log. */
export interface RowReport {
  readonly leftOut: readonly ListedRow[];
  readonly leftOutMoney: Exact;
  readonly mended: readonly ListedRow[];
  readonly repeats: number;
  /** Most of its rows are lost or in doubt, so the file may have been misread. */
  readonly isPoor: boolean;
}

export interface VehiclePreview
  extends VehicleMeeting, Pick<IncomingVehicle, 'label' | 'needsLastOdometer' | 'errors' | 'remarks'> {
  /** Null, like its meeting, until its readings can be worked out. */
  readonly report: RowReport | null;
  readonly isReady: boolean;
}

/** A file makes no vehicle that it would leave empty. */
export function importedBy(previews: readonly VehiclePreview[]): Additions {
  return additionsOf(
    previews.filter(({ isNew, meeting }) => !isNew || meeting?.fresh.some(({ isWanted }) => isWanted)),
  );
}

export const withAdditions = (records: Records, previews: readonly VehiclePreview[]) =>
  preview(records, storeAdditions(importedBy(previews)));

/** Unlike a doubt, this goes by the device's currency, since it only leads to a question. */
function areMostImpossible(fillUps: readonly FillUp[], vehicle: Vehicle, locale: Locale): boolean {
  const ceiling = priceCeiling(currencyOf(vehicle.currency, locale.currency), vehicle.volumeUnit);
  const priced = fillUps.filter(({ totalCost }) => totalCost !== null);
  return priced.filter((fillUp) => approximateUnitPrice(fillUp) > ceiling).length > priced.length / 2;
}

/** The rows that were changed on their way in, of those that arrive. */
function mendedAmong(
  arrivals: readonly Arrival[],
  services: readonly ServiceArrival[],
  { added }: Meeting,
): ListedRow[] {
  const ids = new Set<string | undefined>([...added.fillUps, ...added.services].map(({ id }) => id));
  const fillUps = arrivals.flatMap(({ row, fillUp }) => {
    if (row.mends.length === 0 && !row.entry.note) return [];
    const findings = row.mends.flatMap((mend) => mend.findings).concat(problemWithNote(row) ?? []);
    return findings.length > 0 && ids.has(fillUp?.id) ? [listedRow(row, findings)] : [];
  });
  return [...fillUps, ...services.filter(({ service, findings }) => findings.length > 0 && ids.has(service?.id))];
}

function previewVehicle(incoming: IncomingVehicle, records: Records, locale: Locale): VehiclePreview {
  const { vehicle, isNew, isOwnExport, said, arrivals } = incoming;
  if (!arrivals) return { ...incoming, meeting: null, report: null, isReady: false };
  const held = ofVehicle(records.fillUps, vehicle.id);
  const contradictions = dropContradictions(arrivals, held, incoming);
  const lostOn = markGaps(arrivals, incoming.logFile, held);
  const fillUps = arrivals.flatMap(({ fillUp }) => fillUp ?? []);
  const book = checkServices(incoming.services, [...held, ...fillUps], vehicle.distanceUnit);
  const services = book.flatMap(({ service }) => service ?? []);
  const saysPartial = arrivals.some(({ row }) => row.entry.isPartial !== undefined);
  const meeting = meet(
    { vehicle, fillUps, services, reminders: [], sourceId: null, saysPartial, lostOn, leads: 'mine' },
    records,
    said,
  );

  const asksCurrency =
    isNew && said.currency === undefined && !isOwnExport && areMostImpossible(fillUps, vehicle, locale);
  const errors = asksCurrency
    ? { ...incoming.errors, currency: { code: 'impossiblePrices' } as const }
    : incoming.errors;
  const lost = arrivals.filter(({ fillUp }) => !fillUp);
  const troubles = lost.length + contradictions + meeting.doubts.filter((doubt) => 'tank' in doubt).length;
  const isPoor = meeting.added.fillUps.length > 0 && !isOwnExport && troubles > Math.max(incoming.drivenCount / 2, 2);
  const report = {
    leftOut: [...incoming.leftOut, ...book.filter(({ service }) => !service)],
    leftOutMoney: sum(lost.map(({ row }) => row.total ?? 0)),
    mended: mendedAmong(arrivals, book, meeting),
    repeats: incoming.repeats,
    isPoor,
  };
  return {
    ...incoming,
    errors,
    meeting,
    report,
    isReady: Object.keys(errors).length === 0 && (!isPoor || !!said.acceptsLosses),
  };
}

/** Each vehicle meets the log as those before it would leave it. */
export function meetLog(incoming: readonly IncomingVehicle[], { records, locale }: ImportContext): VehiclePreview[] {
  const previews: VehiclePreview[] = [];
  for (const one of incoming) previews.push(previewVehicle(one, withAdditions(records, previews), locale));
  return previews;
}
