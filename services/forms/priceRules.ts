import { isInHundredths, readPrice, type PriceContext, type PriceMeaning } from '@/domain/log/priceMeanings';
import type { PriceEntry } from '@/domain/log/records';
import { PLACES, type Exact } from '@/domain/numbers/decimal';
import { ratioOf } from '@/domain/numbers/ratio';
import type { VolumeUnit } from '@/domain/numbers/units';
import type { Formats } from '@/utils/formats';
import type { Locale } from '@/utils/locale';
import { readTypedPrice } from '@/utils/typedNumber';

import type { FieldError } from './formReader';

/** A price field's text, with the side of the toggle that it is under. */
export interface PriceText {
  readonly text: string;
  readonly entry: PriceEntry;
}

/** What a choice's button says. */
export type ChoiceLabel =
  | { readonly code: 'number' | 'hundredths'; readonly text: string }
  | { readonly code: PriceEntry; readonly amount: Exact }
  | { readonly code: 'otherUnit'; readonly amount: Exact; readonly unit: VolumeUnit };

/** One way to read what was typed, as a button. Choosing it puts its text in the field. */
export interface PriceChoice extends PriceText {
  readonly label: ChoiceLabel;
}

export interface UnderstoodPrice {
  /** Undefined if there is a problem. */
  readonly amount?: Exact;
  readonly problem?: FieldError;
  readonly choices: readonly PriceChoice[];
  /** It was taken otherwise than as typed, which the form then shows. */
  readonly isReread?: boolean;
  /** The driver has been shown how odd it is, and has kept it. */
  readonly isMeant?: boolean;
}

export interface PriceWords {
  readonly symbol: string;
  /** As in "142.9p a litre". */
  readonly hundredthsSign: string;
  readonly locale: Locale;
  readonly formats: Formats;
}

function choiceFor(meaning: PriceMeaning, { locale, formats, hundredthsSign }: PriceWords): PriceChoice {
  const { entry, amount, number } = meaning;
  if (isInHundredths(meaning)) {
    const text = locale.typed(ratioOf(number), PLACES) + hundredthsSign;
    return { entry, text, label: { code: 'hundredths', text } };
  }
  return { entry, text: formats.typedPrice(ratioOf(amount)), label: { code: entry, amount } };
}

/** What a price field's text means, or what to ask about it. With `isChosen` the driver has answered already. */
export function understandPrice(
  text: string,
  isChosen: boolean,
  context: PriceContext,
  words: PriceWords,
): UnderstoodPrice {
  const { locale, symbol } = words;
  const typed = readTypedPrice(text, { symbol, isPerUnit: context.entry === 'unit' }, locale);
  if ('error' in typed) return { problem: { code: 'badNumber', kind: 'price', ...typed }, choices: [] };
  // With no volume, nothing else would show that 20,000 was read as twenty.
  const isUnchecked = context.entry === 'total' && context.volume === null && words.formats.moneyPlaces < 3;
  const isSeparatorUnclear = typed.isSeparatorUnclear || (isUnchecked && typed.value < (typed.otherValue ?? 0));
  const verdict = readPrice({ ...typed, isSeparatorUnclear }, context);
  const { asTyped } = verdict;
  if ('take' in verdict) {
    const { amount } = isChosen ? asTyped : verdict.take;
    return { amount, choices: [], isReread: amount !== asTyped.amount };
  }

  const choices = verdict.ask.map((meaning): PriceChoice => {
    const choice = choiceFor(meaning, words);
    if (verdict.because !== 'separator') return choice;
    const bare = isInHundredths(meaning) ? choice.text : locale.typed(ratioOf(meaning.number), PLACES);
    return { ...choice, text: bare, label: { code: 'number', text: bare } };
  });
  if (!isChosen) return { problem: { code: 'unclear' }, choices };
  return { amount: asTyped.amount, choices, isMeant: verdict.because !== 'separator' };
}
