import { findDoubts, newDoubts, otherEndOf } from '@/domain/doubts/doubts';
import { buildHistory } from '@/domain/log/history';
import { fromKm } from '@/domain/log/jumps';
import { ofVehicle, type FillUp } from '@/domain/log/records';
import { clashFinder, readingsIn } from '@/domain/log/validation';
import { ONE } from '@/domain/numbers/decimal';

import type { IncomingLog, Scene } from './incomingLog';
import { missedGapsIn, stopsAfterDays, type Share } from './missedGaps';
import { pairFillUps, type Pair } from './pairs';
import { settle } from './settle';

function withUpdates(held: readonly FillUp[], updated: readonly FillUp[]): FillUp[] {
  const replacements = new Map(updated.map((row) => [row.id, row]));
  return held.map((row) => replacements.get(row.id) ?? row);
}

const FAR_APART_KM = 50;

/** Of the fill-ups that are alike, those that are probably two: they share no id, lie over 50 km apart, and both fit in the log. */
function separatePurchases(
  pairs: readonly Pair<FillUp>[],
  held: readonly FillUp[],
  { vehicle, fillUps }: IncomingLog,
): Set<FillUp> {
  const far = fromKm(FAR_APART_KM, vehicle.distanceUnit) / ONE;
  const isFarApart = ({ mine, theirs }: Pair<FillUp>) =>
    mine.id !== theirs.id &&
    !!mine.odometer &&
    !!theirs.odometer &&
    Math.abs(Number(mine.odometer) - Number(theirs.odometer)) > far;
  const candidates = pairs.filter(isFarApart).map(({ theirs }) => theirs);
  if (candidates.length === 0) return new Set();
  const paired = new Set(pairs.map(({ theirs }) => theirs));
  const history = buildHistory([...held, ...fillUps.filter((row) => !paired.has(row)), ...candidates]);
  const inDoubt = new Set(findDoubts(history, vehicle).flatMap((doubt) => [doubt.fillUp, otherEndOf(doubt)]));
  const clashes = clashFinder(readingsIn(held));
  return new Set(candidates.filter((row) => !inDoubt.has(row) && !readingsIn([row]).some(clashes)));
}

/** A reading that only theirs has is of no use if it contradicts my log. */
function withoutClashingGains(fillUps: readonly FillUp[], pairs: readonly Pair<FillUp>[], held: readonly FillUp[]) {
  const gains = pairs.filter(
    ({ mine, theirs, isSame }) => isSame && mine.odometer === null && theirs.odometer !== null,
  );
  const clashes = gains.length > 0 && clashFinder(readingsIn(held));
  const useless = gains.filter(({ theirs }) => clashes && readingsIn([theirs]).some(clashes));
  const mended = new Map(useless.map(({ theirs }) => [theirs, { ...theirs, odometer: null }]));
  return {
    rows: fillUps.map((row) => mended.get(row) ?? row),
    pairs: pairs.map((pair) => (mended.has(pair.theirs) ? { ...pair, theirs: mended.get(pair.theirs)! } : pair)),
  };
}

export function meetFillUps(scene: Scene) {
  const { incoming, records, answers } = scene;
  const held = ofVehicle(records.fillUps, incoming.vehicle.id);
  const { rows, pairs } = withoutClashingGains(
    incoming.fillUps,
    pairFillUps(held, incoming.fillUps, incoming.saysPartial),
    held,
  );
  const separate = separatePurchases(pairs, held, { ...incoming, fillUps: rows });
  const settled = settle(rows, pairs, records.fillUps, scene, ({ theirs }) =>
    separate.has(theirs) ? 'both' : incoming.leads,
  );
  const joined = [...withUpdates(held, settled.updated), ...settled.added];

  const shareOf = (own: readonly FillUp[], idOf: (id: string) => string | undefined): Share => {
    const marks = new Map(own.map(({ id, missedBefore }) => [idOf(id), missedBefore]));
    return { has: (id) => marks.has(id), isMarked: (id) => !!marks.get(id) };
  };
  const unmarked = buildHistory(joined);
  const leftOutOn = rows.filter(({ id }) => !settled.ids.has(id)).map(({ date }) => date);
  const gaps = missedGapsIn(
    unmarked,
    shareOf(held, (id) => id),
    shareOf(rows, (id) => settled.ids.get(id)),
    leftOutOn,
  );
  const afterLost = stopsAfterDays(unmarked, incoming.lostOn).map(({ newest }) => newest);
  const marking = new Set([...afterLost, ...(answers.clearsMarks ? [] : gaps.marking)]);
  const changing = new Set([...marking, ...(answers.clearsMarks ? gaps.ends : [])]);
  const final = joined.map((row) => (changing.has(row) ? { ...row, missedBefore: marking.has(row) } : row));

  const added = final.slice(held.length);
  const history = changing.size > 0 ? buildHistory(final) : unmarked;
  const before = findDoubts(buildHistory(held), incoming.vehicle);
  const cameConfirmed = new Set(added.filter(({ isConfirmed }) => isConfirmed));
  return {
    ...settled,
    added,
    updated: held.flatMap((row, i) => (final[i] === row ? [] : [final[i]!])),
    marked: marking.size,
    entersGap: gaps.ends.length + gaps.marking.length > 0,
    history,
    doubts: newDoubts(before, findDoubts(history, incoming.vehicle)).filter(({ fillUp }) => !cameConfirmed.has(fillUp)),
  };
}
