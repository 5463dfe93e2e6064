import { createFormats } from '@/utils/formats';
import { createLocale } from '@/utils/locale';

import { vehicle } from './records';

/** What expo-localization reports when it knows only the language tag, with any fields that a phone adds. */
export function deviceLocale(languageTag, fields = {}) {
  const unknown = { decimalSeparator: null, digitGroupingSeparator: null, currencyCode: null, currencySymbol: null };
  return { languageTag, regionCode: languageTag.split('-')[1] ?? null, ...unknown, ...fields };
}

export const english = createLocale(deviceLocale('en-US'));

export const metric = createFormats(english, vehicle());
