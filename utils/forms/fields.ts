import { z } from 'zod';

import { isDay, type Day } from '@/services/domain/days';
import type { Exact } from '@/services/domain/decimal';
import { ratioOf } from '@/services/domain/ratio';
import type { Locale } from '@/utils/locale';
import { NUMBER_RULES, readTypedNumber, type NumberKind, type TypedNumber } from '@/utils/typedNumber';

/** Reports a field's error. It returns nothing, so that a reader can return it in place of a value. */
export type Refuse = (message: string) => undefined;

/** Reads a form's values as a record, or refuses at least one field and returns nothing. */
export type FormReader<Values, Result> = (
  values: Values,
  refuser: (field: keyof Values & string) => Refuse,
) => Result | undefined;

/** For reading a form as it is being typed, when only a complete result is of use. */
export const ignoreErrors = (): Refuse => () => undefined;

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

function numberProblem(typed: Exclude<TypedNumber, { value: Exact }>, kind: NumberKind, locale: Locale): string {
  if ('ask' in typed) return 'Choose which of these you mean';
  const { min, max, places } = NUMBER_RULES[kind];
  switch (typed.error) {
    case 'required':
      return 'Enter a number';
    case 'not a number':
      return typed.stray
        ? `Not a number: remove “${typed.stray}”`
        : 'Not a number: check its spaces, commas and points';
    case 'too small':
      return min === 0n ? 'Can’t be negative' : 'Must be more than 0';
    case 'too large':
      return `Can’t be more than ${locale.number(ratioOf(max), 0)}`;
    case 'too many decimals':
      return places === 0 ? 'Use a whole number' : `Use at most ${places} decimals`;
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
  kind: NumberKind,
  locale: Locale,
  refuse: Refuse,
  untouched?: Untouched,
): Exact | undefined {
  if (untouched?.text === text) return untouched.value;
  const typed = readTypedNumber(text, kind, locale.decimalMark);
  return 'value' in typed ? typed.value : refuse(numberProblem(typed, kind, locale));
}

/** As `readNumber`, but a blank field is null. */
export function readOptionalNumber(...args: Parameters<typeof readNumber>): Exact | null | undefined {
  return args[0].trim() === '' ? null : readNumber(...args);
}

export function shownAs(value: Exact, kind: NumberKind, locale: Locale): Untouched {
  return { value, text: locale.typed(ratioOf(value), NUMBER_RULES[kind].places) };
}

/** `whenBlank` is the message for a required field. `stored` is kept as it is, whatever its length. */
export function readText(
  text: string,
  { max, whenBlank, stored }: { max: number; whenBlank?: string; stored?: string | null },
  refuse: Refuse,
): string | undefined {
  if (text === stored) return text;
  const trimmed = text.trim();
  if (trimmed === '' && whenBlank) return refuse(whenBlank);
  const { length } = Array.from(trimmed);
  return length > max ? refuse(`Use at most ${max} characters. This has ${length}.`) : trimmed;
}

/** A stored date is kept even if it is still tomorrow here, as after travelling west. */
export function readDay(text: string, today: Day, refuse: Refuse, stored?: Day): Day | undefined {
  if (text === stored) return stored;
  if (!isDay(text)) return refuse('Enter a whole date');
  if (text > today) return refuse('Date can’t be in the future');
  return text < '1900' ? refuse('Check the year') : text;
}
