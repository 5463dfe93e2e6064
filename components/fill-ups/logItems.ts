import type { History } from '@/services/domain/history';
import type { Months } from '@/services/domain/periods';
import type { FillUp } from '@/services/domain/records';
import type { Role } from '@/services/domain/stops';

export interface MonthItem {
  readonly id: string;
  readonly month: string;
}

export type LogItem = FillUp | MonthItem;

/** Newest first, under their months. A month can come twice in a restored log whose dates are out of order. */
export function logItemsOf({ ledger: { fillUps } }: History, months: Months): LogItem[] {
  const stretches = [...months.values()].flatMap(({ name, stretches }) =>
    stretches.map((stretch) => ({ name, ...stretch })),
  );
  const items: LogItem[] = [];
  for (const { name, from, to } of stretches.sort((a, b) => b.from - a.from)) {
    items.push({ id: `month of ${fillUps[from]!.id}`, month: name });
    for (let i = to - 1; i >= from; i--) items.push(fillUps[i]!);
  }
  return items;
}

const ROLE_TEXT: Partial<Record<Role, string>> = {
  baseline: 'Starting point',
  baselineAfterMissed: 'Starting point after a missed fill-up',
  beforeBaseline: 'Not counted: before the first full tank',
  inDroppedTank: 'Not counted: missed fill-up',
  inOpenTank: 'Counts toward the next full tank',
};

/** Why a row shows no economy, where that needs saying. What holds for a run of rows is said on its first. */
export function reasonOf(history: History, fillUp: FillUp): string | undefined {
  const { newest, to, role, isFull } = history.stopOf(fillUp)!;
  if (fillUp !== newest) return 'Same odometer as the row above';
  return isFull || history.stopAt(to)?.role !== role ? ROLE_TEXT[role] : undefined;
}
