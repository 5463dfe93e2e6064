declare const decimalBrand: unique symbol;
declare const moneyBrand: unique symbol;

/** A stored amount: digits with an optional point and at most six decimals, such as "41.37". */
export type Decimal = string & { readonly [decimalBrand]: true };

/** A stored price or total, written with at least two decimals. */
export type Money = Decimal & { readonly [moneyBrand]: true };

/** An amount to calculate with: a whole number of millionths. */
export type Exact = bigint;

export const PLACES = 6;
export const ONE: Exact = 1_000_000n;

const POINT = 46;
const ZERO = 48;
const TO_MILLIONTHS = [1e6, 1e5, 1e4, 1e3, 100, 10, 1];

export function exact(text: Decimal): Exact {
  // Runs three times per fill-up. Whole numbers below 2^53 are exact in a Number, and
  // BigInt is made from a Number several times faster than from a string.
  let digits = 0;
  let places = 0;
  for (let i = 0; i < text.length; i++) {
    const code = text.charCodeAt(i);
    if (code === POINT) places = text.length - i - 1;
    else digits = digits * 10 + (code - ZERO);
  }
  const millionths = digits * TO_MILLIONTHS[places]!;
  if (millionths <= Number.MAX_SAFE_INTEGER) return BigInt(millionths);
  return BigInt(text.replace('.', '') + '0'.repeat(PLACES - places));
}

export function whole(count: number): Exact {
  return BigInt(count) * ONE;
}

/** Writes a non-negative amount without trailing zeros beyond `minPlaces`. */
export function toDecimal(amount: Exact, minPlaces = 0): Decimal {
  const fraction = String(amount % ONE)
    .padStart(PLACES, '0')
    .replace(/0+$/, '')
    .padEnd(minPlaces, '0');
  return `${amount / ONE}${fraction && `.${fraction}`}` as Decimal;
}

export function toMoney(amount: Exact): Money {
  return toDecimal(amount, 2) as Money;
}
