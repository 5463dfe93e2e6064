import { DAY_PATTERN } from '@/services/domain/days';

// The kinds of value that can be stored.

export interface Field {
  /** Completes the sentence "<field> must be …". */
  readonly rule: string;
  isValid(value: unknown): boolean;
  /** For text of a fixed form: the source of its regular expression. */
  readonly pattern?: string;
  /** SQLite holds it as 0 or 1. */
  readonly isFlag?: true;
  /** Shown in place of a damaged value. Only a field that enters no figure has one. */
  readonly standIn?: unknown;
}

function matching(pattern: string, rule: string): Field {
  const whole = new RegExp(`^(?:${pattern})$`);
  return { rule, pattern, isValid: (value) => typeof value === 'string' && whole.test(value) };
}

export function oneOf(options: readonly unknown[]): Field {
  return { rule: `one of ${options.join(', ')}`, isValid: (value) => options.includes(value) };
}

export function countUpTo(most: number, rule: string): Field {
  return { rule, isValid: (value) => Number.isInteger(value) && (value as number) > 0 && (value as number) <= most };
}

export function orNull({ rule, pattern, isValid }: Field): Field {
  return { rule, pattern, isValid: (value) => value === null || isValid(value) };
}

export const withStandIn = (field: Field, standIn: unknown): Field => ({ ...field, standIn });

const DECIMAL = /\d{1,40}(?:\.\d{1,6})?/.source;
const DECIMAL_FORM = 'in quotes, with at most 40 digits before a point and 6 after it, such as "41.37"';

export const READING = matching(DECIMAL, `a number of 0 or more ${DECIMAL_FORM}`);
export const POSITIVE = matching(`(?=[0.]*[1-9])${DECIMAL}`, `a number above 0 ${DECIMAL_FORM}`);
export const TEXT: Field = { rule: 'text', isValid: (value) => typeof value === 'string' };
export const FLAG: Field = { rule: 'true or false', isValid: (value) => typeof value === 'boolean', isFlag: true };
export const ID: Field = { rule: 'text that is not empty', isValid: (value) => typeof value === 'string' && !!value };
export const DAY = matching(DAY_PATTERN, 'a date such as "2026-03-31"');
export const MOMENT = matching(
  /\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d+)?)?(?:Z|[+-]\d\d:\d\d)/
    .source,
  'a date and time such as "2026-03-31T08:00:00Z"',
);

/** A longer list could use up the engine's room for backtracking. */
const VALUES_AT_A_TIME = 500;

/** As `isValid` for each row's value. Hermes takes longer to start a regular expression than to run it, so one reads many. */
export function isValidInAll(rows: readonly Readonly<Record<string, unknown>>[], name: string, field: Field): boolean {
  const list = field.pattern && new RegExp(`^\\[(?:"(?:${field.pattern})"[,\\]])*$`);
  let texts: string[] = [];
  let previous: unknown = NaN;
  for (let i = 0; i < rows.length; i++) {
    const value = rows[i]![name];
    if (value === previous) continue;
    previous = value;
    if (!list || typeof value !== 'string') {
      if (!field.isValid(value)) return false;
    } else if (texts.push(value) === VALUES_AT_A_TIME) {
      if (!list.test(JSON.stringify(texts))) return false;
      texts = [];
    }
  }
  return !list || texts.length === 0 || list.test(JSON.stringify(texts));
}
