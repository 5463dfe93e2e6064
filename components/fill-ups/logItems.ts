import type { History } from '@/domain/log/history';
import type { FillUp } from '@/domain/log/records';
import { fillUpsOf } from '@/domain/log/stops';
import { runsByMonth } from '@/domain/numbers/days';

export interface MonthItem {
  readonly id: string;
  readonly month: string;
}

export type LogItem = FillUp | MonthItem;

/** Newest first, under their months. A month can come twice in a restored log whose dates are out of order. */
export function logItemsOf({ stops }: History): LogItem[] {
  const items: LogItem[] = [];
  for (const run of runsByMonth(fillUpsOf(stops).reverse())) {
    items.push({ id: `month of ${run.items[0]!.id}`, month: run.month });
    for (const fillUp of run.items) items.push(fillUp);
  }
  return items;
}
