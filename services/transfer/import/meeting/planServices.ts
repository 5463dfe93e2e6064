import type { History } from '@/domain/log/history';
import { jumpBetween } from '@/domain/log/jumps';
import type { Service } from '@/domain/log/records';
import type { DistanceUnit } from '@/domain/numbers/units';
import { enteredFor } from '@/domain/service-book/serviceReadings';
import type { ListedRow } from '@/services/transfer/import/findings';
import type { ServiceArrival } from '@/services/transfer/import/records/makeServices';

const keyOf = ({ date, title, cost }: Service) => `${date} ${Number(cost) || title.toLowerCase()}`;

/** A file's services, less those that the vehicle already has on that date at that cost. `history` is as after the import. */
export function planServices(
  arrivals: readonly ServiceArrival[],
  held: readonly Service[],
  history: History,
  unit: DistanceUnit,
) {
  const unmatched = held.map(keyOf);
  const last = history.readings[history.readings.length - 1];
  const services: Service[] = [];
  const mended: ListedRow[] = [];
  for (const { service, odometerCell, ...row } of arrivals) {
    if (!service) continue;
    const twin = unmatched.indexOf(keyOf(service));
    if (twin >= 0) {
      unmatched.splice(twin, 1);
      continue;
    }
    // Every reminder would count from a reading that is too high.
    const reading = enteredFor(service);
    const jump = reading && last && jumpBetween(last, reading, unit);
    const isTooHigh = jump && (jump.isTypo || service.date <= last.date);
    if (isTooHigh) mended.push({ ...row, findings: [{ code: 'farOdometer', cell: odometerCell }] });
    if (row.findings.length > 0) mended.push(row);
    services.push(isTooHigh ? { ...service, odometer: null } : service);
  }
  const leftOut = arrivals
    .filter(({ service }) => !service)
    .map(({ line, values, findings }) => ({ line, values, findings }));
  return { services, leftOut, mended };
}
