import { t } from '@lingui/core/macro';

import { PLACES, type Exact } from '@/services/domain/decimal';
import { isInHundredths, readPrice, type PriceContext, type PriceReading } from '@/services/domain/priceReadings';
import { ratioOf } from '@/services/domain/ratio';
import type { PriceEntry } from '@/services/domain/records';
import type { VolumeUnit } from '@/services/domain/units';
import type { Formats } from '@/utils/formats';
import type { Locale } from '@/utils/locale';
import { readTypedPrice } from '@/utils/typedNumber';

import { chooseOne, numberProblem } from './fields';

/** A price field's text, with the side of the toggle that it is under. */
export interface PriceText {
  readonly text: string;
  readonly entry: PriceEntry;
}

/** One way to read what was typed, as a button. Choosing it puts its text in the field. */
export interface PriceChoice extends PriceText {
  readonly label: string;
}

export interface UnderstoodPrice {
  /** Undefined if there is a problem. */
  readonly amount?: Exact;
  readonly problem?: string;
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
  readonly volumeUnit: VolumeUnit;
  readonly locale: Locale;
  readonly formats: Formats;
}

function choiceFor(reading: PriceReading, { locale, formats, hundredthsSign, volumeUnit }: PriceWords): PriceChoice {
  const { entry, amount, number } = reading;
  const each = (price: string) => (volumeUnit === 'L' ? t`${price} a litre` : t`${price} a gallon`);
  if (isInHundredths(reading)) {
    const text = locale.typed(ratioOf(number), PLACES) + hundredthsSign;
    return { entry, text, label: each(text) };
  }
  const label =
    entry === 'total' ? t`${{ amount: formats.money(amount) }} in total` : each(formats.priceValue(ratioOf(amount)));
  return { entry, text: formats.typedPrice(ratioOf(amount)), label };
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
  if ('error' in typed) return { problem: numberProblem(typed, 'price', locale), choices: [] };
  // With no volume, nothing else would show that 20,000 was read as twenty.
  const isUnchecked = context.entry === 'total' && context.volume === null && words.formats.moneyPlaces < 3;
  const isMarkOpen = typed.isMarkOpen || (isUnchecked && typed.value < (typed.otherValue ?? 0));
  const verdict = readPrice({ ...typed, isMarkOpen }, context);
  const { asTyped } = verdict;
  if ('take' in verdict) {
    const { amount } = isChosen ? asTyped : verdict.take;
    return { amount, choices: [], isReread: amount !== asTyped.amount };
  }

  const choices = verdict.ask.map((reading) => {
    const choice = choiceFor(reading, words);
    if (verdict.because !== 'mark') return choice;
    const bare = isInHundredths(reading) ? choice.text : locale.typed(ratioOf(reading.number), PLACES);
    return { ...choice, text: bare, label: bare };
  });
  if (!isChosen) return { problem: chooseOne(), choices };
  return { amount: asTyped.amount, choices, isMeant: verdict.because !== 'mark' };
}
