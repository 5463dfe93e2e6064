import type { FillUp } from '@/domain/log/records';

import type { AnyRecord, IncomingLog, Keep, Scene } from './incomingLog';
import { withGains, type Pair } from './pairs';

export interface AlikePair extends Pair<AnyRecord> {
  readonly keep: Keep;
}

export interface NewRecord {
  readonly row: AnyRecord;
  /** Why it starts left out: its id was deleted here, or has moved to another vehicle. */
  readonly wasRemoved: boolean;
  readonly isWanted: boolean;
}

/** One table's pairs and leftovers, as the driver has answered or else as `leadFor` proposes. */
export function settle<Row extends AnyRecord>(
  rows: readonly Row[],
  pairs: readonly Pair<Row>[],
  everyHeld: readonly Row[],
  { incoming, records, answers }: Scene,
  leadFor: (pair: Pair<Row>) => Keep,
) {
  const heldIn = new Map(incoming.sourceId === null ? [] : everyHeld.map(({ id, vehicleId }) => [id, vehicleId]));
  const deleted = new Set(records.deletedIds);
  const pairOf = new Map(pairs.map((pair) => [pair.theirs, pair]));
  const [added, updated, same, alike, fresh]: [Row[], Row[], Pair<Row>[], AlikePair[], NewRecord[]] = [
    [],
    [],
    [],
    [],
    [],
  ];
  /** The id that each of theirs has in the joined log. */
  const ids = new Map<string, string>();
  function add(row: Row): void {
    const id = freeId(row.id, heldIn);
    added.push(id === row.id ? row : { ...row, id });
    ids.set(row.id, id);
  }

  for (const row of rows) {
    const pair = pairOf.get(row);
    if (!pair) {
      const holder = heldIn.get(row.id);
      const wasRemoved = holder ? holder !== incoming.sourceId && holder !== incoming.vehicle.id : deleted.has(row.id);
      const isWanted = answers.wanted?.get(row.id) ?? !wasRemoved;
      fresh.push({ row, wasRemoved, isWanted });
      if (isWanted) add(row);
      continue;
    }
    const keep = pair.isSame ? 'mine' : (answers.keeps?.get(row.id) ?? leadFor(pair));
    if (pair.isSame) same.push(pair);
    else alike.push({ ...pair, keep });
    if (keep === 'both') add(row);
    else ids.set(row.id, pair.mine.id);
    const kept = pair.isSame
      ? withGains(pair.mine, row)
      : keep === 'theirs'
        ? inPlaceOf(pair.mine, row, incoming)
        : pair.mine;
    if (kept !== pair.mine) updated.push(kept);
  }
  return { added, updated, same, alike, fresh, ids };
}

/** An id that none of mine has. */
export function freeId(id: string, taken: { has(id: string): boolean }): string {
  return taken.has(id) ? freeId(`${id}+`, taken) : id;
}

/** Their version, with what it does not speak of taken from mine. */
function inPlaceOf<Row extends AnyRecord>(mine: Row, theirs: Row, { saysPartial }: IncomingLog): Row {
  const taken = {
    ...('intervalMonths' in theirs ? theirs : withGains(theirs, mine)),
    id: mine.id,
    createdAt: mine.createdAt,
  };
  if (!('volume' in taken)) return taken;
  const [own, other] = [mine as FillUp, theirs as FillUp];
  return {
    ...taken,
    isPartial: (saysPartial ? other : own).isPartial,
    missedBefore: own.missedBefore || other.missedBefore,
  };
}
