import { dayProblem, TEXT_LIMITS, wellFormed, type AmountKind } from '@/domain/log/validation';
import { addMonths, isDay, type Day } from '@/domain/numbers/days';
import type { Exact } from '@/domain/numbers/decimal';
import { ratioOf } from '@/domain/numbers/ratio';

import type { Locale } from './locale';
import { readTypedNumber, TYPING_RULES, type TypingError } from './typedNumber';

// Reading what was typed into one field, in an editor or in an import's preview.

export type InputError =
  | { readonly code: 'noName' | 'noTitle' | 'noCurrency' | 'noDate' | 'futureDate' | 'wrongYear' | 'unclear' }
  | ({ readonly code: 'badNumber'; readonly kind: AmountKind } & TypingError)
  | { readonly code: 'tooLong'; readonly most: number; readonly length: number };

/** It returns nothing, so that a reader can return it in place of a value. */
export type Report<Error = InputError> = (error: Error) => undefined;

/** A stored amount and the text that its field showed for it. */
export interface Untouched {
  readonly text: string;
  readonly value: Exact;
}

export function shownAs(value: Exact, kind: AmountKind, locale: Locale): Untouched {
  return { value, text: locale.typed(ratioOf(value), TYPING_RULES[kind].places) };
}

/** A field left as it was shown gives the stored value, which may have more decimals and pass the limits. */
export function readNumber(
  text: string,
  kind: AmountKind,
  locale: Locale,
  report: Report,
  untouched?: Untouched,
): Exact | undefined {
  if (untouched?.text === text) return untouched.value;
  const typed = readTypedNumber(text, kind, locale.decimalSeparator);
  if ('value' in typed) return typed.value;
  return report('ask' in typed ? { code: 'unclear' } : { code: 'badNumber', kind, ...typed });
}

/** As `readNumber`, but a blank field is null. */
export function readOptionalNumber(...args: Parameters<typeof readNumber>): Exact | null | undefined {
  return args[0].trim() === '' ? null : readNumber(...args);
}

const TEXT_FIELDS = {
  name: { most: TEXT_LIMITS.name, whenBlank: 'noName' },
  title: { most: TEXT_LIMITS.name, whenBlank: 'noTitle' },
  currency: { most: TEXT_LIMITS.currency, whenBlank: 'noCurrency' },
  optionalName: { most: TEXT_LIMITS.name, whenBlank: null },
  note: { most: TEXT_LIMITS.note, whenBlank: null },
} as const;

/** The stored text is kept whatever its length. An imported note may be over the limit, and can still be corrected. */
export function readText(
  text: string,
  kind: keyof typeof TEXT_FIELDS,
  report: Report,
  stored?: string | null,
): string | undefined {
  if (text === stored) return text;
  const { most: limit, whenBlank } = TEXT_FIELDS[kind];
  const trimmed = wellFormed(text.trim());
  if (trimmed === '' && whenBlank) return report({ code: whenBlank });
  const most = kind === 'note' ? Math.max(limit, stored?.length ?? 0) : limit;
  const { length } = Array.from(trimmed);
  return length > most ? report({ code: 'tooLong', most, length }) : trimmed;
}

/** A stored date is kept even if it is still tomorrow here, as after travelling west. */
export function readDay(text: string, today: Day, report: Report, stored?: Day): Day | undefined {
  if (text === stored) return stored;
  if (!isDay(text)) return report({ code: 'noDate' });
  const problem = dayProblem(text, today);
  return problem ? report({ code: problem === 'too early' ? 'wrongYear' : 'futureDate' }) : text;
}

/** As far ahead as the longest interval. */
const MOST_MONTHS_AHEAD = 120;

/** A day that may be in the future. A blank field is null. */
export function readDueDay(text: string, today: Day, report: Report, stored?: string): Day | null | undefined {
  if (text === '') return null;
  if (text === stored) return text as Day;
  if (!isDay(text)) return report({ code: 'noDate' });
  return dayProblem(text, addMonths(today, MOST_MONTHS_AHEAD)) ? report({ code: 'wrongYear' }) : text;
}
