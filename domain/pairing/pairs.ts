import { nameKey } from '@/domain/log/names';
import { isSameText, type FillUp, type Identity, type Reminder, type Service } from '@/domain/log/records';
import { isOneReading, isOneVolume, isSamePurchase, numbersOf, type PurchaseNumbers } from '@/domain/log/samePurchase';
import { exact } from '@/domain/numbers/decimal';
import { groupBy } from '@/domain/numbers/order';

// Which records of two logs, in the same units, stand for one thing. docs/rules.md has the table, under "Joining two logs".

export interface Pair<Row> {
  readonly mine: Row;
  readonly theirs: Row;
  /** Otherwise they are only alike, and the driver chooses. */
  readonly isSame: boolean;
}

interface Candidate<Row> extends Pair<Row> {
  /** Closer pairs have a lower one of these, in turn. */
  readonly distances: readonly number[];
}

/** One to one, so that a second payment at a stop is left over, and is new. */
function closestFirst<Row extends Identity>(candidates: Candidate<Row>[]): Pair<Row>[] {
  const isOtherId = ({ mine, theirs }: Pair<Row>) => Number(mine.id !== theirs.id);
  candidates.sort((a, b) => {
    let lead = Number(b.isSame) - Number(a.isSame) || isOtherId(a) - isOtherId(b);
    for (let i = 0; lead === 0 && i < a.distances.length; i++) lead = a.distances[i]! - b.distances[i]!;
    return lead;
  });
  const [takenMine, takenTheirs] = [new Set<Row>(), new Set<Row>()];
  return candidates.filter(({ mine, theirs }) => {
    if (takenMine.has(mine) || takenTheirs.has(theirs)) return false;
    takenMine.add(mine);
    takenTheirs.add(theirs);
    return true;
  });
}

/** Two values agree if either is missing, or they pass the test. */
function agree<Value>(a: Value | null, b: Value | null, test = (x: Value, y: Value) => x === y): boolean {
  return a === null || b === null || test(a, b);
}

const isOneNote = (a: string, b: string) => a.includes(b) || b.includes(a);

/** A missing number is closer than one that differs, but not as close as an equal one. */
const apart = (a: number | null, b: number | null) =>
  a === b ? 0 : a === null || b === null ? 0.001 : Math.abs(a - b);

const NEAR_DAYS = 3;

type Numbered = PurchaseNumbers & { readonly row: FillUp };
const numbered = (row: FillUp): Numbered => ({ row, ...numbersOf(row) });

function fillUpCandidate(a: Numbered, b: Numbered, saysPartial: boolean): Candidate<FillUp> | null {
  const [mine, theirs, days] = [a.row, b.row, Math.abs(a.day - b.day)];
  const sharesReading = a.odometer !== null && b.odometer !== null && isOneReading(a.odometer, b.odometer);
  const shared = Number(isOneVolume(a.volume, b.volume)) + Number(a.total !== null && a.total === b.total);
  const isAlike = mine.id === theirs.id || sharesReading || (days <= NEAR_DAYS && shared >= (days === 0 ? 1 : 2));
  if (!isAlike) return null;
  const isSame =
    isSamePurchase(a, b) &&
    agree(a.total, b.total) &&
    (!saysPartial || mine.isPartial === theirs.isPartial) &&
    agree(mine.fuel, theirs.fuel, (x, y) => x === y || nameKey(x) === nameKey(y)) &&
    agree(mine.note, theirs.note, isOneNote);
  const distances = [days, apart(a.odometer, b.odometer), apart(a.volume, b.volume), apart(a.total, b.total)];
  return { mine, theirs, isSame, distances };
}

/** Without `saysPartial`, theirs do not say which are partial. */
export function pairFillUps(mine: readonly FillUp[], theirs: readonly FillUp[], saysPartial = true): Pair<FillUp>[] {
  if (mine.length === 0) return [];
  const held = mine.map(numbered);
  const placeOf = ({ odometer }: Numbered) => (odometer === null ? null : Math.floor(odometer));
  const [withId, onDay, atPlace] = [
    groupBy(held, ({ row }) => row.id),
    groupBy(held, ({ day }) => day),
    groupBy(held, placeOf),
  ];
  const candidates: Candidate<FillUp>[] = [];
  for (const one of theirs.map(numbered)) {
    const near = new Set(withId.get(one.row.id));
    const add = (others: readonly Numbered[] | undefined) => others?.forEach((other) => near.add(other));
    for (let day = one.day - NEAR_DAYS; day <= one.day + NEAR_DAYS; day++) add(onDay.get(day));
    const place = placeOf(one);
    if (place !== null) for (let at = place - 1; at <= place + 1; at++) add(atPlace.get(at));
    near.forEach((other) => {
      const candidate = fillUpCandidate(other, one, saysPartial);
      if (candidate) candidates.push(candidate);
    });
  }
  return closestFirst(candidates);
}

function isSameService(a: Service, b: Service): boolean {
  return (
    a.date === b.date &&
    isSameText(a.title, b.title) &&
    agree(a.odometer, b.odometer, (x, y) => isOneReading(Number(x), Number(y))) &&
    agree(a.cost, b.cost, (x, y) => exact(x) === exact(y)) &&
    agree(a.reminderId, b.reminderId) &&
    agree(a.note, b.note, isOneNote)
  );
}

/** Their `reminderId`s must already be those of my reminders. */
export function pairServices(mine: readonly Service[], theirs: readonly Service[]): Pair<Service>[] {
  const [withId, onDay] = [groupBy(mine, ({ id }) => id), groupBy(mine, ({ date }) => date)];
  const costOf = ({ cost }: Service) => (cost === null ? null : Number(cost));
  return closestFirst(
    theirs.flatMap((row) => {
      const isAlike = ({ title, reminderId }: Service) =>
        isSameText(title, row.title) || (reminderId !== null && reminderId === row.reminderId);
      return [...(withId.get(row.id) ?? []), ...(onDay.get(row.date) ?? []).filter(isAlike)].map((own) => ({
        mine: own,
        theirs: row,
        isSame: isSameService(own, row),
        distances: [apart(costOf(own), costOf(row))],
      }));
    }),
  );
}

export function pairReminders(mine: readonly Reminder[], theirs: readonly Reminder[]): Pair<Reminder>[] {
  return closestFirst(
    theirs.flatMap((row) =>
      mine.flatMap((own) => {
        const sharesTitle = isSameText(own.title, row.title);
        const isSame =
          sharesTitle &&
          own.intervalDistance === row.intervalDistance &&
          own.intervalMonths === row.intervalMonths &&
          own.isFixedDate === row.isFixedDate &&
          agree(own.firstDueDate, row.firstDueDate);
        return sharesTitle || own.id === row.id ? [{ mine: own, theirs: row, isSame, distances: [] }] : [];
      }),
    ),
  );
}

/** These mean something only beside other fields of the same record. */
const NOT_GAINED = ['readingInFile', 'startDate', 'startOdometer', 'visitId'];

/** A record with whatever only another has: a reading, a price, a cost, a name or the longer note. The same object if that is nothing. */
export function withGains<Row extends object>(row: Row, other: Row): Row {
  const [own, given] = [row, other] as [Record<string, unknown>, Record<string, unknown>];
  let gains: Record<string, unknown> | undefined;
  for (const field in own) {
    if (own[field] === given[field] || given[field] === null || NOT_GAINED.includes(field)) continue;
    const isLongerNote = field === 'note' && String(given.note).includes(String(own.note));
    if (own[field] === null || isLongerNote) (gains ??= {})[field] = given[field];
  }
  if (!gains) return row;
  if ('odometer' in gains && 'readingInFile' in own) gains.readingInFile = given.readingInFile;
  if ('totalCost' in gains) gains.priceEntry = given.priceEntry;
  if ('odometer' in gains && 'borrowsOdometer' in own) gains.borrowsOdometer = false;
  return { ...row, ...gains };
}
