import type { FillUp } from '@/services/domain/records';
import type { Role, Stop } from '@/services/domain/stops';

export interface LogRow {
  readonly fillUp: FillUp;
  readonly stop: Stop;
  /** Fill-ups whose fuel counts together share a card. These mark its first and last row. */
  readonly opensCard: boolean;
  readonly closesCard: boolean;
}

function shareCard(a: Stop, b: Stop | undefined): boolean {
  if (a.tank || b?.tank) return a.tank === b?.tank;
  return a.role === b?.role && !a.isFull;
}

/** Newest first. */
export function logRows(stops: readonly Stop[]): LogRow[] {
  const rows: LogRow[] = [];
  for (let i = stops.length - 1; i >= 0; i--) {
    const stop = stops[i]!;
    const newest = stop.fillUps.length - 1;
    for (let j = newest; j >= 0; j--) {
      rows.push({
        fillUp: stop.fillUps[j]!,
        stop,
        opensCard: j === newest && !shareCard(stop, stops[i + 1]),
        closesCard: j === 0 && !shareCard(stop, stops[i - 1]),
      });
    }
  }
  return rows;
}

/** Why a stop shows no economy. */
export const ROLE_TEXT: Record<Exclude<Role, 'closesTank'>, string> = {
  baseline: 'Starting point',
  baselineAfterMissed: 'Starting point after a missed fill-up',
  beforeBaseline: 'Not counted: before the first full tank',
  inDroppedTank: 'Not counted: missed fill-up',
  inClosedTank: 'Counts toward the next full tank',
  inOpenTank: 'Counts toward the next full tank',
};
