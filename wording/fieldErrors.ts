import { msg, plural, t } from '@lingui/core/macro';

import { LIMITS, type AmountKind } from '@/domain/log/validation';
import { exact, toDecimal } from '@/domain/numbers/decimal';
import type { FieldError } from '@/services/forms/formReader';
import type { Formats } from '@/utils/formats';
import { translated } from '@/utils/translated';
import { TYPING_RULES, type TypingError } from '@/utils/typedNumber';

const PLAIN_ERRORS = translated({
  noName: msg`Enter a name`,
  noTitle: msg`Enter a title`,
  noCurrency: msg`Enter a symbol, such as $ or EUR`,
  noDate: msg`Enter a complete date`,
  futureDate: msg`Date can’t be in the future`,
  wrongYear: msg`Check the year`,
  unclear: msg`Choose which of these you mean`,
  noUnit: msg`Choose the unit that its fill-ups are in`,
  costInHundredths: msg`Enter the total cost, not pence or cents`,
  noInterval: msg`Enter a distance, a number of months, or both`,
  noRenewalMonths: msg`Enter the number of months between renewals`,
  noDueDate: msg`Enter the date when it is next due`,
  noServiceReading: msg`Enter the reading when this was done`,
});

function tooManyDecimals(count: number, formats: Formats): string {
  const n = formats.integer(count);
  return plural(count, { one: `Use at most ${n} decimal`, other: `Use at most ${n} decimals` });
}

function badNumberText(typed: TypingError, kind: AmountKind, formats: Formats): string {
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
      return t`Can’t be more than ${{ limit: formats.digits(toDecimal(max)) }}`;
    case 'too many decimals':
      return places === 0 ? t`Use a whole number` : tooManyDecimals(places, formats);
    case 'hundredths in a total':
      return t`Pence and cents are for a price per unit. Choose “Per unit”, or enter the total.`;
  }
}

/** What stands under a field. A second line says how to put it right. */
export function fieldErrorText(error: FieldError, formats: Formats): string {
  switch (error.code) {
    case 'badNumber':
      return badNumberText(error, error.kind, formats);
    case 'tooLong':
      return t`Use at most ${{ max: error.most }} characters. This has ${{ length: error.length }}.`;
    case 'noOdometer':
      return [t`Enter a number`, t`If you don’t have it, choose “No reading”.`].join('\n');
    case 'noVolume':
      return [t`Enter a number`, t`Or enter both prices to calculate the volume.`].join('\n');
    case 'odometerClash': {
      const [date, distance] = [formats.date(error.other.date), formats.distance(exact(error.other.odometer!))];
      return [t`Odometer must increase with date`, t`The fill-up on ${date} is at ${distance}.`].join('\n');
    }
    case 'zeroTotal':
      return t`Too small: the total comes to ${{ amount: formats.money(0) }}`;
    case 'impossibleVolume':
      return t`That comes to ${{ volume: formats.inUnit(error.unit).volume(error.volume) }}. Check both prices.`;
    case 'unclearCost':
      return t`For ${{ amount: formats.money(error.asThousands) }}, type only the digits. Otherwise use at most 2 decimals.`;
    case 'costTooFine':
      return tooManyDecimals(error.places, formats);
    default:
      return PLAIN_ERRORS[error.code];
  }
}
