import { isAboutPrice, newDoubts, type Doubt } from '@/domain/doubts/doubts';
import { deletionLeavesGap, looksMissed, successorOf } from '@/domain/doubts/missedMarks';
import { warningsFor, type Warning } from '@/domain/doubts/warnings';
import { tankHolding } from '@/domain/log/history';
import { byId, type FillUp, type Records } from '@/domain/log/records';
import type { Tank } from '@/domain/log/stops';
import { logbookOf, type Logbook } from '@/services/store/derive';
import { preview, type Edit } from '@/services/store/edit';
import { deleteFillUp } from '@/services/store/edits/fillUps';
import type { Locale } from '@/utils/locale';

// What an edit would do to a vehicle's doubts, found by making it on a copy of the records.

export interface LogState {
  readonly records: Records;
  readonly logbook: Logbook;
}

export function stateOf(records: Records, vehicleId: string, locale: Locale): LogState {
  return { records, logbook: logbookOf(records, vehicleId, locale)! };
}

export function stateAfter({ records, logbook }: LogState, edit: Edit): LogState {
  return stateOf(preview(records, edit), logbook.vehicle.id, logbook.locale);
}

export function doubtsCreated(before: LogState, after: LogState): Doubt[] {
  return newDoubts(before.logbook.doubts.all, after.logbook.doubts.all);
}

export interface Review {
  readonly warnings: readonly Warning[];
  readonly doubts: readonly Doubt[];
  /** Whether saving it as it is confirms the fill-up. No other is ever confirmed with it. */
  readonly confirms: boolean;
}

/**
 * The warnings and new doubts to show before a fill-up is saved. "Save anyway" confirms all of its doubts, so its older
 * ones are shown too, except a price that the driver has already answered for.
 */
export function reviewSave(before: LogState, after: LogState, fillUp: FillUp, isPriceMeant = false): Review {
  const { history, vehicle, doubts } = after.logbook;
  const stored = byId(before.logbook.history.fillUps, fillUp.id);
  const created = doubtsCreated(before, after);
  const own = doubts.byFillUp.get(fillUp.id) ?? [];
  const isAnswered = (doubt: Doubt) => isPriceMeant && isAboutPrice(doubt);
  const confirms = own.some((doubt) => created.includes(doubt) || isAnswered(doubt));
  const shown = [
    ...(confirms ? own.filter((doubt) => !isAnswered(doubt)) : []),
    ...created.filter((doubt) => !own.includes(doubt)),
  ];
  const warnings = warningsFor(fillUp, stored, history, vehicle);
  // Fuel that counts twice explains whatever else is odd.
  const isDuplicate = ({ kind }: Doubt) => Number(kind === 'duplicate');
  return {
    warnings: shown.some(isDuplicate) ? warnings.filter(({ kind }) => kind !== 'duplicate') : warnings,
    doubts: shown.sort((a, b) => isDuplicate(b) - isDuplicate(a)),
    confirms,
  };
}

/** What taking a fill-up out of its vehicle's log would do. */
export interface Removal {
  readonly leavesGap: boolean;
  readonly hasSuccessor: boolean;
  /** What its tank becomes if nothing is marked, and the doubts that this creates. */
  readonly remaining: Tank | null;
  readonly doubts: readonly Doubt[];
  /** What remains is in doubt, or unusual beside the tanks that it replaces. */
  readonly looksMissed: boolean;
}

export function reviewRemoval(before: LogState, fillUp: FillUp): Removal {
  const { history } = before.logbook;
  const after = stateAfter(before, deleteFillUp(fillUp.id));
  const successor = successorOf(history, fillUp);
  const remaining = successor ? tankHolding(after.logbook.history, successor) : null;
  const doubts = doubtsCreated(before, after);
  return {
    leavesGap: deletionLeavesGap(history, fillUp),
    hasSuccessor: successor !== undefined,
    remaining,
    doubts,
    looksMissed:
      doubts.length > 0 || (!!remaining && looksMissed(history, fillUp, remaining, before.logbook.doubts.tanks)),
  };
}
