import { convertService } from '@/domain/log/conversion';
import type { Service } from '@/domain/log/records';
import { amountProblem, dayProblem, TEXT_LIMITS, wellFormed } from '@/domain/log/validation';
import { PLACES, toDecimal, toMoney, type Exact } from '@/domain/numbers/decimal';
import { blankService } from '@/services/store/edits/reminders';
import { isBlank, isGarbled, parseAmount } from '@/services/transfer/import/cells/cells';
import { parseKnownDate, type DateOrder } from '@/services/transfer/import/cells/dates';
import type { ImportContext } from '@/services/transfer/import/context';
import { badDate, unusable, type ListedRow } from '@/services/transfer/import/findings';
import type { ServiceEntry } from '@/services/transfer/import/logFile';
import { asDecimal, asThousands } from '@/utils/digits';
import { clip, dotted } from '@/utils/text';

import type { Target } from './toFillUp';

/** Neither a reading nor a cost has three decimals. Null for a blank or a 0, which the apps write for none. */
function amountIn(cell: string, kind: 'odometer' | 'cost'): Exact | null {
  const digits = parseAmount(cell);
  const amount =
    digits &&
    (digits.mayBeThousands && (kind === 'odometer' || digits.separator === ',')
      ? asThousands(digits)
      : asDecimal(digits, PLACES));
  return amount && !amountProblem(amount, kind) ? amount : null;
}

const textIn = (cell: string, most: number) => (isGarbled(cell) ? '' : wellFormed(clip(cell, most - 1)));

/** A service on its way in. One with no `service` cannot be stored, for the reason in `findings`. */
export interface ServiceArrival extends ListedRow {
  readonly service?: Service;
  readonly odometerCell: string;
}

export function makeService(
  entry: ServiceEntry,
  dateOrder: DateOrder,
  { vehicle, fileUnits }: Target,
  { today, nextIdentity }: ImportContext,
): ServiceArrival {
  const values = dotted(...[entry.date, entry.title, entry.cost].map((cell) => clip(cell, 24)));
  const row = { line: entry.line, values, odometerCell: entry.odometer };
  const date = parseKnownDate(entry.date)?.[dateOrder];
  const problem = date ? dayProblem(date, today) : null;
  if (!date || problem) return { ...row, findings: [problem ? badDate(problem) : unusable('date', entry.date)] };
  const [odometer, cost] = [amountIn(entry.odometer, 'odometer'), amountIn(entry.cost, 'cost')];
  const read = {
    ...blankService(nextIdentity(), vehicle.id, date),
    title: textIn(entry.title, TEXT_LIMITS.name) || 'Service',
    odometer: odometer === null ? null : toDecimal(odometer),
    cost: cost === null ? null : toMoney(cost),
    note: textIn(entry.note, TEXT_LIMITS.importedNote) || null,
  };
  const findings = parseAmount(entry.cost) || isBlank(entry.cost) ? [] : [unusable('cost', entry.cost)];
  return { ...row, findings, service: convertService(read, fileUnits, vehicle) };
}
