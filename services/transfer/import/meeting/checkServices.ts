import { jumpBetween } from '@/domain/log/jumps';
import type { FillUp } from '@/domain/log/records';
import { readingsIn } from '@/domain/log/validation';
import { ascending } from '@/domain/numbers/order';
import type { DistanceUnit } from '@/domain/numbers/units';
import { enteredFor } from '@/domain/service-book/serviceReadings';
import type { ServiceArrival } from '@/services/transfer/import/records/makeServices';

/** A file's services, each without its reading if that is far past the vehicle's, since every reminder would count from it. */
export function checkServices(
  arrivals: readonly ServiceArrival[],
  fillUps: readonly FillUp[],
  unit: DistanceUnit,
): ServiceArrival[] {
  const last =
    arrivals.length > 0 &&
    readingsIn(fillUps)
      .sort((a, b) => ascending(a.odometer, b.odometer))
      .pop();
  return arrivals.map((arrival) => {
    const { service, odometerCell, findings } = arrival;
    const reading = service && enteredFor(service);
    const jump = reading && last && jumpBetween(last, reading, unit);
    if (!jump || !(jump.isTypo || service.date <= last.date)) return arrival;
    return {
      ...arrival,
      service: { ...service, odometer: null },
      findings: [{ code: 'farOdometer', cell: odometerCell }, ...findings],
    };
  });
}
