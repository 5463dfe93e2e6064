import { staysConfirmed } from '@/services/domain/confirmation';
import { leavingMarkBehind, marksToClear, successorOf } from '@/services/domain/marks';
import { paymentsMovedWith } from '@/services/domain/placement';
import { byId, type FillUp } from '@/services/domain/records';
import { odometerOf } from '@/services/domain/stops';
import { applyChanges, put, remove } from '@/services/storage/changes';

import { historyOf } from '../derive';
import type { Edit } from '../edit';

/** Around every edit of fill-ups: it withdraws the confirmation of any whose numbers the edit changes. */
export function recheckingConfirmed(edit: Edit): Edit {
  return (records) => {
    const changes = edit(records);
    const confirmed = new Map(records.fillUps.filter((row) => row.isConfirmed).map((row) => [row.id, row]));
    if (confirmed.size === 0) return changes;
    const after = applyChanges(records, changes);
    const lapsed = after.fillUps.filter((row) => {
      const was = row.isConfirmed && confirmed.get(row.id);
      return was && !staysConfirmed(was, historyOf(records, was.vehicleId), row, historyOf(after, row.vehicleId));
    });
    return [...changes, ...changeFillUps(lapsed, { isConfirmed: false })(after)];
  };
}

function changeFillUps(targets: readonly Pick<FillUp, 'id'>[], fields: Partial<FillUp>): Edit {
  const ids = new Set(targets.map(({ id }) => id));
  return ({ fillUps }) => {
    const rows = ids.size === 0 ? [] : fillUps.filter(({ id }) => ids.has(id)).map((row) => ({ ...row, ...fields }));
    return [put('fillUps', rows)];
  };
}

/** With `clearsMark`, the fill-up is the one that a missed mark near it stood for. */
export function saveFillUp(fillUp: FillUp, { clearsMark = false } = {}): Edit {
  return recheckingConfirmed((records) => {
    const history = historyOf(records, fillUp.vehicleId);
    const stored = byId(records.fillUps, fillUp.id);
    const rows = new Map([[fillUp.id, fillUp]]);
    const change = (row: FillUp, fields: Partial<FillUp>) =>
      rows.set(row.id, { ...(rows.get(row.id) ?? row), ...fields });

    if (stored && stored.date !== fillUp.date) {
      for (const payment of paymentsMovedWith(history, stored, odometerOf(fillUp))) {
        change(payment, { date: fillUp.date });
      }
    }
    if (clearsMark) for (const marked of marksToClear(history, fillUp, stored)) change(marked, { missedBefore: false });
    for (const row of leavingMarkBehind(history, fillUp, stored)) {
      if (row !== fillUp) change(row, { missedBefore: row.missedBefore });
    }
    return [put('fillUps', [...rows.values()])];
  });
}

/** With `leavesGap`, the fill-up happened but is no longer logged. Its own missed mark passes on either way. */
export function deleteFillUp(id: string, { leavesGap = false } = {}): Edit {
  return recheckingConfirmed((records) => {
    const stored = byId(records.fillUps, id);
    if (!stored) return [];
    const successor = (leavesGap || stored.missedBefore) && successorOf(historyOf(records, stored.vehicleId), stored);
    return [remove('fillUps', id), put('fillUps', successor ? [{ ...successor, missedBefore: true }] : [])];
  });
}

/** For a fix that is offered with a doubt. */
export function mendFillUp(fillUp: FillUp, fields: Partial<FillUp>): Edit {
  return recheckingConfirmed(changeFillUps([fillUp], fields));
}

export function confirmFillUps(fillUps: readonly FillUp[]): Edit {
  return changeFillUps(fillUps, { isConfirmed: true });
}
