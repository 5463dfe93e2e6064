import { staysConfirmed } from '@/domain/doubts/confirmation';
import { newDoubts } from '@/domain/doubts/doubts';
import { leavingMarkBehind, marksToClear, successorOf } from '@/domain/doubts/missedMarks';
import { paymentsMovedWith } from '@/domain/log/placement';
import { blankService, byId, type FillUp, type Records } from '@/domain/log/records';
import { odometerOf } from '@/domain/log/stops';
import { applyChanges, put, remove } from '@/services/storage/changes';
import { allDoubtsOf, historyOf } from '@/services/store/derive';
import { followedBy, type Edit } from '@/services/store/edit';
import { memoize } from '@/utils/memoize';

import { saveService } from './reminders';

const confirmedIn = memoize(
  (fillUps: readonly FillUp[]) => new Map(fillUps.filter((row) => row.isConfirmed).map((row) => [row.id, row])),
);

/** Wraps an edit of fill-ups. One whose numbers it changes must be confirmed again, unless its doubts are the same ones. */
export function recheckingConfirmed(edit: Edit): Edit {
  return (records) => {
    const changes = edit(records);
    const confirmed = confirmedIn(records.fillUps);
    if (confirmed.size === 0) return changes;
    const after = applyChanges(records, changes);
    const lapsed = after.fillUps.filter((row) => {
      const was = row.isConfirmed && confirmed.get(row.id);
      if (!was || staysConfirmed(was, historyOf(records, was.vehicleId), row, historyOf(after, row.vehicleId)))
        return false;
      const doubts = allDoubtsOf(after, row.vehicleId).filter(({ fillUp }) => fillUp.id === row.id);
      return doubts.length === 0 || newDoubts(allDoubtsOf(records, was.vehicleId), doubts).length > 0;
    });
    return [...changes, ...changeFillUps(lapsed, { isConfirmed: false })(after)];
  };
}

export function changeFillUps(targets: readonly Pick<FillUp, 'id'>[], fields: Partial<FillUp>): Edit {
  const ids = new Set(targets.map(({ id }) => id));
  return ({ fillUps }) => {
    const rows = ids.size === 0 ? [] : fillUps.filter(({ id }) => ids.has(id)).map((row) => ({ ...row, ...fields }));
    return [put('fillUps', rows)];
  };
}

function markingGapOf(stored: FillUp, records: Records): FillUp[] {
  const successor = successorOf(historyOf(records, stored.vehicleId), stored);
  return successor ? [{ ...successor, missedBefore: true }] : [];
}

/** `clearsMark` says that this is the missed fill-up. `leavesGap` marks a gap in the old vehicle, if it moves to another. */
export function saveFillUp(fillUp: FillUp, { clearsMark = false, leavesGap = false } = {}): Edit {
  return recheckingConfirmed((records) => {
    const history = historyOf(records, fillUp.vehicleId);
    const stored = byId(history.fillUps, fillUp.id);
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
    // One that comes from another vehicle leaves its mark there.
    const moved = stored ? undefined : byId(records.fillUps, fillUp.id);
    return [
      put('fillUps', [
        ...rows.values(),
        ...(moved && (leavesGap || moved.missedBefore) ? markingGapOf(moved, records) : []),
      ]),
    ];
  });
}

/** With `leavesGap`, the fill-up happened but is no longer logged. Its own missed mark passes on either way. */
export function deleteFillUp(id: string, { leavesGap = false } = {}): Edit {
  return recheckingConfirmed((records) => {
    const stored = byId(records.fillUps, id);
    if (!stored) return [];
    return [
      remove('fillUps', id),
      put('fillUps', leavesGap || stored.missedBefore ? markingGapOf(stored, records) : []),
    ];
  });
}

/** Of a purchase that was entered twice. The one that stays takes over the other's note, and any name that it lacks. */
export function deleteRepeat(repeat: FillUp, twin: FillUp): Edit {
  const note = [...new Set([twin.note, repeat.note])].filter(Boolean).join('\n') || null;
  return followedBy(
    changeFillUps([twin], { note, fuel: twin.fuel ?? repeat.fuel, station: twin.station ?? repeat.station }),
    deleteFillUp(repeat.id),
  );
}

/** For a fix that is offered with a doubt. */
export function mendFillUp(fillUp: FillUp, fields: Partial<FillUp>): Edit {
  return recheckingConfirmed(changeFillUps([fillUp], fields));
}

export function confirmFillUps(fillUps: readonly FillUp[]): Edit {
  return changeFillUps(fillUps, { isConfirmed: true });
}

/** For fuel that went into another tank. `volume` is as it is to be written in the note. */
export function saveAsExpense(fillUp: FillUp, volume: string): Edit {
  const { id, createdAt, vehicleId, date, odometer, totalCost: cost, fuel, station, note } = fillUp;
  const details = [volume, station, note].filter(Boolean).join('. ');
  const service = { ...blankService({ id, createdAt }, vehicleId, date), title: fuel!, odometer, cost, note: details };
  return followedBy(deleteFillUp(id), saveService(service));
}
