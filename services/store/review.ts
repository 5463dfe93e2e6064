import { hasSameNumbers } from '@/services/domain/confirmation';
import { exact, type Exact } from '@/services/domain/decimal';
import { isAboutPrice, newDoubts, type Doubt } from '@/services/domain/doubts';
import { othersAt } from '@/services/domain/placement';
import { enteredPriceOf, fromHundredths, pricesFor } from '@/services/domain/price';
import { byId, type FillUp, type Records } from '@/services/domain/records';
import type { Locale } from '@/utils/locale';

import { logbookOf, type Logbook } from './derive';
import { preview, type Edit } from './edit';
import { deleteFillUp, mendFillUp } from './edits/fillUps';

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

/** Raised only while saving: afterwards, nothing about the figures is in question. */
export type Warning =
  | { readonly kind: 'overCapacity'; readonly volume: Exact; readonly capacity: Exact }
  | { readonly kind: 'duplicate'; readonly odometer: Exact };

function warningsFor(fillUp: FillUp, { vehicle, history }: Logbook): Warning[] {
  const warnings: Warning[] = [];
  const volume = exact(fillUp.volume);
  const capacity = vehicle.tankCapacity && exact(vehicle.tankCapacity);
  if (capacity && BigInt(volume) * 10n > BigInt(capacity) * 11n) {
    warnings.push({ kind: 'overCapacity', volume, capacity });
  }
  if (othersAt(history, fillUp).length > 0) {
    warnings.push({ kind: 'duplicate', odometer: exact(fillUp.odometer!) });
  }
  return warnings;
}

/** What to ask about before a fill-up is saved. Its own doubts come first, less any that its price field has settled. */
export function reviewSave(before: LogState, after: LogState, fillUp: FillUp, isPriceMeant = false) {
  const stored = byId(before.records.fillUps, fillUp.id);
  const isOwn = (doubt: Doubt) => Number(doubt.fillUp.id === fillUp.id);
  const warnings = stored && hasSameNumbers(stored, fillUp) ? [] : warningsFor(fillUp, after.logbook);
  const doubts = doubtsCreated(before, after).filter((doubt) => !(isPriceMeant && isOwn(doubt) && isAboutPrice(doubt)));
  return { warnings, doubts: doubts.sort((a, b) => isOwn(b) - isOwn(a)) };
}

/** Whom "Save anyway" confirms. Neighbours share a tank or a jump, but saving one vouches for no other's price. */
export function vouchedFor(doubts: readonly Doubt[], saved: FillUp): FillUp[] {
  return doubts.filter((doubt) => doubt.fillUp.id === saved.id || !isAboutPrice(doubt)).map(({ fillUp }) => fillUp);
}

export interface Fix {
  readonly kind: 'partial' | 'missed' | 'previousPartial' | 'hundredths' | 'total' | 'perUnit' | 'delete';
  /** The fill-up that it changes, and how. With no fields, it is deleted. */
  readonly fillUp: FillUp;
  readonly fields?: Partial<FillUp>;
}

export function applyFix({ fillUp, fields }: Fix): Edit {
  return fields ? mendFillUp(fillUp, fields) : deleteFillUp(fillUp.id);
}

function likelyFixes(doubt: Doubt): Fix[] {
  const { fillUp } = doubt;
  const missed: Fix = { kind: 'missed', fillUp, fields: { missedBefore: true } };
  if (doubt.kind === 'duplicate') return [{ kind: 'delete', fillUp }];
  if (doubt.kind === 'jump') return doubt.isTypo ? [] : [missed];
  if ('tank' in doubt) {
    if (doubt.isTooGood) return [{ kind: 'partial', fillUp, fields: { isPartial: true } }, missed];
    return [{ kind: 'previousPartial', fillUp: doubt.tank.start.newest, fields: { isPartial: true } }];
  }
  const [price, volume] = [enteredPriceOf(fillUp)!, exact(fillUp.volume)];
  const fixes: Fix[] =
    fillUp.priceEntry === 'total'
      ? [
          { kind: 'perUnit', fillUp, fields: pricesFor('unit', price, volume) },
          { kind: 'total', fillUp, fields: pricesFor('total', fromHundredths(price), volume) },
        ]
      : [
          { kind: 'hundredths', fillUp, fields: pricesFor('unit', fromHundredths(price), volume) },
          { kind: 'total', fillUp, fields: pricesFor('total', price, volume) },
        ];
  return fixes.filter(({ fields }) => exact(fields!.totalCost!) > 0);
}

/**
 * The fixes for the fill-up in hand. Each would settle a doubt, with every other of its sort on that fill-up, and
 * create none. Where the fill-up has doubts of its own, those that it casts on others are no reason to change them.
 */
export function fixesThatFit(state: LogState, doubts: readonly Doubt[], subject: FillUp): Fix[] {
  const fixes = new Map<Fix['kind'], Fix>();
  const groups = [
    // Fuel that counts twice explains whatever else is odd.
    doubts.filter(({ kind }) => kind === 'duplicate'),
    doubts.filter(({ fillUp }) => fillUp.id === subject.id),
    doubts.filter((doubt) => !isAboutPrice(doubt)),
  ];
  for (const doubt of groups.find((group) => group.length > 0) ?? []) {
    for (const fix of likelyFixes(doubt).filter(({ kind }) => !fixes.has(kind))) {
      const mended = stateAfter(state, applyFix(fix));
      const remaining = mended.logbook.doubts.byFillUp.get(doubt.fillUp.id) ?? [];
      const settles = remaining.every((other) => isAboutPrice(other) !== isAboutPrice(doubt));
      if (settles && doubtsCreated(state, mended).length === 0) fixes.set(fix.kind, fix);
    }
  }
  return [...fixes.values()];
}
