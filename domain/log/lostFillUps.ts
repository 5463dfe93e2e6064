import { exact } from '@/domain/numbers/decimal';

import type { History } from './history';
import { findClash } from './placement';
import type { FillUp } from './records';
import { fillUpsOf } from './stops';

// Which fill-ups to mark as missed when others are lost to damage, so that no tank spans a loss.

/** The fill-ups of one vehicle that may follow a lost one directly: by its odometer, or else by its date. */
export function followersOf({ odometer, date, createdAt }: Partial<FillUp>, { stops }: History): FillUp[] {
  const rows = fillUpsOf(stops);
  if (odometer) return rows.filter((row) => row.odometer && exact(row.odometer) >= exact(odometer)).slice(0, 1);
  const day = date ?? createdAt?.slice(0, 10);
  return day ? [...rows.filter((row) => row.date === day), ...rows.filter((row) => row.date > day).slice(0, 1)] : [];
}

/** Whether a lost fill-up whose vehicle is unknown could have been this one's. */
export function mayBelongTo({ odometer, date }: Partial<FillUp>, history: History): boolean {
  return !odometer || !date || !findClash(history, { date, odometer: exact(odometer) });
}
