import { agree, jitter, known, quotients, typical } from '@/services/transfer/import/cells/statistics';
import type { Alternatives, Columns } from '@/services/transfer/import/meanings';

import type { Profile } from './profile';

// Which columns hold the volume and the money.

interface AmountColumns {
  readonly volume: Profile;
  readonly total?: Profile;
  readonly price?: Profile;
  readonly isInHundredths?: boolean;
  /** 2 if volume times price is the total, 1 if the money gives a steady price, and otherwise 0. */
  readonly proof: number;
}

const MOST_CANDIDATES = 14;
const MOST_OFFERED = 5;
const FEWEST_TO_COMPARE = 4;
/** In any of the units. */
const POSSIBLE = {
  volume: [0.3, 1000],
  distancePerVolume: [1, 250],
  leastPrice: 0.08,
  mostStrongPrice: 25,
  hundredths: [50, 1000],
} as const;
const STEADY = 0.12;

const isWithin = (value: number, [least, most]: readonly [number, number]) => value >= least && value <= most;
const namesMoney = (column: Profile) => column.suggests('money', 'total', 'perUnit');
const namesPrice = (column: Profile) => column.suggests('perUnit', 'hundredths');
const couldBeMoney = (column: Profile) => namesMoney(column) || !column.suggests('volume');

function couldBeVolume(column: Profile, distances: readonly number[]): boolean {
  const economies = known(quotients(distances, column.amounts));
  return (
    !namesMoney(column) &&
    isWithin(typical(column.amounts), POSSIBLE.volume) &&
    (column.suggests('volume') ||
      economies.length < FEWEST_TO_COMPARE ||
      isWithin(typical(economies), POSSIBLE.distancePerVolume))
  );
}

function products(volume: Profile, money: readonly Profile[]): AmountColumns[] {
  const prices = money.filter(
    (price) => namesMoney(price) || !(jitter(price.amounts) > 1.5 * jitter(volume.amounts) + 0.01),
  );
  return money.flatMap((total) => {
    const implied = [total.amounts, total.asThousands].map((totals) => quotients(totals, volume.amounts));
    return prices.flatMap((price) => {
      if (price === total || namesPrice(total)) return [];
      const fits = (amounts: readonly number[]) => implied.some((one) => agree(one, amounts));
      if (fits(price.amounts)) return [{ volume, total, price, proof: 2 }];
      return fits(price.amounts.map((amount) => amount / 100))
        ? [{ volume, total, price, isInHundredths: true, proof: 2 }]
        : [];
    });
  });
}

/** Whether a price per unit is in pence or cents: one answer, or both if it could be either. */
function scalesOf(price: Profile, hasHundredths: boolean): boolean[] {
  if (price.suggests('hundredths')) return [true];
  return hasHundredths && isWithin(typical(price.amounts), POSSIBLE.hundredths) ? [true, false] : [false];
}

/** With no volume, a total and a price per unit give one. Unless the price's header says that it is per unit, that is asked. */
function byMoney(money: readonly Profile[], hasHundredths: boolean): Alternatives {
  const named = money.filter(namesMoney);
  const prices = named.some(namesPrice)
    ? named.filter(namesPrice)
    : named.filter((column) => !column.suggests('total'));
  const layouts = prices.flatMap((price) =>
    named
      .filter(
        (total) =>
          total !== price &&
          !namesPrice(total) &&
          (namesPrice(price) || total.suggests('total') || typical(total.amounts) > typical(price.amounts)),
      )
      .flatMap((total) =>
        scalesOf(price, hasHundredths).map((isInHundredths) => ({
          columns: { total: total.index, [isInHundredths ? 'hundredthsPrice' : 'unitPrice']: price.index },
        })),
      ),
  );
  const isSure = layouts.length === 0 || (layouts.length === 1 && named.some(namesPrice));
  return {
    layouts: isSure && layouts.length > 0 ? layouts : [...layouts.slice(0, MOST_OFFERED), { columns: {} }],
    isSure,
  };
}

/** A column of money as the total, as the price per unit, or as either. A total swings with the volume, and a price hardly moves. */
function withMoney(volume: Profile, money: Profile, hasHundredths: boolean): AmountColumns[] {
  const amounts = known(money.amounts);
  const size = typical(amounts);
  const implied = quotients(money.asThousands, volume.amounts);
  const [asPrice, asTotal] = [jitter(amounts), jitter(implied)];
  const isTelling = known(implied).length >= FEWEST_TO_COMPARE;
  // A driver who always asks for 20 or 500 has steady totals too.
  const isRound = amounts.filter((amount) => amount % 5 === 0).length > 0.7 * amounts.length;
  const moves = isTelling && asTotal * 2 < asPrice;
  const stays =
    isTelling &&
    !isRound &&
    asPrice * 2 < asTotal &&
    !(money.suggests('total') && typical(quotients(money.amounts, volume.amounts)) > 0.5);
  const isNamed = namesMoney(money) || money.suggests('amount');

  const mayBeTotal =
    !namesPrice(money) && !stays && (typical(implied) >= POSSIBLE.leastPrice || moves) && (isNamed || asTotal < STEADY);
  const isTooDear =
    hasHundredths && size > POSSIBLE.mostStrongPrice && !(isWithin(size, POSSIBLE.hundredths) && asPrice * 2 < asTotal);
  const mayBePrice = isNamed
    ? !mayBeTotal || !(moves || isRound || isTooDear || money.suggests('total', 'amount'))
    : !moves && asPrice < STEADY && money.distinct > 1;

  // With no name, a steady column may be anything, and one in step with the volume may be the volume in another unit.
  const total = {
    volume,
    total: money,
    proof: Number(!(asTotal > STEADY) && (isNamed || (isTelling && (asTotal < asPrice || isRound) && asTotal > 0.001))),
  };
  const price = { volume, price: money, proof: Number(isNamed && !(asPrice > STEADY)) };
  const [totals, prices] = [
    mayBeTotal ? [total] : [],
    mayBePrice ? scalesOf(money, hasHundredths).map((isInHundredths) => ({ ...price, isInHundredths })) : [],
  ];
  return typical(implied) < 0.5 ? [...prices, ...totals] : [...totals, ...prices];
}

function candidatesWith(volume: Profile, others: readonly Profile[], hasHundredths: boolean): AmountColumns[] {
  const pairs = others.flatMap((money) => withMoney(volume, money, hasHundredths));
  const namedTotals = pairs.flatMap(({ total }) => (total && namesMoney(total) ? [total] : []));
  // What was paid is kept where a file has both.
  const kept = pairs.filter(({ price }) => !price || namedTotals.every((total) => total === price));
  return [...products(volume, others), ...kept, { volume, proof: 0 }];
}

/** How many of its columns are named for what it takes them to be. */
function wordsFor({ volume, total, price }: AmountColumns): number {
  return [volume.suggests('volume'), total && namesMoney(total), price && namesMoney(price)].filter(Boolean).length;
}

/** "Fuel" heads money too, so it only decides what is offered first. */
const namesFuel = ({ volume }: AmountColumns) => Number(volume.suggests('fuel'));

/** Whether `a` is better supported: by more proof, or else by twice the rows or by tanks that are twice as steady. */
function checksBetter(a: AmountColumns, b: AmountColumns, distances: readonly number[]): boolean {
  // Volume and money rise and fall together, so only a product can tell which is which.
  if (a.total === b.volume && a.proof < 2 && b.total) return false;
  if (a.proof !== b.proof || a.volume === b.volume) return a.proof > b.proof;
  const [rows, otherRows] = [a, b].map(({ volume }) => known(volume.amounts).length) as [number, number];
  if (rows >= 2 * otherRows || otherRows >= 2 * rows) return rows > otherRows;
  const unsteadiness = ({ volume }: AmountColumns) => jitter(quotients(distances, volume.amounts));
  return (
    rows > FEWEST_TO_COMPARE &&
    a.volume.distinct > 1 &&
    a.volume !== b.price &&
    a.volume !== b.total &&
    2 * unsteadiness(a) + 0.02 < unsteadiness(b)
  );
}

function columnsFor({ volume, total, price, isInHundredths }: AmountColumns, money: readonly Profile[]): Columns {
  // After a discount, what was paid is a little less than the product.
  const isNearTotal = ({ amounts }: Profile) => Math.abs(typical(amounts) / typical(total!.amounts) - 1) < 0.2;
  const paid = total && money.find((column) => column !== price && column.suggests('paid') && isNearTotal(column));
  const spare = total && !price ? money.find((column) => column !== total && namesPrice(column)) : undefined;
  return {
    volume: volume.index,
    total: (paid ?? total)?.index,
    [isInHundredths || spare?.suggests('hundredths') ? 'hundredthsPrice' : 'unitPrice']: (price ?? spare)?.index,
  };
}

/** A column of volumes that is filled only where a fuller one is blank, as with two grades of fuel. */
export function secondVolumeAmong(numbers: readonly Profile[]): Profile | undefined {
  const volumes = numbers.filter((column) => column.suggests('volume') && !namesMoney(column));
  const [first, ...rest] = volumes.sort((a, b) => known(b.amounts).length - known(a.amounts).length);
  return rest.find(({ amounts }) => known(quotients(amounts, first!.amounts)).length === 0);
}

/** A column of like amounts that is filled only where the total is blank, as with cash and card. */
export function secondTotalAmong(numbers: readonly Profile[], total: Profile | undefined): Profile | undefined {
  const isAlike = ({ amounts }: Profile) => isWithin(typical(amounts) / typical(total!.amounts), [1 / 4, 4]);
  const fillsGaps = ({ amounts }: Profile) => known(quotients(amounts, total!.amounts)).length === 0;
  return (
    total &&
    numbers.find((column) => couldBeMoney(column) && !namesPrice(column) && fillsGaps(column) && isAlike(column))
  );
}

/**
 * Lists the possible layouts. One is dropped if another is better on the arithmetic or the headers, and worse on
 * neither.
 */
export function amountLayouts(
  numbers: readonly Profile[],
  distances: readonly number[],
  hasHundredths: boolean,
): Alternatives {
  const columns = numbers.slice(0, MOST_CANDIDATES);
  const money = columns.filter(couldBeMoney);
  const all = columns
    .filter((column) => couldBeVolume(column, distances))
    .flatMap((volume) =>
      candidatesWith(
        volume,
        money.filter((column) => column !== volume),
        hasHundredths,
      ),
    );
  if (all.length === 0) return byMoney(money, hasHundredths);

  const ranked = all
    .map((candidate) => ({ candidate, words: wordsFor(candidate) }))
    .sort(
      (a, b) =>
        b.words - a.words || namesFuel(b.candidate) - namesFuel(a.candidate) || b.candidate.proof - a.candidate.proof,
    );
  const beats = (a: (typeof ranked)[number], b: typeof a) =>
    a.words > b.words
      ? !checksBetter(b.candidate, a.candidate, distances)
      : a.words === b.words && checksBetter(a.candidate, b.candidate, distances);
  const left = ranked.filter((one) => !ranked.some((other) => beats(other, one)));
  const layouts = (left.length > 0 ? left : ranked).map(({ candidate }) => columnsFor(candidate, money));
  const distinct = [...new Map(layouts.map((one) => [JSON.stringify(one), { columns: one }])).values()];
  return { layouts: distinct.slice(0, MOST_OFFERED), isSure: distinct.length === 1 };
}
