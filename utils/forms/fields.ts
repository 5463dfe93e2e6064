import { msg, plural, t } from '@lingui/core/macro';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { addMonths, isDay, type Day } from '@/services/domain/days';
import type { Exact } from '@/services/domain/decimal';
import { ratioOf } from '@/services/domain/ratio';
import { dayProblem, LIMITS, wellFormed, type AmountKind } from '@/services/domain/validation';
import type { Locale } from '@/utils/locale';
import { translated } from '@/utils/translated';
import { readTypedNumber, TYPING_RULES, type TypedNumber } from '@/utils/typedNumber';

/** Reports a field's error. It returns nothing, so that a reader can return it in place of a value. */
export type ReportError = (message: string) => undefined;

/** Reads a form's values as a record, or reports an error on at least one field and returns nothing. */
export type FormReader<Values, Result> = (
  values: Values,
  errorOn: (field: keyof Values & string) => ReportError,
) => Result | undefined;

/** For reading a form as it is being typed, when only a complete result is of use. */
export const ignoreErrors = (): ReportError => () => undefined;

/** One step reads every field, so that all errors appear at once, those between fields included. */
export function formSchema<Values, Result>(read: FormReader<Values, Result>): z.ZodType<Result, Values> {
  return z.custom<Values>().transform(
    (values, context) =>
      read(values, (field) => (message) => {
        context.addIssue({ code: 'custom', path: [field], message });
        return undefined;
      }) ?? z.NEVER,
  );
}

/** Changes several of a form's values, as the driver might have. */
export function setValues<Values extends FieldValues>(
  { setValue }: Pick<UseFormReturn<Values>, 'setValue'>,
  values: Partial<Values>,
): void {
  for (const [name, value] of Object.entries(values)) setValue(name as Path<Values>, value, { shouldDirty: true });
}

export const chooseOne = () => t`Choose which of these you mean`;

export function tooManyDecimals(count: number, locale: Locale): string {
  const n = locale.integer(count);
  return plural(count, { one: `Use at most ${n} decimal`, other: `Use at most ${n} decimals` });
}

export function numberProblem(typed: Exclude<TypedNumber, { value: Exact }>, kind: AmountKind, locale: Locale): string {
  if ('ask' in typed) return chooseOne();
  const { min, max } = LIMITS[kind];
  const { places } = TYPING_RULES[kind];
  switch (typed.error) {
    case 'required':
      return t`Enter a number`;
    case 'not a number':
      return typed.stray
        ? t`Not a number: remove “${{ character: typed.stray }}”`
        : t`Not a number: check its spaces, commas and points`;
    case 'too small':
      return min === 0 ? t`Can’t be negative` : t`Must be more than 0`;
    case 'too large':
      return t`Can’t be more than ${{ limit: locale.number(ratioOf(max), 0) }}`;
    case 'too many decimals':
      return places === 0 ? t`Use a whole number` : tooManyDecimals(places, locale);
    case 'hundredths in a total':
      return t`Pence and cents are for a price per unit. Choose “Per unit”, or enter the total.`;
  }
}

/** A stored amount and the text that its field showed for it. */
export interface Untouched {
  readonly text: string;
  readonly value: Exact;
}

/** A field left as it was shown gives the stored value, which may have more decimals and pass the limits. */
export function readNumber(
  text: string,
  kind: AmountKind,
  locale: Locale,
  report: ReportError,
  untouched?: Untouched,
): Exact | undefined {
  if (untouched?.text === text) return untouched.value;
  const typed = readTypedNumber(text, kind, locale.decimalMark);
  return 'value' in typed ? typed.value : report(numberProblem(typed, kind, locale));
}

/** As `readNumber`, but a blank field is null. */
export function readOptionalNumber(...args: Parameters<typeof readNumber>): Exact | null | undefined {
  return args[0].trim() === '' ? null : readNumber(...args);
}

export function shownAs(value: Exact, kind: AmountKind, locale: Locale): Untouched {
  return { value, text: locale.typed(ratioOf(value), TYPING_RULES[kind].places) };
}

/** `whenBlank` is the message for a required field. `stored` is kept as it is, whatever its length. */
export function readText(
  text: string,
  { max, whenBlank, stored }: { max: number; whenBlank?: string; stored?: string | null },
  report: ReportError,
): string | undefined {
  if (text === stored) return text;
  const trimmed = wellFormed(text.trim());
  if (trimmed === '' && whenBlank) return report(whenBlank);
  const { length } = Array.from(trimmed);
  return length > max ? report(t`Use at most ${max} characters. This has ${length}.`) : trimmed;
}

const DAY_PROBLEMS = translated({
  'in the future': msg`Date can’t be in the future`,
  'too early': msg`Check the year`,
});

/** A stored date is kept even if it is still tomorrow here, as after travelling west. */
export function readDay(text: string, today: Day, report: ReportError, stored?: Day): Day | undefined {
  if (text === stored) return stored;
  if (!isDay(text)) return report(t`Enter a whole date`);
  const problem = dayProblem(text, today);
  return problem ? report(DAY_PROBLEMS[problem]) : text;
}

/** As far ahead as the longest interval. */
const MOST_MONTHS_AHEAD = 120;

/** A day that may be in the future. A blank field is null. */
export function readDueDay(text: string, today: Day, report: ReportError, stored?: string): Day | null | undefined {
  if (text === '') return null;
  if (text === stored) return text as Day;
  if (!isDay(text)) return report(t`Enter a whole date`);
  return dayProblem(text, addMonths(today, MOST_MONTHS_AHEAD)) ? report(t`Check the year`) : text;
}
