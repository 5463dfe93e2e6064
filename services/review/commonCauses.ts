import { isAboutPrice } from '@/domain/doubts/doubts';
import { inHundredths, inOtherRow } from '@/domain/doubts/fixes';
import type { Widespread } from '@/domain/doubts/openDoubts';
import { priceRangeOf, timesOff } from '@/domain/log/currencies';
import { approximateUnitPrice, totalOf } from '@/domain/log/price';
import { byId, type FillUp } from '@/domain/log/records';
import { DISTANCE_UNITS, VOLUME_UNITS, type Unit, type Units } from '@/domain/numbers/units';
import { put } from '@/services/storage/changes';
import type { Edit } from '@/services/store/edit';
import { changeFillUps, recheckingConfirmed } from '@/services/store/edits/fillUps';

import { stateAfter, type LogState } from './review';

/** One thing that could be behind most of a vehicle's doubts, and the one edit that would mend them all. */
export type CommonFix = { readonly edit: Edit } & (
  { readonly kind: 'unit'; readonly unit: Unit } | { readonly kind: 'hundredths' | 'otherRow' | 'partial' }
);

function unitFixes({ logbook: { vehicle } }: LogState): CommonFix[] {
  const reinterpreted = (unit: Unit, units: Partial<Units>): CommonFix => ({
    kind: 'unit',
    unit,
    edit: ({ vehicles }) => [put('vehicles', [{ ...byId(vehicles, vehicle.id)!, ...units }])],
  });
  return [
    ...VOLUME_UNITS.map((volumeUnit) => reinterpreted(volumeUnit, { volumeUnit })),
    ...DISTANCE_UNITS.map((distanceUnit) => reinterpreted(distanceUnit, { distanceUnit })),
  ];
}

/** Each fill-up takes whichever is nearest its currency's prices: its price as entered, or that in pence or cents. */
function fromPence({ logbook: { history, currency, vehicle } }: LogState, inDoubt: readonly FillUp[]): FillUp[] {
  const range = priceRangeOf(currency, vehicle.volumeUnit);
  const priced = range ? history.fillUps.filter(({ totalCost }) => totalCost !== null) : inDoubt;
  return priced.flatMap((fillUp) => {
    const meanings = inHundredths(fillUp).map((fields) => ({ ...fillUp, ...fields }));
    if (!range) return meanings.slice(0, 1);
    const off = (row: FillUp) => timesOff(approximateUnitPrice(row), range);
    const [nearest] = [fillUp, ...meanings].sort((a, b) => off(a) - off(b));
    return nearest === fillUp ? [] : [nearest!];
  });
}

function priceFixes(state: LogState, inDoubt: readonly FillUp[]): CommonFix[] {
  const fixOf = (kind: 'hundredths' | 'otherRow', rows: FillUp[]): CommonFix[] =>
    rows.every(totalOf) ? [{ kind, edit: recheckingConfirmed(() => [put('fillUps', rows)]) }] : [];
  const swapped = inDoubt.map((fillUp) => ({ ...fillUp, ...inOtherRow(fillUp) }));
  return [...fixOf('hundredths', fromPence(state, inDoubt)), ...fixOf('otherRow', swapped)];
}

/** What is left in doubt after a fix that fits: a few slips of their own, at most. */
const MOST_LEFT = 1 / 5;

/** The fixes that would settle nearly all of some widespread doubts. */
export function commonFixes(state: LogState, { about, doubts }: Widespread): CommonFix[] {
  const others = state.logbook.doubts.all.length - doubts.length;
  const settles = ({ edit }: CommonFix) =>
    stateAfter(state, edit).logbook.doubts.all.length - others <= doubts.length * MOST_LEFT;
  if (about === 'prices') {
    const fillUps = doubts.filter(isAboutPrice).map(({ fillUp }) => fillUp);
    return [...priceFixes(state, fillUps), ...unitFixes(state)].filter(settles);
  }
  const units = unitFixes(state).filter(settles);
  const allPartial = recheckingConfirmed(changeFillUps(state.logbook.history.fillUps, { isPartial: true }));
  return units.length > 0 ? units : [{ kind: 'partial', edit: allPartial }];
}
