import { DAY_PATTERN } from '@/domain/numbers/days';

// The kinds of value that can be stored.

/** What a value must be. */
export type Rule =
  | { readonly code: 'notNegative' | 'positive' | 'text' | 'flag' | 'id' | 'day' | 'moment' }
  | { readonly code: 'bothPrices' | 'someInterval' | 'list' | 'record' }
  | { readonly code: 'oneOf'; readonly options: readonly unknown[] }
  | { readonly code: 'count'; readonly most: number };

export interface Field {
  readonly rule: Rule;
  isValid(value: unknown): boolean;
  /** For text of a fixed form: the source of its regular expression. */
  readonly pattern?: string;
  /** SQLite holds it as 0 or 1. */
  readonly isFlag?: true;
  /** Shown in place of a damaged value. Only a field that enters no figure has one. */
  readonly standIn?: unknown;
}

function matching(pattern: string, rule: Rule): Field {
  const whole = new RegExp(`^(?:${pattern})$`);
  return { rule, pattern, isValid: (value) => typeof value === 'string' && whole.test(value) };
}

export function oneOf(options: readonly unknown[]): Field {
  return { rule: { code: 'oneOf', options }, isValid: (value) => options.includes(value) };
}

export function countUpTo(most: number): Field {
  return {
    rule: { code: 'count', most },
    isValid: (value) => Number.isInteger(value) && (value as number) > 0 && (value as number) <= most,
  };
}

export function orNull({ rule, pattern, isValid }: Field): Field {
  return { rule, pattern, isValid: (value) => value === null || isValid(value) };
}

export const withStandIn = (field: Field, standIn: unknown): Field => ({ ...field, standIn });

const DECIMAL = /\d{1,40}(?:\.\d{1,6})?/.source;

export const NOT_NEGATIVE = matching(DECIMAL, { code: 'notNegative' });
export const POSITIVE = matching(`(?=[0.]*[1-9])${DECIMAL}`, { code: 'positive' });
export const TEXT: Field = { rule: { code: 'text' }, isValid: (value) => typeof value === 'string' };
export const FLAG: Field = { rule: { code: 'flag' }, isValid: (value) => typeof value === 'boolean', isFlag: true };
export const ID: Field = { rule: { code: 'id' }, isValid: (value) => typeof value === 'string' && !!value };
export const DAY = matching(DAY_PATTERN, { code: 'day' });
export const MOMENT = matching(
  /\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d+)?)?(?:Z|[+-]\d\d:\d\d)/
    .source,
  { code: 'moment' },
);

/** A longer list could use up the engine's room for backtracking. */
const VALUES_AT_A_TIME = 500;

/** A value that holds a line end would make one line too many. */
const listOf = (pattern: string, count: number) => new RegExp(`^(?:(?:${pattern})\\n){${count}}$`);

/** As `isValid` for each row's value. Hermes takes longer to start a regular expression than to run it, so one reads many. */
export function isValidInAll(rows: readonly Readonly<Record<string, unknown>>[], name: string, field: Field): boolean {
  const { pattern, isValid } = field;
  const texts: string[] = [];
  // Most fields have one value or two, which are judged once.
  let last: unknown = NaN;
  let other: unknown = NaN;
  for (let i = 0; i < rows.length; i++) {
    const value = rows[i]![name];
    if (value === last || value === other) continue;
    other = last;
    last = value;
    if (pattern && typeof value === 'string') texts.push(value);
    else if (!isValid(value)) return false;
  }
  let list: RegExp | undefined;
  for (let from = 0; from < texts.length; from += VALUES_AT_A_TIME) {
    const some = texts.slice(from, from + VALUES_AT_A_TIME);
    if (!list || some.length < VALUES_AT_A_TIME) list = listOf(pattern!, some.length);
    if (!list.test(`${some.join('\n')}\n`)) return false;
  }
  return true;
}
