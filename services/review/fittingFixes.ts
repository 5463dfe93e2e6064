import { isAboutPrice, topicOf, type Doubt } from '@/domain/doubts/doubts';
import { likelyFixes, type Fix } from '@/domain/doubts/fixes';
import { repeatedBy } from '@/domain/doubts/warnings';
import { convertPurchase } from '@/domain/log/conversion';
import { findClash, followsOn } from '@/domain/log/placement';
import { inUse, type FillUp, type Records, type Vehicle } from '@/domain/log/records';
import { amountProblem, type Reading } from '@/domain/log/validation';
import { exact, toDecimal } from '@/domain/numbers/decimal';
import { ratioOf, round } from '@/domain/numbers/ratio';
import type { VolumeUnit } from '@/domain/numbers/units';
import { historyOf } from '@/services/store/derive';
import type { Edit } from '@/services/store/edit';
import { deleteRepeat, mendFillUp } from '@/services/store/edits/fillUps';

import { doubtsCreated, stateAfter, type LogState } from './review';

export function applyFix(fix: Fix): Edit {
  return fix.kind === 'delete' ? deleteRepeat(fix.fillUp, fix.twin) : mendFillUp(fix.fillUp, fix.fields);
}

/** Whether the editor would let this be saved. Another fill-up's numbers are changed only in its own editor. */
function isAllowed(fix: Fix, subject: FillUp, { logbook: { history } }: LogState): boolean {
  if (fix.kind === 'delete' || fix.kind === 'partial' || fix.kind === 'missed' || fix.kind === 'date') return true;
  if (fix.fillUp.id !== subject.id) return false;
  const { date, odometer, volume, totalCost } = { ...fix.fillUp, ...fix.fields };
  if (amountProblem(exact(volume), 'volume') || (totalCost !== null && exact(totalCost) === 0)) return false;
  return fix.kind !== 'odometer' || !findClash(history, { date, odometer: exact(odometer!) }, fix.fillUp);
}

/**
 * A fix fits if it clears the fill-up’s doubts on one topic, and creates no new one. Gives
 * how many of its doubts are left, or null if it does not fit.
 */
function doubtsLeftBy(edit: Edit, doubt: Doubt, state: LogState): number | null {
  const mended = stateAfter(state, edit);
  const left = mended.logbook.doubts.byFillUp.get(doubt.fillUp.id) ?? [];
  const settles = left.every((other) => topicOf(other) !== topicOf(doubt));
  return settles && doubtsCreated(state, mended).length === 0 ? left.length : null;
}

/** As the driver typed it, which is with three decimals at most. */
function asTypedIn(fillUp: FillUp, own: VolumeUnit, typedIn: VolumeUnit): FillUp {
  if (own === typedIn) return fillUp;
  const typed = convertPurchase(fillUp, own, typedIn);
  return { ...typed, volume: toDecimal(round(ratioOf(exact(typed.volume)), 3)) };
}

/**
 * The fixes to offer for a fill-up, led by those that explain most. If it has doubts of its own, only those are fixed, and not its neighbours’. If it
 * was typed in another unit than the vehicle’s, so are its fixes.
 */
export function fixesThatFit(state: LogState, doubts: readonly Doubt[], subject: FillUp, typedIn?: VolumeUnit): Fix[] {
  const { history, vehicle } = state.logbook;
  const twin = repeatedBy(history, subject);
  if (twin && (typedIn || doubts.some((doubt) => 'tank' in doubt))) {
    const staysItself = subject.odometer !== null && twin.odometer === null;
    return [staysItself ? { kind: 'delete', fillUp: twin, twin: subject } : { kind: 'delete', fillUp: subject, twin }];
  }
  const groups = [
    doubts.filter(({ kind }) => kind === 'duplicate'),
    doubts.filter(({ fillUp }) => fillUp.id === subject.id),
    doubts.filter((doubt) => !isAboutPrice(doubt)),
  ];
  const fixes = new Map<string, { fix: Fix; left: number }>();
  for (const doubt of groups.find((group) => group.length > 0) ?? []) {
    const unit = (doubt.fillUp.id === subject.id && typedIn) || vehicle.volumeUnit;
    const typed = asTypedIn(doubt.fillUp, vehicle.volumeUnit, unit);
    for (const fix of likelyFixes({ ...doubt, fillUp: typed }, unit, history)) {
      const key = JSON.stringify([fix.kind, fix.fillUp.id, 'fields' in fix && fix.fields]);
      const stored =
        fix.kind !== 'delete' && fix.fillUp === typed
          ? { ...fix, fields: convertPurchase({ ...typed, ...fix.fields }, unit, vehicle.volumeUnit) }
          : fix;
      if (fixes.has(key) || !isAllowed(fix, subject, state)) continue;
      const left = doubtsLeftBy(applyFix(stored), doubt, state);
      if (left !== null) fixes.set(key, { fix, left });
    }
  }
  const fitting = [...fixes.values()].sort((a, b) => a.left - b.left).map(({ fix }) => fix);
  // A reading that fits without one of its digits is no sign of a gap.
  const hasExtraDigit = fitting.some(({ kind }) => kind === 'odometer');
  return fitting.filter(({ kind }) => !hasExtraDigit || kind !== 'missed');
}

/** The other vehicles whose logs a reading would follow on from. */
export function vehiclesThatFit(records: Records, reading: Reading, otherThan: string): Vehicle[] {
  return inUse(records.vehicles).filter(
    ({ id, distanceUnit }) => id !== otherThan && followsOn(historyOf(records, id), reading, distanceUnit),
  );
}
