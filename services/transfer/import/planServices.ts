import { convertService } from '@/services/domain/conversion';
import { PLACES, toDecimal, toMoney, type Exact } from '@/services/domain/decimal';
import { jumpBetween } from '@/services/domain/doubts';
import type { History } from '@/services/domain/history';
import type { Service } from '@/services/domain/records';
import { enteredFor } from '@/services/domain/serviceReadings';
import { amountProblem, dayProblem, TEXT_LIMITS, wellFormed } from '@/services/domain/validation';
import { blankService } from '@/services/store/edits/reminders';
import { asDecimal, asThousands } from '@/utils/digits';
import { clip, dotted } from '@/utils/text';

import { isBlank, isGarbled, parseAmount } from './cells';
import { parseKnownDate, type DateOrder } from './dates';
import { badDate, unusable, type RowFinding } from './findings';
import type { ServiceEntry } from './logFile';
import type { ListedRow, PlanOptions } from './planVehicle';

/** Neither a reading nor a cost has three decimals. Null for a blank or a 0, which the apps write for none. */
function amountIn(cell: string, kind: 'odometer' | 'cost'): Exact | null {
  const digits = parseAmount(cell);
  const amount =
    digits &&
    (digits.mayBeThousands && (kind === 'odometer' || digits.mark === ',')
      ? asThousands(digits)
      : asDecimal(digits, PLACES));
  return amount && !amountProblem(amount, kind) ? amount : null;
}

const textIn = (cell: string, most: number) => (isGarbled(cell) ? '' : wellFormed(clip(cell, most - 1)));
const keyOf = ({ date, title, cost }: Service) => `${date} ${Number(cost) || title.toLowerCase()}`;

interface Options extends PlanOptions {
  readonly heldServices: readonly Service[];
  readonly dateOrder: DateOrder;
  /** The vehicle's, after the import. */
  readonly history: History;
}

/** Another app's services and expenses, less those that the vehicle already has on that date at that cost. */
export function planServices(entries: readonly ServiceEntry[], options: Options) {
  const { vehicle, fileUnits, heldServices, dateOrder, history, nextIdentity, today } = options;
  const unmatched = heldServices.map(keyOf);
  const last = history.readings[history.readings.length - 1];
  const services: Service[] = [];
  const [leftOut, mended]: [ListedRow[], ListedRow[]] = [[], []];
  for (const entry of entries) {
    const listed = (finding: RowFinding) => ({
      line: entry.line,
      values: dotted(...[entry.date, entry.title, entry.cost].map((cell) => clip(cell, 24))),
      findings: [finding],
    });
    const date = parseKnownDate(entry.date)?.[dateOrder];
    const problem = date ? dayProblem(date, today) : null;
    if (!date || problem) {
      leftOut.push(listed(problem ? badDate(problem) : unusable('date', entry.date)));
      continue;
    }
    const [odometer, cost] = [amountIn(entry.odometer, 'odometer'), amountIn(entry.cost, 'cost')];
    const read = {
      ...blankService(nextIdentity(), vehicle.id, date),
      title: textIn(entry.title, TEXT_LIMITS.name) || 'Service',
      odometer: odometer === null ? null : toDecimal(odometer),
      cost: cost === null ? null : toMoney(cost),
      note: textIn(entry.note, TEXT_LIMITS.importedNote) || null,
    };
    const service = convertService(read, fileUnits, vehicle);
    const twin = unmatched.indexOf(keyOf(service));
    if (twin >= 0) {
      unmatched.splice(twin, 1);
      continue;
    }
    // Every reminder would count from a reading that is too high.
    const reading = enteredFor(service);
    const jump = reading && last && jumpBetween(last, reading, vehicle.distanceUnit);
    const isTooHigh = jump && (jump.isTypo || date <= last.date);
    if (isTooHigh) mended.push(listed({ code: 'farOdometer', cell: entry.odometer }));
    if (!parseAmount(entry.cost) && !isBlank(entry.cost)) mended.push(listed(unusable('cost', entry.cost)));
    services.push(isTooHigh ? { ...service, odometer: null } : service);
  }
  return { services, leftOut, mended };
}
