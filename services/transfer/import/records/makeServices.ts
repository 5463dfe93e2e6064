import { convertService } from '@/domain/log/conversion';
import { measuredTank, namesOtherTank, tankKindOf, type TankKind } from '@/domain/log/otherTanks';
import { pricesFor, totalOf } from '@/domain/log/price';
import { blankService, type Service } from '@/domain/log/records';
import { amountProblem, dayProblem, TEXT_LIMITS, wellFormed, type AmountKind } from '@/domain/log/validation';
import { toDecimal, toMoney, type Exact } from '@/domain/numbers/decimal';
import { UNITS } from '@/services/transfer/export/format';
import { isBlank, isGarbled } from '@/services/transfer/import/cells/cells';
import type { ImportContext } from '@/services/transfer/import/context';
import { badDate, unusable, type ListedRow, type RowFinding } from '@/services/transfer/import/findings';
import { joinNotes, type Entry } from '@/services/transfer/import/logFile';
import type { ValueRow } from '@/services/transfer/import/rows/readValues';
import { clip, dotted } from '@/utils/text';

import { fuelName, type Target } from './toFillUp';

/** A row's fuel: as it is named, or as a note of that one word names it. */
export function fuelNamedBy({ fuel, note }: Entry): string | undefined {
  return fuel || (namesOtherTank(note) ? note : undefined);
}

/** The rows that are expenses: services, and fuel that went into another tank, unless the log already holds it as a fill-up. */
export function expensesAmong(rows: readonly ValueRow[], isHeld: (row: ValueRow) => boolean): Set<ValueRow> {
  const kinds = new Map<string | undefined, TankKind>();
  function kindOf({ entry }: ValueRow): TankKind {
    const fuel = fuelNamedBy(entry);
    if (!kinds.has(fuel)) kinds.set(fuel, tankKindOf(fuel));
    // Whatever it holds, an app's second tank is the other of the two.
    return entry.tank === 'second' && kinds.get(fuel) === 'liquid' && hasOneLiquid ? 'gas' : kinds.get(fuel)!;
  }
  const fuel = rows.filter(({ entry }) => entry.expense === undefined && !entry.exported);
  const hasOneLiquid = fuel.some(({ entry }) => !entry.tank && tankKindOf(entry.fuel) === 'liquid');
  const measured = measuredTank(
    fuel.map((row) => [kindOf(row), row.entry.tank === 'otherUnit' ? 0 : Number(row.volume)] as const),
  );
  const inOtherTank = fuel.filter(
    (row) => (kindOf(row) !== measured || row.entry.tank === 'otherUnit') && (row.volume || row.total) && !isHeld(row),
  );
  return new Set([...rows.filter(({ entry }) => entry.expense !== undefined), ...inOtherTank]);
}

const textIn = (cell: string | undefined, most: number) =>
  !cell || isGarbled(cell) ? '' : wellFormed(clip(cell, most - 1));

/** A service on its way in. One with no `service` cannot be stored, for the reason in `findings`. */
export interface ServiceArrival extends ListedRow {
  readonly service?: Service;
  readonly odometerCell: string;
}

/** Other apps write 0 for no reading and no cost. `isAmongFuel` says that the driver may not expect it to be a service. */
export function makeService(
  row: ValueRow,
  isAmongFuel: boolean,
  target: Target,
  { today, nextIdentity }: ImportContext,
): ServiceArrival {
  const { vehicle, fileUnits, words } = target;
  const { entry, date, volume, unitPrice } = row;
  const { expense, exported, distanceUnit = fileUnits.distanceUnit } = entry;
  const title = expense ?? fuelName(fuelNamedBy(entry), target);
  const listed = {
    line: row.line,
    values: dotted(...[entry.date, title, entry.total].map((cell) => cell && clip(cell, 24))),
    odometerCell: entry.odometer ?? '',
  };
  const problem = date ? dayProblem(date, today) : null;
  if (!date || problem) return { ...listed, findings: [problem ? badDate(problem) : unusable('date', entry.date)] };
  const usable = (amount: Exact | null, kind: AmountKind) =>
    amount !== null && (amount || exported) && !amountProblem(amount, kind) ? amount : null;
  const odometer = exported?.borrowsOdometer ? null : usable(row.odometer, 'odometer');
  const cost = usable(row.total ?? (volume && unitPrice && totalOf(pricesFor('unit', unitPrice, volume))), 'cost');
  const amount =
    !!volume &&
    [toDecimal(volume), entry.tank !== 'otherUnit' && UNITS[entry.volumeUnit ?? fileUnits.volumeUnit]]
      .filter(Boolean)
      .join(' ');
  const read = {
    ...blankService(nextIdentity(), vehicle.id, date),
    title: (exported ? title : textIn(title, TEXT_LIMITS.name)) || words.untitledExpense,
    odometer: odometer === null ? null : toDecimal(odometer),
    borrowsOdometer: !!exported?.borrowsOdometer,
    cost: cost === null ? null : toMoney(cost),
    note:
      (exported
        ? entry.note
        : joinNotes(amount, entry.note !== title && textIn(entry.note, TEXT_LIMITS.importedNote))) || null,
  };
  const findings: RowFinding[] = [
    ...(isAmongFuel ? [{ code: expense === undefined ? 'otherTank' : 'expense' } as const] : []),
    ...(row.total === null && !isBlank(entry.total) ? [unusable('cost', entry.total)] : []),
  ];
  return { ...listed, findings, service: convertService(read, { ...fileUnits, distanceUnit }, vehicle) };
}
