declare const decimalBrand: unique symbol;
declare const moneyBrand: unique symbol;

/** A stored amount: digits with an optional point and at most six decimals, such as "41.37". */
export type Decimal = string & { readonly [decimalBrand]: true };

/** A stored price or total, written with at least two decimals. */
export type Money = Decimal & { readonly [moneyBrand]: true };

/**
 * An amount to calculate with: a whole number of millionths. It is a Number wherever a Number holds it exactly,
 * because BigInt is several times slower on the phone's engine, and a BigInt beyond that. So each amount has one
 * form, and `===`, `<` and `>` all work.
 */
export type Exact = number | bigint;

export const PLACES = 6;
export const ONE = 1_000_000;

const LARGEST = Number.MAX_SAFE_INTEGER;
const DECIMAL = /^\d+(?:\.\d{1,6})?$/;

export function fromBigInt(millionths: bigint): Exact {
  return millionths <= LARGEST && millionths >= -LARGEST ? Number(millionths) : millionths;
}

export function add(a: Exact, b: Exact): Exact {
  if (typeof a === 'number' && typeof b === 'number') {
    const sum = a + b;
    if (sum <= LARGEST && sum >= -LARGEST) return sum;
  }
  return fromBigInt(BigInt(a) + BigInt(b));
}

export function subtract(a: Exact, b: Exact): Exact {
  if (typeof a === 'number' && typeof b === 'number') {
    const difference = a - b;
    if (difference <= LARGEST && difference >= -LARGEST) return difference;
  }
  return fromBigInt(BigInt(a) - BigInt(b));
}

export function sum(amounts: readonly Exact[]): Exact {
  return amounts.reduce(add, 0);
}

export function whole(count: number): Exact {
  return fromBigInt(BigInt(count) * BigInt(ONE));
}

export function isDecimal(text: string): text is Decimal {
  return DECIMAL.test(text);
}

/** Below this many millionths, parsing as a float and scaling err by less than a quarter, so rounding is exact. */
const EXACT_AS_FLOAT = 1e15;

function exactOfLarge(text: Decimal): Exact {
  const [integer, fraction = ''] = text.split('.');
  return fromBigInt(BigInt(integer + fraction.padEnd(PLACES, '0')));
}

/** As `exact`, without the check, for loops over a whole log. Every record was checked on its way into the store. */
export function exactOfStored(text: Decimal): Exact {
  const millionths = Math.round(parseFloat(text) * ONE);
  return millionths < EXACT_AS_FLOAT ? millionths : exactOfLarge(text);
}

/** Reads a decimal, and throws for any other text. */
export function exact(text: string): Exact {
  if (!isDecimal(text)) throw new RangeError(`Not a decimal: ${text}`);
  return exactOfStored(text);
}

/** Writes a non-negative amount without trailing zeros beyond `minPlaces`. */
export function toDecimal(amount: Exact, minPlaces = 0): Decimal {
  const digits = String(amount).padStart(PLACES + 1, '0');
  const point = digits.length - PLACES;
  let end = digits.length;
  while (end > point + minPlaces && digits[end - 1] === '0') end--;
  return (end === point ? digits.slice(0, point) : `${digits.slice(0, point)}.${digits.slice(point, end)}`) as Decimal;
}

export function toMoney(amount: Exact): Money {
  return toDecimal(amount, 2) as Money;
}
