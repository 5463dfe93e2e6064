import type { History } from '@/domain/log/history';
import type { FillUp } from '@/domain/log/records';
import { fillUpsOf } from '@/domain/log/stops';
import { monthOf } from '@/domain/numbers/days';

export interface MonthItem {
  readonly id: string;
  readonly month: string;
}

export type LogItem = FillUp | MonthItem;

/** Newest first, under their months. A month can come twice in a restored log whose dates are out of order. */
export function logItemsOf({ stops }: History): LogItem[] {
  const fillUps = fillUpsOf(stops);
  const items: LogItem[] = [];
  let month = '';
  for (let i = fillUps.length - 1; i >= 0; i--) {
    const fillUp = fillUps[i]!;
    if (monthOf(fillUp.date) !== month) {
      month = monthOf(fillUp.date);
      items.push({ id: `month of ${fillUp.id}`, month });
    }
    items.push(fillUp);
  }
  return items;
}
